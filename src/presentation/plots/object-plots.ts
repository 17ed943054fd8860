import type { FittedRing, ObjectResult } from '../../analysis/evaluation';
import type { Judgement } from '../../analysis/judgement';
import { subtract } from '../../math/vector';
import { sentences } from '../facts';
import type { Format } from '../format';
import { ringName } from '../titles';
import { chart, planAxes, planNames, type Series } from './chart';
import type { Mark, Plot } from './plot';

/** `mark` is that of the figure that is plotted. */
export const ringMark = ({ ring, fit }: FittedRing, x: number, y: number, mark?: Judgement): Mark => ({
  x,
  y,
  key: ring.id,
  label: ring.name,
  flag: fit.suspects.length > 0 ? 'suspect' : mark === 'outside' ? 'outside' : undefined,
});

export const pairOf = (names: readonly string[], marks: readonly Mark[][]): Series[] => [
  { name: names[0], marks: marks[0], ink: 'tint', joined: true },
  { name: names[1], marks: marks[1], ink: 'setOut', joined: true, dashed: true },
];

function leanPlots({ lean, sound, object, centreLine }: ObjectResult, format: Format): Plot[] {
  const base = lean?.between?.base;
  // A line of centres has fuller plots of its own.
  if (!base || centreLine) return [];
  const small = format.residualScale;
  const shifts = sound.map((result) => ({ result, shift: subtract(result.fit.center, base.fit.center) }));
  return [
    chart({
      title: 'Centres in plan',
      description: `Each centre from that of ${ringName(object, base.ring)}, seen from above.`,
      ...planAxes(format.residualUnit, format),
      series: [
        {
          ink: 'tint',
          joined: true,
          labelled: true,
          marks: shifts.map(({ result, shift }) => ringMark(result, shift.x * small, shift.y * small)),
        },
      ],
    }),
    chart({
      title: 'Centre shifts against height',
      description: 'The upright line is the plumb line through the lowest centre.',
      xName: `Shift, ${format.residualUnit}`,
      yName: `Height, ${format.unit}`,
      zero: 'x',
      series: pairOf(
        planNames(format),
        (['x', 'y'] as const).map((axis) =>
          shifts.map(({ result, shift }) => ringMark(result, shift[axis] * small, shift.z)),
        ),
      ),
    }),
  ];
}

function deviationPlots({ sound, object }: ObjectResult, format: Format): Plot[] {
  const placed = sound
    .flatMap((result) => {
      const { axis } = result.design;
      return axis ? [{ result, ...axis }] : [];
    })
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
