import { issuesWithParts } from '../formats/delimited/line-parts';
import type { PointsRead } from '../formats/reading/reading';
import type { AxisOrder } from '../project/axis-order';
import { convertOffsets, convertUnit, issueAfterConversion, pointInUnit } from '../project/convert';
import { changeSurvey, nextPointId, withoutPoints } from '../project/edit-points';
import { lastingIssues, uncorrected, type LineIssue } from '../project/line-issues';
import { matchPoints } from '../project/match-points';
import type { Project, SurveyPoint } from '../project/project';
import { converter, type LengthUnit } from '../project/units';
import { appended } from './point-edits';
import { earlierPoints, issuesApart, leftovers, repeatedIds, syncText } from './point-text';

export interface Import {
  readonly reading: PointsRead;
  /** The source, where it may go into the text area as it is, or came from there. */
  readonly text: string | null;
  readonly unit: LengthUnit;
  readonly axisOrder: AxisOrder;
  /** `reread` is the text area's own text, whose points keep what they had. */
  readonly mode: 'add' | 'replace' | 'reread';
}

/** In the project's unit, with ids and running numbers that go on from the project's. */
function pointsToAdd(project: Project, { reading, unit }: Import): SurveyPoint[] {
  const firstId = nextPointId(project);
  const numbered = new Set(reading.numbered);
  let lastNumber = [...project.survey.points, ...reading.points.filter((_, i) => !numbered.has(i))].reduce(
    (last, { label }) => (/^\d{1,9}$/.test(label) ? Math.max(last, Number(label)) : last),
    0,
  );
  return reading.points.map((point, i) => ({
    ...pointInUnit(point, unit, project.unit),
    id: firstId + i,
    ring: null,
    label: numbered.has(i) ? String(++lastNumber) : point.label,
  }));
}

/** Where the source is not in the text area, its issues are listed under its own line numbers. */
function withIssues(merged: Project, preferred: string | null, issues: readonly LineIssue[]): Project {
  return preferred !== null && merged.survey.text === preferred
    ? merged
    : changeSurvey(merged, { issues: [...lastingIssues(merged.survey.issues), ...issues] });
}

function withAdded(before: Project, incoming: Import, issues: readonly LineIssue[]): Project {
  const { reading, text, unit } = incoming;
  const held = before.survey;
  const added = pointsToAdd(before, incoming);
  const numbered = new Set(reading.numbered);
  const apart = issuesApart(before);
  const open = uncorrected(
    apart,
    added.filter((_, i) => !numbered.has(i)),
  );
  const joined = changeSurvey(before, {
    points: [...held.points, ...added],
    issues: held.issues.filter((issue) => open.includes(issue) || !apart.includes(issue)),
  });
  const preferred = text === null ? null : appended(held.text, text);
  const listed = new Set(issues.map(({ line }) => line));
  return withIssues(syncText(joined, preferred), preferred, [
    ...held.issues.filter(({ reason }) => reason === 'duplicateId'),
    ...issues.map((issue) => issueAfterConversion(issue, unit, before.unit)),
    ...repeatedIds(held.points, added).filter(({ line }) => !listed.has(line)),
  ]);
}

/** Points that replace bring their unit and order with them; points that are added take the project's. */
export function mergeImport(before: Project, incoming: Import): Project {
  const { reading, text, unit, axisOrder, mode } = incoming;
  const issues = issuesWithParts(reading, axisOrder);
  if (mode === 'add') return withAdded(before, incoming, issues);
  if (mode === 'replace') {
    const project = changeSurvey(
      { ...convertUnit(withoutPoints(before), unit), axisOrder },
      { points: reading.points },
    );
    return withIssues(syncText(project, text), text, issues);
  }
  const project = { ...convertUnit(before, unit), axisOrder };
  const earlier = earlierPoints(before).map((point) => convertOffsets(point, converter(before.unit, unit)));
  const { points } = matchPoints(earlier, reading.points, project, { sharesLines: true });
  const remarks = leftovers(text ?? '', { ...reading, question: null });
  const reread = changeSurvey(project, { points, issues: issuesApart(project) });
  return withIssues(syncText(reread, text, remarks), text, issues);
}
