import {
  describeDiscrepancy,
  describeFirstTimePasses,
  DISCREPANCY_TITLE,
  explainFailureRate,
  formatFailureRate,
  type HistoryTest,
  type ReportAnalysis,
} from '@platetale/shared';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, type ColorName } from '../../lib/theme';
import { Card } from '../Card';
import { Explainable } from '../Explainable';
import { Icon } from '../Icon';
import { InlineNote } from '../InlineNote';
import { Column, Row } from '../Layout';
import { Section } from '../Section';
import { Text } from '../Text';
import { UnavailableSection } from './UnavailableSection';

const MAX_STRIP_TEST_COUNT = 40;

function Figure({
  label,
  value,
  color,
}: {
  label: string;
  value: string | number;
  color?: ColorName;
}): ReactNode {
  return (
    <View accessible role="group" aria-label={`${label} ${value}`} style={styles.figure}>
      <Text variant="heading" color={color}>
        {value}
      </Text>
      <Text variant="caption" color="muted">
        {label}
      </Text>
    </View>
  );
}

/** One mark for each of the latest tests, oldest on the left. */
function ResultStrip({ tests }: { tests: HistoryTest[] }): ReactNode {
  return (
    <View aria-hidden style={styles.strip}>
      {tests.slice(0, MAX_STRIP_TEST_COUNT).map((test) => (
        <View key={test.id} style={[styles.mark, test.result === 'Failed' && styles.failedMark]} />
      ))}
    </View>
  );
}

export function SummarySection({
  analysis: { history, summary, mileage, options },
}: {
  analysis: ReportAnalysis;
}): ReactNode {
  if (!history.available) return <UnavailableSection title="Summary" />;
  const { worstDiscrepancy } = mileage;
  return (
    <Section title="Summary">
      <Card>
        <Row wrap>
          <Figure label="Total tests" value={summary.testCount} />
          <Figure label="Passes" value={summary.passCount} color={summary.passCount > 0 ? 'good' : 'text'} />
          <Figure
            label="Failures"
            value={summary.failureCount}
            color={summary.failureCount > 0 ? 'bad' : 'text'}
          />
          <Figure label="Failure rate" value={formatFailureRate(summary)} />
        </Row>
        {summary.visitCount > 0 && (
          <Explainable getExplanation={() => explainFailureRate(summary)}>
            <ResultStrip tests={history.tests} />
            <Row gap="xs" style={styles.caption}>
              <Text variant="caption" color="muted">
                {describeFirstTimePasses(summary)}
              </Text>
              <Icon name="information-circle-outline" size={16} />
            </Row>
          </Explainable>
        )}
        {worstDiscrepancy && (
          <Column gap="xs">
            <InlineNote tone={worstDiscrepancy.tone} text={DISCREPANCY_TITLE} />
            <Text variant="caption" color="muted">
              {describeDiscrepancy(worstDiscrepancy, options.unit)}
            </Text>
          </Column>
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, alignItems: 'center' },
  strip: { flexDirection: 'row-reverse', gap: 3, marginBottom: spacing.sm },
  mark: { flex: 1, height: 8, backgroundColor: colors.good, borderRadius: radii.round },
  failedMark: { backgroundColor: colors.bad },
  caption: { justifyContent: 'center' },
});
