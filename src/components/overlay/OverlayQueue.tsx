import { Mutex } from 'async-mutex';
import { createContext, use, useState, type ReactElement, type ReactNode } from 'react';

const OverlayMutexContext = createContext<Mutex | null>(null);

/** iOS drops a modal that opens while another is on screen, so overlays open one at a time. */
export function OverlayQueue({ children }: { children: ReactNode }): ReactElement {
  const [mutex] = useState(() => new Mutex());
  return <OverlayMutexContext value={mutex}>{children}</OverlayMutexContext>;
}

export function useOverlayMutex(): Mutex {
  const mutex = use(OverlayMutexContext);
  if (mutex === null) {
    throw new Error('useOverlayMutex requires an OverlayQueue ancestor');
  }
  return mutex;
}
