import type { Judgement } from '../../analysis/judgement';
import { TOLERANCE_WORDS, type Fact, type FactSection } from '../facts';
import type { Plot } from '../plots/plot';
import type { Table, TableRow } from '../tables/table';

/** What a trade delivers beside the fit. The screen, the text, the report and the CSV all render this. */
export interface TradeFigure {
  readonly section: FactSection;
  readonly plots: () => readonly Plot[];
  readonly table: Table | null;
  /** Its marks and rows are rings. The CSV file of the rings then has the table's columns. */
  readonly isOfRings?: boolean;
  /** It has no figure, and only says what to give. */
  readonly isLeftOut?: boolean;
}

/** In place of a figure: why it is left out, and what to give. */
export const leftOut = (title: string, label: string, paperNote: string, note = paperNote): TradeFigure => ({
  section: { title, facts: [{ label, value: 'Not known', note, paperNote }] },
  plots: () => [],
  table: null,
  isLeftOut: true,
});

const TOO_CLOSE = 'Too close to call';

/** A fact with its mark. One that is too close to call neither passes nor fails. */
export const marked = (fact: Fact, mark: Judgement): Fact =>
  mark === 'tooClose'
    ? { ...fact, note: fact.note ? `${fact.note}. ${TOO_CLOSE}` : TOO_CLOSE }
    : { ...fact, tolerance: mark };

export const rowStatus = (
  mark: Judgement,
  outside = TOLERANCE_WORDS.outside,
): Pick<TableRow, 'remark' | 'mark'> =>
  mark === 'outside'
    ? { remark: outside, mark: 'danger' }
    : mark === 'tooClose'
      ? { remark: TOO_CLOSE, mark: 'caution' }
      : {};
