import { Component } from 'react';

import { FailureScreen } from './FailureScreen';

/** Replaces a screen that fails to render, which would otherwise close the app. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <FailureScreen
        title="Something went wrong"
        message="Everything you saved is safe on this phone."
        onRetry={() => this.setState({ hasError: false })}
      />
    );
  }
}
