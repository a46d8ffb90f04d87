import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../lib/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<T> {
  label: string;
  options: readonly T[];
  value: T;
  onChange(value: NoInfer<T>): void;
  formatOption?: (option: T) => string;
}

export function SegmentedControl<T extends string | number>({
  label,
  options,
  value,
  onChange,
  formatOption = String,
}: SegmentedControlProps<T>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={[styles.segment, option === value && styles.selected]}
        >
          <Text variant="bodyStrong" color={option === value ? 'ink' : 'muted'} align="center">
            {formatOption(option)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: 2,
    backgroundColor: colors.page,
    borderColor: colors.hairline,
    borderWidth: 1,
    borderRadius: radii.round,
  },
  segment: { flexGrow: 1, paddingHorizontal: spacing.sm, borderRadius: radii.round },
  selected: { backgroundColor: colors.accent },
});
