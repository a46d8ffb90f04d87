import { formatRegistration } from '@platetale/shared';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '../../../components/Button';
import { RegistrationRoute } from '../../../components/RegistrationRoute';
import { LookupFallback } from '../../../components/report/LookupFallback';
import { ReportContent } from '../../../components/report/ReportContent';
import { ShareButton } from '../../../components/report/ShareButton';
import { Screen } from '../../../components/Screen';
import { useRecordSearch } from '../../../hooks/useHistory';
import { useVehicleReport } from '../../../hooks/useVehicleReport';
import { getReminderPath, type ReportOrigin } from '../../../lib/routes';

function VehicleReport({ registration }: { registration: string }): ReactNode {
  const { from } = useLocalSearchParams<{ from?: ReportOrigin }>();
  const state = useVehicleReport(registration, from === 'history' ? 'always' : 'if-stale');
  const { analysis } = state;
  useRecordSearch(from === 'search' ? analysis?.vehicle : undefined);

  return (
    <Screen
      title={formatRegistration(registration)}
      headerAction={analysis && <ShareButton analysis={analysis} />}
      footer={
        analysis && (
          <Button
            label="Set Reminders"
            icon="notifications-outline"
            onPress={() => router.navigate(getReminderPath(registration))}
          />
        )
      }
    >
      {analysis ? (
        <ReportContent analysis={analysis} state={state} />
      ) : (
        <LookupFallback registration={registration} state={state} />
      )}
    </Screen>
  );
}

export default function ReportScreen(): ReactNode {
  return (
    <RegistrationRoute>{(registration) => <VehicleReport registration={registration} />}</RegistrationRoute>
  );
}
