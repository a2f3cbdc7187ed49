import { Component } from 'react';

/** Renders `Fallback` with an `onRetry` prop after a descendant throws while rendering. */
export default class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  handleRetry = () => this.setState({ hasError: false });

  render() {
    const { Fallback, children } = this.props;
    return this.state.hasError ? <Fallback onRetry={this.handleRetry} /> : children;
  }
}
