import { posix } from 'node:path';
import { setImmediate } from 'node:timers';
import { parse } from 'csv-parse/sync';
import { fromBufferPromise } from 'yauzl';
import type { FakeServices } from '../fakes/createFakeServices';

/** One object per record, keyed by the header. It throws if a record has other columns. */
export function parseCsv(content: string | Buffer) {
  return parse<Record<string, string>>(content, { bom: true, columns: true });
}

/** Resolves to the text of each entry, by path. yauzl shares no code with the fake archiver. */
export async function readZipEntries(content: Buffer) {
  // yauzl schedules each read with the global setImmediate, which is a fake timer in tests.
  const immediateSpy = jest.spyOn(globalThis, 'setImmediate').mockImplementation(setImmediate);
  try {
    const archive = await fromBufferPromise(content, { strictFileNames: true });
    const textByPath: Record<string, string> = {};
    for await (const entry of archive.eachEntry()) {
      const stream = await archive.openReadStreamPromise(entry);
      textByPath[entry.fileName] = Buffer.concat(await stream.toArray()).toString();
    }
    return textByPath;
  } finally {
    immediateSpy.mockRestore();
  }
}

/** The file that the share sheet received last. */
export function readSharedFile({ fileStorage, shareSheet }: FakeServices) {
  const file = shareSheet.sharedFiles.at(-1);
  if (!file) {
    throw new Error('shareFile has not been called');
  }
  const { path, mimeType } = file;
  return { name: posix.basename(path), mimeType, content: fileStorage.readFile(path) };
}
