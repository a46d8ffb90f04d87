import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Path, Rect, Svg } from 'react-native-svg';

import { colors, HEADER_HEIGHT, spacing } from '../lib/theme';
import { IconButton } from './Button';
import { Row } from './Layout';
import { Text } from './Text';

export function Wordmark(): ReactNode {
  return (
    <Row>
      <Svg width={34} height={24} aria-hidden>
        <Rect width={34} height={24} rx={6} fill={colors.accent} />
        <Path
          d="M7 16.5 14 10.5l5 3.5 8-7"
          fill="none"
          stroke={colors.ink}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
      <Text variant="title">
        Plate
        <Text variant="title" color="accent">
          Tale
        </Text>
      </Text>
    </Row>
  );
}

export function BrandHeader(): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Row spread style={[styles.header, { paddingTop: insets.top, minHeight: insets.top + HEADER_HEIGHT }]}>
      <Wordmark />
      <IconButton label="Settings" icon="settings-outline" onPress={() => router.push('/settings')} />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,

    backgroundColor: colors.page,
  },
});
