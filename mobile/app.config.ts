import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Home Nursing',
  slug: 'home-nursing',
  scheme: 'homenursing',
  plugins: ['expo-router'],
  web: { output: 'single' },
};
export default config;
