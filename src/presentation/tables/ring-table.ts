import { distanceFromAxis, type AxisDeviation } from '../../analysis/design-axis/deviation';
import type { Evaluation, FittedRing, ObjectResult, RingResult } from '../../analysis/evaluation';
import { ringReadings } from '../../analysis/limit-readings';
import { bearingOf, planLength, subtract, type Vec } from '../../math/vector';
import { countIncluded } from '../../project/edit-points';
import { KINDS } from '../../project/kinds';
import { present } from '../facts';
import { capitalised, countOf, type Format } from '../format';
import { gravityOf } from '../gravity';
import { outsideRemark } from '../limit-words';
import { excludedNote, FOREIGN } from '../object/object-verdict';
import { fitFailureStatement } from '../ring/fit-failures';
import { verdictTitle } from '../ring/verdict';
import { shortName } from '../titles';
import { tradeColumns } from '../trades/trade-figures';
import { bearingColumn, coordinateColumns, tableOf, type Column, type Table, type TableRow } from './table';

interface Listed {
  readonly result: RingResult;
  readonly whole: ObjectResult;
}

function statusOf({ result, whole }: Listed): Pick<TableRow, 'remark' | 'mark'> {
  if (!result.points.some(({ included }) => included))
    return { remark: excludedNote([result]), mark: 'excluded' };
  if (!result.ok) return { remark: fitFailureStatement(result).title, mark: 'danger' };
  const { fit, design } = result;
  const doubt = whole.foreign.has(result)
    ? FOREIGN
    : fit.verdict !== 'good' && verdictTitle(fit.verdict, fit.shape);
  const outside = outsideRemark(ringReadings(result));
  const offAxis = design.isAxisUnsure
    ? 'Design axis uncertain here'
    : whole.object.design.axis && !design.axis && 'Off the design axis';
  const aside = fit.setAside.length > 0 && `${countOf(fit.setAside.length, 'shot')} set aside`;
  return {
    remark: present([doubt, outside, offAxis, aside, excludedNote([result])]).join('. '),
    mark: outside ? 'danger' : doubt || offAxis ? 'caution' : undefined,
  };
}

function columnsFor(objects: readonly ObjectResult[], format: Format, withTrades: boolean): Column<Listed>[] {
  const hasLean = objects.some(({ lean }) => lean?.between);
  const hasAxis = objects.some(({ object }) => object.design.axis);
  const hasAxisTolerance = hasAxis && objects.some(({ object }) => object.design.axisTolerance !== null);
  const small = format.residualUnit;
  const ofFit =
    (value: Column<FittedRing>['value']) =>
    ({ result }: Listed) =>
      result.ok ? value(result) : null;
  const onAxis = (
    name: string,
    print: (value: number) => string,
    value: (axis: AxisDeviation) => number,
  ): Column<Listed> => ({
    name,
    print,
    isMain: true,
    value: ofFit(({ design }) => design.axis && value(design.axis)),
  });
  const ofShift =
    (value: (shift: Vec) => number) =>
    ({ result, whole }: Listed) => {
      const base = whole.lean?.between?.base;
      return base && result.ok && result !== base
        ? value(subtract(result.fit.center, base.fit.center))
        : null;
    };
  const [first, second, height] = coordinateColumns(
    ({ result }: Listed) => (result.ok ? result.fit.center : null),
    format,
    false,
  );
  return present<Column<Listed>>([
    {
      name: 'Points',
      isMain: false,
      print: String,
      value: ({ result }) => (result.ok ? result.fit.used.length : countIncluded(result.points)),
    },
    first,
    second,
    { ...height, isMain: !hasAxis },
    {
      name: 'Radius',
      isMain: !hasAxisTolerance,
      print: format.number,
      value: ofFit(({ fit }) => fit.radius),
    },
    {
      name: `RMSE ${small}`,
      isMain: !hasLean && !hasAxis,
      print: format.smallNumber,
      value: ofFit(({ fit }) => fit.rmse),
    },
    hasLean && {
      name: `Shift ${small}`,
      isMain: !hasAxis,
      print: format.smallNumber,
      value: ofShift(planLength),
    },
    hasLean && bearingColumn(ofShift(bearingOf), format, !hasAxis),
    hasAxis && onAxis('Chainage', format.number, ({ chainage }) => chainage),
    hasAxis && onAxis(`Hz ${small}`, format.residual, ({ horizontal }) => horizontal),
    hasAxis && onAxis(`Vt ${small}`, format.residual, ({ vertical }) => vertical),
    hasAxisTolerance && onAxis(`Off ${small}`, format.smallNumber, distanceFromAxis),
    ...tradeColumns(withTrades ? objects : [], format).map((column) => ({
      ...column,
      isMain: false,
      followsRemark: true,
      value: ofFit(column.value),
    })),
  ]);
}

/** In the order of the rings or, where only the first rows will be seen, with those that need a look first. */
export function ringTable(
  evaluation: Evaluation,
  format: Format,
  { gravestFirst = false, withTrades = true } = {},
): Table {
  const { objects } = evaluation;
  const items = objects.flatMap((whole) =>
    whole.rings.map((result) => ({ result, whole, gravity: gravestFirst ? gravityOf(result) : 0 })),
  );
  return tableOf<Listed>({
    title: `${capitalised(objects.length > 1 ? 'ring' : KINDS[objects[0].object.kind].words.ring)}s`,
    nameHeading: 'Ring',
    items: items.sort((a, b) => b.gravity - a.gravity),
    columns: columnsFor(objects, format, withTrades),
    describe: (listed) => ({
      key: listed.result.ring.id,
      name: shortName(listed.result, evaluation),
      ...statusOf(listed),
    }),
  });
}
