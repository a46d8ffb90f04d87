import { focusManager, onlineManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useNetworkState } from 'expo-network';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { AppContext, type App } from '../hooks/useApp';
import { createAppModel } from '../lib/appModel';
import type { Services } from '../lib/services';

function createApp(services: Services): { app: App; queryClient: QueryClient } {
  const queryClient = new QueryClient({
    defaultOptions: {
      // Most queries read the phone's own storage, which works offline and changes only through the app.
      queries: { networkMode: 'always', staleTime: Infinity, retry: false, structuralSharing: false },
      mutations: { networkMode: 'always' },
    },
  });
  const model = createAppModel(services, randomUUID, (key, value) => queryClient.setQueryData([key], value));
  return { app: { ...services, ...model }, queryClient };
}

export function AppProvider({ services, children }: PropsWithChildren<{ services: Services }>): ReactNode {
  const [{ app, queryClient }] = useState(() => createApp(services));
  const { isConnected } = useNetworkState();

  useEffect(() => onlineManager.setOnline(isConnected !== false), [isConnected]);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  return (
    <QueryClientProvider client={queryClient}>
      <AppContext value={app}>{children}</AppContext>
    </QueryClientProvider>
  );
}
