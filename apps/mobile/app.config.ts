import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Sandglass',
  slug: 'sandglass',
  scheme: 'sandglass',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  plugins: ['expo-router'],
};

export default config;
