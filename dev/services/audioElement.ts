export const PROGRESS_INTERVAL_MS = 100;

export function getAudioPositionMs(audio: HTMLAudioElement): number {
  return Math.round(audio.currentTime * 1000);
}

export async function playAudio(audio: HTMLAudioElement): Promise<void> {
  try {
    await audio.play();
  } catch (error) {
    // AbortError only means that a pause or an unload came before playback began.
    if (!(error instanceof DOMException && error.name === 'AbortError')) {
      throw error;
    }
  }
}

export function releaseAudio(audio: HTMLAudioElement): void {
  audio.pause();
  URL.revokeObjectURL(audio.src);
  audio.removeAttribute('src');
  audio.load();
}

/** Resolves on the event `type` or when `audio` is released, and rejects on a media error. */
export function waitForAudioEvent(
  audio: HTMLAudioElement,
  type: 'canplay' | 'seeked',
): Promise<void> {
  const listeners = new AbortController();
  const options = { signal: listeners.signal };
  return new Promise<void>((resolve, reject) => {
    audio.addEventListener(type, () => resolve(), options);
    audio.addEventListener('emptied', () => resolve(), options);
    audio.addEventListener('error', () => reject(new Error(audio.error?.message)), options);
  }).finally(() => listeners.abort());
}
