import { type ReactNode, startTransition, useEffect, useState } from 'react';

interface Props {
  children: ReactNode;
}

/** Renders content that starts off screen after the first frame, so the screen opens sooner. */
export function Deferred({ children }: Props): ReactNode {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const frameId = requestAnimationFrame(() => startTransition(() => setIsVisible(true)));
    return () => cancelAnimationFrame(frameId);
  }, []);
  return isVisible ? children : null;
}
