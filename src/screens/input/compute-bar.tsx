import { useState, type ReactElement } from 'react';
import { fitFailureStatement } from '../../presentation/ring/fit-failures';
import { ANSWER_FIRST, tooFewToCompute } from '../../presentation/input';
import { POINTS } from '../../presentation/words/points';
import { readingOfText } from '../../state/point-text';
import { computeProject, failureOfPoints } from '../../state/result-actions';
import { countIncluded } from '../../project/edit-points';
import type { Project } from '../../project/project';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Note } from '../../ui/group';
import type { ProjectProps } from '../shared/project-gate';
import { openPage } from '../shared/routes';

export function ComputeBar({ project }: ProjectProps): ReactElement {
  const [failed, setFailed] = useState<Project | null>(null);
  const included = countIncluded(project.survey.points);
  const reading = readingOfText(project);
  const obstacle =
    reading?.ok && reading.question ? ANSWER_FIRST : included < 3 ? tooFewToCompute(included) : null;
  const failure = failed?.survey.points === project.survey.points && failureOfPoints(failed);

  async function run(): Promise<void> {
    const computed = await computeProject();
    if (!computed) return;
    if (failureOfPoints(computed)) setFailed(computed);
    else openPage(computed.id, 'results');
  }

  return (
    <>
      {failure && <Banner {...fitFailureStatement(failure)} />}
      {obstacle && <Note>{obstacle}</Note>}
      <Button kind="filled" label={POINTS.compute} disabled={obstacle !== null} onPress={() => void run()} />
    </>
  );
}
