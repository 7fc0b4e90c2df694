export { LoanEditorScreen as default } from '@/features/loans/LoanEditorScreen';
