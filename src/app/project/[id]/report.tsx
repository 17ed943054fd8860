import type { ReactElement } from 'react';
import { ReportScreen } from '../../../screens/export/report-screen';
import { ProjectGate } from '../../../screens/shared/project-gate';

export default function Route(): ReactElement {
  return <ProjectGate ofResult={ReportScreen} />;
}
