export { startAtLaunchShortcut as redirectSystemPath } from '../components/workspace/use-shortcuts';
