import type { SubjectChange } from '../../analysis/change/subject-change';
import { hasMoved } from '../../analysis/change/verdict';
import type { Subject } from '../../analysis/subject';
import { distance } from '../../math/vector';
import { hasSection } from '../../project/kinds';
import type { Level } from '../../project/levels';
import { present, type Fact } from '../facts';
import { inResidualUnit, namesOf, type Format } from '../format';
import { chart, onceRound } from '../plots/chart';
import { pairOf } from '../plots/object-plots';
import type { Mark, Plot } from '../plots/plot';
import { bearingColumn, smallColumn, tableOf } from '../tables/table';
import { ringTitle } from '../titles';
import type { TradeFigure } from '../trades/figure';
import { CHANGE } from '../words/change';
import { leanFact, ringChangeFacts, settlementFacts, shiftParts } from './change-facts';
import { memberRows, membersTable } from './change-table';
import { historyFigure } from './history';
import { outlinesPlot } from './outlines-plot';

/** A site's shifts in plan, a stack's against height, and a tunnel's along it. */
function shiftsPlot(subject: Subject, change: SubjectChange, format: Format): Plot | null {
  const rows = memberRows(subject, change).flatMap(({ key, name, telling }) =>
    telling?.shift ? { key, name, telling, parts: shiftParts(telling, format) } : [],
  );
  if (rows.length < 2) return null;
  type Row = (typeof rows)[number];
  const names = rows[0].parts.map(({ name }) => name);
  const part = (row: Row, k: number): number => row.parts[k].size * format.residualScale;
  const mark = (row: Row, x: number, y: number): Mark => ({
    x,
    y,
    key: row.key,
    label: row.name,
    flag: hasMoved(row.telling, change.rings.length) ? 'suspect' : undefined,
  });
  const common = {
    title: 'Shift of each centre',
    description: 'From where it was in the earlier survey. Triangle: moved.',
  };
  const unit = format.residualUnit;
  if (!subject.object) {
    const marks = rows.map((row) => mark(row, part(row, 0), part(row, 1)));
    return chart({
      ...common,
      xName: `${names[0]}, ${unit}`,
      yName: `${names[1]}, ${unit}`,
      zero: 'both',
      series: [{ ink: 'tint', labelled: true, marks }],
    });
  }
  if (subject.object.lean) {
    const marks = [0, 1].map((k) =>
      rows.map((row) => mark(row, part(row, k), row.telling.now.fit.center.z)).sort((a, b) => a.y - b.y),
    );
    return chart({
      ...common,
      xName: unit,
      yName: `Height, ${format.unit}`,
      zero: 'x',
      series: pairOf(names, marks),
    });
  }
  const hasChainage = rows.every(({ telling }) => telling.now.design.axis);
  const placeOf = ({ telling: { now } }: Row): number =>
    (hasChainage ? now.design.axis?.chainage : null) ??
    distance(now.fit.center, rows[0].telling.now.fit.center);
  const marks = [0, 1].map((k) =>
    rows.map((row) => mark(row, placeOf(row), part(row, k))).sort((a, b) => a.x - b.x),
  );
  const xName = `${hasChainage ? 'Chainage' : `Distance from ${ringTitle(rows[0].telling.now, subject)}`}, ${format.unit}`;
  return chart({ ...common, xName, yName: unit, zero: 'y', series: pairOf(names, marks) });
}

function groupFacts(
  { object, project, objects: results }: Subject,
  change: SubjectChange,
  format: Format,
): Fact[] {
  const { objects, rings, earlierObjects } = change;
  if (object)
    return present([
      rings[0] && leanFact(objects[0].lean, rings[0], format),
      ...rings.flatMap((ring) => settlementFacts(ring, format)),
    ]);
  const matched = new Set(objects.map(({ earlier }) => earlier?.object.id));
  const gone =
    results.length < project.objects.length
      ? []
      : earlierObjects.filter((each) => each.outline && !matched.has(each.object.id));
  return present([
    gone.length > 0 && {
      label: 'Only in the earlier survey',
      value: String(gone.length),
      note: namesOf(
        gone.map(
          ({ object: { name }, outline }) =>
            `${name} at ${outline && format.coordinates(outline.center).slice(0, 2).join(' ')}`,
        ),
      ),
    },
  ]);
}

function mainFigure(subject: Subject, change: SubjectChange, format: Format): TradeFigure {
  const { telling, objects, survey } = change;
  const own = subject.ring && telling;
  const outlines = (): Plot | null =>
    telling &&
    outlinesPlot(telling, `Both outlines${own ? '' : `: ${ringTitle(telling.now, subject)}`}`, format);
  return {
    section: {
      title: CHANGE.since(survey),
      facts: own ? ringChangeFacts(own, objects[0].lean, format) : groupFacts(subject, change, format),
    },
    plots: () => present([!own && shiftsPlot(subject, change, format), outlines()]),
    table: subject.ring ? null : membersTable(subject, change, format),
    isOfRings: true,
  };
}

export function stationsFigure(
  { object }: Subject,
  { rings }: SubjectChange,
  format: Format,
): TradeFigure | null {
  const stations = object && rings.find(({ settlement }) => settlement)?.settlement?.stations;
  // A plain circle's heights are often only where the surveyor aimed, and its facts tell enough.
  if (!stations || !hasSection(object.object.kind, 'settlement')) return null;
  const marks = stations
    .map(({ label, bearingDeg, height }, key): Mark => ({
      key,
      label,
      x: bearingDeg * format.angleScale,
      y: height * format.residualScale,
    }))
    .sort((a, b) => a.x - b.x);
  const title = 'Settlement at each station';
  const plot = (): Plot =>
    chart({
      title,
      description: 'The height now, less the earlier one at the same bearing.',
      ...onceRound('north', format),
      yName: format.residualUnit,
      zero: 'y',
      series: [{ ink: 'tint', joined: true, labelled: true, marks }],
    });
  return {
    section: { title, facts: [] },
    plots: () => [{ ...plot(), marks: [] }],
    table: tableOf({
      title: `${title}, ${inResidualUnit(format)}`,
      nameHeading: 'Station',
      items: stations,
      columns: [
        bearingColumn<Level>(({ bearingDeg }) => bearingDeg, format, true),
        smallColumn<Level>('Change', ({ height }) => height, format),
      ],
      describe: ({ label }, key) => ({ key, name: label }),
    }),
  };
}

export const changeFigures = (subject: Subject, change: SubjectChange, format: Format): TradeFigure[] =>
  present([mainFigure, stationsFigure, historyFigure].map((describe) => describe(subject, change, format)));
