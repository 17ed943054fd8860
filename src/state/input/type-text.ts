import { readText } from '../../readers/read-points';
import { convertPoints, convertUnit, reinterpretOrder } from '../../survey/convert-project';
import { clearPoints, nextPointId } from '../../survey/edit-points';
import { carryOver, followPoints, untouchedLines, type KnownPoint } from '../../survey/follow-points';
import type { Project } from '../../survey/project';
import { fitsTextArea, MAX_TEXT_LINES, readIn, readingOf, splitLines } from './point-text';

export interface Typed {
  readonly project: Project;
  /** Points whose lines are half typed or cut. Pass them to the next edit, and they come back as they were. */
  readonly waiting: readonly KnownPoint[];
}

function knownPoints(project: Project): KnownPoint[] {
  const reading = readingOf(project);
  const read = reading?.ok ? reading.points : [];
  return project.points.map((point, index) => ({
    point,
    asRead: read[index] ?? point,
    line: point.sourceLine,
  }));
}

/** The project after an edit in the text area. A header's order and unit become the project's. */
export function typeText({ project: before, waiting }: Typed, text: string): Typed {
  const knownBefore = [...knownPoints(before), ...waiting];
  const reading = readIn(before, text);
  const { points: read = [], issues = [], unit = null, axisOrder = null } = reading.ok ? reading : {};
  const framed = reinterpretOrder(convertUnit(before, unit ?? before.unit), axisOrder ?? before.axisOrder);
  const known = knownBefore.map((each) => ({
    ...each,
    point: convertPoints([each.point], before.unit, framed.unit)[0],
  }));

  const followed = followPoints(known, read, splitLines(before.text ?? ''), splitLines(text));
  const isOtherSurvey = read.length > 0 && known.length > 0 && !followed.matches.some(Boolean);
  const project = isOtherSurvey ? clearPoints(framed) : framed;

  const ringKeys = new Set(project.rings.map(({ key }) => key));
  let nextId = known.reduce((next, { point }) => Math.max(next, point.id + 1), nextPointId(framed));
  let ring = project.rings[0].key;
  const points = read.map((point, index) => {
    const match = followed.matches[index];
    if (match && ringKeys.has(match.point.ring)) ring = match.point.ring;
    // A new point joins the ring of the one above it.
    return match ? { ...carryOver(match, point), ring } : { ...point, id: nextId++, ring };
  });
  return {
    project: { ...project, text, points, issues },
    waiting: followed.waiting.slice(0, MAX_TEXT_LINES),
  };
}

/** What stands in `after` in place of what was selected in `before`, and what is left around it. */
function insertion(before: string, after: string): { inserted: string; kept: string } {
  const lines = splitLines(after);
  const [head, tail] = untouchedLines(splitLines(before), lines);
  const inserted = lines.splice(head, lines.length - head - tail);
  return { inserted: inserted.join('\n'), kept: lines.join('\n') };
}

/**
 * Text pasted into the text area that must come in as a file would: too much to show, an instrument's
 * format, or a table whose own order or unit must not spread to the lines around it. Null for any other edit.
 */
export function pastedFile(project: Project, text: string): { text: string; isAlone: boolean } | null {
  const { inserted, kept } = insertion(project.text ?? '', text);
  const isAlone = kept.trim() === '';
  const file = { text: isAlone ? text : inserted, isAlone };
  if (!fitsTextArea(inserted)) return file;
  if (splitLines(inserted.trim()).length < 2 && !inserted.includes('</')) return null;
  if (!fitsTextArea(text) && splitLines(text).length > splitLines(project.text ?? '').length + 1) return file;

  const reading = readText(inserted, { assumedUnit: project.unit });
  if (!reading.ok || reading.points.length === 0) return null;
  const hasOwnFrame =
    (reading.unit ?? project.unit) !== project.unit ||
    (reading.axisOrder ?? project.axisOrder) !== project.axisOrder;
  return reading.format !== 'delimited' || (hasOwnFrame && !isAlone) ? file : null;
}
