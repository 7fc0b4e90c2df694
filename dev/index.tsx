import '@expo/metro-runtime';

import type { Services } from '@/shared/lib/services/ServicesContext';
import { AppRoot } from '@/shell/AppRoot';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';

import { DevelopmentCard } from './DevelopmentCard';
import { createLocalBilling } from './localBilling';
import { createLocalRateSource } from './localRateSource';

const billing = createLocalBilling(AsyncStorage);
const rateSource = createLocalRateSource();

// Taking a browser offline stands in for airplane mode.
globalThis.addEventListener?.('offline', () => billing.setMode('unreachable'));
globalThis.addEventListener?.('online', () => billing.setMode('succeed'));

const services: Services = {
  billing,
  rateSource,
  SettingsFooter: () => <DevelopmentCard billing={billing} rateSource={rateSource} />,
};

registerRootComponent(() => <AppRoot services={services} />);
