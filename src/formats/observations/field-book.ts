import { mapInSteps, type Steps } from '../../math/steps';
import type { AxisOrder } from '../../project/axis-order';
import type { IssueReason } from '../../project/line-issues';
import { FileUnit } from '../reading/file-unit';
import { refuse, type Reading, type ReadOptions } from '../reading/reading';
import { readRecords, type PointRecord, type RecordPass } from '../reading/records';
import { Setup, type Position } from './setup';

/** Two positions under one ID are one point if they are this close. */
const SAME_PLACE_IN_METRES = 0.02;
/** Bounds the search where one ID is used again and again. */
const MOST_NAMESAKES = 20;

interface Entry {
  readonly line: number;
  readonly text: string;
  readonly label: string;
  readonly kind: 'stored' | 'shot' | 'fault';
  readonly outcome: PointRecord | IssueReason;
  isDropped?: boolean;
}

/** The records of a raw file, held until it is known which shots have stored coordinates. Those win. */
export class FieldBook {
  private readonly entries: Entry[] = [];
  private readonly byLabel = new Map<string, Entry[]>();
  private indexed = 0;
  /** The last entry, while the next record may still be the other half of the same shot. */
  private unpaired: Entry | null = null;
  private readonly options: ReadOptions;
  readonly fileUnit: FileUnit;
  readonly setup = new Setup();

  constructor(options: ReadOptions) {
    this.options = options;
    this.fileUnit = new FileUnit(options.assumedUnit);
  }

  /** Whether the last record was a shot to this point. */
  awaits(label: string): boolean {
    return this.unpaired?.kind === 'shot' && this.unpaired.label === label;
  }

  /** `isMeasured`: the record of the same shot's angles may follow. */
  store(line: number, text: string, point: PointRecord, isMeasured = false): void {
    const entry: Entry = { line, text, label: point.label, kind: 'stored', outcome: point };
    const shot = !point.isStation && this.awaits(point.label) ? this.unpaired : null;
    if (shot && point.east !== null && point.north !== null) shot.isDropped = true;
    this.unpaired = isMeasured && !shot ? entry : null;
    // A station usually repeats a point that the file already holds.
    if (!point.isStation || !this.hasTwin(entry, () => true)) this.entries.push(entry);
  }

  /** A station that is only named stands where the file last put that point. */
  occupy(line: number, text: string, station: PointRecord): void {
    const isNamedOnly = station.east === null && station.north === null;
    this.setup.occupy({ ...station, ...(isNamedOnly && this.positionOf(station.label)) });
    if (!isNamedOnly) this.store(line, text, { ...station, isStation: true });
  }

  shoot(line: number, text: string, label: string, code: string, reduced: Position | IssueReason): void {
    if (this.unpaired?.kind === 'stored' && this.unpaired.label === label) this.unpaired = null;
    else {
      const outcome = typeof reduced === 'string' ? reduced : { ...reduced, label, code };
      this.entries.push((this.unpaired = { line, text, label, kind: 'shot', outcome }));
    }
  }

  skip(line: number, text: string, reason: IssueReason): void {
    this.entries.push({ line, text, label: '', kind: 'fault', outcome: reason });
  }

  positionOf(label: string): Position | null {
    const outcome = this.namesakes(label).pop()?.outcome;
    return typeof outcome === 'object' ? outcome : null;
  }

  dropLatest(label: string): void {
    const latest = this.namesakes(label).pop();
    if (latest) latest.isDropped = true;
  }

  /** The points and issues, in the order of the file. */
  *finish(format: 'rw5' | 'sdr', axisOrder: AxisOrder): Steps<Reading> {
    const pass = yield* readRecords(this.options, (each) => this.handTo(each), this.fileUnit);
    pass.axisOrder = axisOrder;
    if (pass.collector.found + pass.collector.skipped === 0) return refuse(`${format}Observations`);
    return pass.refusalOfObservations(`${format}Observations`) ?? pass.finish(format);
  }

  private handTo(pass: RecordPass): Steps<unknown> {
    return mapInSteps(this.entries, (entry) => {
      const { line, text, kind, outcome } = entry;
      if (entry.isDropped) return;
      if (typeof outcome === 'string') {
        if (kind === 'shot') pass.observations++;
        return pass.collector.skip(line, text, outcome);
      }
      if (kind === 'shot' && this.hasTwin(entry, (other) => other.kind === 'stored')) return;
      if (kind === 'shot') pass.notes.add('computed');
      pass.add(line, text, outcome);
    });
  }

  /** The index is kept up only when asked, as a file of coordinates alone never asks. */
  private namesakes(label: string): Entry[] {
    for (; this.indexed < this.entries.length; this.indexed++) {
      const entry = this.entries[this.indexed];
      if (!this.byLabel.get(entry.label)?.push(entry)) this.byLabel.set(entry.label, [entry]);
    }
    return (this.byLabel.get(label) ?? []).slice(-MOST_NAMESAKES).filter(({ isDropped }) => !isDropped);
  }

  private hasTwin({ label, outcome }: Entry, counts: (other: Entry) => boolean): boolean {
    const reach = SAME_PLACE_IN_METRES * this.fileUnit.factor('m');
    const isNear = (other: Entry['outcome']): boolean =>
      typeof outcome === 'object' &&
      typeof other === 'object' &&
      (['east', 'north', 'height'] as const).every(
        (axis) => Math.abs((outcome[axis] ?? 0) - (other[axis] ?? 0)) <= reach,
      );
    return this.namesakes(label).some((other) => counts(other) && isNear(other.outcome));
  }
}
