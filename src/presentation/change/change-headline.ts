import { ONE_IN_20 } from '../../analysis/change/estimate';
import type { RingChange } from '../../analysis/change/ring-change';
import type { SubjectChange } from '../../analysis/change/subject-change';
import { hasMoved, otherChanges, verdictOf } from '../../analysis/change/verdict';
import type { RingResult } from '../../analysis/evaluation';
import type { Subject } from '../../analysis/subject';
import { keepLatest } from '../../math/memoize';
import { bearingOf, UP } from '../../math/vector';
import { KINDS } from '../../project/kinds';
import { noteOf, present, sentences, type Fact, type Headline, type Statement } from '../facts';
import { countOf, grouped, namesOf, type Format } from '../format';
import { dialOf } from '../plots/dial';
import { objectName, ringTitle, shortName, siteNoun } from '../titles';
import { surveyName } from '../words/change';
import { doubtsOf, gridStatement } from './change-doubts';
import { ringChangeFacts, shiftParts } from './change-facts';
import { memberRows } from './change-table';

function wayOf(ring: RingChange, format: Format): string {
  if (!ring.shift) return '';
  if (!dialOf(ring.now, format).isSteep)
    return `${format.small(ring.shift.size)} towards ${format.bearing(bearingOf(ring.shift.vector))}`;
  const [{ size: right }, { size: up }] = shiftParts(ring, format);
  return `${format.small(Math.abs(up))} ${up < 0 ? 'down' : 'up'} and ${format.small(Math.abs(right))} ${right < 0 ? 'left' : 'right'}`;
}

/** Said where the shots lie too far along the axis for that to be scatter, and it was not taken as movement. */
function shotElsewhere({ now, axis, further }: RingChange, format: Format): string | false {
  if (Math.abs(further) <= 10 * Math.max(now.fit.rmse, now.fit.resolution)) return false;
  const lie = `These shots lie ${format.length(Math.abs(further))}`;
  if (axis !== UP) return `${lie} further along the axis than the earlier ones, which is allowed for.`;
  const [where, gone] = further > 0 ? ['higher', 'risen'] : ['lower', 'sunk'];
  return `${lie} ${where} than the earlier ones. If both surveys follow the same edge or marks, it has ${gone} that far.`;
}

/** The objects of a site, or the rings of an object, that earn the verdict. */
function affected(
  subject: Subject,
  { objects, rings, verdict }: SubjectChange,
): { names: string[]; of: string } {
  const { object, project } = subject;
  const names = object
    ? rings
        .filter((ring) => verdictOf({ rings: [ring], lean: null }, rings.length) === verdict)
        .map(({ now }) => shortName(now, subject) || ringTitle(now, subject))
    : objects.filter((each) => verdictOf(each, rings.length) === verdict).map(({ now }) => objectName(now));
  const count = object ? rings.length : objects.filter((each) => each.rings.length > 0).length;
  return { names, of: countOf(count, object ? KINDS[object.object.kind].words.ring : siteNoun(project)) };
}

/** It is only good news where everything could be compared. */
function unchanged(subject: Subject, change: SubjectChange, telling: RingChange, format: Format): Statement {
  const { grid, rings } = change;
  const left = memberRows(subject, change).flatMap((row) => (row.telling ? [] : row.name));
  // A ring may be no circle any more just because it has moved.
  const sound = new Set<RingResult>(subject.objects.flatMap((each) => each.sound));
  const broken = subject.ring
    ? []
    : subject.objects.flatMap(({ counted }) => counted.filter((ring) => !sound.has(ring)));
  const notCompared = sentences(
    left.length > 0 && `Not compared, for want of a match: ${namesOf(left)}.`,
    broken.length > 0 &&
      telling.now.fit.shape === 'circle' &&
      `Not compared, for want of a sound fit: ${namesOf(broken.map((ring) => ringTitle(ring, subject)))}.`,
  );
  if (grid !== 'same')
    return {
      tone: 'info',
      title: 'No change in size or shape that these surveys can show',
      detail: notCompared,
    };
  const limits = rings.map(({ shift }) => shift?.unseenAt(ONE_IN_20 / rings.length) ?? 0);
  const [least, most] = [Math.min(...limits), Math.max(...limits)].map(format.small);
  const lacksHeights = rings.every(({ settlement, face }) => !settlement && !face);
  const elsewhere = lacksHeights && (telling.axis === UP || !!subject.ring) && shotElsewhere(telling, format);
  return {
    tone: notCompared || (elsewhere && telling.axis === UP) ? 'info' : 'good',
    title: 'No change that these surveys can show',
    detail: sentences(
      least === most
        ? `A shift of about ${most} or less can go unseen.`
        : `A shift of about ${least} can go unseen, and ${most} where the shots are weakest.`,
      hasMoved(telling) &&
        'The largest is past its own interval, but among so many, noise alone can do that.',
      elsewhere ||
        (lacksHeights && telling.axis === UP && 'Shots on a wall do not show whether it has sunk.'),
      notCompared,
    ),
  };
}

function verdictStatement(subject: Subject, change: SubjectChange, format: Format): Statement {
  const { verdict, telling, objects, rings, grid } = change;
  const caution = (title: string, ...detail: (string | false | undefined)[]): Statement => ({
    tone: 'caution',
    title,
    detail: sentences(...detail),
  });
  if (!telling)
    return {
      ...caution('Nothing to compare', 'Nothing in the earlier survey matches by name or by position.'),
      advice: 'In the app you can choose a match.',
    };
  if (verdict === 'none') return unchanged(subject, change, telling, format);
  const { names, of } = affected(subject, change);
  const which = !subject.ring && names.length > 0 && `${grouped(names.length)} of ${of}: ${namesOf(names)}.`;
  const others = [...new Set(objects.flatMap((each) => otherChanges(each, rings.length)))]
    .filter((name) => name !== 'seenSide')
    .map((name) => (name !== 'alongAxis' ? name : telling.axis === UP ? 'heights' : 'place along the axis'))
    .join(', ');
  if (verdict === 'moved')
    return caution(
      'Moved',
      which,
      `${subject.ring ? 'The centre' : ringTitle(telling.now, subject)} has moved ${wayOf(telling, format)}, if both surveys stand on the same control.`,
      !rings.some((ring) => hasMoved(ring, 10 * rings.length)) &&
        'That is only just past the interval: noise alone does it 1 time in 20.',
      others && `Also changed: ${others}.`,
    );
  if (verdict === 'changed')
    return others
      ? caution(
          'Changed',
          which,
          `What has changed: ${others}.`,
          grid === 'same' && 'No shift of the centre shows.',
        )
      : caution(
          'Changed',
          which,
          'The side that both surveys saw has moved. Shots on the far side would tell a shift from a new shape.',
        );
  return telling.axis === UP
    ? caution(
        'The heights have changed',
        which,
        'It has sunk, risen or tilted, if both surveys follow the same edge or marks. No shift in plan shows.',
      )
    : caution(
        'The face has shifted along its axis or turned',
        which,
        'That holds if both surveys shot the same face. No shift across the axis shows.',
      );
}

/** The shift, unless another figure has changed and it has not. */
function answerOf(
  subject: Subject,
  { telling, survey, verdict, objects }: SubjectChange,
  format: Format,
): Fact | null {
  if (!telling) return null;
  const { shift, now } = telling;
  const facts = ringChangeFacts(
    telling,
    objects.find((each) => each.now.object === now.object)?.lean ?? null,
    format,
  );
  const ofShift = shift && {
    label: subject.ring ? 'Shift' : 'Largest shift',
    value: format.small(shift.size),
    note: format.interval(shift.size95),
  };
  const other = facts.find(({ isSure }) => isSure && verdict !== 'moved' && verdict !== 'none');
  const fact = other ?? ofShift ?? facts[0];
  return fact
    ? {
        label: `${fact.label}${fact === ofShift ? '' : ', change'} since ${surveyName(survey)}`,
        value: fact.value,
        note: noteOf(fact.note, !subject.ring && ringTitle(now, subject)),
      }
    : null;
}

function headlineAnew(subject: Subject, change: SubjectChange, format: Format): Headline {
  const leading = present([gridStatement(change.grid)]);
  const verdict = verdictStatement(subject, change, format);
  return {
    leading,
    answer: answerOf(subject, change, format),
    isDoubtful: false,
    following: [verdict, ...doubtsOf(subject, change, format)],
    carried: [...leading, verdict],
  };
}

const lastHeadlines = keepLatest<Headline>();

export const changeHeadline = (subject: Subject, change: SubjectChange, format: Format): Headline =>
  lastHeadlines(subject, [change, format], () => headlineAnew(subject, change, format));
