import { zodResolver } from '@hookform/resolvers/zod';
import {
  BASELINE_MILES_RANGE,
  createDistanceInputSchema,
  DEFAULT_SETTINGS,
  formatDistance,
  formatDistanceValue,
} from '@platetale/shared';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useAnalysisOptions } from '../../hooks/useAnalysisOptions';
import { useUpdateSettings } from '../../hooks/useSettings';
import { getUserMessage } from '../../lib/errors';
import { playLightHaptic } from '../../lib/haptics';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { FieldError } from '../InlineNote';
import { Text } from '../Text';
import { TextField } from '../TextField';

export function BaselineSheet({ onClose }: { onClose(): void }): ReactNode {
  const { unit, baselineAnnualMiles } = useAnalysisOptions();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(
      z.object({ baselineAnnualMiles: createDistanceInputSchema({ unit, ...BASELINE_MILES_RANGE }) }),
    ),
    defaultValues: { baselineAnnualMiles: formatDistanceValue(baselineAnnualMiles, unit) },
  });
  const save = useMutation({
    mutationFn: useUpdateSettings(),
    onMutate: playLightHaptic,
    onSuccess: onClose,
  });
  const submitForm = handleSubmit((values) =>
    save.mutate({ baselineAnnualMiles: Math.round(values.baselineAnnualMiles) }),
  );

  return (
    <BottomSheet title="Average annual mileage" onClose={onClose}>
      <Text color="muted">{`Reports compare each vehicle with this figure. The default is ${formatDistance(DEFAULT_SETTINGS.baselineAnnualMiles, unit)}.`}</Text>
      <TextField
        control={control}
        name="baselineAnnualMiles"
        label={`Distance a year (${unit})`}
        inputMode="numeric"
        selectTextOnFocus
        onSubmitEditing={submitForm}
      />
      {save.isError && <FieldError message={getUserMessage(save.error)} />}
      <Button label="Save" onPress={submitForm} />
    </BottomSheet>
  );
}
