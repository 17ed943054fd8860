import type { ReactElement } from 'react';
import { ResultsScreen } from '../../../screens/results/results-screen';
import { ProjectGate } from '../../../screens/shared/project-gate';
import { useSceneAhead } from '../../../screens/view/scene-ahead';

export default function Route(): ReactElement {
  useSceneAhead();
  return <ProjectGate ofResult={ResultsScreen} />;
}
