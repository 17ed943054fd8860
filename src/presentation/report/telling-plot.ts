import type { ObjectResult } from '../../analysis/evaluation';
import type { Subject } from '../../analysis/subject';
import { sampleOf } from '../../math/lists';
import { KINDS } from '../../project/kinds';
import type { Format } from '../format';
import type { Block } from '../outline';
import { chart, planAxes } from '../plots/chart';
import type { Plot } from '../plots/plot';
import { ringMark } from '../plots/ring-mark';
import { REPORT_SECTION_NAMES, REPORT_SECTIONS, type ReportSectionName } from './sections';

const MOST_TELLING_FIRST: readonly ReportSectionName[] = [
  'movement',
  'pair',
  'holes',
  'unrolled',
  'centreLine',
  'fit',
];
const MOST_SHOTS = 500;

function radiiPlot({ sound, object }: ObjectResult, mean: number, format: Format): Plot {
  const noun = KINDS[object.kind].words.ring;
  const marks = sound.map((each, k) =>
    ringMark(each, k + 1, (each.fit.radius - mean) * format.residualScale),
  );
  return chart({
    title: `Radius of each ${noun}`,
    description: `Less the mean radius, ${format.length(mean)}.`,
    xName: `The ${noun}s in their order`,
    yName: format.residualUnit,
    zero: 'y',
    series: [{ marks, ink: 'tint', joined: true, labelled: true }],
  });
}

/** Where nothing fits, the shots themselves show why. */
function shotsPlot({ rings }: Subject, format: Format): Plot | null {
  const shots = rings.flatMap(({ points }) => points).filter(({ included }) => included);
  if (shots.length === 0) return null;
  const [first] = shots;
  const marks = sampleOf(shots, MOST_SHOTS).map(({ id, label, x, y }) => ({
    key: id,
    label,
    x: x - first.x,
    y: y - first.y,
  }));
  return chart({
    title: 'The shots in plan',
    description: 'From the first of them, seen from above.',
    ...planAxes(format.unit, format),
    series: [{ marks, ink: 'text', labelled: true }],
  });
}

/** The one drawing of the first page. It comes from a section that the user left out only where no other has one. */
export function tellingPlot(subject: Subject, blocks: readonly Block[], format: Format): Plot | null {
  const names = [...new Set([...MOST_TELLING_FIRST, ...REPORT_SECTION_NAMES])];
  const ticked = new Map(blocks.map((block) => [block.name, block]));
  for (const name of new Set([...names.filter((each) => ticked.has(each)), ...names])) {
    const plot = (ticked.get(name) ?? REPORT_SECTIONS[name].describe?.(subject, format))?.plots?.()[0];
    if (plot) return plot;
  }
  const { object, ring } = subject;
  return !ring && object?.meanRadius && object.sound.length > 1
    ? radiiPlot(object, object.meanRadius, format)
    : shotsPlot(subject, format);
}
