import type { ReactElement } from 'react';
import { deleteAudioFile, renameAudioFile } from '../../features/library/thunks';
import { useAppDispatch } from '../../store/hooks';
import { formatCount } from '../../utils/formatCount';
import { ConfirmDialog } from '../overlay/ConfirmDialog';
import { InputDialog } from '../overlay/InputDialog';
import type { FileAction } from './LibraryRow';

interface FileActionDialogProps {
  action: FileAction;
  onClosed: () => void;
}

export function FileActionDialog({ action, onClosed }: FileActionDialogProps): ReactElement {
  const dispatch = useAppDispatch();
  const { kind, audioFile, bookmarkCount } = action;

  if (kind === 'rename') {
    return (
      <InputDialog
        title="Rename"
        fieldLabel="Title"
        initialText={audioFile.title}
        parseText={text => text.trim() || null}
        invalidMessage="Enter a title."
        onSave={title => void dispatch(renameAudioFile(audioFile.id, title))}
        onClosed={onClosed}
      />
    );
  }
  const consequence =
    bookmarkCount > 0
      ? `and its ${formatCount(bookmarkCount, 'bookmark')} will be deleted, with any notes and voice memos.`
      : 'will be deleted. It has 0 bookmarks.';
  return (
    <ConfirmDialog
      title="Delete this file?"
      message={`“${audioFile.title}” ${consequence} This can't be undone.`}
      confirmLabel="Delete"
      onConfirm={() => void dispatch(deleteAudioFile(audioFile))}
      onClosed={onClosed}
    />
  );
}
