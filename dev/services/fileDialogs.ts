import type { DocumentPicker } from '../../src/services/DocumentPicker';
import type { ReceivedFile } from '../../src/services/ReceivedFile';
import type { ShareSheet } from '../../src/services/ShareSheet';
import { getBaseName, type PreviewFileStorage } from './fileStorage';

function createReceivedFile(file: File): ReceivedFile {
  return {
    location: { kind: 'external', uri: URL.createObjectURL(file) },
    name: file.name,
    mimeType: file.type || null,
    sizeBytes: file.size,
  };
}

function chooseFiles(options: { accept: string; multiple: boolean }): Promise<ReceivedFile[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    hidden: true,
    ...options,
  });
  // A detached input can be garbage-collected while its chooser is open.
  document.body.append(input);
  return new Promise<ReceivedFile[]>(resolve => {
    input.onchange = () => resolve(Array.from(input.files ?? [], createReceivedFile));
    input.oncancel = () => resolve([]);
    input.click();
  }).finally(() => input.remove());
}

async function downloadFile(
  fileStorage: PreviewFileStorage,
  path: string,
  mimeType: string,
): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([await fileStorage.readBlob(path)], { type: mimeType }));
  link.download = getBaseName(path);
  link.click();
  URL.revokeObjectURL(link.href);
}

export function createDocumentPicker(fileStorage: PreviewFileStorage): DocumentPicker {
  return {
    pickAudioFiles(extensions) {
      const accept = ['audio/*', ...extensions.map(extension => `.${extension}`)].join(',');
      return chooseFiles({ accept, multiple: true });
    },
    async pickZipFile() {
      const [file] = await chooseFiles({ accept: '.zip', multiple: false });
      return file ?? null;
    },
    async saveFileCopy(path, mimeType) {
      await downloadFile(fileStorage, path, mimeType);
      return true;
    },
  };
}

export function createShareSheet(fileStorage: PreviewFileStorage): ShareSheet {
  return { shareFile: (path, mimeType) => downloadFile(fileStorage, path, mimeType) };
}
