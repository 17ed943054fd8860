import { StakeScreen } from '../../../screens/stake/stake-screen';
import { resultRoute } from '../../../screens/shared/project-gate';

export default resultRoute(StakeScreen);
