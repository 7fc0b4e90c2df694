export { EntryEditorScreen as default } from '@/features/progress/EntryEditorScreen';
