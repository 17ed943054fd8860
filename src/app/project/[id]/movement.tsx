import { ChangeScreen } from '../../../screens/change/change-screen';
import { resultRoute } from '../../../screens/shared/project-gate';

export default resultRoute(ChangeScreen);
