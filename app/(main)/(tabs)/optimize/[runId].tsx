import { memo } from 'react';

import { ResultScreen } from '@/features/optimize/ResultScreen';

export default memo(ResultScreen);
