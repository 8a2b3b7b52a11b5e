import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { importPickedFiles } from '../../features/import/thunks';
import { useAppDispatch } from '../../store/hooks';
import { Callout } from '../Callout';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { Sheet } from '../overlay/Sheet';
import { useOverlay } from '../overlay/useOverlay';

export function ImportSheet({ onClosed }: { onClosed: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const overlay = useOverlay(onClosed);
  return (
    <Sheet overlay={overlay} title="Import">
      <ListRow
        title="From Files"
        description="Choose one or several audio files"
        leading={<IconTile icon="files" tone="primaryTonal" />}
        onPress={() => overlay.closeOverlay(() => void dispatch(importPickedFiles()))}
      />
      <ListRow
        title="Transfer over Wi-Fi"
        description="Send large files from a computer"
        leading={<IconTile icon="wifi" tone="primaryTonal" />}
        onPress={() => overlay.closeOverlay(() => navigation.navigate('Transfer'))}
      />
      <Callout
        icon="export"
        tone="muted"
        message="You can also share audio to Hearmark from any app."
      />
    </Sheet>
  );
}
