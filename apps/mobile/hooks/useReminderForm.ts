import { zodResolver } from '@hookform/resolvers/zod';
import {
  addToDate,
  createReminderFieldsSchema,
  DEFAULT_REMINDER_TIMING,
  getOfficialDueDate,
  type DueType,
  type IsoDate,
  type Reminder,
  type ReminderFields,
  type VehicleReport,
} from '@platetale/shared';
import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useToday } from './useDeviceState';

export type ReminderForm = UseFormReturn<ReminderFields>;

interface ReminderFormState {
  form: ReminderForm;
  existing?: Reminder;
  officialDueDate?: IsoDate;
}

/** Creates the form for one type, prefilled from the vehicle's existing reminder or else from its report. */
export function useReminderForm(
  type: DueType,
  vehicleReminders: Reminder[],
  report: VehicleReport | undefined,
): ReminderFormState {
  const today = useToday();
  const existing = vehicleReminders.find((reminder) => reminder.type === type);
  const officialDueDate = report && getOfficialDueDate(report, type, today);
  const form = useForm({
    mode: 'onChange',
    resolver: zodResolver(createReminderFieldsSchema(today)),
    defaultValues: existing ?? {
      ...DEFAULT_REMINDER_TIMING,
      dueDate: officialDueDate ?? addToDate(today, 1, 'month'),
    },
  });

  // A prefilled date can already be in the past.
  const { trigger } = form;
  useEffect(() => void trigger(), [trigger]);
  return { form, existing, officialDueDate };
}
