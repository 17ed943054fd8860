import type { Fit } from '../fitting/fit';
import { areSame } from '../math/lists';
import { atOnce, type Steps } from '../math/steps';
import { chooseShape } from '../project/edit-objects';
import type { Ring, SurveyObject } from '../project/objects';
import type { Project } from '../project/project';
import { hasCurrentResult, inputHash } from '../project/staleness';
import { evaluateInSteps } from './evaluate';
import type { ObjectResult, RingResult } from './evaluation';
import { faceOneWay } from './face-one-way';
import { regroup } from './regroup/regroup';
import { endsOf } from './set-out';
import { wholeOf } from './subject';

function soundFit(result: RingResult | null): Fit | null {
  const fit = result?.ok ? result.fit : null;
  return fit && fit.verdict !== 'notOneCircle' && !fit.alternative && !fit.withoutSuspects?.movesAnswer
    ? fit
    : null;
}

/** Works out what screens and files will ask of the project, so that they find it ready. */
export function* prepare(project: Project): Steps<Project> {
  yield* evaluateInSteps(project);
  return project;
}

function withSide<Sided extends Ring>(ring: Sided, result: RingResult | null): Sided {
  // A blunder can stand a level ring on its edge; such a fit must not fix the side.
  return ring.side === null && result?.ok && soundFit(result)?.isOnEdge
    ? { ...ring, side: result.side }
    : ring;
}

/** Stores what the first sound fit chose freely, so that a refit cannot move the points to set out. */
function anchored({ object, rings, shell }: ObjectResult): SurveyObject {
  const sided = object.rings.map((ring, i) => withSide(ring, rings[i]));
  if (!object.shell && areSame(sided, object.rings)) return object;
  const fit = soundFit(shell);
  const [first, last] = shell && fit ? endsOf(fit).map((end) => shell.points[end].id) : [];
  return {
    ...object,
    rings: sided,
    shell: object.shell && {
      ...withSide(object.shell, shell),
      ends: object.shell.ends ?? (fit && [first, last]),
    },
  };
}

/** Fits the rings as they are grouped. */
export function* refitInSteps(edited: Project, now: string): Steps<Project> {
  const project = faceOneWay(edited);
  const { objects, ring, rings, shells } = wholeOf(yield* prepare(project));
  const stamp = {
    computedAt: now,
    inputHash: inputHash(project.survey.points),
    radius: soundFit(ring)?.radius ?? null,
    isPlainFit: false,
  };
  const fixed = objects.map(anchored);
  return {
    ...project,
    objects: areSame(fixed, project.objects) ? project.objects : fixed,
    result: [...rings, ...shells].some(({ ok }) => ok) ? stamp : null,
  };
}

const STRAIGHT_DEG = 5;

const looksStraight = ({ verdict, main }: ObjectResult): boolean =>
  verdict === 'collinear' || (!!main?.ok && main.fit.arcDeg < STRAIGHT_DEG);

/** Shots along a thin pipe look like a line and make no circle at all, so the cylinder is fitted unasked. */
function* withPipesAsCylinders(project: Project): Steps<Project> {
  return (yield* evaluateInSteps(project)).objects
    .filter((result) => looksStraight(result) && !result.shell && result.betterShape === 'cylinder')
    .reduce((shaped, { object }) => chooseShape(shaped, object.id, 'cylinder'), project);
}

/** Points that Compute has seen keep their rings, so that shots excluded beside a result undo no ring. */
export function* computeInSteps(project: Project, now: string): Steps<Project> {
  if (hasCurrentResult(project)) return yield* prepare(faceOneWay(project));
  return yield* refitInSteps(yield* withPipesAsCylinders(faceOneWay(yield* regroup(project))), now);
}

export const refit = atOnce(refitInSteps);
export const compute = atOnce(computeInSteps);
