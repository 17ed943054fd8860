import { refitInSteps } from '../analysis/compute';
import { evaluate } from '../analysis/evaluate';
import { putBack } from '../analysis/put-back';
import { subjectOf } from '../analysis/subject';
import type { Shape } from '../fitting/fit';
import type { Remedy } from '../presentation/facts';
import { CHANGE } from '../presentation/words/change';
import { WORK } from '../presentation/words/work';
import { swapPlan } from '../project/axis-order';
import { excludeEarlier, swapEarlier } from '../project/earlier-surveys';
import { changeFitOptions, chooseShape, editObjects, type Scope } from '../project/edit-objects';
import { setIncluded } from '../project/edit-points';
import { changeLayout } from '../project/edit-staking';
import type { Project } from '../project/project';
import { now, updateProject } from './project-actions';
import { rearrange, updateResult, workOnProject } from './result-actions';

const withScheduleSwapped = (project: Project): Project => ({
  ...project,
  schedule: project.schedule && { ...project.schedule, piles: project.schedule.piles.map(swapPlan) },
});

/** Resolves with the surface's id where it stands beside the object's own result, and so has a screen of its own. */
export async function fitShape(scope: Scope, shape: Shape): Promise<number | null> {
  const fitted = await workOnProject(WORK.fitting, (project) =>
    refitInSteps(chooseShape(project, scope, shape), now()),
  );
  if (!fitted) return null;
  updateProject(() => fitted);
  const object = subjectOf(fitted, scope)?.object;
  return object?.shell && object.shell !== object.main ? object.shell.ring.id : null;
}

/** Carries out a remedy that only edits the project. */
export function applyRemedy(remedy: Remedy): void {
  switch (remedy.act) {
    case 'exclude':
      return updateResult((project) => setIncluded(project, remedy.pointIds, false));
    case 'excludeEarlier':
      return void rearrange(CHANGE.excluded, (project) => excludeEarlier(project, remedy.pointIds));
    case 'swapEarlier':
      return void rearrange(CHANGE.swapped, swapEarlier);
    case 'putBack':
      return void rearrange(WORK.putBack(remedy.pointIds.length), (project) =>
        putBack(project, remedy.pointIds),
      );
    case 'options':
      return updateResult((project) => changeFitOptions(project, remedy.scope, remedy.change));
    case 'prefix':
      return updateProject((project) => changeLayout(project, remedy.scope, { prefix: remedy.prefix }));
    case 'match':
      return updateProject((project) =>
        editObjects(project, remedy.scope, () => ({ scheduleRow: remedy.row })),
      );
    case 'swapSchedule':
      return updateProject(withScheduleSwapped);
    case 'keepPlainFit':
      return void rearrange(WORK.keptPlainFit, (project) => evaluate(project).plainFit?.project ?? project);
    case 'leavePlainFit':
      return void rearrange(WORK.leftPlainFit, (project) => project);
  }
}
