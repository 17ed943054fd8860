import type { FittedRing, ObjectResult } from '../../analysis/evaluation';
import { sizesOf, type Lining, type LiningSection } from '../../analysis/lining';
import { meanBy, minBy } from '../../math/lists';
import { keepLatest } from '../../math/memoize';
import { present, sentences, type Fact } from '../facts';
import { grouped, type Format } from '../format';
import { chart } from '../plots/chart';
import { pairOf } from '../plots/object-plots';
import type { Plot } from '../plots/plot';
import { ringMark } from '../plots/ring-mark';
import { tableOf, type Column } from '../tables/table';
import { ringName } from '../titles';
import { leftOut, type TradeFigure } from './figure';

const TITLE = 'Diameters and ovality';
const NEEDS = 'A ring needs 8 shots, spread over 240°';

export const liningColumns = (format: Format): Column<FittedRing>[] => [
  { name: 'Hz diam', isMain: true, print: format.number, value: (ring) => sizesOf(ring)?.horizontal },
  { name: 'Vt diam', isMain: true, print: format.number, value: (ring) => sizesOf(ring)?.vertical },
  {
    name: `Ovality ${format.residualUnit}`,
    isMain: true,
    print: format.smallNumber,
    value: (ring) => sizesOf(ring)?.ovality,
  },
  { name: 'Crown', isMain: false, print: format.number, value: ({ form }) => form.levels?.crown },
  { name: 'Invert', isMain: false, print: format.number, value: ({ form }) => form.levels?.invert },
];

function liningPlots({ sections, hasChainage }: Lining, { object }: ObjectResult, format: Format): Plot[] {
  const small = format.residualScale;
  const axes = {
    xName: `${hasChainage ? 'Chainage' : 'From the first ring'}, ${format.unit}`,
    yName: format.residualUnit,
    zero: 'y',
  } as const;
  const mean = meanBy(sections, ({ result }) => 2 * result.fit.radius);
  const isDesigned = sections.every(({ result }) => result.design.designRadius !== null);
  const nominal = ({ design }: FittedRing): number => (isDesigned ? 2 * (design.designRadius ?? 0) : mean);
  const tolerance = isDesigned ? object.design.radialTolerance : null;
  const marks = (value: (section: LiningSection) => number) =>
    sections.map((section) =>
      ringMark(section.result, section.run, small * value(section), section.result.design.radialMark),
    );
  const squares =
    sections.some(({ result }) => result.design.radialMark === 'outside') &&
    'Square: a shot is outside your radial tolerance.';
  return [
    chart({
      ...axes,
      title: 'Diameters along the line',
      description: sentences(
        `Less ${isDesigned ? 'the design diameter' : `the mean diameter, ${format.length(mean)}`}.`,
        tolerance !== null && 'The band is twice your radial tolerance.',
        squares,
      ),
      tolerance: tolerance && 2 * tolerance * small,
      series: pairOf(
        ['Horizontal', 'Vertical'],
        (['horizontal', 'vertical'] as const).map((key) =>
          marks((section) => section[key] - nominal(section.result)),
        ),
      ),
    }),
    chart({
      ...axes,
      title: 'Ovality along the line',
      description: sentences("Each ring's largest less its smallest diameter.", squares),
      series: [{ ink: 'tint', joined: true, marks: marks(({ ovality }) => ovality) }],
    }),
  ];
}

function figureAnew(lining: Lining, whole: ObjectResult, format: Format): TradeFigure {
  const { sections } = lining;
  if (sections.length === 0) return leftOut(TITLE, 'Largest ovality', NEEDS);
  const at = ({ result: { object, ring, fit } }: LiningSection): string =>
    `At ${ringName(object, ring)}${fit.suspects.length > 0 ? ', with its suspect points' : ''}`;
  const ranked = [...sections].sort((a, b) => b.ovality - a.ovality);
  const smallest = (key: 'horizontal' | 'vertical'): Fact => {
    const section = minBy(sections, (each) => each[key]);
    return { label: `Least ${key} diameter`, value: format.length(section[key]), note: at(section) };
  };
  const without = whole.sound.length - sections.length;
  return {
    isOfRings: true,
    section: {
      title: TITLE,
      facts: present<Fact>([
        {
          label: 'Largest ovality',
          value: format.small(ranked[0].ovality),
          note: `${at(ranked[0])}. ${format.percent(ranked[0].percent)} of the diameter`,
        },
        smallest('horizontal'),
        smallest('vertical'),
        without > 0 && { label: 'Rings without diameters', value: grouped(without), note: NEEDS },
      ]),
    },
    plots: () => liningPlots(lining, whole, format),
    table: tableOf({
      title: 'Diameters, most oval first',
      note: 'Horizontal and vertical, of the best-fit oval.',
      nameHeading: 'Ring',
      items: ranked.map(({ result }) => result),
      columns: liningColumns(format),
      describe: ({ ring }) => ({ key: ring.id, name: ring.name }),
    }),
  };
}

const lastFigures = keepLatest<TradeFigure>();

/** A tick or a design circle changes no ring, so a long tunnel is not plotted again for it. */
export const liningFigure = (lining: Lining, whole: ObjectResult, format: Format): TradeFigure =>
  lastFigures(lining, [format], () => figureAnew(lining, whole, format));

/** Of one ring on its own screen. */
export function diametersFigure(result: FittedRing, format: Format): TradeFigure | null {
  const sizes = sizesOf(result);
  if (!sizes) return result.form.levels && leftOut('Diameters', 'Horizontal and vertical', NEEDS);
  const facts = [
    { label: 'Horizontal diameter', value: format.length(sizes.horizontal) },
    { label: 'Vertical diameter', value: format.length(sizes.vertical), note: 'Both of the best-fit oval' },
  ];
  return { section: { title: 'Diameters', facts }, plots: () => [], table: null };
}
