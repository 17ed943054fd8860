import type { ReactElement } from 'react';
import { DesignScreen } from '../../../screens/design/design-screen';
import { ProjectGate } from '../../../screens/shared/project-gate';

export default function Route(): ReactElement {
  return <ProjectGate ofPoints={DesignScreen} />;
}
