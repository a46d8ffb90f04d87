import type { ReportAnalysis } from '@platetale/shared';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useVehicleReport } from '../../hooks/useVehicleReport';
import { getReportPath } from '../../lib/routes';
import { Button } from '../Button';
import { MessageState } from '../MessageState';
import { RegistrationRoute } from '../RegistrationRoute';
import { Screen, ScrollContent } from '../Screen';
import { LookupFallback } from './LookupFallback';

interface ReportDetailScreenProps {
  title: string;
  children(analysis: ReportAnalysis): ReactNode;
}

function ReportDetail({
  registration,
  title,
  children,
}: ReportDetailScreenProps & { registration: string }): ReactNode {
  const state = useVehicleReport(registration, 'if-missing');
  return (
    <Screen title={title}>
      {state.analysis ? (
        <ScrollContent>{children(state.analysis)}</ScrollContent>
      ) : (
        <LookupFallback registration={registration} state={state} />
      )}
    </Screen>
  );
}

/** The frame of a screen beneath the report. Opened from a link, it fetches the report itself. */
export function ReportDetailScreen(props: ReportDetailScreenProps): ReactNode {
  return (
    <RegistrationRoute>
      {(registration) => <ReportDetail registration={registration} {...props} />}
    </RegistrationRoute>
  );
}

export function MissingDetail({ title, analysis }: { title: string; analysis: ReportAnalysis }): ReactNode {
  return (
    <MessageState icon="compass-outline" title={title} detail="That is not in this vehicle's record.">
      <Button
        label="Open the report"
        onPress={() => router.replace(getReportPath(analysis.vehicle.registration))}
      />
    </MessageState>
  );
}
