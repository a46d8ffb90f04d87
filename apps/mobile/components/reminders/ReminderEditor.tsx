import {
  DUE_TYPES,
  type DueType,
  type Reminder,
  type ReminderFields,
  type VehicleReport,
} from '@platetale/shared';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

import { useApp } from '../../hooks/useApp';
import { useToday } from '../../hooks/useDeviceState';
import { useReminderForm } from '../../hooks/useReminderForm';
import { useToast } from '../../hooks/useToast';
import { playLightHaptic } from '../../lib/haptics';
import { Banner } from '../Banner';
import { Button, TextButton } from '../Button';
import { InlineNote } from '../InlineNote';
import { VehicleName } from '../Plate';
import { goBack, Screen, ScrollContent } from '../Screen';
import { SegmentedControl } from '../SegmentedControl';
import { CalendarRow } from './CalendarRow';
import { PermissionBanner } from './PermissionBanner';
import { ReminderFieldset } from './ReminderFieldset';

const TYPE_NOUNS = { MOT: 'MOT', Tax: 'tax' };

interface ReminderEditorProps {
  registration: string;
  vehicleLabel: string;
  vehicleReminders: Reminder[];
  report?: VehicleReport;
  initialType: DueType;
}

export function ReminderEditor({
  registration,
  vehicleLabel,
  vehicleReminders,
  report,
  initialType,
}: ReminderEditorProps): ReactNode {
  const { reminderService } = useApp();
  const { showToast, showError } = useToast();
  const today = useToday();
  const [type, setType] = useState(initialType);
  const [savedType, setSavedType] = useState<DueType>();
  // Each type has its own form, so switching between them loses no edits.
  const states = {
    MOT: useReminderForm('MOT', vehicleReminders, report),
    Tax: useReminderForm('Tax', vehicleReminders, report),
  };
  const { form, existing, officialDueDate } = states[type];

  function closeEditor(message: string): void {
    showToast({ message });
    goBack();
  }

  function handleSaved(reminder: Reminder): void {
    playLightHaptic();
    setSavedType(reminder.type);
    // Without permission the editor stays open, to show the banner that says so.
    if (!reminder.enabled) return;

    const otherType = reminder.type === 'MOT' ? 'Tax' : 'MOT';
    const other = states[otherType];
    if (!other.existing && other.officialDueDate && other.officialDueDate >= today) setType(otherType);
    else closeEditor(`${reminder.type} reminder saved`);
  }

  const save = useMutation({
    mutationFn: (fields: ReminderFields) =>
      reminderService.saveReminder({ registration, type, fields, report }),
    onSuccess: handleSaved,
    onError: showError,
  });

  function handleDelete(reminder: Reminder): void {
    playLightHaptic();
    reminderService
      .deleteReminder(reminder.id)
      .then(() => closeEditor(`${type} reminder deleted`), showError);
  }

  const footer = (
    <>
      <Button
        label="Save"
        isBusy={save.isPending}
        onPress={form.handleSubmit((fields) => save.mutate(fields))}
      />
      {existing && <TextButton label="Delete" color="bad" onPress={() => handleDelete(existing)} />}
      {!existing && savedType && <TextButton label="Not now" color="muted" onPress={goBack} />}
    </>
  );

  return (
    <Screen title="Reminder" footer={footer}>
      {/* A new key scrolls back to the top, where the result of a save is shown. */}
      <ScrollContent key={savedType}>
        <VehicleName registration={registration} label={vehicleLabel} />
        {vehicleReminders.length > 0 && <PermissionBanner />}
        {savedType && !existing && (
          <Banner
            tone="good"
            icon="checkmark-circle-outline"
          >{`${savedType} reminder saved. Set one for the ${TYPE_NOUNS[type]} too?`}</Banner>
        )}
        <SegmentedControl label="Reminder type" options={DUE_TYPES} value={type} onChange={setType} />
        {!existing && !officialDueDate && (
          <InlineNote
            tone="caution"
            text={`We have no ${TYPE_NOUNS[type]} date for this vehicle. Choose one below.`}
          />
        )}
        <ReminderFieldset key={type} form={form} type={type} officialDueDate={officialDueDate} />
        {existing && <CalendarRow reminder={existing} />}
      </ScrollContent>
    </Screen>
  );
}
