export { ResultScreen as default } from '@/features/optimize/ResultScreen';
