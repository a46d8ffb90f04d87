import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_TARGET } from '../lib/theme';
import { Row } from './Layout';
import { Text } from './Text';

/** A tab's large title. `children` are its actions. */
export function TabTitle({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <Row spread wrap>
      <Row style={styles.title}>
        <Text variant="display" role="heading">
          {title}
        </Text>
      </Row>
      <Row gap="lg">{children}</Row>
    </Row>
  );
}

const styles = StyleSheet.create({ title: { minHeight: MIN_TOUCH_TARGET } });
