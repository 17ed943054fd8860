import type { SetOut } from '../../analysis/set-out';
import type { Steps } from '../../math/steps';
import { fixed } from '../../presentation/format';
import type { InstrumentFailure } from '../../presentation/instrument-files';
import type { Project } from '../../project/project';
import { MONTHS } from '../../project/survey-date';
import type { LengthUnit } from '../../project/units';
import { FIELD_WIDTH, instrumentFile, type InstrumentFile } from '../writing/instrument-file';

/** The header's unit flag, and how values are written. SDR has no millimetres, and a note tells its two feet apart. */
const UNITS: Record<LengthUnit, { flag: string; divisor: number; decimals: number }> = {
  m: { flag: '1', divisor: 1, decimals: 4 },
  mm: { flag: '1', divisor: 1000, decimals: 5 },
  ft: { flag: '2', divisor: 1, decimals: 4 },
  usft: { flag: '2', divisor: 1, decimals: 4 },
};

const NO_CODE = ' '.repeat(FIELD_WIDTH);

/** An ISO time as `06-Jan-27 07:30`. */
function headerTime(iso: string): string {
  const month = MONTHS[Number(iso.slice(5, 7)) - 1];
  return `${iso.slice(8, 10)}-${month}-${iso.slice(2, 4)} ${iso.slice(11, 16)}`.padEnd(FIELD_WIDTH);
}

function faultOf(label: string, values: readonly string[]): InstrumentFailure['code'] | null {
  if (label.length > FIELD_WIDTH) return 'idTooLong';
  if (!/^[!-~]([ -~]*[!-~])?$/.test(label)) return 'idCharacters';
  if (/^0\d+$/.test(label)) return 'idLeadingZero';
  return values.every((value) => value.length <= FIELD_WIDTH && /^-?[\d.]+$/.test(value))
    ? null
    : 'valueTooLarge';
}

/** Division points as Sokkia SDR33 08 records: north first, as the format usually is, unless the project is east first. */
export function writeSdrInSteps(
  { unit, axisOrder, name, updatedAt }: Pick<Project, 'unit' | 'axisOrder' | 'name' | 'updatedAt'>,
  { points }: Pick<SetOut, 'points'>,
): Steps<InstrumentFile> {
  const { flag, divisor, decimals } = UNITS[unit];
  const eastFirst = axisOrder === 'eastFirst';
  const job = name.replace(/[^A-Za-z0-9]+/g, '_').replace(/^_|_$/g, '') || 'JOB';
  const header = [
    `00NM${'SDR33 V04-04.02'.padEnd(20)}${headerTime(updatedAt)}1${flag}11${eastFirst ? 2 : 1}1`,
    ...(unit === 'usft' ? ['13DU3:US Feet:'] : []),
    `10NM${job.slice(0, FIELD_WIDTH).padEnd(FIELD_WIDTH)}121111`,
  ];
  return instrumentFile(header, points, ({ label, x, y, z }) => {
    const values = (eastFirst ? [x, y, z] : [y, x, z]).map((value) => fixed(value / divisor, decimals));
    const code = faultOf(label, values);
    if (code) return { code, format: 'sdr', label };
    const fields = values.map((value) => value.padEnd(FIELD_WIDTH));
    return `08KI${label.padStart(FIELD_WIDTH)}${fields.join('')}${NO_CODE}`;
  });
}
