import type { Cloud } from '../math/cloud';
import type { Steps } from '../math/steps';
import { judgeAll, type Screening } from './judge';
import { LIMITS } from './limits';
import type { Model, Setting } from './model';
import { screen } from './suspects';

const excessesOf = ({ radialExcess, planeExcess }: Screening): Float64Array =>
  radialExcess.map((excess, i) => Math.max(excess, planeExcess[i]));

/** Excesses are squares, so this is twice as far out. */
const failsApart = (excess: number, other: number): boolean => excess > Math.max(1, 2 ** 2 * other);

/** A rough spot fails together with its repeats; a bad shot fails alone. */
function failsAlone(screening: Screening): boolean {
  const [worst, next] = excessesOf(screening).sort().reverse();
  return failsApart(worst, next);
}

function splitsASpot({ x, y, z }: Cloud, spots: readonly number[], screening: Screening): boolean {
  const excesses = excessesOf(screening);
  return excesses.some((own, i) => {
    const gap = (k: number): number => (x[i] - x[k]) ** 2 + (y[i] - y[k]) ** 2 + (z[i] - z[k]) ** 2;
    const ofSpot = excesses[spots.reduce((nearest, spot) => (gap(spot) < gap(nearest) ? spot : nearest))];
    return failsApart(own, ofSpot) || failsApart(ofSpot, own);
  });
}

/** Extends the screening of the points at `spots` to the whole cloud, so that a bad repeat is named too. */
export function* screenRepeats(
  model: Model,
  cloud: Cloud,
  spots: readonly number[],
  ofSpots: Screening | null,
  setting: Setting,
): Steps<Screening | null> {
  const ofShots = yield* screen(model, cloud, setting);
  if (ofShots && (failsAlone(ofShots) || splitsASpot(cloud, spots, ofShots))) return ofShots;
  if (!ofSpots) return null;
  const all = judgeAll(model, cloud, ofSpots.coreFit, setting);
  // A second row on a wall is off the plane of the first, and no worse for that.
  const isSecondRow =
    cloud.count - spots.length >= LIMITS.mostSuspects * cloud.count &&
    [ofShots, ofSpots].every((screening) => screening?.core.every(Boolean)) &&
    all.radialExcess.every((excess) => excess <= 1);
  if (isSecondRow) return ofShots;
  spots.forEach((index, spot) => {
    all.core[index] = ofSpots.core[spot];
    all.radialExcess[index] = ofSpots.radialExcess[spot];
    all.planeExcess[index] = ofSpots.planeExcess[spot];
  });
  return all;
}
