import { dequal } from 'dequal';
import { fittedOnly, type FittedRing } from '../../analysis/evaluation';
import type { Subject } from '../../analysis/subject';
import { DEFAULT_SET_OUT } from '../../project/objects';
import { sentences } from '../facts';
import type { Format } from '../format';
import { offsetNote, secondCircleFacts, startNote } from '../ring/set-out-facts';
import { divisionTable } from '../tables/point-tables';
import type { Contents } from './sections';

/** Those with a value of their setting out changed, a point ticked or a check shot taken. */
function ringsSetOut({ project: { staking }, ring: only, rings, shells }: Subject): FittedRing[] {
  const staked = new Set(
    staking.stakes.flatMap(({ of, ticks, checks }) => (ticks.length + checks.length > 0 ? of : [])),
  );
  return fittedOnly([...rings, ...shells]).filter(
    ({ ring }) => (only && staking.station) || staked.has(ring.id) || !dequal(ring.setOut, DEFAULT_SET_OUT),
  );
}

export const isSetOutUsed = (subject: Subject): boolean => ringsSetOut(subject).length > 0;

/** Where it was used nowhere, the user has asked for that of every ring. */
export function ringsToSetOut(subject: Subject): number[] {
  const used = ringsSetOut(subject);
  return (used.length > 0 ? used : [...subject.rings, ...subject.shells]).map(({ ring }) => ring.id);
}

export function setOutContents({ ring: result }: Subject, format: Format): Contents | null {
  if (!result?.ok) return null;
  const { offset, startAngleDeg, straddle } = result.ring.setOut;
  const note = sentences(
    `Offset ${format.length(offset)}.`,
    offsetNote(result, format),
    `Start angle ${format.angle(startAngleDeg)}${straddle ? ' and half a pitch' : ''}.`,
    startNote(result, format),
  );
  return { facts: [secondCircleFacts(result, format)], tables: [{ ...divisionTable(result, format), note }] };
}
