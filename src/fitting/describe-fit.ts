import { pick, type Cloud } from '../math/cloud';
import { isWorthAStep, type Steps } from '../math/steps';
import { cross, length, subtract } from '../math/vector';
import { circleFor } from './adjust';
import { answerOf, type Answer } from './answer';
import { arcCovered } from './arc';
import type { Fit, SetAside } from './fit';
import { placeAround, placementScratch, type Placement } from './fit-circle';
import { alternativeTo, intervalsOf, wallLeanOf } from './intervals';
import { LIMITS } from './limits';
import { isRing } from './model';
import type { Solution } from './solve';
import type { Failed } from './sort-shots';
import { isNotOneShape, verdictOf } from './verdict';

/** Distances from the surface and along the normal, to keep; and directions round the normal, to use at once. */
function residualsFrom({ fit, figure }: Answer, cloud: Cloud): Placement {
  const { cos, sin } = placementScratch(cloud.count);
  const into = { radial: new Float64Array(cloud.count), outOfPlane: new Float64Array(cloud.count), cos, sin };
  placeAround(cloud, figure, into);
  const isStraight = figure.taper === 0 && fit.model.shape !== 'sphere';
  return isStraight ? into : { ...into, radial: fit.model.place(cloud, figure).radial };
}

function summaryOf({ radial, outOfPlane }: Placement, used: readonly number[]) {
  // prettier-ignore
  let inward = 0, outward = 0, from = Infinity, to = -Infinity, squares = 0;
  for (let k = 0, count = used.length; k < count; k++) {
    const across = radial[used[k]];
    const height = outOfPlane[used[k]];
    if (across < inward) inward = across;
    if (across > outward) outward = across;
    if (height < from) from = height;
    if (height > to) to = height;
    squares += across * across;
  }
  return { inward, outward, extent: { from, to }, rmse: Math.sqrt(squares / used.length) };
}

function measured(failed: readonly Failed[], cloud: Cloud, sound: Answer): SetAside[] {
  if (failed.length === 0) return [];
  const indexes = failed.map(({ index }) => index);
  const { radial, outOfPlane } = residualsFrom(sound, pick(cloud, indexes));
  return failed.map(({ index, reason, standing }, i) => {
    return { index, reason, radial: radial[i], outOfPlane: outOfPlane[i], isFar: standing === 'far' };
  });
}

/** The answer, with the other plane as its rival where the shots leave that possible. */
function answerTo({ sorted: { rival }, whole }: Solution): Answer {
  if (!rival) return answerOf(whole);
  const { method, heldRadius } = whole.setting;
  const { cloud, count, spotCount } = whole;
  const isAtHand = rival.fit.cloud === cloud && spotCount === count && method !== 'geometric' && !heldRadius;
  const other = isAtHand ? rival.fit : circleFor({ ...rival.fit, cloud }, { method, heldRadius, spotCount });
  return { ...answerOf(whole), rival: other ? { ...answerOf(other), chance: rival.chance } : undefined };
}

function outlineOfSound({ figure }: Answer, sound: Answer): Fit['withoutSuspects'] {
  const { model, resolution, scatter } = sound.fit;
  const { center, radius, normal } = sound.figure;
  const apart = subtract(figure.center, center);
  // Along a wall or an axis, the centre is only where the shots happened to fall.
  const moved = length(isRing(model) || model.shape === 'sphere' ? apart : cross(apart, normal));
  const turned = radius * length(cross(figure.normal, normal));
  const shift = Math.max(moved, turned, Math.abs(figure.radius - radius));
  return { center, radius, movesAnswer: shift > Math.max(resolution, LIMITS.negligible * scatter) };
}

/** The whole result. A section of a stack brings its own answer. */
export function* describeFit(solution: Solution, answer = answerTo(solution)): Steps<Fit> {
  const { cloud, used, whole, sorted } = solution;
  if (isWorthAStep(cloud)) yield;
  const sound = solution.sound === whole ? answer : answerOf(solution.sound);
  const unheld = solution.sound === solution.unheld ? sound : answerOf(solution.unheld);
  const isOneShape = !isNotOneShape(solution);
  const lean = isOneShape ? wallLeanOf(solution.sound) : null;
  if (isWorthAStep(cloud)) yield;
  const placement = residualsFrom(answer, cloud);
  const { arcDeg } = arcCovered(placement, used);
  const { inward, outward, extent, rmse } = summaryOf(placement, used);
  const suspects = isOneShape ? measured(solution.suspects, cloud, sound) : [];
  const withoutSuspects = suspects.length > 0 ? outlineOfSound(answer, sound) : null;
  const alternative = answer.rival && isOneShape ? alternativeTo(answer, answer.rival) : null;
  const intervals = intervalsOf(answer);
  const findings = { intervals, arcDeg, withoutSuspects, alternative };
  const [verdict, warnings] = verdictOf(solution, unheld, findings);
  const { center, radius, normal, u, v, taper } = answer.figure;
  const { allowedFor, radiusIfShifted = null } = answer;
  const { plane, centroid, model } = whole;
  // prettier-ignore
  return {
    center, radius, normal, u, v, taper, plane, centroid, extent, used, rmse, arcDeg,
    intervals, suspects, withoutSuspects, allowedFor, radiusIfShifted, alternative, lean, verdict, warnings,
    shape: model.shape,
    levelledFor: sorted.levelledFor ?? null,
    isOnEdge: whole.isOnEdge,
    planeRmse: Math.sqrt(whole.planeSquares / whole.count),
    residuals: { radial: placement.radial, outOfPlane: placement.outOfPlane },
    largestInward: inward,
    largestOutward: outward,
    resolution: sound.fit.resolution,
    setAside: measured(solution.setAside, cloud, sound),
    plain: allowedFor.length > 0 ? { center: whole.center, radius: whole.radius } : null,
  };
}
