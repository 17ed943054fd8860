import { add, distance, length, scale } from '../../math/vector';
import type { Subject } from '../subject';
import type { Comparison, ObjectChange } from './comparison';
import type { RingChange } from './ring-change';
import { hasMoved, VERDICTS_GRAVEST_FIRST, verdictOf, type ChangeVerdict } from './verdict';

/** The part of a comparison that a subject covers. */
export interface SubjectChange extends Comparison {
  readonly rings: readonly RingChange[];
  /** Null where nothing could be compared. */
  readonly verdict: ChangeVerdict | null;
  readonly telling: RingChange | null;
  /** How far three or more objects have all gone one way, as they would if the control differed. */
  readonly commonShift: number | null;
}

/** The ring that has surely moved furthest, or else the one with the largest shift. */
export function tellingRing(rings: readonly RingChange[], among = rings.length): RingChange | null {
  const moved = rings.filter((ring) => hasMoved(ring, among));
  const sizeOf = ({ shift, radius }: RingChange): number => Math.abs((shift ?? radius)?.size ?? 0);
  return (moved.length > 0 ? moved : rings).reduce<RingChange | null>(
    (most, ring) => (most && sizeOf(most) >= sizeOf(ring) ? most : ring),
    null,
  );
}

function commonShiftOf(objects: readonly ObjectChange[]): number | null {
  const shifts = objects.flatMap(({ rings }) => rings[0]?.shift?.vector ?? []);
  if (shifts.length < 3) return null;
  const mean = scale(shifts.reduce(add), 1 / shifts.length);
  return shifts.every((shift) => 2 * distance(shift, mean) < length(mean)) ? length(mean) : null;
}

export function changeOf(
  { objects: results, ring, isWhole }: Subject,
  comparison: Comparison,
): SubjectChange {
  const within = new Set(results);
  const objects = comparison.objects
    .filter(({ now }) => within.has(now))
    .map((each) => {
      if (isWhole) return each;
      return {
        ...each,
        rings: each.rings.filter(({ now }) => now === ring),
        lean: ring === each.now.shell ? each.lean : null,
      };
    });
  const rings = objects.flatMap((each) => each.rings);
  const verdicts = objects.map((each) => verdictOf(each, rings.length));
  const verdict =
    (rings.length > 0 && VERDICTS_GRAVEST_FIRST.find((each) => verdicts.includes(each))) || null;
  return {
    ...comparison,
    objects,
    rings,
    verdict,
    telling: rings.find(({ now }) => now === ring) ?? tellingRing(rings),
    commonShift: verdict === 'moved' ? commonShiftOf(objects) : null,
  };
}
