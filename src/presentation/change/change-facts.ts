import { ONE_IN_20, type Change } from '../../analysis/change/estimate';
import type { RingChange } from '../../analysis/change/ring-change';
import { isBeyondLuck } from '../../analysis/change/verdict';
import { bearingOf, dot, EAST, NORTH, UP, type Vec } from '../../math/vector';
import { KINDS } from '../../project/kinds';
import { present, type Fact } from '../facts';
import { fixed, type Format } from '../format';
import { dialOf } from '../plots/dial';
import { planNames } from '../plots/object-plots';

export interface ShiftPart {
  readonly name: string;
  readonly size: number;
  readonly size95: number;
}

/** East and north, or on a ring that stands on edge, right and up. */
export function shiftParts({ now, shift }: RingChange, format: Format): ShiftPart[] {
  if (!shift) return [];
  const { seen, isSteep } = dialOf(now, format);
  const names = isSteep ? ['Right', 'Up'] : planNames(format);
  return (['right', 'up'] as const).map((side, k) => {
    const way: Vec = { x: seen(EAST)[side], y: seen(NORTH)[side], z: seen(UP)[side] };
    return { name: names[k], size: dot(shift.vector, way), size95: shift.along95(way) };
  });
}

export const perMille = (slope: number): string => fixed(1000 * slope, 2);

function sureness(change: Change): string | false {
  if (isBeyondLuck(change)) return 'Changed';
  return change.isRarerThan(ONE_IN_20) && 'Only just past its interval, as 1 figure in 20 is by luck';
}

const noteOf = (...parts: readonly (string | false | null | undefined)[]): string =>
  present(parts).join('. ');

const lengthFact = (
  label: string,
  change: Change | null | undefined,
  format: Format,
  remark?: string | false,
): Fact | null =>
  change
    ? {
        label,
        value: format.signedSmall(change.size),
        note: noteOf(format.interval(change.size95), sureness(change), remark),
      }
    : null;

function slopeFact(
  label: string,
  change: Change | null | undefined,
  direction: string | false,
  format: Format,
): Fact | null {
  if (!change) return null;
  const towards =
    direction && change.size > change.size95 && `${direction} ${format.bearing(bearingOf(change.vector))}`;
  return {
    label,
    value: `${perMille(change.size)} mm/m`,
    note: noteOf(`± ${perMille(change.size95)} mm/m (95%)`, towards, sureness(change)),
  };
}

export function leanFact(lean: Change | null, { now, shift }: RingChange, format: Format): Fact | null {
  const { isSteep } = dialOf(now, format);
  const label = isSteep ? 'Turn of the axis' : KINDS[now.object.kind].words.lean;
  return slopeFact(shift ? label : `${label}, its size`, lean, !!shift && !isSteep && 'Towards', format);
}

export function settlementFacts({ settlement }: RingChange, format: Format): Fact[] {
  if (!settlement) return [];
  const { mean, tilt, uneven } = settlement;
  return present([
    lengthFact('Settlement, mean', mean, format, 'Down is negative'),
    slopeFact('Settlement, tilt', tilt, 'Down towards', format),
    lengthFact(
      'Settlement, most uneven',
      uneven,
      format,
      `At bearing ${format.bearing(uneven.station.bearingDeg)}`,
    ),
  ]);
}

export function ringChangeFacts(change: RingChange, lean: Change | null, format: Format): Fact[] {
  const { now, radius, ovality, oval, seenSide, settlement, face, further } = change;
  const { isSteep, view } = dialOf(now, format);
  const isElsewhere =
    !settlement && !face && Math.abs(further) > 10 * Math.max(now.fit.rmse, now.fit.resolution);
  return present<Fact>([
    ...shiftParts(change, format).map(({ name, size, size95 }, k) => ({
      label: `Centre, ${isSteep || format.axisOrder !== 'xy' ? name.toLowerCase() : name}`,
      value: format.signedSmall(size),
      note: noteOf(format.interval(size95), isSteep && k === 0 && `Seen ${view}`),
    })),
    isBeyondLuck(seenSide) && lengthFact('The side that both saw', seenSide, format, 'Outwards is positive'),
    lengthFact('Radius', radius, format),
    leanFact(lean, change, format),
    lengthFact(
      'Ovality',
      ovality,
      format,
      isBeyondLuck(oval) && !isBeyondLuck(ovality) && 'The oval has turned or changed',
    ),
    ...settlementFacts(change, format),
    lengthFact('Face, along its axis', face?.rise, format),
    slopeFact('Face, turned by', face?.tilt, false, format),
    isElsewhere && {
      label:
        now.fit.shape === 'sphere' ? 'Centre, height' : isSteep ? 'Shot further along by' : 'Shot higher by',
      value: format.length(further),
      note:
        now.fit.shape === 'sphere'
          ? undefined
          : `The two are compared at the same ${isSteep ? 'place' : 'height'}`,
    },
  ]);
}
