import type { Fit } from '../fitting/fit';
import { keepLatest, memoize } from '../math/memoize';
import { KINDS } from '../project/kinds';
import { NO_SHELL_VALUES } from '../project/levels';
import type { Ring, Shell, SurveyObject } from '../project/objects';
import { boltPatternOf } from './bolt-holes';
import { COMPARED_VALUES, compareWithDesign } from './design-comparison';
import type { FittedRing, RingResult } from './evaluation';
import type { FittedShots } from './fit-object';
import { flipFit } from './read-fit';
import { formOf } from './ring-form';
import { setOutOn } from './set-out';
import { profileOfRing, SHOT_NOISE_METRES } from './settlement/of-ring';
import { judgeSettlement } from './settlement/settlement';
import { courseBounds } from './tank-wall/course-bounds';

const flipped = memoize(flipFit);
const forms = keepLatest<FittedRing['form']>();
const edges = keepLatest<FittedRing['edge']>();
const comparisons = keepLatest<FittedRing['design']>();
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

type Lazy = 'doubts' | 'setOut' | 'form' | 'edge' | 'settlement' | 'boltPattern';

/** Every result inherits these, since a thousand results with getters of their own are slow to make. */
const WHEN_READ: Pick<FittedRing, Lazy> & ThisType<FittedRing> = {
  get doubts() {
    return doubtsOf(this.fit);
  },
  get setOut() {
    return setOuts(this);
  },
  get form() {
    return forms(this.fit, [], () => formOf(this.fit, this.points));
  },
  get edge() {
    return edges(this.fit, [], () => profileOfRing(this.fit, this.points, this.metre));
  },
  get settlement() {
    return KINDS[this.object.kind].canSettle ? settlements(this) : null;
  },
  get boltPattern() {
    return boltPatterns(this);
  },
};

export function ringResult(
  object: SurveyObject,
  ring: Ring | Shell,
  { points, outcome }: FittedShots,
  { isLowest, metre }: Pick<FittedRing, 'isLowest' | 'metre'>,
): RingResult {
  if (!outcome.ok)
    return { ...outcome, ring, object, points, shape: 'shape' in ring ? ring.shape : 'circle' };
  const fit = ring.flipped ? flipped(outcome.fit) : outcome.fit;
  const { kind, design: values } = object;
  const compared = [kind, ring.radialTolerance, ring.courses, ring.designRadius, ring.designCenter];
  const design = comparisons(fit, COMPARED_VALUES.map((key): unknown => values[key]).concat(compared), () =>
    compareWithDesign(fit, points, ring, values, courseBounds(kind, ring, fit)),
  );
  const side = outcome.fit.normal;
  const own: Omit<FittedRing, Lazy> = { ok: true, ring, object, points, fit, side, design, isLowest, metre };
  return Object.setPrototypeOf(own, WHEN_READ);
}
