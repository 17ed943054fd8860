import { memoize } from '../math/memoize';
import { along, type Vec } from '../math/vector';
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
  return { byName, westFirst: piles.map((_, row) => row).sort((a, b) => piles[a].x - piles[b].x) };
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

function placedAgainst(built: Built, pile: ScheduledPile): Built & { placement: Placement } {
  const { outline, lean, object } = built;
  const isAtCutOff = !!lean?.between && pile.cutOff !== null;
  const center = isAtCutOff
    ? along(outline.center, { ...lean.rate, z: 1 }, pile.cutOff - outline.center.z)
    : outline.center;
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

function claimOf(built: Built, piles: readonly ScheduledPile[], near: readonly number[]): Claim {
  const { scheduleRow, name, namedBy } = built.object;
  if (scheduleRow !== null)
    return { built, rows: scheduleRow === 'none' || !piles[scheduleRow] ? [] : [scheduleRow], strength: 2 };
  const gapTo = (row: number): number => placedAgainst(built, piles[row]).placement.distance;
  const closest = (rows: readonly number[]): number[] =>
    [...rows]
      .sort((a, b) => gapTo(a) - gapTo(b))
      .filter((row, k, sorted) => k === 0 || gapTo(row) <= RIVAL * gapTo(sorted[0]));
  const named = (namedBy !== 'app' && indexOf(piles).byName.get(keyOf(name))) || [];
  if (named.length === 0) return { built, rows: closest(near), strength: 0 };
  // A pile that stands on another's place, far from its own, may have been given the wrong name.
  const isElsewhere = near.length > 0 && !named.some((row) => near.includes(row));
  return { built, rows: [...closest(named), ...(isElsewhere ? closest(near) : [])], strength: 1 };
}

/** Matches by name and else by position, and gives the objects again with their placements. */
export function matchSchedule(
  objects: readonly ObjectResult[],
  piles: readonly ScheduledPile[],
  metre: number,
): { objects: readonly ObjectResult[]; schedule: ScheduleMatch } {
  const all = objects.filter(isBuilt);
  const nearTo = (place: (center: Vec) => Vec): number[][] =>
    all.map(({ outline }) =>
      rowsNear(piles, place(outline.center), Math.max(REACH.metres * metre, REACH.radii * outline.radius)),
    );
  const standingOnARow = (place: (center: Vec) => Vec): number =>
    all.filter(({ outline }) => rowsNear(piles, place(outline.center), outline.radius).length > 0).length;
  if (standingOnARow(swapPlan) > Math.max(2 * standingOnARow((center) => center), all.length / 3))
    return { objects, schedule: { isSwapped: true, questions: new Map(), notSurveyed: [] } };

  const claims = nearTo((center) => center).map((near, i) => claimOf(all[i], piles, near));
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
    objects: objects.map((result) => placed.get(result) ?? result),
    schedule: {
      isSwapped: false,
      questions,
      notSurveyed: piles.filter((_, row) => !taken.has(row) && !asked.has(row)),
    },
  };
}
