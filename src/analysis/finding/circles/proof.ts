import { LIMITS } from '../limits';
import type { Site } from '../site';
import { depthOf, type Outline } from './outline';

/** How much of a circle, or of its arc, the shots must fill to be more than a few bunches. */
const FILLED = { leastDeg: 72, plentyDeg: 150, allRoundDeg: 240, ofAny: 0.6, ofSlender: 0.7 };

/** The evidence that all of a group lies so near a circle, where nothing else is about. */
export const evidenceOf = ({ spots, radius, scatter }: Outline): number =>
  spots > 3 ? (spots - 3) * Math.log((LIMITS.surroundings * radius) / (2 * scatter)) : 0;

export const isTight = (outline: Outline): boolean => evidenceOf(outline) >= LIMITS.proof - 1;

export const isStout = ({ metre }: Site, outline: Outline): boolean =>
  depthOf(outline) <= Math.max(2 * outline.radius, LIMITS.oneLevelMetres * metre);

/** Any two plumb lines of shots lie on some slender cylinder. */
export function looksBuilt({ metre }: Site, outline: Outline): boolean {
  const { radius, scatter, filledDeg, arcDeg } = outline;
  if (depthOf(outline) > 2 * radius && filledDeg < FILLED.ofSlender * arcDeg && outline.spots > 3)
    return false;
  if (filledDeg >= FILLED.allRoundDeg && outline.spots > 4 * LIMITS.provingSpots) return true;
  return scatter <= Math.max(LIMITS.roundScatterMetres * metre, (LIMITS.roundScatter * radius) / 5);
}

export const proves = (site: Site, outline: Outline, evidence: number): boolean =>
  outline.spots >= LIMITS.provingSpots && evidence >= LIMITS.proof && looksBuilt(site, outline);

/** Some circle passes roughly through any three bunches of shots, so one that is little filled must be very round. */
export function isTooRough({ arcDeg, filledDeg, scatter, radius }: Outline): boolean {
  const isFilled =
    filledDeg >= Math.max(LIMITS.leastLoneArcDeg, Math.min(FILLED.plentyDeg, FILLED.ofAny * arcDeg));
  return scatter > (isFilled ? 2 * LIMITS.roundScatter : LIMITS.roundScatter / 8) * radius;
}

export const showsItsCurve = ({ arcDeg, filledDeg }: Outline): boolean =>
  arcDeg >= LIMITS.leastLoneArcDeg && filledDeg >= FILLED.leastDeg;

/** Whether a circle that was searched for shows enough of itself to be an object with no neighbour. */
export const canStandAlone = (site: Site, outline: Outline): boolean =>
  outline.spots >= LIMITS.provingSpots &&
  showsItsCurve(outline) &&
  !isTooRough(outline) &&
  looksBuilt(site, outline);
