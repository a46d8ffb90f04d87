import type { LookupErrorKind } from '../../lib/api/vehicleSource';
import type { Message } from '../MessageState';

export const LOOKUP_MESSAGES: Record<LookupErrorKind, Message> = {
  'not-found': {
    icon: 'search-outline',
    title: 'No record for this registration',
    detail: 'Check each character. A new or recently moved plate can take a few days to appear.',
  },
  'rate-limited': {
    icon: 'hourglass-outline',
    title: 'Too many checks, try again shortly',
    detail: 'The records service is busy.',
  },
  timeout: {
    icon: 'time-outline',
    title: 'The check timed out',
    detail: 'There was no reply in 15 seconds. Your signal may be weak.',
  },
  offline: {
    icon: 'cloud-offline-outline',
    title: 'No connection',
    detail: 'This vehicle has no saved report. We will check it as soon as you are back online.',
  },
  outage: {
    icon: 'construct-outline',
    title: 'The records service is not responding',
    detail: 'This says nothing about the vehicle. Try again in a few minutes.',
  },
};
