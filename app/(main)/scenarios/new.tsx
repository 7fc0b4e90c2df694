export { ScenarioEditorScreen as default } from '@/features/refinance/ScenarioEditorScreen';
