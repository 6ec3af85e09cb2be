import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Card Show',
  slug: 'card-show',
  scheme: 'cardshow',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  web: { bundler: 'metro', output: 'single' },
  experiments: { baseUrl: process.env.WEB_BASE_URL },
};

export default config;
