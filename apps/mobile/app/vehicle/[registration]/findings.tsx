import { formatVehicleLabel, UNCHECKED_RISKS_NOTE } from '@platetale/shared';
import type { ReactNode } from 'react';

import { RowGroup } from '../../../components/Card';
import { InlineNote } from '../../../components/InlineNote';
import { VehicleName } from '../../../components/Plate';
import { FindingCard } from '../../../components/report/FindingCard';
import { VerdictRow } from '../../../components/report/FindingsSection';
import { ReportDetailScreen } from '../../../components/report/ReportDetailScreen';

export default function FindingsScreen(): ReactNode {
  return (
    <ReportDetailScreen title="What to know">
      {(analysis) => (
        <>
          <VehicleName
            registration={analysis.vehicle.registration}
            label={formatVehicleLabel(analysis.vehicle)}
          />
          {analysis.findings.map((finding) => (
            <FindingCard key={finding.id} finding={finding} analysis={analysis} />
          ))}
          {analysis.verdict && (
            <RowGroup>
              <VerdictRow verdict={analysis.verdict} />
            </RowGroup>
          )}
          {analysis.verdict?.kind !== 'clean' && <InlineNote text={UNCHECKED_RISKS_NOTE} />}
        </>
      )}
    </ReportDetailScreen>
  );
}
