import { LevelsScreen } from '../../../screens/levels/levels-screen';
import { projectRoute } from '../../../screens/shared/project-gate';

export default projectRoute(LevelsScreen);
