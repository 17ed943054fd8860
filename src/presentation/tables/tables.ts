import type { CylinderFit } from '../../fitting/fit-cylinder';
import { SETTLEMENT_NOTE } from '../form-facts';
import { countOf, grouped, type Format } from '../format';
import { outOfPlaneName } from '../ring-facts';
import { ringColumns } from '../ring-columns';
import { ringStatus } from '../structure-verdict';
import { remarkOn, suspectsByIndex } from '../verdict';
import { mapInSteps, type Steps } from '../../math/steps';
import { countIncluded } from '../../project/edit-points';
import { evaluate } from '../../analysis/evaluate';
import type { FittedRing, SetOut } from '../../analysis/evaluation';
import type { Design, Project, SurveyPoint } from '../../project/project';
import type { Settlement } from '../../analysis/ring-form';
import { worstFirst, type Leading } from './worst-first';

interface TableRow {
  readonly name: string;
  readonly figures: readonly string[];
  readonly remark?: string;
  readonly mark?: 'caution' | 'danger' | 'excluded';
}

export interface Table {
  readonly title: string;
  readonly note?: string;
  readonly nameHeading: string;
  readonly headings: readonly string[];
  readonly rows: readonly TableRow[];
}

const EXCLUDED = { remark: 'Excluded', mark: 'excluded' } as const;

/** Suspects, then the largest residuals, then the excluded points; a long table is cut to its worst and says so. */
function* pointTable(
  points: readonly SurveyPoint[],
  radial: Float64Array,
  leading: Leading,
  limit: number,
  headings: string[],
  rowOf: (index: number) => TableRow,
): Steps<Table> {
  const isLong = points.length > limit;
  const [included, excluded] = [true, false].map((flag) =>
    worstFirst(points, radial, { included: flag, limit: isLong ? limit / 4 : limit, leading }),
  );
  const used = countIncluded(points);
  const summary = `The worst ${grouped(included.length)} of ${countOf(used, 'point')} used, and ${grouped(excluded.length)} of ${grouped(points.length - used)} excluded. The CSV lists them all.`;
  return {
    title: 'Residuals',
    note: isLong ? summary : undefined,
    nameHeading: 'ID',
    headings,
    rows: yield* mapInSteps([...included, ...excluded], (index) =>
      points[index].included ? rowOf(index) : { ...rowOf(index), ...EXCLUDED },
    ),
  };
}

export function residualTable(
  result: FittedRing,
  design: Design,
  factor: number,
  format: Format,
  limit: number,
): Steps<Table> {
  const { points, fit } = result;
  const { radial, outOfPlane } = fit.residuals;
  const headings = [
    ...format.axisNames,
    `Radial ${format.residualUnit}`,
    `${outOfPlaneName(fit)} ${format.residualUnit}`,
  ];
  return pointTable(points, radial, suspectsByIndex(fit), limit, headings, (i) => {
    const remark = remarkOn(result, i, design, factor, format);
    return {
      name: points[i].label,
      figures: [...format.coordinates(points[i]), format.residual(radial[i]), format.residual(outOfPlane[i])],
      remark: remark?.note,
      mark: remark?.mark,
    };
  });
}

export function cylinderResiduals(
  fit: CylinderFit,
  points: readonly SurveyPoint[],
  format: Format,
  limit: number,
): Steps<Table> {
  const suspects = new Set(fit.suspects);
  return pointTable(
    points,
    fit.radial,
    suspects,
    limit,
    [...format.axisNames, 'Along axis', `Radial ${format.residualUnit}`],
    (i) => ({
      name: points[i].label,
      figures: [
        ...format.coordinates(points[i]),
        format.number(fit.station[i]),
        format.residual(fit.radial[i]),
      ],
      ...(suspects.has(i) && { remark: 'Suspect', mark: 'caution' }),
    }),
  );
}

export function* divisionTable(
  { points }: SetOut,
  note: string,
  format: Format,
  limit: number,
): Steps<Table> {
  return {
    title: 'Points to set out',
    note:
      points.length > limit
        ? `${note} The first ${limit} of ${grouped(points.length)}; the TXT file holds them all.`
        : note,
    nameHeading: 'ID',
    headings: format.axisNames,
    rows: yield* mapInSteps(points.slice(0, limit), (point) => ({
      name: point.label,
      figures: format.coordinates(point),
    })),
  };
}

export function* settlementTable({ stations }: Settlement, format: Format): Steps<Table> {
  return {
    title: 'Settlement by station',
    note: SETTLEMENT_NOTE,
    nameHeading: 'ID',
    headings: ['Bearing', `U ${format.residualUnit}`, `S ${format.residualUnit}`],
    rows: yield* mapInSteps(stations, ({ point, bearingDeg, u, s }) => ({
      name: point.label,
      figures: [format.bearing(bearingDeg), format.residual(u), s === null ? '' : format.residual(s)],
    })),
  };
}

export function* ringTable(project: Project, format: Format): Steps<Table> {
  const columns = ringColumns(project, format);
  const rows = yield* mapInSteps(evaluate(project).rings, (result): TableRow => {
    const { note, mark } = ringStatus(result, project);
    return {
      name: result.ring.name,
      figures: [
        String(countIncluded(result.points)),
        ...columns.map(({ cell }) => (result.ok ? cell(result) : '')),
      ],
      remark: note,
      mark,
    };
  });
  return {
    title: 'Rings',
    nameHeading: 'Ring',
    headings: ['Points', ...columns.map(({ name }) => name)],
    rows,
  };
}
