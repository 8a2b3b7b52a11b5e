import { MAX_MEMO_DURATION_MIN, type RecordingStatus } from '../../features/recording/model';
import type { SheetMessageProps } from '../overlay/SheetMessage';

/** The statuses in which the recorder shows a message in place of the timer. */
export const RECORDER_MESSAGES: Partial<Record<RecordingStatus, SheetMessageProps>> = {
  permissionDenied: {
    icon: 'microphoneOff',
    tone: 'neutral',
    title: 'Microphone access is off',
    message:
      'Hearmark needs the microphone to record voice memos, which stay on this phone. Allow it in Settings, then record again.',
  },
  interrupted: {
    icon: 'check',
    tone: 'primaryTonal',
    title: 'Recording interrupted',
    message: 'What you said before the interruption is saved. Record another memo to go on.',
  },
  limitReached: {
    icon: 'check',
    tone: 'primaryTonal',
    title: `Saved at ${MAX_MEMO_DURATION_MIN} minutes`,
    message: "That's the longest a memo can be. Record another memo to go on.",
  },
  lowStorage: {
    icon: 'warning',
    tone: 'error',
    title: 'Not enough storage',
    message: 'Free up some space on this phone, then record again.',
  },
  startFailed: {
    icon: 'microphoneOff',
    tone: 'error',
    title: "Recording didn't start",
    message: 'A call or another app may be using the microphone. Try again when it has finished.',
  },
  nothingRecorded: {
    icon: 'microphoneOff',
    tone: 'error',
    title: 'Nothing was recorded',
    message: 'The recording ended before it had any sound. Record it again.',
  },
  saveFailed: {
    icon: 'warning',
    tone: 'error',
    title: "The memo isn't saved yet",
    message: 'Your recording is still here. Free up some storage, then try again.',
  },
};
