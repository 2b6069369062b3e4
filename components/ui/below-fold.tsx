import { type ReactNode, startTransition, useEffect, useState } from 'react';

/** False for the first frame, then true. */
export function useHasPainted(): boolean {
  const [hasPainted, setHasPainted] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => startTransition(() => setHasPainted(true)));
    return () => cancelAnimationFrame(frame);
  }, []);
  return hasPainted;
}

/** Renders its children one frame late, so that the visible part of a long screen appears sooner. */
export function BelowFold({ children }: { children: ReactNode }) {
  return useHasPainted() ? children : null;
}
