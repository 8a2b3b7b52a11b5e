import type {
  TransferEvent,
  TransferServer,
  TransferServerOptions,
} from '../../src/services/TransferServer';
import { FakeEventSource } from './FakeEventSource';

export class FakeTransferServer extends FakeEventSource<TransferEvent> implements TransferServer {
  /** Null while the server is stopped. */
  options: TransferServerOptions | null = null;
  stopTimeoutMs: number | null = null;
  readonly errorMessageByUploadId = new Map<string, string | null>();

  async start(options: TransferServerOptions) {
    if (this.options) {
      throw new Error('The server is already running');
    }
    this.options = options;
    return { address: options.address, port: options.preferredPort };
  }

  async stop() {
    this.options = null;
    this.stopTimeoutMs = null;
  }

  completeUpload(uploadId: string, errorMessage: string | null) {
    this.errorMessageByUploadId.set(uploadId, errorMessage);
  }

  setStopTimeout(timeoutMs: number | null) {
    this.stopTimeoutMs = timeoutMs;
  }
}
