import type { Tone } from '@platetale/shared';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTint, radii } from '../lib/theme';
import { Text } from './Text';

export function Badge({ label, tone }: { label: string; tone: Tone }): ReactNode {
  return (
    <View style={[styles.badge, getTint(tone)]}>
      <Text variant="captionStrong" color={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    borderWidth: 1,
    borderRadius: radii.round,
    paddingHorizontal: 10,
    paddingVertical: 2,
  },
});
