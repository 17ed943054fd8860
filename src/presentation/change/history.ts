import { scaleUtc } from 'd3-scale';
import type { RingChange } from '../../analysis/change/ring-change';
import type { SubjectChange } from '../../analysis/change/subject-change';
import type { Subject } from '../../analysis/subject';
import { timeOf } from '../../project/survey-date';
import { present } from '../facts';
import type { Format } from '../format';
import { chart, type Series } from '../plots/chart';
import { pairOf } from '../plots/object-plots';
import type { Mark, Plot } from '../plots/plot';
import { ringTitle } from '../titles';
import type { TradeFigure } from '../trades/figure';
import { surveyName } from '../words/change';
import { heightChange, shiftParts } from './change-facts';
import { changeTable } from './change-table';

const NO_PLOT = {
  label: 'Plot against time',
  value: 'Not known',
  note: 'Give every survey its date, this one too, as year-month-day.',
  paperNote: 'Not every survey has a date',
};

const DAY_MS = 86_400_000;

function timeAxis(times: readonly number[]): {
  xName: string;
  xTicks: number[];
  xTickText: (time: number) => string;
} {
  const first = Math.min(...times);
  const scale = scaleUtc([first, Math.max(first + 4 * DAY_MS, ...times)], [0, 1]).nice(4);
  const ticks = scale.ticks(4);
  const [from, to] = scale.domain().map((date) => date.getUTCFullYear());
  const isYearly = ticks.every((date) => date.getUTCMonth() === 0 && date.getUTCDate() === 1);
  const print = scale.tickFormat(
    4,
    isYearly ? '%Y' : ticks.every((date) => date.getUTCDate() === 1) ? '%b ’%y' : '%-d %b',
  );
  return {
    xName: from === to ? String(from) : 'Date',
    xTicks: ticks.map(Number),
    xTickText: (time) => print(new Date(time)),
  };
}

/** One ring through three dates or more: the subject's own, or the one that tells most. */
export function historyFigure(
  subject: Subject,
  { telling }: SubjectChange,
  format: Format,
): TradeFigure | null {
  const rows = subject.comparisons
    .flatMap(({ survey, objects }, key) => {
      const object = objects.find(({ now }) => now.object === telling?.now.object);
      const ring = object?.rings.find(({ now }) => now === telling?.now);
      return object && ring
        ? {
            key,
            name: surveyName(survey),
            time: timeOf(survey.date),
            rings: [ring],
            lean: object.lean,
            telling: ring,
          }
        : [];
    })
    .sort((a, b) => (a.time ?? 0) - (b.time ?? 0));
  if (!telling || rows.length < 2) return null;
  const today = timeOf(subject.project.survey.date);
  const isDated = today !== null && rows.every(({ time }) => time !== null);
  const of = subject.ring ? '' : `: ${ringTitle(telling.now, subject)}`;

  /** From the first date that has the figure. */
  function marksOf(since: (ring: RingChange) => number | undefined): Mark[] {
    const known = rows.flatMap(({ time, telling: ring }) =>
      since(ring) === undefined ? [] : { time, size: since(ring) ?? 0 },
    );
    return known
      .concat(known.length > 0 ? { time: today, size: 0 } : [])
      .map(({ time, size }, key) => ({
        key,
        label: '',
        x: time ?? 0,
        y: (known[0].size - size) * format.residualScale,
      }))
      .sort((a, b) => a.x - b.x);
  }
  function plotOf(title: string, series: readonly Series[]): Plot | null {
    const drawn = series.filter(({ marks }) => marks.length > 0);
    const description = 'Each survey less the first. The table has the intervals.';
    const axes = {
      ...timeAxis(drawn.flatMap(({ marks }) => marks.map(({ x }) => x))),
      yName: format.residualUnit,
      zero: 'y',
    } as const;
    return drawn.length > 0
      ? { ...chart({ title: title + of, description, ...axes, series: drawn }), marks: [] }
      : null;
  }
  const names =
    rows
      .map((row) => shiftParts(row.telling, format).map(({ name }) => name))
      .find((each) => each.length > 0) ?? [];
  const plots = (): Plot[] =>
    present([
      plotOf(
        'Centre against time',
        pairOf(
          names,
          [0, 1].map((k) => marksOf((ring) => shiftParts(ring, format)[k]?.size)),
        ),
      ),
      plotOf(
        'Size and height against time',
        pairOf(
          ['Radius', 'Settlement'],
          [marksOf(({ radius }) => radius?.size), marksOf((ring) => heightChange(ring)?.size)],
        ),
      ),
    ]);
  return {
    section: { title: 'Over time', facts: isDated ? [] : [NO_PLOT] },
    plots: isDated ? plots : () => [],
    table: changeTable(`Change since each date${of}`, 'Since', rows, 1, format),
  };
}
