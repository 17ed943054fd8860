import { fittedOnly, type FittedRing, type ObjectResult } from '../analysis/evaluation';
import type { Subject } from '../analysis/subject';
import { keepLatest } from '../math/memoize';
import { KINDS, type Figure } from '../project/kinds';
import { plainHeadline, present, type Fact, type Headline, type Statement } from './facts';
import { countOf, type Format } from './format';
import { objectsGravestFirst } from './gravity';
import { isUnsettled, objectFacts } from './object/object-facts';
import { objectVerdict } from './object/object-verdict';
import { compared, radiusFact } from './ring/circle-facts';
import { fitFailureStatement } from './ring/fit-failures';
import { ringSections } from './ring/ring-sections';
import { statementOf, verdictOf } from './ring/statements';
import { allowanceOf, cautionsOf } from './ring/verdict';
import { scheduleStatements, siteFacts, siteFindings, siteVerdict } from './site/site-facts';
import { designHeadline } from './staking/design-facts';
import { ringName } from './titles';
import { findingsOf } from './tolerances';
import { levelListResult } from './trades/level-list';

const showing = (facts: readonly Fact[], figure: Figure): Fact | undefined =>
  facts.find((fact) => fact.figure === figure);

/** Findings come before a green verdict, which a glance would take for a pass. */
const inOrder = (verdict: Statement, findings: readonly Statement[]): Statement[] =>
  verdict.tone === 'good' || verdict.tone === 'info' ? [...findings, verdict] : [verdict, ...findings];

function shapeOffer({ object, ring }: Subject): Statement | null {
  const shape = object?.betterShape;
  if (!shape || ring !== (object.shell ?? object.main)) return null;
  return {
    tone: 'info',
    title: `A ${shape} fits these points far better`,
    detail: '',
    advice: `If that is what was shot, use the ${shape}'s figures.`,
    remedies: [{ act: 'shape', scope: object.object.id, shape, weight: 'filled', label: `Fit a ${shape}` }],
  };
}

/** Points may already be staked from the earlier answer, so the user chooses between the two. */
export function plainFitStatement({ plainFit }: Subject, format: Format): Statement | null {
  if (!plainFit) return null;
  const { before, now, shift, count } = plainFit;
  const where =
    now.object.rings.length > 1
      ? ` in ${countOf(count, 'ring')}, most in ${ringName(now.object, now.ring)}`
      : '';
  return {
    tone: 'caution',
    title: 'This version gives another answer',
    detail: `It allows for the object's shape and sets stray shots aside. That moves the result${where}, by ${format.small(shift)}.`,
    advice: 'If points are already staked from the plain fit, keep that.',
    comparison: compared(
      [before.object.fitOptions.method === 'taubin' ? 'Plain Taubin' : 'Plain fit', 'New'],
      [before.fit, now.fit],
      format,
    ),
    remedies: [
      { act: 'keepPlainFit', label: 'Keep the plain fit' },
      { act: 'leavePlainFit', label: 'Use the new answer' },
    ],
  };
}

function ringHeadline(result: FittedRing, whole: ObjectResult | null, format: Format): Headline {
  const { fit, object } = result;
  const verdict = verdictOf(result, format);
  const leading = verdict.comparison ? [verdict] : [];
  const findings = fit.verdict === 'notOneCircle' ? [] : findingsOf([result], whole, format);
  const cautions = cautionsOf(fit).map((code) => statementOf(code, result, format));
  const facts = ringSections(result, whole, format, 'fit').flatMap((section) => section.facts);
  const answer = showing(facts, KINDS[object.kind].answer.ofRing) ?? radiusFact(result, format);
  return {
    leading,
    answer: {
      ...answer,
      ...(answer.figure === 'diameter' && {
        note: format.interval(fit.intervals && 2 * fit.intervals.radius),
      }),
      ...(fit.withoutSuspects?.movesAnswer && { label: `${answer.label}, with the suspect points` }),
    },
    isDoubtful: leading.length > 0 || fit.verdict === 'notOneCircle',
    following: present([
      ...(leading.length > 0 ? findings : inOrder(verdict, findings)),
      allowanceOf(result, format),
      ...cautions,
    ]),
    carried: [...inOrder(verdict, findings), ...cautions.filter(({ tone }) => tone !== 'info')],
  };
}

function ownHeadline(subject: Subject, format: Format): Headline {
  const { ring, object } = subject;
  if (ring)
    return ring.ok
      ? ringHeadline(ring, subject.isWhole ? object : null, format)
      : plainHeadline(null, [fitFailureStatement(ring)]);
  if (!object) {
    const site = { ...subject, objects: objectsGravestFirst(subject.objects) };
    return plainHeadline(
      siteFacts(site, format)[0],
      inOrder(siteVerdict(site, format), siteFindings(site, format)),
    );
  }
  const facts = objectFacts(object, format);
  return plainHeadline(
    showing(facts, KINDS[object.object.kind].answer.ofRings) ?? facts[0],
    inOrder(
      objectVerdict(object, subject.loose, format),
      findingsOf(fittedOnly(object.counted), object, format),
    ),
    isUnsettled(object),
  );
}

/** What the design values make of the result, for the sheet that covers it while they are typed. */
export function designOutcome(subject: Subject, format: Format): Statement[] {
  const { object, rings, isWhole } = subject;
  const findings = object
    ? findingsOf(fittedOnly(rings), isWhole ? object : null, format)
    : siteFindings(subject, format);
  if (findings.length > 0) return findings;
  const { readings } = subject;
  const isAllChecked = rings.every(({ ok }) => ok) && scheduleStatements(subject, format).length === 0;
  return isAllChecked && readings.length > 0 && readings.every(({ mark }) => mark === 'within')
    ? [{ tone: 'good', title: 'Within your tolerance', detail: '' }]
    : [];
}

function headlineAnew(subject: Subject, format: Format): Headline {
  if (subject.designCircle) return designHeadline(subject.designCircle, format);
  if (subject.levelList) return levelListResult(subject.levelList, format).headline;
  const own = ownHeadline(subject, format);
  const earlier = present([plainFitStatement(subject, format)]);
  const asked = subject.isWhole ? scheduleStatements(subject, format) : [];
  const offer = present([shapeOffer(subject)]);
  return {
    ...own,
    leading: [...earlier, ...own.leading],
    following: [...asked, ...own.following, ...offer],
    carried: [...earlier, ...asked, ...own.carried],
  };
}

const lastHeadlines = keepLatest<Headline>();

/** Each screen that follows a result carries its verdict, which is worked out once. */
export const headlineOf = (subject: Subject, format: Format): Headline =>
  lastHeadlines(subject, [format], () => headlineAnew(subject, format));
