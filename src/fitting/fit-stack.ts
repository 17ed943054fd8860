import { cloudOf } from '../math/cloud';
import { mapInSteps, type Steps } from '../math/steps';
import { cross, DEGREE, length, subtract, UP, type Vec } from '../math/vector';
import { describeFit } from './describe-fit';
import type { Fit, FitOptions, FitOutcome, Section } from './fit';
import { fitCircle } from './fit-circle';
import { LIMITS } from './limits';
import { WALL } from './shapes/circle';
import { slideOf, slopesOf, weighSlide, type InPlan, type Slope } from './slide';
import { solve } from './solve';

/** A section that may lie on an upright shell, with the circle that its sound shots make in plan. */
interface Member extends InPlan {
  readonly place: number;
  readonly alone: Fit;
}

const mayBeOnWall = ({ alone, context }: Section): boolean =>
  alone.ok &&
  context.shape === 'circle' &&
  context.liesOn !== 'ring' &&
  alone.fit.verdict !== 'notOneCircle' &&
  Math.abs(alone.fit.normal.z) >= Math.cos(LIMITS.steepDeg * DEGREE);

function memberOf(section: Section, place: number): Member[] {
  if (!section.alone.ok || !mayBeOnWall(section)) return [];
  const alone = section.alone.fit;
  const marked = new Set(alone.suspects.map(({ index }) => index));
  const cloud = cloudOf(alone.used.filter((i) => !marked.has(i)).map((i) => section.shots[i]));
  const fit = fitCircle(cloud, WALL);
  return fit ? [{ place, alone, cloud, fit }] : [];
}

const offPlumb = ({ x, y }: Vec): number => Math.hypot(x, y);

/** Those whose centres stand over one another, from the lowest up. A group of stations is not among them. */
function plumbLineOf(members: readonly Member[]): Member[] {
  const median = (axis: 'x' | 'y'): number =>
    members.map(({ fit }) => fit.center[axis]).sort((a, b) => a - b)[members.length >> 1];
  const middle = { x: median('x'), y: median('y'), z: 0 };
  const away = ({ fit }: Member): number => offPlumb(subtract(fit.center, middle));
  const { center, radius } = members.reduce((nearest, member) =>
    away(member) < away(nearest) ? member : nearest,
  ).fit;
  return members
    .filter(({ fit }) => {
      const apart = subtract(fit.center, center);
      return (
        offPlumb(apart) <=
        Math.tan(LIMITS.sameAxisDeg * DEGREE) * Math.abs(apart.z) + LIMITS.offWall.share * radius
      );
    })
    .sort((a, b) => a.fit.center.z - b.fit.center.z);
}

/** Its tilt is real where it stands square to the line of centres, or the stack is too low to say that it does not. */
function keepsTilt({ normal, radius, intervals }: Fit, rise: Vec): boolean {
  const isTilted = offPlumb(normal) > LIMITS.clearly * (intervals?.tiltDeg ?? LIMITS.weakTiltDeg) * DEGREE;
  return (
    isTilted &&
    (rise.z < LIMITS.shapeless.along * radius || length(cross(rise, normal)) < length(cross(rise, UP)) / 2)
  );
}

function* refit(
  { shots, context, alone }: Section,
  options: FitOptions,
  wallOdds: number,
  slope: Slope | null,
): Steps<FitOutcome> {
  const setting = { options, context, wallOdds };
  const solution = yield* solve(shots, setting);
  if (typeof solution === 'string' || solution.whole.model !== WALL) return alone;
  const weighed = slope && weighSlide(solution.whole, slope, setting);
  return { ok: true, fit: yield* describeFit(solution, setting, weighed?.answer, weighed?.rival) };
}

/**
 * Where the rings of an object are sections of one upright shell, fits them in plan and allows for the taper
 * and lean between them. Any ring that this does not change keeps its `alone`.
 */
export function* fitStack(sections: readonly Section[], options: FitOptions): Steps<readonly FitOutcome[]> {
  const outcomes = sections.map(({ alone }) => alone);
  const isMost = ({ length: count }: readonly unknown[]): boolean =>
    count > 1 && 2 * count > outcomes.filter(({ ok }) => ok).length;
  if (options.plane === 'free' || options.plane === 'vertical' || !isMost(sections.filter(mayBeOnWall)))
    return outcomes;
  const members = (yield* mapInSteps(sections, memberOf, 1)).flat();
  const stack = isMost(members) ? plumbLineOf(members) : [];
  if (!isMost(stack)) return outcomes;

  const rise = subtract(stack[stack.length - 1].fit.center, stack[0].fit.center);
  const isTall = rise.z > stack[stack.length >> 1].fit.radius;
  const slopes = isTall ? yield* slopesOf(stack) : [];
  for (let k = 0; k < stack.length; k++) {
    const { place, alone, fit } = stack[k];
    const section = sections[place];
    const slide = isTall ? slideOf(fit, slopes[k]) : 0;
    const slope = slide < Infinity && slide > LIMITS.negligible * alone.resolution ? slopes[k] : null;
    const isKnownWall = section.context.liesOn === 'wall';
    if (keepsTilt(alone, rise) || (!slope && (isKnownWall || options.plane === 'level'))) continue;
    // Low courses only settle what was still open; a tower all but proves its wall.
    const wallOdds = isTall || isKnownWall ? LIMITS.odds.strong : 1 / LIMITS.stillPossible;
    outcomes[place] = yield* refit(section, options, wallOdds, slope);
  }
  return outcomes;
}
