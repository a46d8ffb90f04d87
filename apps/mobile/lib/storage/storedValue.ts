import { Mutex } from 'async-mutex';

import type { KeyValueStore } from './keyValueStore';
import { decodeValue, encodeValue, writeItem, type StorageFormat } from './versionedFormat';

export interface StoredValue<T> {
  key: string;
  read(): Promise<T>;
  /** Applies `change` to the latest value and writes the result. Updates run one at a time. */
  update(change: (current: T) => T): Promise<{ previous: T; current: T }>;
}

export type ChangeListener = (key: string, value: unknown) => void;

export function createStoredValue<T>(
  store: KeyValueStore,
  name: string,
  format: StorageFormat<T>,
  onChange?: ChangeListener,
): StoredValue<T> {
  const key = `platetale/${name}`;
  const mutex = new Mutex();
  let cached: { value: T } | undefined;
  let corruptText: string | undefined;

  /** Copies a corrupt value to a side key before anything is written over it. */
  async function writeValue(value: T): Promise<void> {
    if (corruptText !== undefined) {
      await writeItem(store, `platetale/corrupt/${name}/${Date.now()}`, corruptText);
      corruptText = undefined;
    }
    await writeItem(store, key, encodeValue(format, value));
    cached = { value };
  }

  async function loadValue(): Promise<T> {
    if (cached) return cached.value;
    const text = await store.getItem(key);
    const { value, isIntact } = text === null ? format.validate(undefined) : decodeValue(format, text);
    cached = { value };
    if (text !== null && !isIntact) {
      corruptText = text;
      // On a full store the valid records stay readable, and the next update tries the copy again.
      await writeValue(value).catch((error: unknown) => console.warn(`Could not repair ${key}`, error));
    }
    return value;
  }

  return {
    key,
    read: () => mutex.runExclusive(loadValue),
    update: (change) =>
      mutex.runExclusive(async () => {
        const previous = await loadValue();
        const current = change(previous);
        if (current !== previous) {
          await writeValue(current);
          onChange?.(key, current);
        }
        return { previous, current };
      }),
  };
}
