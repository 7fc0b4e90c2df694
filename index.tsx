import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import type { Services } from '@/shared/lib/services/ServicesContext';
import { AppRoot } from '@/shell/AppRoot';

// A store build hands its Billing implementation in here; see docs/releasing.md.
const services: Services = {};

registerRootComponent(() => <AppRoot services={services} />);
