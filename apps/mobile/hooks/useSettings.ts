import { DEFAULT_SETTINGS, type Settings } from '@platetale/shared';

import { useApp } from './useApp';
import { useStoredValue } from './useStoredValue';

export function useSettings(): Settings {
  return useStoredValue(useApp().storage.settings).data ?? DEFAULT_SETTINGS;
}

export function useUpdateSettings(): (changes: Partial<Settings>) => Promise<unknown> {
  const { storage } = useApp();
  return (changes) => storage.settings.update((settings) => ({ ...settings, ...changes }));
}
