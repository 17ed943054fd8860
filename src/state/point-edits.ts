import { pointToLine } from '../formats/delimited/point-table';
import { changeSurvey } from '../project/edit-points';
import { isCorrectedBy, isSameLine, type LineIssue } from '../project/line-issues';
import type { Project, SurveyPoint } from '../project/project';
import { commentLineOf, issuesApart, LINE_END, readsAs, syncText, withText } from './point-text';

function withLine({ survey: { text } }: Project, line: number, content: readonly string[]): string | null {
  const lines = text?.split(LINE_END);
  return lines ? [...lines.slice(0, line - 1), ...content, ...lines.slice(line)].join('\n') : null;
}

export const appended = (text: string | null, more: string): string | null =>
  text === null ? null : text.trim() === '' ? more : `${text.replace(/[\r\n]+$/, '')}\n${more}`;

/** Puts it in at a line of the text, or with 0 at the end. */
function withNewPoint(project: Project, point: SurveyPoint, line = 0): Project {
  const { text, points } = project.survey;
  const content = pointToLine(point, project.axisOrder);
  const displaced = text?.split(LINE_END)[line - 1];
  const place = line > 0 ? points.filter(({ sourceLine }) => sourceLine < line).length : points.length;
  return syncText(
    changeSurvey(project, { points: [...points.slice(0, place), point, ...points.slice(place)] }),
    displaced === undefined ? appended(text, content) : withLine(project, line, [content, displaced]),
  );
}

/** An edit in the table: a changed point, or a new one if its id is not in the project. */
export function withPoint(project: Project, point: SurveyPoint): Project {
  const before = project.survey.points.find(({ id }) => id === point.id);
  if (!before) return withNewPoint(project, point);
  const line = pointToLine(point, project.axisOrder);
  const points = project.survey.points.map((each) => (each === before ? point : each));
  return syncText(
    changeSurvey(project, { points }),
    readsAs(before, point) ? project.survey.text : withLine(project, before.sourceLine, [line]),
  );
}

export function withPointChange(project: Project, pointId: number, change: Partial<SurveyPoint>): Project {
  const point = project.survey.points.find(({ id }) => id === pointId);
  return point ? withPoint(project, { ...point, ...change }) : project;
}

export const withoutPoint = (project: Project, point: SurveyPoint): Project =>
  syncText(
    changeSurvey(project, { points: project.survey.points.filter(({ id }) => id !== point.id) }),
    withLine(project, point.sourceLine, []),
  );

/** Its place in the text area, as it was typed or as a comment; 0 if it has none. */
function lineOf(project: Project, issue: LineIssue): number {
  const isListedIn = (issues: readonly LineIssue[]): boolean =>
    issues.some((each) => isSameLine(each, issue));
  return isListedIn(project.survey.issues) && !isListedIn(issuesApart(project))
    ? issue.line
    : commentLineOf(issue, project.survey.text);
}

export function withoutLine(project: Project, issue: LineIssue): Project {
  const line = lineOf(project, issue);
  const text = line > 0 ? withLine(project, line, []) : null;
  return text === null
    ? changeSurvey(project, { issues: project.survey.issues.filter((each) => !isSameLine(each, issue)) })
    : withText(project, text);
}

/** A new row. It takes the place of the unread line that it corrects: the one given, or else the one with its ID. */
export function withAddedPoint(
  project: Project,
  point: SurveyPoint,
  corrected = project.survey.issues.find((issue) => isCorrectedBy(issue, point)),
): Project {
  return corrected
    ? withNewPoint(withoutLine(project, corrected), point, lineOf(project, corrected))
    : withNewPoint(project, point);
}
