import type { Reminder } from '@platetale/shared';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { getReportPath } from '../lib/routes';
import { useApp } from './useApp';
import { useForegroundEffect } from './useDeviceState';
import { usePublishRefresh } from './useSavedReport';
import { useStoredValue } from './useStoredValue';
import { useToast } from './useToast';

export function useReminders(): UseQueryResult<Reminder[]> {
  return useStoredValue(useApp().storage.reminders);
}

/** Reads the permission again on each return to the foreground, and after each change to the reminders. */
export function useIsNotificationDenied(): boolean {
  const { reminderScheduler } = useApp();
  const { dataUpdatedAt } = useReminders();
  const { data: hasPermission } = useQuery({
    queryKey: ['notification-permission', dataUpdatedAt],
    queryFn: reminderScheduler.hasPermission,
    placeholderData: (previous: boolean | undefined) => previous,
    staleTime: 0,
    gcTime: 0,
  });
  return hasPermission === false;
}

/** Keeps notifications and due dates current at launch and on foreground, and opens a tapped notification. */
export function useReminderMaintenance(): void {
  const { reminderScheduler, reminderService, reportService } = useApp();
  const { showError } = useToast();
  const publishRefresh = usePublishRefresh();

  function runMaintenance(): void {
    reminderService.reconcileNotifications().catch(showError);
    reportService.refreshDueVehicles().then((results) => results.forEach(publishRefresh), showError);
  }
  const handleLaunch = useEffectEvent(runMaintenance);

  useEffect(() => handleLaunch(), []);
  useForegroundEffect(runMaintenance);
  useEffect(
    () => reminderScheduler.addOpenListener((registration) => router.push(getReportPath(registration))),
    [reminderScheduler],
  );
}
