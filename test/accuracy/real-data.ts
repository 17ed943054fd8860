import { medianOf } from '../../src/math/order';
import { bearingOf, cross, distance, dot, length, sideways, subtract } from '../../src/math/vector';
import { tanks } from './published';
import { fitPoints } from './shots';
import { isFarOff, miss } from './ways';

/** The worst difference from NIST's reference fit, as a share of the set's size; or why the set was refused. */
export function offNist({ shape, points, center, normal, radius, taper }) {
  const { fit, failure } = fitPoints(points, { method: 'geometric' }, { shape });
  if (!fit) return { failure };
  const apart = subtract(fit.center, center);
  const hasAxis = shape === 'cylinder' || shape === 'cone';
  const share = Math.max(
    length(hasAxis ? sideways(apart, normal) : apart) / fit.radius,
    Math.abs(1 - (radius + taper * dot(apart, normal)) / fit.radius),
    length(cross(fit.normal, normal)),
    Math.abs(Math.atan(fit.taper * dot(fit.normal, normal)) - Math.atan(taper)),
  );
  return { share };
}

/** Four arcs of 150° from each real tank, against the radius of the whole tank. */
export function arcFigures() {
  const arcs = tanks().flatMap(({ points, center, radius }) =>
    [0, 90, 180, 270].map((from) => {
      const { fit } = fitPoints(
        points.filter((point) => (bearingOf(subtract(point, center)) - from + 360) % 360 < 150),
      );
      return { ...miss(fit.radius - radius, fit.intervals.radius), isGood: fit.verdict === 'good' };
    }),
  );
  return {
    count: arcs.length,
    covered: arcs.filter(({ error, interval }) => error <= interval).length,
    wrong: arcs.filter((arc) => arc.isGood && isFarOff(arc)).length,
    median95mm: 1000 * medianOf(arcs.map(({ interval }) => interval)),
  };
}

export const offLeanPerMille = ({ points, leanPerMille }) =>
  Math.abs(1000 * length(fitPoints(points).fit.lean.rate) - leanPerMille);

export const offPublished = (fit, { center, radius }) =>
  Math.max(distance(fit.center, center), Math.abs(fit.radius - radius));
