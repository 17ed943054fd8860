import type { RingFit } from '../fitting/ring-fit';
import { atOnce, type Steps } from '../math/steps';
import { arrangeRings } from './arrange-rings';
import { compareWithDesign } from './design-comparison';
import { cylinderInSteps, evaluate, evaluateRingInSteps, fittedOnly } from './evaluate';
import { memoize } from '../math/memoize';
import type { Project, SurveyPoint } from '../project/project';
import { followsItsBasis, splitIntoRings } from './finding/split-rings';

/** FNV-1a over the bits of all that a fit reads from the points. */
const inputHash = memoize((points: readonly SurveyPoint[]): string => {
  const values = new Float64Array(2);
  const words = new Int32Array(values.buffer);
  const { imul } = Math;
  let hash = 0x811c9dc5;
  for (let i = 0; i < points.length; i++) {
    const { x, y, z, included, ring, radialOffset, normalOffset } = points[i];
    values[0] = x + Math.SQRT2 * y + Math.PI * z + 1;
    values[1] = (included ? ring + 1 : -ring - 1) + (radialOffset ?? 0.3) + Math.LN2 * (normalOffset ?? 0.7);
    hash = imul(imul(hash ^ words[0], 16777619) ^ words[1], 16777619);
    hash = imul(imul(hash ^ words[2], 16777619) ^ words[3], 16777619);
    hash ^= hash >>> 15;
  }
  return `${points.length}-${(hash >>> 0).toString(16)}`;
});

export const hasCurrentResult = (project: Project): boolean =>
  project.result?.inputHash === inputHash(project.points);

const isSound = ({ verdict, withoutSuspects }: RingFit): boolean =>
  verdict !== 'notOneCircle' && !withoutSuspects?.movesAnswer;

/** Works out what screens and files will ask of the project, so that they find it ready. */
export function* prepare(project: Project): Steps<Project> {
  for (const ring of project.rings) {
    const result = yield* evaluateRingInSteps(project, ring);
    if (result.ok && project.rings.length > 1) compareWithDesign(result, project.design);
    yield;
  }
  if (project.cylinderSetOut) yield* cylinderInSteps(project);
  return project;
}

/** Fits the rings as they are grouped, and stores the side of each upright ring that has none yet. */
export function* refitInSteps(project: Project, now: string): Steps<Project> {
  const results = evaluate(yield* prepare(project)).rings;
  const rings = results.map((result) => {
    const { ring } = result;
    // A blunder can stand a level ring on its edge; such a fit must not fix the side.
    const sound = result.ok && result.fit.uprightAxis && isSound(result.fit);
    return sound && ring.side === null && !ring.flipped ? { ...ring, side: result.fit.normal } : ring;
  });
  const fitted = fittedOnly(results);
  const radius =
    results.length === 1 && fitted.length === 1 && isSound(fitted[0].fit) ? fitted[0].fit.radius : null;
  return {
    ...project,
    rings,
    result: fitted.length === 0 ? null : { computedAt: now, inputHash: inputHash(project.points), radius },
  };
}

/** A corrected ID or code can move a point to another ring; shots excluded beside the result undo no ring. */
export function* computeInSteps(project: Project, now: string): Steps<Project> {
  const keepsRings = hasCurrentResult(project) && (yield* followsItsBasis(project));
  return yield* refitInSteps(keepsRings ? arrangeRings(project) : yield* splitIntoRings(project), now);
}

export const refit = atOnce(refitInSteps);
export const compute = atOnce(computeInSteps);
