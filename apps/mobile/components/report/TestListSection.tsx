import { describeTest, formatTestDate, type ReportAnalysis } from '@platetale/shared';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { getTestPath } from '../../lib/routes';
import { Button } from '../Button';
import { RowGroup } from '../Card';
import { ListRow } from '../ListRow';
import { Section } from '../Section';
import { ResultBadge } from './ResultBadge';
import { UnavailableSection } from './UnavailableSection';

const PAGE_SIZE = 50;

export function TestListSection({
  analysis: { vehicle, history, options },
}: {
  analysis: ReportAnalysis;
}): ReactNode {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  if (!history.available) return <UnavailableSection title="MOT tests" />;
  if (history.tests.length === 0) return <UnavailableSection title="MOT tests" message="No tests recorded" />;
  return (
    <Section title="MOT tests">
      <RowGroup>
        {history.tests.slice(0, visibleCount).map((test) => (
          <ListRow
            key={test.id}
            title={formatTestDate(test)}
            detail={describeTest(test, options.unit)}
            accessory={<ResultBadge test={test} />}
            onPress={() => router.navigate(getTestPath(vehicle.registration, test.id))}
          />
        ))}
      </RowGroup>
      {history.tests.length > visibleCount && (
        <Button
          label="Show earlier tests"
          variant="secondary"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}
