import { suspectsIn, type FittedRing, type RingResult } from '../analysis/evaluation';
import { isAboveThreshold } from '../analysis/read-fit';
import { polarOf } from '../analysis/staking/polar';
import { stakeoutOf, type Layout } from '../analysis/staking/stakeout';
import type { Verdict } from '../fitting/fit';
import { axisDirection, tiltOf } from '../math/tilt';
import { DEGREE } from '../math/vector';
import { capitalised } from '../presentation/format';
import type { Project } from '../project/project';
import { holesJson, settlementJson } from './trade-json';

export const picked = <Item extends object, Key extends keyof Item>(
  item: Item,
  ...keys: Key[]
): Pick<Item, Key> => Object.fromEntries(keys.map((key) => [key, item[key]])) as Pick<Item, Key>;

export const labels = (points: readonly { label: string }[]): string[] => points.map(({ label }) => label);

const deviations = ({ design }: FittedRing): object => ({
  radius: design.radiusDeviation,
  center: design.centerDeviation,
  largestRadial: design.largestRadial,
  radialTolerance: design.radialMark,
  planeTolerance: design.planeMark,
  axisTolerance: design.axisMark,
});

const residuals = ({ fit, points, doubts }: FittedRing, factor: number): object[] =>
  points.map(({ label, included }, i) => {
    const doubt = doubts.get(i);
    return {
      label,
      radial: fit.residuals.radial[i],
      outOfPlane: fit.shape === 'circle' ? fit.residuals.outOfPlane[i] : undefined,
      included: included && !doubt?.isSetAside,
      highlighted: included && (doubt !== undefined || isAboveThreshold(fit, i, factor)),
      suspect: doubt !== undefined,
    };
  });

export function setOutJson(project: Project, layout: Layout): object {
  const { circle, chord, position95, points } = layout.setOut;
  const { setup, ticks, checks } = stakeoutOf(project, layout);
  return {
    secondCircle: {
      center: circle.center,
      radius: circle.radius,
      chord,
      position95: position95(),
      divisionPoints:
        setup || ticks.size > 0
          ? points.map((point, index) => ({
              ...point,
              polar: setup ? polarOf(setup, point) : undefined,
              staked: ticks.has(index) || undefined,
            }))
          : points,
    },
    ...(project.staking.stakes.some((stakes) => stakes.checks.length > 0) && {
      checks: checks.map(({ shot, nearest, ...offsets }) => ({
        label: shot.label,
        nearest: nearest.label,
        ...offsets,
      })),
    }),
  };
}

export function ringJson(project: Project, result: FittedRing, factor: number): object {
  const { fit, form, settlement, design } = result;
  const tilt = tiltOf(fit.normal);
  return {
    ...picked(
      fit,
      'plane',
      'center',
      'radius',
      'normal',
      'centroid',
      'rmse',
      'planeRmse',
      'verdict',
      'warnings',
      'arcDeg',
    ),
    ...picked(fit, 'withoutSuspects', 'alternative', 'allowedFor', 'plain'),
    diameter: 2 * fit.radius,
    radius95: fit.intervals?.radius ?? null,
    center95: fit.intervals?.center ?? null,
    tilt95deg: fit.intervals?.tiltDeg ?? null,
    tiltXZdeg: tilt.xzDeg,
    tiltYZdeg: tilt.yzDeg,
    tiltXZpct: tilt.xzPercent,
    tiltYZpct: tilt.yzPercent,
    axis: fit.isOnEdge ? axisDirection(fit.normal) : null,
    form,
    settlement: settlement && settlementJson(settlement),
    holes: result.boltPattern ? holesJson(result.boltPattern) : undefined,
    design: design.axis ?? undefined,
    deviations: deviations(result),
    residuals: residuals(result, factor),
    ...setOutJson(project, result),
  };
}

function surfaceVerdict(verdict: Verdict, shape: string): string {
  if (verdict === 'notOneCircle') return `notA${capitalised(shape)}`;
  return verdict === 'wideScatter' || verdict === 'shortArc' ? 'weakAxis' : verdict;
}

/** A surface's codes carry its name, as in `noCylinder` and `severalCones`. */
export function codeOf(result: RingResult): string {
  if (result.ok)
    return result.fit.shape === 'circle'
      ? result.fit.verdict
      : surfaceVerdict(result.fit.verdict, result.fit.shape);
  const shape = capitalised(result.shape);
  return result.failure === 'noSurface'
    ? `no${shape}`
    : result.failure === 'severalSurfaces'
      ? `several${shape}s`
      : result.failure;
}

export function surfaceJson(project: Project, result: FittedRing, factor: number): object {
  const { fit, setOut } = result;
  const along = {
    axis: fit.normal,
    length: fit.extent.to - fit.extent.from,
    axis95Deg: fit.intervals?.tiltDeg ?? null,
  };
  const own = {
    cylinder: { ...along, point: setOut.base.center },
    cone: {
      ...along,
      axis: result.side,
      point: fit.center,
      halfAngleDeg: Math.atan(Math.abs(fit.taper)) / DEGREE,
    },
    sphere: { center: fit.center },
    circle: {},
  };
  return {
    ...own[fit.shape],
    ...picked(fit, 'radius', 'rmse', 'allowedFor'),
    radius95: fit.intervals?.radius ?? null,
    verdict: codeOf(result),
    suspects: labels(suspectsIn([result])),
    deviations: deviations(result),
    residuals: residuals(result, factor),
    ...setOutJson(project, result),
  };
}
