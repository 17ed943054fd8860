import { groupedBy } from '../math/lists';
import { idsOf, nextPointId } from './edit-points';
import { ringsOf } from './objects';
import type { Project, SurveyPoint } from './project';

const positionKey = ({ x, y, z }: SurveyPoint): string => `${x} ${y} ${z}`;
const byLabel = (point: SurveyPoint): string => point.label;
/** The same when a header swaps north and east. */
const byLabelAndValues = ({ label, x, y, z }: SurveyPoint): string =>
  `${label} ${Math.min(x, y)} ${Math.max(x, y)} ${z}`;
const KEYS = [byLabelAndValues, positionKey, byLabel];

/** Most of the earlier points are no longer where they were. */
export function areReplaced(earlier: readonly SurveyPoint[], points: readonly SurveyPoint[]): boolean {
  const byId = new Map(points.map((point) => [point.id, point]));
  const staying = earlier.filter(({ id, x, y }) => byId.get(id)?.x === x && byId.get(id)?.y === y);
  return 2 * staying.length < earlier.length;
}

/**
 * Gives freshly read points what their earlier selves had and the text does not hold: id, toggle, ring, offsets.
 * A point is known by its position, or failing that by its ID. `unmatched` are the earlier points left over.
 */
export function matchPoints(
  earlier: readonly SurveyPoint[],
  read: readonly SurveyPoint[],
  project: Project,
  { sharesLines }: { sharesLines: boolean },
): { points: SurveyPoint[]; unmatched: SurveyPoint[] } {
  const unmatched = new Set(earlier);
  const partners: (SurveyPoint | undefined)[] = read.map(() => undefined);
  for (const keyOf of KEYS) {
    // Where neither a line nor a position is left, this is another job, and its IDs mean other points.
    const isOtherJob =
      keyOf === byLabel && !sharesLines && earlier.length > 1 && unmatched.size === earlier.length;
    if (unmatched.size === 0 || isOtherJob) break;
    const byKey = groupedBy([...unmatched].reverse(), keyOf);
    read.forEach((point, i) => {
      const partner = (partners[i] ??= byKey.get(keyOf(point))?.pop());
      if (partner) unmatched.delete(partner);
    });
  }
  let nextId = nextPointId(project, earlier);
  const rings = new Set<number | null>([null, ...idsOf(ringsOf(project.objects))]);
  const points = read.map((point, i) => {
    const partner = partners[i];
    if (!partner) return { ...point, id: nextId++, ring: null };
    const { id, included, kept, ring, pinned } = partner;
    return {
      ...point,
      id,
      included,
      kept,
      ...(rings.has(ring) ? { ring, pinned } : { ring: null }),
      radialOffset: point.radialOffset ?? partner.radialOffset,
      normalOffset: point.normalOffset ?? partner.normalOffset,
    };
  });
  return { points, unmatched: [...unmatched] };
}
