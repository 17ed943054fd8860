import { memoize } from '../../math/memoize';
import type { LevelList } from '../../project/levels';
import { conversionFactor } from '../../project/units';
import { LEAST_STATIONS, profileOf, type ProfileFailure } from './profile';
import { judgeSettlement, type Settlement } from './settlement';

/** One standard deviation of a levelled height, where the user gives none. */
export const LEVEL_NOISE_METRES = 0.001;
/** Beyond these the diameter is in another unit than the user thinks. */
const DIAMETER_METRES = { least: 1, most: 500 };
/** So are elevations that span more than this share of it. */
const MOST_RANGE = 0.1;

export type ListFailure = ProfileFailure | 'noDiameter' | 'unlikelyDiameter' | 'unlikelyElevations';

export const settlementOfList = memoize((list: LevelList): Settlement | ListFailure => {
  const { levels, diameter, accuracy } = list;
  const metre = conversionFactor('m', list.unit);
  if (levels.length < LEAST_STATIONS) return 'tooFewStations';
  if (diameter === null) return 'noDiameter';
  if (diameter < DIAMETER_METRES.least * metre || diameter > DIAMETER_METRES.most * metre)
    return 'unlikelyDiameter';
  const heights = levels.map(({ height }) => height);
  if (Math.max(...heights) - Math.min(...heights) > MOST_RANGE * diameter) return 'unlikelyElevations';
  const profile = profileOf(levels, { radius: diameter / 2, metre, isList: true });
  return typeof profile === 'string'
    ? profile
    : judgeSettlement(profile, list, accuracy ?? LEVEL_NOISE_METRES * metre);
});
