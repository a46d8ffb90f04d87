import { createHistoryService, type HistoryService } from './history/historyService';
import { createReminderService, type ReminderService } from './reminders/reminderService';
import { createReportService, type ReportService } from './reports/reportService';
import type { Services } from './services';
import { createAppStorage, type AppStorage } from './storage/appStorage';
import type { ChangeListener } from './storage/storedValue';

/** The app's state and operations, with no React in them. */
export interface AppModel {
  storage: AppStorage;
  historyService: HistoryService;
  reminderService: ReminderService;
  reportService: ReportService;
}

export function createAppModel(
  services: Pick<Services, 'keyValueStore' | 'reminderScheduler' | 'vehicleSource'>,
  createUuid: () => string,
  onStorageChange?: ChangeListener,
): AppModel {
  const storage = createAppStorage(services.keyValueStore, onStorageChange);
  const reminderService = createReminderService(
    { storedReminders: storage.reminders, scheduler: services.reminderScheduler },
    createUuid,
  );
  return {
    storage,
    reminderService,
    historyService: createHistoryService(storage),
    reportService: createReportService(services.vehicleSource, storage, reminderService),
  };
}
