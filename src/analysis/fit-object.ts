import type { Fit, FitContext, FitOptions, FitOutcome, PlaneKind, Section, Shape } from '../fitting/fit';
import { fitShots } from '../fitting/fit-shots';
import { fitStack } from '../fitting/fit-stack';
import { areSame } from '../math/lists';
import { memoize } from '../math/memoize';
import type { Steps } from '../math/steps';
import { normalize, subtract, type Vec } from '../math/vector';
import { pointsOf } from '../project/edit-grouping';
import { pointsByRing } from '../project/edit-points';
import { KINDS } from '../project/kinds';
import type { SurveyObject } from '../project/objects';
import type { Project, SurveyPoint } from '../project/project';
import { conversionFactor } from '../project/units';
import { decimalStepOf } from './decimal-step';
import { suggestShape } from './suggest-shape';

export interface FittedShots {
  readonly points: readonly SurveyPoint[];
  readonly outcome: FitOutcome;
}

export interface ObjectFits {
  readonly rings: readonly FittedShots[];
  readonly shell: FittedShots | null;
  /** A shape that explains the object's shots far better than the one in use. */
  readonly betterShape: Shape | null;
}

interface KnownFit extends Section {
  readonly shots: readonly SurveyPoint[];
  readonly options: FitOptions;
  betterShape?: Shape | null;
  stack?: {
    readonly sections: readonly KnownFit[];
    readonly isOpen: boolean;
    readonly outcomes: readonly FitOutcome[];
    betterShape?: Shape | null;
  };
}

// Keyed by the first point, so that shots which are untouched are never fitted again.
const knownFits = new WeakMap<SurveyPoint, readonly KnownFit[]>();
/** A ring, its shell, and either under other options, can start with the same point. */
const KEPT_A_POINT = 4;
const POOR_RINGS: readonly Fit['verdict'][] = ['notOneCircle', 'wideScatter'];
const SHARE_OF_POOR_RINGS = 0.2;

const inPlane = memoize((options: FitOptions): Record<PlaneKind, FitOptions> => ({
  free: { ...options, plane: 'free' },
  level: { ...options, plane: 'level' },
  vertical: { ...options, plane: 'vertical' },
}));

type Asked = Pick<FitContext, 'shape' | 'side' | 'liesOn' | 'axisHint'>;

function* fitOnce(
  shots: readonly SurveyPoint[],
  options: FitOptions,
  asked: Asked,
  { unit }: Project,
): Steps<KnownFit> {
  const { shape, side, liesOn, axisHint } = asked;
  const metre = conversionFactor('m', unit);
  const earlier = knownFits.get(shots[0]) ?? [];
  const known = earlier.find(
    (each) =>
      each.options === options &&
      each.context.shape === shape &&
      each.context.liesOn === liesOn &&
      each.context.metre === metre &&
      // Storing the side that a fit has just taken changes nothing.
      (each.context.side === side || (each.alone.ok && each.alone.fit.normal === side)) &&
      areSame(each.shots, shots),
  );
  if (known) return known;
  const context = { shape, side, liesOn, axisHint, metre, decimalStep: decimalStepOf(shots, unit) };
  const fresh = { shots, options, context, alone: yield* fitShots(shots, options, context) };
  if (shots.length > 0) knownFits.set(shots[0], [fresh, ...earlier].slice(0, KEPT_A_POINT));
  yield;
  return fresh;
}

/** Sweeps up a hopper can pass for a raked shaft, so a kind that was only guessed does not rule out a wall. */
function* stackOnce(
  sections: readonly KnownFit[],
  { fitOptions, kind, isKindChosen }: SurveyObject,
): Steps<readonly FitOutcome[]> {
  const [first] = sections;
  if (sections.length === 1) return [first.alone];
  const isOpen = KINDS[kind].liesOn === 'ring' && !isKindChosen;
  if (first.stack?.isOpen === isOpen && areSame(first.stack.sections, sections)) return first.stack.outcomes;
  const opened = ({ shots, alone, context }: Section): Section => ({
    shots,
    alone,
    context: { ...context, liesOn: null },
  });
  const outcomes = yield* fitStack(isOpen ? sections.map(opened) : sections, fitOptions);
  first.stack = { sections, isOpen, outcomes };
  return outcomes;
}

function* betterShapeFor(known: KnownFit): Steps<Shape | null> {
  if (known.betterShape === undefined)
    known.betterShape = yield* suggestShape(known.shots, known.alone, known.options, known.context);
  return known.betterShape;
}

/** Sweeps across a hopper or a lying tank pass for rings, but many of them for poor ones. */
function* betterShapeForRings([{ stack, options, context }]: readonly KnownFit[]): Steps<Shape | null> {
  if (!stack || stack.betterShape !== undefined) return stack?.betterShape ?? null;
  const poor = stack.outcomes.filter((each) => each.ok && POOR_RINGS.includes(each.fit.verdict));
  if (poor.length < SHARE_OF_POOR_RINGS * stack.outcomes.length) return null;
  const shots = stack.sections.flatMap((section) => section.shots);
  return (stack.betterShape = yield* suggestShape(shots, poor[0], options, context));
}

function lineOfRings(outcomes: readonly FitOutcome[]): Vec | null {
  const centroids = outcomes.flatMap((outcome) => (outcome.ok ? outcome.fit.centroid : []));
  return centroids.length > 1 ? normalize(subtract(centroids[centroids.length - 1], centroids[0])) : null;
}

/** The only object's surface also takes the shots between its rings, unless the user has taken them off. */
const shotsOnShell = (project: Project, object: SurveyObject): readonly SurveyPoint[] =>
  project.objects.length > 1 || object.rings.length === 1
    ? pointsOf(project, object)
    : project.survey.points.filter(({ ring, pinned }) => ring !== null || !pinned);

function* fitEachPart(project: Project, object: SurveyObject): Steps<ObjectFits> {
  const { fitOptions, shell } = object;
  const { liesOn } = KINDS[object.kind];
  const sections: KnownFit[] = [];
  for (const ring of object.rings) {
    const asked = { shape: 'circle', side: ring.side, liesOn, axisHint: null } as const;
    sections.push(
      yield* fitOnce(
        pointsOf(project, { rings: [ring] }),
        ring.plane ? inPlane(fitOptions)[ring.plane] : fitOptions,
        asked,
        project,
      ),
    );
  }
  const stacked = yield* stackOnce(sections, object);
  const outcomes = object.rings.map(({ plane }, i) => (plane ? sections[i].alone : stacked[i]));

  const whole =
    shell &&
    (yield* fitOnce(
      shotsOnShell(project, object),
      fitOptions,
      { shape: shell.shape, side: shell.side, liesOn: null, axisHint: lineOfRings(outcomes) },
      project,
    ));
  const judged = whole ?? (sections.length === 1 ? sections[0] : null);
  return {
    rings: sections.map(({ shots }, i) => ({ points: shots, outcome: outcomes[i] })),
    shell: whole && { points: whole.shots, outcome: whole.alone },
    // A pile's shape is known, and to try others on a thousand of them doubles the wait.
    betterShape:
      object.kind === 'pile' ? null : yield* judged ? betterShapeFor(judged) : betterShapeForRings(sections),
  };
}

// Keyed by the rings, which an object keeps when its design values change.
const lastFits = new WeakMap<SurveyObject['rings'], { given: readonly unknown[]; fits: ObjectFits }>();

export function* fitObject(project: Project, object: SurveyObject): Steps<ObjectFits> {
  const { rings, shell, fitOptions, kind, isKindChosen } = object;
  const given = [shell, fitOptions, kind, isKindChosen, project.unit];
  const shots = pointsByRing(project.survey.points);
  const last = lastFits.get(rings);
  if (
    last &&
    areSame(last.given, given) &&
    last.fits.rings.every(({ points }, i) => areSame(points, shots.get(rings[i].id) ?? [])) &&
    (!last.fits.shell || areSame(last.fits.shell.points, shotsOnShell(project, object)))
  )
    return last.fits;
  const fits = yield* fitEachPart(project, object);
  lastFits.set(rings, { given, fits });
  return fits;
}
