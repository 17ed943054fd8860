import { prepare } from '../analysis/compute';
import { evaluate } from '../analysis/evaluate';
import { placeTitle, ringTitle } from '../presentation/titles';
import { GROUPING } from '../presentation/words/grouping';
import { WORK } from '../presentation/words/work';
import { mergeObjects, movePoints, moveToNewObject, moveToNewRing, pointsOf } from '../project/edit-grouping';
import { isWithin } from '../project/edit-objects';
import { idsOf } from '../project/edit-points';
import type { SurveyObject } from '../project/objects';
import type { Project, SurveyPoint } from '../project/project';
import { hasCurrentResult } from '../project/staleness';
import { ask } from './feedback';
import { withProgress } from './long-work';
import { updateWithUndo } from './project-actions';
import { rearrange } from './result-actions';
import { store } from './store';

/** Before Compute there is no result to name a ring after its row in the schedule. */
const isNamedByResult = (project: Project): boolean => project.schedule !== null && hasCurrentResult(project);

/** No ring, and then each ring, by its id. */
export function ringChoices(project: Project): { key: number | null; label: string }[] {
  const evaluation = isNamedByResult(project) ? evaluate(project) : null;
  const rings =
    evaluation?.objects.flatMap((each) =>
      each.rings.map((result) => ({ key: result.ring.id, label: ringTitle(result, evaluation) })),
    ) ??
    project.objects.flatMap((object) =>
      object.rings.map((ring) => ({ key: ring.id, label: placeTitle(project, object, ring) })),
    );
  return [{ key: null, label: GROUPING.noObject }, ...rings];
}

/** Goes before `ringChoices` on Points, where a project that was just opened has yet to be fitted. */
export async function withRingsNamed(show: () => void): Promise<void> {
  const { project } = store;
  if (!project || !isNamedByResult(project) || (await withProgress(WORK.fitting, prepare(project)))) show();
}

/** A ring by its id, no ring, or a new ring or object. */
export type Destination = number | null | 'ring' | 'object';

function moved(project: Project, points: readonly SurveyPoint[], to: Destination): Project {
  if (to === 'object') return moveToNewObject(project, idsOf(points));
  if (to !== 'ring') return movePoints(project, idsOf(points), to);
  const owner = project.objects.find((object) => isWithin(object, points[0].ring)) ?? project.objects[0];
  return moveToNewRing(project, idsOf(points), owner);
}

export function moveTo(shown: Project, points: readonly SurveyPoint[], to: Destination): void {
  // Points that Compute has not seen must still be grouped by it.
  const update = hasCurrentResult(shown) ? rearrange : updateWithUndo;
  void update(GROUPING.moved(points.length), (project) => moved(project, points, to));
}

/** Two objects of one ring each may be two parts of one ring, so it asks. */
export async function mergeInto(
  into: SurveyObject,
  other: SurveyObject,
  onMerging: () => void,
): Promise<void> {
  const rings = [...into.rings, ...other.rings];
  const how = rings.length === 2 ? await ask(GROUPING.mergeQuestion) : 'apart';
  if (!how) return;
  onMerging();
  await rearrange(GROUPING.merged, (project) =>
    how === 'one'
      ? movePoints(project, idsOf(pointsOf(project, { rings })), rings[0].id)
      : mergeObjects(project, into, other),
  );
}
