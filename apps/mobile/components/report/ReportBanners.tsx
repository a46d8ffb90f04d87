import { formatInstant, type SavedReport } from '@platetale/shared';
import type { ReactNode } from 'react';

import type { VehicleReportState } from '../../hooks/useVehicleReport';
import { Banner } from '../Banner';
import { LOOKUP_MESSAGES } from './lookupMessages';

export function RefreshErrorBanner({
  state: { saved, errorKind, refresh },
}: {
  state: VehicleReportState;
}): ReactNode {
  if (!saved || !errorKind) return null;
  const { icon, title } = LOOKUP_MESSAGES[errorKind];
  const checkedText = formatInstant(Date.parse(saved.checkedAt));
  if (errorKind === 'offline')
    return <Banner tone="caution" icon={icon}>{`Offline – data from ${checkedText}`}</Banner>;
  return (
    <Banner
      tone="caution"
      icon={icon}
      action={{ label: 'Retry', onPress: refresh }}
    >{`${title}. Showing data from ${checkedText}.`}</Banner>
  );
}

export function PlateMovedBanner({ saved }: { saved: SavedReport | undefined }): ReactNode {
  if (!saved?.previousVehicleLabel) return null;
  return (
    <Banner tone="caution" icon="swap-horizontal-outline">
      {`This plate has moved to another vehicle. It was on a ${saved.previousVehicleLabel} when you checked before.`}
    </Banner>
  );
}
