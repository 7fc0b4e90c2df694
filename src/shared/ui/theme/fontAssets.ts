import { fonts } from './typography';

export const fontAssets: Record<(typeof fonts)[keyof typeof fonts], number> = {
  [fonts.regular]: require('../../../../assets/fonts/Manrope-Regular.ttf'),
  [fonts.medium]: require('../../../../assets/fonts/Manrope-Medium.ttf'),
  [fonts.semiBold]: require('../../../../assets/fonts/Manrope-SemiBold.ttf'),
  [fonts.bold]: require('../../../../assets/fonts/Manrope-Bold.ttf'),
  [fonts.extraBold]: require('../../../../assets/fonts/Manrope-ExtraBold.ttf'),
};
