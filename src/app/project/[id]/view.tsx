import type { ReactElement } from 'react';
import { ViewScreen } from '../../../screens/view/view-screen';
import { ProjectGate } from '../../../screens/shared/project-gate';

export default function Route(): ReactElement {
  return <ProjectGate ofResult={ViewScreen} />;
}
