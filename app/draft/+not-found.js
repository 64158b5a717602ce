export { MalformedLink as default } from '../../components/workspace/draft-screen';
