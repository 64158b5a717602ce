export { UpgradeScreen as default } from '../components/upgrade/upgrade-screen';
