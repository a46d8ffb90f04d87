import {
  formatDate,
  IMMEDIATE_DELAY_MS,
  resolveFireTime,
  toUkDate,
  toUkTime,
  type ReminderFields,
} from '@platetale/shared';
import type { ReactNode } from 'react';

import { useCurrentMinute } from '../../hooks/useDeviceState';
import { Banner } from '../Banner';
import { Text } from '../Text';

/** `fields` must be valid. */
export function FireTimePreview({ fields }: { fields: ReminderFields }): ReactNode {
  const nowMs = useCurrentMinute();
  const fireAtMs = resolveFireTime(fields.dueDate, fields, nowMs);
  const isImmediate = fireAtMs <= nowMs + IMMEDIATE_DELAY_MS;
  return (
    <Banner tone="accent" icon="notifications-outline">
      {isImmediate ? 'You will be reminded ' : 'You will be reminded on '}
      <Text variant="bodyStrong">
        {isImmediate
          ? 'as soon as you save'
          : `${formatDate(toUkDate(fireAtMs), 'weekday')} at ${toUkTime(fireAtMs)}`}
      </Text>
      .
    </Banner>
  );
}
