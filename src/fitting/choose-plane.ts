import type { Steps } from '../math/steps';
import { indexesWhere, pick, type Cloud } from '../math/cloud';
import { fitCircle, planeSigma, radialSigma, type CircleFit } from './fit-circle';
import { tiltSigmaFactor } from './intervals';
import type { FitOptions, PlaneKind, RingFit } from './ring-fit';
import { isLine, isShapeless } from './shape-checks';
import { tQuantile } from '../math/student';
import { LEAST_TESTABLE, resolutionOf, screen, type Screening } from './suspects';

export interface PlaneChoice {
  readonly plane: PlaneKind;
  readonly levelledFor: RingFit['levelledFor'];
  /** Null where the points could not be tested. */
  readonly screening: Screening | null;
}

const WALL_SCATTER = 5;
/** Where the two fits differ by less than this share of the radius, the free one stays, and with it the settlement. */
const NEGLIGIBLE = 5e-5;
/** Heights that scatter by more than this share of the radius are no settlement, and their tilt is chance. */
export const BEYOND_SETTLEMENT = 0.01;
/** On a flat ring that is held level, a height that is off by this share of the radius is still a blunder. */
const WRONG_HEIGHT = 0.1;
/** Fewer wall shots can lie near a tilted plane by luck. */
const RIM_POINTS = 8;

export const isMostlySuspect = ({ core, coreFit }: Screening): boolean => 3 * coreFit.count < 2 * core.length;

function isFlat(fit: CircleFit, decimalStep: number): boolean {
  const scatter = Math.max(radialSigma(fit), resolutionOf(fit, decimalStep));
  if (fit.upright) return scatter < 0.02 * fit.radius && !isShapeless(fit);
  return planeSigma(fit) <= Math.min(WALL_SCATTER * scatter, 0.002 * fit.radius);
}

/** The points lie in no plane, yet make a circle in plan. With `mustMatter`, the two fits must also differ. */
function isPlumbWall(cloud: Cloud, decimalStep: number, mustMatter: boolean): boolean {
  const free = fitCircle(cloud, { plane: 'free' });
  const level = fitCircle(cloud, { plane: 'level' });
  if (!free || !level || isLine(level, decimalStep) || isShapeless(level)) return false;
  const resolution = resolutionOf(level, decimalStep);
  const shift = Math.hypot(free.center.x - level.center.x, free.center.y - level.center.y);
  const planScatter = Math.max(radialSigma(level), resolution);
  const freeScatter = Math.max(radialSigma(free), resolution);
  // Heights that happen to lie near a tilted plane cut the wall in an ellipse, which only the plan shows round.
  const cutsAnEllipse = !free.upright && freeScatter > 2 * WALL_SCATTER * planScatter;
  return (
    (planeSigma(free) > WALL_SCATTER * planScatter || cutsAnEllipse) &&
    radialSigma(level) <= 2 * freeScatter &&
    (!mustMatter ||
      planeSigma(free) > BEYOND_SETTLEMENT * level.radius ||
      Math.max(shift, Math.abs(free.radius - level.radius)) >
        Math.max(2 * resolution, NEGLIGIBLE * level.radius))
  );
}

/** Four shots cannot be tested, so three at one level and a fourth off it may be a rim with a wrong height. */
function isWallOfFour(cloud: Cloud, decimalStep: number): boolean {
  const [first, second, third, fourth] = cloud.z.slice(0, 4).sort();
  const free = fitCircle(cloud, { plane: 'free' });
  return (
    free !== null &&
    planeSigma(free) > (BEYOND_SETTLEMENT / 2) * free.radius &&
    Math.min(third - first, fourth - second) > BEYOND_SETTLEMENT * free.radius &&
    isPlumbWall(cloud, decimalStep, true)
  );
}

/** The points lie in a plane, or nearly as a settled rim does, and its tilt is beyond chance. */
function showsTilt(cloud: Cloud, fit: CircleFit, decimalStep: number): boolean {
  if (fit.count < 4) return Math.abs(fit.normal.z) < 0.98;
  if (fit.upright) return true;
  const resolution = resolutionOf(fit, decimalStep);
  const [across, inPlane] = [planeSigma(fit), radialSigma(fit)].map((sigma) => Math.max(sigma, resolution));
  const tilt = Math.acos(Math.min(1, Math.abs(fit.normal.z))) / tiltSigmaFactor(fit);
  const level = (): CircleFit | null => fitCircle(cloud, { plane: 'level' });
  const liesInPlane = across <= WALL_SCATTER * inPlane;
  if (tilt > tQuantile(0.0005, fit.count - 3) * across) {
    const isSettledRim = fit.count >= RIM_POINTS && across <= (BEYOND_SETTLEMENT / 2) * fit.radius;
    return liesInPlane || (isSettledRim && inPlane <= 2 * Math.max(radialSigma(level() ?? fit), resolution));
  }
  // One or two degrees of freedom prove hardly any tilt, so small rings borrow those in the plane.
  // Wall shots can then pass by luck, so the tilt is kept only where it does not move the centre.
  const pooled = Math.hypot(across, inPlane) * Math.SQRT1_2;
  if (fit.count > 5 || !liesInPlane || tilt <= tQuantile(0.005, 2 * (fit.count - 3)) * pooled) return false;
  const { center } = level() ?? fit;
  return Math.hypot(center.x - fit.center.x, center.y - fit.center.y) <= 2 * pooled;
}

/** Settles the plane and the suspect test together, since each depends on the other. Positions are all different. */
export function* choosePlane(
  cloud: Cloud,
  options: FitOptions,
  preferLevel: boolean,
  decimalStep: number,
): Steps<PlaneChoice> {
  const screenIn = (inPlan: boolean): Screening | null => {
    const screening = screen(cloud, { inPlan, decimalStep, accuracy: options.accuracy });
    return screening && !isLine(screening.coreFit, decimalStep) ? screening : null;
  };
  const inSpace = screenIn(false);
  if (options.plane === 'free' || options.plane === 'vertical') {
    return { plane: options.plane, levelledFor: null, screening: inSpace };
  }
  const sound = inSpace && !isMostlySuspect(inSpace) && !isShapeless(inSpace.coreFit) ? inSpace : null;
  const flat = sound !== null && isFlat(sound.coreFit, decimalStep);
  const free: PlaneChoice = { plane: 'free', levelledFor: null, screening: inSpace };
  if (options.plane === 'auto' && flat && !preferLevel) return free;

  yield;
  const inPlan = screenIn(true);
  yield;
  const hasWrongHeight = (): boolean =>
    sound !== null &&
    flat &&
    !sound.coreFit.upright &&
    indexesWhere(sound.core, 0).some(
      (i) => Math.abs(cloud.z[i] - sound.coreFit.center.z) > WRONG_HEIGHT * sound.coreFit.radius,
    );
  const level = (levelledFor: PlaneChoice['levelledFor']): PlaneChoice => ({
    plane: 'level',
    levelledFor,
    screening: hasWrongHeight() ? inSpace : inPlan,
  });
  if (options.plane === 'level') return level(null);
  if (preferLevel) {
    const core = sound ? pick(cloud, indexesWhere(sound.core, 1)) : cloud;
    const fit = sound?.coreFit ?? fitCircle(cloud, { plane: 'free' });
    if (!fit || isShapeless(fit) || !showsTilt(core, fit, decimalStep)) return level('structure');
  }
  if (cloud.count === 4 && isWallOfFour(cloud, decimalStep)) return level('plumbWall');
  if (flat || !inPlan || isMostlySuspect(inPlan)) return free;
  const passedBoth = indexesWhere(inPlan.core, 1).filter((i) => sound?.core[i] !== 0);
  const tested = passedBoth.length >= LEAST_TESTABLE ? passedBoth : indexesWhere(inPlan.core, 1);
  return isPlumbWall(pick(cloud, tested), decimalStep, sound !== null) ? level('plumbWall') : free;
}
