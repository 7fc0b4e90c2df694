import type { ExpoConfig } from 'expo/config';
import { withGradleProperties } from 'expo/config-plugins';

import { version } from './package.json';

const NAVY = '#002D72';

const config: ExpoConfig = {
  name: 'Downslope',
  slug: 'downslope',
  scheme: 'downslope',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  backgroundColor: '#F8F9FF',
  primaryColor: NAVY,
  icon: './assets/icon.png',
  updates: { enabled: false },
  ios: {
    bundleIdentifier: 'app.downslope.planner',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false } },
  },
  android: {
    package: 'app.downslope.planner',
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: NAVY,
    },
    blockedPermissions: [
      'android.permission.INTERNET',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: NAVY },
    ],
    'expo-localization',
    '@react-native-community/datetimepicker',
  ],
};

// The default of 6 MB would not hold a restored 20 MB backup beside its journal and the old data.
export default withGradleProperties(config, (gradleConfig) => {
  const key = 'AsyncStorage_db_size_in_MB';
  const otherItems = gradleConfig.modResults.filter((item) => !('key' in item && item.key === key));
  return { ...gradleConfig, modResults: [...otherItems, { type: 'property', key, value: '100' }] };
});
