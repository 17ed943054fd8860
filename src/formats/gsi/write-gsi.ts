import type { InstrumentFailure } from '../../presentation/instrument-files';
import type { Steps } from '../../math/steps';
import type { SetOut } from '../../analysis/set-out';
import type { Project } from '../../project/project';
import type { LengthUnit } from '../../project/units';
import { FIELD_WIDTH, instrumentFile, type InstrumentFile } from '../writing/instrument-file';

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
export function writeGsiInSteps(
  { unit }: Pick<Project, 'unit'>,
  { points }: Pick<SetOut, 'points'>,
): Steps<InstrumentFile> {
  const [digit, perUnit] = UNITS[unit];
  return instrumentFile([], points, ({ label, x, y, z }, index) => {
    const counts = [x, y, z].map((value) => Math.round(value * perUnit));
    const code = faultOf(label, counts);
    if (code) return { code, format: 'gsi', label };

    const running = `${(index + 1) % 10_000}`.padStart(4, '0');
    const words = counts.map(
      (count, axis) =>
        `${81 + axis}..1${digit}${count < 0 ? '-' : '+'}${`${Math.abs(count)}`.padStart(FIELD_WIDTH, '0')}`,
    );
    return `*11${running}+${label.padStart(FIELD_WIDTH, '0')} ${words.join(' ')} `;
  });
}
