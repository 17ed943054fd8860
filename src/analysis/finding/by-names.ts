import { allIndexes, indexesWhere } from '../../math/indexes';
import { groupedBy, sumBy } from '../../math/lists';
import type { Steps } from '../../math/steps';
import { UP } from '../../math/vector';
import { objectsIn, objectsOf } from './by-geometry';
import { areClear } from './circles/separation';
import { isRound, isThin } from './circles/outline';
import { isBunched, isInTwo, sizeOf, traceMost, type Rings, type Trace } from './circles/trace';
import { LIMITS } from './limits';
import type { Naming } from './names/namings';
import { chainsOf, type Chain } from './objects/chains';
import { pileLevelsOf, withPileLevels } from './objects/levels';
import { areSweepsOfHopper } from './objects/surfaces';
import { takenBy } from './search/pool';
import { searchAmong } from './search/search';
import { stackAlong } from './search/stacks';
import type { Site } from './site';

type Groups = ReadonlyMap<string, number[]>;

const GROUPS_A_STEP = 20;

/** A name may cover several objects: a second one among the shots left over, or the piles of a cap. */
function isOneObject(trace: Trace, group: readonly number[]): boolean {
  const { members, outline } = trace;
  const isCap = isBunched(trace) && isThin(outline) && !isRound(outline);
  return group.length - members.length < LIMITS.provingSpots && !isCap;
}

/** The named groups that are each one ring or shell; null as soon as they cannot hold enough of the points. */
function* namedTraces(site: Site, named: Groups, isObeyed: boolean): Steps<Trace[] | null> {
  const names = Array.from(named.keys());
  const groups = Array.from(named.values());
  let spare = sumBy(groups, ({ length }) => length) - LIMITS.explained.named * site.count;
  const traces: Trace[] = [];
  for (let k = 0; k < groups.length && (isObeyed || spare >= 0); k++) {
    const group = groups[k];
    const trace = traceMost(site, group);
    // The two levels of a raked pile make no circle from above, and a false one from the side.
    const isWhole =
      trace?.members.length === group.length && (trace.outline.view === 'plan' || !isInTwo(trace.outline));
    const levels = isObeyed || isWhole ? null : pileLevelsOf(site, group);
    if (levels) traces.push(...levels);
    else if (trace && (isObeyed || isOneObject(trace, group))) traces.push({ ...trace, name: names[k] });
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
export function* objectsByNames(site: Site, naming: Naming): Steps<Rings[] | null> {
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
