import { listSpecifications, type ReportAnalysis } from '@platetale/shared';
import type { ReactNode } from 'react';

import { RowGroup } from '../Card';
import { Explainable } from '../Explainable';
import { Section } from '../Section';
import { ValueRow } from '../ValueRow';

export function SpecificationSection({
  analysis: { vehicle, emissionZones, yearlyTax },
}: {
  analysis: ReportAnalysis;
}): ReactNode {
  return (
    <Section title="Emissions and spec">
      <RowGroup>
        {emissionZones && (
          <Explainable getExplanation={() => emissionZones.explanation}>
            <ValueRow {...emissionZones.london} icon="information-circle-outline" />
          </Explainable>
        )}
        {yearlyTax && (
          <Explainable getExplanation={() => yearlyTax.explanation}>
            <ValueRow label="Yearly tax" value={yearlyTax.text} icon="information-circle-outline" />
          </Explainable>
        )}
        {listSpecifications(vehicle).map((row) => (
          <ValueRow key={row.label} {...row} />
        ))}
      </RowGroup>
    </Section>
  );
}
