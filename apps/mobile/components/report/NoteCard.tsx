import { formatDistance, formatPounds } from '@platetale/shared';
import type { ReactNode } from 'react';

import { useVehicleNote } from '../../hooks/useHistory';
import { useSettings } from '../../hooks/useSettings';
import { cardStyles, RowGroup } from '../Card';
import { Text } from '../Text';
import { ValueRow } from '../ValueRow';

/** Shows the vehicle's note, if it has one. It needs no report. */
export function NoteCard({ registration }: { registration: string }): ReactNode {
  const note = useVehicleNote(registration);
  const { unit } = useSettings();
  if (!note) return null;
  const { askingPricePounds, advertisedMiles, text } = note;
  return (
    <RowGroup>
      {askingPricePounds !== undefined && (
        <ValueRow label="Asking price" value={formatPounds(askingPricePounds)} />
      )}
      {advertisedMiles !== undefined && (
        <ValueRow label="Advertised mileage" value={formatDistance(advertisedMiles, unit)} />
      )}
      {text !== undefined && (
        <Text selectable style={cardStyles.row}>
          {text}
        </Text>
      )}
    </RowGroup>
  );
}
