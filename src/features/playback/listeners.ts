import type { AppDispatch, RootState, ThunkServices } from '../../store/types';
import { selectLoopRange } from '../bookmarks/slice';
import { selectOpenAudioFile } from '../library/slice';
import { selectSettings } from '../settings/slice';
import { handlePlaybackEvent } from './handlePlaybackEvent';
import { savePosition } from './positionThunks';
import { rateChanged, selectPlaybackRate } from './slice';

export function attachPlaybackListeners(
  dispatch: AppDispatch,
  { appLifecycle, logger, playback, stateObserver }: ThunkServices,
): void {
  playback.subscribe(event => dispatch(handlePlaybackEvent(event)));
  // A paused player sends no events, so nothing else would repeat a save that failed.
  appLifecycle.subscribe(() => void dispatch(savePosition()));

  stateObserver.watchValue(
    state => selectSettings(state).defaultSpeed,
    defaultSpeed => dispatch(rateChanged(defaultSpeed)),
  );

  function syncToPlayer<Value>(
    selectValue: (state: RootState) => Value,
    applyValue: (value: Value) => Promise<void>,
  ): void {
    stateObserver.watchValue(selectValue, value => {
      applyValue(value).catch(error => logger.logError('Configuring the player failed', error));
    });
  }

  syncToPlayer(selectPlaybackRate, rate => playback.setPlaybackRate(rate));
  syncToPlayer(selectLoopRange, range => playback.setLoopRange(range));
  syncToPlayer(selectSettings, async settings => {
    await playback.setSkipIntervals(settings.skipBackSec, settings.skipForwardSec);
    await playback.setNextTrackAction(settings.nextTrackAction);
  });
  syncToPlayer(
    state => selectOpenAudioFile(state)?.title,
    async title => {
      if (title !== undefined) {
        await playback.setTitle(title);
      }
    },
  );
}
