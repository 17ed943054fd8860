import { prepare } from '../analysis/compute';
import { fittedOnly } from '../analysis/evaluation';
import { subjectOf } from '../analysis/subject';
import { readDesignAxisInSteps } from '../formats/reading/read-design-axis';
import type { AxisRead } from '../formats/reading/reading';
import { AXIS_ORDER_QUESTION } from '../presentation/input';
import { axisLoaded, WORK } from '../presentation/words/work';
import { swapPlan } from '../project/axis-order';
import { convertAxis } from '../project/convert';
import { changeDesign, type Scope } from '../project/edit-objects';
import type { AxisStation, Project } from '../project/project';
import { ask } from './feedback';
import { assumptionsOf } from './point-text';
import { updateWithUndo } from './project-actions';
import { pickAndRead } from './read-with-questions';
import { workOnProject } from './result-actions';

export async function loadDesignAxis(project: Project, scope: Scope): Promise<void> {
  const reading = await pickAndRead<AxisRead>(
    WORK.readingAxis,
    readDesignAxisInSteps,
    assumptionsOf(project),
  );
  if (!reading) return;
  const axis = convertAxis(reading.stations, reading.unit ?? project.unit, project.unit);

  const axisStatesOrder = reading.axisOrder !== null;
  const meetsRings = (compared: Project): boolean =>
    fittedOnly(subjectOf(compared, scope)?.rings ?? []).some(({ design }) => design.axis);
  const compare = (stations: readonly AxisStation[]): Promise<Project | null> =>
    workOnProject(WORK.comparing, (latest) =>
      prepare(changeDesign(latest, scope, { axis: stations, axisStatesOrder })),
    );

  let compared = await compare(axis);
  if (compared && !axisStatesOrder && !meetsRings(compared)) {
    const swapped = axis.map(swapPlan);
    const withSwapped = await compare(swapped);
    const order = withSwapped && (meetsRings(withSwapped) ? await ask(AXIS_ORDER_QUESTION) : 'keep');
    // Compared again, as the project may have been edited meanwhile.
    compared = order && (await compare(order === 'swap' ? swapped : axis));
  }
  if (compared?.id === project.id)
    updateWithUndo(axisLoaded(axis.length, reading, project.unit), () => compared);
}
