import type { ReactElement } from 'react';
import { ExportScreen } from '../../../screens/export/export-screen';
import { ProjectGate } from '../../../screens/shared/project-gate';

export default function Route(): ReactElement {
  return <ProjectGate ofResult={ExportScreen} />;
}
