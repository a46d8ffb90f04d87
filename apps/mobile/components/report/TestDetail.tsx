import {
  describeDefectContext,
  describeEmptyDefectList,
  formatDefectText,
  formatTestDate,
  groupDefects,
  listTestFacts,
  type DefectGroup,
  type DefectGroupName,
  type HistoryTest,
  type ReportAnalysis,
  type Tone,
} from '@platetale/shared';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../lib/theme';
import { Banner } from '../Banner';
import { cardStyles, RowGroup } from '../Card';
import { Icon, type IconName } from '../Icon';
import { Column, Row } from '../Layout';
import { ListRow } from '../ListRow';
import { Text } from '../Text';
import { ValueRow } from '../ValueRow';
import { ResultBadge } from './ResultBadge';

const GROUP_STYLES: Record<DefectGroupName, { icon: IconName; tone: Tone }> = {
  Dangerous: { icon: 'alert-circle', tone: 'bad' },
  Major: { icon: 'close-circle-outline', tone: 'bad' },
  Minor: { icon: 'remove-circle-outline', tone: 'caution' },
  Advisory: { icon: 'warning-outline', tone: 'caution' },
  Other: { icon: 'document-text-outline', tone: 'neutral' },
};

function DefectList({
  group: { name, defects },
  analysis,
}: {
  group: DefectGroup;
  analysis: ReportAnalysis;
}): ReactNode {
  const { icon, tone } = GROUP_STYLES[name];
  return (
    <Column gap="md" role="group" aria-label={name} style={styles.group}>
      <Row>
        <Icon name={icon} color={tone} />
        <Text variant="subtitle" color={tone} role="heading">{`${name} (${defects.length})`}</Text>
      </Row>
      <RowGroup>
        {defects.map((defect) => {
          const { facts, terms } = describeDefectContext(defect, analysis.history, analysis.defectLog);
          return (
            <Column key={defect.id} gap="xs" style={cardStyles.row}>
              <Text selectable>{formatDefectText(defect)}</Text>
              <Text variant="captionStrong" color="muted">
                {facts}
              </Text>
              {terms ? (
                <Text variant="caption" color="muted">
                  {terms}
                </Text>
              ) : null}
            </Column>
          );
        })}
      </RowGroup>
    </Column>
  );
}

function TestDefects({ test, analysis }: { test: HistoryTest; analysis: ReportAnalysis }): ReactNode {
  if (test.isExtension) {
    return (
      <Banner tone="neutral" icon="information-circle-outline">
        COVID-19 extension. The certificate was extended without a test.
      </Banner>
    );
  }
  if (test.defects.length === 0) {
    return (
      <RowGroup>
        <ListRow
          icon={test.defectsPublished ? 'checkmark-circle-outline' : 'help-circle-outline'}
          title={describeEmptyDefectList(test)}
        />
      </RowGroup>
    );
  }
  return groupDefects(test.defects).map((group) => (
    <DefectList key={group.name} group={group} analysis={analysis} />
  ));
}

export function TestDetail({ test, analysis }: { test: HistoryTest; analysis: ReportAnalysis }): ReactNode {
  return (
    <>
      <Row spread wrap>
        <Text variant="heading" role="heading">
          {formatTestDate(test)}
        </Text>
        <ResultBadge test={test} />
      </Row>
      <RowGroup>
        {listTestFacts(test, analysis.options.unit).map((fact) => (
          <ValueRow key={fact.label} {...fact} />
        ))}
      </RowGroup>
      <TestDefects test={test} analysis={analysis} />
    </>
  );
}

const styles = StyleSheet.create({ group: { marginTop: spacing.sm } });
