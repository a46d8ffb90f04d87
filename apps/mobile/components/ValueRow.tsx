import type { LabelledValue } from '@platetale/shared';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_TARGET } from '../lib/theme';
import { cardStyles } from './Card';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export function ValueRow({ label, value, tone, icon }: LabelledValue & { icon?: IconName }): ReactNode {
  return (
    <Row style={[cardStyles.row, styles.row]}>
      <Row fill spread wrap gap="md">
        <Text color="muted">{label}</Text>
        <Text variant="bodyStrong" color={tone} align="right" style={styles.value}>
          {value}
        </Text>
      </Row>
      {icon && <Icon name={icon} size={18} />}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { minHeight: MIN_TOUCH_TARGET }, value: { marginLeft: 'auto' } });
