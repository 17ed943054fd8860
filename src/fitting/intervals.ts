import { innerProduct, invert, quadraticForm, subMatrix } from '../math/linear-solve';
import { lazy } from '../math/memoize';
import { halfWidthHolding, type Bell } from '../math/mixture';
import { NO_SCATTER, studentWidth, t95, tQuantile, type Scatter } from '../math/student';
import { productsWith, rowOf } from '../math/triangle';
import { along, DEGREE, dot, EAST, NORTH, scale, sideways, subtract, UP, type Vec } from '../math/vector';
import { formOf, type Answer } from './answer';
import type { Fit, Intervals, WallLean } from './fit';
import { LIMITS } from './limits';
import { LEAN_U, LEAN_V, ordinaryNoise, type Figure, type Fitted } from './model';
import { weigh, type Weighing } from './weigh';

/** A figure of the result: its derivatives by the six unknowns of a plain fit, and how far that fit is from it. */
type Reading = (fit: Fitted) => { readonly slopes: number[]; readonly off: number };
/** The worst tilt is in the weakest direction, where a ring's `tiltDeg` is down its slope. */
export type AllIntervals = Intervals & { readonly worstTiltDeg: number };

/** Which of cos θ, sin θ and 1 a plane can follow. One held vertical turns only about its u, the plumb line. */
const PLANE_UNKNOWNS = { free: [0, 1, 2], vertical: [1, 2], level: [2] };
const EVERY_30_DEG = Array.from({ length: 12 }, (_, k) => 30 * k * DEGREE);

/** s²·Q for any mix of unknowns. A spot shot twice counts once, and an accuracy that the scatter belies narrows nothing. */
function scatterOf(fit: Fitted, slopes: number[], squares = fit.radialSquares, unknowns = fit.unknowns) {
  const { accuracy } = fit.setting;
  const isAll = unknowns.length === fit.normalMatrix.length;
  const cofactors = (isAll ? fit.cofactors : invert(subMatrix(fit.normalMatrix, unknowns))) ?? [];
  const dof = fit.spotCount - unknowns.length;
  const variance = Math.max(((accuracy ?? 0) ** 2 * fit.count) / fit.spotCount, squares / dof);
  const mix = unknowns.map((unknown) => slopes[unknown]);
  return { variance: variance * quadraticForm(cofactors, mix), dof: accuracy === null ? dof : Infinity };
}

const bellsOf = ({ explanations, logTotal }: Weighing, mix: number[], off: number, chance = 1): Bell[] =>
  explanations.map(({ logWeight, noise, solved }) => {
    const { square, next } = productsWith(solved, mix);
    const weight = chance * Math.exp(logWeight - logTotal);
    return { weight, mean: off + next, sigma: noise * Math.sqrt(Math.abs(square)) };
  });

/** It holds 95%. An unlikely form can lie far outside that, so it is also wide enough to make a gross miss rare. */
function widthOver(bells: readonly Bell[], dof: number, least = 0): number {
  const { intervals, chance } = LIMITS.grossMiss;
  // With few shots the noise alone has long tails, which Student's t has already allowed for.
  const times = Math.max(intervals, tQuantile(chance / 2, dof) / t95(dof));
  return halfWidthHolding(bells, 1 - chance, times * halfWidthHolding(bells, 0.95, least)) / times;
}

/** The point of the axis at `offset`, in a direction, plus `radii` times the radius. */
function placeReading({ figure }: Answer, direction: Vec, offset: number, radii: number): Reading {
  return (from) => {
    const { u, v, normal, taper, radius } = from;
    const slant = Math.sqrt(1 + taper * taper);
    const rise = dot(normal, direction);
    // The centre stays abreast of the centroid, so it slides along an axis that turns.
    const slide = scale(subtract(from.centroid, from.center), rise + radii * taper);
    const turn = along(slide, direction, offset - radius * taper);
    const shifts = [slant * dot(u, direction), slant * dot(v, direction), slant * radii];
    const byLast = from.model.shape === 'sphere' ? rise : radii * offset * slant * slant;
    const slopes = shifts.concat(dot(u, turn), dot(v, turn), byLast);
    const pointOf = (each: Figure): Vec => along(each.center, each.normal, offset);
    const apart = subtract(pointOf(from), pointOf(figure));
    // A wall's centre is at any height, so as a rival it differs only in plan.
    const off = dot(from.plane !== 'level' ? apart : sideways(apart, UP), direction);
    return { slopes, off: off + radii * (radius - figure.radius) };
  };
}

function bellsFrom(fit: Fitted, reading: Reading, weight: number): Bell[] {
  const { slopes, off } = reading(fit);
  const mix = fit.unknowns.map((unknown) => slopes[unknown]);
  const weighing = formOf(fit);
  if (weighing) return bellsOf(weighing, mix, off, weight);
  return [{ weight, mean: off, sigma: studentWidth(scatterOf(fit, slopes)) / t95(Infinity) }];
}

/** The half-width of any reading. Unless a departure is beyond doubt, it is never under Student's ± t·s·√Q. */
function widthOf({ fit, rival }: Answer, reading: Reading, ofPlane = NO_SCATTER): number {
  const weighing = formOf(fit);
  const ofFit = scatterOf(fit, reading(fit).slopes);
  const plain = weighing?.surest.has.length ? NO_SCATTER : ofFit;
  if (!rival && (!weighing || ofFit.variance === 0)) return studentWidth(plain, ofPlane);
  const bells = bellsFrom(fit, reading, 1 - (rival?.chance ?? 0));
  const least = studentWidth(plain);
  if (rival) bells.push(...bellsFrom(rival.fit, reading, rival.chance));
  const mixed = widthOver(bells, fit.spotCount - fit.unknowns.length, least);
  return Math.sqrt(studentWidth(plain, ofPlane) ** 2 + Math.max(0, mixed ** 2 - least ** 2));
}

export function intervalsOf(answer: Answer): AllIntervals | null {
  const { fit, figure } = answer;
  const { cofactors, model, u, v } = fit;
  if (!cofactors || fit.spotCount <= model.unknowns.length) return null;
  const isCircle = model.shape === 'circle';
  const ofPlane = (slopes: number[]): Scatter =>
    isCircle ? scatterOf(fit, slopes, fit.planeSquares, PLANE_UNKNOWNS[fit.plane]) : NO_SCATTER;
  const hasTilt = fit.plane === 'free' && model.shape !== 'sphere';
  const tiltDegAt = (angle: number, cos = Math.cos(angle), sin = Math.sin(angle)): number => {
    if (isCircle) return studentWidth(ofPlane([cos, sin, 0])) / fit.radius / DEGREE;
    const off = -cos * dot(figure.normal, u) - sin * dot(figure.normal, v);
    return widthOf(answer, () => ({ slopes: [0, 0, 0, cos, sin, 0], off })) / DEGREE;
  };
  // From one side, a taper looks like a lean towards the shots.
  const telling = isCircle ? UP : subtract(fit.centroid, fit.center);
  const tiltDeg = hasTilt ? tiltDegAt(Math.atan2(dot(telling, v), dot(telling, u))) : 0;
  const k = isCircle ? 0 : LEAN_U;
  const weakest = Math.atan2(2 * cofactors[k][k + 1], cofactors[k][k] - cofactors[k + 1][k + 1]) / 2;
  const worstTiltDeg = hasTilt ? Math.max(tiltDeg, tiltDegAt(weakest)) : 0;
  const centerAlong = (direction: Vec): number =>
    widthOf(answer, placeReading(answer, direction, 0, 0), ofPlane([0, 0, dot(fit.normal, direction)]));
  const ofPoint = (offset: number, radius: number | null, cos: number, sin: number): number => {
    const [swing, reach] = [offset / fit.radius, (radius ?? figure.radius) / fit.radius];
    const reading = placeReading(answer, along(scale(u, cos), v, sin), offset, radius === null ? 1 : 0);
    const across = widthOf(answer, reading, ofPlane([swing * cos, swing * sin, 0]));
    // Shots up and down a wall make its circle no less sure: any height on it is as true as another.
    if (fit.plane === 'level') return across;
    const lift = isCircle ? studentWidth(ofPlane([reach * cos, reach * sin, 1])) : centerAlong(fit.normal);
    return Math.hypot(across, lift);
  };
  const opening = { slopes: [0, 0, 0, 0, 0, 1], off: Math.atan(fit.taper) - Math.atan(figure.taper) };
  // Of a thousand rings, few are ever opened.
  const ofRadius = lazy(() => widthOf(answer, placeReading(answer, scale(UP, 0), 0, 1)));
  const ofCenter = lazy(() => ({ x: centerAlong(EAST), y: centerAlong(NORTH), z: centerAlong(UP) }));
  return {
    dof: fit.setting.accuracy === null ? fit.spotCount - fit.unknowns.length : Infinity,
    get radius() {
      return fit.unknowns === model.unknowns ? ofRadius() : 0;
    },
    get center() {
      return ofCenter();
    },
    centerAlong,
    tiltDeg: hasTilt ? (isCircle ? tiltDeg : worstTiltDeg) : null,
    worstTiltDeg,
    halfAngleDeg: model.shape === 'cone' ? widthOf(answer, () => opening) / DEGREE : null,
    ofSecondCircle: (offset, radius) =>
      Math.max(...EVERY_30_DEG.map((angle) => ofPoint(offset, radius, Math.cos(angle), Math.sin(angle)))),
  };
}

/** The other plane is worth a question only where it lies over twice the answer's own interval away. */
export function alternativeTo(answer: Answer, other: Answer): Fit['alternative'] {
  const own = answer.fit.setting.wallOdds === 1 && intervalsOf({ ...answer, rival: undefined });
  const { center, radius } = other.figure;
  const { x, y } = subtract(center, answer.figure.center);
  const apart = own ? [(radius - answer.figure.radius) / own.radius, x / own.center.x, y / own.center.y] : [];
  const plane = other.fit.plane === 'level' ? 'level' : 'free';
  return apart.some((intervals) => Math.abs(intervals) > 2) ? { center, radius, plane } : null;
}

/** The same weighing, with the lean as an unknown. Null unless the shots fix it better than a usual lean. */
export function wallLeanOf(fit: Fitted): WallLean | null {
  const { u, v, plane, planeSquares, setting, unknowns } = fit;
  const hasDepth = plane === 'level' && LIMITS.lean.size * Math.sqrt(planeSquares) > ordinaryNoise(setting);
  const weighing = hasDepth && weigh(fit, [LEAN_U, LEAN_V, ...unknowns]);
  if (!weighing) return null;
  const rate = rowOf(weighing.surest.solved, 2 + unknowns.length);
  const rateAlong95 = (direction: Vec): number => {
    const mix = [dot(u, direction), dot(v, direction), ...unknowns.map(() => 0)];
    return widthOver(bellsOf(weighing, mix, -innerProduct(mix, rate)), fit.spotCount - mix.length);
  };
  const isShown = Math.max(rateAlong95(EAST), rateAlong95(NORTH)) < LIMITS.lean.size;
  return isShown ? { rate: along(scale(u, rate[0]), v, rate[1]), rateAlong95 } : null;
}
