import type { ComparedValue } from '@platetale/shared';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../../lib/theme';
import { Column, Row } from '../Layout';
import { Text } from '../Text';

function Bar({
  label,
  text,
  fraction,
  color,
}: ComparedValue & { fraction: number; color: string }): ReactNode {
  return (
    <Column gap="xs" accessible role="group" aria-label={`${label} ${text}`}>
      <Row spread>
        <Text variant="caption" color="muted">
          {label}
        </Text>
        <Text variant="captionStrong">{text}</Text>
      </Row>
      <View style={[styles.bar, { width: `${fraction * 100}%`, backgroundColor: color }]} />
    </Column>
  );
}

export function ComparisonBars({
  subject,
  reference,
}: {
  subject: ComparedValue;
  reference: ComparedValue;
}): ReactNode {
  const maxValue = Math.max(subject.value, reference.value);
  return (
    <Column gap="sm">
      <Bar {...subject} fraction={subject.value / maxValue} color={colors.accent} />
      <Bar {...reference} fraction={reference.value / maxValue} color={colors.muted} />
    </Column>
  );
}

const styles = StyleSheet.create({ bar: { height: 8, minWidth: 8, borderRadius: radii.round } });
