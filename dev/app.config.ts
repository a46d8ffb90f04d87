import appJson from '@platetale/mobile/app.json';
import type { ExpoConfig } from 'expo/config';

const { name, slug, version, scheme, backgroundColor } = appJson.expo;

const config: ExpoConfig = {
  name,
  slug,
  version,
  scheme,
  backgroundColor,
  platforms: ['web'],
  web: { output: 'single', lang: 'en-GB', favicon: '../apps/mobile/assets/icon.png' },
};

export default config;
