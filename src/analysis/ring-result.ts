import type { Fit } from '../fitting/fit';
import { flipFit } from '../fitting/read-fit';
import { memoize } from '../math/memoize';
import { KINDS } from '../project/kinds';
import type { Ring, Shell, SurveyObject } from '../project/objects';
import type { SurveyPoint } from '../project/project';
import { compareWithDesign } from './design-comparison';
import type { FittedRing, RingResult } from './evaluation';
import type { FittedShots } from './fit-object';
import { formOf } from './ring-form';
import { setOutOn } from './set-out';
import { settlementOf } from './settlement';

const onceAFit = <Value>(derive: (fit: Fit, points: readonly SurveyPoint[]) => Value) =>
  memoize((fit: Fit) => memoize((points: readonly SurveyPoint[]) => derive(fit, points)));

const flipped = memoize(flipFit);
const forms = onceAFit(formOf);
const settlements = onceAFit(settlementOf);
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
): RingResult {
  if (!outcome.ok)
    return { ...outcome, ring, object, points, shape: 'shape' in ring ? ring.shape : 'circle' };
  const fit = ring.flipped ? flipped(outcome.fit) : outcome.fit;
  const last = lastResults.get(fit);
  const isDesignedAlike =
    last?.object.design === object.design &&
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
    design: isDesignedAlike ? last.design : compareWithDesign(fit, points, ring, object.design),
    get setOut() {
      return setOuts(result);
    },
    get form() {
      return forms(fit)(points);
    },
    get settlement() {
      return KINDS[object.kind].canSettle ? settlements(fit)(points) : null;
    },
  };
  lastResults.set(fit, result);
  return result;
}
