export { OptimizeScreen as default } from '@/features/optimize/OptimizeScreen';
