import { issuesWithParts } from '../formats/delimited/line-parts';
import { pointsToText } from '../formats/delimited/point-table';
import { clip, labelKey, LISTED_ISSUES } from '../formats/reading/point-collector';
import { readText } from '../formats/reading/read-points';
import type { Reading, ReadOptions } from '../formats/reading/reading';
import { memoize } from '../math/memoize';
import { AXIS_NAMES } from '../presentation/format';
import { swapsPlan } from '../project/axis-order';
import { convertOffsets, convertUnit } from '../project/convert';
import { changeSurvey, idsOf } from '../project/edit-points';
import { isSameLine, lastingIssues, uncorrected, type LineIssue } from '../project/line-issues';
import { matchPoints } from '../project/match-points';
import type { Project, SurveyPoint } from '../project/project';
import { converter, type LengthUnit } from '../project/units';

const MAX_TEXT_LINES = 300;
export const MAX_TEXT_LENGTH = 60_000;
export const LINE_END = /\r\n|\r|\n/;
const NOT_READ = '# not read: ';

export const fitsTextArea = (text: string): boolean =>
  text.length <= MAX_TEXT_LENGTH && text.split(LINE_END).length <= MAX_TEXT_LINES;

export const assumptionsOf = ({ axisOrder, unit }: Project): ReadOptions => ({
  assumedOrder: axisOrder,
  assumedUnit: unit,
});

/** How the text area reads now; null where it has given way to a summary. */
export const readingOfText = memoize((project: Project): Reading | null =>
  project.survey.text === null ? null : readText(project.survey.text, assumptionsOf(project)),
);

/** The unread lines that a new reading of the text area would not find: a file's, and those made comments. */
export function issuesApart(project: Project): LineIssue[] {
  const { issues } = project.survey;
  const reading = issues.length > 0 ? readingOfText(project) : null;
  const inText = reading?.ok ? reading.issues : [];
  return lastingIssues(issues.filter((issue) => !inText.some((each) => isSameLine(each, issue))));
}

const commentIn = (lines: readonly string[], { text }: LineIssue): number =>
  1 +
  lines.findIndex((line) => line.startsWith(NOT_READ) && clip(line.slice(NOT_READ.length).trim()) === text);

/** Where the text holds an unread line as a comment; 0 if it does not. */
export const commentLineOf = (issue: LineIssue, text: string | null): number =>
  commentIn(text?.split(LINE_END) ?? [], issue);

// A line that is half typed is no point for a moment; its toggle must be there when it is whole again.
const vanished = new WeakMap<readonly SurveyPoint[], readonly SurveyPoint[]>();

/** The points that a new reading of the text may stand for. Offsets that the text held are its to change. */
export function earlierPoints(project: Project): SurveyPoint[] {
  const reading = readingOfText(project);
  const held = reading?.ok && reading.points.length === project.survey.points.length ? reading.points : [];
  const own = project.survey.points.map((point, i) => ({
    ...point,
    radialOffset: held[i]?.radialOffset === point.radialOffset ? null : point.radialOffset,
    normalOffset: held[i]?.normalOffset === point.normalOffset ? null : point.normalOffset,
  }));
  return [...own, ...(vanished.get(project.survey.points) ?? [])];
}

// On the way to "inlet", a comment says "in" for one keystroke; the unit must come back with the next.
const unitBeforeText = new WeakMap<readonly SurveyPoint[], LengthUnit>();

/** An edit in the text area: the table follows, unless the text reads two ways. A header sets the order and the unit. */
export function withText(before: Project, text: string): Project {
  const reading = readText(text, assumptionsOf(before));
  const stated = reading.ok ? reading.unit : null;
  const unstated = unitBeforeText.get(before.survey.points) ?? before.unit;
  const isOneMoreLetter = text.length === (before.survey.text?.length ?? 0) + 1;
  const project = convertUnit(before, stated ?? (isOneMoreLetter ? unstated : before.unit));
  const convert = converter(before.unit, project.unit);
  const earlier = earlierPoints(before).map((point) => convertOffsets(point, convert));
  const read = reading.ok && !reading.question ? reading.points : [];
  const earlierLines = before.survey.text?.split(LINE_END) ?? [];
  const lines = text.split(LINE_END);
  const sharesLines = read.some(({ sourceLine }) => earlierLines.includes(lines[sourceLine - 1]));
  const { points, unmatched } = matchPoints(earlier, read, project, { sharesLines });
  vanished.set(points, text.trim() === '' ? [] : unmatched.slice(0, MAX_TEXT_LINES));
  if (stated) unitBeforeText.set(points, unstated);
  // Whoever edits or deletes the comment that an unread line became has taken that line in hand.
  const apart = issuesApart(project).filter(
    (issue) => commentIn(lines, issue) || !commentIn(earlierLines, issue),
  );
  if (!reading.ok) return changeSurvey(project, { text, points, issues: apart });
  const known = new Set(idsOf(earlier));
  const typedIn = points.filter(({ id }, i) => !known.has(id) && !reading.numbered.includes(i));
  const axisOrder =
    reading.axisOrder === 'xy' && project.axisOrder === 'eastFirst'
      ? 'eastFirst'
      : (reading.axisOrder ?? project.axisOrder);
  const issues = [...uncorrected(apart, typedIn), ...issuesWithParts(reading, axisOrder)];
  return changeSurvey({ ...project, axisOrder }, { text, points, issues });
}

export const readsAs = (a: SurveyPoint, b: SurveyPoint): boolean =>
  a.label === b.label &&
  a.x === b.x &&
  a.y === b.y &&
  a.z === b.z &&
  a.code === b.code &&
  a.ringColumn === b.ringColumn &&
  (a.radialOffset ?? b.radialOffset) === b.radialOffset &&
  (a.normalOffset ?? b.normalOffset) === b.normalOffset;

/** The project with this text, if the text reads as exactly its points and can be read no other way. */
function ifTextAgrees(project: Project, text: string, apart: readonly LineIssue[]): Project | null {
  const reading = fitsTextArea(text) ? readText(text, assumptionsOf(project)) : null;
  if (!reading?.ok || reading.question || (reading.unit ?? project.unit) !== project.unit) return null;
  if (reading.axisOrder && swapsPlan(project.axisOrder, reading.axisOrder)) return null;
  const { points } = project.survey;
  if (
    reading.points.length !== points.length ||
    !reading.points.every((point, i) => readsAs(point, points[i]))
  )
    return null;
  return changeSurvey(project, {
    text,
    issues: [...apart, ...issuesWithParts(reading, project.axisOrder)],
    points: points.map((point, i) => ({ ...point, sourceLine: reading.points[i].sourceLine })),
  });
}

/** Comments and unread lines go under a text that is written anew, as comments, so that nothing typed is lost. */
export function leftovers(text: string, reading: Reading | null): string[] {
  const unread = new Set(
    reading?.ok
      ? reading.issues.filter(({ reason }) => reason !== 'duplicateId').map(({ line }) => line)
      : [],
  );
  const noneRead = !reading?.ok || reading.question !== null;
  return text.split(LINE_END).flatMap((line, i) => {
    if (line.trimStart().startsWith('#')) return line;
    return line.trim() !== '' && (noneRead || unread.has(i + 1)) ? NOT_READ + line : [];
  });
}

/** The added points whose ID a point before them has. */
export function repeatedIds(held: readonly SurveyPoint[], added: readonly SurveyPoint[]): LineIssue[] {
  const taken = new Set(held.map(({ label, ringColumn }) => labelKey(label, ringColumn)));
  function isRepeated({ label, ringColumn }: SurveyPoint): boolean {
    const countBefore = taken.size;
    return taken.add(labelKey(label, ringColumn)).size === countBefore;
  }
  return added
    .filter(isRepeated)
    .slice(0, LISTED_ISSUES)
    .map(({ sourceLine, label }) => ({ line: sourceLine, text: label, reason: 'duplicateId' }));
}

function withoutText(project: Project): Project {
  const { issues, points } = project.survey;
  return changeSurvey(project, {
    text: null,
    issues: [...lastingIssues(issues), ...repeatedIds([], points)],
  });
}

/** Brings the text in line with the points: `preferred` if it says the same, else the points written out. */
export function syncText(
  project: Project,
  preferred: string | null = project.survey.text,
  remarks?: readonly string[],
): Project {
  const kept = preferred === null ? null : ifTextAgrees(project, preferred, issuesApart(project));
  if (kept) return kept;
  if (project.survey.points.length > MAX_TEXT_LINES) return withoutText(project);
  const written = [
    pointsToText(project.survey.points, project.axisOrder),
    ...(remarks ?? leftovers(project.survey.text ?? '', readingOfText(project))),
  ]
    .filter(Boolean)
    .join('\n');
  const unread = lastingIssues(project.survey.issues);
  return (
    ifTextAgrees(project, written, unread) ??
    ifTextAgrees(project, `ID,${AXIS_NAMES[project.axisOrder].join()},Code\n${written}`, unread) ??
    withoutText(project)
  );
}
