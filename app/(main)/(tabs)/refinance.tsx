export { RefinanceScreen as default } from '@/features/refinance/RefinanceScreen';
