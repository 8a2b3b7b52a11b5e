import type { AppThunk } from '../../store/types';
import type { AnnotatedBookmark } from '../bookmarks/annotatedBookmarks';
import type { Bookmark } from '../bookmarks/model';
import { saveEditedBookmarks } from '../bookmarks/thunks';
import { selectAudioFile } from '../library/slice';
import { selectBookmarkMemos } from '../memos/slice';
import { noticePosted } from '../notices/slice';
import { reportFailure } from '../notices/thunks';
import { discardPaths } from '../storage/thunks';
import { EXPORT_FORMATS, type ExportFormatName } from './formats';
import { formatClipboardText } from './formats/clipboardText';
import {
  createBaseName,
  getMemoEntryPath,
  type ExportedFile,
  type ExportScope,
  type ExportSummary,
} from './model';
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
  return async (dispatch, _getState, { database, fileStorage, logger, paths, secureRandom }) => {
    // A directory per export, because an app may still be reading an earlier file of this name.
    const outputDirectory = `${paths.exportDirectory}/${secureRandom.generateUuid()}`;
    const { nameSuffix, mimeType, formatText } = EXPORT_FORMATS[formatName];
    try {
      await dispatch(saveEditedBookmarks());
      const rows = await queryExportRows(database, scope);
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

function writeBundle(
  archivePath: string,
  csvText: string,
  rows: readonly AnnotatedBookmark[],
): AppThunk {
  return async (dispatch, _getState, { archiver, fileStorage, paths, secureRandom }) => {
    const stagingDirectory = `${paths.temporaryDirectory}/${secureRandom.generateUuid()}`;
    try {
      await fileStorage.createDirectory(`${stagingDirectory}/memos`);
      await fileStorage.writeTextFile(`${stagingDirectory}/bookmarks.csv`, csvText);
      for (const { bookmark, memos } of rows) {
        for (const [memoIndex, memo] of memos.entries()) {
          const stagedPath = `${stagingDirectory}/${getMemoEntryPath(bookmark.id, memoIndex)}`;
          await fileStorage.copyFile(paths.resolveFileUri(memo.fileUri), stagedPath);
        }
      }
      await archiver.createArchive([stagingDirectory], archivePath);
    } finally {
      await dispatch(discardPaths([stagingDirectory]));
    }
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
