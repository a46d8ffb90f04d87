import {
  createReminderFieldsSchema,
  DUE_TYPES,
  followRenewal,
  formatVehicleLabel,
  getOfficialDueDate,
  getProviderResults,
  resolveFireTime,
  toUkDate,
  type DueType,
  type Reminder,
  type ReminderFields,
  type VehicleReport,
} from '@platetale/shared';
import { Mutex } from 'async-mutex';

import { UserFacingError } from '../errors';
import { syncNotifications, type SyncDependencies } from './notificationSync';

interface ReminderDraft {
  registration: string;
  type: DueType;
  fields: ReminderFields;
  /** Absent when a reminder is edited after its vehicle's report was removed. */
  report?: VehicleReport;
}

export interface ReminderService {
  /** Replaces the vehicle's reminder of that type. It is saved as disabled when permission is denied. */
  saveReminder(draft: ReminderDraft): Promise<Reminder>;
  /** Resolves to the resulting state, which is false when permission is denied. */
  setEnabled(id: string, enabled: boolean): Promise<boolean>;
  deleteReminder(id: string): Promise<void>;
  /** Reschedules what the system has lost and cancels what no reminder owns. */
  reconcileNotifications(): Promise<void>;
  /** Moves the vehicle's reminders to the dates in a newly fetched `report`. */
  applyReport(report: VehicleReport): Promise<void>;
}

function resolveFireAt(fields: ReminderFields): string {
  const { error } = createReminderFieldsSchema(toUkDate(Date.now())).safeParse(fields);
  const [issue] = error?.issues ?? [];
  if (issue) throw new UserFacingError(`Invalid reminder field ${issue.path.join('.')}`, issue.message);
  return new Date(resolveFireTime(fields.dueDate, fields, Date.now())).toISOString();
}

/** Links a reminder to the report's vehicle. After a plate has moved, only that vehicle's own date relinks it. */
function getVehicleLink(
  { report, type, fields }: ReminderDraft,
  existing: Reminder | undefined,
): Partial<Reminder> {
  if (!report) return {};
  const officialDueDate = getOfficialDueDate(report, type, toUkDate(Date.now()));
  if (existing?.followsPlate === false && fields.dueDate !== officialDueDate) return {};
  return {
    vehicleLabel: formatVehicleLabel(report.vehicle),
    vehicleIdentity: getProviderResults(report),
    officialDueDate: officialDueDate ?? existing?.officialDueDate,
    followsPlate: true,
  };
}

export function createReminderService(
  dependencies: SyncDependencies,
  createUuid: () => string,
): ReminderService {
  const { storedReminders, scheduler } = dependencies;
  const mutex = new Mutex();

  async function findReminder(registration: string, type: DueType): Promise<Reminder | undefined> {
    const reminders = await storedReminders.read();
    return reminders.find((reminder) => reminder.registration === registration && reminder.type === type);
  }

  async function saveReminder(draft: ReminderDraft): Promise<Reminder> {
    const { registration, type, fields } = draft;
    const existing = await findReminder(registration, type);
    // The prompt can stay open for minutes, so the fire time is resolved after it.
    const enabled = await scheduler.requestPermission();
    const reminder: Reminder = {
      ...(existing ?? {
        id: createUuid(),
        registration,
        type,
        vehicleLabel: 'vehicle',
        createdAt: new Date().toISOString(),
        followsPlate: true,
      }),
      ...getVehicleLink(draft, existing),
      ...fields,
      enabled,
      fireAt: resolveFireAt(fields),
    };
    await syncNotifications(dependencies, reminder);
    return reminder;
  }

  async function setEnabled(id: string, shouldEnable: boolean): Promise<boolean> {
    const reminder = (await storedReminders.read()).find((other) => other.id === id);
    if (!reminder) return false;
    const enabled = shouldEnable && (await scheduler.requestPermission());
    const needsFireTime = enabled && reminder.dueDate >= toUkDate(Date.now());
    await syncNotifications(dependencies, {
      ...reminder,
      enabled,
      fireAt: needsFireTime ? resolveFireAt(reminder) : reminder.fireAt,
    });
    return enabled;
  }

  async function deleteReminder(id: string): Promise<void> {
    await storedReminders.update((reminders) => reminders.filter((reminder) => reminder.id !== id));
    await syncNotifications(dependencies);
  }

  async function applyReport(report: VehicleReport): Promise<void> {
    for (const type of DUE_TYPES) {
      const reminder = await findReminder(report.vehicle.registration, type);
      const renewed = reminder && followRenewal(reminder, report, Date.now());
      if (renewed !== reminder) await syncNotifications(dependencies, renewed);
    }
  }

  return {
    saveReminder: (draft) => mutex.runExclusive(() => saveReminder(draft)),
    setEnabled: (id, enabled) => mutex.runExclusive(() => setEnabled(id, enabled)),
    deleteReminder: (id) => mutex.runExclusive(() => deleteReminder(id)),
    reconcileNotifications: () => mutex.runExclusive(() => syncNotifications(dependencies)),
    applyReport: (report) => mutex.runExclusive(() => applyReport(report)),
  };
}
