import type { ReactElement } from 'react';
import { RingsScreen } from '../../../screens/rings/rings-screen';
import { ProjectGate } from '../../../screens/shared/project-gate';

export default function Route(): ReactElement {
  return <ProjectGate ofResult={RingsScreen} isWhole />;
}
