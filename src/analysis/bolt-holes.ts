import { angleOnCircle, pointOnCircle, type Circle } from '../math/circle';
import { allIndexes } from '../math/indexes';
import { maxBy, meanBy } from '../math/lists';
import { DEGREE, sideways, subtract, type Vec } from '../math/vector';
import type { SurveyPoint } from '../project/project';
import type { FittedRing } from './evaluation';
import { markOf, type ToleranceMark } from './judgement';

/** The shots are not of this pattern where over a third are this share of a pitch from any hole. */
const FAR_FROM_A_HOLE = 0.1;

export interface Hole {
  readonly point: SurveyPoint;
  /** Where it should be, and where it is, both in the plane of the face. */
  readonly nominal: Vec;
  readonly actual: Vec;
  /** Outward, and anticlockwise about the normal. */
  readonly radial: number;
  readonly tangential: number;
  /** The diameter of the circle about the nominal place that holds its centre. */
  readonly truePosition: number;
  readonly mark: ToleranceMark;
}

export interface BoltPattern {
  /** The design circle, with the fitted one for what is not given. */
  readonly circle: Circle;
  /** One a shot, in the order of the points. */
  readonly holes: readonly Hole[];
  readonly worst: Hole;
  /** The places that have no shot. */
  readonly missing: readonly Vec[];
  /** The shots follow some other number of holes, or none. */
  readonly isUnlike: boolean;
}

/** The shots as centres of `count` evenly spaced holes, with the pattern turned to fit by least squares. */
export function boltPatternOf({ fit, points, design, object }: FittedRing, count: number): BoltPattern {
  const { normal, u, v } = fit;
  const center = design.centerDeviation
    ? subtract(fit.center, sideways(design.centerDeviation, normal))
    : fit.center;
  const circle = { center, normal, u, v, radius: design.designRadius ?? fit.radius };
  const pitch = 360 / count;
  const angleOf = (i: number): number => angleOnCircle(circle, points[i]);
  const used = fit.used.map(angleOf);
  // With each angle multiplied by the count, all the holes point one way.
  const phase = (wave: (radians: number) => number): number =>
    meanBy(used, (angle) => wave(count * angle * DEGREE));
  const guess = Math.atan2(phase(Math.sin), phase(Math.cos)) / DEGREE / count;
  const placeOf = (angle: number): number => Math.round((angle - guess) / pitch);
  const start = meanBy(used, (angle) => angle - pitch * placeOf(angle));

  // The fit sets aside the very hole that is most out of place. A shot nearer to a hole than half a pitch counts.
  const reach = Math.min(0.25, Math.PI / count) * circle.radius;
  const misplaced = fit.setAside.filter(
    ({ isFar, radial, outOfPlane }) => isFar && Math.hypot(radial, outOfPlane) < reach,
  );
  const taken = new Set<number>();
  const holes = [...design.judged, ...misplaced.map(({ index }) => index)]
    .sort((a, b) => a - b)
    .map((i): Hole => {
      const angle = angleOf(i);
      const place = placeOf(angle);
      const turn = angle - start - pitch * place;
      const [radial, tangential] = [design.radial[i], circle.radius * turn * DEGREE];
      const truePosition = 2 * Math.hypot(radial, tangential);
      taken.add((place + count) % count);
      return {
        point: points[i],
        nominal: pointOnCircle(circle, angle - turn),
        actual: pointOnCircle({ ...circle, radius: circle.radius + radial }, angle),
        radial,
        tangential,
        truePosition,
        mark: markOf(truePosition, object.design.truePositionTolerance),
      };
    });
  const missing = allIndexes(count).filter((place) => !taken.has(place));
  const far = holes.filter(
    ({ tangential }) => Math.abs(tangential) > FAR_FROM_A_HOLE * pitch * DEGREE * circle.radius,
  );
  return {
    circle,
    holes,
    worst: maxBy(holes, ({ truePosition }) => truePosition),
    missing: missing.map((place) => pointOnCircle(circle, start + pitch * place)),
    isUnlike: 3 * far.length > holes.length,
  };
}
