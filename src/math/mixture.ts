/** One normal distribution of a mixture. The weights of a mixture add up to 1. */
export interface Bell {
  readonly weight: number;
  readonly mean: number;
  readonly sigma: number;
}

// Page's logistic form of the normal distribution, which is within 0.0002 of it.
const [LINEAR, CUBIC] = [1.5976, 0.070566];

/** How much of the mixture lies within ± `width`, and how fast that grows. */
function heldWithin(bells: readonly Bell[], width: number): { share: number; growth: number } {
  let share = 0;
  let growth = 0;
  const { exp } = Math;
  for (let k = 0, count = bells.length; k < count; k++) {
    const { weight, mean, sigma } = bells[k];
    for (let side = -1; side <= 1; side += 2) {
      const z = (width + side * mean) / sigma;
      const below = z < 6 ? 1 / (1 + exp(-z * (LINEAR + CUBIC * z * z))) : 1;
      share += weight * (below - 0.5);
      if (z * z < 36) growth += (weight * below * (1 - below) * (LINEAR + 3 * CUBIC * z * z)) / sigma;
    }
  }
  return { share, growth };
}

/** The least half-width about zero, from `least` up, that holds this share. Newton's method, within a bracket. */
export function halfWidthHolding(bells: readonly Bell[], wanted: number, least: number): number {
  let low = least;
  let high = bells.reduce((most, { mean, sigma }) => Math.max(most, Math.abs(mean) + 3 * sigma), least);
  let width = least;
  while (high - low > 1e-3 * high) {
    const { share, growth } = heldWithin(bells, width);
    if (Math.abs(share - wanted) < 2e-4) break;
    if (share < wanted) low = width;
    else high = width;
    const next = width + (wanted - share) / growth;
    width = next > low && next < high ? next : (low + high) / 2;
  }
  return width;
}
