import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { RecoveryScreen } from './RecoveryScreen';

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  override state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <RecoveryScreen
        title="Something went wrong"
        message="Everything you saved is safe. Try again to return to your journal."
        onRetry={() => this.setState({ hasError: false })}
      />
    );
  }
}
