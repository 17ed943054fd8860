import { readText } from '../formats/reading/read-points';
import type { Reading, ReadOptions } from '../formats/reading/reading';
import { convertOffsets, convertUnit } from '../project/convert';
import { changeSurvey } from '../project/edit-points';
import { matchPoints } from '../project/match-points';
import { memoize } from '../math/memoize';
import type { Project, SurveyPoint } from '../project/project';
import { converter, type LengthUnit } from '../project/units';
import { pointsToText, pointToLine } from '../formats/delimited/point-table';

const MAX_TEXT_LINES = 300;
export const MAX_TEXT_LENGTH = 60_000;
const LINE_END = /\r\n|\r|\n/;
const HEADERS = { xy: 'ID,X,Y,Z,Code', eastFirst: 'ID,E,N,H,Code', northFirst: 'ID,N,E,H,Code' };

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
  const earlierLines = new Set(before.survey.text?.split(LINE_END));
  const lines = text.split(LINE_END);
  const sharesLines = read.some(({ sourceLine }) => earlierLines.has(lines[sourceLine - 1]));
  const { points, unmatched } = matchPoints(earlier, read, project, { sharesLines });
  vanished.set(points, text.trim() === '' ? [] : unmatched.slice(0, MAX_TEXT_LINES));
  if (stated) unitBeforeText.set(points, unstated);
  if (!reading.ok) return changeSurvey(project, { text, points, issues: [] });
  const axisOrder =
    reading.axisOrder === 'xy' && project.axisOrder === 'eastFirst'
      ? 'eastFirst'
      : (reading.axisOrder ?? project.axisOrder);
  return changeSurvey({ ...project, axisOrder }, { text, points, issues: reading.issues });
}

const isSame = (a: SurveyPoint, b: SurveyPoint): boolean =>
  a.label === b.label &&
  a.x === b.x &&
  a.y === b.y &&
  a.z === b.z &&
  a.code === b.code &&
  a.ringColumn === b.ringColumn &&
  (a.radialOffset ?? b.radialOffset) === b.radialOffset &&
  (a.normalOffset ?? b.normalOffset) === b.normalOffset;

/** The project with this text, if the text reads as exactly its points and can be read no other way. */
function ifTextAgrees(project: Project, text: string): Project | null {
  const reading = fitsTextArea(text) ? readText(text, assumptionsOf(project)) : null;
  if (!reading?.ok || reading.question || (reading.unit ?? project.unit) !== project.unit) return null;
  if (reading.axisOrder && (reading.axisOrder === 'northFirst') !== (project.axisOrder === 'northFirst'))
    return null;
  const { points } = project.survey;
  if (
    reading.points.length !== points.length ||
    !reading.points.every((point, i) => isSame(point, points[i]))
  )
    return null;
  return changeSurvey(project, {
    text,
    issues: reading.issues,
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
    return line.trim() !== '' && (noneRead || unread.has(i + 1)) ? `# not read: ${line}` : [];
  });
}

/** Brings the text in line with the points: `preferred` if it says the same, else the points written out. */
export function syncText(
  project: Project,
  preferred: string | null = project.survey.text,
  remarks?: readonly string[],
): Project {
  const kept = preferred === null ? null : ifTextAgrees(project, preferred);
  if (kept) return kept;
  if (project.survey.points.length > MAX_TEXT_LINES) return changeSurvey(project, { text: null });
  const written = [
    pointsToText(project.survey.points, project.axisOrder),
    ...(remarks ?? leftovers(project.survey.text ?? '', readingOfText(project))),
  ]
    .filter(Boolean)
    .join('\n');
  const synced =
    ifTextAgrees(project, written) ?? ifTextAgrees(project, `${HEADERS[project.axisOrder]}\n${written}`);
  return synced ?? changeSurvey(project, { text: null });
}

function withLine({ survey: { text } }: Project, line: number, content: readonly string[]): string | null {
  const lines = text?.split(LINE_END);
  return lines ? [...lines.slice(0, line - 1), ...content, ...lines.slice(line)].join('\n') : null;
}

export const appended = (text: string | null, more: string): string | null =>
  text === null ? null : text.trim() === '' ? more : `${text.replace(/[\r\n]+$/, '')}\n${more}`;

/** An edit in the table: a changed point, or a new one if its id is not in the project. */
export function withPoint(project: Project, point: SurveyPoint): Project {
  const before = project.survey.points.find(({ id }) => id === point.id);
  const line = pointToLine(point, project.axisOrder);
  if (!before)
    return syncText(
      changeSurvey(project, { points: [...project.survey.points, point] }),
      appended(project.survey.text, line),
    );
  const points = project.survey.points.map((each) => (each === before ? point : each));
  return syncText(
    changeSurvey(project, { points }),
    isSame(before, point) ? project.survey.text : withLine(project, before.sourceLine, [line]),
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
