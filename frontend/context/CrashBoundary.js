import { Component } from 'react';

/** Reports a render error, and shows `renderFallback(restart)` until the user restarts. */
export class CrashBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  restartChildren = () => this.setState({ hasCrashed: false });

  render() {
    return this.state.hasCrashed ? this.props.renderFallback(this.restartChildren) : this.props.children;
  }
}
