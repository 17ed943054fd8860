import { createRing, FIRST_RING, type Project, type SetOutOptions, type SurveyPoint } from './project';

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

const startPointId = (options: SetOutOptions | null): number =>
  typeof options?.startFrom === 'object' ? options.startFrom.pointId : -1;

/** Above every id in use, also one that only a setting-out start still names. */
export const nextPointId = ({ points, rings, cylinderSetOut }: Project): number =>
  1 +
  Math.max(
    points.reduce((most, { id }) => Math.max(most, id), startPointId(cylinderSetOut)),
    ...rings.map(({ setOut }) => startPointId(setOut)),
  );

/** The ID after the last point's (`R2-09` gives `R2-10`), or the first after it that is free. */
export function nextLabel(points: readonly SurveyPoint[]): string {
  const taken = new Set(points.map(({ label }) => label));
  const [, stem, digits] = /^(.*?)(\d{1,9})$/.exec(points.at(-1)?.label ?? '') ?? [
    '',
    '',
    `${points.length}`,
  ];
  for (let number = Number(digits) + 1; ; number++) {
    const label = stem + `${number}`.padStart(digits.length, '0');
    if (!taken.has(label)) return label;
  }
}

/** Several words, split by commas, each matching part of an ID or a code in any letter case. */
export function findPoints(points: readonly SurveyPoint[], query: string): readonly SurveyPoint[] {
  const words = query
    .toLowerCase()
    .split(',')
    .map((word) => word.trim())
    .filter(Boolean);
  if (words.length === 0) return points;
  return points.filter(({ label, code }) =>
    words.some((word) => label.toLowerCase().includes(word) || code?.toLowerCase().includes(word)),
  );
}

export const includedOf = (points: readonly SurveyPoint[]): SurveyPoint[] =>
  points.filter((point) => point.included);

export function countIncluded(points: readonly SurveyPoint[]): number {
  let count = 0;
  for (let i = 0; i < points.length; i++) if (points[i].included) count++;
  return count;
}

export function keepOnly(project: Project, kept: readonly SurveyPoint[]): Project {
  const ids = new Set(kept.map(({ id }) => id));
  return { ...project, points: project.points.map((point) => ({ ...point, included: ids.has(point.id) })) };
}

/** Forgets the points and all that was derived from them; options and the first ring's setting out stay. */
export function withoutPoints(project: Project): Project {
  const { setOut } = project.rings[0];
  const startFrom = typeof setOut.startFrom === 'object' ? 'default' : setOut.startFrom;
  return {
    ...project,
    text: '',
    points: [],
    issues: [],
    split: { rule: 'auto', basis: null, shape: null },
    rings: [{ ...createRing(FIRST_RING, '1'), setOut: { ...setOut, startFrom } }],
    cylinderSetOut: null,
    result: null,
  };
}
