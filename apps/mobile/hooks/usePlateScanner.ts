import { plateCandidates } from '@platetale/shared';
import { useMutation } from '@tanstack/react-query';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { PlatePhoto } from '../lib/scanner/plateReader';
import { useApp } from './useApp';
import { useUpdateSettings } from './useSettings';
import { useToast } from './useToast';

const CAMERA_RETRY = { maxCount: 10, delayMs: 200 };

/** Resolves to `undefined` when the user cancels. */
type PhotoSource = () => Promise<PlatePhoto | undefined>;

export interface PlateScanner {
  isReading: boolean;
  problem?: 'reader-failed' | 'no-plate';
  /** Present when the last photo held a plate. Its candidates are best first. */
  reading?: { source: PlatePhoto['source']; candidates: string[] };
  scanPhoto(getPhoto: PhotoSource): void;
  choosePhoto(): void;
  reset(): void;
}

const pickLibraryPhoto: PhotoSource = async () => {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
  return assets?.[0] && { uri: assets[0].uri, source: 'library' };
};

/** A camera can report that it is ready just before its first frame arrives. */
function isCameraNotReady(error: Error): boolean {
  return 'code' in error && String(error.code).endsWith('NOT_READY');
}

export function usePlateScanner(onPlateRead: (registration: string) => void): PlateScanner {
  const { plateReader } = useApp();
  const updateSettings = useUpdateSettings();
  const { showError } = useToast();

  const scan = useMutation({
    async mutationFn(getPhoto: PhotoSource) {
      const photo = await getPhoto();
      return (
        photo && { source: photo.source, candidates: plateCandidates(await plateReader.readText(photo)) }
      );
    },
    retry: (failureCount, error) => failureCount < CAMERA_RETRY.maxCount && isCameraNotReady(error),
    retryDelay: CAMERA_RETRY.delayMs,
    onSuccess(result) {
      if (!result?.candidates[0]) return;
      onPlateRead(result.candidates[0]);
      updateSettings({ lastPlateReadAt: new Date().toISOString() }).catch(showError);
    },
  });

  const hasNoPlate = scan.data?.candidates.length === 0;
  const readingProblem = hasNoPlate ? 'no-plate' : undefined;
  return {
    isReading: scan.isPending,
    problem: scan.isError ? 'reader-failed' : readingProblem,
    reading: hasNoPlate ? undefined : scan.data,
    scanPhoto: scan.mutate,
    choosePhoto: () => scan.mutate(pickLibraryPhoto),
    reset: scan.reset,
  };
}
