import { MAX_LEAD_DAYS } from '@platetale/shared';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../lib/theme';
import { IconButton } from '../Button';
import { Card } from '../Card';
import { Row } from '../Layout';
import { SegmentedControl } from '../SegmentedControl';
import { Text } from '../Text';

const PRESET_DAYS = [1, 7, 14, 30, MAX_LEAD_DAYS];

export function LeadDaysField({
  value,
  onChange,
}: {
  value: number;
  onChange(value: number): void;
}): ReactNode {
  return (
    <Card style={styles.card}>
      <Row spread wrap>
        <Text variant="bodyLarge" color="muted">
          Days before
        </Text>
        <Row gap="xs">
          <IconButton
            label="One day fewer"
            icon="remove-circle-outline"
            color="accent"
            size={28}
            disabled={value === 0}
            onPress={() => onChange(value - 1)}
          />
          <Text variant="heading" align="center" aria-live="polite" style={styles.value}>
            {value}
          </Text>
          <IconButton
            label="One day more"
            icon="add-circle-outline"
            color="accent"
            size={28}
            disabled={value === MAX_LEAD_DAYS}
            onPress={() => onChange(value + 1)}
          />
        </Row>
      </Row>
      <SegmentedControl label="Days before" options={PRESET_DAYS} value={value} onChange={onChange} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: spacing.sm }, value: { minWidth: 32 } });
