import dayjs from 'dayjs';
import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { getCountdown, getEarliestTestDate, resolveFireTime, toUkDate, toUkInstant, toUkTime } from '../src';

const referenceFormat = new Intl.DateTimeFormat('sv-SE', {
  timeZone: 'Europe/London',
  dateStyle: 'short',
  timeStyle: 'short',
});

/** Hermes cannot parse a US locale string, and on iOS it reports the "1" of "GMT+1" as the minute. */
function imitateHermesFaults() {
  const NativeDate = Date;
  vi.stubGlobal(
    'Date',
    new Proxy(NativeDate, {
      construct: (target, args) => (/^\d+\/\d+\/\d+,/.test(args[0]) ? new target(NaN) : new target(...args)),
    }),
  );
  const { formatToParts } = Intl.DateTimeFormat.prototype;
  vi.spyOn(Intl.DateTimeFormat.prototype, 'formatToParts').mockImplementation(function (date) {
    return formatToParts.call(this, date).flatMap((part) =>
      part.value === 'GMT+1'
        ? [
            { ...part, value: 'GMT' },
            { type: 'minute', value: '1' },
          ]
        : part,
    );
  });
}

function resolveFireInstant(dueDate, leadDays, now) {
  return new Date(resolveFireTime(dueDate, { leadDays, notifyTime: '09:00' }, Date.parse(now)))
    .toISOString()
    .slice(0, 16);
}

afterEach(() => {
  vi.unstubAllGlobals();
  vi.unstubAllEnvs();
  vi.restoreAllMocks();
});

it("imitates faults that break dayjs's usual timezone call", () => {
  imitateHermesFaults();
  expect(dayjs.tz('2027-07-01 09:00', 'Europe/London').valueOf()).not.toBe(
    Date.parse('2027-07-01T08:00:00Z'),
  );
  expect(dayjs('2027-07-01T08:00:00Z').tz('Europe/London').isValid()).toBe(false);
});

const ENVIRONMENTS = ['Europe/London', 'America/Los_Angeles', 'Asia/Kolkata', 'Pacific/Auckland'].flatMap(
  (timeZone) => [
    { timeZone, engine: 'Node' },
    { timeZone, engine: 'Hermes' },
  ],
);

describe.each(ENVIRONMENTS)('on $engine with the device in $timeZone', ({ timeZone, engine }) => {
  beforeEach(() => {
    vi.stubEnv('TZ', timeZone);
    if (engine === 'Hermes') imitateHermesFaults();
  });

  it('agrees with Intl on the UK date and time', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 1100 }), fc.constantFrom(0, 1, 12, 23), (dayIndex, hour) => {
        const epochMs = Date.UTC(2026, 0, 1 + dayIndex, hour, 30);
        expect(`${toUkDate(epochMs)} ${toUkTime(epochMs)}`).toBe(referenceFormat.format(epochMs));
      }),
    );
  });

  it.each([
    ['before the spring change', '2027-04-05', 14, '2027-01-08T12:00Z', '2027-03-22T09:00'],
    ['on the spring change', '2027-04-11', 14, '2027-01-08T12:00Z', '2027-03-28T08:00'],
    ['before the autumn change', '2027-11-05', 14, '2027-01-08T12:00Z', '2027-10-22T08:00'],
    ['on the autumn change', '2027-11-14', 14, '2027-07-08T12:00Z', '2027-10-31T09:00'],
    ['on 29 February', '2028-03-14', 14, '2027-07-08T12:00Z', '2028-02-29T09:00'],
    [
      'the next UK day when the fire date has passed',
      '2027-07-10',
      14,
      '2027-07-01T23:30Z',
      '2027-07-03T08:00',
    ],
    ['today when due today', '2027-07-10', 14, '2027-07-10T06:00Z', '2027-07-10T08:00'],
    [
      'at once when due today and the time has passed',
      '2027-07-10',
      14,
      '2027-07-10T15:00Z',
      '2027-07-10T15:00',
    ],
  ])('fires %s', (_name, dueDate, leadDays, now, expected) => {
    expect(resolveFireInstant(dueDate, leadDays, now)).toBe(expected);
  });

  it.each([
    ['2027-03-28', '2027-03-28T01:30:00Z'],
    ['2027-10-31', '2027-10-31T00:30:00Z'],
  ])('resolves 01:30 on the clock change of %s', (date, expected) => {
    expect(toUkInstant(date, '01:30')).toBe(Date.parse(expected));
  });

  it.each([
    ['2027-03-27', '2027-03-29'],
    ['2027-10-30', '2027-11-01'],
    ['2028-02-28', '2028-03-01'],
  ])('counts 2 days from %s to %s', (today, dueDate) => {
    expect(getCountdown('MOT', dueDate, today).daysLeft).toBe(2);
  });
});

it.each([
  ['2027-05-15', '2027-04-16'],
  ['2027-05-31', '2027-05-01'],
  ['2027-03-28', '2027-03-01'],
  ['2027-03-31', '2027-03-01'],
  ['2027-02-28', '2027-01-29'],
  ['2028-03-28', '2028-02-29'],
])('keeps an expiry of %s when tested from %s', (expiryDate, expected) => {
  expect(getEarliestTestDate(expiryDate)).toBe(expected);
});
