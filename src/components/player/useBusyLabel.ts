import { useEffect, useState } from 'react';
import { selectIsSeeking, selectLoadStatus } from '../../features/playback/slice';
import { useAppSelector } from '../../store/hooks';
import type { RootState } from '../../store/types';

// Most loads and seeks finish sooner, and a label for them would only flicker.
const BUSY_LABEL_DELAY_MS = 300;

function selectBusyLabel(state: RootState): string | null {
  if (selectLoadStatus(state) === 'loading') {
    return 'Loading…';
  }
  return selectIsSeeking(state) ? 'Seeking…' : null;
}

export function useBusyLabel(): string | null {
  const busyLabel = useAppSelector(selectBusyLabel);
  const isBusy = busyLabel !== null;
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);

  useEffect(() => {
    if (!isBusy) {
      return undefined;
    }
    const timer = setTimeout(() => setHasDelayElapsed(true), BUSY_LABEL_DELAY_MS);
    return () => {
      clearTimeout(timer);
      setHasDelayElapsed(false);
    };
  }, [isBusy]);

  return hasDelayElapsed ? busyLabel : null;
}
