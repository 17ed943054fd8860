export { redirectSystemPath } from '../screens/root/system-links';
