import type { Format } from '../../presentation/format';
import { suspectsByIndex } from '../../presentation/verdict';
import { mapInSteps, type Steps } from '../../math/steps';
import { compareWithDesign, isOutsideTolerance } from '../../analysis/design-comparison';
import type { RingResult } from '../../analysis/evaluation';
import type { Project, SurveyPoint } from '../../project/project';
import { textCell } from '../writing/cells';
import type { Contents } from '../writing/scope';
import { ringTable } from '../../presentation/tables/tables';

// The mark at the start makes Excel read the file as UTF-8.
const asCsv = (lines: readonly string[]): string => `\uFEFF${lines.join('\r\n')}\r\n`;

export function* pointsCsv(project: Project, { rings, cylinder }: Contents, format: Format): Steps<string> {
  const hasDesign = rings.some(
    ({ ring }) => (ring.designRadius ?? project.design.radius ?? ring.designCenter) !== null,
  );
  const small = (value: number | undefined): string => (value === undefined ? '' : format.smallNumber(value));
  const row = (
    point: SurveyPoint,
    ring: string,
    radial: number | undefined,
    outOfPlane: number | undefined,
    status: string,
    fromDesign?: number,
  ): string =>
    `${textCell(point.label)},${format.coordinates(point).join(',')},${point.code === null ? '' : textCell(point.code)},${ring},${small(radial)},${small(outOfPlane)},${point.included ? status : 'excluded'}${hasDesign ? `,${small(fromDesign)}` : ''}`;
  const header = [
    'ID',
    ...format.axisNames.map((name) => `${name} (${format.unit})`),
    'Code',
    'Ring',
    `Radial residual (${format.residualUnit})`,
    `Plane residual (${format.residualUnit})`,
    'Status',
    ...(hasDesign ? [`From the design circle (${format.residualUnit})`] : []),
  ];
  const rowsOf = (result: RingResult): Steps<string[]> => {
    const name = textCell(result.ring.name);
    if (!result.ok)
      return mapInSteps(result.points, (point) => row(point, name, undefined, undefined, 'not fitted'));
    const { radial, outOfPlane } = result.fit.residuals;
    const fromDesign = compareWithDesign(result, project.design).radial;
    const suspects = suspectsByIndex(result.fit);
    return mapInSteps(result.points, (point, i) =>
      row(
        point,
        name,
        radial[i],
        outOfPlane[i],
        suspects.has(i)
          ? 'suspect'
          : isOutsideTolerance(result, project.design, i)
            ? 'outside tolerance'
            : 'used',
        fromDesign[i],
      ),
    );
  };
  const ringRows: string[][] = [];
  for (const result of rings) ringRows.push(yield* rowsOf(result));
  const suspects = new Set(cylinder?.fit.suspects);
  const cylinderRows =
    rings.length > 0
      ? []
      : yield* mapInSteps(project.points, (point, i) =>
          row(point, '', cylinder?.fit.radial[i], undefined, suspects.has(i) ? 'suspect' : 'used'),
        );
  return asCsv([header.join(','), ...ringRows.flat(), ...cylinderRows]);
}

export function* ringsCsv(project: Project, format: Format): Steps<string> {
  const { nameHeading, headings, rows } = yield* ringTable(project, format);
  const named = headings.map((heading) =>
    heading === 'Bearing' ? `Bearing ${format.angleUnit === '°' ? 'deg' : 'gon'}` : heading,
  );
  const bare = (figure: string): string => figure.replace(/^\+|°$| gon$/g, '');
  return asCsv([
    [nameHeading, ...named, 'Remark'].join(','),
    ...rows.map(({ name, figures, remark = '' }) =>
      [textCell(name), ...figures.map(bare), textCell(remark)].join(','),
    ),
  ]);
}
