import type { Circle } from '../math/circle';
import { isAboveThreshold } from '../fitting/describe-fit';
import type { FitWarning, RingFit, Suspect, Verdict } from '../fitting/ring-fit';
import { tiltOf } from '../fitting/tilt';
import { bearingOf, scale } from '../math/vector';
import { compareWithDesign, isOutsideTolerance, markOf } from '../analysis/design-comparison';
import type { FittedRing } from '../analysis/evaluation';
import { memoize } from '../math/memoize';
import type { Design, SetOutOptions } from '../project/project';
import { canStartFromNorth } from '../analysis/set-out';
import type { FactSection, Statement } from './facts';
import { countOf, grouped, type Format } from './format';

export const VERDICT_TITLES: Record<Verdict, string> = {
  good: 'Good fit',
  checkPoints: 'Check these points',
  wideScatter: 'Wide scatter: check the points',
  heldRadiusDisagrees: 'The points disagree with the held radius',
  shortArc: 'Short arc',
  noRedundancy: 'No redundancy',
  notOneCircle: 'Not one circle',
};

const NAMED_AT_MOST = 5;

export function namesOf(labels: readonly string[]): string {
  const rest = labels.length - NAMED_AT_MOST;
  return labels.slice(0, NAMED_AT_MOST).join(', ') + (rest > 0 ? ` and ${grouped(rest)} more` : '');
}

function statementOf(code: Verdict | FitWarning, { fit, points }: FittedRing, format: Format): Statement {
  const caution = (title: string, detail: string): Statement => ({ tone: 'caution', title, detail });
  const info = (title: string, detail: string): Statement => ({ tone: 'info', title, detail });
  const arc = format.angle(fit.arcDeg);
  const repeats = (mostSpots: number): string =>
    fit.usedCount > mostSpots ? ' A spot shot twice counts once.' : '';
  switch (code) {
    case 'good':
      return {
        tone: 'good',
        title: VERDICT_TITLES.good,
        detail: `${countOf(fit.usedCount, 'point')} agree, with an RMSE of ${format.small(fit.rmse)}.`,
      };
    case 'checkPoints': {
      const names = namesOf(fit.suspects.map(({ index }) => points[index].label));
      const effect = fit.withoutSuspects?.movesAnswer
        ? 'The answer changes without'
        : 'The answer hardly changes without';
      const [verb, pronoun] = fit.suspects.length === 1 ? ['does', 'it'] : ['do', 'them'];
      return caution(
        VERDICT_TITLES.checkPoints,
        `${names} ${verb} not fit the rest. ${effect} ${pronoun}. Exclude a bad shot; keep a real dent.`,
      );
    }
    case 'wideScatter':
      return caution(
        VERDICT_TITLES.wideScatter,
        'The points are far off the circle for its size, and no single shot explains it. Look at the plots for bad shots, a second ring or a real distortion.',
      );
    case 'shortArc':
      return caution(
        VERDICT_TITLES.shortArc,
        `The points cover only ${arc}${fit.intervals?.radius ? `, so the radius may be off by ${format.small(fit.intervals.radius)}` : ''}, however small the RMSE. Shoot further round, or hold the radius.`,
      );
    case 'noRedundancy':
      return caution(
        'No redundancy; quality cannot be judged.',
        `Any three points fit a circle exactly.${repeats(3)} Shoot at least five to find a bad one.`,
      );
    case 'notOneCircle':
      return {
        tone: 'danger',
        title: VERDICT_TITLES.notOneCircle,
        detail:
          'Too many points are off any one circle, so do not use these figures. Split them into rings, exclude what does not belong, or fit a cylinder.',
      };
    case 'partialArc':
      return info(
        'Part of the ring was seen',
        `The points cover ${arc}. The intervals assume that the rest is round too; on an oval ring they are too narrow.`,
      );
    case 'untested':
      return info(
        'Too few points to find a bad shot',
        `Shoot at least five; eight or more make the test sharp.${repeats(4)}`,
      );
    case 'weakTest':
      return info(
        'Only a gross error would stand out',
        `With so few points, judge by the RMSE too.${repeats(6)} Shoot eight or more, or give the point accuracy under Method and plane.`,
      );
    case 'heldRadiusDisagrees':
      return caution(
        VERDICT_TITLES.heldRadiusDisagrees,
        'They show another radius, beyond their scatter. Check the value, its unit and the target offset.',
      );
    case 'plumbWall':
      return info(
        'Fitted level, as a plumb wall',
        'The shots are at mixed heights and lie in no plane, but make a circle in plan.',
      );
  }
}

export const verdictOf = (result: FittedRing, format: Format): Statement =>
  statementOf(result.fit.verdict, result, format);

/** The warnings other than the verdict, each with its code. */
export const cautionsOf = (result: FittedRing, format: Format): (Statement & { code: FitWarning })[] =>
  result.fit.warnings
    .filter((code) => code !== result.fit.verdict && result.fit.verdict !== 'notOneCircle')
    // The arc is that of the circle which the suspects have spoilt.
    .filter(
      (code) => !(result.fit.withoutSuspects?.movesAnswer && (code === 'shortArc' || code === 'partialArc')),
    )
    .map((code) => ({ ...statementOf(code, result, format), code }));

function suspectReason({ reason, radial, outOfPlane }: Suspect, format: Format): string {
  const parts = [
    reason !== 'outOfPlane' &&
      `${format.small(Math.abs(radial))} ${radial > 0 ? 'outside' : 'inside'} the circle`,
    reason !== 'radial' && `${format.small(Math.abs(outOfPlane))} off the plane`,
  ];
  return `Suspect: ${parts.filter(Boolean).join(' and ')} of the others`;
}

export const suspectsByIndex = memoize(
  (fit: RingFit) => new Map(fit.suspects.map((suspect) => [suspect.index, suspect])),
);

export interface PointRemark {
  readonly note: string;
  readonly mark: 'caution' | 'danger';
}

/** The residual is from the fitted circle, so it does not show why a point is too far from the design. */
function designOffset(result: FittedRing, design: Design, index: number, format: Format): string {
  const { radial } = compareWithDesign(result, design);
  return radial !== result.fit.residuals.radial && markOf(radial[index], design.radialTolerance) === 'outside'
    ? `: ${format.signedSmall(radial[index])} from the design circle`
    : '';
}

/** Why an included point is marked: by the suspect test, the RMSE rule or the user's tolerance. */
export function remarkOn(
  result: FittedRing,
  index: number,
  design: Design,
  factor: number,
  format: Format,
): PointRemark | null {
  if (!result.points[index].included) return null;
  const suspect = suspectsByIndex(result.fit).get(index);
  const doubt = suspect
    ? suspectReason(suspect, format)
    : isAboveThreshold(result.fit, index, factor) && `Above ${factor} × RMSE`;
  const outside =
    isOutsideTolerance(result, design, index) &&
    `Outside tolerance${designOffset(result, design, index, format)}`;
  return doubt || outside
    ? { note: [doubt, outside].filter(Boolean).join('. '), mark: doubt ? 'caution' : 'danger' }
    : null;
}

/** The answer with and without the suspects, side by side. */
export function withAndWithout(
  { radius, center, withoutSuspects }: RingFit,
  format: Format,
): { name: string; cells: string[] }[] {
  if (!withoutSuspects) return [];
  const [all, rest] = [format.coordinates(center), format.coordinates(withoutSuspects.center)];
  return [
    { name: 'Radius', cells: [format.number(radius), format.number(withoutSuspects.radius)] },
    ...format.axisNames.map((axis, i) => ({ name: `Centre ${axis}`, cells: [all[i], rest[i]] })),
  ];
}

export const withoutSuspectsFacts = (fit: RingFit, format: Format): FactSection => ({
  title: 'Without the suspect points',
  facts: withAndWithout(fit, format).map(({ name, cells }) => ({
    label: name,
    value: `${cells[1]} ${format.unit}`,
  })),
});

export function offsetDirection({ normal }: Circle, format: Format): string {
  const upOrDown = normal.z > 0 ? 'up' : 'down';
  const { slopeDeg, downhillBearingDeg } = tiltOf(normal);
  if (downhillBearingDeg === null) return `A positive offset goes straight ${upOrDown}.`;
  if (slopeDeg < 45)
    return `A positive offset goes ${upOrDown}, ${format.angle(slopeDeg)} off plumb towards bearing ${format.bearing(bearingOf(normal))}.`;
  const slope = slopeDeg > 89.5 ? '' : `, ${format.angle(90 - slopeDeg)} ${upOrDown}`;
  return `A positive offset goes towards bearing ${format.bearing(bearingOf(normal))}${slope}.`;
}

export const standardStart = (upright: boolean, { axisOrder }: Format): string =>
  upright ? 'the crown' : axisOrder === 'xy' ? '+X' : 'east';

export function startDirection(
  circle: Circle,
  upright: boolean,
  { startFrom, clockwise }: SetOutOptions,
  startLabel: string | undefined,
  format: Format,
): string {
  const standard = standardStart(upright, format);
  const start =
    startLabel !== undefined
      ? `point ${startLabel}`
      : startFrom === 'north' && canStartFromNorth(circle)
        ? 'north'
        : standard;
  const fallback =
    startFrom === 'default' || start !== standard
      ? ''
      : startFrom === 'north'
        ? ' A steep ring has no north.'
        : ' The chosen start point is gone.';
  const view = upright
    ? `looking towards bearing ${format.bearing(bearingOf(scale(circle.normal, -1)))}, against a positive offset`
    : `seen from ${circle.normal.z > 0 ? 'above' : 'below'}`;
  return `From ${start}, ${clockwise ? 'clockwise' : 'anticlockwise'} ${view}.${fallback}`;
}
