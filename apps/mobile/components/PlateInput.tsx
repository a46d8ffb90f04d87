import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';

import type { PlateForm } from '../hooks/usePlateForm';
import { colors, fonts, LITERAL_GLYPHS, radii, spacing } from '../lib/theme';
import { FieldError } from './InlineNote';
import { Column } from './Layout';
import { Text } from './Text';

const MAX_FONT_SIZE = 38;

/** The registration field, drawn as a white front plate. */
export function PlateInput({ form, onSubmit }: { form: PlateForm; onSubmit(): void }): ReactNode {
  const {
    field: { value, onChange, onBlur },
    fieldState,
  } = useController({ control: form.control, name: 'registration' });
  // Sized from the screen, so that a plate of the widest letters fits.
  const fontSize = Math.min(MAX_FONT_SIZE, useWindowDimensions().width / 10);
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
          style={[styles.input, { fontSize }]}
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
    ...LITERAL_GLYPHS,
    flex: 1,
    minWidth: 0,
    padding: 0,
    color: colors.ink,
    fontFamily: fonts.bold,
    letterSpacing: 2,
    textAlign: 'center',
  },
});
