import type { ComponentType } from 'react';

import type { VehicleSource } from './api/vehicleSource';
import type { ReminderScheduler } from './reminders/reminderScheduler';
import type { PlateReader } from './scanner/plateReader';
import type { FileSharer } from './sharing/fileSharer';
import type { KeyValueStore } from './storage/keyValueStore';

export interface DateTimeFieldProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` or `HH:mm`, by `mode`. */
  value: string;
  onChange(value: string): void;
}

/** Everything that needs a phone or a network. The entry point supplies the implementations. */
export interface Services {
  vehicleSource: VehicleSource;
  keyValueStore: KeyValueStore;
  reminderScheduler: ReminderScheduler;
  plateReader: PlateReader;
  fileSharer: FileSharer;
  DateTimeField: ComponentType<DateTimeFieldProps>;
  openSystemSettings(): Promise<void>;
}
