import { AXIS_NAMES, UNIT_SYMBOLS } from '../../messages/format';
import { readText } from '../../readers/read-points';
import type { PointsRead, Reading } from '../../readers/reading';
import type { Project, SurveyPoint } from '../../survey/project';
import { pointsToText } from '../../writers/point-table';

// A project's text, read in the project's order and unit, always gives the project's points.

export const MAX_TEXT_LINES = 300;
const MAX_TEXT_LENGTH = 60_000;

export const splitLines = (text: string): string[] => text.split(/\r\n?|\n/);

export const fitsTextArea = (text: string): boolean =>
  text.length <= MAX_TEXT_LENGTH && splitLines(text.trimEnd()).length <= MAX_TEXT_LINES;

type Frame = Pick<Project, 'axisOrder' | 'unit'>;

let last: (Frame & { text: string; reading: Reading }) | null = null;

/** An edit and the screen after it ask for the same reading, so the last one is kept. */
export function readIn({ axisOrder, unit }: Frame, text: string): Reading {
  if (last?.text !== text || last.axisOrder !== axisOrder || last.unit !== unit) {
    last = { text, axisOrder, unit, reading: readText(text, { assumedOrder: axisOrder, assumedUnit: unit }) };
  }
  return last.reading;
}

export const readingOf = (project: Project): Reading | null =>
  project.text === null ? null : readIn(project, project.text);

/** The text is refused or can be read two ways, so nothing may be computed from it or written over it. */
export function isUnsettled(project: Project): boolean {
  const reading = readingOf(project);
  return reading !== null && (!reading.ok || reading.question !== null);
}

export interface Line {
  readonly text: string;
  readonly point?: SurveyPoint;
  /** Listed as an issue, where any other line without a point is a comment, a heading or blank. */
  readonly isUnread?: boolean;
  /** Its ID was just typed, and must not give way to a running number. */
  readonly isRenamed?: boolean;
}

export function linesOf(text: string, { points, issues }: Pick<Project, 'points' | 'issues'>): Line[] {
  const pointAt = new Map(points.map((point) => [point.sourceLine, point]));
  if (pointAt.size < points.length) return points.map((point) => ({ text: '', point }));
  const withIssue = new Set(issues.map(({ line }) => line));
  const firstUnlisted = issues.find(({ reason }) => reason === 'moreIssues')?.line ?? Infinity;
  const lines = splitLines(text).map((line, index) => {
    const point = pointAt.get(index + 1);
    return { text: line, point, isUnread: !point && (withIssue.has(index + 1) || index >= firstUnlisted) };
  });
  return lines.at(-1)?.text === '' ? lines.slice(0, -1) : lines;
}

const RUNNING_NUMBER = /^[1-9]\d*$/;

function agrees(read: SurveyPoint, { point, isRenamed }: Line): boolean {
  if (!point) return false;
  const isRenumbered = !isRenamed && RUNNING_NUMBER.test(point.label) && RUNNING_NUMBER.test(read.label);
  return (
    (read.label === point.label || isRenumbered) &&
    (['x', 'y', 'z', 'code', 'ringColumn'] as const).every((key) => read[key] === point[key])
  );
}

function readBack(frame: Frame, text: string, lines: readonly Line[]): PointsRead | null {
  const reading = readIn(frame, text);
  const isFaithful =
    reading.ok &&
    reading.question === null &&
    (reading.unit ?? frame.unit) === frame.unit &&
    (reading.axisOrder ?? frame.axisOrder) === frame.axisOrder &&
    reading.points.length === lines.filter(({ point }) => point).length &&
    reading.points.every((point) => agrees(point, lines[point.sourceLine - 1]));
  return isFaithful ? reading : null;
}

const isRemark = ({ text }: Line): boolean => /^\s*(#|$)/.test(text);
const asComment = (line: Line, prefix: string): Line =>
  isRemark(line) ? line : { text: `# ${prefix}: ${line.text}` };

/** The same lines in ever plainer forms. Lines that would change how the points read become comments. */
function* formsOf(lines: readonly Line[], { axisOrder, unit }: Frame): Generator<readonly Line[]> {
  yield lines;

  const points = lines.flatMap(({ point }) => point ?? []);
  const written = points.length > 0 ? splitLines(pointsToText(points, axisOrder)) : [];
  const ownHeader = written.splice(0, written.length - points.length);
  let next = 0;
  const plain = lines.map((line) =>
    line.point ? { ...line, text: written[next++] } : line.isUnread ? line : asComment(line, 'was'),
  );
  const silenced = plain.map((line) => (line.isUnread ? asComment(line, 'not read') : line));

  const axes = AXIS_NAMES[axisOrder];
  const [header = `ID,${axes},Code`] = ownHeader;
  const withUnits = [header.replace(`${axes}`, `${axes.map((axis) => `${axis} (${UNIT_SYMBOLS[unit]})`)}`)];
  const headed = (body: readonly Line[], heading: readonly string[]): Line[] => {
    const first = Math.max(
      0,
      body.findIndex((line) => !isRemark(line)),
    );
    return [...body.slice(0, first), ...heading.map((text) => ({ text })), ...body.slice(first)];
  };
  for (const body of [plain, silenced]) {
    yield headed(body, ownHeader);
    yield headed(body, withUnits);
  }
  // Above the first point, a comment can still name columns or a unit.
  const firstPoint = silenced.findIndex(({ point }) => point);
  yield headed([...silenced.slice(firstPoint), ...silenced.slice(0, firstPoint)], withUnits);
  yield silenced.map((line) => (line.point ? line : { text: line.text.replace(/^\s*#/, '# note:') }));
}

/**
 * Makes the lines the project's text, and their points its points. Each form is read back before it
 * is taken, so that the text cannot come to say something else than the table.
 */
export function withLines(project: Project, lines: readonly Line[]): Project {
  for (const form of formsOf(lines, project)) {
    const text = form.map((line) => `${line.text}\n`).join('');
    const reading = readBack(project, text, form);
    if (!reading) continue;
    const points = reading.points.map(({ label, sourceLine }) => {
      const point = form[sourceLine - 1].point as SurveyPoint;
      return point.label === label && point.sourceLine === sourceLine
        ? point
        : { ...point, label, sourceLine };
    });
    return { ...project, text, points, issues: reading.issues };
  }
  return { ...project, text: null, points: lines.flatMap(({ point }) => point ?? []) };
}

/** Brings the text into line with points that an edit has converted. */
export const withTextRewritten = (project: Project): Project =>
  project.text === null ? project : withLines(project, linesOf(project.text, project));
