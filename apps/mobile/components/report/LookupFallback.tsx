import { formatRegistration, suggestRegistrations } from '@platetale/shared';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useReplaceWithSearch } from '../../hooks/usePlateForm';
import type { VehicleReportState } from '../../hooks/useVehicleReport';
import { Button } from '../Button';
import { Row } from '../Layout';
import { MessageState } from '../MessageState';
import { ScrollContent } from '../Screen';
import { Skeleton, SkeletonBlock } from '../Skeleton';
import { LOOKUP_MESSAGES } from './lookupMessages';
import { NoteCard } from './NoteCard';

function ReportSkeleton(): ReactNode {
  return (
    <Skeleton label="Loading the report">
      <SkeletonBlock height={42} width={168} />
      <SkeletonBlock height={24} width="60%" />
      <SkeletonBlock height={36} width="75%" />
      <Row spread>
        <SkeletonBlock height={124} width="48%" />
        <SkeletonBlock height={124} width="48%" />
      </Row>
      <SkeletonBlock height={20} width="35%" />
      <SkeletonBlock height={190} />
      <SkeletonBlock height={130} />
    </Skeleton>
  );
}

function NoRecordActions({ registration }: { registration: string }): ReactNode {
  const replaceWithSearch = useReplaceWithSearch();
  const suggestions = suggestRegistrations(registration);
  return (
    <>
      {suggestions.map((suggestion, index) => (
        <Button
          key={suggestion}
          label={`Did you mean ${formatRegistration(suggestion)}?`}
          variant={index === 0 ? 'primary' : 'secondary'}
          onPress={() => replaceWithSearch(suggestion)}
        />
      ))}
      <Button
        label="Edit the registration"
        variant={suggestions.length > 0 ? 'secondary' : 'primary'}
        onPress={() => router.dismissTo('/')}
      />
    </>
  );
}

/** What a report screen shows until it has a report: a skeleton, or why the lookup failed. */
export function LookupFallback({
  registration,
  state,
}: {
  registration: string;
  state: VehicleReportState;
}): ReactNode {
  const { errorKind, refresh } = state;
  if (!errorKind)
    return (
      <ScrollContent>
        <ReportSkeleton />
      </ScrollContent>
    );
  return (
    <ScrollContent>
      <MessageState {...LOOKUP_MESSAGES[errorKind]}>
        {errorKind === 'not-found' ? (
          <NoRecordActions registration={registration} />
        ) : (
          <Button label="Retry" onPress={refresh} />
        )}
      </MessageState>
      <NoteCard registration={registration} />
    </ScrollContent>
  );
}
