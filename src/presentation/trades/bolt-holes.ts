import type { BoltPattern, Hole } from '../../analysis/bolt-holes';
import type { FittedRing } from '../../analysis/evaluation';
import { add, turnDeg } from '../../math/vector';
import { hasSection } from '../../project/kinds';
import { present, sentences, type Fact, type Statement } from '../facts';
import { grouped, inResidualUnit, labelsOf, type Format } from '../format';
import { dialOf } from '../plots/dial';
import { sizeColumn, smallColumn, tableOf, type Table } from '../tables/table';
import { ringName } from '../titles';
import { holePlot } from './bolt-hole-plot';
import { leftOut, rowStatus, type TradeFigure } from './figure';

const TITLE = 'Bolt holes';

function holeFacts(
  { object, design, points }: FittedRing,
  { circle, worst, missing }: BoltPattern,
  format: Format,
): Fact[] {
  const { holeCount, truePositionTolerance: limit } = object.design;
  const count = holeCount ?? 0;
  const excluded = points.filter(({ included }) => !included);
  const source = (isGiven: boolean): string => (isGiven ? 'design' : 'fitted');
  return [
    {
      label: 'Worst true position',
      value: format.small(worst.truePosition),
      note: present([
        `At ${worst.point.label}`,
        limit !== null && `your tolerance: ${format.tolerance(limit)}`,
      ]).join(', '),
      tolerance: worst.mark,
    },
    {
      label: 'Holes checked',
      value: `${grouped(count - missing.length)} of ${grouped(count)}`,
      note:
        missing.length > 0 && excluded.length > 0
          ? `Excluded, and so not checked: ${labelsOf(excluded)}`
          : undefined,
    },
    {
      label: 'Pattern diameter',
      value: format.length(2 * circle.radius),
      note: `The ${source(design.designRadius !== null)} one, about the ${source(!!design.centerDeviation)} centre, turned to fit best`,
    },
  ];
}

const holeTable = ({ holes }: BoltPattern, view: string, format: Format): Table =>
  tableOf<Hole>({
    title: `Holes ${inResidualUnit(format)}, worst first`,
    note: `Radial is positive outward, and tangential ${view}. True position is twice the distance from the nominal place.`,
    nameHeading: 'ID',
    items: [...holes].sort((a, b) => b.truePosition - a.truePosition),
    columns: [
      smallColumn('Radial', ({ radial }) => radial, format),
      smallColumn('Tangential', ({ tangential }) => tangential, format),
      sizeColumn('True position', ({ truePosition }) => truePosition, format),
    ],
    describe: ({ point, mark }) => ({ key: point.id, name: point.label, ...rowStatus(mark) }),
  });

export function holesFigure(result: FittedRing, format: Format): TradeFigure {
  const { boltPattern: pattern } = result;
  if (!pattern || pattern.isUnlike)
    return leftOut(
      TITLE,
      'Worst true position',
      pattern ? 'The shots do not fit the number of holes' : 'The number of holes is not given',
      `If the shots are hole centres, ${pattern ? 'correct' : 'give'} the number of holes under Design`,
    );
  const { fit } = result;
  const dial = dialOf(result, format);
  const [first, quarterOn] = [fit.u, fit.v].map((way) => dial.angleOf(add(fit.center, way)));
  const sense = turnDeg(first, quarterOn) > 0 ? 'clockwise' : 'anticlockwise';
  return {
    section: { title: TITLE, facts: holeFacts(result, pattern, format) },
    plots: () => [holePlot(pattern, result.object.design.truePositionTolerance, dial)],
    table: holeTable(pattern, `${sense}, ${dial.view}`, format),
  };
}

/** Of one object's rings. */
export function holeFindings(rings: readonly FittedRing[], format: Format): Statement[] {
  if (rings.length === 0) return [];
  const { kind, design } = rings[0].object;
  if (!hasSection(kind, 'holes') || (design.holeCount ?? design.truePositionTolerance) === null) return [];
  const unlike = rings.filter(({ boltPattern }) => !boltPattern || boltPattern.isUnlike);
  const outside = rings
    .flatMap(({ boltPattern }) => (boltPattern && !boltPattern.isUnlike ? boltPattern.holes : []))
    .filter(({ mark }) => mark === 'outside')
    .sort((a, b) => b.truePosition - a.truePosition);
  return present<Statement>([
    outside.length > 0 && {
      tone: 'danger',
      title: `${outside.length === 1 ? 'A hole is' : 'Holes are'} outside your tolerance`,
      detail: `${labelsOf(outside.map(({ point }) => point))}: a true position of ${outside.length > 1 ? 'up to ' : ''}${format.small(outside[0].truePosition)}, where you allow ${format.tolerance(design.truePositionTolerance ?? 0)}.${outside.length > 1 ? ' One bad hole pulls the pattern after it.' : ''}`,
      advice: outside.length > 1 ? 'Exclude the worst to see whether the others pass.' : undefined,
    },
    unlike.length > 0 && {
      tone: 'caution',
      title: design.holeCount
        ? `The shots do not fit ${design.holeCount} holes`
        : 'The number of holes is not given',
      detail: sentences(
        rings.length > 1 &&
          `That is on ${unlike.map(({ object, ring }) => ringName(object, ring)).join(' and ')}.`,
        'Their positions are not checked.',
      ),
      advice: 'Count the holes, and shoot the centre of each.',
    },
  ]);
}
