import type { ExpoConfig } from 'expo/config';

import { version } from '../package.json';

const config: ExpoConfig = {
  name: 'Downslope',
  slug: 'downslope-dev',
  scheme: 'downslope',
  version,
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  web: { output: 'single', favicon: `${__dirname}/../assets/icon.png` },
  plugins: [['expo-router', { sitemap: false }]],
};

export default config;
