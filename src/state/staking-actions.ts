import { refitInSteps } from '../analysis/compute';
import { toggleTick, withStakes, type Stakeout } from '../analysis/staking/stakeout';
import { subjectOf } from '../analysis/subject';
import { checkShotsOf, lacksHeights } from '../formats/reading/check-shots';
import type { PointsRead } from '../formats/reading/reading';
import { present, sentenceOf } from '../presentation/facts';
import { labelsOf } from '../presentation/format';
import { issueReason, noteStatement } from '../presentation/reading';
import { isFar } from '../presentation/staking/check-facts';
import { CHECK, PROJECT_FULL, tooManyStakes } from '../presentation/words/staking';
import { WORK } from '../presentation/words/work';
import type { AxisOrder } from '../project/axis-order';
import { withoutStakes } from '../project/edit-staking';
import { countIssues, lastingIssues } from '../project/line-issues';
import type { Project } from '../project/project';
import { renameColumns } from '../project/rename-columns';
import { countStakes, MAX_STAKES, type NamedPoint } from '../project/staking';
import { hasCurrentResult } from '../project/staleness';
import { ask, tell } from './feedback';
import { assumptionsOf, syncText } from './point-text';
import { now, updateProject, updateWithUndo } from './project-actions';
import { readAsking } from './read-with-questions';
import { workOnProject } from './result-actions';
import { hasRoomFor } from './room';
import type { Source } from './sources';
import { store } from './store';

/** The same circle in the project as it is now. Null if it is gone, or another project is open. */
const latest = ({ project: { id }, layout }: Stakeout): Stakeout | null =>
  (store.project?.id === id && subjectOf(store.project, layout.ring.id)?.stakeout) || null;

/** Says so where it has not. */
function hasRoom(project: Project, list: keyof typeof MAX_STAKES): boolean {
  const refusal =
    countStakes(project.staking, list) > MAX_STAKES[list]
      ? tooManyStakes(list)
      : !hasRoomFor('stakes', project) && PROJECT_FULL;
  if (refusal) tell(refusal);
  return !refusal;
}

export function tick(shown: Stakeout, index: number): void {
  const stakeout = latest(shown);
  if (!stakeout) return;
  const project = toggleTick(stakeout, index);
  if (stakeout.ticks.has(index) || hasRoom(project, 'ticks')) updateProject(() => project);
}

export const deleteStakes = (message: string, points: readonly NamedPoint[]): void =>
  updateWithUndo(message, (project) => withoutStakes(project, points));

/** Whether to go on, after the user has heard what the reader skipped or assumed. */
async function isAccepted(reading: PointsRead, { layout }: Stakeout): Promise<boolean> {
  const { points, notes, leftOut } = reading;
  const unread = lastingIssues(reading.issues);
  const cause = unread.length > 0 ? CHECK.atLine(unread[0], issueReason(unread[0])) : '';
  const [refusal] = present([
    points.length === 0 && { title: CHECK.noShot, detail: cause || CHECK.note },
    leftOut > 0 && tooManyStakes('checks'),
    lacksHeights(reading, layout.setOut.points) && CHECK.noHeights,
  ]);
  if (refusal) {
    tell(refusal);
    return false;
  }
  const [first, ...others] = present([
    unread.length > 0 && { title: CHECK.unread(countIssues(unread)), detail: cause },
    notes.includes('targetOffsets') && CHECK.targetOffsets,
    notes.includes('directionAsAzimuth') && noteStatement('directionAsAzimuth'),
  ]);
  if (!first) return true;
  const detail = [first.detail, ...others.map(sentenceOf)].join('\n\n');
  const choices = [{ key: 'goOn', label: CHECK.goOn(points.length) }];
  return (await ask({ title: first.title, detail, choices })) !== null;
}

/** An instrument's file holds its stations too. Null for Cancel. */
async function wantedAmong(
  shots: readonly NamedPoint[],
  stakeout: Stakeout,
): Promise<readonly NamedPoint[] | null> {
  const far = shots.filter((shot) => isFar(stakeout, shot));
  if (far.length === 0 || far.length === shots.length) return shots;
  const choice = await ask(CHECK.someFar(far.length, labelsOf(far)));
  if (choice === null) return null;
  return choice === 'all' ? shots : shots.filter((shot) => !isFar(stakeout, shot));
}

/** Resolves with whether any shot was added. */
export async function addChecks(shown: Stakeout, source: Source | null): Promise<boolean> {
  const { project } = shown;
  const reading =
    source && (await readAsking<PointsRead>(CHECK.reading, source.read, assumptionsOf(project)));
  if (!reading || !(await isAccepted(reading, shown))) return false;
  const shots = await wantedAmong(checkShotsOf(reading, project), shown);
  const stakeout = latest(shown);
  if (!shots || stakeout?.project.unit !== project.unit) return false;
  const checked = withStakes(stakeout.project, stakeout.layout, 'checks', shots);
  if (!hasRoom(checked, 'checks')) return false;
  if (shots.length > 1) updateWithUndo(CHECK.added(shots.length), () => checked);
  else updateProject(() => checked);
  return true;
}

/** Says which of X and Y is north, beside a result that stays current. */
export async function nameNorth(order: AxisOrder): Promise<void> {
  const named = await workOnProject(WORK.fitting, function* (project) {
    const renamed = syncText(renameColumns(project, order));
    const needsRefit = hasCurrentResult(project) && !hasCurrentResult(renamed);
    return needsRefit ? yield* refitInSteps(renamed, now()) : renamed;
  });
  if (named) updateProject(() => named);
}
