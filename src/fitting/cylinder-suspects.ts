import type { Steps } from '../math/steps';
import type { Circle } from '../math/circle';
import { allIndexes, pick, sampleIndexes, type Cloud } from '../math/cloud';
import { CYLINDER_UNKNOWNS, refineCylinder } from './cylinder';
import { minimaFrom, startingSections } from './cylinder-search';
import { nearIndexes } from './far-points';
import { placeAround } from './fit-circle';
import { tQuantile } from '../math/student';

export const LEAST_CYLINDER_POINTS = 7;
export const LEAST_TESTABLE_ON_CYLINDER = 10;
export const SAMPLE_POINTS = 80;
const FOLDS = 10;
/** In a larger sample one point has too little pull to hide itself. */
const FOLDED_UP_TO = 30;
const TRIMMED_FROM = 20;
const TRIMMING_ROUNDS = 3;
const KEPT_SHARE = 0.7;
const FITS_AS_WELL = 1.5;
const MEDIAN_TO_SIGMA = 1.4826;

export interface CylinderScreening {
  /** Indexes into the cloud. */
  readonly suspects: readonly number[];
  /** The cylinder that the other points give, and their scatter. */
  readonly section: Circle;
  readonly sigma: number;
}

/** Whole-number coordinates must not pass as "rounded to the metre". */
export const resolutionOn = ({ radius }: Circle, decimalStep: number): number =>
  Math.min(decimalStep, 0.001 * radius);

const where = (cloud: Cloud, accepts: (index: number) => boolean): Cloud =>
  pick(cloud, allIndexes(cloud.count).filter(accepts));

const distancesFrom = (section: Circle, cloud: Cloud): Float64Array =>
  placeAround(cloud, section).radial.map(Math.abs);

/** Fits again and again to the points that are nearest, so that many bad shots lose their pull together. */
function* trimmed(sample: Cloud, start: Circle): Steps<Circle> {
  let section = start;
  for (let round = 0; round < TRIMMING_ROUNDS; round++) {
    const distances = distancesFrom(section, sample);
    const limit = distances.slice().sort()[Math.floor(KEPT_SHARE * sample.count)];
    const nearest = where(sample, (i) => distances[i] <= limit);
    section = (yield* refineCylinder(nearest, section, 'rough'))?.state ?? section;
  }
  return section;
}

/** Cylinders fitted without some points, any of which may be free of the bad ones. */
function* partialFits(sample: Cloud, minima: readonly Circle[]): Steps<Circle[]> {
  const near = pick(sample, nearIndexes(sample));
  const parts = near.count < sample.count && near.count >= LEAST_CYLINDER_POINTS ? [near] : [];
  const [base = sample] = parts;
  if (base.count >= LEAST_TESTABLE_ON_CYLINDER && base.count <= FOLDED_UP_TO) {
    for (let fold = 0; fold < FOLDS; fold++) parts.push(where(base, (i) => i % FOLDS !== fold));
  }
  const sections: Circle[] = [];
  for (const part of parts) {
    const [best] = yield* minimaFrom(part, startingSections(part, 2));
    if (best) sections.push(best.state);
  }
  if (base.count < TRIMMED_FROM) return sections;
  for (const start of [...minima.slice(0, 2), ...startingSections(base, 2)])
    sections.push(yield* trimmed(base, start));
  return sections;
}

/**
 * Judges the points by the cylinder that leaves the least median residual: that of all points, or one
 * fitted to a part of them. So a stray that drags the whole fit is still found. Null if nothing fits.
 */
export function* screenCylinder(
  cloud: Cloud,
  decimalStep: number,
  accuracy: number | null,
): Steps<CylinderScreening | null> {
  const sample = pick(cloud, sampleIndexes(cloud.count, SAMPLE_POINTS));
  const minima = (yield* minimaFrom(sample, startingSections(sample, 6))).map(({ state }) => state);
  const middle = Math.min(sample.count - 2, (sample.count + CYLINDER_UNKNOWNS) >> 1);
  const scored = (section: Circle) => ({
    section,
    sigma: MEDIAN_TO_SIGMA * distancesFrom(section, sample).sort()[middle],
  });
  const [whole] = minima.slice(0, 1).map(scored);
  const [partial] = (yield* partialFits(sample, minima)).map(scored).sort((a, b) => a.sigma - b.sigma);
  // A partial fit is a little better by chance alone; it must be clearly so to be preferred.
  const best = !whole || (partial && 2 * partial.sigma < whole.sigma) ? partial : whole;
  if (!best) return null;
  const failing = (points: Cloud, { section, sigma }: typeof best): number[] => {
    const t = tQuantile(0.001 / cloud.count, sample.count - CYLINDER_UNKNOWNS);
    const limit = Math.max(2 * resolutionOn(section, decimalStep), t * (accuracy ?? sigma));
    const { radial } = placeAround(points, section);
    return allIndexes(points.count).filter((i) => Math.abs(radial[i]) > limit);
  };
  if (best === whole) {
    const suspects = failing(cloud, best);
    if (suspects.length === 0 || sample === cloud) return { ...best, suspects };
    // The sample may lack the few points that fix the axis. They are sound if it fits as well with them.
    const ofAll = scored((yield* refineCylinder(cloud, best.section, 'rough'))?.state ?? best.section);
    const cleared = { section: ofAll.section, sigma: best.sigma };
    const left = ofAll.sigma < FITS_AS_WELL * best.sigma ? failing(cloud, cleared) : suspects;
    return left.length < suspects.length ? { ...cleared, suspects: left } : { ...best, suspects };
  }
  // The part was chosen for fitting well, so the scatter is taken again from all that pass.
  const failed = failing(sample, best);
  const passed = where(sample, (i) => !failed.includes(i));
  const again =
    passed.count < LEAST_CYLINDER_POINTS ? null : yield* refineCylinder(passed, best.section, 'rough');
  const sigma = again ? Math.sqrt(again.equations.cost / (passed.count - CYLINDER_UNKNOWNS)) : 0;
  const settled = { section: again?.state ?? best.section, sigma: Math.max(sigma, best.sigma) };
  return { ...settled, suspects: failing(cloud, settled) };
}
