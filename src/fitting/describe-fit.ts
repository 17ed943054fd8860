import { pick, type Cloud } from '../math/cloud';
import type { Steps } from '../math/steps';
import { cross, distance, length, subtract } from '../math/vector';
import { answerOf, type Answer } from './answer';
import { arcCovered } from './arc';
import type { Fit, Suspect } from './fit';
import { fitCircle, placeAround, placementScratch, type Placement } from './fit-circle';
import { intervalsOf, type Rival } from './intervals';
import { LIMITS } from './limits';
import type { Setting } from './model';
import { resolutionOf, scatterOf } from './shape-checks';
import type { Solution } from './solve';
import type { Failed } from './sort-shots';
import { isNotOneShape, verdictOf } from './verdict';
import { wallLeanOf } from './wall-lean';

/** Distances from the surface and along the normal, to keep; and directions round the normal, to use at once. */
function residualsFrom({ fitted, figure }: Answer, cloud: Cloud): Placement {
  const { count } = cloud;
  const { cos, sin } = placementScratch(count);
  const into = { radial: new Float64Array(count), outOfPlane: new Float64Array(count), cos, sin };
  placeAround(cloud, figure, into);
  const isStraight = figure.taper === 0 && fitted.model.shape !== 'sphere';
  return isStraight ? into : { ...into, radial: fitted.model.place(cloud, figure).radial };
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

function measured(failed: readonly Failed[], cloud: Cloud, sound: Answer): Suspect[] {
  if (failed.length === 0) return [];
  const { radial, outOfPlane } = residualsFrom(
    sound,
    pick(
      cloud,
      failed.map(({ index }) => index),
    ),
  );
  return failed.map(({ index, reason }, i) => ({
    index,
    reason,
    radial: radial[i],
    outOfPlane: outOfPlane[i],
  }));
}

/** The other plane, where the shots leave it possible. */
function otherPlane({ choice, whole }: Solution, setting: Setting): Rival | null {
  if (!choice.rival) return null;
  const { model, chance } = choice.rival;
  const fit = fitCircle(whole.cloud, {
    plane: model.plane,
    method: setting.options.method,
    heldRadius: whole.heldRadius,
  });
  return fit && { answer: answerOf({ ...whole, model, fit }, setting), chance };
}

/** Worth a question only where it lies over twice the answer's own interval away. */
function alternativeTo(answer: Answer, { fitted, figure }: Answer, setting: Setting): Fit['alternative'] {
  const own = setting.wallOdds === 1 && intervalsOf(answer, null, setting);
  if (!own) return null;
  const { center, radius } = figure;
  const { x, y } = subtract(center, answer.figure.center);
  const differs =
    Math.abs(radius - answer.figure.radius) > 2 * own.radius ||
    Math.abs(x) > 2 * own.center.x ||
    Math.abs(y) > 2 * own.center.y;
  return differs ? { center, radius, plane: fitted.model.isRing ? 'free' : 'level' } : null;
}

function movesAnswer({ figure }: Answer, sound: Answer, setting: Setting): boolean {
  const { model, fit } = sound.fitted;
  const shift = Math.max(
    // Along a wall or an axis, the centre is only where the shots happened to fall.
    model.isRing || model.shape === 'sphere'
      ? distance(figure.center, sound.figure.center)
      : length(cross(subtract(figure.center, sound.figure.center), figure.normal)),
    Math.abs(figure.radius - sound.figure.radius),
    figure.radius * length(cross(figure.normal, sound.figure.normal)),
  );
  return shift > Math.max(resolutionOf(fit, setting), LIMITS.negligible * scatterOf(model, fit));
}

/** The whole result. A section of a stack brings its own answer, and the rival to it. */
export function* describeFit(
  solution: Solution,
  setting: Setting,
  answer = answerOf(solution.whole, setting),
  rival = otherPlane(solution, setting),
): Steps<Fit> {
  const { cloud, used, whole } = solution;
  const { model, fit } = whole;
  const { center, radius, normal, u, v, taper } = answer.figure;
  yield;
  const sound = solution.sound === whole ? answer : answerOf(solution.sound, setting);
  const unheld = solution.sound.heldRadius === null ? sound : answerOf(solution.unheld, setting);
  if (unheld !== answer) yield;
  const placement = residualsFrom(answer, cloud);
  const arcDeg = arcCovered(placement, used);
  const { inward, outward, extent, rmse } = summaryOf(placement, used);
  const isOneShape = !isNotOneShape(solution, setting);
  const suspects = isOneShape ? measured(solution.suspects, cloud, sound) : [];
  const suspectsMoveAnswer = suspects.length > 0 && movesAnswer(answer, sound, setting);
  const alternative = rival && isOneShape ? alternativeTo(answer, rival.answer, setting) : null;
  const intervals = intervalsOf(answer, rival, setting);
  const findings = { unheld, intervals, arcDeg, suspectsMoveAnswer, hasAlternative: alternative !== null };
  const { verdict, warnings } = verdictOf(solution, findings, setting);
  if (!model.isRing) yield;
  // prettier-ignore
  return {
    center, radius, normal, u, v, taper, extent, used, rmse, arcDeg, intervals, suspects, alternative, verdict, warnings,
    shape: model.shape,
    plane: model.plane,
    levelledFor: solution.choice.levelledFor ?? null,
    isOnEdge: fit.upright,
    centroid: fit.centroid,
    planeRmse: Math.sqrt(fit.planeSquares / fit.count),
    residuals: { radial: placement.radial, outOfPlane: placement.outOfPlane },
    largestInward: inward,
    largestOutward: outward,
    resolution: resolutionOf(solution.sound.fit, setting),
    withoutSuspects:
      suspects.length > 0
        ? { center: sound.figure.center, radius: sound.figure.radius, movesAnswer: suspectsMoveAnswer }
        : null,
    setAside: measured(solution.setAside, cloud, sound)
      .map((shot, i) => ({ ...shot, isFar: solution.setAside[i].standing === 'far' })),
    allowedFor: answer.allowedFor,
    plain: answer.allowedFor.length > 0 ? { center: fit.center, radius: fit.radius } : null,
    lean: isOneShape ? wallLeanOf(whole, setting) : null,
  };
}
