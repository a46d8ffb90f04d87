import type { Tone } from '@platetale/shared';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getTint, radii, spacing } from '../lib/theme';
import { TextButton } from './Button';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

interface BannerProps {
  tone: Tone | 'accent';
  icon: IconName;
  action?: { label: string; onPress(): void };
}

export function Banner({ tone, icon, action, children }: PropsWithChildren<BannerProps>): ReactNode {
  return (
    <Row gap="md" role="status" aria-live="polite" style={[styles.banner, getTint(tone)]}>
      <Icon name={icon} color={tone} />
      <Row fill wrap gap="md">
        <Text style={styles.message}>{children}</Text>
        {action && <TextButton {...action} />}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { borderWidth: 1, borderRadius: radii.card, paddingHorizontal: spacing.lg },
  message: { flexGrow: 1, flexBasis: 180, paddingVertical: spacing.md },
});
