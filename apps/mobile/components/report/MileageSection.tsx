import { NOT_ENOUGH_DATA, type ReportAnalysis } from '@platetale/shared';
import type { ReactNode } from 'react';

import { Section } from '../Section';
import { AdvertCheck } from './AdvertCheck';
import { MileageCard } from './MileageCard';
import { OdometerChart } from './OdometerChart';
import { UnavailableSection } from './UnavailableSection';
import { YearChart } from './YearChart';

export function MileageSection({ analysis }: { analysis: ReportAnalysis }): ReactNode {
  if (!analysis.history.available) return <UnavailableSection title="Mileage" />;
  if (!analysis.mileage.latestReading)
    return <UnavailableSection title="Mileage" message={NOT_ENOUGH_DATA} />;
  return (
    <Section title="Mileage">
      <MileageCard analysis={analysis} />
      <YearChart analysis={analysis} />
      <OdometerChart analysis={analysis} />
      <AdvertCheck analysis={analysis} />
    </Section>
  );
}
