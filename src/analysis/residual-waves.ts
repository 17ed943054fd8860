import type { Fit } from '../fitting/fit';
import type { Frame } from '../math/circle';
import { regressOnColumns, type Matrix } from '../math/linear-solve';
import { dot, subtract, type Vec } from '../math/vector';

/** What a fit's radial residuals hold, by least squares. */
export interface Waves {
  /**
   * The mean; a shift of the centre along u and v; with an oval, its two lobes in two directions; and with a slope,
   * what the shift and then the mean gain for each unit along the normal.
   */
  readonly coefficients: readonly number[];
  readonly cofactors: Matrix;
  /** Of what they leave. */
  readonly squares: number;
}

interface Asked {
  readonly shots: readonly number[];
  readonly frame: Frame;
  readonly withOval: boolean;
  readonly withSlope: boolean;
}

function columnsOf(
  center: Vec,
  points: readonly Vec[],
  { shots, frame, withOval, withSlope }: Asked,
): Float64Array[] {
  const [one, cos, sin, cos2, sin2, rise] = [0, 0, 0, 0, 0, 0].map(() => new Float64Array(shots.length));
  for (let k = 0; k < shots.length; k++) {
    const reach = subtract(points[shots[k]], center);
    const x = dot(reach, frame.u);
    const y = dot(reach, frame.v);
    const distance = Math.sqrt(x * x + y * y) || 1;
    cos[k] = x / distance;
    sin[k] = y / distance;
    cos2[k] = cos[k] * cos[k] - sin[k] * sin[k];
    sin2[k] = 2 * cos[k] * sin[k];
    if (withSlope) rise[k] = dot(reach, frame.normal);
  }
  const sloped = (column: Float64Array): Float64Array => column.map((value, k) => value * rise[k]);
  return [
    one.fill(1),
    cos,
    sin,
    ...(withOval ? [cos2, sin2] : []),
    ...(withSlope ? [sloped(cos), sloped(sin), rise] : []),
  ];
}

/** Null where the shots do not fix them. */
export function wavesOf({ center, residuals }: Fit, points: readonly Vec[], asked: Asked): Waves | null {
  const values = new Float64Array(asked.shots.map((i) => residuals.radial[i]));
  return regressOnColumns(columnsOf(center, points, asked), values);
}
