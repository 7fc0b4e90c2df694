import { memo } from 'react';

import { DashboardScreen } from '@/features/loans/DashboardScreen';

export default memo(DashboardScreen);
