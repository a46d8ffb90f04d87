import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_TARGET, spacing } from '../lib/theme';
import { Column, Row } from './Layout';
import { Text } from './Text';

export function Section({
  title,
  action,
  children,
}: PropsWithChildren<{ title: string; action?: ReactNode }>): ReactNode {
  return (
    <View>
      <Row spread style={styles.header}>
        <Text variant="subtitle" role="heading">
          {title}
        </Text>
        {action}
      </Row>
      <Column gap="md">{children}</Column>
    </View>
  );
}

const styles = StyleSheet.create({ header: { minHeight: MIN_TOUCH_TARGET, marginTop: spacing.sm } });
