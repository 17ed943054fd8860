import type { FlangePair } from '../../analysis/flange-pair';
import type { Subject } from '../../analysis/subject';
import { add, normalize, type Vec } from '../../math/vector';
import { noteOf, present, type Fact, type Statement } from '../facts';
import { fixed, uncapitalised, type Format } from '../format';
import { dialOf } from '../plots/dial';
import { ringTitle } from '../titles';
import { leftOut, marked, type TradeFigure } from './figure';
import { pairPlot } from './flange-pair-plot';

const TITLE = 'Alignment of the pair';
const FIGURES = ['offset', 'parallelism'] as const;

/** To the nearest half hour. */
function clockOf(angleDeg: number): string {
  const halves = Math.round(angleDeg / 15) % 24;
  const hour = halves >> 1 || 12;
  return halves % 2 === 1 ? `${hour}:30` : `${hour} o'clock`;
}

function pairFacts(pair: FlangePair, subject: Subject, format: Format): Fact[] {
  const [first, second] = [pair.first, pair.second].map((face) => uncapitalised(ringTitle(face, subject)));
  const dial = dialOf(pair.first, format);
  const sized = (label: string, { value, doubt, limit, mark }: FlangePair['offset'], meaning: string): Fact =>
    marked(
      {
        label,
        value: format.small(value),
        note: noteOf(
          format.interval(doubt),
          meaning,
          limit !== null && `Your tolerance: ${format.tolerance(limit)}`,
        ),
      },
      mark,
    );
  const placed = (label: string, { value, doubt }: FlangePair['offset'], direction: Vec): Fact =>
    value > (doubt ?? 0) && Number(format.smallNumber(value)) > 0
      ? {
          label,
          value: clockOf(dial.angleOf(add(pair.first.fit.center, normalize(direction)))),
          note: `With 12 at ${dial.origin}, ${dial.view}`,
        }
      : { label, value: 'None', note: 'The difference may be scatter' };
  return [
    sized('Offset', pair.offset, `The centre of ${second} from the axis of ${first}`),
    placed('Offset towards', pair.offset, pair.towardsOffset),
    sized('Parallelism', pair.parallelism, `Widest less narrowest gap, over the diameter of ${first}`),
    placed('Widest gap at', pair.parallelism, pair.towardsWidest),
    {
      label: 'Angle between the faces',
      value: `${fixed(pair.angleDeg * format.angleScale, 3)}${format.angleScale === 1 ? '' : ' '}${format.angleUnit}`,
    },
    { label: 'Gap', value: format.length(pair.gap), note: `Between the centres, along the axis of ${first}` },
  ];
}

export function pairFigure(subject: Subject, format: Format): TradeFigure | null {
  const { pair, rings, objects, isWhole } = subject;
  if (pair)
    return {
      section: { title: TITLE, facts: pairFacts(pair, subject, format) },
      plots: () => [pairPlot(pair, format)],
      table: null,
    };
  return isWhole && rings.length > 2 && objects.every((each) => !each.pair)
    ? leftOut(
        TITLE,
        'Offset',
        'No two of the faces are given as a pair',
        'Make one object of the two faces that meet, under Objects and rings',
      )
    : null;
}

export function pairFindings(pair: FlangePair | null, format: Format): Statement[] {
  if (!pair) return [];
  const told = (mark: 'outside' | 'tooClose'): string =>
    FIGURES.filter((name) => pair[name].mark === mark)
      .map(
        (name) =>
          `The ${name} is ${format.small(pair[name].value)}, where you allow ${format.tolerance(pair[name].limit ?? 0)}.`,
      )
      .join(' ');
  const [outside, close] = [told('outside'), told('tooClose')];
  return present<Statement>([
    outside && { tone: 'danger', title: 'The pair is outside your tolerance', detail: outside },
    close && {
      tone: 'caution',
      title: 'The alignment is too close to call',
      detail: `${close} Your limit lies within the 95% interval.`,
      advice: 'Shoot more points round both faces.',
    },
    pair.isHeld && {
      tone: 'caution',
      title: 'The alignment is not checked',
      detail: 'A face is held level or vertical, so its tilt is not measured.',
      advice: 'Set the plane to Free.',
    },
  ]);
}
