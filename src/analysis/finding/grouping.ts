import { allIndexes, indexesWhere } from '../../math/cloud';
import { groupedBy, sortedBy, sumBy } from '../../math/lists';
import { medianOf } from '../../math/order';
import { BATCH, type Steps } from '../../math/steps';
import { distance, UP, type Vec } from '../../math/vector';
import { areClear } from './circles/separation';
import {
  isBunched,
  isInTwo,
  isThin,
  isTwoRows,
  sizeOf,
  traceMost,
  type Rings,
  type Trace,
} from './circles/trace';
import { LIMITS } from './limits';
import type { Naming } from './names/namings';
import { withoutAccidents } from './objects/accidents';
import { believed } from './objects/belief';
import { chainsOf, type Chain } from './objects/chains';
import { withoutFittings } from './objects/fittings';
import { pileLevelsOf, withPileLevels } from './objects/levels';
import { ringsOf } from './objects/merge';
import { familiesOf, isPileSized, radiusOf } from './objects/piles';
import { areSweepsOfHopper } from './objects/surfaces';
import type { Site } from './site';
import { stackAlong } from './search/stacks';
import { takenBy } from './search/pool';
import { searchAmong } from './search/search';

type Groups = ReadonlyMap<string, number[]>;

const GROUPS_A_STEP = 20;
const SAMPLE = 40;
/** Six at each of two levels. */
const FEW_SHOTS = 12;

function* objectsIn(site: Site, chains: readonly Chain[]): Steps<Rings[]> {
  const objects: Rings[] = [];
  for (const chain of chains) {
    objects.push(chain.joints.length > 0 ? yield* ringsOf(site, chain) : chain.traces);
    if (objects.length % BATCH === 0) yield;
  }
  return yield* withoutAccidents(site, yield* believed(site, objects));
}

function* objectsOf(site: Site, traces: readonly Trace[]): Steps<Rings[]> {
  return yield* objectsIn(site, yield* chainsOf(site, withoutFittings(site, traces)));
}

function* objectsOn(site: Site): Steps<Rings[]> {
  const traces = yield* searchAmong(site, allIndexes(site.count), []);
  if (traces.length > 2 && areSweepsOfHopper(site, traces)) return [];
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
export function* objectsUnnamed(site: Site): Steps<Rings[]> {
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

/** A name may cover several objects: a second one among the shots left over, or the piles of a cap. */
function isOneObject(trace: Trace, group: readonly number[]): boolean {
  const { members, outline } = trace;
  const isCap = isBunched(trace) && isThin(outline) && outline.scatter > LIMITS.roundScatter * outline.radius;
  return group.length - members.length < LIMITS.provingSpots && !isCap;
}

/** The named groups that are each one ring or shell; null as soon as they cannot hold enough of the points. */
function* namedTraces(site: Site, named: Groups, isObeyed: boolean): Steps<Trace[] | null> {
  const groups = [...named];
  let spare = sumBy(groups, (entry) => entry[1].length) - LIMITS.explained.named * site.count;
  const traces: Trace[] = [];
  for (let k = 0; k < groups.length && (isObeyed || spare >= 0); k++) {
    const [name, group] = groups[k];
    const trace = traceMost(site, group);
    // The two levels of a raked pile make no circle from above, and a false one from the side.
    const isWhole =
      trace?.members.length === group.length && (trace.outline.view === 'plan' || !isInTwo(trace.outline));
    const levels = isObeyed || isWhole ? null : pileLevelsOf(site, group);
    if (levels) traces.push(...levels);
    else if (trace && (isObeyed || isOneObject(trace, group))) traces.push({ ...trace, name });
    else spare -= group.length;
    if (k % GROUPS_A_STEP === 0 || group.length > 100) yield;
  }
  return isObeyed || (spare >= 0 && traces.length > 1) ? traces : null;
}

/** A name that stands alone may be that of a whole object, shot at several levels. */
function* withLevels(site: Site, rings: Rings, groups: Groups): Steps<Rings> {
  const [{ plan, members, name }] = rings;
  const group = name === null ? undefined : groups.get(name);
  if (rings.length > 1 || !group || (plan && isThin(plan) && members.length === group.length)) return rings;
  yield;
  return (yield* stackAlong(site, group, UP)) ?? rings;
}

/** Names may be those of set-ups or sweeps. They are those of rings where half of the neighbours stand apart. */
function isBorneOut(site: Site, { traces, joints }: Chain): boolean {
  const apart = joints.map(({ separation }) => separation).filter((separation) => separation > 0);
  return 2 * apart.length >= joints.length && areClear(apart) && !areSweepsOfHopper(site, traces);
}

/** The objects that a naming gives, and geometry among the rest. Null where the geometry belies the names. */
export function* objectsNamed(site: Site, naming: Naming): Steps<Rings[] | null> {
  const groups = groupedBy(allIndexes(site.count), (i) => naming.names[site.rows[i]]);
  const isObeyed = naming.basis === 'column';
  const traces = yield* namedTraces(site, groups, isObeyed);
  if (!traces) return null;
  const chains = yield* chainsOf(site, traces);
  let objects = yield* objectsIn(site, isObeyed ? chains : chains.filter((chain) => isBorneOut(site, chain)));
  const rings = objects.flat();
  if (!isObeyed && (rings.length < 2 || sizeOf(rings) < LIMITS.explained.named * site.count)) return null;

  const used = new Set(rings.map(({ name }) => name));
  const rest = indexesWhere(takenBy(site, rings), 0).filter((i) => {
    const name = naming.names[site.rows[i]];
    return name === null || !(isObeyed || used.has(name));
  });
  const others = yield* searchAmong(site, rest, rings);
  if (others.length > 0) objects = yield* objectsOf(site, [...rings, ...others]);
  if (isObeyed) return objects;
  const split: Rings[] = [];
  for (const each of objects) split.push(yield* withLevels(site, each, groups));
  return yield* withPileLevels(site, split);
}
