import type { ReceivedFileLocation } from '../services/ReceivedFile';
import { fileStorage } from './fileStorage';
import { convertFileUriToPath } from './fileUri';
import { logger } from './logger';
import { secureRandom } from './secureRandom';

export const retainedCopyDirectory = `${fileStorage.storageDirectory}/inbox`;

/**
 * Moves the copy at `fileUri` out of its iOS inbox. The system can delete it from there after about
 * a minute, and an import that is queued behind a dialog can wait longer than that.
 */
export async function retainInboxCopy(fileUri: string): Promise<ReceivedFileLocation> {
  const inboxPath = convertFileUriToPath(fileUri);
  const retainedPath = `${retainedCopyDirectory}/${secureRandom.generateUuid()}`;
  try {
    await fileStorage.createDirectory(retainedCopyDirectory);
    await fileStorage.moveFile(inboxPath, retainedPath);
    return { kind: 'localCopy', path: retainedPath };
  } catch (error) {
    // A rejection would also discard the other files of the same selection.
    logger.logError('Failed to move a received file out of the system inbox', error);
    return { kind: 'localCopy', path: inboxPath };
  }
}
