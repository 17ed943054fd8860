import type { CylinderFit } from '../geometry/fit-cylinder';
import { SETTLEMENT_NOTE } from '../messages/form-facts';
import { countOf, grouped, type Format } from '../messages/format';
import { ringColumns, ringStatus } from '../messages/structure-facts';
import { remarkOn, suspectsByIndex } from '../messages/verdict';
import { countIncluded } from '../survey/edit-points';
import { evaluate } from '../survey/evaluate';
import type { FittedRing, SetOut } from '../survey/evaluation';
import type { Design, Project, SurveyPoint } from '../survey/project';
import type { Settlement } from '../survey/ring-form';
import { worstFirst, type Leading } from '../survey/worst-first';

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
function pointTable(
  points: readonly SurveyPoint[],
  radial: Float64Array,
  leading: Leading,
  limit: number,
  headings: string[],
  rowOf: (index: number) => TableRow,
): Table {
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
    rows: [...included.map(rowOf), ...excluded.map((index) => ({ ...rowOf(index), ...EXCLUDED }))],
  };
}

export function residualTable(
  result: FittedRing,
  design: Design,
  factor: number,
  format: Format,
  limit: number,
): Table {
  const { points, fit } = result;
  const { radial, outOfPlane } = fit.residuals;
  const headings = [...format.axisNames, `Radial ${format.residualUnit}`, `Off plane ${format.residualUnit}`];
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
): Table {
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

export const divisionTable = ({ points }: SetOut, note: string, format: Format, limit: number): Table => ({
  title: 'Points to set out',
  note:
    points.length > limit
      ? `${note} The first ${limit} of ${grouped(points.length)}; the TXT file holds them all.`
      : note,
  nameHeading: 'ID',
  headings: format.axisNames,
  rows: points.slice(0, limit).map((point) => ({ name: point.label, figures: format.coordinates(point) })),
});

export const settlementTable = ({ stations }: Settlement, format: Format): Table => ({
  title: 'Settlement by station',
  note: SETTLEMENT_NOTE,
  nameHeading: 'ID',
  headings: ['Bearing', `U ${format.residualUnit}`, `S ${format.residualUnit}`],
  rows: stations.map(({ point, bearingDeg, u, s }) => ({
    name: point.label,
    figures: [format.bearing(bearingDeg), format.residual(u), s === null ? '' : format.residual(s)],
  })),
});

export function ringTable(project: Project, format: Format): Table {
  const columns = ringColumns(project, format);
  const rows = evaluate(project).rings.map((result): TableRow => {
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
