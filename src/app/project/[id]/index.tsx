import type { ReactElement } from 'react';
import { InputScreen } from '../../../screens/input/input-screen';
import { ProjectGate } from '../../../screens/shared/project-gate';

export default function Route(): ReactElement {
  return <ProjectGate ofPoints={InputScreen} />;
}
