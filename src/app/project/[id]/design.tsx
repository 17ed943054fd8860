import { DesignScreen } from '../../../screens/design/design-screen';
import { projectRoute } from '../../../screens/shared/project-gate';

export default projectRoute(DesignScreen);
