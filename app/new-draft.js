export { NewDraftScreen as default } from '../components/workspace/new-draft-screen';
