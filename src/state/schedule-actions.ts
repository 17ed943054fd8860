import { prepare } from '../analysis/compute';
import { pilesInUnit, readScheduleInSteps } from '../formats/reading/read-schedule';
import type { ScheduleRead } from '../formats/reading/reading';
import { scheduleLoaded, WORK } from '../presentation/words/work';
import { withSchedule } from '../project/edit-objects';
import type { Project } from '../project/project';
import { assumptionsOf } from './point-text';
import { updateWithUndo } from './project-actions';
import { pickAndRead } from './read-with-questions';
import { workOnProject } from './result-actions';
import { store } from './store';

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
