import { formatRegistration } from '@platetale/shared';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, fonts, radii, spacing } from '../lib/theme';
import { Row } from './Layout';
import { Text } from './Text';

const TEXT_VARIANTS = { small: 'captionStrong', medium: 'bodyStrong', large: 'display' } as const;

/** A yellow rear plate, which names a vehicle. */
export function Plate({
  registration,
  size = 'medium',
}: {
  registration: string;
  size?: keyof typeof TEXT_VARIANTS;
}): ReactNode {
  return (
    <View style={[styles.plate, styles[size]]}>
      <Text
        variant={TEXT_VARIANTS[size]}
        color="ink"
        align="center"
        style={[styles.text, size !== 'small' && styles.spaced]}
      >
        {formatRegistration(registration)}
      </Text>
    </View>
  );
}

export function VehicleName({ registration, label }: { registration: string; label: string }): ReactNode {
  return (
    <Row wrap gap="md">
      <Plate registration={registration} />
      <Text variant="bodyStrong">{label}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  plate: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    backgroundColor: colors.accent,
    borderRadius: radii.small,
  },
  small: { alignSelf: 'stretch', paddingVertical: 3 },
  medium: { paddingHorizontal: spacing.sm, paddingVertical: 2 },
  large: { paddingHorizontal: 14, paddingVertical: 3, borderRadius: 8 },
  text: { fontFamily: fonts.bold },
  spaced: { letterSpacing: 1 },
});
