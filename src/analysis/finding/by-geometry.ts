import { allIndexes } from '../../math/indexes';
import { sortedBy } from '../../math/lists';
import { medianOf } from '../../math/order';
import { BATCH, type Steps } from '../../math/steps';
import { distance, type Vec } from '../../math/vector';
import { isThin } from './circles/outline';
import { isBunched, isTwoRows, sizeOf, type Rings, type Trace } from './circles/trace';
import { LIMITS } from './limits';
import { withoutAccidents } from './objects/accidents';
import { believed } from './objects/belief';
import { chainsOf, type Chain } from './objects/chains';
import { withoutFittings } from './objects/fittings';
import { withPileLevels } from './objects/levels';
import { ringsOf } from './objects/merge';
import { familiesOf, isPileSized, radiusOf } from './objects/piles';
import { searchAmong } from './search/search';
import type { Site } from './site';

const SAMPLE = 40;
/** Six at each of two levels. */
const FEW_SHOTS = 12;

export function* objectsIn(site: Site, chains: readonly Chain[]): Steps<Rings[]> {
  const objects: Rings[] = [];
  for (const chain of chains) {
    objects.push(chain.joints.length > 0 ? yield* ringsOf(site, chain) : chain.traces);
    if (objects.length % BATCH === 0) yield;
  }
  return yield* withoutAccidents(site, yield* believed(site, objects));
}

export function* objectsOf(site: Site, traces: readonly Trace[]): Steps<Rings[]> {
  return yield* objectsIn(site, yield* chainsOf(site, withoutFittings(site, traces)));
}

function* objectsOn(site: Site): Steps<Rings[]> {
  const traces = yield* searchAmong(site, allIndexes(site.count), []);
  const objects = yield* objectsOf(site, traces);
  return objects.flat().every(isTwoRows) ? [] : yield* withPileLevels(site, objects);
}

/** The usual distance from a shot to the second nearest, which on a pile is between its radius and its diameter. */
function spacingOf({ points, tree }: Site): number {
  const toSecond = (point: Vec): number => distance(point, points[tree().nearest(point, 3, 'space')[2]]);
  return medianOf(points.slice(0, SAMPLE).map(toSecond));
}

/**
 * The objects that geometry alone gives. Circles of three or four shots are known by their size, as piles. Where
 * that leaves shots over, the size is taken from the shots, for the sake of caissons and of a unit that was not set.
 */
export function* objectsByGeometry(site: Site): Steps<Rings[]> {
  const objects = yield* objectsOn(site);
  // Piles that stand in a circle pass for bunches of shots on one ring.
  const held = sizeOf(objects.flat().filter((ring) => !(isBunched(ring) && isThin(ring.outline))));
  if (site.count - held < 3 || held > FEW_SHOTS * objects.length) return objects;
  if (2 * sizeOf(objects.flat().filter((ring) => isPileSized(site, ring))) > site.count) return objects;
  const metre = spacingOf(site) / LIMITS.pileShotsApartMetres;
  if (metre <= site.metre) return objects;
  const bySize = sortedBy(yield* objectsOn({ ...site, metre }), radiusOf);
  const families = familiesOf(bySize);
  // Stations lie as far apart as such shots do, so a circle must be one of several alike.
  const scaled = bySize.filter(([{ isProven }], i) => isProven || families[i].level > 2);
  const left = site.count - sizeOf(scaled.flat());
  const isBetter = 2 * left < site.count - held && left < (1 - LIMITS.explained.unnamed) * site.count;
  return isBetter && scaled.length > objects.length ? scaled : objects;
}
