import { expect, it } from 'vitest';

import VERSION_1_ITEMS from './fixtures/storage-v1.json';
import { createDevice } from './harness';

const toVehicle = (index) => ({ registration: `A${index}`, label: 'Ford Focus' });
const listRegistrations = async (storage) =>
  (await storage.history.read()).map((entry) => entry.registration);

it('moves a repeated search to the top with its note', async () => {
  const { historyService, storage } = createDevice();
  await historyService.saveNote(toVehicle(1), { text: 'Two keys' });
  await historyService.recordSearch(toVehicle(2));
  await historyService.recordSearch(toVehicle(1));
  expect(await storage.history.read()).toMatchObject([
    { registration: 'A1', note: { text: 'Two keys' } },
    { registration: 'A2' },
  ]);
});

it('drops the oldest entry without a note past 100', async () => {
  const { historyService, storage } = createDevice();
  await historyService.saveNote(toVehicle(0), { text: 'Two keys' });
  for (let index = 1; index <= 100; index += 1) await historyService.recordSearch(toVehicle(index));
  const registrations = await listRegistrations(storage);
  expect([registrations.length, ...registrations.slice(-2)]).toEqual([100, 'A2', 'A0']);
});

it('refuses a new entry rather than drop a note', async () => {
  const { historyService } = createDevice();
  for (let index = 0; index < 100; index += 1)
    await historyService.saveNote(toVehicle(index), { text: 'Note' });
  await expect(historyService.recordSearch(toVehicle(100))).rejects.toThrow('have a note');
});

it.each([
  ['RX23LUX', false],
  ['AB12CDE', true],
])(
  "keeps %s's report after its entry is deleted only if it has a reminder",
  async (registration, hasReminder) => {
    const { historyService, store } = createDevice(VERSION_1_ITEMS);
    await historyService.deleteEntry({ registration });
    expect(store.items.has(`platetale/report/${registration}`)).toBe(hasReminder);
  },
);

it.each([0, 1])('restores entry %i with its position, note and report', async (index) => {
  const { historyService, storage } = createDevice(VERSION_1_ITEMS);
  const entries = await storage.history.read();
  await historyService.restoreEntry(await historyService.deleteEntry(entries[index]));
  expect(await storage.history.read()).toEqual(entries);
  expect(await storage.reports.readReport(entries[index].registration)).toBeDefined();
});

it('clears History and leaves reminders and settings', async () => {
  const { historyService, storage } = createDevice(VERSION_1_ITEMS);
  await historyService.clearHistory();
  expect(await listRegistrations(storage)).toEqual([]);
  expect(await storage.reminders.read()).toHaveLength(1);
  expect(await storage.settings.read()).toMatchObject({ unit: 'km' });
});
