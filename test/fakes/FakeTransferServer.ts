import type {
  TransferEvent,
  TransferServer,
  TransferServerOptions,
} from '../../src/services/TransferServer';
import { FakeEventSource } from './FakeEventSource';

const FREE_PORT = 49_152;

export class FakeTransferServer extends FakeEventSource<TransferEvent> implements TransferServer {
  /** Null while the server is stopped. */
  options: TransferServerOptions | null = null;
  stopTimeoutMs: number | null = null;
  /** Ports that another app has bound. */
  readonly takenPorts = new Set<number>();
  readonly errorMessageByUploadId = new Map<string, string | null>();
  private readonly receivingNameByUploadId = new Map<string, string>();

  override emitEvent(event: TransferEvent) {
    if (event.type === 'uploadProgress') {
      this.receivingNameByUploadId.set(event.uploadId, event.name);
    } else if (event.type !== 'serverStopped') {
      this.receivingNameByUploadId.delete(event.uploadId);
    }
    super.emitEvent(event);
  }

  /** Stops without a call to `stop`, as the native server does. */
  async stopWithReason(reason: 'stopTimeout' | 'socketError') {
    await this.stop();
    this.emitEvent({ type: 'serverStopped', reason });
  }

  async start(options: TransferServerOptions) {
    if (this.options) {
      throw new Error('The server is already running');
    }
    this.options = options;
    const { address, preferredPort } = options;
    return { address, port: this.takenPorts.has(preferredPort) ? FREE_PORT : preferredPort };
  }

  async stop() {
    this.options = null;
    this.stopTimeoutMs = null;
    for (const [uploadId, name] of this.receivingNameByUploadId) {
      this.emitEvent({ type: 'uploadFailed', uploadId, name, reason: 'serverStopped' });
    }
  }

  completeUpload(uploadId: string, errorMessage: string | null) {
    this.errorMessageByUploadId.set(uploadId, errorMessage);
  }

  setStopTimeout(timeoutMs: number | null) {
    this.stopTimeoutMs = timeoutMs;
  }
}
