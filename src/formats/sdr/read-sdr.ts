import type { Steps } from '../../math/steps';
import type { AxisOrder } from '../../project/axis-order';
import { toRadians, type AngleUnit } from '../observations/angles';
import { FieldBook } from '../observations/field-book';
import { curvatureFor, type Setup } from '../observations/setup';
import type { StatedUnit } from '../reading/file-unit';
import { eachLine } from '../reading/lines';
import type { Reading, ReadOptions } from '../reading/reading';
import { SDR2X, SDR33, SdrRecord, type SdrWidths } from './sdr-record';

/** Records 01 to 12. */
const TYPE_NAMES = [
  'instrument',
  'station',
  'target',
  'collimation',
  'weather',
  'scale',
  'backsight',
  'point',
  'shot',
  'job',
  'reducedShot',
  'set',
] as const;
type RecordType = (typeof TYPE_NAMES)[number];
const TYPES = new Map(TYPE_NAMES.map((name, at) => [`${at + 1}`.padStart(2, '0'), name]));
const UNITS: Partial<Record<string, StatedUnit>> = { 1: 'm', 2: 'foot', 3: 'usft' };
const ANGLE_UNITS: Partial<Record<string, AngleUnit>> = { 1: 'degree', 2: 'gon' };
/** Columns of the instrument record, and of the job record's switches. */
const VERTICAL_ZERO_AT = 50;
const SWITCHES_AT = 20;
const START_OF_TEXT = '\x02';
const ON = '2';
const ORDER_NOTE = /^13..Coordinate Format: *(N-E|E-N)/i;

class SdrReader {
  axisOrder: AxisOrder | null = null;
  private readonly book: FieldBook;
  private readonly setup: Setup;
  private widths: SdrWidths | null = null;
  private northFirst = true;
  private unit: StatedUnit | undefined;
  /** Radians in the header's angle unit. */
  private angleScale = NaN;
  private backsight: string | null = null;
  private correctsForWeather = false;

  constructor(book: FieldBook) {
    this.book = book;
    this.setup = book.setup;
  }

  /** Not asked before the first length, as a note after the header may still say which foot is meant. */
  private get scale(): number {
    return this.unit ? this.book.fileUnit.adopt(this.unit) : 1;
  }

  readLine(line: string, number: number, isOpenEnded: boolean): void {
    const type = TYPES.get(line.slice(0, 2));
    const isPoint = type === 'point' || type === 'station';
    if (isPoint || type === 'shot' || type === 'reducedShot') {
      const record = new SdrRecord(line, this.widths, isPoint ? 1 : 2);
      if (isOpenEnded && !record.isWhole(2)) this.book.skip(number, line, 'cutShort');
      else if (isPoint) this.readPoint(record, line, number, type === 'station');
      else this.readShot(record, line, number, type === 'reducedShot');
    } else if (line.trimStart().startsWith('00') && line.includes('SDR')) this.takeHeader(line);
    else if (/^\d\d([A-Z][A-Z\d]|  )/.test(line)) this.takeSetting(type, line);
    else if (!/^([\x03\x1a#]|DD\d\d|\s*$)/.test(line)) this.book.skip(number, line, 'notNumber');
  }

  private takeHeader(line: string): void {
    const [, angles, distances, order, turn] = /(\d)(\d)\d\d(\d)(\d)$/.exec(line.trimEnd().slice(-6)) ?? [];
    this.northFirst = order !== '2' && order !== '3';
    this.widths = line.includes('SDR2') ? SDR2X : SDR33;
    this.unit = UNITS[distances];
    this.angleScale = toRadians(1, ANGLE_UNITS[angles]);
    this.setup.markUnapplied('angles', !ANGLE_UNITS[angles] || turn !== '1');
    this.setup.occupy(null);
  }

  private takeSetting(type: RecordType | undefined, line: string): void {
    const { setup, widths } = this;
    const record = new SdrRecord(
      line,
      widths,
      type === 'backsight' ? 2 : 0,
      type === 'instrument' ? VERTICAL_ZERO_AT + 1 : undefined,
    );
    const hasValues = (): boolean => [0, 1].some((at) => (record.value(at) ?? 0) !== 0);
    if (type === 'target') setup.targetHeight = record.value(0, this.scale) ?? 0;
    else if (type === 'scale') setup.scale = record.value(0) ?? 1;
    else if (type === 'backsight') {
      const [azimuth, reading] = [0, 1].map((at) => record.value(at, this.angleScale));
      const isOfStation = record.id(0) === setup.station?.label;
      setup.orientation = isOfStation && azimuth !== null && reading !== null ? azimuth - reading : null;
      this.backsight = record.id(1);
    } else if (type === 'job') {
      const [, , weather, curvature, refraction, seaLevel] = line.slice(SWITCHES_AT, SWITCHES_AT + 6);
      const unitsPerMetre = this.book.fileUnit.factor('m') / this.book.fileUnit.factor(this.unit ?? 'm');
      setup.curvature =
        curvature === ON ? curvatureFor(unitsPerMetre, refraction === ON ? 0.2 : undefined) : 0;
      setup.markUnapplied('sea level', seaLevel === ON);
      this.correctsForWeather = weather === ON;
    }
    // Vertical angles from the horizon, or a distance meter or reflector off the line of sight.
    else if (type === 'instrument')
      setup.markUnapplied('instrument', line[VERTICAL_ZERO_AT] === ON || hasValues());
    else if (type === 'collimation') setup.markUnapplied('collimation', hasValues());
    else if (type === 'weather') setup.markUnapplied('weather', this.correctsForWeather);
    // The rounds of a set come before the record that orients them.
    else if (type === 'set') setup.orientation = null;
    else if (line.startsWith('13DU')) this.unit = UNITS[line[4]] ?? this.unit;
    // Office programs state the order in a note, and not all of them in the header too.
    else if (ORDER_NOTE.test(line)) this.northFirst = /N-E/i.test(line);
  }

  private readPoint(record: SdrRecord, line: string, number: number, isStation: boolean): void {
    const { book, setup, scale, northFirst } = this;
    const point = {
      label: record.id(0),
      east: record.value(northFirst ? 1 : 0, scale),
      north: record.value(northFirst ? 0 : 1, scale),
      height: record.value(2, scale),
      code: record.codeAfter(isStation ? 4 : 3),
    };
    // The first point settles the order of the project's columns.
    this.axisOrder ??= northFirst ? 'northFirst' : 'eastFirst';
    if (!isStation) return book.store(number, line, point, line.startsWith('08TP'));
    book.occupy(number, line, point);
    setup.instrumentHeight = record.value(3, scale) ?? 0;
  }

  private readShot(record: SdrRecord, line: string, number: number, isReduced: boolean): void {
    const target = record.id(1);
    const isRaw = /^09(F1|F2|MD|TP|NM)/.test(line);
    const distance = record.value(isReduced ? 1 : 0, this.scale);
    // A direction that only orients the instrument is no shot.
    if (!distance && (target === this.backsight || isReduced)) return;
    const [zenith, reading] = [1, 2].map((at) => record.value(at, this.angleScale));
    const reduced = isRaw ? this.setup.reduce({ reading, zenith, distance }, record.id(0)) : 'noCoordinates';
    this.book.shoot(number, line, target, record.codeAfter(3), reduced);
  }
}

/** Sokkia SDR33 and SDR2x. */
export function* readSdr(text: string, options: ReadOptions): Steps<Reading> {
  const book = new FieldBook(options);
  const reader = new SdrReader(book);
  yield* eachLine(text, (line, number, isOpenEnded) =>
    reader.readLine(line[0] === START_OF_TEXT ? line.slice(1) : line, number, isOpenEnded),
  );
  return yield* book.finish('sdr', reader.axisOrder ?? 'northFirst');
}
