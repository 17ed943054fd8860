import type { ReactElement } from 'react';
import { LevelsScreen } from '../../../screens/levels/levels-screen';
import { ProjectGate } from '../../../screens/shared/project-gate';

export default function Route(): ReactElement {
  return <ProjectGate ofPoints={LevelsScreen} />;
}
