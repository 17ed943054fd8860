import type { Grid } from '../../analysis/change/match-objects';
import type { RingChange } from '../../analysis/change/ring-change';
import type { SubjectChange } from '../../analysis/change/subject-change';
import { hasMoved, isBeyondLuck, verdictOf } from '../../analysis/change/verdict';
import { suspectsIn } from '../../analysis/evaluation';
import type { Subject } from '../../analysis/subject';
import { bearingOf } from '../../math/vector';
import { idsOf } from '../../project/edit-points';
import { KINDS } from '../../project/kinds';
import { yearsOf } from '../../project/survey-date';
import { present, sentences, type Fact, type Headline, type Statement } from '../facts';
import { countOf, grouped, labelsOf, namesOf, UNIT_SYMBOLS, type Format } from '../format';
import { dialOf } from '../plots/dial';
import { objectName, ringTitle, shortName, siteNoun } from '../titles';
import { surveyName } from '../words/change';
import { shiftParts } from './change-facts';

const ONLY_FORM =
  'So only radius, ovality and the size of a lean are compared, and a movement cannot be seen.';
const OTHER_GRIDS = 'The surveys are on different grids';
const ADD_AGAIN = 'Load the earlier survey again, with';

function gridStatement(grid: Grid): Statement | null {
  if (grid === 'same') return null;
  if (typeof grid === 'object')
    return {
      tone: 'danger',
      title: `The earlier survey seems to be in ${UNIT_SYMBOLS[grid.likelyUnit]}`,
      detail: `Its sizes differ by just that factor. ${ADD_AGAIN} that unit.`,
    };
  const cause = {
    other: 'Nothing stands where it stood.',
    otherHeights: 'They agree in plan, but their heights are far apart.',
    swapped: 'They would agree with east and north swapped.',
  }[grid];
  return {
    tone: 'caution',
    title: OTHER_GRIDS,
    detail: sentences(cause, ONLY_FORM, grid === 'swapped' && `${ADD_AGAIN} the other column order.`),
  };
}

function doubtsOf(
  { project }: Subject,
  { rings, survey, commonShift }: SubjectChange,
  format: Format,
): Statement[] {
  const suspects = suspectsIn(
    [...new Set(rings.map(({ earlier }) => earlier))].filter(({ fit }) => fit.verdict === 'checkPoints'),
  );
  const isAsked = rings.some(({ now, earlier }) => now.fit.alternative ?? earlier.fit.alternative);
  const [then, today] = [yearsOf(survey.date), yearsOf(project.survey.date)];
  const sharesOffset =
    !survey.hasOwnTargets &&
    rings.some(({ now }) => now.object.fitOptions.radialOffset || now.object.fitOptions.normalOffset);
  return present<Statement>([
    isAsked && {
      tone: 'caution',
      title: 'Shots on a plumb wall, or a tilted ring?',
      detail:
        'One of the surveys cannot tell, and the difference would read as movement. Choose the kind on the result.',
    },
    rings.some(({ now }) => now.fit.verdict === 'checkPoints') && {
      tone: 'caution',
      title: 'This survey has suspect points',
      detail: 'They can hide a movement. Check them on the result.',
    },
    suspects.length > 0 && {
      tone: 'caution',
      title: 'The earlier survey has suspect points',
      detail: `${labelsOf(suspects)} can hide a movement.`,
      remedies: [
        {
          act: 'excludeEarlier',
          label: `Exclude ${countOf(suspects.length, 'point')}`,
          pointIds: idsOf(suspects),
        },
      ],
    },
    commonShift && {
      tone: 'caution',
      title: 'Check the control',
      detail: `Everything has gone about ${format.small(commonShift)} the same way, as it would if the two surveys were set up differently.`,
    },
    then &&
      today &&
      then > today && {
        tone: 'caution',
        title: 'The earlier survey has the later date',
        detail: 'Every change is this survey less that one. Check the dates.',
      },
    sharesOffset && {
      tone: 'info',
      title: 'Both surveys take your target offset',
      detail: 'If the earlier one used another target, make it a project of its own and add that.',
    },
  ]);
}

function wayOf(ring: RingChange, format: Format): string {
  if (!ring.shift) return '';
  if (!dialOf(ring.now, format).isSteep)
    return `${format.small(ring.shift.size)} towards ${format.bearing(bearingOf(ring.shift.vector))}`;
  const [{ size: right }, { size: up }] = shiftParts(ring, format);
  return `${format.small(Math.abs(up))} ${up < 0 ? 'down' : 'up'} and ${format.small(Math.abs(right))} ${right < 0 ? 'left' : 'right'}`;
}

function otherChanges({ objects, rings }: SubjectChange): string | false {
  const shows = (figure: (ring: RingChange) => Parameters<typeof isBeyondLuck>[0]): boolean =>
    rings.some((ring) => isBeyondLuck(figure(ring), rings.length));
  const names = present([
    shows(({ radius }) => radius) && 'radius',
    objects.some(({ lean }) => isBeyondLuck(lean, rings.length)) && 'lean',
    shows(({ oval, ovality }) => oval ?? ovality) && 'ovality',
  ]);
  return names.length > 0 && `The ${names.join(' and the ')} ${names.length > 1 ? 'have' : 'has'} changed.`;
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

function verdictStatement(subject: Subject, change: SubjectChange, format: Format): Statement {
  const { verdict, telling, rings, grid } = change;
  if (!telling)
    return {
      tone: 'caution',
      title: 'Nothing to compare',
      detail: `Nothing in the earlier survey matches by name or by position. ${subject.object ? 'Choose its match below' : 'Open a row below to choose its match'}.`,
    };
  if (verdict === 'none') {
    const unseen = Math.max(
      ...shiftParts(telling, format).map(({ size95 }) => size95),
      telling.shift?.size95 ?? 0,
    );
    return grid === 'same'
      ? {
          tone: 'good',
          title: 'No change that these surveys can show',
          detail: `A shift of about ${format.small(unseen)} or less can go unseen.`,
        }
      : { tone: 'info', title: 'No change in size or shape that these surveys can show', detail: '' };
  }
  const { names, of } = affected(subject, change);
  const which = !subject.ring && names.length > 0 && `${grouped(names.length)} of ${of}: ${namesOf(names)}.`;
  if (verdict === 'moved')
    return {
      tone: 'caution',
      title: 'Moved',
      detail: sentences(
        which,
        `${subject.ring ? 'The centre' : ringTitle(telling.now, subject)} has moved ${wayOf(telling, format)}, if both surveys stand on the same control.`,
        !rings.some((ring) => hasMoved(ring, 10 * rings.length)) &&
          'That is only just beyond the noise, as 1 comparison in 20 is by luck.',
        otherChanges(change),
      ),
    };
  if (verdict === 'changed')
    return {
      tone: 'caution',
      title: 'Changed',
      detail: sentences(
        which,
        otherChanges(change) ||
          'The side that both surveys saw has moved. Shots on the far side would tell a shift from a new shape.',
        grid === 'same' && otherChanges(change) && 'No shift of the centre shows.',
      ),
    };
  return rings.some(({ face }) => face)
    ? {
        tone: 'caution',
        title: 'The face has shifted along its axis or turned',
        detail: sentences(
          which,
          'That holds if both surveys shot the same face. No shift across the axis shows.',
        ),
      }
    : {
        tone: 'caution',
        title: 'The heights have changed',
        detail: sentences(
          which,
          'That is settlement, if both surveys follow the same edge or marks. No shift in plan shows.',
        ),
      };
}

function answerOf(subject: Subject, { telling, survey }: SubjectChange, format: Format): Fact | null {
  const figure = telling?.shift ?? telling?.radius;
  if (!telling || !figure) return null;
  const [own, largest] = telling.shift
    ? ['Shift', 'Largest shift']
    : ['Change in radius', 'Largest change in radius'];
  return {
    label: `${subject.ring ? own : largest} since ${surveyName(survey)}`,
    value: (telling.shift ? format.small : format.signedSmall)(figure.size),
    note: present([format.interval(figure.size95), !subject.ring && ringTitle(telling.now, subject)]).join(
      '. ',
    ),
  };
}

export function changeHeadline(subject: Subject, change: SubjectChange, format: Format): Headline {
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
