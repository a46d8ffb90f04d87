import { ExpoRoot } from 'expo-router';
import { useEffect, type ReactNode } from 'react';

import { AppProvider } from './components/AppProvider';
import type { Services } from './lib/services';

const routes = require.context('./app', true, /\.tsx$/);

export function Root({ services }: { services: Services }): ReactNode {
  // Evaluates the report's modules while the fonts load, instead of on the first tap that opens a report.
  useEffect(() => void routes('./vehicle/[registration]/index.tsx'), []);
  return (
    <AppProvider services={services}>
      <ExpoRoot context={routes} />
    </AppProvider>
  );
}
