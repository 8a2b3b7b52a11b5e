import type { ExportFormatName } from '../../src/features/export/formats';
import type { ExportScope } from '../../src/features/export/model';
import { prepareExport, shareExportedFile } from '../../src/features/export/thunks';
import { selectEntriesMatchingTitle } from '../../src/features/search/selectors';
import { searchBookmarks } from '../../src/features/search/thunks';
import type { TestApp } from '../launchApp';
import { readSharedFile } from './readers';

/** Exports as the Export sheet does, and resolves to the shared file. */
export async function shareExport(app: TestApp, scope: ExportScope, formatName: ExportFormatName) {
  const file = await app.dispatch(prepareExport(scope, formatName));
  if (!file) {
    throw new Error('prepareExport failed', { cause: app.logger.errors.at(-1)?.error });
  }
  await app.dispatch(shareExportedFile(file));
  return readSharedFile(app);
}

/** Rejects if the search fails, so that a failure cannot pass as an empty result. */
export async function findBookmarks(app: TestApp, query: string) {
  const result = await app.dispatch(searchBookmarks(query, 50));
  if (!result) {
    throw new Error('searchBookmarks failed', { cause: app.logger.errors.at(-1)?.error });
  }
  return result.matches.map(match => match.bookmark);
}

export function findFileTitles(app: TestApp, query: string) {
  return selectEntriesMatchingTitle(app.getState(), query).map(entry => entry.audioFile.title);
}
