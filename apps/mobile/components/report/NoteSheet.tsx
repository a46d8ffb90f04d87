import { zodResolver } from '@hookform/resolvers/zod';
import {
  createNoteInputSchema,
  formatDistanceValue,
  formatInteger,
  formatVehicleLabel,
  type Vehicle,
  type VehicleNote,
} from '@platetale/shared';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { useApp } from '../../hooks/useApp';
import { useSettings } from '../../hooks/useSettings';
import { getUserMessage } from '../../lib/errors';
import { playLightHaptic } from '../../lib/haptics';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { FieldError } from '../InlineNote';
import { TextField } from '../TextField';

interface NoteSheetProps {
  vehicle: Vehicle;
  note?: VehicleNote;
  onClose(): void;
}

export function NoteSheet({ vehicle, note = {}, onClose }: NoteSheetProps): ReactNode {
  const { historyService } = useApp();
  const { unit } = useSettings();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({
    resolver: zodResolver(createNoteInputSchema(unit)),
    defaultValues: {
      askingPricePounds: note.askingPricePounds ? formatInteger(note.askingPricePounds) : '',
      advertisedMiles: note.advertisedMiles ? formatDistanceValue(note.advertisedMiles, unit) : '',
      text: note.text ?? '',
    },
  });
  const save = useMutation({
    mutationFn: (values: VehicleNote) =>
      historyService.saveNote(
        { registration: vehicle.registration, label: formatVehicleLabel(vehicle) },
        Object.values(values).some(Boolean) ? values : undefined,
      ),
    onMutate: playLightHaptic,
    onSuccess: onClose,
  });

  if (isConfirmingDiscard) {
    return (
      <BottomSheet title="Discard your changes?" onClose={() => setIsConfirmingDiscard(false)}>
        <Button label="Keep editing" onPress={() => setIsConfirmingDiscard(false)} />
        <Button label="Discard" variant="secondary" onPress={onClose} />
      </BottomSheet>
    );
  }
  return (
    <BottomSheet title="Your notes" onClose={isDirty ? () => setIsConfirmingDiscard(true) : onClose}>
      <TextField control={control} name="askingPricePounds" label="Asking price (£)" inputMode="decimal" />
      <TextField
        control={control}
        name="advertisedMiles"
        label={`Advertised mileage (${unit})`}
        inputMode="numeric"
      />
      <TextField control={control} name="text" label="Anything else" multiline />
      {save.isError && <FieldError message={getUserMessage(save.error)} />}
      <Button label="Save" onPress={handleSubmit((values) => save.mutate(values))} />
    </BottomSheet>
  );
}
