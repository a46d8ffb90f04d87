import { z } from 'zod';

import type { IsoDate } from '../calendar';
import { providersSchema } from '../model';
import { DUE_TYPES } from '../status';

export const MAX_LEAD_DAYS = 60;
export const DEFAULT_REMINDER_TIMING = { leadDays: 14, notifyTime: '09:00', notifyOnLastDay: false };

const reminderFieldsSchema = z.object({
  dueDate: z.iso.date('Choose a due date'),
  leadDays: z.int().min(0).max(MAX_LEAD_DAYS),
  notifyTime: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Choose a time'),
  notifyOnLastDay: z.boolean(),
});

export const reminderSchema = reminderFieldsSchema.extend({
  id: z.uuid(),
  registration: z.string(),
  vehicleLabel: z.string(),
  type: z.enum(DUE_TYPES),
  enabled: z.boolean(),
  scheduledNotificationId: z.string().optional(),
  createdAt: z.iso.datetime(),
  /** The lead notification's time, resolved once so that the "next day" rule is not applied again. */
  fireAt: z.iso.datetime(),
  /** The provider's date when last seen. A different `dueDate` is the user's own. */
  officialDueDate: z.iso.date().optional(),
  /** The providers' make and first-use year, which show when the plate moves to another vehicle. */
  vehicleIdentity: providersSchema.optional(),
  /** False once the plate has moved to another vehicle. */
  followsPlate: z.boolean(),
});

export type ReminderFields = z.infer<typeof reminderFieldsSchema>;
export type Reminder = z.infer<typeof reminderSchema>;

/** Builds the rules for the fields that the user edits. A due date before `today` blocks saving. */
export function createReminderFieldsSchema(today: IsoDate): z.ZodType<ReminderFields, ReminderFields> {
  const dueDate = reminderFieldsSchema.shape.dueDate.refine(
    (date) => date >= today,
    'This date has passed. Choose today or later.',
  );
  return reminderFieldsSchema.extend({ dueDate });
}
