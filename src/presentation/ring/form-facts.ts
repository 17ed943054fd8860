import type { FittedRing } from '../../analysis/evaluation';
import { add, bearingOf } from '../../math/vector';
import { present, type Fact, type FactSection } from '../facts';
import type { Format } from '../format';
import { dialOf } from '../plots/dial';

export function formFacts(result: FittedRing, format: Format, { withMinimumZone = false } = {}): FactSection {
  const { roundness, roundnessWithSetAside, flatness, ovality, levels } = result.form;
  const { fit } = result;
  const minimumZone = withMinimumZone ? result.form.minimumZone : null;
  const dial = dialOf(result, format);
  const direction =
    ovality &&
    (dial.isSteep
      ? `${format.angle(dial.angleOf(add(fit.center, ovality.direction)) % 180)} clockwise from the crown, ${dial.view}`
      : `on bearing ${format.bearing(bearingOf(ovality.direction) % 180)}`);
  return {
    title: 'Form',
    facts: present<Fact>([
      { label: 'Roundness', value: format.small(roundness), note: 'Highest less lowest radial residual' },
      minimumZone !== null && {
        label: 'Roundness, minimum zone',
        value: format.small(minimumZone),
        note: 'The narrowest ring of two concentric circles that holds the points',
      },
      roundnessWithSetAside !== null && {
        label: 'With the shots set aside',
        value: format.small(roundnessWithSetAside),
        note: 'Those near the wall, which may be dents',
      },
      fit.shape !== 'circle'
        ? null
        : fit.levelledFor
          ? { label: 'Range of heights', value: format.small(flatness) }
          : {
              label: 'Flatness',
              value: format.small(flatness),
              note: 'Highest less lowest point off the plane',
            },
      ovality && {
        label: 'Largest diameter',
        value: format.length(ovality.largestDiameter),
        note: `Of the best-fit oval, ${direction}`,
      },
      ovality && { label: 'Smallest diameter', value: format.length(ovality.smallestDiameter) },
      ovality && {
        label: 'Ovality',
        value: format.small(ovality.largestDiameter - ovality.smallestDiameter),
        note: `${format.percent(ovality.percent)} of the diameter`,
      },
      levels && { label: 'Crown level', value: format.length(levels.crown) },
      levels && { label: 'Invert level', value: format.length(levels.invert) },
    ]),
  };
}
