import { memo } from 'react';

import { HistoryScreen } from '@/features/progress/HistoryScreen';

export default memo(HistoryScreen);
