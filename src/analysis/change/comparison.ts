import { dequal } from 'dequal';
import { keepLatestInSteps, memoize } from '../../math/memoize';
import { mapInSteps, type Steps } from '../../math/steps';
import { projectOn } from '../../project/earlier-surveys';
import { KINDS } from '../../project/kinds';
import type { SurveyObject } from '../../project/objects';
import type { EarlierSurvey, Project } from '../../project/project';
import type { FittedRing, ObjectResult } from '../evaluation';
import { objectResult } from '../object-result';
import type { Change } from './estimate';
import { pooledVariance } from './few-shots';
import { leanChange } from './lean-change';
import { matchObjects, type Grid, type MatchBasis } from './match-objects';
import { matchRing, soundShellOf } from './match-rings';
import { createMemory, fitsOf } from './memory';
import { ringChange, type RingChange } from './ring-change';
import { isLine, type Surveyed } from './same-place';

export interface ObjectChange {
  readonly now: ObjectResult;
  readonly earlier: ObjectResult | null;
  readonly by: MatchBasis | null;
  /** Of those of its rings, and its shell, that the earlier survey reaches. */
  readonly rings: readonly RingChange[];
  readonly lean: Change | null;
}

/** The present survey against one earlier one. */
export interface Comparison {
  readonly survey: EarlierSurvey;
  readonly grid: Grid;
  /** One for each present object. */
  readonly objects: readonly ObjectChange[];
  readonly earlierObjects: readonly ObjectResult[];
}

const RINGS_A_STEP = 20;

/** Both dates are fitted in the same way, or the difference between the ways would read as movement. */
function fittedLike(
  now: SurveyObject,
  earlier: SurveyObject,
  { hasOwnTargets }: EarlierSurvey,
): SurveyObject {
  const { method, plane, heldRadius } = now.fitOptions;
  const options = hasOwnTargets ? { ...earlier.fitOptions, method, plane, heldRadius } : now.fitOptions;
  const fitOptions = dequal(options, earlier.fitOptions) ? earlier.fitOptions : options;
  const isAlike =
    fitOptions === earlier.fitOptions &&
    now.kind === earlier.kind &&
    now.shell?.shape === earlier.shell?.shape;
  return isAlike
    ? earlier
    : {
        ...earlier,
        kind: now.kind,
        fitOptions,
        shell: now.shell && { ...now.shell, side: null, ends: null },
      };
}

const lastFittedLike = createMemory<SurveyObject>();
const earlierResults = memoize(() => keepLatestInSteps<readonly ObjectResult[]>());

/** Of all the survey's objects, or of one. */
const resultsOn = (
  then: Project,
  objects: readonly SurveyObject[] | SurveyObject,
): Steps<readonly ObjectResult[]> =>
  earlierResults(then.survey.points)(objects, [], function* () {
    const results: ObjectResult[] = [];
    for (const object of [objects].flat()) results.push(asCompared(yield* objectResult(then, object)));
    return results;
  });

/** The rings of a cone or a sphere are only the surveyor's sweeps, so its surface stands for it. */
const asCompared = memoize((result: ObjectResult): ObjectResult => {
  const [shell] = soundShellOf(result);
  const standsAlone =
    shell && shell !== result.main && (shell.fit.shape !== 'cylinder' || result.sound.length === 0);
  return standsAlone ? { ...result, main: shell, sound: [shell], outline: shell.fit, lean: null } : result;
});

/** The rings that have a figure to compare, and the shell. */
export const comparableRings = (result: ObjectResult): FittedRing[] => [
  ...new Set([...asCompared(result).sound, ...soundShellOf(result)]),
];

const knownRings = createMemory<RingChange>();
const knownLeans = createMemory<Change | null>();

const inputsOf = (now: Surveyed, earlier: Surveyed, isSameGrid: boolean, isAlone = false): unknown[] => [
  now.result.object.kind,
  now.pooledVariance,
  earlier.pooledVariance,
  isSameGrid,
  ...(isAlone ? [] : fitsOf(now.result)),
];

function* ringChanges(
  now: Surveyed,
  earlier: Surveyed,
  { matches }: EarlierSurvey,
  isSameGrid: boolean,
): Steps<RingChange[]> {
  // A tunnel's rings are each compared alone, so that an edit of one leaves the others' figures standing.
  const inputs = inputsOf(
    now,
    earlier,
    isSameGrid,
    KINDS[now.result.object.kind].isStrung && isLine(earlier.result),
  );
  const changeOf = (ring: FittedRing): RingChange[] => {
    const chosen = matches.find(({ id }) => id === ring.ring.id);
    const other = chosen
      ? earlier.result.sound.find((each) => each.ring.id === chosen.earlierId)
      : matchRing(ring, now.result, earlier.result, isSameGrid);
    if (!other) return [];
    const compare = (): RingChange => ringChange({ ...now, ring }, { ...earlier, ring: other }, isSameGrid);
    const change = knownRings(ring.fit, other, inputs, compare);
    return [change.now === ring ? change : { ...change, now: ring }];
  };
  return (yield* mapInSteps(comparableRings(now.result), changeOf, RINGS_A_STEP)).flat();
}

export function* compareWith(
  survey: EarlierSurvey,
  project: Project,
  present: readonly ObjectResult[],
): Steps<Comparison> {
  const then = projectOn(project, survey);
  const earlierObjects = yield* resultsOn(then, survey.objects);
  const { grid, pairs } = matchObjects(present.map(asCompared), earlierObjects, survey.matches, project.unit);
  const [pooledNow, pooledThen] = [present, earlierObjects].map((all) =>
    pooledVariance(all.flatMap(({ sound }) => sound)),
  );

  const objects: ObjectChange[] = [];
  for (const whole of present) {
    const result = asCompared(whole);
    const { earlier: matched = null, by = null } = pairs.get(result) ?? {};
    if (!matched) {
      objects.push({ now: whole, earlier: null, by, rings: [], lean: null });
      continue;
    }
    const now = { result, pooledVariance: pooledNow };
    const { kind, fitOptions, shell } = result.object;
    const like = lastFittedLike(fitOptions, matched.object, [kind, shell?.shape], () =>
      fittedLike(result.object, matched.object, survey),
    );
    const [refitted] = like === matched.object ? [matched] : yield* resultsOn(then, like);
    const earlier = { result: refitted, pooledVariance: pooledThen };
    const rings = yield* ringChanges(now, earlier, survey, grid === 'same');
    objects.push({
      now: whole,
      earlier: earlier.result,
      by,
      rings,
      lean:
        rings.find((each) => each.now === result.main)?.lean ??
        knownLeans(result.sound[0].fit, earlier.result, inputsOf(now, earlier, grid === 'same'), () =>
          leanChange(now, earlier, grid === 'same'),
        ),
    });
  }
  return { survey, grid, objects, earlierObjects };
}
