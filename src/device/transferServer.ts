import { Mutex } from 'async-mutex';

import { nativeTransferServer } from '../../modules/transfer-server';
import { pageHtml } from '../../transfer-page/generated/pageHtml';
import type { TransferEvent, TransferServer } from '../services/TransferServer';

const listeners = new Set<(event: TransferEvent) => void>();

// The native stop runs on a worker thread, and a later start must not overtake it.
const lifecycleMutex = new Mutex();

function emitEvent(event: TransferEvent): void {
  listeners.forEach(listener => listener(event));
}

export const transferServer: TransferServer = {
  start: options =>
    lifecycleMutex.runExclusive(() => {
      const port = nativeTransferServer.start(
        { ...options, acceptedExtensions: [...options.acceptedExtensions], pageHtml },
        {
          onUploadProgress: event => emitEvent({ type: 'uploadProgress', ...event }),
          onUploadDone: event => emitEvent({ type: 'uploadDone', ...event }),
          onUploadFailed: event => emitEvent({ type: 'uploadFailed', ...event }),
          onServerStopped: event => emitEvent({ type: 'serverStopped', ...event }),
        },
      );
      return { address: options.address, port };
    }),
  stop: () => lifecycleMutex.runExclusive(() => nativeTransferServer.stop()),
  completeUpload: (uploadId, errorMessage) =>
    nativeTransferServer.completeUpload(uploadId, errorMessage ?? undefined),
  setStopTimeout: timeoutMs => nativeTransferServer.setStopTimeout(timeoutMs ?? undefined),
  subscribe: listener => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
