import * as SplashScreen from 'expo-splash-screen';
import { Component } from 'react';

import { ErrorState } from './ErrorState';

export class ErrorBoundary extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error };
  }

  // An error in the first render precedes the navigator, which normally hides the splash screen.
  componentDidCatch() {
    SplashScreen.hide();
  }

  render() {
    const { error } = this.state;
    if (!error) return this.props.children;
    return <ErrorState error={error} onRetry={() => this.setState({ error: null })} />;
  }
}
