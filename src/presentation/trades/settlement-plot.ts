import { RIGID_TILT, valueAt, WHOLE_CURVE, type Weighting } from '../../analysis/settlement/harmonics';
import type { Settlement } from '../../analysis/settlement/settlement';
import { allIndexes } from '../../math/indexes';
import type { Level } from '../../project/levels';
import { present, sentences } from '../facts';
import type { Format } from '../format';
import { chart, onceRound, type Series } from '../plots/chart';
import { thinned, type Mark, type Plot, type Spot } from '../plots/plot';

const CURVE_STEPS = 240;

/** The heights round the edge, over the cosine that a rigid tilt would give. */
export function cosinePlot(
  { basis, curve, stations, levels }: Settlement,
  origin: string,
  format: Format,
): Plot {
  const [mean] = curve.coefficients;
  const spotAt = (bearingDeg: number, height: number): Spot => ({
    x: bearingDeg * format.angleScale,
    y: (height - mean) * format.residualScale,
  });
  const markOf = ({ label, bearingDeg, height }: Level, key: number): Mark => ({
    ...spotAt(bearingDeg, height),
    key,
    label,
  });
  const traced = (weight: Weighting): Spot[] =>
    allIndexes(CURVE_STEPS + 1).map((k) =>
      spotAt((360 * k) / CURVE_STEPS, valueAt(curve, (360 * k) / CURVE_STEPS, weight)),
    );
  const shots = thinned(
    allIndexes(basis === 'stations' ? 0 : levels.length),
    (i) => levels[i].bearingDeg / 360,
    levels.map(({ height }) => height),
  );
  const marks = stations
    .map((station, k): Mark => ({
      ...markOf(station, k),
      flag: station.mark === 'outside' ? 'outside' : undefined,
    }))
    .sort((a, b) => a.x - b.x);
  const plot = chart({
    title: 'Settlement and its cosine',
    description: sentences(
      `Heights about ${format.length(mean)}. The cosine is the rigid tilt, and U is the distance from it.`,
      shots.length > 0 && 'Grey dots are the shots.',
      marks.some(({ flag }) => flag) && 'Square: over the allowable S.',
    ),
    ...onceRound(origin, format),
    yName: format.residualUnit,
    zero: 'y',
    series: present<Series>([
      { ink: 'hairline', marks: shots.map((i) => markOf(levels[i], i)) },
      { name: 'Cosine', ink: 'setOut', dashed: true, marks: [], path: traced(RIGID_TILT) },
      {
        name: 'Edge',
        ink: 'tint',
        labelled: true,
        marks,
        path: basis === 'curve' ? traced(WHOLE_CURVE) : undefined,
        joined: stations.every(({ s }) => s !== null),
      },
    ]),
  });
  // A station is no one point, so there is nothing for a tap to open.
  return { ...plot, marks: [] };
}
