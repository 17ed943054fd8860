import { ViewScreen } from '../../../screens/view/view-screen';
import { resultRoute } from '../../../screens/shared/project-gate';

export default resultRoute(ViewScreen);
