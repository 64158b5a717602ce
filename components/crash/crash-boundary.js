import { Component } from 'react';
import { reportable, scrubUncaughtErrors } from '../../api/device/crash-reports';
import { CrashScreen } from './crash-screen';

scrubUncaughtErrors();

/**
 * Shows the error screen in place of a screen that failed. It must sit inside the store's provider: the editor saves
 * its draft as it unmounts, and the store has to outlive that.
 */
export class CrashBoundary extends Component {
  state = { hasFailed: false, error: null };

  static getDerivedStateFromError = (error) => ({ hasFailed: true, error });

  render() {
    const { hasFailed, error } = this.state;
    if (!hasFailed) return this.props.children;
    return <CrashScreen error={error} onCarryOn={() => this.setState({ hasFailed: false, error: null })} />;
  }
}

/** For a failure in the providers themselves, which is fatal. React reports that without the global error handler. */
export function RootErrorBoundary({ error }) {
  throw reportable(error);
}
