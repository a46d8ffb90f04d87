import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, radii, spacing, type ColorName } from '../lib/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const LABEL_COLORS = { primary: 'ink', secondary: 'text', destructive: 'ink' } as const;

interface ButtonProps extends TouchableProps {
  label: string;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  isBusy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isBusy,
  disabled,
  style,
  ...props
}: ButtonProps): ReactNode {
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={disabled || isBusy}
      style={[styles.button, styles[variant], style]}
      {...props}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[color]} aria-hidden />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <Text variant="subtitle" color={color} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

export function TextButton({
  label,
  color = 'accent',
  ...props
}: TouchableProps & { label: string; color?: ColorName }): ReactNode {
  return (
    <Touchable {...props}>
      <Text variant="bodyStrong" color={color} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends TouchableProps {
  label: string;
  icon: IconName;
  color?: ColorName;
  size?: number;
}

export function IconButton({ label, icon, color, size = 24, style, ...props }: IconButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} style={[styles.iconButton, style]} {...props}>
      <Icon name={icon} color={color} size={size} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.raised, borderWidth: 1, borderColor: colors.hairline },
  destructive: { backgroundColor: colors.bad },
  iconButton: { alignItems: 'center' },
});
