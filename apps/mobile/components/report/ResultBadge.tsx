import type { HistoryTest } from '@platetale/shared';
import type { ReactNode } from 'react';

import { Badge } from '../Badge';

export function ResultBadge({ test }: { test: HistoryTest }): ReactNode {
  return <Badge label={test.result} tone={test.result === 'Passed' ? 'good' : 'bad'} />;
}
