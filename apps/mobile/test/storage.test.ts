import { describe, expect, it, vi } from 'vitest';

import { createStoredValue } from '../lib/storage/storedValue';
import VERSION_1_ITEMS from './fixtures/storage-v1.json';
import { buildSavedReport, createDevice } from './harness';

const getStoredData = (name) => JSON.parse(VERSION_1_ITEMS[`platetale/${name}`]).data;
const createDeviceWith = (name, text) => createDevice({ ...VERSION_1_ITEMS, [`platetale/${name}`]: text });
const listCorruptValues = (store) =>
  [...store.items].filter(([key]) => key.includes('/corrupt/')).map(([, text]) => text);
const NEW_VEHICLE = { registration: 'XY19ABC', label: 'Toyota Yaris' };

it('opens the frozen version 1 sample whole', async () => {
  const { storage } = createDevice(VERSION_1_ITEMS);
  expect(await storage.settings.read()).toEqual(getStoredData('settings'));
  expect(await storage.history.read()).toEqual(getStoredData('history'));
  expect(await storage.reminders.read()).toEqual(getStoredData('reminders'));
  expect(await storage.reports.readReport('AB12CDE')).toEqual(getStoredData('report/AB12CDE'));
});

it('runs the migrations after the stored version, in order', async () => {
  const { store } = createDevice({ 'platetale/sample': '{"version":2,"data":"v2"}' });
  const migrations = [2, 3, 4].map((version) => (data) => `${data} v${version}`);
  const value = createStoredValue(store, 'sample', {
    migrations,
    validate: (data) => ({ value: data, isIntact: true }),
  });
  expect(await value.read()).toBe('v2 v3 v4');
});

describe('corrupt values', () => {
  const partlyCorruptHistory = JSON.stringify({
    version: 1,
    data: [{ registration: 7 }, ...getStoredData('history')],
  });

  it('keeps the valid records of a list', async () => {
    expect(await createDeviceWith('history', partlyCorruptHistory).storage.history.read()).toEqual(
      getStoredData('history'),
    );
  });

  it.each([partlyCorruptHistory, '{"version":1,"da', 'null', ''])(
    'copies corrupt value %# to a side key once',
    async (text) => {
      const { storage, store, launchApp } = createDeviceWith('history', text);
      await storage.history.read();
      await launchApp().storage.history.read();
      expect(listCorruptValues(store)).toEqual([text]);
    },
  );

  it('keeps the valid fields of the settings', async () => {
    const { storage } = createDeviceWith(
      'settings',
      '{"version":1,"data":{"unit":"km","baselineAnnualMiles":"x"}}',
    );
    expect(await storage.settings.read()).toEqual({ unit: 'km', baselineAnnualMiles: 7400 });
  });

  it('replaces a corrupt report at the next fetch', async () => {
    const { reportService } = createDeviceWith('report/AB12CDE', '{');
    expect(await reportService.loadReport('AB12CDE')).toBeUndefined();
    await reportService.refreshReport('AB12CDE');
    expect((await reportService.loadReport('AB12CDE')).report.tests).toHaveLength(6);
  });

  it('does not write over a corrupt value that could not be copied', async () => {
    const { historyService, store } = createDeviceWith('history', partlyCorruptHistory);
    const { setItem } = store;
    store.setItem = (key, text) =>
      key.includes('/corrupt/') ? Promise.reject(new Error('Disk full')) : setItem(key, text);
    vi.spyOn(console, 'warn').mockImplementationOnce(() => {});
    await expect(historyService.recordSearch(NEW_VEHICLE)).rejects.toThrow();
    expect(store.items.get('platetale/history')).toBe(partlyCorruptHistory);
  });
});

describe('values of a newer format', () => {
  const newerText = '{"version":99,"data":{"future":true}}';

  it.each(['history', 'reminders', 'settings', 'report-index', 'report/AB12CDE'])(
    'never writes over %s',
    async (name) => {
      const device = createDeviceWith(name, newerText);
      await Promise.allSettled([
        device.historyService.recordSearch(NEW_VEHICLE),
        device.reminderService.deleteReminder('any'),
        device.storage.settings.update(() => ({ unit: 'mi', baselineAnnualMiles: 5000 })),
        device.reportService.refreshReport('AB12CDE'),
      ]);
      expect(device.store.items.get(`platetale/${name}`)).toBe(newerText);
    },
  );

  it('cancels no notification for reminders that it cannot read', async () => {
    const { reminderService, scheduler } = createDeviceWith('reminders', newerText);
    scheduler.pending = [{ id: 'from-a-newer-release', kind: 'lead' }];
    await expect(reminderService.reconcileNotifications()).rejects.toThrow('newer');
    expect(scheduler.pending).toHaveLength(1);
  });
});

describe('failing storage', () => {
  it('rejects a write to a full store and keeps the previous value', async () => {
    const { historyService, storage, store } = createDevice(VERSION_1_ITEMS);
    vi.spyOn(store, 'setItem').mockRejectedValue(new Error('Disk full'));
    await expect(historyService.recordSearch(NEW_VEHICLE)).rejects.toMatchObject({
      userMessage: expect.stringContaining('Could not save'),
    });
    expect(await storage.history.read()).toEqual(getStoredData('history'));
  });

  it('still returns a fetched report when the store is full', async () => {
    const { reportService, store } = createDevice();
    vi.spyOn(store, 'setItem').mockRejectedValue(new Error('Disk full'));
    expect(await reportService.refreshReport('AB12CDE')).toMatchObject({
      saved: { report: { motAvailable: true } },
      storageError: expect.any(Error),
    });
  });

  it('does not write over a value that it failed to read', async () => {
    const { historyService, store } = createDevice(VERSION_1_ITEMS);
    vi.spyOn(store, 'getItem').mockRejectedValueOnce(new Error('I/O error'));
    await expect(historyService.recordSearch(NEW_VEHICLE)).rejects.toThrow();
    expect(Object.fromEntries(store.items)).toEqual(VERSION_1_ITEMS);
  });
});

it('applies both of two simultaneous writes', async () => {
  const { storage, launchApp } = createDevice();
  await Promise.all(
    [{ unit: 'km' }, { baselineAnnualMiles: 9000 }].map((change) =>
      storage.settings.update((settings) => ({ ...settings, ...change })),
    ),
  );
  expect(await launchApp().storage.settings.read()).toEqual({ unit: 'km', baselineAnnualMiles: 9000 });
});

describe('the report budget', () => {
  const largeReport = buildSavedReport({ model: 'é'.repeat(450_000) });
  const listReportKeys = (store) => [...store.items.keys()].filter((key) => key.includes('/report/')).sort();

  it('removes the report that was saved longest ago', async () => {
    const { storage, store } = createDevice();
    for (const registration of ['A1', 'A2', 'A3', 'A1', 'A4'])
      await storage.reports.writeReport(registration, largeReport);
    expect(listReportKeys(store)).toEqual([
      'platetale/report/A1',
      'platetale/report/A3',
      'platetale/report/A4',
    ]);
  });

  it('holds after the index is lost', async () => {
    const { storage, store, launchApp } = createDevice();
    for (const registration of ['A1', 'A2', 'A3'])
      await storage.reports.writeReport(registration, largeReport);
    store.items.delete('platetale/report-index');
    await launchApp().storage.reports.writeReport('A4', largeReport);
    expect(listReportKeys(store)).toHaveLength(3);
  });
});
