import type { ReactElement } from 'react';
import { asBuiltNote } from '../../presentation/form-facts';
import { verdictOf } from '../../presentation/verdict';
import { saveExport } from '../../state/export-actions';
import { useFormat } from '../../state/hooks';
import { updateProject } from '../../state/project-actions';
import { changeSetOut, flipRing } from '../../project/edit-rings';
import type { FittedRing } from '../../analysis/evaluation';
import type { Project } from '../../project/project';
import { SetOutSection } from '../shared/set-out-section';

export function RingSetOut({
  project,
  result,
}: {
  readonly project: Project;
  readonly result: FittedRing;
}): ReactElement {
  const { ring, fit, setOut, points } = result;
  const format = useFormat(project);
  return (
    <SetOutSection
      project={project}
      fitted={fit}
      upright={fit.uprightAxis !== null}
      setOut={setOut}
      options={ring.setOut}
      points={points}
      designRadius={ring.designRadius ?? project.design.radius}
      note={asBuiltNote(result, project.design)}
      verdict={verdictOf(result, format)}
      onChange={(change, when) => updateProject((current) => changeSetOut(current, ring.key, change), when)}
      onFlip={() => updateProject((current) => flipRing(current, ring.key))}
      onSaveTxt={() => void saveExport('txt', project, ring.key)}
    />
  );
}
