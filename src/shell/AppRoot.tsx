import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import type { Services } from '@/shared/lib/services/ServicesContext';

import { AppProviders } from './AppProviders';

interface Props {
  services: Services;
}

const routes = require.context('../../app');

export function AppRoot({ services }: Props): ReactNode {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
