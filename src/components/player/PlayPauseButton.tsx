import type { ReactElement } from 'react';
import { selectIsPlaying } from '../../features/playback/slice';
import { togglePlayback } from '../../features/playback/transportThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { IconButton } from '../IconButton';

export function PlayPauseButton({ size }: { size: number }): ReactElement {
  const dispatch = useAppDispatch();
  const isPlaying = useAppSelector(selectIsPlaying);
  return (
    <IconButton
      label={isPlaying ? 'Pause' : 'Play'}
      icon={isPlaying ? 'pause' : 'play'}
      iconSize={Math.round(size * 0.38)}
      tone="primary"
      style={{ width: size, height: size }}
      onPress={() => void dispatch(togglePlayback())}
    />
  );
}
