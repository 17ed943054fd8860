import type { FitOptions, Shape } from '../fitting/fit';
import type { Scope } from '../project/edit-objects';
import type { Figure } from '../project/kinds';

/** A result in words and formatted figures, shown alike on screen, in copied text and in the report. */
export interface Fact {
  readonly label: string;
  readonly value: string;
  /** A second, quieter line: an interval, a direction, a caveat. */
  readonly note?: string;
  /** In a report, in place of a note that tells the user what to do. */
  readonly paperNote?: string;
  /** Against the user's own tolerance. */
  readonly tolerance?: 'within' | 'outside';
  /** Set on a fact that can head a result. */
  readonly figure?: Figure;
}

export interface FactSection {
  readonly title: string;
  readonly facts: readonly Fact[];
}

/** Something that the user can do about a statement, in one tap. */
export type Remedy = { readonly label: string; readonly weight?: 'filled' | 'plain' } & (
  | { readonly act: 'exclude' | 'putBack' | 'excludeEarlier'; readonly pointIds: readonly number[] }
  | { readonly act: 'options'; readonly scope: Scope; readonly change: Partial<FitOptions> }
  | { readonly act: 'shape'; readonly scope: Scope; readonly shape: Shape }
  | { readonly act: 'open'; readonly scope: Scope }
  | { readonly act: 'prefix'; readonly scope: Scope; readonly prefix: string }
  | { readonly act: 'match'; readonly scope: Scope; readonly row: number | 'none' }
  | { readonly act: 'group' | 'swapSchedule' | 'swapEarlier' | 'keepPlainFit' | 'leavePlainFit' }
);

/** Two answers side by side. */
export interface Comparison {
  readonly unit: string;
  readonly headings: readonly [string, string];
  readonly rows: readonly { readonly name: string; readonly cells: readonly string[] }[];
}

export interface Message {
  readonly title: string;
  readonly detail: string;
  /** What to do about it. A report leaves it out, since its reader can neither tap nor shoot. */
  readonly advice?: string;
}

export interface Statement extends Message {
  readonly tone: 'good' | 'info' | 'caution' | 'danger';
  /** In place of the title, where the detail is left out. */
  readonly brief?: string;
  readonly comparison?: Comparison;
  readonly remedies?: readonly Remedy[];
}

/** The answer, and whether to trust it. */
export interface Headline {
  /** Doubts that move the answer, and so come before it. */
  readonly leading: readonly Statement[];
  readonly answer: Fact | null;
  readonly isDoubtful: boolean;
  readonly following: readonly Statement[];
  /** Those of the statements that go wherever the figures go: the verdict, and what fails or is unsettled. */
  readonly carried: readonly Statement[];
}

/** Nothing comes before its answer, and every statement is carried. */
export const plainHeadline = (
  answer: Fact | null,
  statements: readonly Statement[],
  isDoubtful = false,
): Headline => ({ leading: [], answer, isDoubtful, following: statements, carried: statements });

/** A screen shows the answer once, and large. */
export const withoutAnswer = (section: FactSection, { answer }: Headline): FactSection => ({
  ...section,
  facts: section.facts.filter(
    (fact, i, all) =>
      !fact.figure ||
      fact.figure !== answer?.figure ||
      all.findIndex(({ figure }) => figure === fact.figure) !== i,
  ),
});

export const present = <Item>(items: readonly (Item | false | null | undefined | '' | 0)[]): Item[] =>
  items.filter((item): item is Item => !!item);

export const sentences = (...parts: readonly (string | false | null | undefined)[]): string =>
  present(parts).join(' ');

/** Remarks under a figure or beside a row, which end without a full stop. */
export const noteOf = (...parts: readonly (string | false | null | undefined | 0)[]): string =>
  present(parts).join('. ');

export const sentenceOf = ({ title, detail, advice }: Message): string =>
  `${title}${/[.?]$/.test(title) ? '' : '.'} ${sentences(detail, advice)}`;

export const TOLERANCE_WORDS = { within: 'Within tolerance', outside: 'Outside tolerance' };
