import type {
  LoopRange,
  PlaybackEvent,
  PlaybackEventType,
  PlaybackService,
} from '../../src/services/PlaybackService';
import {
  getAudioPositionMs,
  playAudio,
  PROGRESS_INTERVAL_MS,
  releaseAudio,
  waitForAudioEvent,
} from './audioElement';
import { createEventEmitter } from './eventEmitter';
import type { PreviewFileStorage } from './fileStorage';

const LOOP_CHECK_INTERVAL_MS = 20;

interface LoadedFile {
  audioFileId: string;
  audio: HTMLAudioElement;
  loopRange: LoopRange | null;
}

/** Plays through an audio element. It has no media controls, so their settings do nothing. */
export function createPlayback(fileStorage: PreviewFileStorage): PlaybackService {
  const { subscribe, emitEvent } = createEventEmitter<PlaybackEvent>();
  let loadedFile: LoadedFile | null = null;
  let playbackRate = 1;

  function emitPlaybackEvent(file: LoadedFile, type: PlaybackEventType): void {
    if (file === loadedFile) {
      emitEvent({
        type,
        audioFileId: file.audioFileId,
        positionMs: getAudioPositionMs(file.audio),
      });
    }
  }

  function endLoop(file: LoadedFile): void {
    file.loopRange = null;
    emitPlaybackEvent(file, 'loopEnded');
  }

  function applyLoopRange(file: LoadedFile): void {
    const { audio, loopRange } = file;
    if (!loopRange || (getAudioPositionMs(audio) < loopRange.endMs && !audio.ended)) {
      return;
    }
    if (loopRange.endAction === 'repeat') {
      audio.currentTime = loopRange.startMs / 1000;
      void playAudio(audio);
    } else {
      audio.pause();
      audio.currentTime = loopRange.endMs / 1000;
      endLoop(file);
    }
  }

  // An audio element also pauses at the end of the file, which can be the end of a loop range.
  function handlePause(file: LoadedFile): void {
    if (file.audio.ended) {
      applyLoopRange(file);
    }
    if (file.audio.paused) {
      emitPlaybackEvent(file, file.audio.ended ? 'ended' : 'paused');
    }
  }

  function repeatWhilePlaying(intervalMs: number, callback: (file: LoadedFile) => void): void {
    setInterval(() => {
      if (loadedFile && !loadedFile.audio.paused) {
        callback(loadedFile);
      }
    }, intervalMs);
  }

  function replaceLoadedFile(file: LoadedFile | null): void {
    if (loadedFile) {
      releaseAudio(loadedFile.audio);
    }
    loadedFile = file;
  }

  function applyPlaybackRate(): void {
    if (loadedFile) {
      // Setting `src` resets playbackRate to defaultPlaybackRate. Pitch is preserved by default.
      loadedFile.audio.defaultPlaybackRate = playbackRate;
      loadedFile.audio.playbackRate = playbackRate;
    }
  }

  repeatWhilePlaying(LOOP_CHECK_INTERVAL_MS, applyLoopRange);
  repeatWhilePlaying(PROGRESS_INTERVAL_MS, file => emitPlaybackEvent(file, 'progress'));

  return {
    subscribe,
    async loadAudioFile({ audioFileId, path, positionMs }) {
      const audio = new Audio();
      const file = { audioFileId, audio, loopRange: null };
      replaceLoadedFile(file);
      applyPlaybackRate();
      audio.currentTime = positionMs / 1000;
      audio.onplay = () => emitPlaybackEvent(file, 'playing');
      audio.onpause = () => handlePause(file);

      const blob = await fileStorage.readBlob(path);
      if (file === loadedFile) {
        audio.src = URL.createObjectURL(blob);
        await waitForAudioEvent(audio, 'canplay');
        audio.onseeked = () => emitPlaybackEvent(file, 'seeked');
        audio.onerror = () => emitPlaybackEvent(file, 'error');
      }
    },
    unloadAudioFile: async () => replaceLoadedFile(null),
    async startPlayback() {
      if (loadedFile) {
        await playAudio(loadedFile.audio);
      }
    },
    pausePlayback: async () => loadedFile?.audio.pause(),
    async seekToPosition(positionMs) {
      if (!loadedFile) {
        return;
      }
      const { audio, loopRange } = loadedFile;
      audio.currentTime = positionMs / 1000;
      if (loopRange && (positionMs < loopRange.startMs || positionMs > loopRange.endMs)) {
        endLoop(loadedFile);
      }
      if (audio.seeking) {
        await waitForAudioEvent(audio, 'seeked');
      }
    },
    getPositionMs: async () => (loadedFile ? getAudioPositionMs(loadedFile.audio) : 0),
    async setPlaybackRate(rate) {
      playbackRate = rate;
      applyPlaybackRate();
    },
    async setLoopRange(range) {
      if (loadedFile) {
        loadedFile.loopRange = range;
      }
    },
    async setTitle() {},
    async setSkipIntervals() {},
    async setNextTrackAction() {},
    async playConfirmationSound() {},
  };
}
