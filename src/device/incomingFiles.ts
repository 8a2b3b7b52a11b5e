import { Platform } from 'react-native';

import { incomingFilesModule, type IncomingFile } from '../../modules/incoming-files';
import type { Unsubscribe } from '../services/EventSource';
import type { IncomingFiles } from '../services/IncomingFiles';
import type { ReceivedFile } from '../services/ReceivedFile';
import { retainedCopyDirectory, retainInboxCopy } from './inboxCopies';

async function receiveIncomingFile(file: IncomingFile): Promise<ReceivedFile> {
  const { uri, isInboxCopy, name = null, mimeType = null, sizeBytes = null } = file;
  return {
    location: isInboxCopy ? await retainInboxCopy(uri) : { kind: 'external', uri },
    name,
    mimeType,
    sizeBytes,
  };
}

export const incomingFiles: IncomingFiles = {
  inboxDirectories:
    Platform.OS === 'ios' ? [...incomingFilesModule.inboxDirectories, retainedCopyDirectory] : [],

  async takeQueuedFiles(): Promise<ReceivedFile[]> {
    const queuedFiles = await incomingFilesModule.takeQueuedFiles();
    return Promise.all(queuedFiles.map(receiveIncomingFile));
  },

  subscribe(listener): Unsubscribe {
    const subscription = incomingFilesModule.addListener('onFilesQueued', () => listener());
    return () => subscription.remove();
  },
};
