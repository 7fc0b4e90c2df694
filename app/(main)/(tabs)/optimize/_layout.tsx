export { AppStack as default } from '@/shared/ui/screen/AppStack';

export const unstable_settings = { anchor: 'index' };
