import { formatDate, SEVERITY_STYLES, type Finding, type ReportAnalysis } from '@platetale/shared';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTestPath } from '../../lib/routes';
import { colors, radii, spacing } from '../../lib/theme';
import { Badge } from '../Badge';
import { TextButton } from '../Button';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { FINDING_ICONS } from './findingIcons';

export function FindingCard({
  finding,
  analysis,
}: {
  finding: Finding;
  analysis: ReportAnalysis;
}): ReactNode {
  const severity = SEVERITY_STYLES[finding.severity];
  const tests = analysis.history.tests.filter((test) => finding.testIds.includes(test.id));
  return (
    <Card>
      <Row spread>
        <Icon name={FINDING_ICONS[finding.kind]} color={severity.tone} size={24} />
        <Badge {...severity} />
      </Row>
      <Text variant="subtitle" role="heading">
        {finding.title}
      </Text>
      <Text color="muted">{finding.detail}</Text>
      <Column gap="xs" style={styles.question}>
        <Text variant="overline" color="muted">
          Ask the seller
        </Text>
        <Text>{finding.sellerQuestion}</Text>
      </Column>
      {tests.length > 0 && (
        <View style={styles.testLinks}>
          <Text variant="overline" color="muted">
            Tests
          </Text>
          {tests.map(
            ({ id, date }) =>
              date && (
                <TextButton
                  key={id}
                  role="link"
                  label={formatDate(date, 'short')}
                  onPress={() => router.navigate(getTestPath(analysis.vehicle.registration, id))}
                />
              ),
          )}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  question: { padding: spacing.md, backgroundColor: colors.raised, borderRadius: radii.card },
  testLinks: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.lg,
    marginBottom: -spacing.md,
  },
});
