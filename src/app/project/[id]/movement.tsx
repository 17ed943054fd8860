import type { ReactElement } from 'react';
import { ChangeScreen } from '../../../screens/change/change-screen';
import { ProjectGate } from '../../../screens/shared/project-gate';

export default function Route(): ReactElement {
  return <ProjectGate ofResult={ChangeScreen} />;
}
