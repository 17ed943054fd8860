import { tQuantile } from '../math/student';
import { DEGREE, length } from '../math/vector';
import { formOf, surestOf, type Answer } from './answer';
import type { Fit, FitWarning, Verdict } from './fit';
import { intervalsOf, type AllIntervals } from './intervals';
import { LIMITS } from './limits';
import { ordinaryNoise, RADIUS } from './model';
import { hasWideScatter, isShapeless } from './shape-checks';
import type { Solution } from './solve';
import { leastTestableOn } from './suspects';

type Findings = Pick<Fit, 'arcDeg' | 'alternative' | 'withoutSuspects'> & { intervals: AllIntervals | null };

const OF_SHOTS = ['notOneCircle', 'wallOrRing', 'checkPoints', 'setUpsDisagree', 'wideScatter'] as const;
const ON_CIRCLE = [...OF_SHOTS, 'heldRadiusDisagrees', 'noRedundancy', 'shortArc'] as const;
const ON_SURFACE = [...OF_SHOTS, 'heldRadiusDisagrees', 'weakAxis', 'shortArc', 'untested'] as const;

export const isNotOneShape = ({ whole, sound, unheld }: Solution): boolean =>
  whole.spotCount - sound.spotCount > LIMITS.mostSuspects * whole.spotCount || isShapeless(unheld);

/** What a taper or a lean explains is not scatter. */
function scatterLeft({ fit }: Answer): number {
  const weighing = formOf(fit);
  const slopes = weighing?.likeliest.has.some((name) => name === 'taper' || name === 'lean');
  return weighing && slopes ? Math.min(fit.scatter, weighing.likeliest.noise) : fit.scatter;
}

/** By more than luck, and more than any form of the object could explain. */
function disagrees(heldRadius: number, unheld: Answer): boolean {
  const { count, unknowns, cofactors, scatter, resolution } = unheld.fit;
  if (count <= unknowns.length || !cofactors) return false;
  const sigma = Math.max(scatter, resolution) * Math.sqrt(cofactors[RADIUS][RADIUS]);
  const byLuck = tQuantile(LIMITS.luck / 2, count - unknowns.length) * sigma;
  return Math.abs(heldRadius - unheld.figure.radius) > Math.max(byLuck, intervalsOf(unheld)?.radius ?? 0);
}

function hasWeakAxis(unheld: Answer, intervals: AllIntervals | null): boolean {
  const { model, radius, setting, spread, resolution } = unheld.fit;
  if (!intervals) return model.shape !== 'circle';
  // The tilt of a small ring is never sharp, but it moves no point of the ring far.
  const harmlessDeg = (LIMITS.clearly * ordinaryNoise(setting)) / radius / DEGREE;
  if (model.shape === 'circle') return intervals.worstTiltDeg > Math.max(LIMITS.weakTiltDeg, harmlessDeg);
  // Shots in one plane fix no surface, though their noise can seem to.
  const isFlat = Math.sqrt(spread.minor) < LIMITS.clearly * Math.max(scatterLeft(unheld), resolution);
  const doubt = Math.max(intervals.radius, length(intervals.center));
  return isFlat || intervals.worstTiltDeg > LIMITS.sameAxisDeg || doubt > LIMITS.shapeless.across * radius;
}

/** Judges the shots that remain once the strays are set aside. `unheld` is the answer of the sound ones. */
export function verdictOf(solution: Solution, unheld: Answer, found: Findings): [Verdict, FitWarning[]] {
  const { suspects, sorted } = solution;
  const { model, spotCount, unknowns, radius, setting } = solution.whole;
  const notOneCircle = isNotOneShape(solution);
  const mayBeForm =
    spotCount >= LIMITS.showsForm && suspects.every(({ standing }) => standing !== 'secondRing');
  const hasRedundancy = spotCount > model.unknowns.length;
  const untested = spotCount < leastTestableOn(model);
  const shortArc = model.shape !== 'sphere' && found.arcDeg < LIMITS.arcDeg.short;
  const applies: Record<FitWarning, boolean> = {
    notOneCircle,
    wallOrRing: found.alternative !== null,
    checkPoints: found.withoutSuspects !== null && (found.withoutSuspects.movesAnswer || !mayBeForm),
    setUpsDisagree: !notOneCircle && surestOf(solution.whole)?.has.includes('setUps') === true,
    wideScatter:
      !notOneCircle && hasWideScatter(unheld.fit) && hasWideScatter(unheld.fit, scatterLeft(unheld)),
    noRedundancy: !hasRedundancy,
    shortArc,
    partialArc: hasRedundancy && !shortArc && found.arcDeg < LIMITS.arcDeg.partial,
    untested: hasRedundancy && untested,
    // At one or two degrees of freedom, only a gross error stands out.
    weakTest: !untested && spotCount < LIMITS.leastTestable + 2 && !setting.accuracy && suspects.length === 0,
    plumbWall: sorted.levelledFor === 'plumbWall',
    heldRadiusDisagrees: !unknowns.includes(RADIUS) && disagrees(radius, unheld),
    weakAxis: !notOneCircle && hasWeakAxis(unheld, found.intervals),
  };
  const verdict = (model.shape === 'circle' ? ON_CIRCLE : ON_SURFACE).find((each) => applies[each]) ?? 'good';
  return [verdict, (Object.keys(applies) as FitWarning[]).filter((warning) => applies[warning])];
}
