import type { FittedRing, ObjectResult } from '../../analysis/evaluation';
import type { Judgement } from '../../analysis/judgement';
import { subtract } from '../../math/vector';
import { KINDS } from '../../project/kinds';
import { sentences } from '../facts';
import type { Format } from '../format';
import { chart, type Series } from './chart';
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

export const planNames = ({ axisOrder }: Format): string[] =>
  axisOrder === 'xy' ? ['X', 'Y'] : ['East', 'North'];

function leanPlots({ lean, sound, object, centreLine }: ObjectResult, format: Format): Plot[] {
  const base = lean?.between?.base;
  // A line of centres has fuller plots of its own.
  if (!base || centreLine) return [];
  const small = format.residualScale;
  const shifts = sound.map((result) => ({ result, shift: subtract(result.fit.center, base.fit.center) }));
  const [east, north] = planNames(format);
  return [
    chart({
      title: 'Centres in plan',
      description: `Each centre from that of ${KINDS[object.kind].words.ring} ${base.ring.name}, seen from above.`,
      xName: `${east}, ${format.residualUnit}`,
      yName: `${north}, ${format.residualUnit}`,
      zero: 'both',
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
        [east, north],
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
