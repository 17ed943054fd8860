import { centreLineOf } from '../../analysis/centre-line';
import type { ObjectResult } from '../../analysis/evaluation';
import { sentences } from '../facts';
import type { Format } from '../format';
import { centreLinePlots } from './centre-line-plots';
import { chart, type Series } from './chart';
import type { Mark, Plot } from './plot';
import { ringMark } from './ring-mark';

export const pairOf = (names: readonly string[], marks: readonly Mark[][]): Series[] => [
  { name: names[0], marks: marks[0], ink: 'tint', joined: true },
  { name: names[1], marks: marks[1], ink: 'setOut', joined: true, dashed: true },
];

/** A kind with a line of centres shows these beside its taper instead. */
const leanPlots = ({ lean, sound, centreLine }: ObjectResult, format: Format): Plot[] =>
  lean?.between && !centreLine ? centreLinePlots(centreLineOf(sound), format) : [];

function deviationPlots({ sound, object }: ObjectResult, format: Format): Plot[] {
  const placed = sound
    .flatMap((result) => (result.design.axis ? { result, ...result.design.axis } : []))
    .sort((a, b) => a.chainage - b.chainage);
  if (placed.length === 0) return [];
  const tolerance = object.design.axisTolerance;
  const marks = (['horizontal', 'vertical'] as const).map((key) =>
    placed.map((ring) =>
      ringMark(ring.result, ring.chainage, ring[key] * format.residualScale, ring.result.design.axisMark),
    ),
  );
  return [
    chart({
      title: 'Deviations against chainage',
      description: sentences(
        'Ring centres from the design axis. Right and up are positive, looking up the chainage.',
        tolerance !== null &&
          'The band is your tolerance, which limits the two together. Square: outside it.',
      ),
      tolerance: tolerance && tolerance * format.residualScale,
      xName: `Chainage, ${format.unit}`,
      yName: format.residualUnit,
      zero: 'y',
      series: pairOf(['Horizontal', 'Vertical'], marks),
    }),
  ];
}

export const objectPlots = (result: ObjectResult, format: Format): Plot[] => [
  ...leanPlots(result, format),
  ...deviationPlots(result, format),
];
