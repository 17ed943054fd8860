import {
  fittedOnly,
  setAsideIn,
  suspectsIn,
  type ObjectResult,
  type RingResult,
} from '../../analysis/evaluation';
import type { FitWarning } from '../../fitting/fit';
import { sumBy } from '../../math/lists';
import type { Scope } from '../../project/edit-objects';
import { countIncluded } from '../../project/edit-points';
import { KINDS } from '../../project/kinds';
import type { SurveyPoint } from '../../project/project';
import { sentences, type Remedy, type Statement } from '../facts';
import { capitalised, countOf, grouped, isOrAre, labelsOf, namesOf, type Format } from '../format';
import { gravestFirst, gravityOf } from '../gravity';
import { excludeRemedy, verdictTitle, wallOrRingRemedies, withSetAside } from '../ring/verdict';

export const FOREIGN = 'Unlike the other rings, so not counted';
const EXPLAINED = 3;

export function excludedNote(rings: readonly RingResult[]): string {
  const count = sumBy(rings, ({ points }) => points.length - countIncluded(points));
  return count > 0 ? `${countOf(count, 'point')} excluded` : '';
}

export function doubtAbout(result: RingResult, { foreign }: ObjectResult, format: Format): string {
  if (!result.ok) return `no ${result.shape}`;
  if (foreign.has(result)) return FOREIGN.toLowerCase();
  const { suspects, verdict, shape } = result.fit;
  if (verdict === 'wallOrRing') return 'either a plumb wall or a tilted ring';
  if (verdict !== 'checkPoints') return verdictTitle(verdict, shape).toLowerCase();
  const worst = suspects.reduce(
    (most, { reason, radial, outOfPlane }) =>
      Math.max(most, Math.hypot(radial, reason === 'radial' ? 0 : outOfPlane)),
    0,
  );
  return `${labelsOf(suspectsIn([result]))} ${suspects.length === 1 ? 'is suspect, by' : 'are suspect, by up to'} ${format.small(worst)}`;
}

/** The rings of an object, or the objects of a site. */
export interface Members {
  readonly noun: string;
  readonly scope: Scope;
  readonly count: number;
  readonly rings: readonly RingResult[];
  readonly loose: readonly SurveyPoint[];
  readonly doubtful: readonly { readonly id: number; readonly name: string; readonly doubt: () => string }[];
  /** What hangs on the doubtful ones. */
  readonly consequence?: string;
}

function allWell({ noun, count, rings }: Members): Statement {
  const warnedOf = (code: FitWarning): number =>
    fittedOnly(rings).filter(({ fit }) => fit.warnings.includes(code)).length;
  const [weak, partial] = [warnedOf('weakTest'), warnedOf('partialArc')];
  const untested = fittedOnly(rings).filter(
    ({ fit }) => fit.warnings.includes('untested') || fit.verdict === 'noRedundancy',
  );
  if (untested.length > 0)
    return {
      tone: 'info',
      title: 'Too few points to find a bad shot',
      detail: `The ${noun}s fit, but it takes five points to test a shot. ${countOf(untested.length, 'ring')} of ${grouped(rings.length)} ${isOrAre(untested.length)} not tested.`,
    };
  const excluded = excludedNote(rings);
  const suspects = suspectsIn(rings).length;
  return {
    tone: 'good',
    title: `Every ${noun} fits well`,
    detail: sentences(
      `No suspect point ${suspects > 0 ? 'moves an answer ' : ''}in ${countOf(count, noun)}${excluded && `, with ${excluded}`}.`,
      weak > 0 &&
        `In ${weak === rings.length ? 'each' : grouped(weak)}, the points are so few that only a gross error would stand out.`,
      partial > 0 &&
        `${grouped(partial)} ${partial === 1 ? 'was' : 'were'} seen from one side, which widens the intervals. Shots on the far side would narrow them.`,
    ),
  };
}

function someDoubtful({ noun, scope, count, rings, doubtful, consequence }: Members): Statement {
  const explained = doubtful.slice(0, EXPLAINED);
  const suspects = suspectsIn(fittedOnly(rings).filter(({ fit }) => fit.verdict !== 'good'));
  return {
    tone: 'caution',
    title: `Check ${countOf(doubtful.length, noun)} of ${grouped(count)}`,
    detail: sentences(
      ...explained.map(({ name, doubt }) => `${capitalised(noun)} ${name}: ${doubt()}.`),
      doubtful.length > EXPLAINED && `Also ${namesOf(doubtful.slice(EXPLAINED).map(({ name }) => name))}.`,
      consequence,
    ),
    remedies: [
      ...(scope !== null && fittedOnly(rings).some(({ fit }) => fit.alternative)
        ? wallOrRingRemedies(scope)
        : []),
      ...explained.map(({ id, name }): Remedy => ({ act: 'open', scope: id, label: `Open ${noun} ${name}` })),
      ...(suspects.length > 0
        ? [{ ...excludeRemedy(suspects), label: `Exclude ${countOf(suspects.length, 'suspect point')}` }]
        : []),
    ],
  };
}

export function verdictOnMembers(members: Members): Statement {
  const verdict = members.doubtful.length > 0 ? someDoubtful(members) : allWell(members);
  const loose = countIncluded(members.loose);
  const detail = sentences(
    verdict.detail,
    loose > 0 && `${countOf(loose, 'point')} ${loose === 1 ? 'lies' : 'lie'} on no object.`,
  );
  return withSetAside({ ...verdict, detail }, setAsideIn(members.rings));
}

export function objectVerdict(
  result: ObjectResult,
  loose: readonly SurveyPoint[],
  format: Format,
): Statement {
  const { object, counted, doubtful, lean } = result;
  const noun = KINDS[object.kind].words.ring;
  const touchesLean = doubtful.some((ring) => ring === lean?.between?.base || ring === lean?.between?.top);
  return verdictOnMembers({
    noun,
    scope: object.id,
    count: counted.length,
    rings: counted,
    loose,
    doubtful: gravestFirst(doubtful, gravityOf).map((each) => ({
      ...each.ring,
      doubt: () => doubtAbout(each, result, format),
    })),
    consequence: touchesLean
      ? `The lean depends on ${doubtful.length === 1 ? `this ${noun}` : `one of these ${noun}s`}.`
      : undefined,
  });
}
