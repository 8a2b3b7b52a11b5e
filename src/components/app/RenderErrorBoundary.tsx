import { Component, type ReactNode } from 'react';
import { FailureScreen } from './FailureScreen';

interface BoundaryState {
  hasFailed: boolean;
}

export class RenderErrorBoundary extends Component<{ children: ReactNode }, BoundaryState> {
  override state: BoundaryState = { hasFailed: false };

  static getDerivedStateFromError(): BoundaryState {
    return { hasFailed: true };
  }

  override render(): ReactNode {
    return this.state.hasFailed ? (
      <FailureScreen
        title="This screen couldn't be shown"
        message="Your audio, bookmarks and memos are safe. Try again to return to your library."
        onRetry={() => this.setState({ hasFailed: false })}
      />
    ) : (
      this.props.children
    );
  }
}
