import { useState, type ReactElement } from 'react';
import { fitFailureStatement } from '../../presentation/fit-failures';
import { ANSWER_FIRST, tooFewToCompute } from '../../presentation/input';
import { readingOfText } from '../../state/point-text';
import { computeProject } from '../../state/result-actions';
import { countIncluded } from '../../project/edit-points';
import { evaluate } from '../../analysis/evaluate';
import type { Project } from '../../project/project';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Note } from '../../ui/group';
import { openResult } from '../shared/routes';

export function ComputeBar({ project }: { readonly project: Project }): ReactElement {
  const [failed, setFailed] = useState<Project | null>(null);
  const included = countIncluded(project.points);
  const reading = readingOfText(project);
  const obstacle =
    reading?.ok && reading.question ? ANSWER_FIRST : included < 3 ? tooFewToCompute(included) : null;
  const failure =
    failed?.points === project.points ? evaluate(failed).rings.find((ring) => !ring.ok)?.failure : undefined;

  async function run(): Promise<void> {
    const computed = await computeProject();
    if (!computed) return;
    // With an option at fault, Results is where it can be changed.
    const byOption = evaluate(computed).rings.some(
      (ring) => !ring.ok && ring.failure !== 'collinear' && ring.failure !== 'outOfRange',
    );
    if (computed.result || byOption || computed.fitOptions.plane !== 'auto' || computed.rings.length > 1)
      openResult(computed);
    else setFailed(computed);
  }

  return (
    <>
      {failure && <Banner {...fitFailureStatement(failure)} />}
      {obstacle && <Note>{obstacle}</Note>}
      <Button kind="filled" label="Compute" disabled={obstacle !== null} onPress={() => void run()} />
    </>
  );
}
