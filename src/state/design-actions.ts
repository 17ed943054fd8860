import { prepare } from '../analysis/compute';
import { fittedOnly } from '../analysis/evaluation';
import { subjectOf, type Subject } from '../analysis/subject';
import { readDesignAxisInSteps } from '../formats/reading/read-design-axis';
import { pilesInUnit, readScheduleInSteps } from '../formats/reading/read-schedule';
import type { AxisRead, ScheduleRead } from '../formats/reading/reading';
import { AXIS_ORDER_QUESTION } from '../presentation/input';
import { axisLoaded, scheduleLoaded, WORK } from '../presentation/words/work';
import { swapPlan } from '../project/axis-order';
import { convertAxis } from '../project/convert';
import { changeDesign, withSchedule, type Scope } from '../project/edit-objects';
import type { Design } from '../project/objects';
import type { AxisStation, Project } from '../project/project';
import { ask } from './feedback';
import { assumptionsOf } from './point-text';
import { updateProject, updateWithUndo } from './project-actions';
import { pickAndRead } from './read-with-questions';
import { workOnProject } from './result-actions';
import { put, store } from './store';

/** So many rings take longer to judge than a key takes to type. */
const MANY_RINGS = 200;
const TYPING_PAUSE_MS = 250;

let pause: ReturnType<typeof setTimeout> | undefined;

export const isJudgedAfterPause = ({ rings }: Subject): boolean => rings.length >= MANY_RINGS;

/** Every key is saved. Many rings are judged only once the typing pauses, so that each digit shows at once. */
export function typeDesign(subject: Subject, values: Partial<Design>): void {
  clearTimeout(pause);
  put('isTyping', isJudgedAfterPause(subject));
  if (store.isTyping) pause = setTimeout(() => put('isTyping', false), TYPING_PAUSE_MS);
  updateProject((project) => changeDesign(project, subject.scope, values), 'soon');
}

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

export async function loadSchedule(project: Project): Promise<void> {
  const reading = await pickAndRead<ScheduleRead>(
    WORK.readingSchedule,
    readScheduleInSteps,
    assumptionsOf(project),
  );
  if (!reading || store.project?.id !== project.id) return;
  const statesOrder = reading.axisOrder !== null;
  const matched = await workOnProject(WORK.readingSchedule, (latest) =>
    prepare(withSchedule(latest, { piles: pilesInUnit(reading, latest.unit), statesOrder })),
  );
  if (matched) updateWithUndo(scheduleLoaded(reading.piles.length, reading, project.unit), () => matched);
}
