import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';

function assertReleaseApiUrl(apiUrl = ''): void {
  if (!URL.canParse(apiUrl) || new URL(apiUrl).protocol !== 'https:') {
    throw new Error(`A release build needs an https URL in EXPO_PUBLIC_API_URL, but it is "${apiUrl}"`);
  }
}

/** Extends app.json. */
export default function createConfig({ config }: { config: ExpoConfig }): ExpoConfig {
  if (process.env.NODE_ENV === 'production') assertReleaseApiUrl(process.env.EXPO_PUBLIC_API_URL);

  // expo-notifications adds the push entitlement, which local notifications do not need.
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
}
