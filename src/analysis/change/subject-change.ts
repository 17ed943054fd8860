import { sumBy, total } from '../../math/lists';
import { add, along, cross, distance, dot, length, scale, subtract, UP, type Vec } from '../../math/vector';
import type { Subject } from '../subject';
import type { Comparison, ObjectChange } from './comparison';
import type { RingChange } from './ring-change';
import { hasMoved, verdictOf, VERDICTS_GRAVEST_FIRST, type ChangeVerdict } from './verdict';

/** The part of a comparison that a subject covers. */
export interface SubjectChange extends Comparison {
  readonly rings: readonly RingChange[];
  /** Null where nothing could be compared. */
  readonly verdict: ChangeVerdict | null;
  readonly telling: RingChange | null;
  /** How far three or more objects have gone as one body, as they would if the control differed. */
  readonly commonShift: number | null;
}

/** Of the rings with the gravest verdict, the one with the largest shift. */
export function tellingRing(rings: readonly RingChange[], among: number): RingChange | null {
  if (rings.length < 2) return rings[0] ?? null;
  const ranked = rings.map((ring) => ({
    ring,
    rank: VERDICTS_GRAVEST_FIRST.indexOf(verdictOf({ rings: [ring], lean: null }, among)),
    size: Math.abs((ring.shift ?? ring.radius)?.size ?? 0),
  }));
  return ranked.reduce((best, each) => ((each.rank - best.rank || best.size - each.size) < 0 ? each : best))
    .ring;
}

/** A wrong station shifts a whole site, and a wrong backsight turns it. */
function commonShiftOf(objects: readonly ObjectChange[]): number | null {
  const moves = objects.flatMap(({ rings: [ring] }) =>
    ring?.shift ? { at: ring.now.fit.center, by: ring.shift.vector, ring } : [],
  );
  if (moves.filter(({ ring }) => hasMoved(ring)).length < 3) return null;
  const meanOf = (vectors: Vec[]): Vec => scale(vectors.reduce(add), 1 / moves.length);
  const [middle, shift] = [meanOf(moves.map(({ at }) => at)), meanOf(moves.map(({ by }) => by))];
  const swings = moves.map(({ at }) => cross(UP, subtract(at, middle)));
  const turn =
    total(moves.map(({ by }, k) => dot(by, swings[k]))) / total(swings.map((swing) => dot(swing, swing))) ||
    0;
  const gone = sumBy(moves, ({ by }) => length(by));
  const unexplained = total(moves.map(({ by }, k) => distance(by, along(shift, swings[k], turn))));
  return 3 * unexplained < gone ? gone / moves.length : null;
}

export function changeOf({ objects: results, ring, isWhole, comparisons }: Subject): SubjectChange | null {
  const [comparison] = comparisons;
  if (!comparison) return null;
  const within = new Set(results);
  const objects = comparison.objects
    .filter(({ now }) => within.has(now))
    .map((each) => {
      if (!ring) return each;
      return {
        ...each,
        rings: each.rings.filter(({ now }) => now === ring),
        lean: isWhole || ring === each.now.shell ? each.lean : null,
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
    telling:
      rings.find(({ now }) => now === ring) ??
      tellingRing(
        objects.flatMap((each, k) => (verdicts[k] === verdict ? each.rings : [])),
        rings.length,
      ),
    commonShift: verdict === 'moved' ? commonShiftOf(objects) : null,
  };
}
