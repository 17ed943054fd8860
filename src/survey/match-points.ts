import { nextPointId } from './edit-points';
import type { Project, SurveyPoint } from './project';

const positionKey = ({ x, y, z }: SurveyPoint): string => `${x} ${y} ${z}`;
const KEYS = [
  (point: SurveyPoint) => `${point.label} ${positionKey(point)}`,
  positionKey,
  (point: SurveyPoint) => point.label,
];

/**
 * Gives freshly read points what their earlier selves had and the text does not hold: id, toggle, ring, offsets.
 * A point is known by its position, or failing that by its ID. `unmatched` are the earlier points left over.
 */
export function matchPoints(
  earlier: readonly SurveyPoint[],
  read: readonly SurveyPoint[],
  project: Project,
): { points: SurveyPoint[]; unmatched: SurveyPoint[] } {
  const unmatched = new Set(earlier);
  const partners: (SurveyPoint | undefined)[] = read.map(() => undefined);
  for (const keyOf of KEYS) {
    const byKey = new Map<string, SurveyPoint[]>();
    for (const point of unmatched) byKey.set(keyOf(point), [...(byKey.get(keyOf(point)) ?? []), point]);
    read.forEach((point, i) => {
      const partner = (partners[i] ??= byKey.get(keyOf(point))?.shift());
      if (partner) unmatched.delete(partner);
    });
  }
  let nextId = nextPointId({ ...project, points: earlier });
  const points = read.map((point, i) => {
    const partner = partners[i];
    if (!partner) return { ...point, id: nextId++, ring: project.rings[0].key };
    const { id, included, ring } = partner;
    return {
      ...point,
      id,
      included,
      ring,
      radialOffset: point.radialOffset ?? partner.radialOffset,
      normalOffset: point.normalOffset ?? partner.normalOffset,
    };
  });
  return { points, unmatched: [...unmatched] };
}
