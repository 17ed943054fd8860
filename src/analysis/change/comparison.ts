import { dequal } from 'dequal';
import type { FitOptions } from '../../fitting/fit';
import { memoize } from '../../math/memoize';
import { mapInSteps, type Steps } from '../../math/steps';
import { projectOn } from '../../project/earlier-surveys';
import type { SurveyObject } from '../../project/objects';
import type { EarlierSurvey, Project } from '../../project/project';
import { fittedOnly, type FittedRing, type ObjectResult } from '../evaluation';
import { objectResult } from '../object-result';
import type { Change } from './estimate';
import { leanChange } from './lean-change';
import { matchObjects, type Grid, type MatchBasis } from './match-objects';
import { matchRing } from './match-rings';
import { ringChange, type RingChange } from './ring-change';
import { pooledVariance } from './ring-estimates';
import type { Surveyed } from './same-place';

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

// The same options must stay the same value, or the shots would be fitted again.
const withTargetsOf = memoize((earlier: FitOptions) =>
  memoize(({ method, plane, heldRadius }: FitOptions): FitOptions => ({
    ...earlier,
    method,
    plane,
    heldRadius,
  })),
);

/** Both dates are fitted in the same way, or the difference between the ways would read as movement. */
function fittedLike(
  now: SurveyObject,
  earlier: SurveyObject,
  { hasOwnTargets }: EarlierSurvey,
): SurveyObject {
  const options = hasOwnTargets ? withTargetsOf(earlier.fitOptions)(now.fitOptions) : now.fitOptions;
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

const earlierResults = new WeakMap<
  SurveyObject,
  { readonly points: EarlierSurvey['points']; readonly result: ObjectResult }
>();

function* resultOn(then: Project, object: SurveyObject): Steps<ObjectResult> {
  const { points } = then.survey;
  const known = earlierResults.get(object);
  const result = known?.points === points ? known.result : yield* objectResult(then, object);
  earlierResults.set(object, { points, result });
  return result;
}

/** The rings that have a figure to compare, and the shell. */
export const comparableRings = ({ sound, shell }: ObjectResult): FittedRing[] => [
  ...new Set([
    ...sound,
    ...fittedOnly(shell ? [shell] : []).filter(({ fit }) => fit.verdict !== 'notOneCircle'),
  ]),
];

function* ringChanges(
  now: Surveyed,
  earlier: Surveyed,
  { matches }: EarlierSurvey,
  isSameGrid: boolean,
): Steps<RingChange[]> {
  const changeOf = (ring: FittedRing): RingChange[] => {
    const chosen = matches.find(({ id }) => id === ring.ring.id);
    const other = chosen
      ? earlier.result.sound.find((each) => each.ring.id === chosen.earlierId)
      : matchRing(ring, now.result, earlier.result, isSameGrid);
    return other ? [ringChange({ ...now, ring }, { ...earlier, ring: other }, isSameGrid)] : [];
  };
  return (yield* mapInSteps(comparableRings(now.result), changeOf, RINGS_A_STEP)).flat();
}

export function* compareWith(
  survey: EarlierSurvey,
  project: Project,
  present: readonly ObjectResult[],
): Steps<Comparison> {
  const then = projectOn(project, survey);
  const earlierObjects: ObjectResult[] = [];
  for (const object of survey.objects) earlierObjects.push(yield* resultOn(then, object));
  const { grid, pairs } = matchObjects(present, earlierObjects, survey.matches, project.unit);
  const [pooledNow, pooledThen] = [present, earlierObjects].map((all) =>
    pooledVariance(all.flatMap(({ sound }) => sound)),
  );

  const objects: ObjectChange[] = [];
  for (const result of present) {
    const { earlier: matched = null, by = null } = pairs.get(result) ?? {};
    if (!matched) {
      objects.push({ now: result, earlier: null, by, rings: [], lean: null });
      continue;
    }
    const now = { result, pooledVariance: pooledNow };
    const earlier = {
      result: yield* resultOn(then, fittedLike(result.object, matched.object, survey)),
      pooledVariance: pooledThen,
    };
    const rings = yield* ringChanges(now, earlier, survey, grid === 'same');
    objects.push({
      now: result,
      earlier: earlier.result,
      by,
      rings,
      lean: leanChange(now, earlier, grid === 'same'),
    });
  }
  return { survey, grid, objects, earlierObjects };
}
