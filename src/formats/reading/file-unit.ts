import { METRES_PER_UNIT, type LengthUnit } from '../../project/units';
import type { ReadNote } from './reading';

/** `foot` is a file's "feet" with no word on which foot. */
export type StatedUnit = LengthUnit | 'foot' | 'cm' | 'km' | 'in';

const OTHER_UNITS = {
  cm: { unit: 'm', metres: 0.01 },
  km: { unit: 'm', metres: 1000 },
  in: { unit: 'ft', metres: 0.0254 },
} as const;

const UNIT_NAMES: readonly (readonly [RegExp, StatedUnit])[] = [
  [/^(m|met(er|re)s?|м)$/, 'm'],
  [/^(mm|millimet(er|re)s?|мм)$/, 'mm'],
  [/^(cm|centimet(er|re)s?)$/, 'cm'],
  [/^(km|kilomet(er|re)s?)$/, 'km'],
  [/^(in|inch|inches)$/, 'in'],
  [/^((us|ussurvey|survey|uss|s)(ft|foot|feet)|(ft|foot|feet)us|usf)$/, 'usft'],
  [/^(i|int|intl|international)(ft|foot|feet)$/, 'ft'],
  [/^(ft|foot|feet)$/, 'foot'],
];

/** The unit that text such as `m`, `[mm]` or `US survey feet` names. */
export function unitNamed(text: string): StatedUnit | null {
  const name = text.toLowerCase().replace(/[\s._()[\]-]/g, '');
  return UNIT_NAMES.find(([pattern]) => pattern.test(name))?.[1] ?? null;
}

/** A file's unit is that of its first points; lengths stated in another are converted to it. */
export class FileUnit {
  unit: LengthUnit | null = null;
  readonly notes = new Set<ReadNote>();
  private readonly assumed: LengthUnit;
  private isSettled = false;
  /** GSI states the unit again with every value. */
  private last: { stated: StatedUnit; factor: number } | null = null;

  constructor(assumed: LengthUnit = 'm') {
    this.assumed = assumed;
  }

  /** Points have been read: without a word on their unit, they are in the assumed one. */
  settle(): void {
    this.isSettled = true;
  }

  /** The factor for a coordinate in the stated unit. */
  adopt(stated: StatedUnit): number {
    if (this.last?.stated === stated) return this.last.factor;
    const { unit } = this.resolve(stated);
    this.unit ??= this.isSettled ? this.assumed : unit;
    if (unit !== this.unit) this.notes.add('mixedUnits');
    if (stated === 'foot') this.notes.add('whichFoot');
    this.last = { stated, factor: this.factor(stated) };
    return this.last.factor;
  }

  /** The factor for a length, such as an offset, that says nothing of the coordinates' unit. */
  factor(stated: StatedUnit): number {
    return this.resolve(stated).metres / METRES_PER_UNIT[this.unit ?? this.assumed];
  }

  private resolve(stated: StatedUnit): { unit: LengthUnit; metres: number } {
    if (stated === 'cm' || stated === 'km' || stated === 'in') return OTHER_UNITS[stated];
    // The two feet differ by 2 ppm, which is a yard or more at state plane coordinates.
    const foot = (this.unit ?? this.assumed) === 'usft' ? 'usft' : 'ft';
    const unit = stated === 'foot' ? foot : stated;
    return { unit, metres: METRES_PER_UNIT[unit] };
  }
}
