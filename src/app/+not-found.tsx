export { NotFoundScreen as default } from '../screens/root/error-screens';
