import type { Subject } from '../../analysis/subject';
import type { Steps } from '../../math/steps';
import type { Fact, FactSection, Statement } from '../facts';
import { countOf, labelsOf, type Format } from '../format';
import { isUnsettled } from '../object/object-facts';
import type { Block, Chapter } from '../outline';
import type { Plot } from '../plots/plot';
import { designCircleFacts } from '../staking/design-facts';
import { stakeoutFacts } from '../staking/stake-facts';
import { objectTitle } from '../titles';
import { REPORT } from '../words/export';
import { fitContents } from './contents';
import { detailsOf, scopeOf, titleOf } from './heading';
import { limitChecks, verdictOnLimits, type LimitCheck } from './limits';
import { precisionOf } from './precision';
import { tellingPlot } from './telling-plot';

/** All that the first page of a report tells. */
export interface Summary {
  readonly title: string;
  readonly name: string;
  /** What was surveyed, in a line. */
  readonly scope: string;
  readonly details: readonly Fact[];
  readonly notes: string;
  readonly answer: Fact | null;
  readonly precision: string;
  readonly isDoubtful: boolean;
  /** The most telling first. */
  readonly facts: readonly Fact[];
  readonly plot: Plot | null;
  readonly verdict: Statement;
  /** Null for a design, which has no limits. */
  readonly checks: readonly LimitCheck[] | null;
  readonly statements: readonly Statement[];
  readonly signers: readonly Fact[];
}

const FACTS_OF_THE_FIT = 6;
const OBJECTS_LISTED = 8;
const AS_DESIGNED: Statement = { tone: 'info', title: 'A design', detail: 'No pass or fail is claimed' };

const sectionsOf = (blocks: readonly Block[], wanted: Block['name']): readonly FactSection[] =>
  blocks.find(({ name }) => name === wanted)?.facts ?? [];

/** An answer may go by a longer label than the fact that it is. */
export const isSameFact = ({ label, value, figure }: Fact, other: Fact | null): boolean =>
  value === other?.value && (label === other.label || (figure === 'radius' && other.figure === figure));

function keyFacts(subject: Subject, blocks: readonly Block[], format: Format): Fact[] {
  const { ring, object, objects, schedule, designCircle, stakeout } = subject;
  // No tick can empty the first page.
  const fit = (blocks.find(({ name }) => name === 'fit') ?? fitContents(subject, format))?.facts ?? [];
  const ofFit = fit.flatMap(({ facts }) => facts);
  const trades = blocks.flatMap(({ name, facts, tables }) =>
    name !== 'setOut' && name !== 'movement' && tables.length > 0 ? facts : [],
  );
  if (designCircle && stakeout)
    return [...designCircleFacts(designCircle, format).facts, ...stakeoutFacts(stakeout, format).facts];
  if (ofFit.length === 0) return trades.flatMap(({ facts }) => facts);
  const listed = object || schedule || objects.length > OBJECTS_LISTED ? [] : objects;
  const count = Math.max(FACTS_OF_THE_FIT, ring ? fit[0].facts.length : 0);
  const main = ofFit.filter(({ figure }, place) => figure || place < count);
  return [
    ...main,
    ...trades.map(({ facts }) => facts[0]),
    ...(ring ? [] : ofFit.filter((fact) => !main.includes(fact))),
    ...listed.map((each) => ({
      label: `${objectTitle(each)}, ${each.main ? '' : 'mean '}radius${isUnsettled(each) ? ', in doubt' : ''}`,
      value: each.meanRadius === null ? 'Not known' : format.length(each.meanRadius),
      note:
        each.main?.ok && each.sound.length > 0 ? format.interval(each.main.fit.intervals?.radius) : undefined,
    })),
  ];
}

/** A pass may hang on what the surveyor left out. */
function exclusions({ rings, loose }: Subject): Statement[] {
  const shots = [...rings.flatMap(({ points }) => points), ...loose].filter(({ included }) => !included);
  const title = `${countOf(shots.length, 'shot')} excluded by the surveyor`;
  return shots.length > 0
    ? [{ tone: 'info', title, detail: `Neither fitted nor held to a limit: ${labelsOf(shots)}.` }]
    : [];
}

/** From the subject's own chapter, which has the sections that are ticked. */
export function* summaryOf(subject: Subject, { headline, blocks }: Chapter, format: Format): Steps<Summary> {
  const { details } = subject.project;
  const checks = limitChecks(subject, format);
  // A second survey is made for the movement, and a pair is surveyed for its alignment.
  const [movement, pair] = (['movement', 'pair'] as const).map(
    (name) => sectionsOf(blocks, name)[0]?.facts ?? [],
  );
  const [sought, ...alike] = [...movement.slice(0, 1), ...pair];
  const answer = sought ?? headline.answer;
  return {
    title: titleOf(subject),
    name: subject.project.name,
    scope: scopeOf(subject, format),
    details: detailsOf(subject),
    notes: details.notes.trim(),
    answer,
    precision: sought ? '' : yield* precisionOf(subject, answer, format),
    isDoubtful: headline.isDoubtful,
    // The table of limits gives each result, so a fact needs no mark here.
    facts: [...alike, ...keyFacts(subject, blocks, format)]
      .filter((fact) => !isSameFact(fact, answer))
      .map(({ tolerance, ...fact }) => fact),
    plot: tellingPlot(subject, blocks, format),
    verdict: subject.designCircle
      ? AS_DESIGNED
      : verdictOnLimits(checks, {
          ...headline,
          isDoubtful: headline.isDoubtful || (subject.isWhole && subject.objects.some(isUnsettled)),
        }),
    checks: subject.designCircle ? null : checks,
    statements: [
      ...headline.leading,
      ...headline.following,
      ...exclusions(subject),
      ...blocks.flatMap(({ statements }) => statements),
    ],
    signers: [
      { label: REPORT.surveyedBy, value: details.surveyor.trim() },
      { label: REPORT.checkedBy, value: details.checker.trim() },
    ],
  };
}
