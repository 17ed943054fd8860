import type { Fit } from '../fitting/fit';
import { memoize } from '../math/memoize';
import { hasSection, KINDS } from '../project/kinds';
import { NO_SHELL_VALUES } from '../project/levels';
import type { Ring, Shell, SurveyObject } from '../project/objects';
import type { SurveyPoint } from '../project/project';
import { boltPatternOf } from './bolt-holes';
import { compareWithDesign } from './design-comparison';
import type { FittedRing, RingResult } from './evaluation';
import type { FittedShots } from './fit-object';
import { flipFit } from './read-fit';
import { formOf } from './ring-form';
import { setOutOn } from './set-out';
import { profileOfRing, SHOT_NOISE_METRES } from './settlement/of-ring';
import { allowableBend, judgeSettlement } from './settlement/settlement';
import { courseBounds } from './tank-wall/course-bounds';

const onceAFit = <Value>(derive: (fit: Fit, points: readonly SurveyPoint[]) => Value) =>
  memoize((fit: Fit) => memoize((points: readonly SurveyPoint[]) => derive(fit, points)));

const flipped = memoize(flipFit);
const forms = onceAFit(formOf);
const edges = new WeakMap<Fit, FittedRing['edge']>();
const settlements = memoize(({ edge, object, isLowest, metre }: FittedRing) =>
  typeof edge === 'string'
    ? null
    : judgeSettlement(
        edge,
        isLowest ? object.design : NO_SHELL_VALUES,
        object.fitOptions.accuracy ?? SHOT_NOISE_METRES * metre,
      ),
);
const boltPatterns = memoize((result: FittedRing) => {
  const { holeCount } = result.object.design;
  return holeCount !== null && result.fit.shape === 'circle' ? boltPatternOf(result, holeCount) : null;
});
// A figure without a limit is not worked out for its mark.
const tradeMarks = memoize((result: FittedRing): FittedRing['marks'] => {
  const { kind, design } = result.object;
  const hasHoles = hasSection(kind, 'holes') && (design.holeCount ?? design.truePositionTolerance) !== null;
  const pattern = hasHoles ? result.boltPattern : null;
  return {
    holes: !hasHoles ? undefined : pattern && !pattern.isUnlike ? pattern.worst.mark : 'unchecked',
    settlement:
      hasSection(kind, 'settlement') && allowableBend(design) && result.isLowest
        ? (result.settlement?.mark ?? 'unchecked')
        : undefined,
  };
});
const setOuts = memoize(({ fit, ring, points }: FittedRing) => setOutOn(fit, ring, points));
const doubtsOf = memoize(
  ({ suspects, setAside }: Fit) =>
    new Map(
      [...suspects, ...setAside].map((each, k) => [
        each.index,
        { isFar: false, ...each, isSetAside: k >= suspects.length },
      ]),
    ),
);
const lastResults = new WeakMap<Fit, FittedRing>();

export function ringResult(
  object: SurveyObject,
  ring: Ring | Shell,
  { points, outcome }: FittedShots,
  { isLowest, metre }: Pick<FittedRing, 'isLowest' | 'metre'>,
): RingResult {
  if (!outcome.ok)
    return { ...outcome, ring, object, points, shape: 'shape' in ring ? ring.shape : 'circle' };
  const fit = ring.flipped ? flipped(outcome.fit) : outcome.fit;
  const last = lastResults.get(fit);
  const isDesignedAlike =
    last?.object.design === object.design &&
    last.object.kind === object.kind &&
    last.ring.radialTolerance === ring.radialTolerance &&
    last.ring.courses === ring.courses &&
    last.ring.designRadius === ring.designRadius &&
    last.ring.designCenter === ring.designCenter;
  const result: FittedRing = {
    ok: true,
    ring,
    object,
    points,
    fit,
    side: outcome.fit.normal,
    doubts: doubtsOf(fit),
    design: isDesignedAlike
      ? last.design
      : compareWithDesign(fit, points, ring, object.design, courseBounds(object.kind, ring, fit)),
    isLowest,
    metre,
    get setOut() {
      return setOuts(result);
    },
    get form() {
      return forms(fit)(points);
    },
    get edge() {
      const edge = edges.get(fit) ?? profileOfRing(fit, points, metre);
      edges.set(fit, edge);
      return edge;
    },
    get settlement() {
      return KINDS[object.kind].canSettle ? settlements(result) : null;
    },
    get boltPattern() {
      return boltPatterns(result);
    },
    get marks() {
      return tradeMarks(result);
    },
    get isOutside() {
      return result.design.isOutside || Object.values(result.marks).includes('outside');
    },
  };
  lastResults.set(fit, result);
  return result;
}
