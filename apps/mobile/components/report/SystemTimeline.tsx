import { formatDefectText, formatTestDate, type ReportAnalysis, type TroubleSpot } from '@platetale/shared';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { getTestPath } from '../../lib/routes';
import { cardStyles, RowGroup } from '../Card';
import { Column } from '../Layout';
import { ListRow } from '../ListRow';
import { Text } from '../Text';
import { ResultBadge } from './ResultBadge';

/** One system's defects, grouped by test, newest first. */
export function SystemTimeline({
  spot: { items },
  analysis,
}: {
  spot: TroubleSpot;
  analysis: ReportAnalysis;
}): ReactNode {
  return [...new Set(items.map((item) => item.test))].map((test) => (
    <RowGroup key={test.id}>
      <ListRow
        title={formatTestDate(test)}
        detail={test.isRetest ? 'Retest' : undefined}
        accessory={<ResultBadge test={test} />}
        onPress={() => router.navigate(getTestPath(analysis.vehicle.registration, test.id))}
      />
      {items
        .filter((item) => item.test === test)
        .map(({ defect, causedFailure }) => (
          <Column key={defect.id} gap="xs" style={cardStyles.row}>
            <Text variant="overline" color={causedFailure ? 'bad' : 'caution'}>
              {causedFailure ? 'Failed on' : 'Advised'}
            </Text>
            <Text>{formatDefectText(defect)}</Text>
          </Column>
        ))}
    </RowGroup>
  ));
}
