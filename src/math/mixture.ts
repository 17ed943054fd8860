/** One normal distribution of a mixture. The weights of a mixture add up to 1. */
export interface Bell {
  readonly weight: number;
  readonly mean: number;
  readonly sigma: number;
}

// Page's logistic form of the normal distribution, which is within 0.0002 of it.
const [LINEAR, CUBIC] = [1.5976, 0.070566];

/** The half-width about zero that holds 95% of the mixture, by Newton's method within a bracket. */
export function halfWidth95(bells: readonly Bell[]): number {
  let [low, high, meanSquare] = [0, 0, 0];
  bells.forEach(({ weight, mean, sigma }) => {
    high = Math.max(high, Math.abs(mean) + 2 * sigma);
    meanSquare += weight * (mean * mean + sigma * sigma);
  });
  let width = Math.min(high, 2 * Math.sqrt(meanSquare));
  for (let round = 0; round < 60 && high > 0; round++) {
    let [excess, density] = [-0.95, 0];
    for (let k = 0; k < 2 * bells.length; k++) {
      const { weight, mean, sigma } = bells[k >> 1];
      const z = (k & 1 ? width + mean : width - mean) / sigma;
      const below = z < 6 ? 1 / (1 + Math.exp(-z * (LINEAR + CUBIC * z * z))) : 1;
      excess += weight * (below - 0.5);
      if (z * z < 36) density += (weight * below * (1 - below) * (LINEAR + 3 * CUBIC * z * z)) / sigma;
    }
    if (Math.abs(excess) < 1e-4) break;
    if (excess < 0) low = width;
    else high = width;
    const next = width - excess / density;
    width = next > low && next < high ? next : (low + high) / 2;
  }
  return width;
}
