import type { Reminder, SearchEntry, Settings } from '@platetale/shared';

import { HISTORY_FORMAT, REMINDERS_FORMAT, SETTINGS_FORMAT } from './formats';
import type { KeyValueStore } from './keyValueStore';
import { createReportStore, type ReportStore } from './reportStore';
import { createStoredValue, type ChangeListener, type StoredValue } from './storedValue';

export interface AppStorage {
  settings: StoredValue<Settings>;
  /** Newest first. */
  history: StoredValue<SearchEntry[]>;
  reminders: StoredValue<Reminder[]>;
  reports: ReportStore;
}

export function createAppStorage(store: KeyValueStore, onChange?: ChangeListener): AppStorage {
  return {
    settings: createStoredValue(store, 'settings', SETTINGS_FORMAT, onChange),
    history: createStoredValue(store, 'history', HISTORY_FORMAT, onChange),
    reminders: createStoredValue(store, 'reminders', REMINDERS_FORMAT, onChange),
    reports: createReportStore(store, onChange),
  };
}
