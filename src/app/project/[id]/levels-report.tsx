import { LevelsReportScreen } from '../../../screens/export/report-screen';
import { projectRoute } from '../../../screens/shared/project-gate';

export default projectRoute(LevelsReportScreen);
