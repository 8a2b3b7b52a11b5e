import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { IMPORT_FAILURE_MESSAGES } from '../../features/import/model';
import {
  duplicateAnswered,
  selectImportSummary,
  selectNextDuplicateQuestion,
  summaryDismissed,
  type DuplicateAnswer,
  type DuplicateQuestion,
  type ImportSummary,
} from '../../features/import/slice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { formatCount } from '../../utils/formatCount';
import { AppText } from '../AppText';
import { Dialog } from '../overlay/Dialog';
import { useOverlay } from '../overlay/useOverlay';

/** Shown over any screen, because a file can arrive at any time. */
export function ImportDialogs(): ReactElement {
  const question = useAppSelector(selectNextDuplicateQuestion);
  const summary = useAppSelector(selectImportSummary);
  return (
    <>
      {question && <DuplicateDialog key={question.audioFileId} {...question} />}
      {summary && <SummaryDialog {...summary} />}
    </>
  );
}

function DuplicateDialog({ audioFileId, fileName }: DuplicateQuestion): ReactElement {
  const dispatch = useAppDispatch();
  const answerRef = useRef<DuplicateAnswer>('skip');
  const overlay = useOverlay(() =>
    dispatch(duplicateAnswered({ audioFileId, answer: answerRef.current })),
  );

  function keepBothFiles(): void {
    answerRef.current = 'keepBoth';
    overlay.closeOverlay();
  }

  return (
    <Dialog
      overlay={overlay}
      title="Already in your library"
      message={`You've already imported a file named “${fileName}” of the same size. Its bookmarks stay as they are.`}
      dismissLabel="Skip"
      action={{ label: 'Keep both', onPress: keepBothFiles }}
    />
  );
}

function SummaryDialog({ importedCount, failures }: ImportSummary): ReactElement {
  const dispatch = useAppDispatch();
  const overlay = useOverlay(() => dispatch(summaryDismissed()));
  return (
    <Dialog
      overlay={overlay}
      title={`${formatCount(failures.length, 'file')} not imported`}
      message={
        importedCount > 0
          ? `${formatCount(importedCount, 'other file')} added to your library.`
          : undefined
      }
      dismissLabel="OK"
    >
      {failures.map(({ fileName, reason }, failureIndex) => (
        <View key={failureIndex} accessible>
          <AppText variant="label" numberOfLines={2}>
            {fileName}
          </AppText>
          <AppText variant="secondary" color="error">
            {IMPORT_FAILURE_MESSAGES[reason]}
          </AppText>
        </View>
      ))}
      {failures.some(failure => failure.reason === 'unplayable') && (
        <AppText variant="secondary" color="onSurfaceVariant">
          If a file plays elsewhere, convert it to MP3, M4A or WAV and import it again.
        </AppText>
      )}
    </Dialog>
  );
}
