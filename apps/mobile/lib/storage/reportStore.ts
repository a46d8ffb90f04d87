import type { SavedReport } from '@platetale/shared';
import { Mutex } from 'async-mutex';

import { UserFacingError } from '../errors';
import { REPORT_FORMAT, REPORT_INDEX_FORMAT, type ReportIndexEntry } from './formats';
import type { KeyValueStore } from './keyValueStore';
import { createStoredValue, type ChangeListener } from './storedValue';
import { decodeValue, encodeValue, writeItem } from './versionedFormat';

const KEY_PREFIX = 'platetale/report/';
/** Android allows AsyncStorage 6 MB in all, and cannot read back a value over 2 MB. */
const MAX_TOTAL_BYTES = 3_000_000;
const MAX_REPORT_BYTES = 1_900_000;

export interface ReportStore {
  /** Resolves to `undefined` when the report is missing or corrupt. */
  readReport(registration: string): Promise<SavedReport | undefined>;
  /** Saves a report, and removes the oldest others when the total passes the budget. */
  writeReport(registration: string, saved: SavedReport): Promise<void>;
  removeReports(shouldRemove: (registration: string) => boolean): Promise<void>;
}

export function getReportKey(registration: string): string {
  return KEY_PREFIX + registration;
}

function countBytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

/** Returns the leading `entries` that fit the budget. */
function selectWithinBudget(entries: ReportIndexEntry[]): ReportIndexEntry[] {
  let totalBytes = 0;
  return entries.filter(({ byteCount }) => {
    totalBytes += byteCount;
    return totalBytes <= MAX_TOTAL_BYTES;
  });
}

export function createReportStore(store: KeyValueStore, onChange?: ChangeListener): ReportStore {
  const mutex = new Mutex();
  const index = createStoredValue(store, 'report-index', REPORT_INDEX_FORMAT);

  async function readReport(registration: string): Promise<SavedReport | undefined> {
    const text = await store.getItem(getReportKey(registration));
    return text === null ? undefined : decodeValue(REPORT_FORMAT, text).value;
  }

  async function listRegistrations(): Promise<string[]> {
    const keys = await store.getAllKeys();
    return keys.filter((key) => key.startsWith(KEY_PREFIX)).map((key) => key.slice(KEY_PREFIX.length));
  }

  /** Returns the index, newest first, corrected to the keys that exist. Unindexed reports count as oldest. */
  async function listEntries(): Promise<ReportIndexEntry[]> {
    const unindexed = new Set(await listRegistrations());
    const entries = (await index.read()).filter((entry) => unindexed.delete(entry.registration));
    for (const registration of unindexed) {
      entries.push({
        registration,
        byteCount: countBytes((await store.getItem(getReportKey(registration))) ?? ''),
      });
    }
    return entries;
  }

  async function removeReport(registration: string): Promise<void> {
    await store.removeItem(getReportKey(registration));
    onChange?.(getReportKey(registration), null);
  }

  return {
    readReport,
    writeReport: (registration, saved) =>
      mutex.runExclusive(async () => {
        const text = encodeValue(REPORT_FORMAT, saved);
        const byteCount = countBytes(text);
        if (byteCount > MAX_REPORT_BYTES) {
          throw new UserFacingError(
            `Report of ${byteCount} bytes exceeds MAX_REPORT_BYTES`,
            'This report is too large to save.',
          );
        }
        // Throws for a value that is unreadable or of a newer format, neither of which may be overwritten.
        await readReport(registration);
        const otherEntries = (await listEntries()).filter((entry) => entry.registration !== registration);
        await writeItem(store, getReportKey(registration), text);
        onChange?.(getReportKey(registration), saved);

        const entries = [{ registration, byteCount }, ...otherEntries];
        const keptEntries = selectWithinBudget(entries);
        for (const entry of entries.slice(keptEntries.length)) await removeReport(entry.registration);
        await index.update(() => keptEntries);
      }),
    removeReports: (shouldRemove) =>
      mutex.runExclusive(async () => {
        await Promise.all((await listRegistrations()).filter(shouldRemove).map(removeReport));
        await index.update((entries) => entries.filter((entry) => !shouldRemove(entry.registration)));
      }),
  };
}
