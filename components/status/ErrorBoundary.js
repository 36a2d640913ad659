import { Component } from 'react';

import FailureView from './FailureView';

/** After a failed start or render, offers to mount its children again from their initial state. */
class ErrorBoundary extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error };
  }

  clearError = () => this.setState({ error: null });

  render() {
    const { error } = this.state;
    return error ? <FailureView error={error} onRetry={this.clearError} /> : this.props.children;
  }
}

export default ErrorBoundary;
