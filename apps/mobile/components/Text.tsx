import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { LITERAL_GLYPHS, typography, type ColorName } from '../lib/theme';
import { textColorStyles } from '../lib/tokenStyles';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({ variant = 'body', color = 'text', align, style, ...props }: TextProps): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[styles.base, styles[variant], textColorStyles[color], align && styles[align], style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  base: { ...LITERAL_GLYPHS, flexShrink: 1 },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
