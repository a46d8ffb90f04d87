import { startTransition, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';

/** Mounts `children` after the current frame, so that content below the fold does not delay the content above. */
export function AfterPaint({ children }: PropsWithChildren): ReactNode {
  const [isMounted, setIsMounted] = useState(false);
  useEffect(() => {
    const frameId = requestAnimationFrame(() => startTransition(() => setIsMounted(true)));
    return () => cancelAnimationFrame(frameId);
  }, []);
  return isMounted ? children : null;
}
