import type { ReactNode } from 'react';

import { NotFoundScreen } from '../components/NotFoundScreen';

export default function UnknownRouteScreen(): ReactNode {
  return <NotFoundScreen title="Page not found" detail="That link does not lead anywhere in PlateTale." />;
}
