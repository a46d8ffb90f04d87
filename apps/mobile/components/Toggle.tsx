import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../lib/theme';
import { Touchable } from './Touchable';

export function Toggle({
  label,
  value,
  onChange,
}: {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
}): ReactNode {
  return (
    <Touchable role="switch" aria-label={label} aria-checked={value} onPress={() => onChange(!value)}>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: {
    width: 48,
    padding: 2,
    backgroundColor: colors.raised,
    borderColor: colors.controlBorder,
    borderWidth: 1,
    borderRadius: radii.round,
  },
  trackOn: { backgroundColor: colors.accent, borderColor: colors.accent },
  thumb: { width: 22, height: 22, backgroundColor: colors.muted, borderRadius: radii.round },
  thumbOn: { alignSelf: 'flex-end', backgroundColor: colors.page },
});
