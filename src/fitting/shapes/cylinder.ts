import { planeBasis, type Frame } from '../../math/circle';
import { pick, type Cloud } from '../../math/cloud';
import { sampleIndexes } from '../../math/indexes';
import { covarianceOf } from '../../math/covariance';
import { jacobiEigen, type Symmetric3 } from '../../math/jacobi';
import { along, DEGREE, dot, normalize, subtract, UP, type Vec } from '../../math/vector';
import { fitCircle, placeAround, taubinCostIn } from '../fit-circle';
import { LATER_COLUMNS, sumsRoundAxis } from '../form-sums';
import { EFFORT } from '../limits';
import { figureOf, LEAN_U, LEAN_V, RADIUS, SHIFT_U, SHIFT_V, TAPER, type Figure, type Model } from '../model';
import { threePointCircleAlong } from '../three-points';

const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

const HEMISPHERE = Array.from({ length: EFFORT.directions }, (_, i) => {
  const z = (i + 0.5) / EFFORT.directions;
  const across = Math.sqrt(1 - z * z);
  return planeBasis({ x: across * Math.cos(i * GOLDEN_ANGLE), y: across * Math.sin(i * GOLDEN_ANGLE), z });
});

export const areParallel = (a: Vec, b: Vec, withinDeg: number): boolean =>
  Math.abs(dot(a, b)) > Math.cos(withinDeg * DEGREE);

/** The principal axes, which suit very long and very short shells; then the cheapest directions, well apart. */
export function likelyDirections(covariance: Symmetric3, costAlong: (frame: Frame) => number): Vec[] {
  const sighted = HEMISPHERE.map((frame) => ({ axis: frame.normal, cost: costAlong(frame) }));
  const kept: Vec[] = [];
  for (const { axis } of sighted.filter(({ cost }) => cost < Infinity).sort((a, b) => a.cost - b.cost)) {
    if (!kept.some((other) => areParallel(other, axis, EFFORT.directionsApartDeg))) kept.push(axis);
    if (kept.length === EFFORT.followed) break;
  }
  return [...jacobiEigen(covariance).map(({ vector }) => vector), ...kept];
}

function starts(cloud: Cloud, kept: number): Figure[] {
  const sighted = pick(cloud, sampleIndexes(cloud.count, EFFORT.pointsSighted));
  const middle = covarianceOf(sighted).centroid;
  const { covariance } = covarianceOf(cloud);
  const axes = likelyDirections(covariance, (frame) => taubinCostIn(sighted, middle, frame));
  const sections = axes.flatMap((axis) => fitCircle(cloud, CYLINDER, axis) ?? []);
  const usualAxes = kept < cloud.count ? [UP, ...axes.slice(0, 3)] : [];
  return [...sections, ...usualAxes.flatMap((axis) => threePointCircleAlong(cloud, axis, kept))];
}

/** A step is measured square to the surface, so a cone's axis turns about the point where its normals meet. */
function move({ center, normal, u, v, radius, taper }: Figure, step: readonly number[], middle: Vec): Figure {
  const [shiftU, shiftV, widening, leanU, leanV, opening] = step;
  const slant = Math.hypot(1, taper);
  const axis = normalize(along(along(normal, u, leanU), v, leanV));
  const pivot = radius * taper;
  const shifted = along(along(center, u, slant * shiftU - pivot * leanU), v, slant * shiftV - pivot * leanV);
  const newTaper = Math.tan(Math.atan(taper) + opening);
  const slide = dot(subtract(middle, shifted), axis);
  return figureOf(along(shifted, axis, slide), axis, radius + slant * widening + newTaper * slide, newTaper);
}

export const CYLINDER: Model = {
  shape: 'cylinder',
  plane: 'free',
  unknowns: [SHIFT_U, SHIFT_V, RADIUS, LEAN_U, LEAN_V],
  starts,
  place: placeAround,
  move,
  formSums: sumsRoundAxis,
  columns: { taper: [TAPER], lean: [LEAN_U, LEAN_V], ...LATER_COLUMNS },
};
