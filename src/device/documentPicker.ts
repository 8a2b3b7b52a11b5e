import {
  type DocumentPickerOptions,
  type DocumentPickerResponse,
  errorCodes,
  isErrorWithCode,
  isKnownType,
  pick,
  saveDocuments,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';

import type { DocumentPicker } from '../services/DocumentPicker';
import type { ReceivedFile } from '../services/ReceivedFile';
import { convertPathToFileUri } from './fileUri';
import { retainInboxCopy } from './inboxCopies';

const isIos = Platform.OS === 'ios';

// On Android, `import` mode joins several types into one invalid MIME type.
const MODE_OPTIONS: DocumentPickerOptions = isIos ? { mode: 'import' } : { mode: 'open' };

// The picker disables files of any other type, and storage providers misreport types: an M4B file
// can be listed as MPEG-4 video or as binary data.
const AUDIO_FILE_TYPES = isIos
  ? [types.audio, 'public.mpeg-4']
  : [types.audio, 'video/mp4', 'application/ogg', 'application/octet-stream'];
const ZIP_FILE_TYPES = isIos
  ? [types.zip]
  : [types.zip, 'application/x-zip-compressed', 'application/octet-stream'];

function findFileType(extension: string): string | null {
  const { UTType, mimeType } = isKnownType({ kind: 'extension', value: extension });
  return isIos ? UTType : mimeType;
}

// After a double tap, the second call rejects with IN_PROGRESS while the first picker stays open.
function isCancellation(error: unknown): boolean {
  return (
    isErrorWithCode(error) &&
    (error.code === errorCodes.OPERATION_CANCELED || error.code === errorCodes.IN_PROGRESS)
  );
}

async function receivePickedFile(file: DocumentPickerResponse): Promise<ReceivedFile> {
  return {
    location: isIos ? await retainInboxCopy(file.uri) : { kind: 'external', uri: file.uri },
    name: file.name,
    mimeType: file.type,
    sizeBytes: file.size,
  };
}

async function pickFiles(options: {
  type: string[];
  allowMultiSelection: boolean;
}): Promise<ReceivedFile[]> {
  try {
    const pickedFiles = await pick({ ...MODE_OPTIONS, ...options });
    return await Promise.all(pickedFiles.map(receivePickedFile));
  } catch (error) {
    if (isCancellation(error)) {
      return [];
    }
    throw error;
  }
}

export const documentPicker: DocumentPicker = {
  async pickAudioFiles(extensions): Promise<ReceivedFile[]> {
    const extensionTypes = extensions.flatMap(extension => findFileType(extension) ?? []);
    return pickFiles({ type: [...AUDIO_FILE_TYPES, ...extensionTypes], allowMultiSelection: true });
  },

  async pickZipFile(): Promise<ReceivedFile | null> {
    const [file] = await pickFiles({ type: ZIP_FILE_TYPES, allowMultiSelection: false });
    return file ?? null;
  },

  async saveFileCopy(path, mimeType): Promise<boolean> {
    try {
      const [savedFile] = await saveDocuments({
        sourceUris: [convertPathToFileUri(path)],
        fileName: path.slice(path.lastIndexOf('/') + 1),
        mimeType,
        copy: true,
      });
      // Android resolves even if it could not write the destination.
      if (savedFile.error) {
        throw new Error(`saveDocuments failed: ${savedFile.error}`);
      }
      return true;
    } catch (error) {
      if (isCancellation(error)) {
        return false;
      }
      throw error;
    }
  },
};
