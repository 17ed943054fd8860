import { tQuantile } from '../math/student';
import { DEGREE, length } from '../math/vector';
import type { Answer } from './answer';
import type { FitWarning, Verdict } from './fit';
import { intervalsOf } from './intervals';
import { LIMITS } from './limits';
import { RADIUS, type Setting } from './model';
import {
  hasWideScatter,
  isShapeless,
  leastTestableOn,
  ordinaryNoise,
  resolutionOf,
  scatterOf,
} from './shape-checks';
import type { Solution } from './solve';

interface Findings {
  /** Of the sound shots, with no radius held. */
  readonly unheld: Answer;
  readonly intervals: ReturnType<typeof intervalsOf>;
  readonly arcDeg: number;
  readonly hasAlternative: boolean;
  readonly suspectsMoveAnswer: boolean;
}

const VERDICTS_BY_WEIGHT = [
  'notOneCircle',
  'wallOrRing',
  'checkPoints',
  'wideScatter',
  'heldRadiusDisagrees',
  'noRedundancy',
] as const;
const ON_CIRCLE = [...VERDICTS_BY_WEIGHT, 'shortArc'] as const;
const ON_SURFACE = [...VERDICTS_BY_WEIGHT, 'weakAxis', 'shortArc', 'untested'] as const;

export function isNotOneShape({ whole, sound, unheld }: Solution, setting: Setting): boolean {
  const isMostlySuspect = whole.spotCount - sound.spotCount > LIMITS.mostSuspects * whole.spotCount;
  return isMostlySuspect || isShapeless(unheld.model, unheld.fit, setting);
}

/** By more than luck, and more than any form of the object could explain. */
function disagrees(heldRadius: number, unheld: Answer, setting: Setting): boolean {
  const { model, fit } = unheld.fitted;
  const dof = fit.count - model.unknowns.length;
  if (dof < 1 || !fit.cofactors) return false;
  const sigma =
    Math.max(scatterOf(model, fit), resolutionOf(fit, setting)) * Math.sqrt(fit.cofactors[RADIUS][RADIUS]);
  const allowed = Math.max(
    tQuantile(LIMITS.luck / 2, dof) * sigma,
    intervalsOf(unheld, null, setting)?.radius ?? 0,
  );
  return Math.abs(heldRadius - unheld.figure.radius) > allowed;
}

function hasWeakAxis({ unheld, intervals }: Findings, setting: Setting): boolean {
  const { model, fit } = unheld.fitted;
  if (model.shape === 'circle') {
    // The tilt of a small pipe is never sharp, but it moves no point of the ring far.
    const harmless = (LIMITS.clearly * ordinaryNoise(setting)) / fit.radius / DEGREE;
    return intervals !== null && intervals.worstTiltDeg > Math.max(LIMITS.weakTiltDeg, harmless);
  }
  // Shots in one plane fix no surface, though their noise can seem to.
  const noise = Math.max(unheld.weighing?.noise ?? 0, resolutionOf(fit, setting));
  return (
    intervals === null ||
    Math.sqrt(fit.spread.minor) < LIMITS.clearly * noise ||
    intervals.worstTiltDeg > LIMITS.sameAxisDeg ||
    Math.max(intervals.radius, length(intervals.center)) > LIMITS.shapeless.across * fit.radius
  );
}

/** Judges the shots that remain once the strays are set aside. */
export function verdictOf(
  solution: Solution,
  findings: Findings,
  setting: Setting,
): { verdict: Verdict; warnings: FitWarning[] } {
  const { suspects, choice } = solution;
  const { model, spotCount, heldRadius } = solution.whole;
  const { unheld, arcDeg } = findings;
  const { weighing, fitted } = unheld;
  const notOneCircle = isNotOneShape(solution, setting);
  const plainScatter = scatterOf(model, fitted.fit);
  // What a taper or a lean explains is not scatter.
  const scatter =
    weighing && weighing.slopeChance > 0.5 ? Math.min(plainScatter, weighing.noise) : plainScatter;
  const areForm =
    spotCount >= LIMITS.showsForm &&
    !findings.suspectsMoveAnswer &&
    suspects.every(({ standing }) => standing === 'near');
  const hasRedundancy = spotCount > model.unknowns.length;
  const untested = spotCount < leastTestableOn(model);
  const shortArc = model.shape !== 'sphere' && arcDeg < LIMITS.arcDeg.short;
  const applies: Record<FitWarning, boolean> = {
    notOneCircle,
    wallOrRing: findings.hasAlternative,
    checkPoints: !notOneCircle && suspects.length > 0 && !areForm,
    wideScatter: !notOneCircle && hasWideScatter(model, fitted.fit, setting, scatter),
    noRedundancy: !hasRedundancy,
    shortArc,
    partialArc: hasRedundancy && !shortArc && arcDeg < LIMITS.arcDeg.partial,
    untested: hasRedundancy && untested,
    // At one or two degrees of freedom, only a gross error stands out.
    weakTest:
      !untested &&
      spotCount < LIMITS.leastTestable + 2 &&
      setting.options.accuracy === null &&
      suspects.length === 0,
    plumbWall: choice.levelledFor === 'plumbWall',
    heldRadiusDisagrees: heldRadius !== null && disagrees(heldRadius, unheld, setting),
    weakAxis: !notOneCircle && hasWeakAxis(findings, setting),
  };
  const verdicts: readonly (Verdict & FitWarning)[] = model.shape === 'circle' ? ON_CIRCLE : ON_SURFACE;
  return {
    verdict: verdicts.find((verdict) => applies[verdict]) ?? 'good',
    warnings: (Object.keys(applies) as FitWarning[]).filter((warning) => applies[warning]),
  };
}
