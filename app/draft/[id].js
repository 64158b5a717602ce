export { DraftScreen as default } from '../../components/workspace/draft-screen';
