import {
  fittedOnly,
  setAsideIn,
  usedIn,
  type Evaluation,
  type ObjectResult,
} from '../../analysis/evaluation';
import { sumBy } from '../../math/lists';
import type { PlanPoint } from '../../math/vector';
import { KINDS } from '../../project/kinds';
import { commonKind } from '../../project/parts';
import { present } from '../facts';
import { capitalised, countOf, fixed, type Format } from '../format';
import { outsideRemark } from '../limit-words';
import { doubtAbout, excludedNote } from '../object/object-verdict';
import { needsChecking } from '../site/site-facts';
import { objectName, siteNoun } from '../titles';
import type { ArrangeableTable, Glance } from './arrange';
import { bearingColumn, coordinateColumns, tableOf, type Column, type Table } from './table';

const rmseOf = (result: ObjectResult): number | null =>
  result.outline &&
  Math.sqrt(
    sumBy(fittedOnly(result.counted), ({ fit }) => fit.used.length * fit.rmse ** 2) / usedIn(result.counted),
  );

function columnsFor({ project, objects, schedule }: Evaluation, format: Format): Column<ObjectResult>[] {
  const { words, answer } = KINDS[commonKind(project.objects) ?? 'circle'];
  const small = format.residualUnit;
  const hasLean = objects.some(({ lean }) => lean);
  const [size, factor] =
    answer.ofRing === 'position' || answer.ofRing === 'diameter'
      ? (['Diameter', 2] as const)
      : (['Radius', 1] as const);
  const offsets = coordinateColumns(
    ({ placement }: ObjectResult) => placement && { x: placement.dx, y: placement.dy, z: 0 },
    format,
    true,
  )
    .slice(0, schedule ? 2 : 0)
    .map((column) => ({ ...column, name: `Δ${column.name} ${small}`, print: format.residual }));
  return present<Column<ObjectResult>>([
    ...offsets,
    schedule && {
      name: `Off ${small}`,
      isMain: true,
      print: format.smallNumber,
      value: ({ placement }) => placement?.distance,
    },
    {
      name: size,
      isMain: true,
      print: format.number,
      value: ({ outline }) => outline && factor * outline.radius,
    },
    hasLean && {
      name: `${words.lean} mm/m`,
      isMain: !schedule,
      isSortable: true,
      print: (value) => fixed(value, 1),
      value: ({ lean }) => lean?.perMille,
    },
    hasLean && bearingColumn(({ lean }) => lean?.bearingDeg, format, false),
    ...coordinateColumns(({ outline }: ObjectResult) => outline?.center, format, false),
    { name: 'Points', isMain: false, print: String, value: ({ counted }) => usedIn(counted) },
    { name: `RMSE ${small}`, isMain: !schedule, print: format.smallNumber, value: rmseOf },
  ]);
}

function glanceAt(result: ObjectResult, { schedule }: Evaluation): Glance {
  const { object, placement } = result;
  const isUnmatched = schedule && !schedule.isSwapped && !placement && object.scheduleRow === null;
  const isDoubted = needsChecking(result) || placement?.isOffDatum || isUnmatched;
  return { name: objectName(result), mark: result.isOutside ? 'danger' : isDoubted ? 'caution' : undefined };
}

function remarkOn(result: ObjectResult, { schedule }: Evaluation, format: Format): string {
  const { object, placement, doubtful, rings } = result;
  const unmatched =
    schedule &&
    !schedule.isSwapped &&
    !placement &&
    (schedule.questions.has(object.id) ? 'Its row in the schedule is not certain' : 'Not in the schedule');
  const aside = setAsideIn(result.counted).length;
  const doubt = doubtful.length > 0 && doubtAbout(doubtful[0], result, format);
  return present([
    outsideRemark(result.readings) || (placement?.mark && 'Within tolerance'),
    // A doubt about points starts with their IDs, which keep their case.
    doubt && (result.verdict === 'checkPoints' ? doubt : capitalised(doubt)),
    unmatched,
    placement?.isOffDatum && 'Not judged: its cut-off is far from the shots',
    placement && placement.pile.name !== objectName(result) && `Scheduled as ${placement.pile.name}`,
    aside > 0 && `${countOf(aside, 'shot')} set aside`,
    excludedNote(rings),
  ]).join('. ');
}

export function objectTable(evaluation: Evaluation, format: Format): ArrangeableTable {
  const noun = capitalised(siteNoun(evaluation.project));
  const table = tableOf({
    title: `${noun}s`,
    note: evaluation.schedule
      ? 'As built less scheduled. With two levels and a cut-off, the centre is carried along the rake to it.'
      : undefined,
    nameHeading: noun,
    items: evaluation.objects,
    columns: columnsFor(evaluation, format),
    describe: (result) => ({
      key: result.object.id,
      remark: remarkOn(result, evaluation, format),
      ...glanceAt(result, evaluation),
    }),
  });
  return { ...table, glance: (index) => glanceAt(evaluation.objects[index], evaluation) };
}

export const notSurveyedTable = ({ schedule }: Evaluation, format: Format): Table =>
  tableOf({
    title: 'Scheduled, and not surveyed',
    nameHeading: 'ID',
    items: schedule?.notSurveyed ?? [],
    columns: coordinateColumns(({ x, y }: PlanPoint) => ({ x, y, z: 0 }), format, true).slice(0, 2),
    describe: ({ name }, key) => ({ key, name }),
  });

export const NOT_SURVEYED = 'Not surveyed';
