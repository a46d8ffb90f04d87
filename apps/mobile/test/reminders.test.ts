import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { buildDraft, buildSavedReport, createDevice } from './harness';

const listPending = ({ scheduler }) =>
  scheduler.pending.map(({ kind, fireAtMs }) => `${kind} ${new Date(fireAtMs).toISOString().slice(0, 16)}`);
const FEBRUARY_NOTIFICATIONS = ['lead 2027-02-03T09:00', 'next-year 2028-02-03T09:00'];

async function createDeviceWithReminder(fields) {
  const device = createDevice();
  const reminder = await device.reminderService.saveReminder(buildDraft('2027-02-17', fields));
  return { ...device, reminder };
}

beforeEach(() => vi.setSystemTime('2027-01-08T12:00:00Z'));
afterEach(() => vi.useRealTimers());

describe('saving', () => {
  it('names the plate, the type and the date', async () => {
    const { scheduler } = await createDeviceWithReminder();
    expect(scheduler.pending.map(({ title }) => title)).toEqual([
      'AB12 CDE: MOT due 17 Feb 2027',
      'AB12 CDE: MOT probably due',
    ]);
  });

  it.each([
    ['MOT', 'last-day 2027-02-17T09:00'],
    ['Tax', 'last-day 2027-02-16T09:00'],
  ])("notifies on %s's last covered day when asked", async (type, expected) => {
    const device = createDevice();
    await device.reminderService.saveReminder({
      ...buildDraft('2027-02-17', { notifyOnLastDay: true }),
      type,
    });
    expect(listPending(device)[1]).toBe(expected);
  });

  it('replaces the reminder of the same type and its notifications', async () => {
    const device = await createDeviceWithReminder({ leadDays: 30 });
    await device.reminderService.saveReminder(buildDraft('2027-02-17'));
    expect(await device.storage.reminders.read()).toHaveLength(1);
    expect(listPending(device)).toEqual(FEBRUARY_NOTIFICATIONS);
  });

  it('blocks a due date in the past', async () => {
    await expect(createDevice().reminderService.saveReminder(buildDraft('2027-01-07'))).rejects.toThrow(
      'dueDate',
    );
  });

  it('stores the reminder as disabled when permission is denied', async () => {
    const device = createDevice();
    device.scheduler.isPermissionGranted = false;
    await device.reminderService.saveReminder(buildDraft('2027-02-17'));
    expect(await device.storage.reminders.read()).toMatchObject([{ enabled: false }]);
    expect(listPending(device)).toEqual([]);
  });

  it('cancels on disable and reschedules on enable', async () => {
    const device = await createDeviceWithReminder();
    await device.reminderService.setEnabled(device.reminder.id, false);
    expect(listPending(device)).toEqual([]);
    await device.reminderService.setEnabled(device.reminder.id, true);
    expect(listPending(device)).toEqual(FEBRUARY_NOTIFICATIONS);
  });

  it('cancels on delete', async () => {
    const device = await createDeviceWithReminder();
    await device.reminderService.deleteReminder(device.reminder.id);
    expect(listPending(device)).toEqual([]);
  });

  it("holds at most 60 notifications, with every reminder's next one", async () => {
    const { reminderService, scheduler } = createDevice();
    for (let index = 0; index < 40; index += 1) {
      await reminderService.saveReminder(
        buildDraft('2027-06-01', { registration: `A${index}`, notifyOnLastDay: true }),
      );
    }
    expect(scheduler.pending).toHaveLength(60);
    expect(scheduler.pending.filter(({ kind }) => kind === 'lead')).toHaveLength(40);
  });
});

describe.each(['fails once', 'is the last before a crash'])('when a step of saving %s', (failureMode) => {
  const STEPS = ['requestPermission', 'listScheduled', 'hasPermission', 'schedule', 'setItem', 'cancel'];

  async function saveWithFailure(failingStep) {
    const device = await createDeviceWithReminder({ leadDays: 30 });
    const spies = STEPS.map((step) => vi.spyOn(step === 'setItem' ? device.store : device.scheduler, step));
    spies[STEPS.indexOf(failingStep)].mockImplementationOnce(async () => {
      if (failureMode !== 'fails once') spies.forEach((spy) => spy.mockRejectedValue(new Error('Injected')));
      throw new Error('Injected');
    });
    await expect(device.reminderService.saveReminder(buildDraft('2027-02-17'))).rejects.toThrow();
    spies.forEach((spy) => spy.mockRestore());
    const app = device.launchApp();
    const [reminder] = await app.storage.reminders.read();
    return { ...app, scheduler: device.scheduler, reminder };
  }

  it.each(STEPS)('leaves the stored reminder its notification: %s', async (step) => {
    const { scheduler, reminder } = await saveWithFailure(step);
    expect(scheduler.pending).toContainEqual(
      expect.objectContaining({
        id: reminder.scheduledNotificationId,
        fireAtMs: Date.parse(reminder.fireAt),
      }),
    );
  });

  it.each(STEPS)('leaves no duplicate after the next launch: %s', async (step) => {
    const { scheduler, reminderService } = await saveWithFailure(step);
    await reminderService.reconcileNotifications();
    expect(scheduler.pending.map(({ kind }) => kind)).toEqual(['lead', 'next-year']);
  });
});

describe('reconciling', () => {
  it('reschedules what is missing and cancels orphans', async () => {
    const device = await createDeviceWithReminder();
    device.scheduler.pending = [{ id: 'orphan', kind: 'lead', fireAtMs: 0 }];
    await device.reminderService.reconcileNotifications();
    expect(listPending(device)).toEqual(FEBRUARY_NOTIFICATIONS);
  });

  it('applies the next-day rule only once', async () => {
    const device = await createDeviceWithReminder({ leadDays: 60 });
    expect(device.scheduler.pending.shift().fireAtMs).toBe(Date.parse('2027-01-09T09:00Z'));
    vi.setSystemTime('2027-01-10T12:00:00Z');
    await device.launchApp().reminderService.reconcileNotifications();
    expect(device.scheduler.pending.map(({ kind }) => kind)).toEqual(['next-year']);
  });

  it('keeps one notification ahead when no official date ever arrives', async () => {
    const device = await createDeviceWithReminder();
    device.scheduler.pending = [];
    vi.setSystemTime('2028-02-03T12:00:00Z');
    await device.reminderService.reconcileNotifications();
    expect(listPending(device)).toEqual(['next-year 2029-02-03T09:00']);
  });

  it('keeps a notification that the system is late to deliver', async () => {
    const device = await createDeviceWithReminder();
    vi.setSystemTime('2027-02-03T09:05:00Z');
    await device.reminderService.reconcileNotifications();
    expect(listPending(device)).toEqual(FEBRUARY_NOTIFICATIONS);
  });
});

describe('following a renewal', () => {
  it("follows a moved plate again once the user saves the new vehicle's date", async () => {
    const { reminderService } = await createDeviceWithReminder();
    const { report } = buildSavedReport({ make: 'AUDI', model: 'A3', motExpiryDate: '2027-09-01' });
    await reminderService.applyReport(report);
    expect(await reminderService.saveReminder({ ...buildDraft('2027-09-01'), report })).toMatchObject({
      vehicleLabel: 'Audi A3',
      followsPlate: true,
    });
  });

  it.each([
    ['moves with the official date', {}, {}, '2027-01-20', '2028-02-17'],
    [
      "keeps the user's own date while it is ahead",
      { dueDate: '2027-02-01' },
      {},
      '2027-01-20',
      '2027-02-01',
    ],
    ["moves once the user's own date has passed", { dueDate: '2027-02-01' }, {}, '2027-02-02', '2028-02-17'],
    ['does not follow the plate to another vehicle', {}, { make: 'AUDI' }, '2027-01-20', '2027-02-17'],
  ])('%s', async (_name, fields, vehicle, today, expected) => {
    const { reminderService, storage } = await createDeviceWithReminder(fields);
    vi.setSystemTime(`${today}T12:00:00Z`);
    await reminderService.applyReport(buildSavedReport({ motExpiryDate: '2028-02-17', ...vehicle }).report);
    expect(await storage.reminders.read()).toMatchObject([{ dueDate: expected }]);
  });

  it.each([
    ['AB12CDE', '2027-03-09', 1],
    ['AB12CDE', '2027-03-10', 0],
    ['ER04NFD', '2027-03-09', 1],
  ])('refreshes %s, due %s, %i times in a day', async (registration, dueDate, expected) => {
    const { reminderService, reportService, vehicleSource } = createDevice();
    await reminderService.saveReminder(buildDraft(dueDate, { registration }));
    await reportService.refreshDueVehicles();
    await reportService.refreshDueVehicles();
    expect(vehicleSource.requests).toHaveLength(expected);
  });
});
