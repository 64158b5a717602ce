export { WorkspaceScreen as default } from '../../components/workspace/workspace-screen';
