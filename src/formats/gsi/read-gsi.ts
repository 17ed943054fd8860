import type { Steps } from '../../math/steps';
import { Setup, type Position } from '../observations/setup';
import { eachLine } from '../reading/lines';
import type { Reading, ReadOptions } from '../reading/reading';
import { readRecords, type RecordPass } from '../reading/records';
import {
  angleOf,
  hasUnknownUnit,
  hasValue,
  isGsiRecord,
  lengthOf,
  textOf,
  wordsOf,
  type Words,
} from './gsi-words';

const NO_CODE = /^(0|-+)$/;

class GsiReader {
  private readonly pass: RecordPass;
  private readonly setup = new Setup();
  private lastShotLength = 0;

  constructor(pass: RecordPass) {
    this.pass = pass;
  }

  readRecord(line: string, number: number, isOpenEnded: boolean): void {
    const { pass, setup } = this;
    const { collector, fileUnit } = pass;
    if (!isGsiRecord(line)) return collector.skip(number, line, 'notNumber');
    const words = wordsOf(line);
    const isMeasured = !!(words.direction ?? words.zenith ?? words.distance ?? words.levelDistance);
    const isPoint = !!(words.east ?? words.north);
    const hasStation = !!(words.stationEast ?? words.stationNorth);
    const station = hasStation
      ? this.positionOf(words.stationEast, words.stationNorth, words.stationHeight)
      : null;

    // An instrument height under a name of its own is a new station, though one without coordinates.
    const isSetupAlone = words.instrumentHeight && words.id && !isMeasured && !isPoint;
    if (hasStation || (isSetupAlone && textOf(words.id) !== setup.station?.label)) {
      setup.occupy(station && { ...station, label: textOf(words.id) });
      setup.markUnapplied('code block', false);
    }
    // Each office has its own code blocks for new stations, target heights and offsets.
    if (words.codeBlockValue && !words.id) setup.markUnapplied('code block', true);
    setup.instrumentHeight = lengthOf(words.instrumentHeight, fileUnit) ?? setup.instrumentHeight;
    setup.targetHeight = lengthOf(words.targetHeight, fileUnit) ?? setup.targetHeight;

    const isShot = isPoint
      ? isMeasured && !hasValue(words.east) && hasValue(words.distance)
      : isMeasured && (!hasStation || !!lengthOf(words.distance, fileUnit));
    // Cut before its height, a file's only point would pass for a level one.
    const isLoneStump =
      isOpenEnded &&
      collector.found === 0 &&
      (isPoint || hasStation) &&
      !(words.height ?? words.stationHeight);
    if (isShot) this.readShot(words, line, number, isOpenEnded);
    else if (isLoneStump) collector.skip(number, line, 'cutShort');
    else if (isPoint)
      this.add(words, line, number, this.positionOf(words.east, words.north, words.height), false);
    else if (hasStation) this.add(words, line, number, station, true);
    else if (words.id && !words.instrumentHeight && !words.targetHeight)
      collector.skip(number, line, 'missingValue');
    if (isMeasured) this.lastShotLength = line.length;
  }

  private positionOf(east?: string, north?: string, height?: string): Position | null {
    const { fileUnit } = this.pass;
    if (hasUnknownUnit(east) || hasUnknownUnit(north) || hasUnknownUnit(height)) return null;
    return {
      east: lengthOf(east, fileUnit),
      north: lengthOf(north, fileUnit),
      height: lengthOf(height, fileUnit),
    };
  }

  private add(
    words: Words,
    line: string,
    number: number,
    position: Position | null,
    isStation: boolean,
  ): void {
    if (!position) return this.pass.collector.skip(number, line, 'unknownUnit');
    const { east, north, height } = position;
    const code = words.code ? textOf(words.code).replace(NO_CODE, '') : '';
    this.pass.add(number, line, { label: textOf(words.id), east, north, height, code, isStation });
  }

  private readShot(words: Words, line: string, number: number, isOpenEnded: boolean): void {
    const { pass } = this;
    const distance = lengthOf(words.distance, pass.fileUnit);
    // A last record that has lost its target height would take that of the shot before.
    const isCut = isOpenEnded && !words.targetHeight && line.length !== this.lastShotLength;
    const observation = { reading: angleOf(words.direction), zenith: angleOf(words.zenith), distance };
    const reduced = isCut ? 'cutShort' : this.setup.reduce(observation, undefined, 0);
    if (typeof reduced === 'string') {
      pass.observations++;
      return pass.collector.skip(number, line, reduced);
    }
    pass.notes.add('computed').add('directionAsAzimuth');
    this.add(words, line, number, reduced, false);
  }
}

/** Leica GSI-8 and GSI-16. */
export function* readGsi(text: string, options: ReadOptions): Steps<Reading> {
  const result = yield* readRecords(options, (pass) => {
    const reader = new GsiReader(pass);
    pass.axisOrder = 'eastFirst';
    return eachLine(text, (line, number, isOpenEnded) => {
      const record = line.trim();
      if (record !== '' && record[0] !== '#') reader.readRecord(record, number, isOpenEnded);
    });
  });
  return result.refusalOfObservations('gsiObservations') ?? result.finish('gsi');
}
