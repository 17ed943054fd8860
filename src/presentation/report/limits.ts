import type { Subject } from '../../analysis/subject';
import { groupedBy, maxBy } from '../../math/lists';
import { present, type Headline, type Statement } from '../facts';
import { capitalised, countOf, grouped, type Format } from '../format';
import { tableOf, type Table, type TableRow } from '../tables/table';
import { REPORT } from '../words/export';
import { limitReadings, type Outcome, type Reading } from './limit-readings';

/** One of the user's limits, with the worst of the figures that it applies to. */
export interface LimitCheck {
  readonly name: string;
  readonly measured: string;
  readonly limit: string;
  readonly outcome: Outcome;
  readonly result: string;
  readonly note: string;
}

const OUTCOMES = {
  outside: { rank: 3, result: 'Fail', counted: 'over', mark: 'danger' },
  tooClose: { rank: 2, result: 'Too close to call', counted: 'too close to call', mark: 'caution' },
  unchecked: { rank: 1, result: 'Not checked', counted: 'not checked', mark: 'caution' },
  within: { rank: 0, result: 'Pass', counted: 'within', mark: undefined },
} satisfies Record<Outcome, { rank: number; result: string; counted: string; mark: TableRow['mark'] }>;

const rankOf = ({ outcome }: Pick<Reading, 'outcome'>): number => OUTCOMES[outcome].rank;

function checkOf(readings: readonly Reading[]): LimitCheck {
  const ranked = [...readings].sort(
    (a, b) => rankOf(b) - rankOf(a) || (b.measured?.size ?? 0) - (a.measured?.size ?? 0),
  );
  const [{ name, limit, noun, outcome }] = ranked;
  const worst = ranked.find(({ measured }) => measured);
  const counts = (['outside', 'tooClose', 'unchecked'] as const).map((each) => {
    const count = readings.filter((other) => other.outcome === each).length;
    return (
      count > 0 &&
      readings.length > 1 &&
      `${grouped(count)} of ${countOf(readings.length, noun)} ${OUTCOMES[each].counted}`
    );
  });
  return {
    name,
    limit,
    outcome,
    measured: worst?.measured?.text ?? '',
    result: outcome === 'unchecked' && worst ? 'Not all checked' : OUTCOMES[outcome].result,
    note: present([capitalised((worst ?? ranked[0]).place.join(', ')), ...counts]).join('. '),
  };
}

export const limitChecks = (subject: Subject, format: Format): LimitCheck[] =>
  [...groupedBy(limitReadings(subject, format), ({ name, limit }) => `${name} ${limit}`).values()].map(
    checkOf,
  );

/** Where one figure has many limits, as by course or by object, the one that it does worst against. */
export const gravestOfEach = (checks: readonly LimitCheck[]): LimitCheck[] =>
  [...groupedBy(checks, ({ name }) => name).values()].map((alike) => maxBy(alike, rankOf));

const numberAndUnit = (text: string): string[] => /([+-]?\d\S*) ?(.*)/.exec(text)?.slice(1) ?? [text, ''];

/** Each row has a unit of its own, which stands in a column, so that a spreadsheet reads the figures as numbers. */
export function limitsTable(checks: readonly LimitCheck[]): Table {
  const table = tableOf<LimitCheck>({
    title: REPORT.limits,
    nameHeading: 'Check',
    items: checks,
    columns: ['Measured', 'Limit', 'Unit', 'Result'].map((name) => ({
      name,
      isMain: true,
      value: () => null,
      print: String,
    })),
    describe: ({ name, note, outcome }, key) => ({ key, name, remark: note, mark: OUTCOMES[outcome].mark }),
  });
  function row(index: number): TableRow {
    const { measured, limit, result } = checks[index];
    return { ...table.about(index), figures: [numberAndUnit(measured)[0], ...numberAndUnit(limit), result] };
  }
  return { ...table, row };
}

/** A pass needs every limit checked and met, on a fit that is not in question. */
export function verdictOnLimits(
  checks: readonly LimitCheck[],
  { leading, following, isDoubtful }: Headline,
): Statement {
  const share = (...outcomes: readonly Outcome[]): string | false => {
    const count = checks.filter(({ outcome }) => outcomes.includes(outcome)).length;
    return (
      count > 0 &&
      (checks.length === 1 ? 'the limit' : `${grouped(count)} of ${countOf(checks.length, 'limit')}`)
    );
  };
  const [failed, open] = [share('outside'), share('tooClose', 'unchecked')];
  const within = `Within ${checks.length === 1 ? 'the limit' : checks.length === 2 ? 'both limits' : `all ${countOf(checks.length, 'limit')}`}`;
  if (checks.length === 0)
    return { tone: 'info', title: 'No limits given', detail: 'No pass or fail is claimed' };
  if (failed)
    return {
      tone: 'danger',
      title: 'Fail',
      detail: `Outside ${failed}${isDoubtful ? ', on a fit in doubt' : ''}`,
    };
  if (open) return { tone: 'caution', title: 'Not decided', detail: `No pass or fail on ${open}` };
  if (isDoubtful || leading.length > 0)
    return { tone: 'caution', title: 'Not decided', detail: `${within}, but the fit is in doubt` };
  return following.some(({ tone }) => tone === 'caution' || tone === 'danger')
    ? { tone: 'caution', title: 'Pass, with doubts', detail: `${within}; see the findings` }
    : { tone: 'good', title: 'Pass', detail: within };
}
