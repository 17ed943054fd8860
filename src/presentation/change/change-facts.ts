import { ONE_IN_20, type Change } from '../../analysis/change/estimate';
import type { RingChange } from '../../analysis/change/ring-change';
import { isBeyondLuck } from '../../analysis/change/verdict';
import { bearingOf, dot, EAST, NORTH, UP, type Vec } from '../../math/vector';
import { hasSection, KINDS } from '../../project/kinds';
import { noteOf, present, type Fact } from '../facts';
import { fixed, type Format } from '../format';
import { planNames } from '../plots/chart';
import { dialOf } from '../plots/dial';

export interface ShiftPart {
  readonly name: string;
  readonly size: number;
  readonly size95: () => number;
}

/** East and north, or on a ring that stands on edge, right and up. */
export function shiftParts({ now, shift }: RingChange, format: Format): ShiftPart[] {
  if (!shift) return [];
  const { seen, isSteep } = dialOf(now, format);
  const names = isSteep ? ['Right', 'Up'] : planNames(format);
  return (['right', 'up'] as const).map((side, k) => {
    const way: Vec = { x: seen(EAST)[side], y: seen(NORTH)[side], z: seen(UP)[side] };
    return { name: names[k], size: dot(shift.vector, way), size95: () => shift.along95(way) };
  });
}

/** Of an edge, a level face or the marks on a wall. */
export const heightChange = ({ settlement, face, axis }: RingChange): Change | undefined =>
  settlement?.mean ?? (axis === UP ? face?.rise : undefined);

export const perMille = (slope: number): string => fixed(1000 * slope, 2);

/** With `isSure`, it is beyond luck. */
export type ChangeFact = Fact & { readonly isSure?: boolean };

function factOf(
  label: string,
  value: string,
  change: Change,
  ...notes: (string | false | undefined)[]
): ChangeFact {
  const isSure = isBeyondLuck(change);
  return {
    label,
    value,
    isSure,
    note: noteOf(...notes, isSure ? 'Changed' : change.isRarerThan(ONE_IN_20) && 'May still be noise'),
  };
}

const lengthFact = (
  label: string,
  change: Change | null | undefined,
  format: Format,
  remark?: string | false,
): ChangeFact | null =>
  change
    ? factOf(label, format.signedSmall(change.size), change, format.interval(change.size95), remark)
    : null;

function slopeFact(
  label: string,
  change: Change | null | undefined,
  direction: string | false,
  format: Format,
): ChangeFact | null {
  if (!change) return null;
  const towards =
    direction && change.size > change.size95 && `${direction} ${format.bearing(bearingOf(change.vector))}`;
  return factOf(
    label,
    `${perMille(change.size)} mm/m`,
    change,
    `± ${perMille(change.size95)} mm/m (95%)`,
    towards,
  );
}

export function leanFact(lean: Change | null, { now, shift }: RingChange, format: Format): ChangeFact | null {
  const { isSteep } = dialOf(now, format);
  const label = isSteep ? 'Direction of the axis' : KINDS[now.object.kind].words.lean;
  return slopeFact(
    shift ? label : `Size of the ${label.toLowerCase()}`,
    lean,
    !!shift && !isSteep && 'Towards',
    format,
  );
}

/** A plain circle's heights may only be where the surveyor aimed, so they are not called settlement. */
export function settlementFacts({ now, settlement }: RingChange, format: Format): ChangeFact[] {
  if (!settlement) return [];
  const { mean, tilt, uneven } = settlement;
  const isEdge = hasSection(now.object.kind, 'settlement');
  const [ofMean, ofTilt, ofUneven] = isEdge
    ? ['Mean settlement', 'Tilt of the edge', 'Uneven settlement']
    : ['Height', 'Tilt', 'Unevenness'];
  return present([
    lengthFact(ofMean, mean, format, isEdge && 'Down is negative'),
    slopeFact(ofTilt, tilt, 'Down towards', format),
    lengthFact(ofUneven, uneven, format, `Most at bearing ${format.bearing(uneven.station.bearingDeg)}`),
  ]).filter(({ isSure }, place) => isEdge || isSure || place === 0);
}

export function ringChangeFacts(change: RingChange, lean: Change | null, format: Format): ChangeFact[] {
  const { now, axis, radius, ovality, oval, seenSide, face } = change;
  const { isSteep, view } = dialOf(now, format);
  const ofOvality = lengthFact(
    'Ovality',
    ovality,
    format,
    isBeyondLuck(oval) && !isBeyondLuck(ovality) && 'Its long axis has turned',
  );
  return present<ChangeFact>([
    ...shiftParts(change, format).map(({ name, size, size95 }, k) => ({
      label: `Centre, ${isSteep || format.axisOrder !== 'xy' ? name.toLowerCase() : name}`,
      value: format.signedSmall(size),
      note: noteOf(format.interval(size95()), isSteep && k === 0 && `Seen ${view}`),
    })),
    lengthFact('Radius', radius, format),
    leanFact(lean, change, format),
    ofOvality && { ...ofOvality, isSure: isBeyondLuck(oval ?? ovality) },
    isBeyondLuck(seenSide) && lengthFact('The side that both saw', seenSide, format, 'Outwards is positive'),
    ...settlementFacts(change, format),
    lengthFact(axis === UP ? 'Height' : 'Along the axis', face?.rise, format),
    slopeFact('Tilt', face?.tilt, false, format),
  ]);
}
