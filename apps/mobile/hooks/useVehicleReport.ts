import { isReportFresh, type ReportAnalysis, type SavedReport } from '@platetale/shared';
import { useQuery } from '@tanstack/react-query';
import { useId, useState } from 'react';

import { getLookupErrorKind, type LookupErrorKind } from '../lib/api/vehicleSource';
import { getAnalysis } from '../lib/reports/analysisCache';
import { useAnalysisOptions } from './useAnalysisOptions';
import { useApp } from './useApp';
import { useIsOnline } from './useDeviceState';
import { useHasPainted } from './useHasPainted';
import { usePublishRefresh, useSavedReports } from './useSavedReport';

const RATE_LIMIT_RETRY_MS = 2000;
const CONNECTION_RETRY_MS = 5000;

export type RefreshPolicy = 'always' | 'if-stale' | 'if-missing';

export interface VehicleReportState {
  saved?: SavedReport;
  analysis?: ReportAnalysis;
  /** Why the latest lookup failed, or `offline` whenever the device has no connection. */
  errorKind?: LookupErrorKind;
  isFetching: boolean;
  isRefreshingOnRequest: boolean;
  refresh(): void;
}

/** A dead connection is retried for as long as the screen is open: on one bar, the device still reports "online". */
function shouldRetry(failureCount: number, error: unknown): boolean {
  const kind = getLookupErrorKind(error);
  return kind === 'offline' || (kind === 'rate-limited' && failureCount === 0);
}

function getRetryDelay(_failureCount: number, error: unknown): number {
  return getLookupErrorKind(error) === 'offline' ? CONNECTION_RETRY_MS : RATE_LIMIT_RETRY_MS;
}

/** Gives the saved report at once, and looks the vehicle up behind it as `refreshPolicy` says. */
export function useVehicleReport(registration: string, refreshPolicy: RefreshPolicy): VehicleReportState {
  const { reportService } = useApp();
  const publishRefresh = usePublishRefresh();
  const isOnline = useIsOnline();
  const options = useAnalysisOptions();
  const [saved] = useSavedReports([registration]);
  const isSavedReportPainted = useHasPainted(Boolean(saved));
  const screenId = useId();
  const [openedAtMs] = useState(Date.now);
  const [refreshCount, setRefreshCount] = useState(0);

  const isDueForRefresh = (report: SavedReport): boolean =>
    refreshCount > 0 ||
    refreshPolicy === 'always' ||
    (refreshPolicy === 'if-stale' && !isReportFresh(report, openedAtMs));

  const lookup = useQuery({
    queryKey: ['lookup', registration, screenId, refreshCount],
    queryFn: async () => {
      const result = await reportService.refreshReport(registration);
      publishRefresh(result);
      return result.saved.checkedAt;
    },
    enabled: saved === null || (saved !== undefined && isSavedReportPainted && isDueForRefresh(saved)),
    // In this mode React Query holds the request while offline and sends it on reconnection.
    networkMode: 'online',
    gcTime: 0,
    retry: shouldRetry,
    retryDelay: getRetryDelay,
  });

  const isOffline =
    saved !== undefined && (!isOnline || getLookupErrorKind(lookup.failureReason) === 'offline');
  const lookupErrorKind = lookup.error ? getLookupErrorKind(lookup.error) : undefined;
  const isFetching = lookup.isFetching && !isOffline;
  return {
    saved: saved ?? undefined,
    analysis: saved ? getAnalysis(saved, options) : undefined,
    errorKind: isOffline ? 'offline' : lookupErrorKind,
    isFetching,
    isRefreshingOnRequest: isFetching && refreshCount > 0,
    refresh: () => setRefreshCount((count) => count + 1),
  };
}
