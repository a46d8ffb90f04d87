import { describeTest, formatTestDate, type HistoryTest, type ReportAnalysis } from '@platetale/shared';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTestPath } from '../../lib/routes';
import { Badge } from '../Badge';
import { cardStyles } from '../Card';
import { ListRow } from '../ListRow';

export function ResultBadge({ test }: { test: HistoryTest }): ReactNode {
  return <Badge label={test.result} tone={test.result === 'Passed' ? 'good' : 'bad'} />;
}

/** One row of the test list. The rows are separate list items, so each draws its own part of the card. */
export function TestRow({
  test,
  analysis: { vehicle, history, options },
}: {
  test: HistoryTest;
  analysis: ReportAnalysis;
}): ReactNode {
  return (
    <View
      style={[
        cardStyles.surface,
        test !== history.tests[0] && styles.joinsAbove,
        test !== history.tests.at(-1) && styles.joinsBelow,
      ]}
    >
      <ListRow
        title={formatTestDate(test)}
        detail={describeTest(test, options.unit)}
        accessory={<ResultBadge test={test} />}
        onPress={() => router.navigate(getTestPath(vehicle.registration, test.id))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  joinsAbove: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  joinsBelow: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0, borderBottomWidth: 0 },
});
