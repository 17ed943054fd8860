import type { ReactElement } from 'react';
import { CylinderScreen } from '../../../screens/cylinder/cylinder-screen';
import { ProjectGate } from '../../../screens/shared/project-gate';

export default function Route(): ReactElement {
  return <ProjectGate screen={CylinderScreen} needsResult />;
}
