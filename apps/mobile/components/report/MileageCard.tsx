import {
  explainLastYearMileage,
  explainLifetimeMileage,
  formatComparison,
  formatDate,
  formatDistance,
  formatDistanceValue,
  NOT_ENOUGH_DATA,
  type DistanceUnit,
  type MileageComparison,
  type ReportAnalysis,
} from '@platetale/shared';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '../Badge';
import { RowGroup } from '../Card';
import { InlineNote } from '../InlineNote';
import { Row } from '../Layout';
import { Text } from '../Text';
import { ComparisonBars } from './ComparisonBars';
import { ExplainedPanel } from './ExplainedPanel';

function ComparisonBadge({ comparison }: { comparison: MileageComparison | undefined }): ReactNode {
  return comparison && <Badge label={formatComparison(comparison)} tone={comparison.tone} />;
}

interface MileageBarsProps {
  comparison: MileageComparison | undefined;
  referenceLabel: string;
  unit: DistanceUnit;
}

function MileageBars({ comparison, referenceLabel, unit }: MileageBarsProps): ReactNode {
  if (!comparison) return <Text color="muted">{NOT_ENOUGH_DATA}</Text>;
  const { actualMiles, expectedMiles } = comparison;
  return (
    <ComparisonBars
      subject={{ label: 'This vehicle', value: actualMiles, text: formatDistance(actualMiles, unit) }}
      reference={{ label: referenceLabel, value: expectedMiles, text: formatDistance(expectedMiles, unit) }}
    />
  );
}

export function MileageCard({ analysis: { mileage, options } }: { analysis: ReportAnalysis }): ReactNode {
  const { latestReading, lifetime, lastYear, caveats } = mileage;
  const { unit } = options;
  return (
    <RowGroup>
      <ExplainedPanel
        label="Latest reading"
        accessory={<ComparisonBadge comparison={lifetime} />}
        getExplanation={() => explainLifetimeMileage(mileage, options)}
      >
        {latestReading && (
          <Row wrap gap="xs" style={styles.reading}>
            <Text variant="figure" maxFontSizeMultiplier={1.4}>
              {formatDistanceValue(latestReading.miles, unit)}
            </Text>
            <Text color="muted">{`${unit} on ${formatDate(latestReading.date, 'short')}`}</Text>
          </Row>
        )}
        {caveats.map((caveat) => (
          <InlineNote key={caveat.text} {...caveat} />
        ))}
        <MileageBars comparison={lifetime} referenceLabel="Expected" unit={unit} />
      </ExplainedPanel>
      <ExplainedPanel
        label="Last 12 months"
        accessory={<ComparisonBadge comparison={lastYear} />}
        getExplanation={() => explainLastYearMileage(mileage, options)}
      >
        <MileageBars comparison={lastYear} referenceLabel="Average" unit={unit} />
        {lastYear && (
          <Text
            variant="caption"
            color="muted"
          >{`From ${formatDate(lastYear.start.date, 'short')} to ${formatDate(lastYear.end.date, 'short')}`}</Text>
        )}
      </ExplainedPanel>
    </RowGroup>
  );
}

const styles = StyleSheet.create({ reading: { alignItems: 'baseline' } });
