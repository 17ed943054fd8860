import type { Steps } from '../../math/steps';
import type { AxisOrder } from '../../project/axis-order';
import { FileUnit } from './file-unit';
import { PointCollector } from './point-collector';
import {
  refuse,
  type PointsRead,
  type ReadFailure,
  type ReadNote,
  type ReadOptions,
  type Refusal,
} from './reading';

/** A point in a format whose columns are fixed. A value is null if missing and NaN if not a number. */
export interface PointRecord {
  readonly label: string;
  readonly east: number | null;
  readonly north: number | null;
  readonly height: number | null;
  readonly code: string;
  readonly isStation?: boolean;
}

/** One reading of a file whose columns are fixed. */
export class RecordPass {
  readonly collector: PointCollector;
  readonly fileUnit: FileUnit;
  axisOrder: AxisOrder = 'northFirst';
  readonly notes = new Set<ReadNote>();
  stations = 0;
  /** Records with plan coordinates and no height. */
  heightless = 0;
  /** Records of angles and distances that no point stands for. */
  observations = 0;
  private readonly level: boolean;
  /** A scheduled pile needs no height. */
  private readonly needsHeights: boolean;

  constructor(options: ReadOptions, fileUnit: FileUnit, level: boolean, total?: number) {
    this.collector = new PointCollector(options, total);
    this.fileUnit = fileUnit;
    this.level = level;
    this.needsHeights = !level && options.purpose !== 'schedule';
  }

  add(line: number, text: string, { label, east, north, height, code, isStation }: PointRecord): void {
    const { collector } = this;
    if (!Number.isFinite((east ?? 0) + (north ?? 0) + (height ?? 0))) {
      return collector.skip(line, text, 'notNumber');
    }
    if (east === null || north === null) return collector.skip(line, text, 'missingValue');
    if (height === null) {
      this.heightless++;
      if (this.needsHeights) return collector.skip(line, text, 'missingValue');
    }
    if (isStation) this.stations++;
    const point = collector.add(line, text, label, east, north, height ?? 0, null);
    if (point && code) point.code = code;
  }

  /** Where no shot gave a point, so that at most the stations have coordinates. */
  refusalOfObservations(failure: ReadFailure): Refusal | null {
    if (this.observations === 0 || this.collector.found > this.stations) return null;
    return refuse(failure, { issues: this.collector.finish().issues });
  }

  finish(format: PointsRead['format']): PointsRead {
    const notes = [...this.notes, ...this.fileUnit.notes];
    if (this.level) notes.push('noHeights');
    if (this.stations > 0) notes.push('stations');
    const { axisOrder, fileUnit } = this;
    const read = this.collector.finish();
    return {
      ...read,
      format,
      axisOrder,
      unit: fileUnit.unit,
      plain: false,
      table: null,
      question: null,
      notes,
    };
  }
}

/**
 * Points that all lack a height are a level ring; among points that have one, each is an issue.
 * `read` may be called again, and `fileUnit` is for records that are in the file's unit already.
 */
export function* readRecords(
  options: ReadOptions,
  read: (pass: RecordPass) => Steps<unknown>,
  fileUnit?: FileUnit,
): Steps<RecordPass> {
  function* passWith(level: boolean, total?: number): Steps<RecordPass> {
    const pass = new RecordPass(options, fileUnit ?? new FileUnit(options.assumedUnit), level, total);
    yield* read(pass);
    return pass.collector.mustThin ? yield* passWith(level, pass.collector.found) : pass;
  }
  const strict = yield* passWith(false);
  return strict.collector.found > 0 || strict.heightless === 0 ? strict : yield* passWith(true);
}
