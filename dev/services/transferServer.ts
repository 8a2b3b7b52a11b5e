import type { TransferEvent, TransferServer } from '../../src/services/TransferServer';
import { createEventEmitter } from './eventEmitter';

/** Opens no socket, since a browser cannot listen for connections. */
export function createTransferServer(): TransferServer {
  const { subscribe } = createEventEmitter<TransferEvent>();
  let isRunning = false;

  return {
    subscribe,
    async start({ address, preferredPort }) {
      if (isRunning) {
        throw new Error('The transfer server is already running');
      }
      isRunning = true;
      return { address, port: preferredPort };
    },
    async stop() {
      isRunning = false;
    },
    completeUpload() {},
    setStopTimeout() {},
  };
}
