import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { StoredValue } from '../lib/storage/storedValue';

/** Reads a stored value once. `AppProvider` updates the query on every write, under the storage key. */
export function useStoredValue<T>(storedValue: StoredValue<T>): UseQueryResult<T> {
  return useQuery({ queryKey: [storedValue.key], queryFn: storedValue.read });
}
