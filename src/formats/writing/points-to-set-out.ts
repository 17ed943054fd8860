import { fittedOnly, type FittedRing } from '../../analysis/evaluation';
import type { DivisionPoint } from '../../analysis/set-out';
import type { Subject } from '../../analysis/subject';
import { shortName } from '../../presentation/titles';
import { FIELD_WIDTH } from './instrument-file';

/** More than any instrument holds, and about what a phone can write. */
export const MAX_SET_OUT_POINTS = 100_000;

/** Among several rings, one that is not one circle gives no points. */
const ringsToSetOut = ({ ring, rings }: Subject): FittedRing[] =>
  fittedOnly(rings).filter(({ fit }) => ring !== null || fit.verdict !== 'notOneCircle');

export const countToSetOut = (subject: Subject): number =>
  ringsToSetOut(subject).reduce((sum, { ring }) => sum + ring.setOut.parts, 0);

/** A spreadsheet would take a leading sign for a formula. */
const forTables = (name: string): string => (/^\s*[=+\-@#]/.test(name) ? `R${name}` : name);

/** An instrument drops a leading zero, and holds only so many plain characters. Null where nothing fit is left. */
function forInstruments(name: string, { ring: { setOut } }: FittedRing): string | null {
  const stem = name.trim().replace(/\s+/g, '_').replace(/^0/, 'R0');
  const longest = `${stem}-${setOut.prefix}${setOut.firstNumber + setOut.parts - 1}`;
  return /^[!-~]+$/.test(stem) && longest.length <= FIELD_WIDTH ? stem : null;
}

/** Among several rings, each ID starts with its ring's name or, where an instrument cannot hold those, R and its place. */
export function pointsToSetOut(subject: Subject, reader: 'table' | 'instrument'): readonly DivisionPoint[] {
  const rings = ringsToSetOut(subject);
  if (subject.ring) return rings.flatMap(({ setOut }) => setOut.points);
  const stems = rings.map((result) =>
    (reader === 'table' ? forTables : forInstruments)(shortName(result, subject), result),
  );
  const areUsable = !stems.includes(null) && new Set(stems).size === stems.length;
  return rings.flatMap(({ setOut }, i) =>
    setOut.points.map((point) => ({
      ...point,
      label: `${areUsable ? stems[i] : `R${subject.rings.indexOf(rings[i]) + 1}`}-${point.label}`,
    })),
  );
}
