import type { ReactElement } from 'react';
import { ResultsScreen } from '../../../screens/results/results-screen';
import { ProjectGate } from '../../../screens/shared/project-gate';

export default function Route(): ReactElement {
  return <ProjectGate ofResult={ResultsScreen} />;
}
