import { zodResolver } from '@hookform/resolvers/zod';
import {
  checkAdvertisedMileage,
  createOdometerInputSchema,
  formatDistance,
  formatDistanceValue,
  type ReportAnalysis,
} from '@platetale/shared';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { z } from 'zod';

import { useVehicleNote } from '../../hooks/useHistory';
import { Banner } from '../Banner';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { RowGroup } from '../Card';
import { TONE_ICONS } from '../Icon';
import { ListRow } from '../ListRow';
import { Text } from '../Text';
import { TextField } from '../TextField';
import { ValueRow } from '../ValueRow';

const TITLE = 'Check the advertised mileage';

export function AdvertCheck({
  analysis: { vehicle, mileage, options },
}: {
  analysis: ReportAnalysis;
}): ReactNode {
  const { unit } = options;
  const notedMiles = useVehicleNote(vehicle.registration)?.advertisedMiles;
  const [isOpen, setIsOpen] = useState(false);
  const [typedMiles, setTypedMiles] = useState<number>();
  const {
    control,
    handleSubmit,
    formState: { errors },
  } = useForm({
    resolver: zodResolver(z.object({ miles: createOdometerInputSchema(unit) })),
    values: { miles: notedMiles ? formatDistanceValue(notedMiles, unit) : '' },
  });
  const submitForm = handleSubmit((values) => {
    Keyboard.dismiss();
    setTypedMiles(values.miles);
  });

  const miles = typedMiles ?? notedMiles;
  const result = miles ? checkAdvertisedMileage(miles, mileage, vehicle, options) : undefined;
  const headline =
    miles && result ? `${formatDistance(miles, unit)}: ${result.title}` : 'See whether it fits this history';
  return (
    <>
      <RowGroup>
        <ListRow
          icon="speedometer-outline"
          iconColor={result?.tone ?? 'accent'}
          title={TITLE}
          detail={headline}
          onPress={() => setIsOpen(true)}
        />
      </RowGroup>
      {isOpen && (
        <BottomSheet title={TITLE} onClose={() => setIsOpen(false)}>
          <TextField
            control={control}
            name="miles"
            label={`Figure in the advert or on the dashboard (${unit})`}
            inputMode="numeric"
            selectTextOnFocus
            onSubmitEditing={submitForm}
          />
          <Button label="Check" onPress={submitForm} />
          {result && !errors.miles && (
            <>
              <Banner tone={result.tone} icon={TONE_ICONS[result.tone]}>
                <Text variant="bodyStrong">{headline}</Text>
                {`\n${result.detail}`}
              </Banner>
              <RowGroup>
                {result.rows.map((row) => (
                  <ValueRow key={row.label} {...row} />
                ))}
              </RowGroup>
            </>
          )}
        </BottomSheet>
      )}
    </>
  );
}
