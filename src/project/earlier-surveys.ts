import { convertUnit } from './convert';
import { setIncluded } from './edit-points';
import { createRing, NO_DESIGN, type Ring } from './objects';
import { AUTOMATIC, type EarlierSurvey, type Project } from './project';
import { renameColumns } from './rename-columns';

export const MAX_EARLIER_SURVEYS = 24;

/** All of a ring that bears on its fit. */
const bare = ({ id, name, namedBy, side, plane }: Ring): Ring => ({
  ...createRing(id, name),
  namedBy,
  side,
  plane,
});

/** The survey of a computed project, in another's unit. Its design values and setting out stay behind. */
export function asEarlierSurvey(source: Project, { unit }: Project, hasOwnTargets: boolean): EarlierSurvey {
  const { survey, objects } = convertUnit({ ...source, earlierSurveys: [] }, unit);
  return {
    name: source.name,
    date: survey.date,
    points: survey.points,
    objects: objects.map((object) => ({
      ...object,
      design: NO_DESIGN,
      rings: object.rings.map(bare),
      shell: object.shell && { ...bare(object.shell), shape: object.shell.shape, ends: null },
      scheduleRow: null,
    })),
    hasOwnTargets,
    matches: [],
  };
}

/** The project as it was on that date. */
export const projectOn = (project: Project, { date, points, objects }: EarlierSurvey): Project => ({
  ...project,
  survey: { date, points, text: null, issues: [] },
  objects,
  earlierSurveys: [],
  grouping: AUTOMATIC,
  schedule: null,
  result: null,
});

export const editEarlierSurvey = (
  project: Project,
  place: number,
  edit: (survey: EarlierSurvey) => Partial<EarlierSurvey>,
): Project => ({
  ...project,
  earlierSurveys: project.earlierSurveys.map((survey, i) =>
    i === place ? { ...survey, ...edit(survey) } : survey,
  ),
});

/** The first of a project's earlier surveys is the one that its figures are against. */
export const withEarlierSurvey = (project: Project, survey: EarlierSurvey): Project => ({
  ...project,
  earlierSurveys: [survey, ...project.earlierSurveys],
});

export const withoutEarlierSurvey = (project: Project, place: number): Project => ({
  ...project,
  earlierSurveys: project.earlierSurveys.filter((_, i) => i !== place),
});

export const comparedWith = (project: Project, place: number): Project =>
  withEarlierSurvey(withoutEarlierSurvey(project, place), project.earlierSurveys[place]);

/** Says which earlier object or ring a present one is. Null is none of them, and `auto` leaves it to the app. */
export const chooseMatch = (project: Project, id: number, earlierId: number | null | 'auto'): Project =>
  editEarlierSurvey(project, 0, ({ matches }) => ({
    matches: [
      ...matches.filter((match) => match.id !== id),
      ...(earlierId === 'auto' ? [] : [{ id, earlierId }]),
    ],
  }));

export const swapEarlier = (project: Project): Project =>
  editEarlierSurvey(project, 0, (earlier) => {
    const { survey, objects } = renameColumns(
      { ...projectOn(project, earlier), axisOrder: 'xy' },
      'northFirst',
    );
    return { points: survey.points, objects };
  });

export const excludeEarlier = (project: Project, pointIds: readonly number[]): Project =>
  editEarlierSurvey(project, 0, (survey) => ({
    points: setIncluded(projectOn(project, survey), pointIds, false).survey.points,
  }));
