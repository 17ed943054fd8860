import type { FittedRing } from '../../analysis/evaluation';
import type { Settlement } from '../../analysis/settlement';
import { add, bearingOf } from '../../math/vector';
import { present, type Fact, type FactSection } from '../facts';
import type { Format } from '../format';
import { dialOf } from '../plots/dial';

export function formFacts(result: FittedRing, format: Format): FactSection {
  const { roundness, roundnessWithSetAside, flatness, ovality, levels } = result.form;
  const { fit } = result;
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

export function settlementFacts(
  { amplitude, lowBearingDeg, stations }: Settlement,
  format: Format,
): FactSection {
  const worst = (key: 'u' | 's') =>
    stations.reduce((most, station) =>
      Math.abs(station[key] ?? 0) > Math.abs(most[key] ?? 0) ? station : most,
    );
  const isLevel = Number(format.residual(amplitude)) === 0;
  return {
    title: 'Settlement',
    facts: [
      {
        label: 'Rigid tilt, amplitude',
        value: format.small(amplitude),
        note: isLevel ? undefined : `Lowest on bearing ${format.bearing(lowBearingDeg)}`,
      },
      ...(['u', 's'] as const).map((key) => ({
        label: `Largest ${key.toUpperCase()}`,
        value: format.signedSmall(worst(key)[key] ?? 0),
        note: `At ${worst(key).point.label}`,
      })),
    ],
  };
}
