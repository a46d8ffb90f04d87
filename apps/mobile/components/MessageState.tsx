import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../lib/theme';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

export interface Message {
  icon: IconName;
  title: string;
  detail: string;
}

/** The one layout for empty and error states. `children` are the next steps. */
export function MessageState({ icon, title, detail, children }: PropsWithChildren<Message>): ReactNode {
  return (
    <Column gap="xl" style={styles.container}>
      <Column gap="sm" aria-live="polite" style={styles.message}>
        <View style={styles.iconCircle}>
          <Icon name={icon} size={28} color="accent" />
        </View>
        <Text variant="title" align="center" role="heading">
          {title}
        </Text>
        <Text color="muted" align="center">
          {detail}
        </Text>
      </Column>
      {children ? <Column gap="md">{children}</Column> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', paddingVertical: spacing.xl },
  message: { alignItems: 'center', paddingHorizontal: spacing.lg },
  iconCircle: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    backgroundColor: colors.raised,
    borderRadius: radii.round,
  },
});
