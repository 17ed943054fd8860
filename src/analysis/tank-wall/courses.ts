import type { Course } from '../../project/objects';
import type { FittedRing } from '../evaluation';
import type { ToleranceMark } from '../judgement';
import { courseAt, courseBounds } from './course-bounds';
import type { Wall } from './wall';
import { readerAt, shotsOf, type WallShot } from './wall-shots';

export interface CourseResult {
  readonly name: string;
  readonly count: number;
  /** The heights of its lowest and highest shot. */
  readonly from: number;
  readonly to: number;
  /** The least and the largest radial deviation. */
  readonly inward: number;
  readonly outward: number;
  /** The deviation at each of the wall's stations; null in a gap. */
  readonly atStations: readonly (number | null)[];
  readonly tolerance: number | null;
  readonly mark: ToleranceMark;
}

function courseResult(
  name: string,
  shots: readonly WallShot[],
  tolerance: number | null,
  { stations, spacingDeg }: Wall,
): CourseResult {
  const [heights, deviations] = [shots.map(({ point }) => point.z), shots.map(({ deviation }) => deviation)];
  const used = shots.filter(({ isSetAside }) => !isSetAside);
  return {
    name,
    count: shots.length,
    from: Math.min(...heights),
    to: Math.max(...heights),
    inward: Math.min(...deviations),
    outward: Math.max(...deviations),
    atStations: stations.map(
      ({ bearingDeg }) => readerAt(used, bearingDeg, spacingDeg)?.(({ deviation }) => deviation) ?? null,
    ),
    tolerance,
    mark: tolerance === null ? undefined : shots.some(({ isOutside }) => isOutside) ? 'outside' : 'within',
  };
}

/** Each ring is a course. A wall shot anywhere has those of the user's courses that hold a shot, or else none. */
export function coursesOf(wall: Wall): CourseResult[] {
  if (wall.rings.length > 1)
    return wall.rings.map((result) =>
      courseResult(result.ring.name, shotsOf(result), result.design.radialTolerance, wall),
    );
  const [{ object, ring, fit }] = wall.rings;
  const bounds = courseBounds(object.kind, ring, fit);
  if (!bounds) return [];
  const groups = bounds.map((): WallShot[] => []);
  for (const shot of shotsOf(wall.rings[0])) groups[courseAt(bounds, shot.point.z)].push(shot);
  const common = ring.radialTolerance ?? object.design.radialTolerance;
  return groups.flatMap((shots, k) =>
    shots.length > 0 ? courseResult(String(k + 1), shots, bounds[k].tolerance ?? common, wall) : [],
  );
}

const USUAL_COURSE_METRES = 1.5;

/** A first guess for the user to correct: as high as the course below it. */
export function nextCourse({ ring, fit, points, metre }: FittedRing): Course {
  const courses = ring.courses ?? [];
  const tops = [Math.min(...fit.used.map((i) => points[i].z)), ...courses.map(({ top }) => top)].reverse();
  const step = tops[0] > tops[1] ? tops[0] - tops[1] : USUAL_COURSE_METRES * metre;
  return {
    top: Number((tops[0] + step).toFixed(3)),
    tolerance: courses[courses.length - 1]?.tolerance ?? null,
  };
}
