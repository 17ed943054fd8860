import { findObjects } from '../../src/analysis/finding/find-objects';
import { allInOneRing, type Findable, type Found, type Search } from '../../src/analysis/finding/found';
import { seededRandom } from '../../src/math/random';
import { atOnce } from '../../src/math/steps';
import type { Vec } from '../../src/math/vector';
import type { Site } from '../simulator/sites';

/** A point that knows where it belongs. A stray has no object. */
export interface Known extends Vec, Partial<Omit<Findable, keyof Vec>> {
  object?: string;
  ring?: number;
}

export const findable = (points: readonly Known[]): Findable[] =>
  points.map(({ x, y, z, label, code = null, ringColumn = null, included = true }, i) => ({
    x,
    y,
    z,
    label: label ?? String(i + 1),
    code,
    ringColumn,
    included,
  }));

export const SEARCH: Search = { rule: 'auto', isOneObject: false, metre: 1, decimalStep: 0.001 };

export const find = (points: readonly Known[], search: Partial<Search> = {}): Found =>
  atOnce(findObjects)(findable(points), { ...SEARCH, ...search }) ?? allInOneRing(points.length);

export const sizes = ({ objects }: Found): number[][] =>
  objects.map(({ rings }) => rings.map(({ members }) => members.length));

export function knownFrom({ shots, objects }: Site, prefix = ''): Known[] {
  const places = new Map(
    objects.flatMap(({ rings }, object) =>
      rings.flatMap((labels, ring) =>
        labels.map((label) => [label, { object: prefix + object, ring }] as const),
      ),
    ),
  );
  return shots.map((shot) => ({ ...shot, ...places.get(shot.label) }));
}

export function shuffled<Item>(items: readonly Item[], seed = 1): Item[] {
  const random = seededRandom(seed);
  return items
    .map((item) => ({ item, key: random() }))
    .sort((a, b) => a.key - b.key)
    .map(({ item }) => item);
}

export const unnamed = (points: readonly Known[]): Known[] =>
  points.map(({ x, y, z, object, ring }) => ({ x, y, z, object, ring }));

export const scaled = (points: readonly Known[], factor: number): Known[] =>
  points.map((point) => ({ ...point, x: point.x * factor, y: point.y * factor, z: point.z * factor }));

/** Moves the middle of the points that lie on objects to a place in plan, and their lowest to zero. */
export function movedTo(points: readonly Known[], x: number, y: number): Known[] {
  const on = points.filter(({ object }) => object !== undefined);
  const [xs, ys, zs] = (['x', 'y', 'z'] as const).map((axis) => on.map((point) => point[axis]));
  const middle = (values: number[]) => (Math.min(...values) + Math.max(...values)) / 2;
  const [dx, dy, dz] = [x - middle(xs), y - middle(ys), -Math.min(...zs)];
  return points.map((point) => ({ ...point, x: point.x + dx, y: point.y + dy, z: point.z + dz }));
}

/** What is wrong with a grouping; null if it has exactly the true objects and rings, each with all its shots. */
export function faultOf(points: readonly Known[], { objects }: Found = find(points)): string | null {
  const ringOf = ({ object, ring = 0 }: Known) => `${object}/${ring}`;
  const on = points.filter(({ object }) => object !== undefined);
  const [objectCount, ringCount] = [
    new Set(on.map(({ object }) => object)).size,
    new Set(on.map(ringOf)).size,
  ];
  const held = objects.map(({ rings }) =>
    rings.map(({ members }) => members.map((i) => points[i]).filter(({ object }) => object !== undefined)),
  );
  const rings = held.flat();
  if (held.length !== objectCount || rings.length !== ringCount)
    return `${held.length} objects of ${rings.length} rings, not ${objectCount} of ${ringCount}`;
  if (rings.some((ring) => new Set(ring.map(ringOf)).size !== 1)) return 'a ring is mixed or false';
  if (held.some((each) => new Set(each.flat().map(({ object }) => object)).size > 1))
    return 'an object is mixed';
  const lost = on.length - rings.flat().length;
  return lost === 0 ? null : `${lost} shots are on no ring`;
}
