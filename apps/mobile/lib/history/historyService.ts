import type { SavedReport, SearchEntry, VehicleNote } from '@platetale/shared';

import { UserFacingError } from '../errors';
import type { AppStorage } from '../storage/appStorage';

const MAX_ENTRY_COUNT = 100;

type VehicleName = Pick<SearchEntry, 'registration' | 'label'>;

interface DeletedEntry {
  entry: SearchEntry;
  saved?: SavedReport;
}

export interface HistoryService {
  /** Adds the vehicle at the top, or moves it there with its note. */
  recordSearch(vehicle: VehicleName): Promise<void>;
  /** Sets or removes a note. A vehicle that is not in History is added, since the note is stored there. */
  saveNote(vehicle: VehicleName, note: VehicleNote | undefined): Promise<void>;
  /** Resolves to what `restoreEntry` needs to undo the deletion. */
  deleteEntry(entry: SearchEntry): Promise<DeletedEntry>;
  restoreEntry(deleted: DeletedEntry): Promise<void>;
  clearHistory(): Promise<void>;
}

/** Inserts or replaces `entry`. Past the limit, the oldest other entry without a note is dropped. */
function upsertEntry(entries: SearchEntry[], entry: SearchEntry): SearchEntry[] {
  const others = entries.filter(({ registration }) => registration !== entry.registration);
  if (others.length >= MAX_ENTRY_COUNT) {
    const dropIndex = others.findLastIndex(({ note }) => !note);
    if (dropIndex === -1) {
      throw new UserFacingError(
        `All ${MAX_ENTRY_COUNT} history entries have a note`,
        'History is full of vehicles with notes. Delete one to add this vehicle.',
      );
    }
    others.splice(dropIndex, 1);
  }
  return [entry, ...others].sort((a, b) => Date.parse(b.lastSearchedAt) - Date.parse(a.lastSearchedAt));
}

function findEntry(entries: SearchEntry[], registration: string): SearchEntry | undefined {
  return entries.find((entry) => entry.registration === registration);
}

export function createHistoryService({ history, reminders, reports }: AppStorage): HistoryService {
  async function removeReportsWithoutReminder(
    shouldRemove: (registration: string) => boolean,
  ): Promise<void> {
    // While the reminders cannot be read, any report may belong to one.
    const storedReminders = await reminders.read().catch(() => undefined);
    if (!storedReminders) return;
    await reports.removeReports(
      (registration) =>
        shouldRemove(registration) &&
        !storedReminders.some((reminder) => reminder.registration === registration),
    );
  }

  async function updateEntries(change: (entries: SearchEntry[]) => SearchEntry[]): Promise<void> {
    const { previous, current } = await history.update(change);
    const removed = previous
      .map((entry) => entry.registration)
      .filter((registration) => !findEntry(current, registration));
    if (removed.length > 0)
      await removeReportsWithoutReminder((registration) => removed.includes(registration));
  }

  return {
    recordSearch: (vehicle) =>
      updateEntries((entries) =>
        upsertEntry(entries, {
          ...findEntry(entries, vehicle.registration),
          ...vehicle,
          lastSearchedAt: new Date().toISOString(),
        }),
      ),
    saveNote: (vehicle, note) =>
      updateEntries((entries) => {
        const entry = findEntry(entries, vehicle.registration) ?? {
          ...vehicle,
          lastSearchedAt: new Date().toISOString(),
        };
        return upsertEntry(entries, { ...entry, note });
      }),
    async deleteEntry(entry) {
      const saved = await reports.readReport(entry.registration).catch(() => undefined);
      await updateEntries((entries) =>
        entries.filter(({ registration }) => registration !== entry.registration),
      );
      return { entry, saved };
    },
    async restoreEntry({ entry, saved }) {
      await updateEntries((entries) =>
        upsertEntry(entries, { ...entry, ...findEntry(entries, entry.registration) }),
      );
      if (saved && !(await reports.readReport(entry.registration)))
        await reports.writeReport(entry.registration, saved);
    },
    async clearHistory() {
      await history.update(() => []);
      await removeReportsWithoutReminder(() => true);
    },
  };
}
