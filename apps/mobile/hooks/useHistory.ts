import {
  formatRegistration,
  formatVehicleLabel,
  type SearchEntry,
  type Vehicle,
  type VehicleNote,
} from '@platetale/shared';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { playLightHaptic } from '../lib/haptics';
import { useApp } from './useApp';
import { usePrefetchReport } from './useSavedReport';
import { useStoredValue } from './useStoredValue';
import { useToast } from './useToast';

const PREFETCH_COUNT = 5;

export function useHistory(): UseQueryResult<SearchEntry[]> {
  return useStoredValue(useApp().storage.history);
}

export function useVehicleNote(registration: string): VehicleNote | undefined {
  return useHistory().data?.find((entry) => entry.registration === registration)?.note;
}

/** Prepares the reports of the newest `entries`, each in its own task so that the list stays responsive. */
export function usePrefetchNewestReports(entries: SearchEntry[] | undefined): void {
  const prefetchReport = usePrefetchReport();
  useEffect(() => {
    const timers = entries
      ?.slice(0, PREFETCH_COUNT)
      .map(({ registration }) => setTimeout(prefetchReport, 0, registration));
    return () => timers?.forEach(clearTimeout);
  }, [entries, prefetchReport]);
}

/** Adds `vehicle` to History once it is defined. */
export function useRecordSearch(vehicle: Vehicle | undefined): void {
  const { historyService } = useApp();
  const { showError } = useToast();
  const registration = vehicle?.registration;
  const label = vehicle && formatVehicleLabel(vehicle);
  useEffect(() => {
    if (registration && label) historyService.recordSearch({ registration, label }).catch(showError);
  }, [registration, label, historyService, showError]);
}

/** Returns a function that deletes an entry and offers Undo. */
export function useDeleteEntry(): (entry: SearchEntry) => void {
  const { historyService } = useApp();
  const { showToast, showError } = useToast();
  return (entry) => {
    playLightHaptic();
    historyService.deleteEntry(entry).then((deleted) => {
      const restoreEntry = (): void => void historyService.restoreEntry(deleted).catch(showError);
      showToast({
        message: `${formatRegistration(entry.registration)} ${entry.note ? 'and its note ' : ''}deleted`,
        action: { label: 'Undo', onPress: restoreEntry },
      });
    }, showError);
  };
}
