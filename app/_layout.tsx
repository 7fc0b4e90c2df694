import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useAppState } from '@/shared/lib/state/StoreContext';
import { AppStack } from '@/shared/ui/screen/AppStack';

export { CrashScreen as ErrorBoundary } from '@/shared/ui/screen/CrashScreen';

export default function RootLayout(): ReactNode {
  const isAccepted = useAppState((state) => state.settings.disclaimerAcceptedAt !== null);
  return (
    <AppStack>
      <Stack.Protected guard={isAccepted}>
        <Stack.Screen name="(main)" />
      </Stack.Protected>
      <Stack.Protected guard={!isAccepted}>
        <Stack.Screen name="welcome" />
      </Stack.Protected>
    </AppStack>
  );
}
