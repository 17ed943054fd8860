import type { Subject } from '../analysis/subject';
import type { FitOptions } from '../fitting/fit';
import { present, type FactSection } from './facts';
import type { Format } from './format';
import { hasOwnOffsets, targetOffsetSummary } from './option-summaries';
import { designMethod } from './staking/design-facts';
import { levelListMethod } from './trades/level-list';

const METHOD_NAMES = {
  auto: 'Taubin, allowing for an oval, taper or lean that is beyond doubt',
  taubin: 'Taubin',
  geometric: 'Geometric least squares',
};

const PLANE_NAMES = {
  auto: 'Least squares; level on plumb walls',
  free: 'Least squares',
  level: 'Held level',
  vertical: 'Held vertical',
};

export const methodBasis = ({ levelList, designCircle }: Subject): string =>
  designCircle
    ? 'The design values are those entered for this job.'
    : levelList
      ? "The shell's values are those entered for this job."
      : 'Each point is tested against a fit without it, at 1% false alarms a ring. Suspect points stay in the fit unless they are shown as excluded or set aside. Intervals are 95% and allow for an unseen oval, taper or lean. Tolerances are those entered for this job.';

export function methodFacts(
  { objects, rings, levelList, designCircle }: Subject,
  format: Format,
): FactSection {
  if (designCircle) return designMethod(designCircle, format);
  if (levelList) return levelListMethod(format);
  const ofEach = (describe: (options: FitOptions) => string): string =>
    [...new Set(objects.map(({ object }) => describe(object.fitOptions)))].join('; or, by object, ');
  const byPoint = hasOwnOffsets(rings) && 'By point';
  return {
    title: 'Method',
    facts: present([
      {
        label: 'Circle',
        value: ofEach(({ method, heldRadius }) => METHOD_NAMES[heldRadius === null ? method : 'geometric']),
      },
      { label: 'Plane', value: ofEach(({ plane }) => PLANE_NAMES[plane]) },
      objects.some(({ object }) => object.fitOptions.heldRadius !== null) && {
        label: 'Held radius',
        value: ofEach(({ heldRadius }) => (heldRadius === null ? 'None' : format.length(heldRadius))),
      },
      {
        label: 'Point accuracy',
        value: ofEach(({ accuracy }) => (accuracy === null ? 'From the scatter' : format.small(accuracy))),
      },
      {
        label: 'Target offset',
        value: ofEach(
          (options) => present([targetOffsetSummary(options, format), byPoint]).join(' · ') || 'None',
        ),
      },
      {
        label: 'Units',
        value: `${format.unit}; residuals ${format.residualUnit}; ${format.axisNames.join(', ')}`,
      },
    ]),
  };
}
