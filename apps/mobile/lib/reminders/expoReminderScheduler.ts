import { registrationSchema } from '@platetale/shared';
import { randomUUID } from 'expo-crypto';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { ReminderScheduler, ScheduledNotification } from './reminderScheduler';

const CHANNEL_ID = 'reminders';

/** Android 13 and later show the permission prompt only once a channel exists. */
async function ensureChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'MOT and tax reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function isAllowed({ granted, ios }: Notifications.NotificationPermissionsStatus): boolean {
  return granted || ios?.status === Notifications.IosAuthorizationStatus.PROVISIONAL;
}

async function listIdentifiers(): Promise<string[]> {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.map((request) => request.identifier);
}

/** A system identifier is `<id>:<kind>`. */
function parseIdentifier(identifier: string): ScheduledNotification {
  const [id = '', kind = ''] = identifier.split(':');
  return { id, kind };
}

export function createExpoReminderScheduler(): ReminderScheduler {
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  return {
    async schedule({ registration }, notifications) {
      await ensureChannel();
      const id = randomUUID();
      for (const { kind, title, body, fireAtMs } of notifications) {
        await Notifications.scheduleNotificationAsync({
          identifier: `${id}:${kind}`,
          content: { title, body, sound: true, data: { registration } },
          trigger: {
            type: Notifications.SchedulableTriggerInputTypes.DATE,
            date: fireAtMs,
            channelId: CHANNEL_ID,
          },
        });
      }
      return id;
    },
    async cancel(id) {
      const identifiers = (await listIdentifiers()).filter(
        (identifier) => parseIdentifier(identifier).id === id,
      );
      await Promise.all(
        identifiers.map((identifier) => Notifications.cancelScheduledNotificationAsync(identifier)),
      );
    },
    async requestPermission() {
      await ensureChannel();
      return isAllowed(
        await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
      );
    },
    hasPermission: async () => isAllowed(await Notifications.getPermissionsAsync()),
    listScheduled: async () => (await listIdentifiers()).map(parseIdentifier),
    addOpenListener(listener) {
      function handleResponse(response: Notifications.NotificationResponse | null): void {
        const { data: registration } = registrationSchema.safeParse(
          response?.notification.request.content.data?.registration,
        );
        if (!registration) return;
        Notifications.clearLastNotificationResponse();
        listener(registration);
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      handleResponse(Notifications.getLastNotificationResponse());
      return () => subscription.remove();
    },
  };
}
