import { splitFields, type Separator } from '../../readers/delimited/fields';
import { toLayout } from '../../readers/delimited/layout';
import { changePoints, nextPointId, removePoints } from '../../survey/edit-points';
import type { Project, SurveyPoint } from '../../survey/project';
import { pointToLine } from '../../writers/point-table';
import { linesOf, readingOf, withLines } from './point-text';

export type RowValues = Pick<SurveyPoint, 'label' | 'x' | 'y' | 'z' | 'code'>;

const SEPARATORS: readonly Separator[] = ['\t', ';', '|', ', ', ','];
const KEYS = ['label', 'x', 'y', 'z', 'code'] as const;

/**
 * The point written as `model` writes `modelPoint`, so that an edit leaves the user's own layout, and
 * any column that is not read, as it was. It is only a first try: `withLines` reads it back.
 */
function lineLike(project: Project, model: string, modelPoint: SurveyPoint, point: SurveyPoint): string {
  const reading = readingOf(project);
  const table = reading?.ok ? reading.table : null;
  const plainLine = pointToLine(point, project.axisOrder);
  if (!table || /["']/.test(model + plainLine.split(',', 1)[0])) return plainLine;

  const layout = toLayout(table.columns, project.axisOrder);
  const separator = SEPARATORS.find((each) => model.split(each).length >= 3) ?? ' ';
  const fields = [...splitFields(model, separator).fields];
  const isSamePoint = point.id === modelPoint.id;
  const changed = KEYS.filter((key) => !isSamePoint || point[key] !== modelPoint[key]);
  const hasPlace = changed.every((key) => layout[key] >= 0 || point[key] === null);
  const isAsLaidOut = Number(fields[layout.x]?.replace(',', '.')) === modelPoint.x;
  if (!hasPlace || !isAsLaidOut) return plainLine;

  const mark = !separator.includes(',') && /\d,\d/.test(model) ? ',' : '.';
  const cells = isSamePoint ? fields : fields.map(() => '');
  for (const key of changed.filter((each) => layout[each] >= 0)) {
    const value = point[key];
    if (key === 'code' && separator === ' ') cells.length = layout.code;
    cells[layout[key]] = typeof value === 'number' ? `${value}`.replace('.', mark) : (value ?? '');
  }
  return cells.join(separator).trimEnd();
}

const withoutDuplicateIssue = (project: Project, { sourceLine }: SurveyPoint): Project => ({
  ...project,
  issues: project.issues.filter(({ line, reason }) => reason !== 'duplicateId' || line !== sourceLine),
});

export function editRow(project: Project, id: number, values: RowValues): Project {
  const before = project.points.find((point) => point.id === id);
  if (!before) return project;
  const isRenamed = values.label !== before.label;
  if (project.text === null) {
    return changePoints(isRenamed ? withoutDuplicateIssue(project, before) : project, [id], values);
  }
  const point = { ...before, ...values };
  return withLines(
    project,
    linesOf(project.text, project).map((line) =>
      line.point === before ? { text: lineLike(project, line.text, before, point), point, isRenamed } : line,
    ),
  );
}

export function addRow(project: Project, values: RowValues): Project {
  const above = project.points.at(-1);
  const point: SurveyPoint = {
    ...values,
    id: nextPointId(project),
    included: true,
    ring: above?.ring ?? project.rings[0].key,
    ringColumn: above?.ringColumn ?? null,
    radialOffset: null,
    normalOffset: null,
    sourceLine: 0,
  };
  if (project.text === null) return { ...project, points: [...project.points, point] };
  const lines = linesOf(project.text, project);
  const text = above
    ? lineLike(project, lines[above.sourceLine - 1]?.text ?? '', above, point)
    : pointToLine(point, project.axisOrder);
  return withLines(project, [...lines, { text, point, isRenamed: true }]);
}

export function deleteRow(project: Project, id: number): Project {
  const gone = project.points.find((point) => point.id === id);
  if (!gone) return project;
  const rest = removePoints(project, [id]);
  if (project.text === null) return withoutDuplicateIssue(rest, gone);
  return withLines(
    rest,
    linesOf(project.text, project).filter(({ point }) => point !== gone),
  );
}
