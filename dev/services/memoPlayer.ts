import type { MemoPlayer } from '../../src/services/MemoPlayer';
import { getAudioPositionMs, playAudio, releaseAudio } from './audioElement';
import type { PreviewFileStorage } from './fileStorage';

export function createMemoPlayer(fileStorage: PreviewFileStorage): MemoPlayer {
  let currentAudio: HTMLAudioElement | null = null;

  function replaceAudio(audio: HTMLAudioElement | null): void {
    if (currentAudio) {
      currentAudio.ontimeupdate = null;
      releaseAudio(currentAudio);
    }
    currentAudio = audio;
  }

  return {
    async startPlayback(path, listener) {
      const audio = new Audio();
      replaceAudio(audio);
      const blob = await fileStorage.readBlob(path);
      if (audio === currentAudio) {
        audio.src = URL.createObjectURL(blob);
        audio.ontimeupdate = () =>
          listener({ type: 'progress', positionMs: getAudioPositionMs(audio) });
        audio.onended = () => listener({ type: 'ended' });
        await playAudio(audio);
      }
    },
    stopPlayback: async () => replaceAudio(null),
  };
}
