import { router } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, HEADER_HEIGHT, MIN_TOUCH_TARGET, spacing } from '../lib/theme';
import { IconButton } from './Button';
import { Row } from './Layout';
import { Text } from './Text';

interface ScreenProps {
  title: string;
  headerAction?: ReactNode;
  footer?: ReactNode;
}

export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** The frame of every screen above the tabs: insets, a header with Back, and an optional fixed footer. */
export function Screen({ title, headerAction, footer, children }: PropsWithChildren<ScreenProps>): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <KeyboardAvoidingView behavior="padding" style={styles.screen}>
        <Row spread gap="xs" style={styles.header}>
          <IconButton label="Back" icon="chevron-back" color="accent" onPress={goBack} />
          <Text variant="title" role="heading" align="center">
            {title}
          </Text>
          <View style={styles.headerAction}>{headerAction}</View>
        </Row>
        {children}
        {footer ? <View style={screenStyles.footer}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

export function ScrollContent({ children }: PropsWithChildren): ReactNode {
  return (
    <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={screenStyles.content}>
      {children}
    </ScrollView>
  );
}

export const screenStyles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xl,
  },
  footer: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
});

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  header: { minHeight: HEADER_HEIGHT, paddingHorizontal: spacing.xs },
  headerAction: { width: MIN_TOUCH_TARGET },
});
