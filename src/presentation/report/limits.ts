import { isOfPair, type Reading } from '../../analysis/limit-readings';
import type { Subject } from '../../analysis/subject';
import { groupedBy, maxBy } from '../../math/lists';
import { KINDS } from '../../project/kinds';
import { noteOf, present, type Headline, type Statement } from '../facts';
import { capitalised, countOf, grouped, type Format } from '../format';
import { shareOf } from '../gravity';
import { limitText, limitWords, numbersOf } from '../limit-words';
import { referenceOf } from '../ring/point-remarks';
import { tableOf, type Table, type TableRow } from '../tables/table';
import { nounOf, objectTitle, ringName } from '../titles';
import { REPORT } from '../words/export';

type Outcome = Reading['mark'];

/** One of the user's limits, with the worst of the figures that it applies to. */
export interface LimitCheck {
  readonly name: string;
  readonly measured: string;
  readonly limit: string;
  readonly numbers: ReturnType<typeof numbersOf>;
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

/** A surface that stands beside an object's rings has a row of its own. */
const isBeside = ({ object, ring }: Reading, { rings }: Subject): boolean =>
  !!ring && ring.ring === object?.shell && !rings.includes(ring);

const isAmongRings = ({ object, ring }: Reading, { isWhole }: Subject): boolean =>
  isWhole && !!ring && ring.ring !== object?.shell && ring.object.rings.length > 1;

function placeOf(reading: Reading, subject: Subject, format: Format): string {
  const { name, object, ring, at, shot } = reading;
  const whole = subject.objects.find((each) => each.object === object);
  const ofShot = !!ring && ring.ok && shot !== undefined;
  const doubt = ofShot && ring.doubts.get(shot);
  return present([
    whole && !subject.object && objectTitle(whole),
    ring && isAmongRings(reading, subject) && ringName(ring.object, ring.ring),
    at && `${limitWords(reading).part} ${at}`,
    ofShot &&
      !at &&
      `shot ${ring.points[shot].label}${doubt ? ` (${doubt.isSetAside ? 'set aside' : 'suspect'})` : ''}`,
    ofShot && `from ${referenceOf(ring)}`,
    name === 'lean' && whole?.lean && `over a height of ${format.length(whole.lean.height)}`,
  ]).join(', ');
}

/** What there is one reading for. A face has one for its worst hole only. */
function nounOfReading(reading: Reading, subject: Subject): string {
  const { object, at } = reading;
  const { part } = limitWords(reading);
  if (at && part && part !== 'hole') return part;
  if (isOfPair(reading) || !object) return 'pair';
  return isAmongRings(reading, subject) ? KINDS[object.kind].words.ring : nounOf(object.kind);
}

function checkOf(readings: readonly Reading[], subject: Subject, format: Format): LimitCheck {
  const byMark = groupedBy(readings, ({ mark }) => mark);
  const outcome = maxBy([...byMark.keys()], (mark) => OUTCOMES[mark].rank);
  const measured = byMark.get(outcome === 'unchecked' ? 'within' : outcome);
  const worst = maxBy(measured ?? readings, shareOf);
  const numbers = numbersOf(worst, format);
  const { value, doubt, unit } = numbers;
  const counts = (['outside', 'tooClose', 'unchecked'] as const).map((mark) => {
    const count = readings.length > 1 && byMark.get(mark)?.length;
    return (
      count &&
      `${grouped(count)} of ${countOf(readings.length, nounOfReading(worst, subject))} ${OUTCOMES[mark].counted}`
    );
  });
  return {
    name: limitWords(worst).title + (isBeside(worst, subject) ? ` of the ${worst.object?.shell?.shape}` : ''),
    measured:
      worst.value === Infinity
        ? 'Off the axis'
        : value && present([value, doubt && `± ${doubt}`, unit]).join(' '),
    limit: worst.limit === null ? 'After Marr' : limitText([worst], format),
    numbers,
    outcome,
    result: outcome === 'unchecked' && measured ? 'Not all checked' : OUTCOMES[outcome].result,
    note: noteOf(capitalised(placeOf(worst, subject, format)), ...counts),
  };
}

export function limitChecks(subject: Subject, format: Format): LimitCheck[] {
  const rows = groupedBy(subject.readings, (reading) => {
    const { title, isDerived } = limitWords(reading);
    return `${title} ${isBeside(reading, subject) && reading.object?.shell?.shape} ${isDerived || reading.limit}`;
  });
  return [...rows.values()].map((readings) => checkOf(readings, subject, format));
}

/** Where one figure has many limits, as by course or by object, the one that it does worst against. */
export const gravestOfEach = (checks: readonly LimitCheck[]): LimitCheck[] =>
  [...groupedBy(checks, ({ name }) => name).values()].map((alike) =>
    maxBy(alike, ({ outcome }) => OUTCOMES[outcome].rank),
  );

/** Each row has a unit of its own, which stands in a column, so that a spreadsheet reads the figures as numbers. */
export function limitsTable(checks: readonly LimitCheck[]): Table {
  const table = tableOf<LimitCheck>({
    title: REPORT.limits,
    nameHeading: 'Check',
    items: checks,
    columns: ['Measured', '± (95%)', 'Limit', 'Unit', 'Result'].map((name) => ({
      name,
      isMain: true,
      value: () => null,
      print: String,
    })),
    describe: ({ name, note, outcome }, key) => ({ key, name, remark: note, mark: OUTCOMES[outcome].mark }),
  });
  function row(index: number): TableRow {
    const { numbers, measured, limit, result } = checks[index];
    const figures = [numbers.value || measured, numbers.doubt, numbers.limit || limit, numbers.unit, result];
    return { ...table.about(index), figures };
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
