import type { FittedRing } from '../../analysis/evaluation';
import {
  countToSetOut,
  layoutOf,
  layoutsOf,
  MAX_SET_OUT_POINTS,
  ringsToSetOut,
} from '../../analysis/staking/stakeout';
import type { Subject } from '../../analysis/subject';
import { mapInSteps, type Steps } from '../../math/steps';
import type { Statement } from '../../presentation/facts';
import { tooManyToSetOut } from '../../presentation/instrument-files';
import { shortName } from '../../presentation/titles';
import { takeName } from '../../project/parts';
import type { NamedPoint } from '../../project/staking';
import { FIELD_WIDTH } from './instrument-file';

export function excessToSetOut(subject: Subject): Statement | null {
  const count = countToSetOut(subject);
  return count > MAX_SET_OUT_POINTS ? tooManyToSetOut(count, MAX_SET_OUT_POINTS) : null;
}

const RINGS_A_STEP = 50;

export function* lacksPointsToSetOut(subject: Subject): Steps<boolean> {
  const counts = yield* mapInSteps(layoutsOf(subject), ({ setOut }) => setOut.points.length, RINGS_A_STEP);
  return counts.length === 0 || counts.includes(0);
}

/** A spreadsheet would take a leading sign for a formula. */
const forTables = (name: string): string => (/^\s*[=+\-@#]/.test(name) ? `R${name}` : name);

/** An instrument drops a leading zero, and holds only so many plain characters. Null where nothing fit is left. */
function forInstruments(name: string, { ring: { setOut } }: FittedRing): string | null {
  const stem = name.trim().replace(/\s+/g, '_').replace(/^0/, 'R0');
  const longest = `${stem}-${setOut.prefix}${setOut.firstNumber + setOut.parts - 1}`;
  return /^[!-~]+$/.test(stem) && longest.length <= FIELD_WIDTH ? stem : null;
}

/** Among several rings, each ID starts with its ring's name or, where an instrument cannot hold that, R and a free number. */
export function pointsToSetOut(subject: Subject, reader: 'table' | 'instrument'): readonly NamedPoint[] {
  const only = layoutOf(subject);
  if (only) return only.setOut.points;
  const rings = ringsToSetOut(subject);
  const names = rings.map((result) => shortName(result, subject));
  const [taken, unclaimed] = [new Set(names), new Set(names)];
  return rings.flatMap((result, i) => {
    const wanted = (reader === 'table' ? forTables : forInstruments)(names[i], result);
    const isFree = wanted !== null && (wanted === names[i] ? unclaimed.delete(wanted) : !taken.has(wanted));
    const stem = isFree ? wanted : takeName(taken, 'R', subject.rings.indexOf(result) + 1);
    taken.add(stem);
    return result.setOut.points.map(({ label, x, y, z }) => ({ label: `${stem}-${label}`, x, y, z }));
  });
}
