import { ExportScreen } from '../../../screens/export/export-screen';
import { resultRoute } from '../../../screens/shared/project-gate';

export default resultRoute(ExportScreen);
