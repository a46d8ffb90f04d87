import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '../lib/theme';
import { columnGapStyles, gapStyles } from '../lib/tokenStyles';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof spacing;
  /** Takes the remaining space along the parent's main axis. */
  fill?: boolean;
}

interface RowProps extends ColumnProps {
  spread?: boolean;
  wrap?: boolean;
}

export function Column({ gap, fill, style, ...props }: ColumnProps): ReactNode {
  return <View style={[gap && gapStyles[gap], fill && styles.fill, style]} {...props} />;
}

export function Row({ gap = 'sm', fill, spread, wrap, style, ...props }: RowProps): ReactNode {
  const variants = [fill && styles.fill, spread && styles.spread, wrap && styles.wrap];
  return <View style={[styles.row, columnGapStyles[gap], variants, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap', rowGap: spacing.xs },
});
