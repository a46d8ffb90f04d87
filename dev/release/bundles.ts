import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { TEST_CREDENTIALS } from '../providers/credentials';
import { SAMPLES } from '../samples';
import { MOBILE_DIRECTORY } from '../scripts/environment';
import { runExpo } from '../scripts/expo';

export const MAX_BUNDLE_MEGABYTES = 6;
const PLATFORMS = ['ios', 'android'];
const DEV_ONLY_STRINGS = [
  'XY19 ABC',
  'memory-notification',
  ...Object.values(TEST_CREDENTIALS),
  ...SAMPLES.map((sample) => sample.registration),
];

export interface ReleaseBundle {
  platform: string;
  bytecode: Buffer;
  sourcePaths: string[];
}

/** Exports the production entry's Hermes bundles. */
export function exportReleaseBundles(apiUrl = 'https://api.example.com'): ReleaseBundle[] {
  runExpo(MOBILE_DIRECTORY, ['export', '--clear', '--source-maps'], { EXPO_PUBLIC_API_URL: apiUrl });
  return PLATFORMS.map((platform) => {
    const directory = path.join(MOBILE_DIRECTORY, 'dist/_expo/static/js', platform);
    const bundleName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
    assert(bundleName, `No Hermes bundle in ${directory}`);
    const sourceMap: unknown = JSON.parse(readFileSync(path.join(directory, `${bundleName}.map`), 'utf8'));
    const { sources } = z.object({ sources: z.array(z.string()) }).parse(sourceMap);
    return { platform, bytecode: readFileSync(path.join(directory, bundleName)), sourcePaths: sources };
  });
}

export function checkBundle({ platform, bytecode, sourcePaths }: ReleaseBundle): void {
  // This proves that the paths have the form that the next assertion relies on.
  assert(sourcePaths.includes('/apps/mobile/index.tsx'), `The ${platform} bundle lacks the production entry`);
  assert.deepEqual(
    sourcePaths.filter((sourcePath) => sourcePath.startsWith('/dev/')),
    [],
  );
  assert.deepEqual(
    DEV_ONLY_STRINGS.filter((text) => bytecode.includes(text)),
    [],
  );
  assert(bytecode.length < MAX_BUNDLE_MEGABYTES * 1e6, `The ${platform} bundle is ${bytecode.length} bytes`);
}

export function checkApiUrlGuard(): void {
  for (const apiUrl of ['', 'http://api.example.com']) {
    assert.throws(() => exportReleaseBundles(apiUrl), /needs an https URL in EXPO_PUBLIC_API_URL/);
  }
}
