import { includedIndexes } from '../../math/cloud';
import type { CylinderFit } from '../../fitting/fit-cylinder';
import type { Format } from '../format';
import { compareWithDesign } from '../../analysis/design-comparison';
import type { FittedRing } from '../../analysis/evaluation';
import { centerShift, leanOf, soundRings } from '../../analysis/lean';
import type { Project, SurveyPoint } from '../../project/project';
import { chart, type Series } from './chart';
import { thinned, type Mark, type Plot } from './plot';

const markOf = ({ ring, fit }: FittedRing, x: number, y: number): Mark => ({
  x,
  y,
  key: ring.key,
  label: ring.name,
  flag: fit.suspects.length > 0 ? 'suspect' : undefined,
});

const pairOf = (names: readonly string[], marks: readonly Mark[][]): Series[] => [
  { name: names[0], marks: marks[0], ink: 'tint', joined: true },
  { name: names[1], marks: marks[1], ink: 'setOut', joined: true, dashed: true },
];

function leanPlots(project: Project, format: Format): Plot[] {
  const lean = leanOf(project);
  if (!lean) return [];
  const small = format.residualScale;
  const shifts = soundRings(project).map((result) => ({ result, shift: centerShift(result, lean.base) }));
  const [east, north] = format.axisOrder === 'xy' ? ['X', 'Y'] : ['East', 'North'];
  return [
    chart({
      title: 'Centres in plan',
      description: `Each ring's centre from that of ring ${lean.base.ring.name}, seen from above.`,
      xName: `${east}, ${format.residualUnit}`,
      yName: `${north}, ${format.residualUnit}`,
      zero: 'both',
      series: [
        {
          ink: 'tint',
          joined: true,
          labelled: true,
          marks: shifts.map(({ result, shift }) => markOf(result, shift.x * small, shift.y * small)),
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
          shifts.map(({ result, shift }) => markOf(result, shift[axis] * small, shift.z)),
        ),
      ),
    }),
  ];
}

function deviationPlots(project: Project, format: Format): Plot[] {
  const placed = soundRings(project)
    .flatMap((result) => {
      const { axis } = compareWithDesign(result, project.design);
      return axis ? [{ result, ...axis }] : [];
    })
    .sort((a, b) => a.chainage - b.chainage);
  if (placed.length === 0) return [];
  const marks = (['horizontal', 'vertical'] as const).map((key) =>
    placed.map((ring) => markOf(ring.result, ring.chainage, ring[key] * format.residualScale)),
  );
  return [
    chart({
      title: 'Deviations against chainage',
      description: 'Ring centres from the design axis. Right and up are positive, looking up the chainage.',
      xName: `Chainage, ${format.unit}`,
      yName: format.residualUnit,
      zero: 'y',
      series: pairOf(['Horizontal', 'Vertical'], marks),
    }),
  ];
}

export const structurePlots = (project: Project, format: Format): Plot[] => [
  ...leanPlots(project, format),
  ...deviationPlots(project, format),
];

export function cylinderPlot(fit: CylinderFit, points: readonly SurveyPoint[], format: Format): Plot {
  const used = includedIndexes(points);
  const suspects = new Set(fit.suspects);
  const marks = thinned(used, (i) => Math.max(0, fit.station[i] / fit.length), fit.radial).map((i): Mark => ({
    x: fit.station[i],
    y: fit.radial[i] * format.residualScale,
    key: points[i].id,
    label: points[i].label,
    flag: suspects.has(i) ? 'suspect' : undefined,
  }));
  return chart({
    title: 'Residuals along the cylinder',
    description: 'Positive is outside the surface.',
    xName: `From the axis start, ${format.unit}`,
    yName: format.residualUnit,
    zero: 'y',
    series: [{ marks, ink: 'tint', labelled: true }],
  });
}
