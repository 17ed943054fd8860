import type { ReactElement } from 'react';
import { StructureScreen } from '../../../screens/structure/structure-screen';
import { ProjectGate } from '../../../screens/shared/project-gate';

export default function Route(): ReactElement {
  return <ProjectGate screen={StructureScreen} needsResult />;
}
