import { Mutex } from 'async-mutex';
import { type AudioSet, createSound } from 'react-native-nitro-sound';

import type { MemoRecorder } from '../services/MemoRecorder';
import { createRecordingProgress } from './recordingProgress';

type Sound = ReturnType<typeof createSound>;

// 44.1 kHz mono AAC. Numeric options can arrive corrupted in iOS release builds; presets cannot.
const AUDIO_SETTINGS: AudioSet = { AudioQuality: 'medium' };
const IS_METERING_ENABLED = true;
const PROGRESS_INTERVAL_SEC = 0.1;

export function createMemoRecorder(): MemoRecorder {
  // A stop that overlaps a start would find no native recorder, and leave the microphone on.
  const mutex = new Mutex();
  let activeRecorder: Sound | null = null;

  async function releaseActiveRecorder(): Promise<void> {
    const recorder = activeRecorder;
    if (recorder === null) {
      return;
    }
    activeRecorder = null;
    try {
      await recorder.stopRecorder();
    } finally {
      recorder.removeRecordBackListener();
    }
  }

  return {
    startRecording(path, onProgress): Promise<void> {
      return mutex.runExclusive(async () => {
        if (activeRecorder !== null) {
          throw new Error('startRecording was called while a recording is in progress');
        }
        // An instance keeps state from its previous recording, so each memo gets a new one.
        const recorder = createSound();
        activeRecorder = recorder;
        recorder.setSubscriptionDuration(PROGRESS_INTERVAL_SEC);
        recorder.addRecordBackListener(({ currentPosition, currentMetering }) => {
          if (recorder === activeRecorder) {
            onProgress(createRecordingProgress(currentPosition, currentMetering));
          }
        });
        try {
          await recorder.startRecorder(path, AUDIO_SETTINGS, IS_METERING_ENABLED);
        } catch (error) {
          await releaseActiveRecorder();
          throw error;
        }
      });
    },

    stopRecording(): Promise<void> {
      return mutex.runExclusive(releaseActiveRecorder);
    },
  };
}
