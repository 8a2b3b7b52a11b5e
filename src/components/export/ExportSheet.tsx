import { useCallback, useState, type ReactElement } from 'react';
import type { ExportFormatName } from '../../features/export/formats';
import type { ExportScope, ExportSummary } from '../../features/export/model';
import { loadExportSummary, prepareExport, shareExportedFile } from '../../features/export/thunks';
import { selectFinishedRunCount } from '../../features/transcription/slice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { formatCount } from '../../utils/formatCount';
import { Button } from '../Button';
import { IconTile } from '../IconTile';
import { LinkRow } from '../LinkRow';
import { ListRow } from '../ListRow';
import { Sheet } from '../overlay/Sheet';
import { useOverlay } from '../overlay/useOverlay';
import { SectionHeading } from '../SectionHeading';
import { Spinner } from '../Spinner';
import { useThunkResult } from '../useThunkResult';
import { EXPORT_OPTIONS, MARKER_FORMAT_NAMES } from './exportOptions';
import { ExportStatus } from './ExportStatus';

interface ExportSheetProps {
  /** Read once, when the sheet opens. */
  scope: ExportScope;
  onClosed: () => void;
}

function formatSummary(summary: ExportSummary | null): string {
  return summary
    ? `${formatCount(summary.bookmarkCount, 'bookmark')} · ${formatCount(summary.memoCount, 'voice memo')}`
    : 'Choose a format';
}

export function ExportSheet({ scope: initialScope, onClosed }: ExportSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const overlay = useOverlay(onClosed);
  const [scope] = useState(initialScope);
  const [isChoosingEditor, setIsChoosingEditor] = useState(false);
  const [preparingFormat, setPreparingFormat] = useState<ExportFormatName | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const loadSummary = useCallback(() => loadExportSummary(scope), [scope]);
  const summary = useThunkResult(loadSummary, { revision: useAppSelector(selectFinishedRunCount) });
  const isDisabled = preparingFormat !== null || summary?.bookmarkCount === 0;

  async function exportFormat(formatName: ExportFormatName): Promise<void> {
    setPreparingFormat(formatName);
    setHasFailed(false);
    const file = await dispatch(prepareExport(scope, formatName));
    if (file) {
      overlay.closeOverlay(() => void dispatch(shareExportedFile(file)));
    } else {
      setPreparingFormat(null);
      setHasFailed(true);
    }
  }

  function renderFormatRow(formatName: ExportFormatName): ReactElement {
    const { title, description, icon, tone } = EXPORT_OPTIONS[formatName];
    const isPreparing = preparingFormat === formatName;
    const enabledDescription = isPreparing ? 'Preparing the file…' : description;
    const lacksMemos = formatName === 'zip' && summary?.memoCount === 0;
    return (
      <ListRow
        key={formatName}
        title={title}
        description={lacksMemos ? 'Record a voice memo to use this' : enabledDescription}
        leading={<IconTile icon={icon} tone={tone} />}
        trailing={isPreparing && <Spinner label="Preparing the file" />}
        disabled={isDisabled || lacksMemos}
        onPress={() => void exportFormat(formatName)}
      />
    );
  }

  if (isChoosingEditor) {
    return (
      <Sheet
        overlay={overlay}
        title="Editor markers"
        subtitle="Choose your editor"
        footer={<Button label="Back" tone="neutral" onPress={() => setIsChoosingEditor(false)} />}
      >
        <ExportStatus summary={summary} hasFailed={hasFailed} />
        {MARKER_FORMAT_NAMES.map(renderFormatRow)}
      </Sheet>
    );
  }
  return (
    <Sheet overlay={overlay} title="Export" subtitle={formatSummary(summary)}>
      <ExportStatus summary={summary} hasFailed={hasFailed} />
      {renderFormatRow('csv')}
      {renderFormatRow('zip')}
      <SectionHeading title="For editing" />
      {/* Markers belong to one timeline, so results from several files have none. */}
      {scope.kind === 'audioFile' && (
        <LinkRow
          title="Editor markers"
          description="Audacity, REAPER, Audition, WebVTT"
          leading={<IconTile icon="audio" tone="neutral" />}
          disabled={isDisabled}
          onPress={() => setIsChoosingEditor(true)}
        />
      )}
      {renderFormatRow('notes')}
    </Sheet>
  );
}
