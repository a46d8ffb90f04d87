import { randomUUID } from 'node:crypto';

import { applyRefresh, DEFAULT_REMINDER_TIMING } from '@platetale/shared';

import { createCannedVehicleSource } from '../../../dev/stand-ins/cannedVehicleSource';
import { createMemoryScheduler } from '../../../dev/stand-ins/memoryScheduler';
import { createMemoryStore } from '../../../dev/stand-ins/memoryStore';
import { buildReport } from '../../../packages/shared/test/builders';
import { createAppModel } from '../lib/appModel';

/** Creates in-memory services. Each call to `launchApp` starts a new app over them, as after a restart. */
export function createDevice(storedItems) {
  const store = createMemoryStore(storedItems);
  const scheduler = createMemoryScheduler();
  const vehicleSource = createCannedVehicleSource();
  const launchApp = () =>
    createAppModel({ keyValueStore: store, reminderScheduler: scheduler, vehicleSource }, randomUUID);
  return { store, scheduler, vehicleSource, launchApp, ...launchApp() };
}

export function buildSavedReport(vehicle) {
  return applyRefresh(undefined, buildReport({ vehicle }), Date.now());
}

/** Builds an MOT reminder draft whose due date is also the official one, unless `fields` overrides it. */
export function buildDraft(motExpiryDate, { registration = 'AB12CDE', ...fields } = {}) {
  return {
    registration,
    type: 'MOT',
    fields: { ...DEFAULT_REMINDER_TIMING, dueDate: motExpiryDate, ...fields },
    report: buildReport({ vehicle: { registration, motExpiryDate } }),
  };
}
