import { allIndexes } from '../../math/indexes';
import { maxBy, sortedBy, sumBy } from '../../math/lists';
import type { Steps } from '../../math/steps';
import { UP } from '../../math/vector';
import { objectsByGeometry } from './by-geometry';
import { objectsByNames } from './by-names';
import { asTold } from './chosen-rule';
import type { Rings } from './circles/trace';
import {
  allInOneRing,
  type Findable,
  type Found,
  type FoundObject,
  type FoundRing,
  type Search,
} from './found';
import { giveNames } from './names/give-names';
import { namingsOf, type Naming, type Namings } from './names/namings';
import { arrange, isStanding } from './objects/arrange';
import { draftOf, type Draft } from './objects/drafts';
import { addNearShots } from './objects/near-shots';
import { principalAxes } from './search/cuts';
import { withoutFloorAndRoof } from './search/floor-and-roof';
import { glanceAt } from './search/glance';
import { bestStack } from './search/stacks';
import { siteOf, type Site } from './site';

/** By the first naming that the geometry bears out, or else by geometry alone. */
function* group(
  site: Site,
  namings: Namings,
  rule: Search['rule'],
): Steps<{ objects: Rings[]; naming: Naming | null }> {
  for (const read of namings) {
    const naming = yield* read();
    const objects = naming && (yield* objectsByNames(site, naming));
    if (objects) return { objects, naming };
  }
  const all = allIndexes(site.count);
  if (rule === 'height' || rule === 'axis') {
    const stack = yield* bestStack(site, all, rule === 'height' ? [UP] : principalAxes(site, all));
    if (stack.length > 0) return { objects: [stack], naming: null };
  } else if (rule !== 'auto') return { objects: [], naming: null };
  const objects = yield* objectsByGeometry(site);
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

function* sortedOut(site: Site, points: readonly Findable[], search: Search): Steps<Found | null> {
  const { rule } = search;
  if (site.count === 0) return null;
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
  if (ringCount(drafts) < 2) return null;
  yield;
  const arranged = arrange(site, points, drafts);
  const objects = search.isOneObject ? [asOneObject(arranged)] : arranged;
  if (objects.every(({ rings }) => rings.length === 1)) return { objects, basis: null };
  return { objects, basis: rule === 'auto' ? basisOf(drafts, naming) : rule };
}

/** Where nearly all points lie on one ring, only a sample of it and the other points need be searched. */
function* isPlainlyOneRing(points: readonly Findable[], search: Search): Steps<boolean> {
  const glance = search.rule === 'auto' ? glanceAt(points, search) : null;
  if (!glance || glance.off.length < 3) return glance !== null;
  return !(yield* findAmong([...glance.on, ...glance.off], search));
}

function* findAmong(points: readonly Findable[], search: Search): Steps<Found | null> {
  if (yield* isPlainlyOneRing(points, search)) return null;
  return yield* sortedOut(siteOf(points, search), points, search);
}

/** Finds the objects among a day's points, and the rings of each. Null where it can tell no two rings apart. */
export function* findObjects(points: readonly Findable[], search: Search): Steps<Found | null> {
  if (yield* isPlainlyOneRing(points, search)) return null;
  const site = siteOf(points, search);
  const rows = yield* withoutFloorAndRoof(site, points);
  if (!rows) return yield* sortedOut(site, points, search);
  const onWalls = rows.map((row) => points[row]);
  const { objects, basis } = (yield* findAmong(onWalls, search)) ?? allInOneRing(rows.length);
  const inAll = (ring: FoundRing): FoundRing => ({ ...ring, members: ring.members.map((i) => rows[i]) });
  return { basis, objects: objects.map((object) => ({ ...object, rings: object.rings.map(inAll) })) };
}
