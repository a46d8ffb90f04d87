import { formatVehicleLabel } from '@platetale/shared';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NotFoundScreen } from '../../components/NotFoundScreen';
import { RegistrationRoute } from '../../components/RegistrationRoute';
import { ReminderEditor } from '../../components/reminders/ReminderEditor';
import { Screen, ScrollContent } from '../../components/Screen';
import { ListSkeleton } from '../../components/Skeleton';
import { useReminders } from '../../hooks/useReminders';
import { useSavedReports } from '../../hooks/useSavedReport';

function VehicleReminders({ registration }: { registration: string }): ReactNode {
  const { type } = useLocalSearchParams();
  const [saved] = useSavedReports([registration]);
  const { data: reminders = [], isFetched } = useReminders();

  if (!isFetched || saved === undefined) {
    return (
      <Screen title="Reminder">
        <ScrollContent>
          <ListSkeleton />
        </ScrollContent>
      </Screen>
    );
  }
  const vehicleReminders = reminders.filter((reminder) => reminder.registration === registration);
  const vehicleLabel = saved ? formatVehicleLabel(saved.report.vehicle) : vehicleReminders[0]?.vehicleLabel;
  if (!vehicleLabel)
    return (
      <NotFoundScreen
        title="No reminder for this vehicle"
        detail="Reminders are set from a report. Look the vehicle up first."
      />
    );

  return (
    <ReminderEditor
      registration={registration}
      vehicleLabel={vehicleLabel}
      vehicleReminders={vehicleReminders}
      report={saved?.report}
      initialType={type === 'Tax' ? 'Tax' : 'MOT'}
    />
  );
}

export default function ReminderScreen(): ReactNode {
  return (
    <RegistrationRoute>
      {(registration) => <VehicleReminders registration={registration} />}
    </RegistrationRoute>
  );
}
