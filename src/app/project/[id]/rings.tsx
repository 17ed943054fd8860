import { RingsScreen } from '../../../screens/rings/rings-screen';
import { resultRoute } from '../../../screens/shared/project-gate';

export default resultRoute(RingsScreen, { isWhole: true });
