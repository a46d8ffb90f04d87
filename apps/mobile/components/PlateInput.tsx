import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';

import type { PlateForm } from '../hooks/usePlateForm';
import { colors, fonts, radii, spacing } from '../lib/theme';
import { FieldError } from './InlineNote';
import { Column } from './Layout';
import { Text } from './Text';

/** The registration field, drawn as a white front plate. */
export function PlateInput({ form, onSubmit }: { form: PlateForm; onSubmit(): void }): ReactNode {
  const {
    field: { value, onChange, onBlur },
    fieldState,
  } = useController({ control: form.control, name: 'registration' });
  return (
    <Column gap="sm">
      <View style={styles.plate}>
        <View style={styles.band} aria-hidden>
          <Text variant="bodyStrong" maxFontSizeMultiplier={1}>
            UK
          </Text>
        </View>
        <TextInput
          aria-label="Registration"
          placeholder="ENTER REG"
          placeholderTextColor={colors.platePlaceholder}
          value={value}
          onChangeText={(text) => onChange(text.toUpperCase())}
          onBlur={onBlur}
          onSubmitEditing={onSubmit}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          selectTextOnFocus
          returnKeyType="search"
          keyboardAppearance="dark"
          maxFontSizeMultiplier={1}
          style={styles.input}
        />
      </View>
      <FieldError message={fieldState.error?.message} />
    </Column>
  );
}

const styles = StyleSheet.create({
  plate: {
    flexDirection: 'row',
    height: 76,
    borderRadius: radii.card,
    backgroundColor: colors.text,
    overflow: 'hidden',
  },
  band: {
    width: 38,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: spacing.sm,
    backgroundColor: colors.plateBand,
  },
  input: {
    flex: 1,
    minWidth: 0,
    padding: 0,
    color: colors.ink,
    fontFamily: fonts.bold,
    fontSize: 36,
    letterSpacing: 2,
    textAlign: 'center',
  },
});
