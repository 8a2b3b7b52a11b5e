import type { ReactElement } from 'react';
import { Dialog } from './Dialog';
import { useOverlay } from './useOverlay';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onClosed: () => void;
}

/** Asks before an action that cannot be undone. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  onConfirm,
  onClosed,
}: ConfirmDialogProps): ReactElement {
  const overlay = useOverlay(onClosed);
  return (
    <Dialog
      overlay={overlay}
      title={title}
      message={message}
      action={{
        label: confirmLabel,
        tone: 'error',
        onPress: () => overlay.closeOverlay(onConfirm),
      }}
    />
  );
}
