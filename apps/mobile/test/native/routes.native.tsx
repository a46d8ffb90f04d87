import { addToDate, toUkDate, toUkInstant } from '@platetale/shared';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { AppState, Platform } from 'react-native';

import { createCannedVehicleSource } from '../../../../dev/stand-ins/cannedVehicleSource';
import { createFixedPlateReader } from '../../../../dev/stand-ins/fixedPlateReader';
import { createMemoryScheduler } from '../../../../dev/stand-ins/memoryScheduler';
import { createMemoryStore } from '../../../../dev/stand-ins/memoryStore';
import { AppProvider } from '../../components/AppProvider';
import { NativeDateTimeField } from '../../components/reminders/NativeDateTimeField';
import VERSION_1_ITEMS from '../fixtures/storage-v1.json';

const mockCameraPermission = { granted: true };

jest.mock('expo-camera', () => {
  const readPermission = async () => ({ ...mockCameraPermission });
  return { CameraView: 'CameraView', useCameraPermissions: () => [null, readPermission, readPermission] };
});
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

// The Reanimated mock that expo-router installs lacks this hook.
jest.requireMock('react-native-reanimated').useReducedMotion = () => false;

function renderApp(initialUrl, overrides) {
  const services = {
    vehicleSource: createCannedVehicleSource(),
    keyValueStore: createMemoryStore(),
    reminderScheduler: createMemoryScheduler(),
    plateReader: createFixedPlateReader(),
    DateTimeField: NativeDateTimeField,
    ...overrides,
  };
  const wrapper = ({ children }) => <AppProvider services={services}>{children}</AppProvider>;
  renderRouter(`${__dirname}/../../app`, { initialUrl, wrapper });
  return services;
}

async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

async function returnToForeground() {
  for (const state of ['background', 'active']) {
    await act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)));
  }
}

async function pickTime(date) {
  if (Platform.OS === 'android') await pressButton(/Notification time/);
  const pickerProps =
    Platform.OS === 'android'
      ? DateTimePickerAndroid.open.mock.lastCall[0]
      : (await screen.findByLabelText('Notification time')).props;
  await act(async () => pickerProps.onValueChange({}, date));
}

it('opens a report with both charts from a typed plate', async () => {
  const { vehicleSource } = renderApp('/');
  fireEvent.changeText(await screen.findByLabelText('Registration'), 'ab12 cde');
  await pressButton('Check');
  expect(await screen.findByLabelText('Failure rate 33.3%')).toBeOnTheScreen();
  expect(await screen.findAllByLabelText(/^(Miles per year|Odometer over time)\./)).toHaveLength(2);
  expect(vehicleSource.requests).toEqual(['AB12CDE']);
});

it.each([
  ['/history', 'No searches yet'],
  ['/reminders', 'No reminders yet'],
  ['/settings', '7,400 mi a year'],
  ['/about', 'What it does not check'],
  ['/compare?plates=AB12CDE,XY19ABC', 'Serious findings'],
  ['/vehicle/LK15RXM/findings', 'Failed on brakes at 2 visits'],
  ['/vehicle/AB12CDE/system/lights', 'Failed on'],
  ['/vehicle/AB12CDE/mot/unknown', 'Test not found'],
  ['/vehicle/1', 'Enter a valid registration'],
  ['/unknown', 'Page not found'],
])('renders %s', async (url, expected) => {
  renderApp(url);
  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('reads no report at start-up', async () => {
  const { 'platetale/reminders': _reminders, ...items } = VERSION_1_ITEMS;
  const keyValueStore = createMemoryStore(items);
  jest.spyOn(keyValueStore, 'getItem');
  renderApp('/', { keyValueStore });
  await screen.findByText('Ford Focus');
  expect(keyValueStore.getItem).not.toHaveBeenCalledWith(expect.stringContaining('report'));
});

it('refreshes a report on pull', async () => {
  const { vehicleSource } = renderApp('/vehicle/XY19ABC');
  const report = await screen.findByTestId('report');
  await act(async () => report.props.refreshControl.props.onRefresh());
  await waitFor(() => expect(vehicleSource.requests).toHaveLength(2));
});

it('offers Retry after the 15 s timeout', async () => {
  renderApp('/vehicle/ER15SLW');
  expect(
    await screen.findByRole('button', { name: 'Retry' }, { timeout: 20_000, interval: 500 }),
  ).toBeOnTheScreen();
});

it("schedules a reminder at the time chosen in the platform's picker", async () => {
  const { reminderScheduler } = renderApp('/vehicle/AB12CDE');
  await pressButton('Set Reminders');
  await pickTime(new Date(2025, 0, 15, 18, 30));
  await pressButton('Save');
  expect(reminderScheduler.pending[0].fireAtMs).toBe(
    toUkInstant(addToDate(toUkDate(Date.now()), 26, 'day'), '18:30'),
  );
});

it('opens the report for a notification that launched the app', async () => {
  const addOpenListener = (listener) => {
    listener('XY19ABC');
    return () => {};
  };
  renderApp('/', { reminderScheduler: { ...createMemoryScheduler(), addOpenListener } });
  expect(await screen.findByText('Toyota Yaris')).toBeOnTheScreen();
});

it('reads the camera permission again on return from Settings', async () => {
  mockCameraPermission.granted = false;
  renderApp('/scan');
  await screen.findByText('Camera access is off');
  mockCameraPermission.granted = true;
  await returnToForeground();
  expect(await screen.findByText('Fit the plate inside the frame')).toBeOnTheScreen();
});

it('says so when the plate reader fails', async () => {
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///cache/advert.png' }] });
  renderApp('/scan', { plateReader: { readText: () => Promise.reject(new Error('Not linked')) } });
  await pressButton('Choose a photo');
  expect(await screen.findByText(/The plate reader failed/)).toBeOnTheScreen();
});

it('shows the error boundary when a screen throws', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const DateTimeField = () => {
    throw new Error('Injected');
  };
  renderApp('/vehicle/AB12CDE', { DateTimeField });
  await pressButton('Set Reminders');
  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
  consoleError.mockRestore();
});
