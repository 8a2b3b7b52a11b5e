import type { ReactElement } from 'react';
import { findRangeAtPosition } from '../../features/bookmarks/ordering';
import { selectBookmarks } from '../../features/bookmarks/slice';
import { loopChanged, selectLoop } from '../../features/playback/slice';
import { useAppDispatch, useAppSelector, usePlaybackPosition } from '../../store/hooks';
import { IconButton } from '../IconButton';

export function LoopButton(): ReactElement {
  const dispatch = useAppDispatch();
  const bookmarks = useAppSelector(selectBookmarks);
  const isLooping = useAppSelector(selectLoop)?.endAction === 'repeat';
  const bookmarkId = usePlaybackPosition(
    positionMs => findRangeAtPosition(bookmarks, positionMs)?.id,
  );
  const canStartLoop = !isLooping && bookmarkId !== undefined;

  return (
    <IconButton
      role="switch"
      aria-checked={isLooping}
      label="Loop range"
      icon="loop"
      tone={isLooping ? 'primaryTonal' : 'plain'}
      disabled={!isLooping && !canStartLoop}
      onPress={() =>
        dispatch(loopChanged(canStartLoop ? { bookmarkId, endAction: 'repeat' } : null))
      }
    />
  );
}
