import { cloudOf, type Cloud } from '../math/cloud';
import { medianOf } from '../math/order';
import { mapInSteps, type Steps } from '../math/steps';
import { cross, DEGREE, distance, length, scale, sideways, subtract, UP, type Vec } from '../math/vector';
import { circleFor } from './adjust';
import { answerOf, type Answer } from './answer';
import { describeFit } from './describe-fit';
import type { Fit, FitOptions, FitOutcome, Outline, Section } from './fit';
import { fitCircle, placeAround, planeSigma, type CircleFit } from './fit-circle';
import { LIMITS } from './limits';
import type { Fitted, Setting } from './model';
import { fitPlane } from './plane';
import { WALL } from './shapes/circle';
import { solve } from './solve';
import { screen } from './suspects';
import { chanceOf } from './weigh';

/** A section that may lie on an upright shell, with the circle that its sound shots make in plan. */
type Member = { readonly place: number; readonly alone: Fit; readonly cloud: Cloud; readonly fit: CircleFit };
/** What the radius and the centre gain for each unit of height, and the odds that the wall runs so and does not step. */
type Slope = { readonly taper: number; readonly lean: Vec; readonly odds: number };

const offPlumb = ({ x, y }: Vec): number => Math.hypot(x, y);

/** That of the wall from one section to another. A ledge or a roof is no wall, and has none. */
function taperBetween(a: Outline, b: Outline): number {
  const taper = (b.radius - a.radius) / (b.center.z - a.center.z);
  return Math.abs(taper) < Math.tan(LIMITS.steepDeg * DEGREE) ? taper : 0;
}

const mayBeOnWall = ({ alone, context: { shape, liesOn } }: Section): boolean =>
  alone.ok && shape === 'circle' && liesOn !== 'ring' && !alone.fit.isOnEdge;

function memberOf(section: Section, place: number): Member[] {
  if (!section.alone.ok || !mayBeOnWall(section) || section.alone.fit.verdict === 'notOneCircle') return [];
  const alone = section.alone.fit;
  const marked = new Set(alone.suspects.map(({ index }) => index));
  const cloud = cloudOf(alone.used.filter((i) => !marked.has(i)).map((i) => section.shots[i]));
  const fit = fitCircle(cloud, WALL);
  return fit ? [{ place, alone, cloud, fit }] : [];
}

/** Those whose centres stand over one another, from the lowest up. A group of stations is not among them. */
function plumbLineOf(members: readonly Member[]): Member[] {
  const { x, y } = cloudOf(members.map(({ fit }) => fit.center));
  const middle = { x: medianOf(x), y: medianOf(y), z: 0 };
  const away = ({ fit }: Member): number => offPlumb(subtract(fit.center, middle));
  const { fit: main } = members.reduce((best, each) => (away(each) < away(best) ? each : best));
  const isInLine = ({ fit }: Member): boolean => {
    const apart = subtract(fit.center, main.center);
    const byLean = LIMITS.sameAxisDeg * DEGREE * Math.abs(apart.z) + LIMITS.offWall.share * main.radius;
    // A sweep that climbs a hopper makes a circle off its axis.
    const byTaper = (planeSigma(fit) + planeSigma(main)) * Math.abs(taperBetween(fit, main));
    return offPlumb(apart) <= byLean + LIMITS.clearly * byTaper;
  };
  return members.filter(isInLine).sort((a, b) => a.fit.center.z - b.fit.center.z);
}

/** Its tilt is real where it stands square to the line of centres, or the stack is too low to say that it does not. */
function keepsTilt({ alone, cloud }: Member, rise: Vec): boolean {
  const { radius, intervals } = alone;
  const { normal } = alone.alternative ? fitPlane(cloud, 'free') : alone;
  const isTilted = offPlumb(normal) > 2 * (intervals?.tiltDeg ?? LIMITS.weakTiltDeg) * DEGREE;
  const isSquare = length(cross(rise, normal)) < offPlumb(rise) / 2;
  return isTilted && (isSquare || rise.z < LIMITS.shapeless.across * radius);
}

function slopeAt(fits: readonly Outline[], k: number): Slope {
  const [below, above] = [fits[k - 1] ?? fits[k], fits[k + 1] ?? fits[k]];
  const rise = subtract(above.center, below.center);
  if (rise.z < LIMITS.flat * below.radius) return { taper: 0, lean: scale(UP, 0), odds: 1 };
  const taper = taperBetween(below, above);
  const from = Math.max(0, Math.min(k - 1, fits.length - 3));
  const [a, b, c] = fits.slice(from, from + 3);
  const alike = LIMITS.sameTaper + LIMITS.shapeless.across * Math.abs(taper);
  const isShared = c && Math.abs(taperBetween(a, b) - taperBetween(b, c)) < alike;
  const { strong, slight } = LIMITS.odds;
  const odds = isShared ? strong : Math.abs(taper) < 2 * LIMITS.taper.size ? slight : 1 / slight;
  return { taper, lean: scale(sideways(rise, UP), 1 / rise.z), odds };
}

/** Slides each shot along the wall to its section's mean height, and keeps as much depth as the slope is in doubt. */
function slid(cloud: Cloud, fit: CircleFit, { taper, lean, odds }: Slope): Cloud {
  const { cos, sin, outOfPlane } = placeAround(cloud, fit);
  const x = cloud.x.map((east, i) => east - outOfPlane[i] * (lean.x + taper * cos[i]));
  const y = cloud.y.map((north, i) => north - outOfPlane[i] * (lean.y + taper * sin[i]));
  const doubt = odds < LIMITS.odds.strong ? 1 : LIMITS.sameTaper / LIMITS.taper.size;
  return { x, y, z: outOfPlane.map((height) => fit.center.z + doubt * height), count: cloud.count };
}

/** Sliding changes the circles that the slopes come from, so it is repeated. */
function* slidFits(stack: readonly Member[]): Steps<Outline[]> {
  let fits = stack.map(({ fit }) => fit);
  const refit = ({ cloud }: Member, k: number) =>
    fitCircle(slid(cloud, fits[k], slopeAt(fits, k)), WALL) ?? fits[k];
  for (let round = 0; round < 3; round++) fits = yield* mapInSteps(stack, refit, 1);
  return fits;
}

/** Weighs a wall that runs on to the neighbouring sections against one that steps. The loser widens the interval. */
function answerOnSlope(asShot: Fitted, slope: Slope): Answer {
  const { setting, spotCount, center, radius } = asShot;
  const stepped = answerOf(asShot);
  const fit = circleFor({ ...asShot, cloud: slid(asShot.cloud, asShot, slope) }, { ...setting, spotCount });
  if (!fit) return stepped;
  const sloped = answerOf(fit);
  const chance = chanceOf(fit, asShot, slope.odds, slope.taper);
  const moved = Math.max(distance(sloped.figure.center, center), Math.abs(sloped.figure.radius - radius));
  if (setting.method !== 'auto' || chance < 0.5 || moved <= fit.resolution)
    return { ...stepped, rival: { ...sloped, chance } };
  const sizes = { taper: Math.abs(slope.taper), lean: length(slope.lean) };
  const counts = (name: 'taper' | 'lean') => LIMITS.clearly * sizes[name] >= sizes.taper + sizes.lean;
  const allowedFor = [...new Set([...sloped.allowedFor, ...(['taper', 'lean'] as const).filter(counts)])];
  return { ...sloped, allowedFor, rival: { ...stepped, chance: 1 - chance } };
}

function* fitOnWall({ shots, alone }: Section, setting: Setting, slope: Slope | null): Steps<FitOutcome> {
  const solution = yield* solve(shots, setting);
  if (typeof solution === 'string' || solution.whole.model !== WALL) return alone;
  const answer = slope ? answerOnSlope(solution.whole, slope) : undefined;
  // The ends of a sweep climb the taper, and are suspect only until they have slid.
  const retest = answer && solution.suspects.length > 0 ? yield* screen(answer.fit) : null;
  const cleared = retest?.core.every(Boolean) ? { suspects: [], sound: solution.whole } : {};
  return { ok: true, fit: yield* describeFit({ ...solution, ...cleared }, answer) };
}

/**
 * Where the rings of an object are sections of one upright shell, fits them in plan and allows for the taper
 * and lean between them. Any ring that this does not change keeps its `alone`.
 */
export function* fitStack(sections: readonly Section[], options: FitOptions): Steps<readonly FitOutcome[]> {
  const outcomes = sections.map(({ alone }) => alone);
  const half = Math.max(1, outcomes.filter(({ ok }) => ok).length / 2);
  const mayBeLevel = options.plane === 'auto' || options.plane === 'level';
  if (!mayBeLevel || sections.filter(mayBeOnWall).length <= half) return outcomes;
  const members = (yield* mapInSteps(sections, memberOf, 1)).flat();
  const stack = members.length > half ? plumbLineOf(members) : [];
  if (stack.length <= half) return outcomes;

  const [{ fit: lowest }, { fit: top }] = [stack[0], stack[stack.length - 1]];
  const asShot = subtract(top.center, lowest.center);
  const isTower = asShot.z > stack[stack.length >> 1].fit.radius;
  const widens = Math.abs(taperBetween(lowest, top)) > 2 * LIMITS.taper.size;
  const isHopper = widens && asShot.z > LIMITS.shapeless.across * top.radius;
  const fits = isTower || isHopper ? yield* slidFits(stack) : null;
  const rise = fits ? subtract(fits[stack.length - 1].center, fits[0].center) : asShot;
  // Sliding stands a hopper up, and tips a stepped wall over.
  const leansMore = (a: Vec, b: Vec) => offPlumb(a) > 2 * Math.max(offPlumb(b), LIMITS.lean.size * rise.z);
  const { strong, slight } = LIMITS.odds;
  const shown = leansMore(asShot, rise) ? { odds: strong } : leansMore(rise, asShot) && { odds: 1 / slight };
  const slopes = fits && fits.map((_, k) => ({ ...slopeAt(fits, k), ...shown }));
  for (const [k, { place, alone, fit }] of stack.entries()) {
    const { context } = sections[place];
    const steepness = slopes ? Math.hypot(slopes[k].taper, length(slopes[k].lean)) : 0;
    const noticed = Math.max(alone.resolution, LIMITS.negligible * alone.rmse);
    const slope = slopes && steepness * Math.sqrt(fit.planeSquares) > noticed ? slopes[k] : null;
    if (keepsTilt(stack[k], rise) || (!slope && (context.liesOn || options.plane === 'level'))) continue;
    // A tower all but proves its wall. A low stack that is shot all round may be flanges, whose own planes count.
    const mayBeFlange = !isTower && alone.arcDeg >= LIMITS.arcDeg.partial;
    const wallOdds = mayBeFlange ? 1 / LIMITS.stillPossible : strong;
    outcomes[place] = yield* fitOnWall(sections[place], { ...options, ...context, wallOdds }, slope);
  }
  return outcomes;
}
