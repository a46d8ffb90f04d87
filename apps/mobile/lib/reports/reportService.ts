import {
  applyRefresh,
  formatVehicleLabel,
  isAwaitingRenewal,
  MS_PER_DAY,
  toUkDate,
  type SavedReport,
} from '@platetale/shared';

import { getLookupErrorKind, type VehicleSource } from '../api/vehicleSource';
import type { ReminderService } from '../reminders/reminderService';
import type { AppStorage } from '../storage/appStorage';

export interface RefreshResult {
  registration: string;
  saved: SavedReport;
  /** Set when the report arrived but the phone could not store it or its effects. */
  storageError?: unknown;
}

export interface ReportService {
  /** Resolves to `undefined` when no usable report is saved. */
  loadReport(registration: string): Promise<SavedReport | undefined>;
  /** Fetches, merges and stores a report. Rejects with a `LookupError`. */
  refreshReport(registration: string): Promise<RefreshResult>;
  /** Refreshes each vehicle whose reminder is near or past, unless it was checked in the last day. */
  refreshDueVehicles(): Promise<RefreshResult[]>;
}

export function createReportService(
  vehicleSource: VehicleSource,
  storage: AppStorage,
  reminderService: ReminderService,
): ReportService {
  /** When the backend last answered with an error, which leaves no check time in the saved report. */
  const refusalTimes = new Map<string, number>();

  function loadReport(registration: string): Promise<SavedReport | undefined> {
    return storage.reports.readReport(registration).catch(() => undefined);
  }

  async function updateHistoryLabel(registration: string, label: string): Promise<void> {
    await storage.history.update((entries) => {
      const outdatedEntry = entries.find(
        (entry) => entry.registration === registration && entry.label !== label,
      );
      return outdatedEntry
        ? entries.map((entry) => (entry === outdatedEntry ? { ...entry, label } : entry))
        : entries;
    });
  }

  async function refreshReport(registration: string): Promise<RefreshResult> {
    const fetched = await vehicleSource.fetchReport(registration);
    const saved = applyRefresh(await loadReport(registration), fetched, Date.now());
    const results = await Promise.allSettled([
      storage.reports.writeReport(registration, saved),
      updateHistoryLabel(registration, formatVehicleLabel(saved.report.vehicle)),
      reminderService.applyReport(saved.report),
    ]);
    return {
      registration,
      saved,
      storageError: results.find((result) => result.status === 'rejected')?.reason,
    };
  }

  async function refreshDueVehicles(): Promise<RefreshResult[]> {
    const today = toUkDate(Date.now());
    const dueReminders = (await storage.reminders.read()).filter((reminder) =>
      isAwaitingRenewal(reminder, today),
    );
    const results: RefreshResult[] = [];
    for (const registration of new Set(dueReminders.map((reminder) => reminder.registration))) {
      const saved = await loadReport(registration);
      const lastCheckMs = Math.max(
        saved ? Date.parse(saved.checkedAt) : 0,
        refusalTimes.get(registration) ?? 0,
      );
      if (Math.abs(Date.now() - lastCheckMs) < MS_PER_DAY) continue;
      try {
        results.push(await refreshReport(registration));
      } catch (error) {
        if (['offline', 'timeout'].includes(getLookupErrorKind(error))) break;
        refusalTimes.set(registration, Date.now());
      }
    }
    return results;
  }

  return { loadReport, refreshReport, refreshDueVehicles };
}
