import '@expo/metro-runtime';

import { createHttpVehicleSource } from '@platetale/mobile/lib/api/httpVehicleSource';
import type { Services } from '@platetale/mobile/lib/services';
import { Root } from '@platetale/mobile/root';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';

import { SamplePanel } from './SamplePanel';
import { BrowserDateTimeField } from './stand-ins/BrowserDateTimeField';
import { browserFileSharer } from './stand-ins/browserFileSharer';
import { createFixedPlateReader } from './stand-ins/fixedPlateReader';
import { createMemoryScheduler } from './stand-ins/memoryScheduler';

const reminderScheduler = createMemoryScheduler();
const plateReader = createFixedPlateReader();

const services: Services = {
  vehicleSource: createHttpVehicleSource(process.env.EXPO_PUBLIC_API_URL),
  keyValueStore: AsyncStorage,
  reminderScheduler,
  plateReader,
  fileSharer: browserFileSharer,
  DateTimeField: BrowserDateTimeField,
  openSystemSettings: async () => window.alert("On a phone, this opens the system's settings for PlateTale."),
};

function handleDenyNotifications(isDenied: boolean): void {
  reminderScheduler.isPermissionGranted = !isDenied;
}

// Browser tests, and developers in the console, control the stand-ins through this global.
Object.assign(window, { standIns: { reminderScheduler, plateReader } });

registerRootComponent(() => (
  <>
    <Root services={services} />
    <SamplePanel onDenyNotifications={handleDenyNotifications} />
  </>
));
