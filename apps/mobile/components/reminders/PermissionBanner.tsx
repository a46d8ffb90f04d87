import type { ReactNode } from 'react';

import { useApp } from '../../hooks/useApp';
import { useIsNotificationDenied } from '../../hooks/useReminders';
import { useToast } from '../../hooks/useToast';
import { Banner } from '../Banner';

export function PermissionBanner(): ReactNode {
  const { openSystemSettings } = useApp();
  const { showError } = useToast();
  if (!useIsNotificationDenied()) return null;
  return (
    <Banner
      tone="caution"
      icon="notifications-off-outline"
      action={{ label: 'Open Settings', onPress: () => openSystemSettings().catch(showError) }}
    >
      Notification permission is denied, so reminders are disabled.
    </Banner>
  );
}
