import type { ReactElement } from 'react';
import { ResultsScreen } from '../../../screens/results/results-screen';
import { resultRoute } from '../../../screens/shared/project-gate';
import { useSceneAhead } from '../../../screens/view/scene-ahead';

const Results = resultRoute(ResultsScreen);

export default function Route(): ReactElement {
  useSceneAhead();
  return <Results />;
}
