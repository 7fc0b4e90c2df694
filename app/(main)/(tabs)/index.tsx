export { DashboardScreen as default } from '@/features/loans/DashboardScreen';
