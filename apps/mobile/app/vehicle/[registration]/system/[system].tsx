import { SYSTEM_LABELS } from '@platetale/shared';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { MissingDetail, ReportDetailScreen } from '../../../../components/report/ReportDetailScreen';
import { SystemTimeline } from '../../../../components/report/SystemTimeline';

export default function SystemScreen(): ReactNode {
  const { system } = useLocalSearchParams();
  const title = Object.entries(SYSTEM_LABELS).find(([name]) => name === system)?.[1] ?? 'Trouble spots';
  return (
    <ReportDetailScreen title={title}>
      {(analysis) => {
        const spot = analysis.troubleSpots.rows.find((row) => row.system === system);
        return spot ? (
          <SystemTimeline spot={spot} analysis={analysis} />
        ) : (
          <MissingDetail title="Nothing listed" analysis={analysis} />
        );
      }}
    </ReportDetailScreen>
  );
}
