import { useState, type ReactElement } from 'react';
import { selectBookmarkMemos } from '../../features/memos/slice';
import { deleteMemo } from '../../features/memos/thunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { Callout } from '../Callout';
import { ConfirmDialog } from '../overlay/ConfirmDialog';
import { SectionHeading } from '../SectionHeading';
import { MemoCard } from './MemoCard';

export function MemoList({ bookmarkId }: { bookmarkId: string }): ReactElement {
  const dispatch = useAppDispatch();
  const memos = useAppSelector(state => selectBookmarkMemos(state, bookmarkId));
  const [memoIdToDelete, setMemoIdToDelete] = useState<string | null>(null);
  const memoToDelete = memos.find(memo => memo.id === memoIdToDelete);

  return (
    <>
      <SectionHeading title="Voice memos" />
      {memos.length === 0 && (
        <Callout
          icon="microphone"
          tone="surface"
          message="No memos yet. Record a thought, and it is transcribed on this phone."
        />
      )}
      {memos.map((memo, memoIndex) => (
        <MemoCard
          key={memo.id}
          memo={memo}
          memoNumber={memoIndex + 1}
          onDelete={() => setMemoIdToDelete(memo.id)}
        />
      ))}
      {memoToDelete && (
        <ConfirmDialog
          title="Delete this memo?"
          message="The recording and its transcript will be deleted. This can't be undone."
          confirmLabel="Delete"
          onConfirm={() => void dispatch(deleteMemo(memoToDelete))}
          onClosed={() => setMemoIdToDelete(null)}
        />
      )}
    </>
  );
}
