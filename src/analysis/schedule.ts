import { memoize } from '../math/memoize';
import { along, distance, type Vec } from '../math/vector';
import { swapPlan } from '../project/convert';
import type { ScheduledPile } from '../project/project';
import { markOf, type ToleranceMark } from './design-comparison';
import type { ObjectResult } from './evaluation';

/** As built less design, in plan. */
export interface Placement {
  readonly pile: ScheduledPile;
  readonly dx: number;
  readonly dy: number;
  readonly distance: number;
  /** The centre was carried along the rake to the cut-off level. */
  readonly isAtCutOff: boolean;
  readonly mark: ToleranceMark;
}

export interface ScheduleMatch {
  /** The objects stand where the schedule would have them with east and north swapped, so none is matched. */
  readonly isSwapped: boolean;
  /** For the id of each object that needs the user's word, the rows that it may be. */
  readonly questions: ReadonlyMap<number, readonly number[]>;
  readonly notSurveyed: readonly ScheduledPile[];
}

/** A pile is sought within this many metres or this many of its radii, whichever is more. */
const REACH = { metres: 1, radii: 4 };
/** A second row is a rival while it is less than this many times as far. */
const RIVAL = 2;

const keyOf = (name: string): string => name.toLowerCase().replace(/\s+/g, '');

const indexOf = memoize((piles: readonly ScheduledPile[]) => {
  const byName = new Map<string, number[]>();
  piles.forEach(({ name }, row) => byName.get(keyOf(name))?.push(row) ?? byName.set(keyOf(name), [row]));
  const cutOffs = piles.flatMap(({ cutOff }) => cutOff ?? []).sort((a, b) => a - b);
  return {
    byName,
    cutOffRange: [...cutOffs.slice(0, 1), ...cutOffs.slice(-1)],
    westFirst: piles.map((_, row) => row).sort((a, b) => piles[a].x - piles[b].x),
  };
});

function rowsNear(piles: readonly ScheduledPile[], { x, y }: Vec, reach: number): number[] {
  const { westFirst } = indexOf(piles);
  let first = 0;
  for (let end = westFirst.length; first < end;) {
    const middle = (first + end) >> 1;
    if (piles[westFirst[middle]].x < x - reach) first = middle + 1;
    else end = middle;
  }
  const rows: number[] = [];
  for (let k = first; k < westFirst.length && piles[westFirst[k]].x <= x + reach; k++) {
    const pile = piles[westFirst[k]];
    if ((pile.x - x) ** 2 + (pile.y - y) ** 2 <= reach * reach) rows.push(westFirst[k]);
  }
  return rows;
}

type Built = ObjectResult & { readonly outline: NonNullable<ObjectResult['outline']> };

const isBuilt = (result: ObjectResult): result is Built => result.outline !== null && result.sound.length > 0;

/** Between two levels, or on one wall where it is beyond its scatter. */
const rakeOf = ({ lean }: Built): Vec | null =>
  lean && (lean.between || lean.bearing95Deg !== null) ? lean.rate : null;

function centerAt(built: Built, cutOff: number | null): Vec {
  const [{ center }, rake] = [built.outline, rakeOf(built)];
  return rake && cutOff !== null ? along(center, { ...rake, z: 1 }, cutOff - center.z) : center;
}

function placedAgainst(built: Built, pile: ScheduledPile): Built {
  const { outline, object } = built;
  const center = centerAt(built, pile.cutOff);
  const isAtCutOff = center !== outline.center;
  const [dx, dy] = [center.x - pile.x, center.y - pile.y];
  const distance = Math.hypot(dx, dy);
  const mark = markOf(distance, object.design.positionTolerance);
  return {
    ...built,
    outline: { ...outline, center },
    placement: { pile, dx, dy, distance, isAtCutOff, mark },
    isOutside: built.isOutside || mark === 'outside',
  };
}

/** The rows that an object may be, and how plainly it says so: by position, by name, or by the user's word. */
interface Claim {
  readonly built: Built;
  readonly rows: readonly number[];
  readonly strength: 0 | 1 | 2;
}

function claimOf(built: Built, piles: readonly ScheduledPile[], metre: number): Claim {
  const { scheduleRow, name, namedBy } = built.object;
  if (scheduleRow !== null)
    return { built, rows: scheduleRow === 'none' || !piles[scheduleRow] ? [] : [scheduleRow], strength: 2 };
  const { byName, cutOffRange } = indexOf(piles);
  const { center, radius } = built.outline;
  /** The nearest of these rows with its rivals, and how far it is. */
  function closest(rows: readonly number[]): { rows: number[]; gap: number } {
    const gaps = rows
      .map((row) => {
        const { x, y } = centerAt(built, piles[row].cutOff);
        return { row, gap: Math.hypot(x - piles[row].x, y - piles[row].y) };
      })
      .sort((a, b) => a.gap - b.gap);
    const least = gaps[0]?.gap ?? Infinity;
    return { rows: gaps.filter(({ gap }) => gap <= RIVAL * least).map(({ row }) => row), gap: least };
  }
  const reach = Math.max(REACH.metres * metre, REACH.radii * radius);
  const drifts = cutOffRange.map((cutOff) => distance({ ...centerAt(built, cutOff), z: center.z }, center));
  const near = closest(rowsNear(piles, center, RIVAL * reach + Math.max(0, ...drifts)));
  const byPosition = near.gap <= reach ? near.rows : [];
  const named = closest((namedBy !== 'app' && byName.get(keyOf(name))) || []);
  if (named.rows.length === 0) return { built, rows: byPosition, strength: 0 };
  // A pile that stands on another's place, far from its own, may have been given the wrong name.
  const isElsewhere = named.gap > Math.min(reach, RIVAL * near.gap);
  return { built, rows: [...new Set([...named.rows, ...(isElsewhere ? byPosition : [])])], strength: 1 };
}

/** Matches by name and else by position, and gives the objects again with their placements. */
export function matchSchedule(
  objects: readonly ObjectResult[],
  piles: readonly ScheduledPile[],
  metre: number,
): { objects: readonly ObjectResult[]; schedule: ScheduleMatch } {
  const all = objects.filter(isBuilt);
  const standingOnARow = (place: (center: Vec) => Vec): number =>
    all.filter(({ outline }) => rowsNear(piles, place(outline.center), outline.radius).length > 0).length;
  if (standingOnARow(swapPlan) > Math.max(2 * standingOnARow((center) => center), all.length / 3))
    return { objects, schedule: { isSwapped: true, questions: new Map(), notSurveyed: [] } };

  const claims = all.map((built) => claimOf(built, piles, metre));
  const taken = new Set<number>();
  const placed = new Map<ObjectResult, ObjectResult>();
  const questions = new Map<number, readonly number[]>();
  for (const strength of [2, 1, 0]) {
    const round = claims
      .filter((claim) => claim.strength === strength)
      .map(({ built, rows }) => ({ built, rows: rows.filter((row) => !taken.has(row)) }));
    const claimants = new Map<number, number>();
    for (const { rows } of round)
      if (rows.length === 1) claimants.set(rows[0], (claimants.get(rows[0]) ?? 0) + 1);
    for (const { built, rows } of round) {
      if (rows.length === 1 && (strength === 2 || claimants.get(rows[0]) === 1)) {
        taken.add(rows[0]);
        placed.set(built, placedAgainst(built, piles[rows[0]]));
      } else if (rows.length > 0) questions.set(built.object.id, rows);
    }
  }
  const asked = new Set([...questions.values()].flat());
  return {
    objects: objects.map(
      (result) =>
        placed.get(result) ?? {
          ...result,
          hasNamesake: indexOf(piles).byName.has(keyOf(result.object.name)),
        },
    ),
    schedule: {
      isSwapped: false,
      questions,
      notSurveyed: piles.filter((_, row) => !taken.has(row) && !asked.has(row)),
    },
  };
}
