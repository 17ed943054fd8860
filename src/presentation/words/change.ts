import { MAX_EARLIER_SURVEYS } from '../../project/earlier-surveys';
import type { EarlierSurvey } from '../../project/project';
import { countOf } from '../format';

export const surveyName = ({ date, name }: EarlierSurvey): string => date.trim() || name;

export const CHANGE = {
  title: 'Movement',
  since: (survey: EarlierSurvey): string => `Since ${surveyName(survey)}`,
  opener: 'Compare with an earlier survey',
  empty: {
    title: 'Has it moved?',
    detail:
      'Add an earlier survey of the same objects. You get the change in centre, radius, lean, ovality and settlement.',
  },
  sources: { file: 'Load a file', paste: 'Paste', project: 'Choose a project' },
  pasted: 'Pasted survey',
  adding: 'Comparing the surveys',
  added: (points: number): string => `Added an earlier survey of ${countOf(points, 'point')}.`,
  removed: 'Removed the earlier survey.',
  excluded: 'Excluded from the earlier survey.',
  swapped: 'Swapped east and north in the earlier survey.',
  surveys: 'Surveys',
  surveysNote: 'With three dates or more, you also get a plot against time.',
  addAnother: 'Add another survey',
  present: 'This survey',
  noDate: 'No date',
  compared: 'The figures above are against this one',
  compareWith: 'Compare with this one',
  remove: 'Remove this survey',
  date: { label: 'Date', placeholder: 'Such as 2026-03-14' },
  unclearDate: 'To plot it against time, type it as year-month-day.',
  match: {
    title: 'In the earlier survey, this is',
    auto: 'Match automatically',
    none: 'Not in the earlier survey',
    by: { user: 'Chosen by you', name: 'Matched by name', position: 'Matched by position' },
  },
  refusals: {
    unreadable: { title: 'That project cannot be opened', detail: 'Load the earlier survey from its file.' },
    noCircle: {
      title: 'Its points make no circle',
      detail:
        'Nothing was added. Open them as a project of their own to see why, and then choose that project here.',
    },
    tooMany: {
      title: `A project holds ${MAX_EARLIER_SURVEYS} earlier surveys at most`,
      detail: 'Nothing was added. Remove one first.',
    },
    tooLarge: {
      title: 'There is no room for this survey',
      detail:
        'A project must stay under 2 MB, which is about 25,000 points over all its dates, or fewer with many piles. Nothing was added or lost. Remove an earlier survey, or add one with fewer points.',
    },
  },
};
