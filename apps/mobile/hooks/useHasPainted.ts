import { startTransition, useEffect, useState } from 'react';

/** Becomes true one frame after `isRendered` does. Work that waits for it cannot delay that frame. */
export function useHasPainted(isRendered = true): boolean {
  const [hasPainted, setHasPainted] = useState(false);
  useEffect(() => {
    if (!isRendered) return undefined;
    const frameId = requestAnimationFrame(() => startTransition(() => setHasPainted(true)));
    return () => cancelAnimationFrame(frameId);
  }, [isRendered]);
  return hasPainted;
}
