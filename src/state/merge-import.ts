import { labelKey, LISTED_ISSUES } from '../formats/reading/point-collector';
import type { PointsRead } from '../formats/reading/reading';
import type { AxisOrder } from '../project/axis-order';
import { convertOffsets, convertPoint, convertUnit } from '../project/convert';
import { changeSurvey, nextPointId, withoutPoints } from '../project/edit-points';
import { matchPoints } from '../project/match-points';
import type { LineIssue, Project, SurveyPoint } from '../project/project';
import { converter, type LengthUnit } from '../project/units';
import { appended, earlierPoints, leftovers, syncText } from './point-text';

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
  const convert = converter(unit, project.unit);
  const firstId = nextPointId(project);
  const numbered = new Set(reading.numbered);
  let lastNumber = [...project.survey.points, ...reading.points.filter((_, i) => !numbered.has(i))].reduce(
    (last, { label }) => (/^\d{1,9}$/.test(label) ? Math.max(last, Number(label)) : last),
    0,
  );
  return reading.points.map((point, i) => ({
    ...(unit === project.unit ? point : convertPoint(point, convert)),
    id: firstId + i,
    ring: null,
    label: numbered.has(i) ? String(++lastNumber) : point.label,
  }));
}

function repeatedIds(held: readonly SurveyPoint[], added: readonly SurveyPoint[]): LineIssue[] {
  const taken = new Set(held.map(({ label, ringColumn }) => labelKey(label, ringColumn)));
  return added
    .filter(({ label, ringColumn }) => taken.has(labelKey(label, ringColumn)))
    .slice(0, LISTED_ISSUES)
    .map(({ sourceLine, label }) => ({ line: sourceLine, text: label, reason: 'duplicateId' }));
}

/** Where the source is not in the text area, its unread lines are listed under their own line numbers. */
function withIssues(merged: Project, preferred: string | null, issues: readonly LineIssue[]): Project {
  return preferred !== null && merged.survey.text === preferred ? merged : changeSurvey(merged, { issues });
}

/** Points that replace bring their unit and order with them; points that are added take the project's. */
export function mergeImport(before: Project, incoming: Import): Project {
  const { reading, text, unit, axisOrder, mode } = incoming;
  if (mode === 'add') {
    const added = pointsToAdd(before, incoming);
    const preferred = text === null ? null : appended(before.survey.text, text);
    const merged = syncText(changeSurvey(before, { points: [...before.survey.points, ...added] }), preferred);
    const earlierIssues = merged.survey.text === null ? before.survey.issues : [];
    return withIssues(merged, preferred, [
      ...earlierIssues,
      ...reading.issues,
      ...repeatedIds(before.survey.points, added),
    ]);
  }
  if (mode === 'replace') {
    const project = changeSurvey(
      { ...convertUnit(withoutPoints(before), unit), axisOrder },
      { points: reading.points },
    );
    return withIssues(syncText(project, text), text, reading.issues);
  }
  const project = { ...convertUnit(before, unit), axisOrder };
  const earlier = earlierPoints(before).map((point) => convertOffsets(point, converter(before.unit, unit)));
  const { points } = matchPoints(earlier, reading.points, project, { sharesLines: true });
  const remarks = leftovers(text ?? '', { ...reading, question: null });
  return withIssues(syncText(changeSurvey(project, { points }), text, remarks), text, reading.issues);
}
