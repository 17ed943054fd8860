import type { Reading } from '../../analysis/limit-readings';
import type { Settlement } from '../../analysis/settlement/settlement';
import { present, sentences, type Statement } from '../facts';
import { fixed, namesOf, type Format } from '../format';
import { gravestFirst } from '../gravity';
import { whyNone } from './settlement';

/** Yield strength over modulus, for every metal that a tank is made of. */
const LIKELY_STRAIN = { least: 0.0003, most: 0.007 };

/** What stands beside the verdict. */
export function settlementFindings(settlement: Settlement, format: Format): Statement[] {
  const { mark, stations, gravest, curvatureMark, curvatureRatio, accuracy, shell, missed } = settlement;
  const over = gravestFirst(stations, ({ s, allowableS }) => Math.abs(s ?? 0) / (allowableS ?? 1))
    .filter((station) => station.mark === mark)
    .map(({ label }) => label);
  const excess = sentences(
    gravest.mark !== 'within' &&
      `S is ${format.signedSmall(gravest.s ?? 0)} at station ${gravest.label}, where ${format.small(gravest.allowableS ?? 0)} is allowable.`,
    over.length > 1 && `It is ${mark === 'outside' ? 'over' : 'close'} at ${namesOf(over)}.`,
    curvatureMark === mark &&
      `The curvature ratio is ${fixed(curvatureRatio ?? 0, 2)}, where 1 is the limit.`,
  );
  const strain = (shell.yieldStrength ?? 0) / (shell.modulus ?? 1);
  return present<Statement>([
    mark &&
      (strain < LIKELY_STRAIN.least || strain > LIKELY_STRAIN.most) && {
        tone: 'caution',
        title: 'Check the yield strength and the modulus',
        detail:
          'They must be in one unit, or the allowable S is wrong. For steel the modulus is 500 to 1,000 times the yield strength.',
      },
    mark === 'outside' && { tone: 'danger', title: 'Settlement is over the allowable', detail: excess },
    mark === 'tooClose' && {
      tone: 'caution',
      title: 'The settlement is too close to call',
      detail: `${excess} Noise of ${format.small(accuracy)} in a height could put it on either side.`,
      advice: 'Level the stations again, or give the accuracy if it is better than that.',
    },
    mark &&
      missed && {
        tone: 'caution',
        title: 'S does not show a short dip or hump',
        detail: `Near shot ${missed.label} the edge is ${format.small(Math.abs(missed.height))} ${missed.height < 0 ? 'below' : 'above'} the curve that S is taken from.`,
        advice: 'Look at that place.',
      },
    mark &&
      stations.some(({ s }) => s === null) && {
        tone: 'caution',
        title: 'Part of the edge is not checked',
        detail: 'There is no S in a gap, or beside it.',
        advice: 'Measure there if you can.',
      },
  ]);
}

/** Of one object's readings. */
export function settlementFindingsOf(readings: readonly Reading[], format: Format): Statement[] {
  const reading = readings.find(({ name }) => name === 'settlement');
  if (!reading) return [];
  const edge = reading.ring?.ok ? reading.ring : null;
  if (edge?.settlement) return settlementFindings(edge.settlement, format);
  const [detail, advice] = whyNone(edge).map((words) => `${words}.`);
  return [{ tone: 'caution', title: 'The settlement is not checked', detail, advice }];
}
