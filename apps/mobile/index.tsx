import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { openSettings } from 'expo-linking';

import { NativeDateTimeField } from './components/reminders/NativeDateTimeField';
import { createHttpVehicleSource } from './lib/api/httpVehicleSource';
import { createExpoReminderScheduler } from './lib/reminders/expoReminderScheduler';
import { mlKitPlateReader } from './lib/scanner/mlKitPlateReader';
import type { Services } from './lib/services';
import { expoFileSharer } from './lib/sharing/expoFileSharer';
import { Root } from './Root';

const services: Services = {
  vehicleSource: createHttpVehicleSource(process.env.EXPO_PUBLIC_API_URL),
  keyValueStore: AsyncStorage,
  reminderScheduler: createExpoReminderScheduler(),
  plateReader: mlKitPlateReader,
  fileSharer: expoFileSharer,
  DateTimeField: NativeDateTimeField,
  openSystemSettings: openSettings,
};

registerRootComponent(() => <Root services={services} />);
