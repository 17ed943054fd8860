import type { PointsRead } from '../../readers/reading';
import { convertOrder, convertPoints, convertUnit } from '../../survey/convert-project';
import { clearPoints, nextPointId, removePoints } from '../../survey/edit-points';
import { MAX_POINTS, type LineIssue, type Project, type SurveyPoint } from '../../survey/project';
import { pointToLine } from '../../writers/point-table';
import { orderOf, readDraft, unitOf, type ImportDraft } from './import-draft';
import { fitsTextArea, linesOf, MAX_TEXT_LINES, splitLines, withLines, type Line } from './point-text';

export type ImportMode = 'add' | 'replace';

export interface Imported {
  readonly project: Project;
  /** The points that came in. */
  readonly ids: readonly number[];
  readonly leftOut: number;
}

const LISTED_DUPLICATES = 200;

const keyOf = ({ label, ringColumn }: SurveyPoint): string => `${ringColumn}\n${label}`;

/** The reader sees one file at a time, so IDs that the project has already are flagged here. */
function duplicateIssues(project: Project, added: readonly SurveyPoint[]): LineIssue[] {
  const taken = new Set(project.points.map(keyOf));
  const repeated = taken.size === 0 ? [] : added.filter((point) => taken.has(keyOf(point)));
  return repeated
    .slice(0, LISTED_DUPLICATES + 1)
    .map((point, index) =>
      index < LISTED_DUPLICATES
        ? { line: point.sourceLine, text: pointToLine(point, project.axisOrder), reason: 'duplicateId' }
        : { line: point.sourceLine, text: `${repeated.length - index}`, reason: 'moreIssues' },
    );
}

/** Null where there is too much to show as text. */
function incomingLines(project: Project, text: string, reading: PointsRead): Line[] | null {
  const { format, points, issues, leftOut } = reading;
  if (leftOut > 0) return null;
  // An instrument's records are not for editing by hand. They stay only where issues point at their lines.
  if (format !== 'delimited' && issues.length === 0) {
    if (points.length > MAX_TEXT_LINES) return null;
    return points.map((point) => ({ text: pointToLine(point, project.axisOrder), point }));
  }
  return format !== 'landXml' && fitsTextArea(text) ? linesOf(text, reading) : null;
}

function append(project: Project, draft: ImportDraft, thin: boolean): Imported {
  const reading =
    project.points.length === 0 && !thin
      ? draft.reading
      : readDraft(draft, {
          thin,
          maxPoints: MAX_POINTS - project.points.length,
          takenLabels: new Set(project.points.map(({ label }) => label)),
        });
  if (!reading.ok) return { project, ids: [], leftOut: 0 };

  const firstId = nextPointId(project);
  const ring = project.points.at(-1)?.ring ?? project.rings[0].key;
  const converted = convertPoints(reading.points, unitOf(draft), project.unit);
  const points =
    firstId === 0 && ring === converted[0]?.ring
      ? converted
      : converted.map((point) => ({ ...point, id: firstId + point.id, ring }));
  const outcome = { ids: points.map(({ id }) => id), leftOut: reading.leftOut };

  const added = project.text === null ? null : incomingLines(project, draft.text, { ...reading, points });
  const own = project.text?.trim() ? linesOf(project.text, project) : [];
  if (added && own.length + added.length <= Math.max(MAX_TEXT_LINES, splitLines(draft.text).length)) {
    return { ...outcome, project: withLines(project, [...own, ...added]) };
  }
  const issues = [...project.issues, ...reading.issues, ...duplicateIssues(project, points)];
  return { ...outcome, project: { ...project, text: null, points: [...project.points, ...points], issues } };
}

/** A project without points takes the file's order and unit; one with points has the file converted to its own. */
export function importPoints(project: Project, draft: ImportDraft, mode: ImportMode): Imported {
  if (mode === 'add' && project.points.length > 0) return append(project, draft, false);
  const keepsText = mode === 'add' && project.text !== null;
  const emptied = {
    ...clearPoints(project),
    ...(keepsText && { text: project.text, issues: project.issues }),
  };
  return append(convertOrder(convertUnit(emptied, unitOf(draft)), orderOf(draft)), draft, false);
}

/** Swaps the first points of a file that was too long for as many spread through it. */
export function thinImport(project: Project, draft: ImportDraft, ids: readonly number[]): Imported {
  const thinned = append(removePoints(project, ids), draft, true);
  const unread = project.issues.filter(({ reason }) => reason !== 'duplicateId');
  const repeated = thinned.project.issues
    .slice(project.issues.length)
    .filter(({ reason }) => reason === 'duplicateId');
  return { ...thinned, project: { ...thinned.project, issues: [...unread, ...repeated] } };
}
