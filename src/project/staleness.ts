import { memoize } from '../math/memoize';
import type { Project, SurveyPoint } from './project';

/** FNV-1a over the bits of all that a fit reads from the points. */
export const inputHash = memoize((points: readonly SurveyPoint[]): string => {
  const values = new Float64Array(2);
  const words = new Int32Array(values.buffer);
  const { imul, LN2, PI, SQRT2 } = Math;
  let hash = 0x811c9dc5;
  for (let i = 0; i < points.length; i++) {
    const { x, y, z, included, radialOffset, normalOffset } = points[i];
    const ring = points[i].ring ?? -0.5;
    values[0] = x + SQRT2 * y + PI * z + 1;
    values[1] = (included ? ring + 1 : -ring - 1) + (radialOffset ?? 0.3) + LN2 * (normalOffset ?? 0.7);
    hash = imul(imul(hash ^ words[0], 16777619) ^ words[1], 16777619);
    hash = imul(imul(hash ^ words[2], 16777619) ^ words[3], 16777619);
    hash ^= hash >>> 15;
  }
  return `${points.length}-${(hash >>> 0).toString(16)}`;
});

export const hasCurrentResult = (project: Project): boolean =>
  project.result !== null && project.result.inputHash === inputHash(project.survey.points);
