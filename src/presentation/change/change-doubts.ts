import type { Grid } from '../../analysis/change/match-objects';
import type { RingChange } from '../../analysis/change/ring-change';
import type { SubjectChange } from '../../analysis/change/subject-change';
import { isBeyondLuck } from '../../analysis/change/verdict';
import { suspectsIn } from '../../analysis/evaluation';
import type { Subject } from '../../analysis/subject';
import { distance } from '../../math/vector';
import { idsOf } from '../../project/edit-points';
import { timeOf } from '../../project/survey-date';
import { present, sentences, type Statement } from '../facts';
import { countOf, labelsOf, UNIT_SYMBOLS, type Format } from '../format';

/** As a share of the radius. */
const MOST_GROWTH = 0.01;

const ONLY_FORM =
  'So only radius, ovality and the size of a lean are compared, and a movement cannot be seen.';
const OTHER_GRIDS = 'The surveys are on different grids';

export function gridStatement(grid: Grid): Statement | null {
  if (grid === 'same') return null;
  if (typeof grid === 'object')
    return {
      tone: 'danger',
      title: `The earlier survey seems to be in ${UNIT_SYMBOLS[grid.likelyUnit]}`,
      detail: `Its sizes differ by just that factor.`,
      advice: 'Load the earlier survey again, with that unit.',
    };
  const cause = {
    other: 'Nothing stands where it stood, unless these are other objects.',
    otherHeights: 'They agree in plan, but their heights are far apart.',
    swapped: 'They would agree with east and north swapped.',
  }[grid];
  return {
    tone: 'caution',
    title: OTHER_GRIDS,
    detail: sentences(cause, ONLY_FORM),
    advice: grid === 'swapped' ? 'Check the column order of both.' : undefined,
    remedies: grid === 'swapped' ? [{ act: 'swapEarlier', label: 'Swap them in the earlier survey' }] : [],
  };
}

export function doubtsOf(
  { project }: Subject,
  { rings, survey, commonShift }: SubjectChange,
  format: Format,
): Statement[] {
  const suspects = suspectsIn(
    [...new Set(rings.map(({ earlier }) => earlier))].filter(({ fit }) => fit.verdict === 'checkPoints'),
  );
  const isAsked = rings.some(({ now, earlier }) => now.fit.alternative ?? earlier.fit.alternative);
  const [then, today] = [timeOf(survey.date), timeOf(project.survey.date)];
  const sharesOffset =
    !survey.hasOwnTargets &&
    rings.some(({ now }) => now.object.fitOptions.radialOffset || now.object.fitOptions.normalOffset);
  const isCopy = ({ now, earlier }: RingChange): boolean =>
    now.fit.rmse > now.fit.resolution && distance(now.fit.centroid, earlier.fit.centroid) < 1e-7 * now.metre;
  return present<Statement>([
    rings.length > 0 &&
      rings.every(isCopy) && {
        tone: 'caution',
        title: 'Both surveys hold the very same shots',
        detail: '',
        advice: 'Check that you added the right file or project.',
      },
    rings.some(
      ({ now, radius }) => isBeyondLuck(radius) && Math.abs(radius?.size ?? 0) > MOST_GROWTH * now.fit.radius,
    ) && {
      tone: 'caution',
      title: 'Is it the same wall?',
      detail: 'The radius differs by more than a wall grows or shrinks.',
      advice: 'Check the file, the match, the target offset and the height datum.',
    },
    isAsked && {
      tone: 'caution',
      title: 'Shots on a plumb wall, or a tilted ring?',
      detail: 'One of the surveys cannot tell, and the difference would read as movement.',
      advice: 'Choose the kind on the result.',
    },
    rings.some(({ now }) => now.fit.verdict === 'checkPoints') && {
      tone: 'caution',
      title: 'This survey has suspect points',
      detail: 'They can hide a movement.',
      advice: 'Check them on the result.',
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
      detail: `Everything has shifted or turned together, by about ${format.small(commonShift)}, as it would if a station or a backsight were wrong.`,
    },
    then &&
      today &&
      then > today && {
        tone: 'caution',
        title: 'The earlier survey has the later date',
        detail: 'Every change is this survey less that one.',
        advice: 'Check the dates.',
      },
    sharesOffset && {
      tone: 'info',
      title: 'Both surveys take your target offset',
      detail: '',
      advice: 'If the earlier one used another target, make it a project of its own and add that.',
    },
  ]);
}
