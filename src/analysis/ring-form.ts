import type { Fit } from '../fitting/fit';
import { pointOnCircle } from '../math/circle';
import { lazy } from '../math/memoize';
import { DEGREE, subtract, type Vec } from '../math/vector';
import type { SurveyPoint } from '../project/project';
import { minimumZoneOf } from './minimum-zone';
import { wavesOf } from './residual-waves';

// The two-lobe term has five unknowns, and a partial arc cannot tell it from a shift of the centre.
const OVALITY_POINTS = 8;
const OVALITY_ARC_DEG = 240;
/** Heights that scatter by more than this share of the radius only show where the surveyor aimed. */
const WALL_HEIGHTS = 0.01;

interface Ovality {
  readonly largestDiameter: number;
  readonly smallestDiameter: number;
  /** Their difference, as a percentage of the diameter. */
  readonly percent: number;
  /** Of the largest diameter: as a direction, and as an angle on the circle from 0 up to 180. */
  readonly direction: Vec;
  readonly angleDeg: number;
}

export interface RingForm {
  readonly roundness: number;
  /** With the shots near the object that were set aside; null where there are none. */
  readonly roundnessWithSetAside: number | null;
  /** Worked out when first read. */
  readonly minimumZone: number | null;
  readonly flatness: number;
  /** The largest out-of-plane residual, either side. */
  readonly largestOutOfPlane: number;
  readonly ovality: Ovality | null;
  /** Of that oval, on a ring on edge. */
  readonly diameters: { readonly horizontal: number; readonly vertical: number } | null;
  readonly levels: { readonly crown: number; readonly invert: number } | null;
}

function ovalityOf(fit: Fit, points: readonly SurveyPoint[]): Ovality | null {
  const { used } = fit;
  if (used.length < OVALITY_POINTS || fit.arcDeg < OVALITY_ARC_DEG) return null;
  const waves = wavesOf(fit, points, { shots: used, frame: fit, withOval: true, withSlope: false });
  // Shots bunched at a few places leave the two-lobe term less certain than a single shot.
  if (!waves || waves.cofactors[3][3] + waves.cofactors[4][4] > 2) return null;
  const [mean, , , cosine, sine] = waves.coefficients;
  const [radius, amplitude] = [fit.radius + mean, Math.hypot(cosine, sine)];
  const angleDeg = (Math.atan2(sine, cosine) / DEGREE / 2 + 180) % 180;
  return {
    largestDiameter: 2 * (radius + amplitude),
    smallestDiameter: 2 * (radius - amplitude),
    percent: (200 * amplitude) / radius,
    direction: subtract(pointOnCircle(fit, angleDeg), fit.center),
    angleDeg,
  };
}

/** On a ring on edge, angles start at the crown. */
function diametersOf({ largestDiameter, smallestDiameter, angleDeg }: Ovality): RingForm['diameters'] {
  const mean = (largestDiameter + smallestDiameter) / 2;
  const taller = (largestDiameter - mean) * Math.cos(2 * angleDeg * DEGREE);
  return { horizontal: mean - taller, vertical: mean + taller };
}

export function formOf(fit: Fit, points: readonly SurveyPoint[]): RingForm {
  const { extent, largestOutward, largestInward } = fit;
  const aside = fit.setAside.filter(({ isFar }) => !isFar).map(({ index }) => fit.residuals.radial[index]);
  const rise = fit.radius * Math.hypot(fit.normal.x, fit.normal.y);
  const ovality = fit.shape === 'sphere' ? null : ovalityOf(fit, points);
  const zone = lazy(() => minimumZoneOf(fit, points));
  return {
    roundness: largestOutward - largestInward,
    roundnessWithSetAside:
      aside.length > 0 ? Math.max(largestOutward, ...aside) - Math.min(largestInward, ...aside) : null,
    get minimumZone() {
      return zone();
    },
    flatness: extent.to - extent.from,
    largestOutOfPlane: Math.max(extent.to, -extent.from),
    ovality,
    diameters: ovality && fit.isOnEdge ? diametersOf(ovality) : null,
    levels:
      fit.isOnEdge && fit.shape === 'circle'
        ? { crown: fit.center.z + rise, invert: fit.center.z - rise }
        : null,
  };
}

/** Shots anywhere on a wall fix no height and no plane. */
export const isOnWall = ({ shape, plane, planeRmse, radius }: Fit): boolean =>
  shape === 'circle' && plane === 'level' && planeRmse > WALL_HEIGHTS * radius;
