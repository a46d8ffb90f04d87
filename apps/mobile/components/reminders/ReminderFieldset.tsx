import {
  createReminderFieldsSchema,
  formatDate,
  getEarliestTestDate,
  type DueType,
  type IsoDate,
} from '@platetale/shared';
import type { PropsWithChildren, ReactNode } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { useApp } from '../../hooks/useApp';
import { useToday } from '../../hooks/useDeviceState';
import type { ReminderForm } from '../../hooks/useReminderForm';
import { MIN_TOUCH_TARGET, spacing } from '../../lib/theme';
import { TextButton } from '../Button';
import { RowGroup } from '../Card';
import { FieldError, InlineNote } from '../InlineNote';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { Toggle } from '../Toggle';
import { FireTimePreview } from './FireTimePreview';
import { LeadDaysField } from './LeadDaysField';

const DATE_TIME_FIELDS = [
  { name: 'dueDate', mode: 'date', label: 'Due date' },
  { name: 'notifyTime', mode: 'time', label: 'Notification time' },
] as const;

const LAST_DAY_LABEL = 'Also on the last day';

function FieldRow({
  label,
  error,
  children,
}: PropsWithChildren<{ label: string; error?: string }>): ReactNode {
  return (
    <Column style={[styles.field, error !== undefined && styles.invalidField]}>
      <Row spread wrap>
        <Row style={styles.label}>
          <Text variant="bodyLarge" color="muted">
            {label}
          </Text>
        </Row>
        {children}
      </Row>
      <FieldError message={error} />
    </Column>
  );
}

interface ReminderFieldsetProps {
  form: ReminderForm;
  type: DueType;
  officialDueDate?: IsoDate;
}

export function ReminderFieldset({
  form: { control, setValue },
  type,
  officialDueDate,
}: ReminderFieldsetProps): ReactNode {
  const { DateTimeField } = useApp();
  const today = useToday();
  const fields = useWatch({ control });
  const { data: validFields } = createReminderFieldsSchema(today).safeParse(fields);
  return (
    <>
      <RowGroup>
        {DATE_TIME_FIELDS.map(({ name, mode, label }) => (
          <Controller
            key={name}
            control={control}
            name={name}
            render={({ field, fieldState }) => (
              <FieldRow label={label} error={fieldState.error?.message}>
                <DateTimeField mode={mode} label={label} value={field.value} onChange={field.onChange} />
              </FieldRow>
            )}
          />
        ))}
      </RowGroup>
      {officialDueDate && officialDueDate >= today && officialDueDate !== fields.dueDate && (
        <TextButton
          label={`Use the official date, ${formatDate(officialDueDate, 'short')}`}
          onPress={() => setValue('dueDate', officialDueDate, { shouldValidate: true })}
        />
      )}
      <Controller
        control={control}
        name="leadDays"
        render={({ field }) => <LeadDaysField value={field.value} onChange={field.onChange} />}
      />
      {validFields && <FireTimePreview fields={validFields} />}
      <RowGroup>
        <Controller
          control={control}
          name="notifyOnLastDay"
          render={({ field }) => (
            <FieldRow label={LAST_DAY_LABEL}>
              <Toggle label={LAST_DAY_LABEL} value={field.value} onChange={field.onChange} />
            </FieldRow>
          )}
        />
      </RowGroup>
      {validFields && type === 'MOT' && (
        <InlineNote
          text={`Test it on or after ${formatDate(getEarliestTestDate(validFields.dueDate))} to keep the same renewal date.`}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.lg },
  invalidField: { paddingBottom: spacing.md },
  label: { minHeight: MIN_TOUCH_TARGET, flexShrink: 1 },
});
