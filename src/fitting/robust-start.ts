import { pick } from '../math/cloud';
import { allIndexes, sampleIndexes } from '../math/indexes';
import { ascendingOrder } from '../math/order';
import { seededRandom } from '../math/random';
import type { Steps } from '../math/steps';
import { tQuantile } from '../math/student';
import { adjust, type Task } from './adjust';
import type { FitFailure } from './fit';
import { EFFORT, LIMITS } from './limits';
import { distancesOf, ordinaryNoise, type Figure, type Fitted } from './model';
import { isShapeless } from './shape-checks';
import { areParallel } from './shapes/cylinder';
import { nearIndexes } from './spots';

const smallest = (values: ArrayLike<number>, count: number) => ascendingOrder(values).slice(0, count);

/** The `kept` points that are nearest to a figure, and the sum of their squared distances. */
function coreAround({ model, cloud }: Task, figure: Figure, kept: number) {
  const distances = distancesOf(cloud, model, figure);
  const members = smallest(distances, kept);
  return { figure, members, sum: members.reduce((sum, i) => sum + distances[i] * distances[i], 0) };
}

type Core = ReturnType<typeof coreAround>;

const bestCores = (task: Task, figures: readonly Figure[], kept: number, most: number): Core[] =>
  figures
    .map((figure) => coreAround(task, figure, kept))
    .sort((a, b) => a.sum - b.sum)
    .slice(0, most);

/** The surfaces that these starts lead to, the best first. */
function* minimaFrom(task: Task, starts: readonly Figure[]): Steps<Fitted[]> {
  const found: (Fitted | null)[] = [];
  for (const start of starts) found.push(yield* adjust(task, start));
  return found.filter((fit) => fit !== null).sort((a, b) => a.radialSquares - b.radialSquares);
}

/** Surfaces through the points that are near each other, and through handfuls that may be free of the bad ones. */
function* guessSurfaces({ model, cloud, setting }: Task, kept: number): Steps<Figure[]> {
  const nearOnes = nearIndexes(cloud);
  const near = nearOnes.length < kept ? cloud : pick(cloud, nearOnes);
  yield;
  const guesses = model.starts(near, kept);
  const minima = yield* minimaFrom({ model, cloud: near, setting }, guesses);
  if (minima[0]?.scatter <= ordinaryNoise(setting)) return [minima[0]];
  const random = seededRandom(near.count);
  const size = model.unknowns.length + 2;
  for (let draw = 0; draw < EFFORT.handfuls && size < near.count; draw++) {
    const handful = { model, cloud: pick(near, smallest(allIndexes(near.count).map(random), size)), setting };
    const cores = bestCores(handful, model.starts(handful.cloud, size), size, EFFORT.followed / 2);
    const starts = cores.map(({ figure }) => figure);
    guesses.push(...(yield* minimaFrom(handful, starts)));
  }
  return guesses.concat(minima);
}

type Start = Pick<Core, 'figure' | 'members'> | undefined;

/** Three points fix a circle, so its own start has already tried enough of them. */
export function startOfCircle({ model, cloud }: Task, kept: number, hopeless: number): Start {
  const figure = model.starts(cloud, kept, kept * hopeless ** 2)[0];
  return figure && { figure, members: smallest(distancesOf(cloud, model, figure), kept) };
}

/** The surface with the least sum of its `kept` smallest squares (after Rousseeuw), if anything fits. */
export function* startOfSurface(task: Task, kept: number): Steps<Start> {
  const { model, cloud, setting } = task;
  let figures = yield* guessSurfaces(task, kept);
  // The best are fitted again and again to their nearest points, so that many bad shots lose their pull together.
  for (let most: number = EFFORT.handfuls; most > 1; most /= 2) {
    const cores = bestCores(task, figures, kept, most);
    figures = [];
    for (const { figure, members } of cores)
      figures.push((yield* adjust({ model, cloud: pick(cloud, members), setting }, figure)) ?? figure);
  }
  return bestCores(task, figures, kept, 1)[0];
}

/**
 * The surface that fits sound spots best. Where they cannot tell it from another, as the corners of a box lie
 * on three cylinders, only a hint of the axis can choose.
 */
export function* chooseSurface({ model, cloud, setting }: Task, found: Figure[]): Steps<Figure | FitFailure> {
  const sample = pick(cloud, sampleIndexes(cloud.count, EFFORT.sample));
  const starts = model.starts(sample, sample.count).concat(found);
  const minima = yield* minimaFrom({ model, cloud: sample, setting }, starts);
  if (minima.length === 0 || isShapeless(minima[0])) return minima[0] ?? 'noSurface';
  const dof = sample.count - model.unknowns.length;
  const { scatter, resolution } = minima[0];
  // Two variances with the same degrees of freedom are compared by Student's t.
  const asGood = minima.filter((fit) => {
    const ratio = Math.max(fit.scatter, resolution) / Math.max(scatter, resolution);
    return (Math.sqrt(dof) / 2) * (ratio - 1 / ratio) < tQuantile(2 * LIMITS.luck, dof);
  });
  // The two ends of a thin pipe are also two patches of a far larger one.
  const tied = asGood.filter((fit) => asGood.every(({ radius }) => fit.radius < LIMITS.clearly * radius));
  if (tied.every(({ normal }) => areParallel(normal, tied[0].normal, LIMITS.sameAxisDeg)))
    return tied[0] ?? 'noSurface';
  const { axisHint } = setting;
  const hinted = axisHint && tied.find((fit) => areParallel(fit.normal, axisHint, EFFORT.directionsApartDeg));
  return hinted ?? 'severalSurfaces';
}
