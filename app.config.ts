import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Ski Run Tracker',
  slug: 'ski-run-tracker',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
};

export default config;
