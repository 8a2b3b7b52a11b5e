import type { FileStorage } from '../../src/services/FileStorage';
import type { TransferEvent } from '../../src/services/TransferServer';
import hearingUrl from '../sample-library/audio/hearing.mp3?url';
import type { UploadScript } from '../services/transferServer';

const AUDIOBOOK_BYTES = 956e6;
const BYTES_PER_STEP = 4e6;
const STEP_INTERVAL_MS = 200;

/** A refused file, a small file, then a large one that takes some seconds. */
export function createUploadScript(fileStorage: FileStorage): UploadScript {
  return async function* generateEvents(temporaryDirectory) {
    async function createDoneEvent(uploadId: string, name: string): Promise<TransferEvent> {
      const path = `${temporaryDirectory}/${uploadId}`;
      await fileStorage.copyExternalFile(hearingUrl, path);
      const sizeBytes = await fileStorage.getFileSizeBytes(path);
      return { type: 'uploadDone', uploadId, name, path, mimeType: 'audio/mpeg', sizeBytes };
    }

    yield {
      type: 'uploadFailed',
      uploadId: crypto.randomUUID(),
      name: 'Agenda.pdf',
      reason: 'notAudio',
    };
    yield createDoneEvent(crypto.randomUUID(), 'Council hearing, day 3.mp3');

    const audiobook = { uploadId: crypto.randomUUID(), name: 'Long audiobook.m4b' };
    for (
      let bytesReceived = 560e6;
      bytesReceived < AUDIOBOOK_BYTES;
      bytesReceived += BYTES_PER_STEP
    ) {
      yield { type: 'uploadProgress', ...audiobook, bytesReceived, bytesTotal: AUDIOBOOK_BYTES };
      await new Promise(resolve => setTimeout(resolve, STEP_INTERVAL_MS));
    }
    yield createDoneEvent(audiobook.uploadId, audiobook.name);
  };
}
