import type { Explanation } from '@platetale/shared';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../lib/theme';
import { Explainable } from '../Explainable';
import { Icon } from '../Icon';
import { Column, Row } from '../Layout';
import { Text } from '../Text';

interface ExplainedPanelProps {
  label: string;
  accessory?: ReactNode;
  getExplanation(): Explanation;
}

/** A part of a card whose upper-case label opens the "how this is worked out" sheet. */
export function ExplainedPanel({
  label,
  accessory,
  getExplanation,
  children,
}: PropsWithChildren<ExplainedPanelProps>): ReactNode {
  return (
    <View style={styles.panel}>
      <Row spread wrap>
        <Explainable getExplanation={getExplanation}>
          <Row>
            <Text variant="overline" color="muted">
              {label}
            </Text>
            <Icon name="information-circle-outline" size={18} />
          </Row>
        </Explainable>
        {accessory}
      </Row>
      <Column gap="sm">{children}</Column>
    </View>
  );
}

const styles = StyleSheet.create({ panel: { padding: spacing.lg, paddingTop: spacing.xs } });
