import { changeSurvey } from '../project/edit-points';
import { isCorrectedBy, isSameLine } from '../project/line-issues';
import type { LineIssue, Project, SurveyPoint } from '../project/project';
import { commentLineOf, issuesApart, withLine, withNewPoint, withText } from './point-text';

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
