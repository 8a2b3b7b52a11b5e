import { createAudioContent } from './fakes/FakeAudioAnalyzer';
import type { TestApp } from './launchApp';

// Each upload's id is its file name.

export function reportUploadProgress(app: TestApp, name: string, bytesReceived = 50_000_000) {
  app.transferServer.emitEvent({
    type: 'uploadProgress',
    uploadId: name,
    name,
    bytesReceived,
    bytesTotal: 100_000_000,
  });
}

/** Writes the file where the running server would, and reports it. */
export function finishUpload(
  { fileStorage, transferServer }: TestApp,
  name: string,
  content: string | Uint8Array = createAudioContent(600_000),
) {
  const path = `${transferServer.options?.temporaryDirectory}/${name}.upload`;
  fileStorage.addNewFile(path, content);
  transferServer.emitEvent({
    type: 'uploadDone',
    uploadId: name,
    name,
    path,
    mimeType: 'application/octet-stream',
    sizeBytes: content.length,
  });
}
