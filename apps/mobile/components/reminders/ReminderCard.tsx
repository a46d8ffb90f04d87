import {
  formatCount,
  formatDate,
  formatRegistration,
  getCountdown,
  toUkDate,
  toUkTime,
  type Reminder,
} from '@platetale/shared';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useApp } from '../../hooks/useApp';
import { useToday } from '../../hooks/useDeviceState';
import { useToast } from '../../hooks/useToast';
import { getReminderPath } from '../../lib/routes';
import { MIN_TOUCH_TARGET, spacing } from '../../lib/theme';
import { Badge } from '../Badge';
import { cardStyles } from '../Card';
import { InlineNote } from '../InlineNote';
import { Row } from '../Layout';
import { VehicleName } from '../Plate';
import { Text } from '../Text';
import { Toggle } from '../Toggle';
import { Touchable } from '../Touchable';

function describeTiming({ leadDays, enabled, fireAt }: Reminder): string {
  const leadText = leadDays === 0 ? 'On the day' : `${formatCount(leadDays, 'day')} before`;
  const fireAtMs = Date.parse(fireAt);
  return `${leadText} · ${enabled ? `${formatDate(toUkDate(fireAtMs), 'dayMonth')} at ${toUkTime(fireAtMs)}` : 'off'}`;
}

export function ReminderCard({ reminder }: { reminder: Reminder }): ReactNode {
  const { reminderService } = useApp();
  const { showToast, showError } = useToast();
  const { id, registration, type, dueDate } = reminder;
  const countdown = getCountdown(type, dueDate, useToday());

  function handleToggle(shouldEnable: boolean): void {
    reminderService.setEnabled(id, shouldEnable).then((isEnabled) => {
      if (shouldEnable && !isEnabled) showToast({ message: 'Allow notifications in Settings first.' });
    }, showError);
  }

  return (
    <View style={cardStyles.surface}>
      <Touchable onPress={() => router.navigate(getReminderPath(registration, type))} style={styles.content}>
        <View style={styles.vehicle}>
          <VehicleName registration={registration} label={reminder.vehicleLabel} />
        </View>
        <Row spread wrap>
          <Text variant="subtitle">{`${type} due ${formatDate(dueDate, 'short')}`}</Text>
          <Badge label={countdown.text} tone={countdown.tone} />
        </Row>
        <Text variant="caption" color="muted">
          {describeTiming(reminder)}
        </Text>
        {!reminder.followsPlate && (
          <InlineNote
            tone="caution"
            text="This plate is now on another vehicle, so the date no longer updates."
          />
        )}
      </Touchable>
      <View style={styles.toggle}>
        <Toggle
          label={`${type} reminder for ${formatRegistration(registration)}`}
          value={reminder.enabled}
          onChange={handleToggle}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xs, padding: spacing.lg },
  vehicle: { marginRight: MIN_TOUCH_TARGET + spacing.sm, marginBottom: spacing.sm },
  toggle: { position: 'absolute', top: spacing.xs, right: spacing.lg },
});
