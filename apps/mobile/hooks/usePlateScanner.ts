import { plateCandidates } from '@platetale/shared';
import { useMutation } from '@tanstack/react-query';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { PlatePhoto } from '../lib/scanner/plateReader';
import { useApp } from './useApp';
import { useUpdateSettings } from './useSettings';
import { useToast } from './useToast';

/** Resolves to `undefined` when the user cancels. */
type PhotoSource = () => Promise<PlatePhoto | undefined>;

export interface PlateScanner {
  isReading: boolean;
  hasFailed: boolean;
  /** Best first. Empty when a photo held no plate, and `undefined` before any photo is read. */
  candidates?: string[];
  scanPhoto(getPhoto: PhotoSource): void;
  choosePhoto(): void;
  reset(): void;
}

const pickLibraryPhoto: PhotoSource = async () => {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
  return assets?.[0] && { uri: assets[0].uri, source: 'library' };
};

export function usePlateScanner(onPlateRead: (registration: string) => void): PlateScanner {
  const { plateReader } = useApp();
  const updateSettings = useUpdateSettings();
  const { showError } = useToast();

  const scan = useMutation({
    async mutationFn(getPhoto: PhotoSource) {
      const photo = await getPhoto();
      return photo && plateCandidates(await plateReader.readText(photo));
    },
    onSuccess(candidates) {
      if (!candidates?.[0]) return;
      onPlateRead(candidates[0]);
      updateSettings({ lastPlateReadAt: new Date().toISOString() }).catch(showError);
    },
  });

  return {
    isReading: scan.isPending,
    hasFailed: scan.isError,
    candidates: scan.data,
    scanPhoto: scan.mutate,
    choosePhoto: () => scan.mutate(pickLibraryPhoto),
    reset: scan.reset,
  };
}
