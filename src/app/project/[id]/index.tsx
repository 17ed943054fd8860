import { InputScreen } from '../../../screens/input/input-screen';
import { projectRoute } from '../../../screens/shared/project-gate';

export default projectRoute(InputScreen);
