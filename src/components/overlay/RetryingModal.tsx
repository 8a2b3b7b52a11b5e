import { useEffect, useState, type ReactElement } from 'react';
import { Modal, Platform, type ModalProps } from 'react-native';

const RETRY_INTERVAL_MS = 1000;

/** iOS refuses a modal while a picker or share sheet is open, and React Native does not retry. */
export function RetryingModal(modalProps: Omit<ModalProps, 'onShow'>): ReactElement {
  const [hasBeenShown, setHasBeenShown] = useState(false);
  const [attemptCount, setAttemptCount] = useState(0);
  const needsRetry = Platform.OS === 'ios' && modalProps.visible && !hasBeenShown;

  useEffect(() => {
    if (!needsRetry) {
      return undefined;
    }
    const timer = setInterval(() => setAttemptCount(count => count + 1), RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [needsRetry]);

  return <Modal key={attemptCount} onShow={() => setHasBeenShown(true)} {...modalProps} />;
}
