import type { ReceivedFile } from '../src/services/ReceivedFile';
import type { FakeServices } from './fakes/createFakeServices';
import { createAudioContent } from './fakes/FakeAudioAnalyzer';

/** Another app's original, as Android delivers it. By default it holds ten minutes of audio. */
export function createExternalFile(
  { fileStorage }: FakeServices,
  name: string,
  content: string | Uint8Array = createAudioContent(600_000),
): ReceivedFile {
  const uri = `content://documents/${fileStorage.externalFiles.size}`;
  fileStorage.externalFiles.set(uri, Buffer.from(content));
  return {
    location: { kind: 'external', uri },
    name,
    mimeType: null,
    sizeBytes: Buffer.from(content).length,
  };
}

/** A copy in the app's inbox, as iOS delivers it. By default it holds ten minutes of audio. */
export function createInboxFile(
  { fileStorage }: FakeServices,
  name: string,
  content: string | Uint8Array = createAudioContent(600_000),
): ReceivedFile {
  const path = `/inbox/${name}`;
  fileStorage.addFile(path, content);
  return {
    location: { kind: 'localCopy', path },
    name,
    mimeType: null,
    sizeBytes: Buffer.from(content).length,
  };
}
