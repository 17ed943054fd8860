import { countOf } from '../presentation/format';
import { AXIS_ORDER_QUESTION, convertedNote } from '../presentation/input';
import { choiceLabel, questionStatement, readFailureStatement } from '../presentation/reading';
import { readDesignAxisInSteps } from '../formats/reading/read-design-axis';
import { prepare } from '../analysis/compute';
import { scaleStation, swapPlan } from '../project/convert';
import { compareWithDesign } from '../analysis/design-comparison';
import { evaluate, fittedOnly } from '../analysis/evaluate';
import { countIssues } from '../project/line-issues';
import type { AxisStation, Design, Project } from '../project/project';
import { conversionFactor } from '../project/units';
import { ask, tell } from './feedback';
import { pickBytes } from './import-actions';
import { withProgress } from './long-work';
import { assumptionsOf } from './point-text';
import { updateWithUndo } from './project-actions';
import { workOnProject } from './result-actions';

export const withDesign =
  (change: Partial<Design>) =>
  (project: Project): Project => ({ ...project, design: { ...project.design, ...change } });

const axisMeetsRings = (project: Project): boolean =>
  fittedOnly(evaluate(project).rings).some((ring) => compareWithDesign(ring, project.design).axis);

export async function loadDesignAxis(project: Project): Promise<void> {
  const file = await pickBytes();
  if (!file) return;
  let options = assumptionsOf(project);
  const read = () => withProgress('Reading the axis', readDesignAxisInSteps(file.bytes, options));
  let reading = await read();
  while (reading?.ok && reading.question) {
    const { choices } = reading.question;
    const chosen = await ask({
      ...questionStatement(reading.question),
      choices: choices.map((choice, i) => ({ key: String(i), label: choiceLabel(choice) })),
    });
    if (chosen === null) return;
    options = { ...options, ...choices[Number(chosen)].options };
    reading = await read();
  }
  if (!reading) return;
  if (!reading.ok) return tell(readFailureStatement(reading.failure));
  const unit = reading.unit ?? project.unit;
  const axis = reading.stations.map((station) => scaleStation(station, conversionFactor(unit, project.unit)));
  const statesOrder = reading.axisOrder !== null;
  const skipped = countIssues(reading.issues);
  const remarks =
    (unit === project.unit ? '' : convertedNote(unit, project.unit)) +
    (skipped > 0 ? `; ${countOf(skipped, 'line')} skipped, from line ${reading.issues[0].line}` : '');
  const compare = (stations: readonly AxisStation[]): Promise<Project | null> => {
    const withAxis = withDesign({ axis: stations, axisStatesOrder: statesOrder });
    return workOnProject('Comparing with the axis', (latest) => prepare(withAxis(latest)));
  };
  let compared = await compare(axis);
  if (compared && !statesOrder && !axisMeetsRings(compared)) {
    const swapped = axis.map(swapPlan);
    const withSwapped = await compare(swapped);
    const order = withSwapped && axisMeetsRings(withSwapped) ? await ask(AXIS_ORDER_QUESTION) : 'keep';
    // Compared again, as the project may have been edited meanwhile.
    compared = order && (await compare(order === 'swap' ? swapped : axis));
  }
  if (compared?.id === project.id)
    updateWithUndo(`Design axis of ${countOf(axis.length, 'station')} loaded${remarks}`, () => compared);
}
