import type { SavedReport } from '@platetale/shared';
import { useQueries, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { getAnalysis } from '../lib/reports/analysisCache';
import type { RefreshResult, ReportService } from '../lib/reports/reportService';
import { getReportKey } from '../lib/storage/reportStore';
import { useAnalysisOptions } from './useAnalysisOptions';
import { useApp } from './useApp';
import { useToast } from './useToast';

function getSavedReportQuery(
  reportService: ReportService,
  registration: string,
): { queryKey: string[]; queryFn(): Promise<SavedReport | null> } {
  return {
    queryKey: [getReportKey(registration)],
    queryFn: async () => (await reportService.loadReport(registration)) ?? null,
  };
}

/** Returns each saved report: `undefined` while it is being read, and `null` when there is none. */
export function useSavedReports(registrations: string[]): (SavedReport | null | undefined)[] {
  const { reportService } = useApp();
  const queries = registrations.map((registration) => getSavedReportQuery(reportService, registration));
  return useQueries({ queries }).map((query) => query.data);
}

/** Returns a function that reads and analyses a saved report ahead of the tap that opens it. */
export function usePrefetchReport(): (registration: string) => void {
  const { reportService } = useApp();
  const queryClient = useQueryClient();
  const options = useAnalysisOptions();
  return useCallback(
    (registration) => {
      void queryClient
        .fetchQuery(getSavedReportQuery(reportService, registration))
        .then((saved) => saved && getAnalysis(saved, options));
    },
    [options, queryClient, reportService],
  );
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
