import { memo } from 'react';

import { ProgressScreen } from '@/features/progress/ProgressScreen';

export default memo(ProgressScreen);
