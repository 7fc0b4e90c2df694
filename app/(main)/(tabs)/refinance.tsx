import { memo } from 'react';

import { RefinanceScreen } from '@/features/refinance/RefinanceScreen';

export default memo(RefinanceScreen);
