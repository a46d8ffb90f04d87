import {
  DEFAULT_SETTINGS,
  reminderSchema,
  savedReportSchema,
  searchEntrySchema,
  settingsSchema,
  type Reminder,
  type SavedReport,
  type SearchEntry,
  type Settings,
} from '@platetale/shared';
import { z } from 'zod';

import type { Decoded, StorageFormat } from './versionedFormat';

const reportIndexEntrySchema = z.object({ registration: z.string(), byteCount: z.int().nonnegative() });

export type ReportIndexEntry = z.infer<typeof reportIndexEntrySchema>;

function validateList<T>(recordSchema: z.ZodType<T>, data: unknown): Decoded<T[]> {
  if (!Array.isArray(data)) return { value: [], isIntact: false };
  const records = data
    .map((record) => recordSchema.safeParse(record).data)
    .filter((record) => record !== undefined);
  return { value: records, isIntact: records.length === data.length };
}

const { unit, baselineAnnualMiles, lastPlateReadAt } = settingsSchema.shape;

const lenientSettingsSchema = z
  .object({
    unit: unit.catch(DEFAULT_SETTINGS.unit),
    baselineAnnualMiles: baselineAnnualMiles.catch(DEFAULT_SETTINGS.baselineAnnualMiles),
    lastPlateReadAt: lastPlateReadAt.catch(undefined),
  })
  .catch(DEFAULT_SETTINGS);

export const SETTINGS_FORMAT: StorageFormat<Settings> = {
  migrations: [],
  validate: (data) => ({
    value: lenientSettingsSchema.parse(data),
    isIntact: settingsSchema.safeParse(data).success,
  }),
};

export const HISTORY_FORMAT: StorageFormat<SearchEntry[]> = {
  migrations: [],
  validate: (data) => validateList(searchEntrySchema, data),
};

export const REMINDERS_FORMAT: StorageFormat<Reminder[]> = {
  migrations: [],
  validate: (data) => validateList(reminderSchema, data),
};

export const REPORT_INDEX_FORMAT: StorageFormat<ReportIndexEntry[]> = {
  migrations: [],
  validate: (data) => validateList(reportIndexEntrySchema, data),
};

/** A report is valid as a whole or not at all: one with a test missing would mislead. */
export const REPORT_FORMAT: StorageFormat<SavedReport | undefined> = {
  migrations: [],
  validate(data) {
    const result = savedReportSchema.safeParse(data);
    return { value: result.data, isIntact: result.success };
  },
};
