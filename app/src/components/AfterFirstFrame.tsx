import { type ReactNode, startTransition, useEffect, useState } from 'react';

/** Mounts `children` a frame late, so that their work does not hold up the first screen. */
export function AfterFirstFrame({ children }: { children: ReactNode }) {
  const [hasDrawn, setHasDrawn] = useState(false);
  useEffect(() => {
    const frameId = requestAnimationFrame(() =>
      startTransition(() => setHasDrawn(true)),
    );
    return () => cancelAnimationFrame(frameId);
  }, []);
  return hasDrawn && children;
}
