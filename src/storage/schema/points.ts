import * as v from 'valibot';
import { memoize } from '../../math/memoize';
import { MAX_POINTS, type AxisStation, type ScheduledPile, type SurveyPoint } from '../../project/project';
import type { NamedPoint } from '../../project/staking';

type PointTuple = [
  id: number,
  label: string,
  x: number,
  y: number,
  z: number,
  flags: number,
  ring: number | null,
  sourceLine: number,
  code?: string | null,
  ringColumn?: string | null,
  radialOffset?: number | null,
  normalOffset?: number | null,
];

const [INCLUDED, KEPT, PINNED] = [1, 2, 4];
const { isFinite, isInteger } = Number;

// Checked by hand: a schema for each of 120,000 values would hold a phone for half a second.
const isPointTuple = (p: unknown): p is PointTuple =>
  Array.isArray(p) &&
  isInteger(p[0]) &&
  typeof p[1] === 'string' &&
  isFinite(p[2]) &&
  isFinite(p[3]) &&
  isFinite(p[4]) &&
  isInteger(p[5]) &&
  p[5] === (p[5] & (INCLUDED | KEPT | PINNED)) &&
  (p[6] === null || isInteger(p[6])) &&
  isInteger(p[7]) &&
  typeof (p[8] ?? '') === 'string' &&
  typeof (p[9] ?? '') === 'string' &&
  isFinite(p[10] ?? 0) &&
  isFinite(p[11] ?? 0);

const pointOf = (p: PointTuple): SurveyPoint => ({
  id: p[0],
  label: p[1],
  x: p[2],
  y: p[3],
  z: p[4],
  code: p[8] ?? null,
  ringColumn: p[9] ?? null,
  ring: p[6],
  included: (p[5] & INCLUDED) > 0,
  kept: (p[5] & KEPT) > 0,
  pinned: (p[5] & PINNED) > 0,
  radialOffset: p[10] ?? null,
  normalOffset: p[11] ?? null,
  sourceLine: p[7],
});

const isStationTuple = (s: unknown): s is number[] => Array.isArray(s) && s.length === 4 && s.every(isFinite);
const stationOf = (s: number[]): AxisStation => ({ chainage: s[0], x: s[1], y: s[2], z: s[3] });

const listOf = <Tuple, Item>(isTuple: (value: unknown) => value is Tuple, itemOf: (tuple: Tuple) => Item) =>
  v.pipe(
    v.custom<Tuple[]>((list) => Array.isArray(list) && list.every(isTuple)),
    v.transform((list) => list.map(itemOf)),
  );

type PileTuple = [name: string, x: number, y: number, cutOff: number | null, diameter: number | null];

const isPileTuple = (p: unknown): p is PileTuple =>
  Array.isArray(p) &&
  p.length === 5 &&
  typeof p[0] === 'string' &&
  [p[1], p[2], p[3] ?? 0, p[4] ?? 0].every(isFinite);

export const hasUniqueIds = (items: readonly { readonly id: number }[]): boolean =>
  new Set(items.map(({ id }) => id)).size === items.length;

export const Points = v.pipe(
  listOf(isPointTuple, pointOf),
  v.maxLength(MAX_POINTS),
  v.check((points) => hasUniqueIds(points)),
);
export const Stations = v.pipe(listOf(isStationTuple, stationOf), v.minLength(2));
export const Piles = listOf(isPileTuple, ([name, x, y, cutOff, diameter]): ScheduledPile => ({
  name,
  x,
  y,
  cutOff,
  diameter,
}));

type NamedTuple = [label: string, x: number, y: number, z: number];

const isNamedTuple = (p: unknown): p is NamedTuple =>
  Array.isArray(p) && p.length === 4 && typeof p[0] === 'string' && [p[1], p[2], p[3]].every(isFinite);

export const NamedPoints = listOf(isNamedTuple, (p): NamedPoint => ({
  label: p[0],
  x: p[1],
  y: p[2],
  z: p[3],
}));

export const storedNamedPoints = (points: readonly NamedPoint[]): NamedTuple[] =>
  points.map(({ label, x, y, z }) => [label, x, y, z]);
export const storedStations = (axis: readonly AxisStation[]): number[][] =>
  axis.map(({ chainage, x, y, z }) => [chainage, x, y, z]);
export const storedPiles = (piles: readonly ScheduledPile[]): PileTuple[] =>
  piles.map(({ name, x, y, cutOff, diameter }) => [name, x, y, cutOff, diameter]);

function tupleOf(p: SurveyPoint): PointTuple {
  const tuple: PointTuple = [
    p.id,
    p.label,
    p.x,
    p.y,
    p.z,
    (p.included ? INCLUDED : 0) | (p.kept ? KEPT : 0) | (p.pinned ? PINNED : 0),
    p.ring,
    p.sourceLine,
    p.code,
    p.ringColumn,
    p.radialOffset,
    p.normalOffset,
  ];
  while (tuple[tuple.length - 1] === null) tuple.pop();
  return tuple;
}

// Points are tuples, which halves a record, and are written out again only when one has changed.
export const storedPoints = memoize((points: readonly SurveyPoint[]) => {
  const tuples = points.map(tupleOf);
  return {
    json: JSON.stringify(tuples),
    isValid: tuples.length <= MAX_POINTS && tuples.every(isPointTuple) && hasUniqueIds(points),
  };
});
