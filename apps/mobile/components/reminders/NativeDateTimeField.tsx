import { formatDate } from '@platetale/shared';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import type { DateTimeFieldProps } from '../../lib/services';
import { colors } from '../../lib/theme';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export function NativeDateTimeField({ mode, label, value, onChange }: DateTimeFieldProps): ReactNode {
  // The picker works in the device's zone, so only wall-clock fields go in and come out.
  const pickerDate = dayjs(mode === 'date' ? `${value}T12:00` : `2025-01-15T${value}`).toDate();
  const handleValueChange = (_event: unknown, date: Date): void =>
    onChange(dayjs(date).format(mode === 'date' ? 'YYYY-MM-DD' : 'HH:mm'));

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        accessibilityLabel={label}
        mode={mode}
        display="compact"
        locale="en-GB"
        themeVariant="dark"
        accentColor={colors.accent}
        value={pickerDate}
        onValueChange={handleValueChange}
      />
    );
  }

  const text = mode === 'date' ? formatDate(value, 'short') : value;
  const openPicker = (): void =>
    DateTimePickerAndroid.open({ mode, value: pickerDate, is24Hour: true, onValueChange: handleValueChange });
  return (
    <Touchable aria-label={`${label}, ${text}`} onPress={openPicker}>
      <Row>
        <Text variant="subtitle">{text}</Text>
        <Icon name="chevron-forward" size={18} />
      </Row>
    </Touchable>
  );
}
