import { Children, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radii, spacing } from '../lib/theme';

export function Card({ style, ...props }: ViewProps): ReactNode {
  return <View style={[cardStyles.surface, cardStyles.padded, style]} {...props} />;
}

/** A card of rows with a hairline between them. */
export function RowGroup({ children }: PropsWithChildren): ReactNode {
  return (
    <View style={cardStyles.surface}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <View key={child.key} style={index > 0 && cardStyles.divided}>
            {child}
          </View>
        ))}
    </View>
  );
}

export const cardStyles = StyleSheet.create({
  surface: {
    backgroundColor: colors.card,
    borderColor: colors.hairline,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  padded: { padding: spacing.lg, gap: spacing.sm },
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  divided: { borderTopWidth: 1, borderColor: colors.hairline },
});
