import type { Project, SurveyPoint } from './project';

/** Untouched points keep their identity, so that rings without a change are not fitted again. */
export function changePoints(project: Project, ids: Iterable<number>, change: Partial<SurveyPoint>): Project {
  const chosen = new Set(ids);
  return {
    ...project,
    points: project.points.map((point) => (chosen.has(point.id) ? { ...point, ...change } : point)),
  };
}

export const setIncluded = (project: Project, ids: Iterable<number>, included: boolean): Project =>
  changePoints(project, ids, { included });
