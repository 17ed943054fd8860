import { memoize } from '../math/memoize';
import type { LineIssue } from './line-issues';
import { createRing, ringsAndShell } from './objects';
import { likeObjects } from './parts';
import { AUTOMATIC, FIRST_RING, type Project, type Survey, type SurveyPoint } from './project';

const isNamedAlike = (point: SurveyPoint, before: SurveyPoint | undefined): boolean =>
  point.label === before?.label && point.code === before.code && point.ringColumn === before.ringColumn;

/** A changed ID or code may belong to another ring, so it needs Compute as a changed coordinate does. */
export function changeSurvey(project: Project, change: Partial<Survey>): Project {
  const { survey, result } = project;
  const keepsResult = change.points?.every((point, i) => isNamedAlike(point, survey.points[i])) ?? true;
  return { ...project, survey: { ...survey, ...change }, result: keepsResult ? result : null };
}

/** Untouched points keep their identity, so that rings without a change are not fitted again. */
export function changePoints(project: Project, ids: Iterable<number>, change: Partial<SurveyPoint>): Project {
  const chosen = new Set(ids);
  const points = project.survey.points.map((point) =>
    chosen.has(point.id) ? { ...point, ...change } : point,
  );
  return changeSurvey(project, { points });
}

export const setIncluded = (project: Project, ids: Iterable<number>, included: boolean): Project =>
  changePoints(project, ids, included ? { included } : { included, kept: false });

export const idsOf = (items: readonly { readonly id: number }[]): number[] => items.map(({ id }) => id);

/** Above every id in use, also one that only a setting-out start or a former ring still names. */
export function nextPointId({ survey, objects, grouping }: Project, points = survey.points): number {
  const named = [
    ...objects
      .flatMap(ringsAndShell)
      .flatMap(({ setOut: { startFrom } }) => (typeof startFrom === 'object' ? startFrom.pointId : [])),
    ...objects.flatMap(({ shell }) => shell?.ends ?? []),
    ...[...grouping.formerRings, ...grouping.formerObjects].flatMap(({ pointIds }) => pointIds),
  ];
  return 1 + [...idsOf(points), ...named].reduce((most, id) => Math.max(most, id), -1);
}

/** The ID after the last point's (`R2-09` gives `R2-10`), or the first after it that no point or unread line has. */
export function nextLabel(points: readonly SurveyPoint[], issues: readonly LineIssue[] = []): string {
  const taken = new Set([...points.map(({ label }) => label), ...issues.map(({ parts }) => parts?.label)]);
  const [, stem, digits] = /^(.*?)(\d{1,9})$/.exec(points[points.length - 1]?.label ?? '') ?? [
    '',
    '',
    `${points.length}`,
  ];
  for (let number = Number(digits) + 1; ; number++) {
    const label = stem + `${number}`.padStart(digits.length, '0');
    if (!taken.has(label)) return label;
  }
}

export const includedOf = (points: readonly SurveyPoint[]): SurveyPoint[] =>
  points.filter((point) => point.included);

export function countIncluded(points: readonly SurveyPoint[]): number {
  let count = 0;
  for (let i = 0; i < points.length; i++) if (points[i].included) count++;
  return count;
}

export const pointsByRing = memoize(
  (points: readonly SurveyPoint[]): ReadonlyMap<number | null, readonly SurveyPoint[]> => {
    const first = points[0]?.ring;
    let shared = 0;
    while (shared < points.length && points[shared].ring === first) shared++;
    if (shared > 0 && shared === points.length) return new Map([[first, points]]);
    const groups = new Map<number | null, SurveyPoint[]>();
    for (const point of points) {
      const group = groups.get(point.ring);
      if (group) group.push(point);
      else groups.set(point.ring, [point]);
    }
    return groups;
  },
);

export const keepOnly = (project: Project, kept: readonly SurveyPoint[]): Project =>
  setIncluded(changePoints(project, idsOf(project.survey.points), { included: false }), idsOf(kept), true);

/** Forgets the points and all that was derived from them. Options, design values and the first ring's setting out stay. */
export function withoutPoints(project: Project): Project {
  const { setOut } = project.objects[0].rings[0];
  const startFrom = typeof setOut.startFrom === 'object' ? 'default' : setOut.startFrom;
  const ring = { ...createRing(FIRST_RING, '1'), setOut: { ...setOut, startFrom } };
  return {
    ...changeSurvey(project, { text: '', points: [], issues: [] }),
    earlierSurveys: project.earlierSurveys.map((earlier) => ({ ...earlier, matches: [] })),
    grouping: AUTOMATIC,
    objects: [likeObjects(project.objects, FIRST_RING + 1, '1', [ring])],
    result: null,
  };
}
