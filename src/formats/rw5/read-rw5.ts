import type { Steps } from '../../math/steps';
import type { IssueReason } from '../../project/line-issues';
import type { AngleUnit } from '../observations/angles';
import { FieldBook } from '../observations/field-book';
import { curvatureFor, type Setup, type Position } from '../observations/setup';
import type { StatedUnit } from '../reading/file-unit';
import { eachLine } from '../reading/lines';
import { decimalsAtEnd } from '../reading/parse-number';
import type { Reading, ReadOptions } from '../reading/reading';
import type { PointRecord } from '../reading/records';
import { Rw5Record } from './rw5-record';

const UNITS: readonly StatedUnit[] = ['ft', 'm', 'usft'];
const ANGLE_UNITS: readonly AngleUnit[] = ['dms', 'gon'];

/** A record, or one of those that controllers write as comments. */
const RECORD = /^(?:--(?=MO,|GS,|SP,))?([A-Z][A-Z\d]{1,2},.*)/;
/** Job details, checks on the backsight, setting out and GNSS: none is a point, or moves a later shot. */
const PASSED_OVER =
  /^(JB|AT|FC|B[DLPR]|R[BDEPSX]|MD|C[FSTV]|D[EGT]|OE|S[DLRTU]|AH|E[EPQS]|G[\dPT]|HA|VA|P[EJ])$/;
/** Points with grid coordinates. `AP` and `GR` are adjusted ones, which replace their earlier selves. */
const STORED = /^(SP|GS|GK|AP|GR)$/;
/** Side shots, traverse legs and shots on a stake. */
const SHOT = /^(SS|TR|SK)$/;
/** Points of which the record gives no grid position: GNSS in degrees, and the rounds of a set. */
const NOT_REDUCED = /^(GPS|F[DR]|RF|OB|DL|GO)$/;

class Rw5Reader {
  private readonly book: FieldBook;
  private readonly setup: Setup;
  private readonly lastOfType = new Map<string, string>();
  private lengthScale = 1;
  private angleUnit: AngleUnit | undefined = 'dms';

  constructor(book: FieldBook) {
    this.book = book;
    this.setup = book.setup;
  }

  readLine(line: string, number: number, isOpenEnded: boolean): void {
    const { book, setup } = this;
    const isComment = line.startsWith('--');
    const content = RECORD.exec(line)?.[1];
    if (content === undefined) {
      const scale = /^--TS Scale: *([\d.]+)/.exec(line)?.[1];
      if (scale) setup.markUnapplied('second scale', +scale !== 1 && +scale !== setup.scale);
      if (!isComment && /\w/.test(line) && line[0] !== '#') book.skip(number, line, 'notNumber');
      return;
    }
    const record = new Rw5Record(content);
    const { type } = record;
    if (isComment && type !== 'MO' && !book.awaits(record.text('PN'))) return;
    if (PASSED_OVER.test(type)) return;
    if (isOpenEnded && !this.endsWhole(type, line)) return book.skip(number, line, 'cutShort');
    this.lastOfType.set(type, line);
    this.readRecord(record, number, line);
  }

  /** A last line is whole if it has reached its note, or ends as the one of its type before it did. */
  private endsWhole(type: string, line: string): boolean {
    const ending = (text = ''): string => `${text.split(',').length} ${decimalsAtEnd(text)}`;
    return line.includes(',--') || ending(line) === ending(this.lastOfType.get(type));
  }

  private readRecord(record: Rw5Record, number: number, line: string): void {
    const { book, setup } = this;
    const { type, code } = record;
    const label = record.text('FP') || record.text('PN');
    if (type === 'MO') this.takeMode(record);
    else if (type === 'BK') this.takeBacksight(record);
    else if (type === 'LS') {
      setup.instrumentHeight = record.number('HI', this.lengthScale) ?? setup.instrumentHeight;
      setup.targetHeight = record.number('HR', this.lengthScale) ?? setup.targetHeight;
    } else if (type === 'OC') {
      book.occupy(number, line, this.pointOf(record, record.text('OP')));
      setup.markUnapplied('unknown record', false);
    } else if (STORED.test(type)) {
      if (type === 'AP' || type === 'GR') book.dropLatest(label);
      book.store(number, line, this.pointOf(record, label));
    } else if (SHOT.test(type)) {
      book.shoot(number, line, label, code, this.reduce(record));
      setup.markUnapplied('offset shot', false);
    } else if (NOT_REDUCED.test(type)) book.shoot(number, line, label, code, 'noCoordinates');
    else if (type === 'DP') book.dropLatest(label);
    else setup.markUnapplied(type === 'OF' ? 'offset shot' : 'unknown record', true);
  }

  private pointOf(record: Rw5Record, label: string): PointRecord {
    const length = (name: string): number | null => record.number(name, this.lengthScale);
    return { label, east: length('E'), north: length('N'), height: length('EL'), code: record.code };
  }

  private takeMode(record: Rw5Record): void {
    const { setup } = this;
    const { fileUnit } = this.book;
    const unit = record.number('UN');
    if (unit !== null) this.lengthScale = UNITS[unit] ? fileUnit.adopt(UNITS[unit]) : NaN;
    this.angleUnit = ANGLE_UNITS[record.number('AU') ?? 0];
    setup.scale = record.number('SF') ?? 1;
    setup.curvature = record.number('EC') ? curvatureFor(fileUnit.factor('m')) : 0;
    // Azimuths from south, and an offset of the distance meter.
    const isUnusual = ['AD', 'EO'].some((name) => (record.number(name) ?? 0) !== 0);
    setup.markUnapplied('mode', isUnusual || !this.angleUnit);
  }

  /** Where the azimuth is left empty, it is that of the backsight's coordinates. */
  private takeBacksight(record: Rw5Record): void {
    const { setup } = this;
    const [from, to] = [setup.station, this.book.positionOf(record.text('BP'))];
    const [east, north] = (['east', 'north'] as const).map(
      (axis) => (to?.[axis] ?? NaN) - (from?.[axis] ?? NaN),
    );
    const azimuth =
      record.angle('BS', this.angleUnit) ?? (Math.hypot(east, north) > 0 ? Math.atan2(east, north) : null);
    setup.orient(record.text('OP') || from?.label, azimuth, record.angle('BC', this.angleUnit));
  }

  private reduce(record: Rw5Record): Position | IssueReason {
    const [right, left, azimuth, zenith] = ['AR', 'AL', 'AZ', 'ZE'].map((name) =>
      record.angle(name, this.angleUnit),
    );
    const reading = azimuth ?? right ?? (left === null ? null : -left);
    const observation = { reading, zenith, distance: record.number('SD', this.lengthScale) };
    return this.setup.reduce(observation, record.text('OP'), azimuth === null ? this.setup.orientation : 0);
  }
}

/** Carlson and TDS RW5. */
export function* readRw5(text: string, options: ReadOptions): Steps<Reading> {
  const book = new FieldBook(options);
  const reader = new Rw5Reader(book);
  yield* eachLine(text, (line, number, isOpenEnded) => reader.readLine(line.trim(), number, isOpenEnded));
  return yield* book.finish('rw5', 'northFirst');
}
