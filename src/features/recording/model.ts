import { clampNumber } from '../../utils/clampNumber';

export const MAX_MEMO_DURATION_MIN = 30;
export const MAX_MEMO_DURATION_MS = MAX_MEMO_DURATION_MIN * 60_000;
export const METER_BAR_COUNT = 44;

const METER_FLOOR_DB = -60;

/** Why a recording stopped, which is also its status once it is saved. */
export type StopCause = 'finished' | 'interrupted' | 'limitReached';

export type RecordingStatus =
  | 'requestingPermission'
  | 'starting'
  | 'recording'
  | 'saving'
  | StopCause
  | 'permissionDenied'
  | 'lowStorage'
  | 'startFailed'
  | 'nothingRecorded'
  /** The recording is kept, so that saving can be tried again. */
  | 'saveFailed';

export interface RecordingSession {
  memoId: string;
  bookmarkId: string;
  status: RecordingStatus;
}

/** Converts decibels to a bar level from 0 to 255. Squaring keeps room noise near the floor. */
export function convertToMeterLevel(levelDb: number): number {
  return Math.round(255 * clampNumber(1 - levelDb / METER_FLOOR_DB, 0, 1) ** 2);
}
