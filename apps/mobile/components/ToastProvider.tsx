import { useEffect, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ToastContext, type Toast, type ToastControls } from '../hooks/useToast';
import { getUserMessage } from '../lib/errors';
import { colors, radii, spacing } from '../lib/theme';
import { TextButton } from './Button';
import { Row } from './Layout';
import { Text } from './Text';

const DURATION_MS = { plain: 5000, withAction: 10_000 };
/** Clears the tab bar and a screen's footer button. */
const BOTTOM_OFFSET = 88;

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast>();
  const controls = useMemo<ToastControls>(
    () => ({ showToast: setToast, showError: (error) => setToast({ message: getUserMessage(error) }) }),
    [],
  );

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => setToast(undefined),
      toast.action ? DURATION_MS.withAction : DURATION_MS.plain,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  function handleAction(): void {
    setToast(undefined);
    toast?.action?.onPress();
  }

  return (
    <ToastContext value={controls}>
      {children}
      {toast && (
        <Row
          spread
          role="status"
          style={[styles.toast, { bottom: insets.bottom + BOTTOM_OFFSET }, !toast.action && styles.passive]}
        >
          <Text style={styles.message}>{toast.message}</Text>
          {toast.action && <TextButton label={toast.action.label} onPress={handleAction} />}
        </Row>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.raised,
    borderColor: colors.controlBorder,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  passive: { pointerEvents: 'none' },
  message: { paddingVertical: spacing.md },
});
