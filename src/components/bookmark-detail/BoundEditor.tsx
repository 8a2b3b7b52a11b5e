import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import type { BoundName } from '../../features/bookmarks/model';
import { moveBookmarkBound, moveBoundToPlayhead } from '../../features/bookmarks/thunks';
import { selectIsUnplayable } from '../../features/playback/slice';
import { useAppDispatch, useAppSelector, usePlaybackPosition } from '../../store/hooks';
import { radii, spacing } from '../../theme';
import { formatPreciseTimestamp, formatTimestamp } from '../../utils/formatTime';
import { parseTimestamp } from '../../utils/parseTimestamp';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { InputDialog } from '../overlay/InputDialog';
import { PressTarget } from '../PressTarget';

const NUDGE_MS = 1000;
const BOUND_LABELS = { start: 'Start', end: 'End' };

// Android's numeric keyboards have no colon. Its password keyboard has a row of digits.
const TIME_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'visible-password';

interface BoundEditorProps {
  bookmarkId: string;
  boundName: BoundName;
  positionMs: number;
}

export function BoundEditor({ bookmarkId, boundName, positionMs }: BoundEditorProps): ReactElement {
  const dispatch = useAppDispatch();
  const isUnplayable = useAppSelector(selectIsUnplayable);
  const playheadTimestamp = usePlaybackPosition(formatTimestamp);
  const [isTyping, setIsTyping] = useState(false);
  const label = BOUND_LABELS[boundName];
  const timestamp = formatPreciseTimestamp(positionMs);
  const chipProps = { size: 'chip', tone: 'neutral', style: styles.chip } as const;

  function moveToPosition(targetMs: number): void {
    void dispatch(moveBookmarkBound(bookmarkId, boundName, targetMs));
  }

  return (
    <View style={styles.row}>
      <PressTarget
        aria-label={`${label} ${timestamp}`}
        accessibilityHint="Type a time"
        style={styles.time}
        onPress={() => setIsTyping(true)}
      >
        <AppText variant="caption" color="onSurfaceVariant">
          {label}
        </AppText>
        <AppText variant="controlLarge" isTabular>
          {timestamp}
        </AppText>
      </PressTarget>
      <View style={styles.chips}>
        <Button
          {...chipProps}
          label="−1 s"
          aria-label={`${label} 1 second earlier`}
          onPress={() => moveToPosition(positionMs - NUDGE_MS)}
        />
        <Button
          {...chipProps}
          label="+1 s"
          aria-label={`${label} 1 second later`}
          onPress={() => moveToPosition(positionMs + NUDGE_MS)}
        />
        <Button
          {...chipProps}
          label={`Set to ${playheadTimestamp}`}
          aria-label={`Set ${boundName} to the playhead`}
          disabled={isUnplayable}
          onPress={() => void dispatch(moveBoundToPlayhead(bookmarkId, boundName))}
        />
      </View>
      {isTyping && (
        <InputDialog
          title={`${label} time`}
          fieldLabel="Time"
          initialText={timestamp}
          keyboardType={TIME_KEYBOARD_TYPE}
          parseText={parseTimestamp}
          invalidMessage="Enter a time such as 1:05, 1:05.25 or 1:02:03, or seconds such as 65."
          onSave={moveToPosition}
          onClosed={() => setIsTyping(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.xs },
  time: { flexGrow: 1, justifyContent: 'center', borderRadius: radii.badge },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, maxWidth: '100%' },
  chip: { paddingHorizontal: spacing.sm },
});
