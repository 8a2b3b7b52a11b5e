import type { ReactElement } from 'react';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { IconTile } from '../IconTile';
import { Screen } from '../Screen';

interface FailureScreenProps {
  title: string;
  message: string;
  onRetry: () => void;
}

export function FailureScreen({ title, message, onRetry }: FailureScreenProps): ReactElement {
  return (
    <Screen>
      <EmptyState
        picture={<IconTile icon="warning" tone="error" size={72} />}
        title={title}
        message={message}
      >
        <Button label="Try again" icon="retry" onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}
