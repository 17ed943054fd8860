import { ReportScreen } from '../../../screens/export/report-screen';
import { resultRoute } from '../../../screens/shared/project-gate';

export default resultRoute(ReportScreen);
