import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createExpoReminderScheduler } from '../../lib/reminders/expoReminderScheduler';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  IosAuthorizationStatus: { PROVISIONAL: 3 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const scheduler = createExpoReminderScheduler();
const buildResponse = (data) => ({ notification: { request: { content: { data } } } });

it('schedules each notification with a date trigger under one id', async () => {
  const notifications = ['lead', 'next-year'].map((kind, index) => ({
    kind,
    title: 'Title',
    body: 'Body',
    fireAtMs: 1000 + index,
  }));
  const id = await scheduler.schedule({ registration: 'AB12CDE' }, notifications);
  const content = { title: 'Title', body: 'Body', sound: true, data: { registration: 'AB12CDE' } };
  expect(Notifications.scheduleNotificationAsync.mock.calls).toEqual([
    [{ identifier: `${id}:lead`, content, trigger: { type: 'date', date: 1000, channelId: 'reminders' } }],
    [
      {
        identifier: `${id}:next-year`,
        content,
        trigger: { type: 'date', date: 1001, channelId: 'reminders' },
      },
    ],
  ]);
});

it('cancels every notification under an id and no other', async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue(
    ['a:lead', 'ab:lead', 'a:next-year'].map((identifier) => ({ identifier })),
  );
  await scheduler.cancel('a');
  expect(Notifications.cancelScheduledNotificationAsync.mock.calls).toEqual([['a:lead'], ['a:next-year']]);
});

it('creates a channel before asking permission on Android only', async () => {
  let channelCount;
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    channelCount = Notifications.setNotificationChannelAsync.mock.calls.length;
    return { granted: true };
  });
  await scheduler.requestPermission();
  expect(channelCount).toBe(Platform.OS === 'android' ? 1 : 0);
});

it.each([
  [{ granted: true }, true],
  [{ granted: false }, false],
  [{ granted: false, ios: { status: Notifications.IosAuthorizationStatus.PROVISIONAL } }, true],
])('reads the permission %j as %s', async (status, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue(status);
  expect(await scheduler.hasPermission()).toBe(expected);
});

it('shows a notification while the app is open', async () => {
  createExpoReminderScheduler();
  expect(await Notifications.setNotificationHandler.mock.lastCall[0].handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
  });
});

it('reports the launching tap and later ones, and ignores a tap with no plate', () => {
  Notifications.getLastNotificationResponse.mockReturnValue(buildResponse({ registration: 'AB12CDE' }));
  const listener = jest.fn();
  scheduler.addOpenListener(listener);
  const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  emitResponse(buildResponse({}));
  emitResponse(buildResponse({ registration: 'XY19ABC' }));
  expect(listener.mock.calls).toEqual([['AB12CDE'], ['XY19ABC']]);
});
