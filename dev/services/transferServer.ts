import type { TransferEvent, TransferServer } from '../../src/services/TransferServer';
import { createEventEmitter } from './eventEmitter';

export type UploadScript = (temporaryDirectory: string) => AsyncIterable<TransferEvent>;

/** Opens no socket, since a browser cannot listen. It emits the events of `script`, if given. */
export function createTransferServer(script?: UploadScript): TransferServer {
  const { subscribe, emitEvent } = createEventEmitter<TransferEvent>();
  let currentRun: { lastEvent?: TransferEvent } | null = null;

  async function runScript(temporaryDirectory: string): Promise<void> {
    const run: NonNullable<typeof currentRun> = {};
    currentRun = run;
    for await (const event of script?.(temporaryDirectory) ?? []) {
      if (run !== currentRun) {
        return;
      }
      run.lastEvent = event;
      emitEvent(event);
    }
  }

  return {
    subscribe,
    async start({ address, preferredPort, temporaryDirectory }) {
      void runScript(temporaryDirectory);
      return { address, port: preferredPort };
    },
    async stop() {
      const lastEvent = currentRun?.lastEvent;
      currentRun = null;
      if (lastEvent?.type === 'uploadProgress') {
        const { uploadId, name } = lastEvent;
        emitEvent({ type: 'uploadFailed', uploadId, name, reason: 'serverStopped' });
      }
    },
    completeUpload() {},
    setStopTimeout() {},
  };
}
