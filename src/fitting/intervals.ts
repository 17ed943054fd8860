import { innerProduct, invert, quadraticForm, subMatrix } from '../math/linear-solve';
import { halfWidth95, type Bell } from '../math/mixture';
import { t95 } from '../math/student';
import { along, DEGREE, dot, EAST, NORTH, scale, sideways, subtract, UP, type Vec } from '../math/vector';
import type { Answer, Fitted } from './answer';
import type { Intervals } from './fit';
import { freeAmong, type Setting } from './model';
import type { Explanation } from './weigh';

/** Another way of seeing the same shots, which they do not rule out. */
export interface Rival {
  readonly answer: Answer;
  readonly chance: number;
}

/** A figure of the result: its derivatives by the six unknowns of a plain fit, and how far that fit is from it. */
type Reading = (fitted: Fitted) => { readonly slopes: readonly number[]; readonly off: number };

interface Scatter {
  readonly variance: number;
  readonly dof: number;
}

/** Which of cos θ, sin θ and 1 a plane can follow. One held vertical turns only about its u, the plumb line. */
const PLANE_UNKNOWNS = { free: [0, 1, 2], vertical: [1, 2], level: [2] };
const EVERY_30_DEG = Array.from({ length: 12 }, (_, k) => ({
  cos: Math.cos(30 * k * DEGREE),
  sin: Math.sin(30 * k * DEGREE),
}));

/** For the sum of two independent parts, with Welch and Satterthwaite's degrees of freedom. */
function studentWidth(first: Scatter, second: Scatter = { variance: 0, dof: 1 }): number {
  const variance = first.variance + second.variance;
  if (!(variance > 0)) return 0;
  const share = first.variance / variance;
  const dof = 1 / ((share * share) / first.dof + ((1 - share) * (1 - share)) / second.dof);
  // Rounded with a lean upwards, since the approximation runs wide at one or two degrees of freedom.
  return t95(Math.round(dof + 0.25)) * Math.sqrt(variance);
}

/** A spot shot twice counts once. A stated accuracy that the scatter belies must not narrow the interval. */
function scatterIn(
  { fit, spotCount }: Fitted,
  squares: number,
  unknowns: number,
  { options }: Setting,
): Scatter {
  const dof = spotCount - unknowns;
  if (options.accuracy === null) return { variance: squares / dof, dof };
  return {
    variance: Math.max((options.accuracy ** 2 * fit.count) / spotCount, squares / dof),
    dof: Infinity,
  };
}

const times = ({ variance, dof }: Scatter, cofactor: number): Scatter => ({
  variance: variance * cofactor,
  dof,
});

/** Of a circle's plane, along its normal, at any mix of cos θ, sin θ and 1. A surface has no plane to doubt. */
function planeScatter(fitted: Fitted, setting: Setting): (...mix: [number, number, number]) => Scatter {
  const { plane, planeSquares, normalMatrix, cofactors } = fitted.fit;
  const unknowns = PLANE_UNKNOWNS[plane];
  const inverse =
    fitted.model.shape === 'circle' &&
    (plane === 'free' ? cofactors : invert(subMatrix(normalMatrix, unknowns)));
  const scatter = scatterIn(fitted, planeSquares, unknowns.length, setting);
  return (cos, sin, ones) =>
    times(scatter, inverse ? quadraticForm(inverse, [cos, sin, ones].slice(unknowns[0])) : 0);
}

export const bellsOf = (
  explanations: readonly Explanation[],
  slopes: readonly number[],
  off: number,
  chance = 1,
): Bell[] =>
  explanations.map(({ weight, shift, covariance }) => ({
    weight: chance * weight,
    mean: off + innerProduct(slopes, shift),
    sigma: Math.sqrt(Math.max(0, quadraticForm(covariance, slopes))),
  }));

/** How one answer sees any reading: by Student's t about its plain fit, and as a mixture of explanations. */
function viewFrom({ fitted, weighing }: Answer, setting: Setting) {
  const { model, fit, heldRadius } = fitted;
  const unknowns = freeAmong(model.unknowns, heldRadius);
  const isWhole = unknowns.length === fit.normalMatrix.length;
  const cofactors = isWhole ? fit.cofactors : invert(subMatrix(fit.normalMatrix, unknowns));
  if (!cofactors || fitted.spotCount <= model.unknowns.length) return null;
  const scatter = scatterIn(fitted, fit.radialSquares, unknowns.length, setting);
  return (reading: Reading) => {
    const { slopes: all, off } = reading(fitted);
    const slopes = unknowns.map((unknown) => all[unknown]);
    const plain = times(scatter, quadraticForm(cofactors, slopes));
    const bells = (chance: number): Bell[] =>
      weighing
        ? bellsOf(weighing.explanations, slopes, off, chance)
        : [{ weight: chance, mean: off, sigma: studentWidth(plain) / t95(Infinity) }];
    return { plain, bells };
  };
}

/**
 * Half-widths that hold 95% of all the explanations. Unless a departure is beyond doubt, none is narrower than
 * Student's ± t·s·√Q. `worstTiltDeg` is in the weakest direction, where a ring's `tiltDeg` is down its slope.
 */
export function intervalsOf(
  answer: Answer,
  rival: Rival | null,
  setting: Setting,
): (Intervals & { readonly worstTiltDeg: number }) | null {
  const { fitted, figure, weighing } = answer;
  const { model, fit } = fitted;
  const { cofactors } = fit;
  const own = viewFrom(answer, setting);
  if (!own || !cofactors) return null;
  const other = rival && viewFrom(rival.answer, setting);
  const widthOf = (reading: Reading, outOfPlane?: Scatter): number => {
    const { plain, bells } = own(reading);
    const student = studentWidth(plain, outOfPlane);
    if (!weighing && !other) return student;
    const mixed = halfWidth95(
      other ? bells(1 - rival.chance).concat(other(reading).bells(rival.chance)) : bells(1),
    );
    if (weighing?.sure.length) return Math.hypot(mixed, outOfPlane ? studentWidth(outOfPlane) : 0);
    return Math.sqrt(student ** 2 + Math.max(0, mixed ** 2 - studentWidth(plain) ** 2));
  };

  /** The point of the axis at `offset`, in a direction, plus `radii` times the radius. */
  const place =
    (direction: Vec, offset: number, radii: number): Reading =>
    ({ fit: from }) => {
      const { u, v, normal, taper, radius } = from;
      const slant = Math.sqrt(1 + taper * taper);
      const rise = dot(normal, direction);
      // The centre stays abreast of the centroid, so it slides along an axis that turns.
      const slide = scale(subtract(from.centroid, from.center), rise + radii * taper);
      const turn = along(slide, direction, offset - radius * taper);
      const apart = subtract(from.center, figure.center);
      return {
        slopes: [
          slant * dot(u, direction),
          slant * dot(v, direction),
          slant * radii,
          dot(u, turn),
          dot(v, turn),
          model.shape === 'sphere' ? rise : 0,
        ],
        // A wall's centre is at any height, so a rival differs only in plan.
        off:
          dot(
            from === fit ? along(apart, subtract(normal, figure.normal), offset) : sideways(apart, UP),
            direction,
          ) +
          radii * (radius - figure.radius),
      };
    };

  const ofPlane = planeScatter(fitted, setting);
  const tiltTowards = (cos: number, sin: number): number => {
    if (model.shape === 'circle') return studentWidth(ofPlane(cos, sin, 0)) / fit.radius;
    const off = -cos * dot(figure.normal, fit.u) - sin * dot(figure.normal, fit.v);
    return widthOf(() => ({ slopes: [0, 0, 0, cos, sin, 0], off }));
  };
  const hasTilt = fit.plane === 'free' && model.shape !== 'sphere';
  const first = model.shape === 'circle' ? 0 : 3;
  const weakest =
    Math.atan2(2 * cofactors[first][first + 1], cofactors[first][first] - cofactors[first + 1][first + 1]) /
    2;
  const tiltDegAt = (angle: number): number => tiltTowards(Math.cos(angle), Math.sin(angle)) / DEGREE;
  // From one side, a taper looks like a lean towards the shots.
  const toShots = subtract(fit.centroid, fit.center);
  const telling =
    model.shape === 'circle'
      ? Math.atan2(fit.v.z, fit.u.z)
      : Math.atan2(dot(toShots, fit.v), dot(toShots, fit.u));
  const tellingTiltDeg = hasTilt ? tiltDegAt(telling) : 0;
  const worstTiltDeg = hasTilt ? Math.max(tellingTiltDeg, tiltDegAt(weakest)) : 0;
  const centerAlong = (direction: Vec): number =>
    widthOf(place(direction, 0, 0), ofPlane(0, 0, dot(fit.normal, direction)));
  const opening = { slopes: [0, 0, 0, 0, 0, 1], off: Math.atan(fit.taper) - Math.atan(figure.taper) };
  return {
    radius: fitted.heldRadius === null ? widthOf(place(scale(UP, 0), 0, 1)) : 0,
    center: { x: centerAlong(EAST), y: centerAlong(NORTH), z: centerAlong(UP) },
    centerAlong,
    tiltDeg: hasTilt ? (model.shape === 'circle' ? tellingTiltDeg : worstTiltDeg) : null,
    worstTiltDeg,
    halfAngleDeg: model.shape === 'cone' ? widthOf(() => opening) / DEGREE : null,
    ofSecondCircle: (offset, radius) => {
      const reach = (radius ?? figure.radius) / fit.radius;
      const widths = EVERY_30_DEG.map(({ cos, sin }) => {
        const outward = along(scale(fit.u, cos), fit.v, sin);
        const swing = ofPlane((cos * offset) / fit.radius, (sin * offset) / fit.radius, 0);
        const across = widthOf(place(outward, offset, radius === null ? 1 : 0), swing);
        return Math.hypot(across, studentWidth(ofPlane(reach * cos, reach * sin, 1)));
      });
      return Math.max(...widths);
    },
  };
}
