import { cloudOf, sampleIndexes } from './cloud';
import { CYLINDER_UNKNOWNS, solveCylinder, type CylinderSolution } from './cylinder';
import { placeAround } from './fit-circle';
import { tQuantile } from './student';
import type { Vec } from './vector';

const FOLDS = 10;
const FOLD_SAMPLE = 60;
const MEDIAN_TO_SIGMA = 1.4826;

export interface CylinderScreening {
  /** Indexes into the points given. */
  readonly suspects: readonly number[];
  /** The scatter of the other points, and the radius that they give. */
  readonly sigma: number;
  readonly radius: number;
}

/**
 * Judges the points by the cylinder that leaves the least median residual: that of all points, or one
 * fitted with a tenth left out. So a stray that drags the whole fit is still found.
 */
export function screenCylinder(
  points: readonly Vec[],
  whole: CylinderSolution,
  floor: number,
  accuracy: number | null,
): CylinderScreening {
  const cloud = cloudOf(points);
  const sample = sampleIndexes(points.length, FOLD_SAMPLE).map((i) => points[i]);
  const partial =
    points.length < FOLDS
      ? []
      : Array.from({ length: FOLDS }, (_, fold) =>
          solveCylinder(sample.filter((_, k) => k % FOLDS !== fold)),
        );
  const scored = [whole, ...partial].flatMap((solution) => {
    if (!solution) return [];
    const sizes = placeAround(cloudOf(sample), solution.state).radial.map(Math.abs).sort();
    return {
      section: solution.state,
      sigma: MEDIAN_TO_SIGMA * sizes[Math.min(sample.length - 2, (sample.length + CYLINDER_UNKNOWNS) >> 1)],
    };
  });
  // A partial fit is a little better by chance alone; it must be clearly so to be preferred.
  const best = scored.slice(1).reduce((least, each) => (each.sigma < least.sigma ? each : least), scored[0]);
  const { section, sigma } = 2 * best.sigma < scored[0].sigma ? best : scored[0];
  const { radial } = placeAround(cloud, section);
  const limit = Math.max(
    floor,
    tQuantile(0.001 / points.length, Math.min(points.length, FOLD_SAMPLE) - CYLINDER_UNKNOWNS) *
      (accuracy ?? sigma),
  );
  return {
    suspects: points.flatMap((_, i) => (Math.abs(radial[i]) > limit ? i : [])),
    sigma,
    radius: section.radius,
  };
}
