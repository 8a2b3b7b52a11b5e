import type { EventSource } from './EventSource';

export interface TransferServerOptions {
  /** The IPv4 address of the one interface to bind. */
  address: string;
  /** A free port is used if this one is taken. */
  preferredPort: number;
  accessCode: string;
  /** Lowercase, without the dot. An `audio/*` type is accepted with any extension. */
  acceptedExtensions: readonly string[];
  /** An existing directory for uploads. */
  temporaryDirectory: string;
  /** Free space that uploads must leave unused. */
  reservedBytes: number;
}

export interface BoundAddress {
  address: string;
  port: number;
}

export type UploadFailureReason =
  | 'notAudio'
  | 'insufficientStorage'
  /** The sender cancelled, disconnected or exceeded the idle timeout. */
  | 'interrupted'
  | 'malformedRequest'
  | 'writeFailed'
  | 'serverStopped';

interface UploadIdentity {
  /** Unique across restarts of the server. */
  uploadId: string;
  name: string;
}

export type TransferEvent =
  | (UploadIdentity & { type: 'uploadProgress'; bytesReceived: number; bytesTotal: number })
  /** The listener now owns the file at `path`, and must call `completeUpload`. */
  | (UploadIdentity & { type: 'uploadDone'; path: string; mimeType: string; sizeBytes: number })
  /** The partial file is already deleted. A refused upload has no earlier event. */
  | (UploadIdentity & { type: 'uploadFailed'; reason: UploadFailureReason })
  /** The server stopped by itself. `stop()` does not cause this event. */
  | { type: 'serverStopped'; reason: 'stopTimeout' | 'socketError' };

export interface TransferServer extends EventSource<TransferEvent> {
  /** Rejects if the server is running or the address cannot be bound. */
  start(options: TransferServerOptions): Promise<BoundAddress>;
  /** Fails the uploads in progress and deletes their files. Does nothing if already stopped. */
  stop(): Promise<void>;
  /** Sends the response of an upload: success, or `errorMessage` for the page to show. */
  completeUpload(uploadId: string, errorMessage: string | null): void;
  /** Stops the running server after `timeoutMs`, even if JavaScript is suspended. Null cancels. */
  setStopTimeout(timeoutMs: number | null): void;
}
