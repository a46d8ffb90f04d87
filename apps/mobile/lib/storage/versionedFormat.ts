import { z } from 'zod';

import { UserFacingError } from '../errors';
import type { KeyValueStore } from './keyValueStore';

const envelopeSchema = z.object({ version: z.int().positive(), data: z.unknown().optional() });

export interface Decoded<T> {
  /** The records that are valid. */
  value: T;
  /** False when any record was invalid. */
  isIntact: boolean;
}

export interface StorageFormat<T> {
  /** `migrations[0]` converts version 1 to version 2, and so on. The current version is their count plus 1. */
  migrations: ((data: unknown) => unknown)[];
  /** Must accept any `data`. `undefined` gives the empty value. */
  validate(data: unknown): Decoded<T>;
}

function getCurrentVersion(format: StorageFormat<unknown>): number {
  return format.migrations.length + 1;
}

function parseEnvelope(text: string): z.infer<typeof envelopeSchema> | undefined {
  try {
    return envelopeSchema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

export function encodeValue<T>(format: StorageFormat<T>, value: T): string {
  return JSON.stringify({ version: getCurrentVersion(format), data: value });
}

/** Migrates and validates stored `text`. Throws if a newer release wrote it, so that it is never overwritten. */
export function decodeValue<T>(format: StorageFormat<T>, text: string): Decoded<T> {
  const envelope = parseEnvelope(text);
  if (!envelope) return format.validate(undefined);
  if (envelope.version > getCurrentVersion(format)) {
    throw new UserFacingError(
      `Stored format version ${envelope.version} is newer than version ${getCurrentVersion(format)}`,
      'A newer version of PlateTale saved this data. Update the app to use it.',
    );
  }
  const pendingMigrations = format.migrations.slice(envelope.version - 1);
  return format.validate(pendingMigrations.reduce((data, migrate) => migrate(data), envelope.data));
}

export async function writeItem(store: KeyValueStore, key: string, text: string): Promise<void> {
  try {
    await store.setItem(key, text);
  } catch (cause) {
    throw new UserFacingError(
      'KeyValueStore.setItem failed',
      'Could not save. Free up some space on this phone and try again.',
      { cause },
    );
  }
}
