import type { AppThunk } from '../../store/types';
import type { AnnotatedBookmark } from '../bookmarks/annotatedBookmarks';
import type { Bookmark } from '../bookmarks/model';
import { selectUnsavedBookmarks } from '../bookmarks/slice';
import { saveEditedBookmarks } from '../bookmarks/thunks';
import { selectAudioFile } from '../library/slice';
import { selectBookmarkMemos } from '../memos/slice';
import { noticePosted } from '../notices/slice';
import { reportFailure } from '../notices/thunks';
import { discardPaths } from '../storage/thunks';
import { writeBundle } from './bundleThunks';
import { createBaseName } from './fileName';
import { EXPORT_FORMATS, type ExportFormatName } from './formats';
import { formatClipboardText } from './formats/clipboardText';
import type { ExportedFile, ExportScope, ExportSummary } from './model';
import { queryExportRows, queryExportSummary } from './repository';

export function loadExportSummary(scope: ExportScope): AppThunk<Promise<ExportSummary | null>> {
  return async (_dispatch, _getState, { database, logger }) => {
    try {
      return await queryExportSummary(database, scope);
    } catch (error) {
      logger.logError(`queryExportSummary failed for scope ${scope.kind}`, error);
      return null;
    }
  };
}

/** Writes the file for the share sheet. After a failure it leaves nothing and resolves to null. */
export function prepareExport(
  scope: ExportScope,
  formatName: ExportFormatName,
): AppThunk<Promise<ExportedFile | null>> {
  return async (dispatch, _getState, { fileStorage, logger, paths, secureRandom }) => {
    // A directory per export, because an app may still be reading an earlier file of this name.
    const outputDirectory = `${paths.exportDirectory}/${secureRandom.generateUuid()}`;
    const { nameSuffix, mimeType, formatText } = EXPORT_FORMATS[formatName];
    try {
      const rows = await dispatch(loadExportRows(scope));
      const title =
        scope.kind === 'search' ? `Search - ${scope.query}` : (rows[0]?.fileTitle ?? '');
      const path = `${outputDirectory}/${createBaseName(title)}${nameSuffix}`;
      await fileStorage.createDirectory(outputDirectory);
      if (formatName === 'zip') {
        await dispatch(writeBundle(path, formatText(rows), rows));
      } else {
        await fileStorage.writeTextFile(path, formatText(rows));
      }
      return { path, mimeType };
    } catch (error) {
      logger.logError(`prepareExport failed for format ${formatName}`, error);
      await dispatch(discardPaths([outputDirectory]));
      return null;
    }
  };
}

/** Rejects if an edit cannot be saved, because the export would hold the text from before it. */
function loadExportRows(scope: ExportScope): AppThunk<Promise<AnnotatedBookmark[]>> {
  return async (dispatch, getState, { database }) => {
    await dispatch(saveEditedBookmarks());
    const unsavedIds = new Set(selectUnsavedBookmarks(getState()).map(bookmark => bookmark.id));
    const rows = await queryExportRows(database, scope);
    const staleRow = rows.find(row => unsavedIds.has(row.bookmark.id));
    if (staleRow) {
      throw new Error(`Bookmark ${staleRow.bookmark.id} has an unsaved edit`);
    }
    return rows;
  };
}

export function shareExportedFile({ path, mimeType }: ExportedFile): AppThunk {
  return async (dispatch, _getState, { shareSheet }) => {
    try {
      await shareSheet.shareFile(path, mimeType);
    } catch (error) {
      dispatch(reportFailure("The file wasn't shared. Try again.", error));
    }
  };
}

export function copyBookmark(bookmark: Bookmark): AppThunk {
  return async (dispatch, getState, { clipboard }) => {
    const fileTitle = selectAudioFile(getState(), bookmark.audioFileId)?.title ?? '';
    const memos = selectBookmarkMemos(getState(), bookmark.id);
    try {
      await clipboard.copyText(formatClipboardText({ fileTitle, bookmark, memos }));
      dispatch(noticePosted({ kind: 'info', message: 'Bookmark copied' }));
    } catch (error) {
      dispatch(reportFailure("The bookmark wasn't copied. Try again.", error));
    }
  };
}
