import { setAsideIn, suspectsIn, type FittedRing } from '../../analysis/evaluation';
import type { Fit, FitWarning, PlaneKind, Verdict } from '../../fitting/fit';
import { LIMITS } from '../../fitting/limits';
import { sentences, type Remedy, type Statement } from '../facts';
import { countOf, labelsOf, type Format } from '../format';
import { compared } from './circle-facts';
import { excludeRemedy, verdictTitle, wallOrRingRemedies, withSetAside } from './verdict';

/** The held plane that the ring is nearest to. */
const likelyPlane = ({ normal }: Fit): PlaneKind =>
  Math.abs(normal.z) < Math.SQRT1_2 ? 'vertical' : 'level';

export function statementOf(code: Verdict | FitWarning, result: FittedRing, format: Format): Statement {
  const { fit, object } = result;
  const isCircle = fit.shape === 'circle';
  const isHeld = object.fitOptions.heldRadius !== null;
  const arc = format.angle(fit.arcDeg);
  const rmse = format.small(fit.rmse);
  const say = (verdict: Verdict, detail: string, advice?: string, more?: Partial<Statement>): Statement => ({
    tone: 'caution',
    title: verdictTitle(verdict, fit.shape),
    detail,
    advice,
    ...more,
  });
  const toPlane = (plane: PlaneKind, label: string): Remedy => ({
    act: 'options',
    scope: object.id,
    change: { plane },
    label,
  });
  const repeats = (mostSpots: number): string | false =>
    fit.used.length > mostSpots && 'A spot shot twice counts once.';
  const split = { remedies: isCircle ? [{ act: 'group', label: 'Split into rings' } as const] : [] };
  switch (code) {
    case 'good':
      return {
        ...say(code, `${countOf(fit.used.length, 'point')} agree, with an RMSE of ${rmse}.`),
        tone: 'good',
      };
    case 'checkPoints': {
      const suspects = suspectsIn([result]);
      const without = fit.withoutSuspects?.movesAnswer ? fit.withoutSuspects : null;
      const [verb, pronoun] = suspects.length === 1 ? ['does', 'it'] : ['do', 'them'];
      const detail = `${labelsOf(suspects)} ${verb} not fit the rest. The answer ${without ? '' : 'hardly '}changes without ${pronoun}.`;
      return say(code, detail, 'Exclude a bad shot; keep a real dent.', {
        comparison: without ? compared(['With', 'Without'], [fit, without], format) : undefined,
        remedies: [{ ...excludeRemedy(suspects), weight: 'filled' }],
      });
    }
    case 'wallOrRing': {
      const other = fit.alternative ?? fit;
      const [wall, ring] = other.plane === 'level' ? [other, fit] : [fit, other];
      const detail = `The points fit both: a radius of ${format.length(wall.radius)} on a wall, or ${format.length(ring.radius)} on a ring.`;
      return say(code, detail, 'Choose before you use the figures.', {
        comparison: compared(['Plumb wall', 'Tilted ring'], [wall, ring], format),
        remedies: wallOrRingRemedies(object.id),
      });
    }
    case 'setUpsDisagree':
      return say(
        code,
        sentences(
          'The shots on one side are shifted against the rest: a station or its backsight is out, or the wall has a large dent.',
          fit.radiusIfShifted !== null &&
            `If it is a station, the radius is ${format.length(fit.radiusIfShifted)}.`,
        ),
        'Check the stations before you use these figures.',
      );
    case 'wideScatter':
      return say(
        code,
        `The points are far off the ${fit.shape} for its size, and no single shot explains it.`,
        'Look at the plots for bad shots, a second ring or a real distortion.',
        split,
      );
    case 'shortArc': {
      const effect = fit.intervals?.radius
        ? `the radius may be off by ${format.small(fit.intervals.radius)}`
        : 'the centre is poorly fixed';
      return say(
        code,
        `The points cover only ${arc}, so ${effect}, however small the RMSE.`,
        `Shoot further round${isHeld ? '' : ', or hold the radius'}.`,
      );
    }
    case 'noRedundancy':
      return say(
        code,
        sentences('Any three points fit a circle exactly.', repeats(3)),
        'Shoot at least five to find a bad one.',
        { title: 'No redundancy; quality cannot be judged.' },
      );
    case 'notOneCircle':
      return say(
        code,
        `Too many points are off any one ${fit.shape}, so do not use these figures.`,
        `Exclude what does not belong${isCircle ? ', or split them into rings' : ''}.`,
        { ...split, tone: 'danger' },
      );
    case 'weakAxis':
      return isCircle
        ? say(
            code,
            'The ring can turn about the line of the shots, and an offset magnifies that.',
            'Shoot further round, or hold the plane if you know it.',
            { remedies: fit.plane === 'free' ? [toPlane(likelyPlane(fit), `Hold ${likelyPlane(fit)}`)] : [] },
          )
        : say(
            code,
            'The points scatter widely or cover little of it.',
            'Check them, and shoot further round and along the surface.',
          );
    case 'untested':
      return isCircle
        ? say(code, sentences(repeats(4)), 'Shoot at least five; eight or more make the test sharp.', {
            tone: 'info',
          })
        : say(
            code,
            `The RMSE is ${rmse}, but on a ${fit.shape} it takes ${LIMITS.leastTestableOnSurface} points to single one out, and a spot shot twice counts once.`,
            'Shoot more.',
          );
    case 'heldRadiusDisagrees':
      return say(
        code,
        'They show another radius, beyond their scatter.',
        'Check the value, its unit and the target offset.',
      );
    case 'partialArc':
      return {
        tone: 'info',
        title: 'Seen from one side',
        detail: `The points cover ${arc}. The unseen side may be out of round, and the intervals are wider for that.`,
        advice: 'A few shots on the far side would narrow them.',
      };
    case 'weakTest':
      return {
        tone: 'info',
        title: 'Only a gross error would stand out',
        detail: sentences('With so few points, judge by the RMSE too.', repeats(6)),
        advice: 'Shoot eight or more, or give the point accuracy under Method and plane.',
      };
    case 'plumbWall':
      return {
        tone: 'info',
        title: 'Fitted level, as a plumb wall',
        detail: 'The shots are at mixed heights, and make a circle in plan.',
        remedies: [{ ...toPlane('free', 'Use the free plane'), weight: 'plain' }],
      };
  }
}

export const verdictOf = (result: FittedRing, format: Format): Statement =>
  withSetAside(statementOf(result.fit.verdict, result, format), setAsideIn([result]));
