import { allIndexes } from '../math/indexes';
import { groupedBy, sampleOf } from '../math/lists';
import { keepLatest, memoize } from '../math/memoize';
import { treeOf } from '../math/point-tree';
import { along, length, planDistance, type Vec } from '../math/vector';
import { swapPlan } from '../project/axis-order';
import { nameKey } from '../project/parts';
import type { ScheduledPile } from '../project/project';
import type { ObjectResult } from './evaluation';
import { markOf, type ToleranceMark } from './judgement';
import { withPosition } from './limit-readings';

/** As built less design, in plan. */
export interface Placement {
  readonly pile: ScheduledPile;
  readonly dx: number;
  readonly dy: number;
  readonly distance: number;
  /** The centre was carried along the rake to the cut-off level. */
  readonly isAtCutOff: boolean;
  /** What the doubt in the rake makes of the way there, at 95%. */
  readonly carry95: number | null;
  /** The cut-off is too far from the shots to be on their datum, so a raked pile cannot be judged. */
  readonly isOffDatum: boolean;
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
const TRIED_SWAPPED = 100;

/** Deeper than the basements that piles are cut off in. */
const FARTHEST_CUT_OFF_METRES = 20;

const indexOf = memoize((piles: readonly ScheduledPile[]) => {
  const cutOffs = piles.flatMap(({ cutOff }) => cutOff ?? []).sort((a, b) => a - b);
  return {
    byName: groupedBy(allIndexes(piles.length), (row) => nameKey(piles[row].name)),
    cutOffRange: [...cutOffs.slice(0, 1), ...cutOffs.slice(-1)],
    places: treeOf(piles.map(({ x, y }) => ({ x, y, z: 0 }))),
  };
});

const rowsNear = (piles: readonly ScheduledPile[], center: Vec, reach: number): number[] =>
  indexOf(piles).places.within(center, reach, 'plan');

type Built = ObjectResult & { readonly outline: NonNullable<ObjectResult['outline']> };

const isBuilt = (result: ObjectResult): result is Built => result.outline !== null && result.sound.length > 0;

/** Between two levels, or on one wall where it is beyond its scatter. */
const rakeOf = ({ lean }: Built): Vec | null =>
  lean && (lean.between || lean.bearing95Deg !== null) ? lean.rate : null;

const isInReach = ({ outline }: Built, cutOff: number, metre: number): boolean =>
  Math.abs(cutOff - outline.center.z) <= FARTHEST_CUT_OFF_METRES * metre;

function centerAt(built: Built, cutOff: number | null, metre: number): Vec {
  const [{ center }, rake] = [built.outline, rakeOf(built)];
  return rake && cutOff !== null && isInReach(built, cutOff, metre)
    ? along(center, { ...rake, z: 1 }, cutOff - center.z)
    : center;
}

function placedAgainst(built: Built, pile: ScheduledPile, metre: number): Built {
  const { outline, object, lean } = built;
  const center = centerAt(built, pile.cutOff, metre);
  const isAtCutOff = center !== outline.center;
  const [dx, dy] = [center.x - pile.x, center.y - pile.y];
  const distance = Math.hypot(dx, dy);
  const isOffDatum = !isAtCutOff && pile.cutOff !== null && rakeOf(built) !== null;
  const mark = isOffDatum ? undefined : markOf(distance, object.design.positionTolerance);
  const carry95 =
    isAtCutOff && lean?.shift95 ? (lean.shift95 * Math.abs(center.z - outline.center.z)) / lean.height : null;
  const placement = { pile, dx, dy, distance, isAtCutOff, carry95, isOffDatum, mark };
  return {
    ...built,
    outline: { ...outline, center },
    placement,
    readings: withPosition(built.readings, placement),
    isOutside: built.isOutside || mark === 'outside',
  };
}

/** The rows that an object may be, and how plainly it says so: by position, by name, or by the user's word. */
interface Claim {
  readonly rows: readonly number[];
  readonly strength: 0 | 1 | 2;
}

function claimOf(built: Built, piles: readonly ScheduledPile[], metre: number): Claim {
  const { scheduleRow, name, namedBy } = built.object;
  if (scheduleRow !== null)
    return { rows: scheduleRow === 'none' || !piles[scheduleRow] ? [] : [scheduleRow], strength: 2 };
  const { byName, cutOffRange } = indexOf(piles);
  const { center, radius } = built.outline;
  /** The nearest of these rows with its rivals, and how far it is. */
  function closest(rows: readonly number[]): { rows: number[]; gap: number } {
    const gaps = rows
      .map((row) => ({ row, gap: planDistance(centerAt(built, piles[row].cutOff, metre), piles[row]) }))
      .sort((a, b) => a.gap - b.gap);
    const least = gaps[0]?.gap ?? Infinity;
    return { rows: gaps.filter(({ gap }) => gap <= RIVAL * least).map(({ row }) => row), gap: least };
  }
  const reach = Math.max(REACH.metres * metre, REACH.radii * radius);
  const rise = Math.max(0, ...cutOffRange.map((cutOff) => Math.abs(cutOff - center.z)));
  const rake = rakeOf(built);
  const drift = rake ? length(rake) * Math.min(rise, FARTHEST_CUT_OFF_METRES * metre) : 0;
  const near = closest(rowsNear(piles, center, RIVAL * reach + drift));
  const byPosition = near.gap <= reach ? near.rows : [];
  const named = closest((namedBy !== 'app' && byName.get(nameKey(name))) || []);
  if (named.rows.length === 0) return { rows: byPosition, strength: 0 };
  // A pile that stands on another's place, far from its own, may have been given the wrong name.
  const isElsewhere = named.gap > Math.min(reach, RIVAL * near.gap);
  return { rows: [...new Set([...named.rows, ...(isElsewhere ? byPosition : [])])], strength: 1 };
}

const lastClaims = keepLatest<Claim>();
const lastPlaced = keepLatest<Built>();

/** A tolerance changes no claim, so the schedule is not searched again for each key that is typed. */
function claimOnce(built: Built, piles: readonly ScheduledPile[], metre: number): Claim {
  const { scheduleRow, name, namedBy, kind } = built.object;
  const fits = built.sound.map(({ fit }) => fit);
  const inputs = [piles, metre, scheduleRow, name, namedBy, kind, built.lean === null, ...fits];
  return lastClaims(fits[0], inputs, () => claimOf(built, piles, metre));
}

const placedOnce: typeof placedAgainst = (built, pile, metre) =>
  lastPlaced(built.sound[0].fit, [built, pile, metre], () => placedAgainst(built, pile, metre));

/** Matches by name and else by position, and gives the objects again with their placements. */
export function matchSchedule(
  objects: readonly ObjectResult[],
  piles: readonly ScheduledPile[],
  metre: number,
): { objects: readonly ObjectResult[]; schedule: ScheduleMatch } {
  const all = objects.filter(isBuilt);
  const sample = sampleOf(all, TRIED_SWAPPED);
  const standingOnARow = (place: (center: Vec) => Vec): number =>
    sample.filter(({ outline }) => rowsNear(piles, place(outline.center), outline.radius).length > 0).length;
  if (standingOnARow(swapPlan) > Math.max(2 * standingOnARow((center) => center), sample.length / 3))
    return { objects, schedule: { isSwapped: true, questions: new Map(), notSurveyed: [] } };

  const claims = all.map((built) => ({ built, claim: claimOnce(built, piles, metre) }));
  const taken = new Set<number>();
  const placed = new Map<ObjectResult, ObjectResult>();
  const questions = new Map<number, readonly number[]>();
  for (const strength of [2, 1, 0]) {
    const round = claims
      .filter(({ claim }) => claim.strength === strength)
      .map(({ built, claim }) => ({ built, rows: claim.rows.filter((row) => !taken.has(row)) }));
    const claimants = groupedBy(round, ({ rows }) => (rows.length === 1 ? rows[0] : null));
    for (const { built, rows } of round) {
      if (rows.length === 1 && (strength === 2 || claimants.get(rows[0])?.length === 1)) {
        taken.add(rows[0]);
        placed.set(built, placedOnce(built, piles[rows[0]], metre));
      } else if (rows.length > 0) questions.set(built.object.id, rows);
    }
  }
  const asked = new Set([...questions.values()].flat());
  const notSurveyed = piles.filter((_, row) => !taken.has(row) && !asked.has(row));
  const hasNamesake = ({ object }: ObjectResult): boolean => indexOf(piles).byName.has(nameKey(object.name));
  return {
    objects: objects.map((result) => placed.get(result) ?? { ...result, hasNamesake: hasNamesake(result) }),
    schedule: { isSwapped: false, questions, notSurveyed },
  };
}
