export { RootErrorBoundary as ErrorBoundary } from '../components/crash/crash-boundary';
export { AppShell as default } from '../components/shell/app-shell';

// A screen opened by a link has the tabs beneath it.
export const unstable_settings = { anchor: '(tabs)' };
