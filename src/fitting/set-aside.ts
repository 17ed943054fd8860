import { distinctPositions, indexesWhere, pick, type Cloud } from '../math/cloud';
import type { Steps } from '../math/steps';
import { arcCovered } from './arc';
import { placeAround } from './fit-circle';
import { judgeAll, type Screening } from './judge';
import { LIMITS } from './limits';
import type { Setting } from './model';
import { hasShape, hasWideScatter, leastTestableOn, ordinaryNoise, scatterOf } from './shape-checks';
import { RING, WALL } from './shapes/circle';
import { spotIndexes } from './spots';
import { screenFrom } from './suspects';

/** What becomes of a suspect. The first two are set aside; the others stay in the fit. */
export type Standing = 'far' | 'offWall' | 'near' | 'secondRing';

/** Flags the strays that make a fair part of a circle of their own, about as true as the object's. */
function* secondRingAmong(strays: Cloud, object: Screening, setting: Setting): Steps<Uint8Array | null> {
  if (strays.count < LIMITS.leastTestable) return null;
  const positions = pick(strays, distinctPositions(strays).firsts);
  const spots = pick(positions, spotIndexes(positions));
  const mostScatter =
    LIMITS.clearly * Math.max(scatterOf(object.model, object.coreFit), ordinaryNoise(setting));
  for (const model of new Set([RING, WALL, object.model])) {
    const least = leastTestableOn(model);
    // It need not be most of them: there may be stations, or a third ring.
    const coreSize = (count: number): number => Math.max(least, Math.floor(LIMITS.mostSuspects * count));
    const found = spots.count < least ? null : yield* screenFrom(model, spots, coreSize, setting);
    if (!found) continue;
    const { coreFit, core } = found;
    const isRing =
      scatterOf(model, coreFit) <= mostScatter &&
      hasShape(model, coreFit, setting) &&
      !hasWideScatter(model, coreFit, setting) &&
      arcCovered(placeAround(spots, coreFit), indexesWhere(core, 1)) >= LIMITS.secondRingDeg;
    if (isRing) return judgeAll(model, strays, coreFit, setting).core;
  }
  return null;
}

/** Sorts the suspects by how far they lie from the object that the sound spots make. */
export function* standingsOf(
  suspects: Cloud,
  object: Screening,
  spotCount: number,
  setting: Setting,
): Steps<Standing[]> {
  const { model, coreFit } = object;
  const { radial, outOfPlane } = model.place(suspects, coreFit);
  const { share, scatters } = LIMITS.offWall;
  const offWall =
    spotCount < LIMITS.showsForm
      ? Infinity
      : Math.max(share * coreFit.radius, scatters * scatterOf(model, coreFit));
  const standings = Array.from(radial, (across, i): Standing => {
    if (Math.hypot(across, model.isRing ? outOfPlane[i] : 0) > LIMITS.farOff * coreFit.radius) return 'far';
    return Math.abs(across) > offWall ? 'offWall' : 'near';
  });
  const strays = standings.flatMap((standing, i) => (standing === 'near' ? [] : i));
  const onRing = yield* secondRingAmong(pick(suspects, strays), object, setting);
  if (onRing) for (const k of indexesWhere(onRing, 1)) standings[strays[k]] = 'secondRing';
  return standings;
}
