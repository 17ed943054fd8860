import { jacobiEigen } from '../../math/jacobi';
import type { Cloud } from '../../math/cloud';
import { along, DEGREE, dot, normalize, subtract, type Vec } from '../../math/vector';
import { planeBasis, type Frame } from '../basis';
import { EFFORT } from '../limits';
import type { Figure } from '../model';
import { covarianceOf } from '../plane';
import { figureOf } from './three-points';

const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

const HEMISPHERE = Array.from({ length: EFFORT.directions }, (_, i) => {
  const z = (i + 0.5) / EFFORT.directions;
  const across = Math.sqrt(1 - z * z);
  return planeBasis({ x: across * Math.cos(i * GOLDEN_ANGLE), y: across * Math.sin(i * GOLDEN_ANGLE), z });
});

export const areParallel = (a: Vec, b: Vec, withinDeg: number): boolean =>
  Math.abs(dot(a, b)) > Math.cos(withinDeg * DEGREE);

/** The first `most` of which no two are parallel. */
export function spreadOut<Item extends Frame>(
  items: readonly Item[],
  apartDeg: number,
  most: number,
): Item[] {
  const kept: Item[] = [];
  for (let i = 0; i < items.length && kept.length < most; i++) {
    if (!kept.some(({ normal }) => areParallel(normal, items[i].normal, apartDeg))) kept.push(items[i]);
  }
  return kept;
}

/** These suit very long and very short shells. */
export const principalAxes = (cloud: Cloud): Vec[] =>
  jacobiEigen(covarianceOf(cloud).covariance).map(({ vector }) => vector);

/** A few directions, well apart, in which the cost is least. */
export function bestDirections(costAlong: (frame: Frame) => number): Vec[] {
  const byCost = HEMISPHERE.map((frame) => ({ frame, cost: costAlong(frame) }))
    .filter(({ cost }) => cost < Infinity)
    .sort((a, b) => a.cost - b.cost)
    .map(({ frame }) => frame);
  return spreadOut(byCost, EFFORT.directionsApartDeg, EFFORT.directionsFollowed).map(({ normal }) => normal);
}

/** A step is measured square to the surface, so a cone's axis turns about the point where its normals meet. */
export function moveAboutAxis(figure: Figure, step: readonly number[], centroid: Vec): Figure {
  const { center, normal, u, v, radius, taper } = figure;
  const [shiftU, shiftV, widening, leanU, leanV, opening] = step;
  const slant = Math.hypot(1, taper);
  const axis = normalize(along(along(normal, u, leanU), v, leanV));
  const pivot = radius * taper;
  const shifted = along(along(center, u, slant * shiftU - pivot * leanU), v, slant * shiftV - pivot * leanV);
  const newTaper = Math.tan(Math.atan(taper) + opening);
  const slide = dot(subtract(centroid, shifted), axis);
  return figureOf(along(shifted, axis, slide), axis, radius + slant * widening + newTaper * slide, newTaper);
}
