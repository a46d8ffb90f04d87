import type { SavedReport } from '@platetale/shared';
import { useQueries, useQueryClient } from '@tanstack/react-query';

import type { RefreshResult } from '../lib/reports/reportService';
import { getReportKey } from '../lib/storage/reportStore';
import { useApp } from './useApp';
import { useToast } from './useToast';

/** Returns each saved report: `undefined` while it is being read, and `null` when there is none. */
export function useSavedReports(registrations: string[]): (SavedReport | null | undefined)[] {
  const { reportService } = useApp();
  const queries = registrations.map((registration) => ({
    queryKey: [getReportKey(registration)],
    queryFn: async () => (await reportService.loadReport(registration)) ?? null,
  }));
  return useQueries({ queries }).map((query) => query.data);
}

/** Returns a function that puts a refreshed report on screen even when the phone could not store it. */
export function usePublishRefresh(): (result: RefreshResult) => void {
  const queryClient = useQueryClient();
  const { showError } = useToast();
  return ({ registration, saved, storageError }) => {
    queryClient.setQueryData([getReportKey(registration)], saved);
    if (storageError) showError(storageError);
  };
}
