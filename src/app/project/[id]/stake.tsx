import type { ReactElement } from 'react';
import { StakeScreen } from '../../../screens/stake/stake-screen';
import { ProjectGate } from '../../../screens/shared/project-gate';

export default function Route(): ReactElement {
  return <ProjectGate ofResult={StakeScreen} />;
}
