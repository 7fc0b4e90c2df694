import { memo } from 'react';

import { OptimizeScreen } from '@/features/optimize/OptimizeScreen';

export default memo(OptimizeScreen);
