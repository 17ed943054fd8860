import { indexesWhere, pick, sampleIndexes, type Cloud } from '../math/cloud';
import type { Steps } from '../math/steps';
import { tQuantile } from '../math/student';
import type { FitFailure } from './fit';
import type { CircleFit } from './fit-circle';
import type { Screening } from './judge';
import { EFFORT, LIMITS } from './limits';
import type { Figure, Model, Setting } from './model';
import { minimaFrom } from './robust-start';
import { isShapeless, resolutionOf, scatterOf } from './shape-checks';
import { areParallel } from './shapes/axis';

/**
 * The surface that fits the sound spots best. Where they cannot tell it from another, as the corners of a box
 * lie on three cylinders, only a hint of the axis can choose.
 */
export function* chooseSurface(
  model: Model,
  spots: Cloud,
  screening: Screening | null,
  setting: Setting,
): Steps<Figure | FitFailure> {
  const sound = screening ? pick(spots, indexesWhere(screening.core, 1)) : spots;
  const sample = pick(sound, sampleIndexes(sound.count, EFFORT.sample));
  const starts = model.starts(sample, sample.count).concat(screening?.coreFit ?? []);
  const minima = yield* minimaFrom(model, sample, starts);
  if (minima.length === 0) return 'noSurface';
  const dof = sample.count - model.unknowns.length;
  const scatter = (fit: CircleFit): number =>
    Math.max(scatterOf(model, fit), resolutionOf(minima[0], setting));
  // Two variances with the same degrees of freedom are compared by Student's t.
  const tied = minima.filter((fit) => {
    const ratio = scatter(fit) / scatter(minima[0]);
    return (Math.sqrt(dof) / 2) * (ratio - 1 / ratio) < tQuantile(2 * LIMITS.luck, dof);
  });
  if (tied.length < 2 || isShapeless(model, minima[0], setting)) return minima[0];
  const { axisHint } = setting.context;
  return (
    tied.find(({ normal }) => axisHint && areParallel(normal, axisHint, EFFORT.directionsApartDeg)) ??
    'severalSurfaces'
  );
}
