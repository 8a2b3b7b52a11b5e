import type { NetworkInterface } from '../../services/LocalNetwork';
import type { UploadFailureReason } from '../../services/TransferServer';
import { padNumber } from '../../utils/formatTime';
import { extrapolateRemainingMs } from '../../utils/uploadProgress';

export const DEFAULT_PORT = 8080;
export const BACKGROUND_TIMEOUT_MS = 5 * 60_000;

const ACCESS_CODE_DIGIT_COUNT = 6;

export type TransferState = 'stopped' | 'starting' | 'running' | 'noWifi' | 'error';

export interface ReceivingUpload {
  state: 'receiving';
  bytesReceived: number;
  bytesTotal: number;
  startedAtMs: number;
  updatedAtMs: number;
}

export type Upload = { uploadId: string; name: string } & (
  | ReceivingUpload
  | { state: 'importing' | 'done' | 'skipped' }
  | { state: 'failed'; message: string }
);

export const SKIPPED_MESSAGE = 'Skipped, already in your library';

export const UPLOAD_FAILURE_MESSAGES: Record<UploadFailureReason, string> = {
  notAudio: "This isn't an audio file",
  insufficientStorage: 'Not enough storage on this phone',
  interrupted: 'The transfer was interrupted. Send the file again.',
  malformedRequest: "The file didn't arrive whole. Send it again.",
  writeFailed: "The file couldn't be saved. Free up some storage and send it again.",
  serverStopped: 'Stopped before the file arrived',
};

export function findWifiAddress(interfaces: readonly NetworkInterface[]): string | null {
  return interfaces.find(({ transport }) => transport === 'wifi')?.ipv4Address ?? null;
}

export function createAccessCode(randomUint32: number): string {
  return padNumber(randomUint32 % 10 ** ACCESS_CODE_DIGIT_COUNT, ACCESS_CODE_DIGIT_COUNT);
}

export function estimateRemainingMs(upload: ReceivingUpload): number | null {
  const { bytesReceived, bytesTotal, startedAtMs, updatedAtMs } = upload;
  const elapsedMs = updatedAtMs - startedAtMs;
  return extrapolateRemainingMs(elapsedMs, bytesReceived, bytesTotal - bytesReceived);
}
