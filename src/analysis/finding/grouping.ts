import { allIndexes } from '../../math/cloud';
import { BATCH, type Steps } from '../../math/steps';
import { UP } from '../../math/vector';
import { areClear } from './circles/separation';
import { isThin, sizeOf, traceMost, type Rings, type Trace } from './circles/trace';
import { LIMITS } from './limits';
import type { Naming } from './names/namings';
import { withoutAccidents } from './objects/accidents';
import { believed } from './objects/belief';
import { chainsOf, type Chain } from './objects/chains';
import { withoutFittings } from './objects/fittings';
import { ringsOf } from './objects/merge';
import { groupedBy } from './points/lists';
import type { Site } from './points/site';
import { stackAlong } from './search/gaps';
import { searchAmong } from './search/search';

type Groups = ReadonlyMap<string, number[]>;

const GROUPS_A_STEP = 20;

function* objectsIn(site: Site, chains: readonly Chain[]): Steps<Rings[]> {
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

/** The named groups that are each one ring or shell; null as soon as they cannot hold enough of the points. */
function* namedTraces(site: Site, named: Groups, isObeyed: boolean): Steps<Trace[] | null> {
  const groups = [...named];
  let spare = groups.reduce((sum, entry) => sum + entry[1].length, 0) - LIMITS.explained.named * site.count;
  const traces: Trace[] = [];
  for (let k = 0; k < groups.length && (isObeyed || spare >= 0); k++) {
    const [name, group] = groups[k];
    const trace = traceMost(site, group);
    // So many other shots may be a second object under the same name.
    if (trace && (isObeyed || group.length - trace.members.length < LIMITS.provingSpots))
      traces.push({ ...trace, name });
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
function isBorneOut({ joints }: Chain): boolean {
  const apart = joints.map(({ separation }) => separation).filter((separation) => separation > 0);
  return 2 * apart.length >= joints.length && areClear(apart);
}

/** The objects that a naming gives, and geometry among the rest. Null where the geometry belies the names. */
export function* objectsNamed(site: Site, naming: Naming): Steps<Rings[] | null> {
  const groups = groupedBy(allIndexes(site.count), (i) => naming.names[site.rows[i]]);
  const isObeyed = naming.basis === 'column';
  const traces = yield* namedTraces(site, groups, isObeyed);
  if (!traces) return null;
  const chains = yield* chainsOf(site, traces);
  let objects = yield* objectsIn(site, isObeyed ? chains : chains.filter(isBorneOut));
  const rings = objects.flat();
  if (!isObeyed && (rings.length < 2 || sizeOf(rings) < LIMITS.explained.named * site.count)) return null;

  const used = new Set(rings.map(({ name }) => name));
  const rest = allIndexes(site.count).filter((i) => {
    const name = naming.names[site.rows[i]];
    return name === null || !(isObeyed || used.has(name));
  });
  const others = yield* searchAmong(site, rest, rings);
  if (others.length > 0) objects = yield* objectsOf(site, [...rings, ...others]);
  if (isObeyed) return objects;
  const split: Rings[] = [];
  for (const each of objects) split.push(yield* withLevels(site, each, groups));
  return split;
}
