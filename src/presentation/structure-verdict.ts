import type { FitWarning } from '../fitting/ring-fit';
import { compareWithDesign, isRingOutside } from '../analysis/design-comparison';
import { countIncluded } from '../project/edit-points';
import { evaluate, fittedOnly } from '../analysis/evaluate';
import type { FittedRing, RingResult } from '../analysis/evaluation';
import { isForeign, leanOf, soundRings } from '../analysis/lean';
import type { Project, SurveyPoint } from '../project/project';
import type { Statement } from './facts';
import { fitFailureStatement } from './fit-failures';
import { countOf, grouped, type Format } from './format';
import { namesOf, VERDICT_TITLES } from './verdict';

const FOREIGN = 'Unlike the other rings, so not counted';

function excludedNote(points: readonly SurveyPoint[]): string {
  const count = points.length - countIncluded(points);
  return count > 0 ? `${countOf(count, 'point')} excluded` : '';
}

export function ringStatus(
  result: RingResult,
  project: Project,
): { note: string; mark?: 'caution' | 'danger' } {
  if (!result.ok) return { note: fitFailureStatement(result.failure).title, mark: 'danger' };
  const { axis, isAxisUnsure } = compareWithDesign(result, project.design);
  const doubt = isForeign(result, project)
    ? FOREIGN
    : result.fit.verdict !== 'good' && VERDICT_TITLES[result.fit.verdict];
  const outside = isRingOutside(result, project.design) && 'Outside tolerance';
  const offAxis = isAxisUnsure
    ? 'Design axis uncertain here'
    : project.design.axis && !axis && 'Off the design axis';
  return {
    note: [doubt, outside, offAxis, excludedNote(result.points)].filter(Boolean).join('. '),
    mark: doubt || offAxis ? 'caution' : outside ? 'danger' : undefined,
  };
}

const RINGS_EXPLAINED = 3;

function doubtAbout(result: RingResult, project: Project, format: Format): string {
  if (!result.ok) return 'no circle';
  if (isForeign(result, project)) return FOREIGN.toLowerCase();
  const { suspects, verdict } = result.fit;
  const worst = suspects.reduce(
    (most, { reason, radial, outOfPlane }) =>
      Math.max(most, Math.hypot(radial, reason === 'radial' ? 0 : outOfPlane)),
    0,
  );
  return verdict === 'checkPoints'
    ? `${namesOf(suspects.map(({ index }) => result.points[index].label))} ${suspects.length === 1 ? 'is suspect, by' : 'are suspect, by up to'} ${format.small(worst)}`
    : VERDICT_TITLES[verdict].split(':')[0].toLowerCase();
}

/** Some ring's figures would change without its suspect points. */
export const restsOnSuspects = (project: Project): boolean =>
  soundRings(project).some(({ fit }) => fit.withoutSuspects?.movesAnswer);

export const doubtfulRings = (project: Project): RingResult[] =>
  evaluate(project).rings.filter(
    (result) => !result.ok || result.fit.verdict !== 'good' || isForeign(result, project),
  );

export function structureVerdict(project: Project, format: Format): Statement {
  const { rings } = evaluate(project);
  const doubtful = doubtfulRings(project);
  const excluded = excludedNote(project.points);
  const warnedOf = (code: FitWarning): FittedRing[] =>
    fittedOnly(rings).filter(({ fit }) => fit.warnings.includes(code));
  const [untested, weak, partial] = (['untested', 'weakTest', 'partialArc'] as const).map(warnedOf);
  if (doubtful.length === 0 && untested.length > 0)
    return {
      tone: 'info',
      title: 'Too few points to find a bad shot',
      detail: `The rings fit, but it takes five points to test one. Not tested: ${namesOf(untested.map(({ ring }) => ring.name))}.`,
    };
  if (doubtful.length === 0)
    return {
      tone: 'good',
      title: 'Every ring fits well',
      detail: [
        `No suspect point in ${countOf(rings.length, 'ring')}${excluded && `, with ${excluded}`}.`,
        weak.length > 0 &&
          `In ${grouped(weak.length)}, the points are so few that only a gross error would stand out.`,
        partial.length > 0 &&
          `${grouped(partial.length)} ${partial.length === 1 ? 'was' : 'were'} seen from one side, and the rest is taken to be round.`,
      ]
        .filter(Boolean)
        .join(' '),
    };
  const lean = leanOf(project);
  const touchesLean = lean && doubtful.some((result) => result === lean.base || result === lean.top);
  const detail = [
    ...doubtful
      .slice(0, RINGS_EXPLAINED)
      .map((result) => `Ring ${result.ring.name}: ${doubtAbout(result, project, format)}.`),
    doubtful.length > RINGS_EXPLAINED &&
      `Also ${namesOf(doubtful.slice(RINGS_EXPLAINED).map(({ ring }) => ring.name))}.`,
    touchesLean && `The lean depends on ${doubtful.length === 1 ? 'this ring' : 'one of these rings'}.`,
  ]
    .filter(Boolean)
    .join(' ');
  return {
    tone: 'caution',
    title: `Check ${countOf(doubtful.length, 'ring')} of ${grouped(rings.length)}`,
    detail,
  };
}
