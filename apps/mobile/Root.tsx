import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import { AppProvider } from './components/AppProvider';
import type { Services } from './lib/services';

const routes = require.context('./app', true, /\.tsx$/);

export function Root({ services }: { services: Services }): ReactNode {
  return (
    <AppProvider services={services}>
      <ExpoRoot context={routes} />
    </AppProvider>
  );
}
