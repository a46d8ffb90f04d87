import type { ReactNode } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { colors, LITERAL_GLYPHS, MIN_TOUCH_TARGET, radii, spacing, typography } from '../lib/theme';
import { FieldError } from './InlineNote';
import { Column } from './Layout';
import { Text } from './Text';

interface TextFieldProps<TValues extends FieldValues, TOutput> extends TextInputProps {
  control: Control<TValues, unknown, TOutput>;
  name: FieldPathByValue<TValues, string>;
  label: string;
}

export function TextField<TValues extends FieldValues, TOutput>({
  control,
  name,
  label,
  ...props
}: TextFieldProps<TValues, TOutput>): ReactNode {
  const {
    field: { value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <Column gap="sm">
      <Text variant="bodyStrong">{label}</Text>
      <TextInput
        aria-label={label}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        keyboardAppearance="dark"
        selectionColor={colors.accent}
        style={[styles.input, props.multiline && styles.multiline, fieldState.invalid && styles.invalid]}
        {...props}
      />
      <FieldError message={fieldState.error?.message} />
    </Column>
  );
}

const styles = StyleSheet.create({
  input: {
    ...typography.bodyLarge,
    ...LITERAL_GLYPHS,
    minHeight: MIN_TOUCH_TARGET,
    padding: spacing.md,
    color: colors.text,
    backgroundColor: colors.raised,
    borderColor: colors.controlBorder,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  multiline: { height: 112, textAlignVertical: 'top' },
  invalid: { borderColor: colors.bad },
});
