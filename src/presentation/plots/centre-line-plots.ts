import type { CentreLine, TowerSection } from '../../analysis/centre-line';
import { allIndexes } from '../../math/indexes';
import { present, sentences } from '../facts';
import type { Format } from '../format';
import { chart, planAxes, planNames, type Series } from './chart';
import { ringMark } from './ring-mark';
import type { Plot, Spot } from './plot';
import { ringName } from '../titles';

const CIRCLE_STEPS = 72;

/** The plan and two elevations, with the lean tolerance as a cone that stands on the lowest centre. */
export function centreLinePlots({ sections }: CentreLine, format: Format): Plot[] {
  const small = format.residualScale;
  const [base, top] = [sections[0].result, sections[sections.length - 1]];
  const allowed = top.allowed && top.allowed * small;
  const [east, north] = planNames(format);
  const series = (
    limit: (reach: number) => Spot[],
    spotOf: (section: TowerSection) => [number, number],
  ): Series[] =>
    present<Series>([
      allowed && { name: 'Tolerance', ink: 'setOut', dashed: true, marks: [], path: limit(allowed) },
      {
        ink: 'tint',
        joined: true,
        labelled: true,
        marks: sections.map((section) => ringMark(section.result, ...spotOf(section), section.mark)),
      },
    ]);
  const squares =
    sections.some(({ mark }) => mark === 'outside') && 'Square: further off in plan than its height allows.';
  const circle = (reach: number): Spot[] =>
    allIndexes(CIRCLE_STEPS + 1).map((k) => ({
      x: reach * Math.sin((2 * Math.PI * k) / CIRCLE_STEPS),
      y: reach * Math.cos((2 * Math.PI * k) / CIRCLE_STEPS),
    }));
  const wedge = (reach: number): Spot[] =>
    [-1, 0, 1].map((side) => ({ x: side * reach, y: Math.abs(side) * top.shift.z }));
  // Both elevations share one scale, so that they can be compared by eye.
  const widest = small * Math.max(...sections.flatMap(({ shift }) => [Math.abs(shift.x), Math.abs(shift.y)]));
  const elevation = (axis: 'x' | 'y', name: string): Plot =>
    chart({
      title: `Centres in elevation, ${name} to the right`,
      description: sentences('The upright line is the plumb line through the lowest centre.', squares),
      xName: `${name}, ${format.residualUnit}`,
      yName: `Height, ${format.unit}`,
      zero: 'x',
      reaches: [-widest, widest].map((x) => ({ x, y: 0 })),
      series: series(wedge, ({ shift }) => [shift[axis] * small, shift.z]),
    });
  return [
    chart({
      title: 'Centres in plan',
      description: sentences(
        `Each centre from that of ${ringName(base.object, base.ring)}, seen from above.`,
        !!allowed && 'The circle is your tolerance at the top.',
        squares,
      ),
      ...planAxes(format.residualUnit, format),
      series: series(circle, ({ shift }) => [shift.x * small, shift.y * small]),
    }),
    elevation('x', east),
    elevation('y', north),
  ];
}
