import { useState, type ReactElement } from 'react';
import { selectSettings } from '../../features/settings/slice';
import { changeSetting } from '../../features/settings/thunks';
import type { NextTrackAction } from '../../services/PlaybackService';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { Sheet } from '../overlay/Sheet';
import { useOverlay } from '../overlay/useOverlay';
import { RadioRow } from '../RadioRow';
import { LinkRow } from '../LinkRow';

const TITLE = 'Headphone double press';

export function HeadphoneSetting(): ReactElement {
  const { nextTrackAction } = useAppSelector(selectSettings);
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <>
      <LinkRow
        title={TITLE}
        description={nextTrackAction === 'bookmark' ? 'Adds a bookmark' : 'Skips forward'}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && <HeadphoneSheet onClosed={() => setIsChoosing(false)} />}
    </>
  );
}

function HeadphoneSheet({ onClosed }: { onClosed: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const { nextTrackAction, skipForwardSec } = useAppSelector(selectSettings);
  const overlay = useOverlay(onClosed);

  function chooseAction(action: NextTrackAction): void {
    void dispatch(changeSetting('nextTrackAction', action));
    overlay.closeOverlay();
  }

  return (
    <Sheet overlay={overlay} title={TITLE} subtitle="Also the next-track button in a car">
      <RadioRow
        title="Skip forward"
        description={`Jumps ahead ${skipForwardSec} seconds`}
        isSelected={nextTrackAction === 'skipForward'}
        onSelect={() => chooseAction('skipForward')}
      />
      <RadioRow
        title="Bookmark"
        description="Marks the moment without unlocking. A short sound confirms it."
        isSelected={nextTrackAction === 'bookmark'}
        onSelect={() => chooseAction('bookmark')}
      />
    </Sheet>
  );
}
