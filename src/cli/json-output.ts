import {
  fittedOnly,
  setAsideIn,
  suspectsIn,
  type FittedRing,
  type ObjectResult,
  type RingResult,
} from '../analysis/evaluation';
import type { Lean } from '../analysis/lean';
import { isAboveThreshold } from '../analysis/read-fit';
import type { Subject } from '../analysis/subject';
import type { Verdict } from '../fitting/fit';
import { axisDirection, tiltOf } from '../math/tilt';
import { capitalised } from '../presentation/format';
import { objectName, shortName } from '../presentation/titles';
import { includedOf } from '../project/edit-points';
import type { Project } from '../project/project';
import { changeJson } from './earlier';
import { setOutJson } from './staking';
import { holesJson, objectFiguresJson, pairJson, settlementJson } from './trade-json';

const picked = <Item extends object, Key extends keyof Item>(item: Item, ...keys: Key[]): Pick<Item, Key> =>
  Object.fromEntries(keys.map((key) => [key, item[key]])) as Pick<Item, Key>;

const labels = (points: readonly { label: string }[]): string[] => points.map(({ label }) => label);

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

function ringJson(project: Project, result: FittedRing, factor: number): object {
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

function surfaceJson(project: Project, result: FittedRing, factor: number): object {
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
      halfAngleDeg: (Math.atan(Math.abs(fit.taper)) * 180) / Math.PI,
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

const leanJson = (lean: Lean, subject: Subject): object => ({
  ...picked(lean, 'shift', 'height', 'bearingDeg', 'perMille', 'shift95', 'bearing95Deg'),
  base: lean.between ? shortName(lean.between.base, subject) : undefined,
  top: lean.between ? shortName(lean.between.top, subject) : undefined,
});

function objectJson(whole: ObjectResult, subject: Subject, places: ReadonlyMap<RingResult, number>): object {
  const { object, rings, main, verdict, outline, lean, placement } = whole;
  return {
    name: objectName(whole),
    kind: object.kind,
    verdict: main ? codeOf(main) : verdict,
    rings: rings.flatMap((result) => places.get(result) ?? []),
    center: outline?.center,
    radius: outline?.radius,
    lean: lean && leanJson(lean, subject),
    ...objectFiguresJson(whole),
    scheduled: placement
      ? {
          name: placement.pile.name,
          ...picked(placement, 'dx', 'dy', 'distance'),
          within: placement.mark ? placement.mark === 'within' : null,
        }
      : undefined,
  };
}

export function fitJson(subject: Subject, thresholdFactor: number): object {
  const { project, objects, object, schedule } = subject;
  const results = subject.isWhole ? objects.flatMap(({ rings }) => rings) : subject.rings;
  const rings = fittedOnly(results);
  const places = new Map(rings.map((result, place) => [result, place]));
  const shell = object?.shell?.ok ? object.shell : null;
  const aside = new Set(
    shell && subject.isWhole
      ? setAsideIn([shell])
      : [...setAsideIn(subject.rings), ...includedOf(subject.loose)],
  );
  const change = changeJson(subject);
  const piles = project.schedule?.piles ?? [];
  return {
    unit: project.unit,
    splitBy: project.grouping.basis,
    rings: rings.map((result) => ({
      name: shortName(result, subject),
      ...ringJson(project, result, thresholdFactor),
      change: change.of(result),
    })),
    failedRings: results.flatMap((result) =>
      result.ok || includedOf(result.points).length === 0
        ? []
        : { name: shortName(result, subject), code: result.failure },
    ),
    objects: objects
      .filter(({ outline }) => outline)
      .map((each) => ({ ...objectJson(each, subject, places), change: change.of(each) })),
    setAside: labels(aside.size > 0 ? project.survey.points.filter((point) => aside.has(point)) : []),
    lean: project.objects.length === 1 && object?.lean ? leanJson(object.lean, subject) : undefined,
    pair: subject.pair ? pairJson(subject.pair) : undefined,
    betterShape: object?.betterShape ?? undefined,
    ...(shell && {
      [shell.fit.shape]: { ...surfaceJson(project, shell, thresholdFactor), change: change.of(shell) },
    }),
    earlier: change.earlier,
    ...(schedule && {
      notSurveyed: schedule.notSurveyed.map(({ name }) => name),
      unsettled: objects.flatMap((each) => {
        const rows = schedule.questions.get(each.object.id);
        return rows ? { object: objectName(each), mayBe: rows.map((row) => piles[row].name) } : [];
      }),
    }),
  };
}
