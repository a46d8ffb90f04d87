import { addToDate, countDaysBetween, getEarliestTestDate, toUkDate, toUkInstant } from '@platetale/shared';
import fc from 'fast-check';
import { afterEach, expect, it, vi } from 'vitest';

import { buildDraft, createDevice } from './harness';

const START_DATE = '2027-01-08';
const END_DATE = '2030-01-08';
const FIRST_DUE_DATE = '2027-04-10';

afterEach(() => vi.useRealTimers());

/**
 * Runs three years day by day. The owner renews `renewalOffsets[n]` days after the nth due date. Returns the due
 * dates and the dates on which a notification was shown.
 */
async function simulateOwner({
  renewalOffsets,
  isAppOpened,
  isPermissionRevoked = () => false,
  wipeDates = [],
}) {
  vi.setSystemTime(toUkInstant(START_DATE, '08:00'));
  const { scheduler, vehicleSource, reminderService, launchApp } = createDevice();
  const dueDates = [FIRST_DUE_DATE];
  const notificationDates = [];
  vehicleSource.fetchReport = async () => buildDraft(dueDates.at(-1)).report;
  await reminderService.saveReminder(buildDraft(FIRST_DUE_DATE));

  for (let date = START_DATE; date < END_DATE; date = addToDate(date, 1, 'day')) {
    vi.setSystemTime(`${date}T18:00:00Z`);
    scheduler.isPermissionGranted = !isPermissionRevoked(date);
    const fired = scheduler.pending.filter(({ fireAtMs }) => fireAtMs <= Date.now());
    if (scheduler.isPermissionGranted)
      notificationDates.push(...fired.map(({ fireAtMs }) => toUkDate(fireAtMs)));
    scheduler.pending = wipeDates.includes(date)
      ? []
      : scheduler.pending.filter((notification) => !fired.includes(notification));

    const dueDate = dueDates.at(-1);
    if (countDaysBetween(dueDate, date) === renewalOffsets[dueDates.length - 1]) {
      const keepsAnniversary = date >= getEarliestTestDate(dueDate) && date <= dueDate;
      dueDates.push(addToDate(keepsAnniversary ? dueDate : addToDate(date, -1, 'day'), 1, 'year'));
    }
    if (isAppOpened(date)) {
      const app = launchApp();
      await Promise.all([
        app.reminderService.reconcileNotifications(),
        app.reportService.refreshDueVehicles(),
      ]);
    }
  }
  return { dueDates: dueDates.slice(0, 3), notificationDates };
}

const openEvery = (dayCount) => (date) => countDaysBetween(START_DATE, date) % dayCount === 0;

it('notifies once for each due date through early and late renewals, a revoked permission and wipes', async () => {
  const result = await simulateOwner({
    renewalOffsets: [-10, 25, 0],
    isAppOpened: openEvery(20),
    isPermissionRevoked: (date) => date >= '2028-04-20' && date < '2028-09-01',
    wipeDates: ['2027-02-01', '2028-06-01', '2029-01-15'],
  });
  expect(result).toEqual({
    dueDates: ['2027-04-10', '2028-04-10', '2029-05-04'],
    notificationDates: ['2027-03-27', '2028-03-27', '2029-04-20'],
  });
});

it('notifies 14 days before each due date for any renewal timing', async () => {
  const offsetsArbitrary = fc.array(fc.integer({ min: -13, max: 90 }), { minLength: 3, maxLength: 3 });
  await fc.assert(
    fc.asyncProperty(offsetsArbitrary, fc.integer({ min: 3, max: 200 }), async (renewalOffsets, dayCount) => {
      const { dueDates, notificationDates } = await simulateOwner({
        renewalOffsets,
        isAppOpened: openEvery(dayCount),
      });
      expect(notificationDates).toEqual(dueDates.map((dueDate) => addToDate(dueDate, -14, 'day')));
    }),
    { numRuns: 20 },
  );
});

it('does not notify for a date that was renewed before its notification', async () => {
  const { notificationDates } = await simulateOwner({
    renewalOffsets: [-25, 0, 0],
    isAppOpened: openEvery(5),
  });
  expect(notificationDates).toEqual(['2028-03-27', '2029-03-27']);
});

it('notifies the next year when the app is never opened again', async () => {
  const { notificationDates } = await simulateOwner({ renewalOffsets: [0, 0, 0], isAppOpened: () => false });
  expect(notificationDates).toEqual(['2027-03-27', '2028-03-27']);
});

it('does not repeat a "probably due" notification when the owner opens the app from it', async () => {
  const { notificationDates } = await simulateOwner({
    renewalOffsets: [0, 0, 0],
    isAppOpened: (date) => date === '2028-03-27',
  });
  expect(notificationDates).toEqual(['2027-03-27', '2028-03-27', '2029-03-27']);
});
