import type { FittedRing } from '../../analysis/evaluation';
import type { Fit, FitWarning, Shape, Verdict } from '../../fitting/fit';
import { distance } from '../../math/vector';
import { idsOf } from '../../project/edit-points';
import type { SurveyPoint } from '../../project/project';
import { sentences, type Remedy, type Statement } from '../facts';
import { countOf, isOrAre, labelsOf, listInWords, type Format } from '../format';

export const verdictTitle = (verdict: Verdict, shape: Shape): string =>
  ({
    good: 'Good fit',
    notOneCircle: `Not one ${shape}`,
    wallOrRing: 'Shots on a plumb wall, or a tilted ring?',
    checkPoints: 'Check these points',
    setUpsDisagree: 'Two sides disagree',
    wideScatter: 'Wide scatter',
    heldRadiusDisagrees: 'The points disagree with the held radius',
    noRedundancy: 'No redundancy',
    shortArc: 'Short arc',
    weakAxis: `The ${shape === 'circle' ? 'tilt' : shape} is poorly fixed`,
    untested: 'Too few points to find a bad shot',
  })[verdict];

export const excludeRemedy = (suspects: readonly SurveyPoint[]): Remedy => ({
  act: 'exclude',
  pointIds: idsOf(suspects),
  label: `Exclude ${suspects.length === 1 ? suspects[0].label : suspects.length === 2 ? 'both' : `all ${countOf(suspects.length, 'point')}`}`,
});

export const wallOrRingRemedies = (scope: number): Remedy[] => [
  { act: 'options', scope, change: { plane: 'level' }, label: 'Plumb wall' },
  { act: 'options', scope, change: { plane: 'free' }, label: 'Tilted ring' },
];

/** A verdict judges the shots that remain, so it always says how many do not. */
export function withSetAside(verdict: Statement, aside: readonly SurveyPoint[]): Statement {
  const { length } = aside;
  if (length === 0) return verdict;
  const label = length === 1 ? `Put ${aside[0].label} back` : `Put all ${countOf(length, 'shot')} back`;
  return {
    ...verdict,
    brief: `${verdict.title}, with ${countOf(length, 'shot')} set aside`,
    detail: `${verdict.detail} ${countOf(length, 'shot')} off the object ${isOrAre(length)} set aside: ${labelsOf(aside)}.`,
    remedies: [
      ...(verdict.remedies ?? []),
      { act: 'putBack', pointIds: idsOf(aside), weight: 'plain', label },
    ],
  };
}

/** The warnings worth telling beside the verdict. */
export const cautionsOf = ({ verdict, warnings, withoutSuspects }: Fit): FitWarning[] =>
  warnings
    .filter(
      (code) =>
        code !== verdict && verdict !== 'notOneCircle' && !(code === 'plumbWall' && verdict === 'wallOrRing'),
    )
    // The arc and the tilt are those of the circle which the suspects have spoilt.
    .filter(
      (code) =>
        !(
          withoutSuspects?.movesAnswer &&
          (code === 'shortArc' || code === 'partialArc' || code === 'weakAxis')
        ),
    );

const ALLOWANCES = { oval: 'an oval', taper: 'a taper', lean: 'a lean', setUps: 'a shift between two sides' };

export function allowanceOf({ fit }: FittedRing, format: Format): Statement | null {
  if (fit.allowedFor.length === 0) return null;
  return {
    tone: 'info',
    title: `Allowed for ${listInWords(fit.allowedFor.map((allowance) => ALLOWANCES[allowance]))}`,
    detail: sentences(
      'The points show it beyond doubt.',
      fit.plain &&
        `A plain ${fit.shape} would have a radius of ${format.length(fit.plain.radius)}, and its centre ${format.small(distance(fit.plain.center, fit.center))} away.`,
    ),
  };
}
