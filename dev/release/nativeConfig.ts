import assert from 'node:assert/strict';
import { cpSync, existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import mobilePackage from '@platetale/mobile/package.json';

import { DEV_DIRECTORY, MOBILE_DIRECTORY, ROOT_DIRECTORY } from '../scripts/environment';
import { runExpo } from '../scripts/expo';

/** Prebuild runs on a copy, because it edits package.json and would replace a developer's native projects. */
const PREBUILD_DIRECTORY = path.join(DEV_DIRECTORY, '.expo/prebuild');
const PREBUILD_INPUTS = ['package.json', 'app.json', 'app.config.ts', 'assets'];

const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'CAMERA',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
];
const EXPECTED_IOS_USAGE_KEYS = ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'];

function readGeneratedFile(relativePath: string): string {
  return readFileSync(path.join(PREBUILD_DIRECTORY, relativePath), 'utf8');
}

/** Approximates Gradle's manifest merge over the app and its npm dependencies. */
function listAndroidPermissions(): string[] {
  const libraryManifests = Object.keys(mobilePackage.dependencies)
    .map((name) => path.join(ROOT_DIRECTORY, 'node_modules', name, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .map((manifestPath) => readFileSync(manifestPath, 'utf8'));
  const manifests = [readGeneratedFile('android/app/src/main/AndroidManifest.xml'), ...libraryManifests];
  const tags = manifests.join('').match(/<uses-permission[^>]+>/g) ?? [];
  const getName = (tag: string): string =>
    /android:name="(?:android\.permission\.)?([^"]+)"/.exec(tag)?.[1] ?? tag;
  const removedNames = tags.filter((tag) => tag.includes('tools:node="remove"')).map(getName);
  return [...new Set(tags.map(getName))].filter((name) => !removedNames.includes(name)).sort();
}

export function checkNativeConfig(): void {
  mkdirSync(PREBUILD_DIRECTORY, { recursive: true });
  try {
    for (const name of PREBUILD_INPUTS)
      cpSync(path.join(MOBILE_DIRECTORY, name), path.join(PREBUILD_DIRECTORY, name), { recursive: true });
    runExpo(PREBUILD_DIRECTORY, ['prebuild', '--no-install']);

    assert.deepEqual(listAndroidPermissions(), EXPECTED_ANDROID_PERMISSIONS);
    const infoPlist = readGeneratedFile('ios/PlateTale/Info.plist');
    assert.deepEqual(infoPlist.match(/NS\w+UsageDescription/g)?.sort(), EXPECTED_IOS_USAGE_KEYS);
    assert.doesNotMatch(infoPlist, /Allow \$\(PRODUCT_NAME\)/, 'Info.plist has a default permission text');
    assert.doesNotMatch(readGeneratedFile('ios/PlateTale/PlateTale.entitlements'), /aps-environment/);
    assert.match(
      readGeneratedFile('ios/PlateTale/PrivacyInfo.xcprivacy'),
      /NSPrivacyTracking<\/key>\s*<false\/>/,
    );
  } finally {
    rmSync(PREBUILD_DIRECTORY, { recursive: true });
  }
}
