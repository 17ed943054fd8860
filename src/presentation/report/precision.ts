import type { FittedRing } from '../../analysis/evaluation';
import { settlementOfList } from '../../analysis/settlement/of-list';
import type { Subject } from '../../analysis/subject';
import type { Fit } from '../../fitting/fit';
import { memoize } from '../../math/memoize';
import { mapInSteps, type Steps } from '../../math/steps';
import type { Fact } from '../facts';
import { grouped, type Format } from '../format';

const RINGS_A_STEP = 50;

// The preview is written again at each edit of the job's details.
const centreWidthOf = memoize(
  ({ intervals, u, v }: Fit) => intervals && Math.max(intervals.centerAlong(u), intervals.centerAlong(v)),
);

/** Where the answer has no interval of its own, that of what it is made from. */
export function* precisionOf(
  { levelList, ring, objects }: Subject,
  answer: Fact | null,
  format: Format,
): Steps<string> {
  const settlement = levelList && settlementOfList(levelList);
  if (typeof settlement === 'object') {
    const { accuracy, largestS } = settlement;
    return `${format.interval(largestS.s95)}, for levels good to ${format.small(accuracy)}`;
  }
  const isOfCentres = answer?.figure === 'axis' || answer?.figure === 'position';
  if (!answer || objects.length === 0 || answer.figure === 'lean' || (ring && !isOfCentres)) return '';
  const [what, factor] = isOfCentres
    ? ['Centre', 1]
    : answer.figure === 'diameter'
      ? ['Diameter', 2]
      : ['Radius', 1];
  const widthOf = ({ fit }: FittedRing): number | null =>
    isOfCentres ? centreWidthOf(fit) : fit.intervals && factor * fit.intervals.radius;
  const rings = ring?.ok ? [ring] : objects.flatMap(({ sound }) => sound);
  const widths = (yield* mapInSteps(rings, widthOf, RINGS_A_STEP)).filter((width) => width !== null);
  if (widths.length === 0) return 'Too few shots for an interval';
  const interval = format.interval(Math.max(...widths));
  const without = rings.length - widths.length;
  return rings.length === 1
    ? `${what} ${interval}`
    : `Each ${what.toLowerCase()} ${interval} or better${without > 0 ? `, but for ${grouped(without)} with too few shots to tell` : ''}`;
}
