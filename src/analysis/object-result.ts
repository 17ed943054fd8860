import type { Outline } from '../fitting/fit';
import { areSame, meanBy } from '../math/lists';
import { memoize } from '../math/memoize';
import { mapInSteps, type Steps } from '../math/steps';
import { along, subtract } from '../math/vector';
import { hasSection, KINDS } from '../project/kinds';
import type { SurveyObject } from '../project/objects';
import type { Project } from '../project/project';
import { conversionFactor } from '../project/units';
import { centreLineOf } from './centre-line';
import { fittedOnly, usedIn, type FittedRing, type ObjectResult, type RingResult } from './evaluation';
import { fitObject, type FittedShots, type ObjectFits } from './fit-object';
import { pairAmong } from './flange-pair';
import { leanOfStack, leanOfWall } from './lean';
import { isOutside, objectReadings } from './limit-readings';
import { liningOf } from './lining';
import { ringResult } from './ring-result';
import { soundAmong } from './sound-rings';
import { wallOf } from './tank-wall/wall';

const RINGS_A_STEP = 50;
const VERDICTS_WORST_FIRST = [
  'notOneCircle',
  'wallOrRing',
  'checkPoints',
  'setUpsDisagree',
  'wideScatter',
] as const;

const verdictOf = (result: RingResult): ObjectResult['verdict'] =>
  result.ok ? result.fit.verdict : result.failure;

/** A cylinder stands beside a lone ring that is a circle, and any other surface takes its place. */
function mainOf(rings: readonly RingResult[], shell: RingResult | null): RingResult | null {
  if (rings.length > 1) return null;
  const [only] = rings;
  const isCircle = only.ok && only.fit.verdict !== 'notOneCircle';
  return shell && !(isCircle && only.object.shell?.shape === 'cylinder') ? shell : only;
}

/** Rings weigh by their shots, which puts it at the mean height of those. */
function meanOutline(rings: readonly FittedRing[]): Outline | null {
  if (rings.length === 0) return null;
  const total = usedIn(rings);
  const first = rings[0].fit;
  return rings.reduce<Outline>(
    ({ center, radius }, { fit }) => ({
      center: along(center, subtract(fit.center, first.center), fit.used.length / total),
      radius: radius + ((fit.radius - first.radius) * fit.used.length) / total,
    }),
    first,
  );
}

/** The place of the lowest sound ring. */
const lowestAmong = memoize((rings: readonly FittedShots[]): number | undefined => {
  const circles = rings.flatMap(({ outcome }, place) =>
    outcome.ok && outcome.fit.verdict !== 'notOneCircle' && !outcome.fit.isOnEdge
      ? { fit: outcome.fit, place }
      : [],
  );
  return soundAmong(circles, true)[0]?.place;
});

const lastResults = new WeakMap<SurveyObject, { fits: ObjectFits; result: ObjectResult }>();

const outcomesOf = ({ shell, rings }: ObjectFits): unknown[] =>
  [shell, ...rings].map((shots) => shots?.outcome);

/** All that the object's own shots give. Its place in a schedule depends on the other objects too. */
export function* objectResult(project: Project, object: SurveyObject): Steps<ObjectResult> {
  const fits = yield* fitObject(project, object);
  const last = lastResults.get(object);
  if (last && (last.fits === fits || areSame(outcomesOf(last.fits), outcomesOf(fits)))) return last.result;
  const kind = KINDS[object.kind];
  const metre = conversionFactor('m', project.unit);
  const lowest = lowestAmong(fits.rings);
  const rings = yield* mapInSteps(
    object.rings,
    (ring, i) => ringResult(object, ring, fits.rings[i], { metre, isLowest: i === lowest }),
    RINGS_A_STEP,
  );
  const shell =
    object.shell && fits.shell && ringResult(object, object.shell, fits.shell, { metre, isLowest: false });
  const main = mainOf(rings, shell);
  const counted = (main ? [main] : rings).filter(({ points }) => points.some(({ included }) => included));
  const circles = fittedOnly(counted).filter(({ fit }) => fit.verdict !== 'notOneCircle');
  const lying = circles.filter(({ fit }) => Math.abs(fit.normal.z) > Math.SQRT1_2);
  const isStack = !kind.isStrung && 2 * lying.length >= circles.length;
  const sound = soundAmong(circles, isStack);
  const foreign = new Set<RingResult>(circles);
  for (const result of sound) foreign.delete(result);

  const doubtful = counted.filter((result) => verdictOf(result) !== 'good' || foreign.has(result));
  const verdicts = doubtful.map((result) => (foreign.has(result) ? 'checkPoints' : verdictOf(result)));
  const hasLean = isStack && (kind.sections.includes('lean') || object.design.leanTolerance !== null);
  const lean = !hasLean ? null : main && sound.length > 0 ? leanOfWall(sound[0]) : leanOfStack(sound);
  const wall = wallOf(sound, lean?.rate);
  const pair = pairAmong(counted);
  const readings = objectReadings({ object, counted, shell, main, lean, wall, pair });
  const result: ObjectResult = {
    object,
    rings,
    shell,
    main,
    counted,
    sound,
    foreign,
    doubtful,
    verdict: VERDICTS_WORST_FIRST.find((verdict) => verdicts.includes(verdict)) ?? verdicts[0] ?? 'good',
    outline: meanOutline(
      sound.length === 0 ? fittedOnly(counted) : kind.placedAt === 'top' ? sound.slice(-1) : sound,
    ),
    meanRadius: sound.length > 0 ? meanBy(sound, ({ fit }) => fit.radius) : null,
    lean,
    wall,
    lining: hasSection(object.kind, 'lining') ? liningOf(sound) : null,
    centreLine: lean?.between && hasSection(object.kind, 'centreLine') ? centreLineOf(sound) : null,
    pair,
    placement: null,
    hasNamesake: false,
    readings,
    isOutside: readings.some(isOutside),
    betterShape: fits.betterShape,
  };
  lastResults.set(object, { fits, result });
  return result;
}
