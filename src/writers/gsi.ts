import type { InstrumentFailure } from '../messages/instrument-files';
import type { SetOut } from '../survey/evaluation';
import type { Project } from '../survey/project';
import type { LengthUnit } from '../survey/units';
import { asFile, FIELD_WIDTH, type InstrumentFile } from './instrument-file';

/** The unit digit, and the counts in one project unit. GSI has no millimetres and only one foot. */
const UNITS: Record<LengthUnit, readonly [digit: string, counts: number]> = {
  m: ['6', 1e4],
  mm: ['8', 100],
  ft: ['7', 1e4],
  usft: ['7', 1e4],
};

function faultOf(label: string, counts: readonly number[]): InstrumentFailure['code'] | null {
  if (label.length > FIELD_WIDTH) return 'idTooLong';
  if (!/^[!-~]+$/.test(label)) return 'idCharacters';
  if (/^0./.test(label)) return 'idLeadingZero';
  return counts.every(Number.isSafeInteger) ? null : 'valueTooLarge';
}

/** Division points as Leica GSI-16: word 11 the ID, 81 east, 82 north and 83 height. */
export function writeGsi(
  { unit }: Pick<Project, 'unit'>,
  { points }: Pick<SetOut, 'points'>,
): InstrumentFile {
  const [digit, perUnit] = UNITS[unit];
  const records: string[] = [];
  for (const { label, x, y, z } of points) {
    const counts = [x, y, z].map((value) => Math.round(value * perUnit));
    const code = faultOf(label, counts);
    if (code) return { ok: false, failure: { code, format: 'gsi', label } };

    const running = `${(records.length + 1) % 10_000}`.padStart(4, '0');
    const words = counts.map(
      (count, axis) =>
        `${81 + axis}..1${digit}${count < 0 ? '-' : '+'}${`${Math.abs(count)}`.padStart(FIELD_WIDTH, '0')}`,
    );
    records.push(`*11${running}+${label.padStart(FIELD_WIDTH, '0')} ${words.join(' ')} `);
  }
  return asFile(records);
}
