import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../lib/theme';
import { Button } from './Button';
import { MessageState } from './MessageState';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <View style={styles.screen}>
      <MessageState
        icon="construct-outline"
        title="Something went wrong"
        detail="PlateTale could not show this screen. Your saved reports and reminders are safe."
      >
        <Button label="Try again" onPress={retry} />
      </MessageState>
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, padding: spacing.lg, backgroundColor: colors.page } });
