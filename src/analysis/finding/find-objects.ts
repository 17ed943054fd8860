import { allIndexes, includedIndexes } from '../../math/cloud';
import { maxBy, sortedBy, sumBy } from '../../math/lists';
import type { Steps } from '../../math/steps';
import { UP } from '../../math/vector';
import { asTold } from './chosen-rule';
import type { Rings } from './circles/trace';
import type { Findable, Found, FoundObject, FoundRing, Search } from './found';
import { objectsNamed, objectsUnnamed } from './grouping';
import { giveNames } from './names/give-names';
import { namingsOf, type Naming, type Namings } from './names/namings';
import { arrange, isStanding } from './objects/arrange';
import { addNearShots, draftOf, type Draft } from './objects/drafts';
import { siteOf, type Site } from './points/site';
import { withoutFloorAndRoof } from './search/floor-and-roof';
import { bestStack, principalAxes } from './search/gaps';
import { glanceAt, type Glance } from './search/glance';

const allInOneRing = (count: number): Found => ({
  objects: [{ name: null, kind: 'circle', rings: [{ name: null, members: allIndexes(count) }] }],
  basis: null,
});

/** By the first naming that the geometry bears out, or else by geometry alone. */
function* group(
  site: Site,
  namings: Namings,
  rule: Search['rule'],
): Steps<{ objects: Rings[]; naming: Naming | null }> {
  for (const read of namings) {
    const naming = yield* read();
    const objects = naming && (yield* objectsNamed(site, naming));
    if (objects) return { objects, naming };
  }
  const all = allIndexes(site.count);
  if (rule === 'height' || rule === 'axis') {
    const stack = yield* bestStack(site, all, rule === 'height' ? [UP] : principalAxes(site, all));
    if (stack.length > 0) return { objects: [stack], naming: null };
  } else if (rule !== 'auto') return { objects: [], naming: null };
  const objects = yield* objectsUnnamed(site);
  const followsRule = (rings: Rings): boolean =>
    rings.length > 1 && isStanding(draftOf(site, rings)) === (rule === 'height');
  return { objects: rule === 'auto' || objects.some(followsRule) ? objects : [], naming: null };
}

function basisOf(drafts: readonly Draft[], naming: Naming | null): Found['basis'] {
  const longest = maxBy(drafts, ({ rings }) => rings.length);
  if (naming && longest.rings.some((ring) => ring.name !== null)) return naming.basis;
  return longest.rings.length > 1 && isStanding(longest) ? 'height' : 'axis';
}

function asOneObject(objects: readonly FoundObject[]): FoundObject {
  const { kind } = maxBy(objects, ({ rings }) => rings.length);
  const rings = objects.flatMap((object) => object.rings);
  const haveNames = rings.every((ring) => ring.name !== null);
  return {
    name: null,
    kind: kind === 'pile' ? 'circle' : kind,
    rings: haveNames ? sortedBy(rings, ({ members }) => members[0]) : rings,
  };
}

const ringCount = (drafts: readonly Draft[]): number => sumBy(drafts, ({ rings }) => rings.length);

function* isPlainlyOneRing(glance: Glance | null, search: Search): Steps<boolean> {
  if (!glance || glance.off.length < 3) return glance !== null;
  const { objects } = yield* findAmong([...glance.on, ...glance.off], search);
  return objects.length === 1 && objects[0].rings.length === 1;
}

function* findAmong(
  points: readonly Findable[],
  search: Search,
  glance: Glance | null = glanceAt(points, search),
): Steps<Found> {
  const { rule } = search;
  const isTold = rule !== 'auto' || points.some(({ ringColumn }) => ringColumn);
  if (!isTold && (yield* isPlainlyOneRing(glance, search))) return allInOneRing(points.length);
  const site = siteOf(points, includedIndexes(points), search);
  if (site.count === 0) return allInOneRing(points.length);
  yield;
  const namings = namingsOf(points, rule);
  const grouping = yield* group(site, namings, rule);
  let drafts = grouping.objects.map((rings) => draftOf(site, rings));
  const naming =
    ringCount(drafts) > 1 || grouping.naming
      ? yield* giveNames(points, drafts, namings, grouping.naming)
      : null;
  if (ringCount(drafts) > 1) yield* addNearShots(points, drafts, search.metre);
  else if (rule !== 'auto') drafts = [yield* asTold(site, points, namings, rule)];
  if (ringCount(drafts) < 2) return allInOneRing(points.length);
  yield;
  const arranged = arrange(site, points, drafts);
  const objects = search.isOneObject ? [asOneObject(arranged)] : arranged;
  if (objects.every(({ rings }) => rings.length === 1)) return { objects, basis: null };
  return { objects, basis: rule === 'auto' ? basisOf(drafts, naming) : rule };
}

/** Finds the objects among a day's points, and the rings of each. */
export function* findObjects(points: readonly Findable[], search: Search): Steps<Found> {
  const glance = glanceAt(points, search);
  const rest = glance?.off.length === 0 ? null : yield* withoutFloorAndRoof(points, search);
  if (!rest) return yield* findAmong(points, search, glance);
  const onWalls = rest.map((i) => points[i]);
  const { objects, basis } = yield* findAmong(onWalls, search);
  const inAll = (ring: FoundRing): FoundRing => ({ ...ring, members: ring.members.map((i) => rest[i]) });
  return { basis, objects: objects.map((object) => ({ ...object, rings: object.rings.map(inAll) })) };
}
