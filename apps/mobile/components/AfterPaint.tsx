import type { PropsWithChildren, ReactNode } from 'react';

import { useHasPainted } from '../hooks/useHasPainted';

/** Mounts `children` after the current frame, so that content below the fold does not delay the content above. */
export function AfterPaint({ children }: PropsWithChildren): ReactNode {
  return useHasPainted() ? children : null;
}
