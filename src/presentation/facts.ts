/** A result in words and formatted figures, shown alike on screen, in copied text and in the report. */
export interface Fact {
  readonly label: string;
  readonly value: string;
  /** A second, quieter line: an interval, a direction, a caveat. */
  readonly note?: string;
  /** Against the user's own tolerance. */
  readonly tolerance?: 'within' | 'outside';
}

export interface FactSection {
  readonly title: string;
  readonly facts: readonly Fact[];
}

export interface Statement {
  readonly tone: 'good' | 'info' | 'caution' | 'danger';
  readonly title: string;
  readonly detail: string;
}

export const presentFacts = (facts: readonly (Fact | false | null | undefined)[]): Fact[] =>
  facts.filter((fact) => !!fact);
