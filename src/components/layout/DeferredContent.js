import { startTransition, useEffect, useState } from 'react';

/** Mounts `children` after the first frame, so that the top of a long screen is drawn sooner. */
export default function DeferredContent({ children }) {
  const [isMounted, setIsMounted] = useState(false);
  useEffect(() => {
    const frameId = requestAnimationFrame(() =>
      startTransition(() => setIsMounted(true)),
    );
    return () => cancelAnimationFrame(frameId);
  }, []);
  return isMounted ? children : null;
}
