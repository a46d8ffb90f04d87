import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

import { colors, spacing } from './theme';

/** Registers one style for each token. Registered styles are resolved once, and inline ones on every render. */
function createTokenStyles<TValue, TStyle extends TextStyle | ViewStyle>(
  tokens: Record<string, TValue>,
  toStyle: (value: TValue) => TStyle,
): Record<string, TStyle> {
  return StyleSheet.create(
    Object.fromEntries(Object.entries(tokens).map(([name, value]) => [name, toStyle(value)])),
  );
}

export const textColorStyles = createTokenStyles(colors, (color) => ({ color }));
export const gapStyles = createTokenStyles(spacing, (gap) => ({ gap }));
export const columnGapStyles = createTokenStyles(spacing, (columnGap) => ({ columnGap }));
