import type { Cloud } from '../math/cloud';
import { mapInSteps, type Steps } from '../math/steps';
import { distance, length, scale, sideways, subtract, UP, type Vec } from '../math/vector';
import { answerOf, evidenceOf, type Answer, type Fitted } from './answer';
import type { Allowance, Outline } from './fit';
import { fitCircle, placeAround, type CircleFit } from './fit-circle';
import type { Rival } from './intervals';
import { LIMITS } from './limits';
import type { Setting } from './model';
import { resolutionOf } from './shape-checks';
import { WALL } from './shapes/circle';
import { weigh } from './weigh';

/** What the radius and the centre gain for each unit of height, between a section's neighbours. */
export interface Slope {
  readonly taper: number;
  readonly lean: Vec;
  /** The odds that the wall runs so, and does not step. */
  readonly odds: number;
}

export interface InPlan {
  readonly cloud: Cloud;
  readonly fit: CircleFit;
}

const taperBetween = (below: Outline, above: Outline): number =>
  (above.radius - below.radius) / (above.center.z - below.center.z);

function slopeAt(fits: readonly Outline[], k: number): Slope {
  const [below, above] = [fits[k - 1] ?? fits[k], fits[k + 1] ?? fits[k]];
  const rise = subtract(above.center, below.center);
  const taper = taperBetween(below, above);
  const from = Math.max(0, Math.min(k - 1, fits.length - 3));
  const [first, second, third] = fits.slice(from, from + 3);
  const isShared =
    third && Math.abs(taperBetween(first, second) - taperBetween(second, third)) < LIMITS.sameTaper;
  const { strong, slight } = LIMITS.odds;
  const isUsual = Math.abs(taper) < 2 * LIMITS.taper.size;
  return {
    taper,
    lean: scale(sideways(rise, UP), 1 / rise.z),
    odds: isShared ? strong : isUsual ? slight : 1 / slight,
  };
}

/** Each shot's place in plan, once it has slid along the wall to its section's mean height. */
function slid({ cloud, fit }: InPlan, { taper, lean }: Slope): Cloud {
  const { cos, sin, outOfPlane } = placeAround(cloud, fit);
  return {
    ...cloud,
    x: cloud.x.map((x, i) => x - outOfPlane[i] * (lean.x + taper * cos[i])),
    y: cloud.y.map((y, i) => y - outOfPlane[i] * (lean.y + taper * sin[i])),
  };
}

/** For sections from the lowest up. Sliding changes the circles that the slopes come from, so it is repeated. */
export function* slopesOf(sections: readonly InPlan[]): Steps<Slope[]> {
  let fits = sections.map(({ fit }) => fit);
  for (let round = 0; round < 2; round++) {
    const last = fits;
    const refit = ({ cloud }: InPlan, k: number): CircleFit =>
      fitCircle(slid({ cloud, fit: last[k] }, slopeAt(last, k)), WALL) ?? last[k];
    fits = yield* mapInSteps(sections, refit, 1);
  }
  return fits.map((_, k) => slopeAt(fits, k));
}

/** How far the slope moves a typical shot of the section. */
export const slideOf = ({ planeSquares, count }: CircleFit, { taper, lean }: Slope): number =>
  (Math.abs(taper) + length(lean)) * Math.sqrt(planeSquares / count);

/** Weighs a wall that runs on to the neighbouring sections against one that steps. The loser widens the interval. */
export function weighSlide(
  asShot: Fitted,
  slope: Slope,
  setting: Setting,
): { answer: Answer; rival: Rival | null } {
  const stepped = answerOf(asShot, setting);
  const { method } = setting.options;
  const cloud = slid(asShot, slope);
  const fit = fitCircle(cloud, { plane: 'level', method, heldRadius: asShot.heldRadius });
  if (!fit) return { answer: stepped, rival: null };
  const sloped = answerOf({ ...asShot, cloud, fit }, setting);
  const [ofStepped, ofSloped] = [stepped, sloped].map(
    ({ fitted, weighing }) =>
      (weighing ?? (fitted.spotCount > 3 ? weigh(evidenceOf(fitted, setting)) : null))?.logEvidence ?? 0,
  );
  const chance = 1 / (1 + Math.exp(ofStepped - ofSloped) / slope.odds);
  const moved = Math.max(
    distance(sloped.figure.center, asShot.fit.center),
    Math.abs(sloped.figure.radius - asShot.fit.radius),
  );
  if (method !== 'auto' || chance < 0.5 || moved <= resolutionOf(fit, setting))
    return { answer: stepped, rival: { answer: sloped, chance } };
  const sizes = { taper: Math.abs(slope.taper), lean: length(slope.lean) };
  const causes = (['taper', 'lean'] as const).filter(
    (name) => LIMITS.clearly * sizes[name] >= sizes.taper + sizes.lean,
  );
  const allowedFor = [...new Set<Allowance>([...sloped.allowedFor, ...causes])];
  return { answer: { ...sloped, allowedFor }, rival: { answer: stepped, chance: 1 - chance } };
}
