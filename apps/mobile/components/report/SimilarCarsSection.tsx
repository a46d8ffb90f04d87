import { NATIONAL_FIGURES_CREDIT, type ReportAnalysis } from '@platetale/shared';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../lib/theme';
import { RowGroup } from '../Card';
import { ExternalLinkButton } from '../ExternalLinkButton';
import { Section } from '../Section';
import { Text } from '../Text';
import { ComparisonBars } from './ComparisonBars';
import { ExplainedPanel } from './ExplainedPanel';

export function SimilarCarsSection({ analysis: { similarCars } }: { analysis: ReportAnalysis }): ReactNode {
  if (similarCars.length === 0) return null;
  return (
    <Section title="Against similar cars">
      <RowGroup>
        {similarCars.map(({ sentence, subject, reference, explanation }) => (
          <ExplainedPanel
            key={explanation.title}
            label={explanation.title}
            getExplanation={() => explanation}
          >
            <Text>{sentence}</Text>
            <ComparisonBars subject={subject} reference={reference} />
          </ExplainedPanel>
        ))}
        <View style={styles.credit}>
          <ExternalLinkButton
            label={`Figures: ${NATIONAL_FIGURES_CREDIT.label}`}
            url={NATIONAL_FIGURES_CREDIT.url}
          />
        </View>
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({ credit: { paddingHorizontal: spacing.lg } });
