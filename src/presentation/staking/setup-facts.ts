import { polarOf, setupOf, type Polar, type Setup, type SetupFailure } from '../../analysis/staking/polar';
import type { Stakeout } from '../../analysis/staking/stakeout';
import type { Vec } from '../../math/vector';
import { toColumns } from '../../project/axis-order';
import type { SetupPoint } from '../../project/staking';
import { present, type Fact, type Statement } from '../facts';
import { withSign, type Format } from '../format';
import type { Column } from '../tables/table';

/** A backsight is short where a point lies this many times further off. */
const SHORT_BACKSIGHT = 3;
const LONGEST_SIGHT_METRES = 2000;

export function setupFailureStatement({ problem, of }: SetupFailure): Statement {
  if (problem === 'missing')
    return { tone: 'info', title: `Give the ${of}`, detail: 'Pick a point, or type its coordinates.' };
  return problem === 'changed'
    ? {
        tone: 'danger',
        title: `The ${of} has changed`,
        detail: 'Its point has other coordinates than when it was picked.',
        advice: 'Pick it again.',
      }
    : {
        tone: 'danger',
        title: 'The station is on its backsight',
        detail: 'That gives no direction to turn from.',
        advice: 'Choose a backsight further away.',
      };
}

export const X_AS_EAST: Statement = {
  tone: 'caution',
  title: 'X is taken as east',
  detail: 'If X is north, the angles, bearings and moves are mirrored.',
  advice: 'Say which column is north.',
};

/** What could make the polar values wrong on the ground. */
export function setupStatements({ project, layout }: Stakeout, format: Format): Statement[] {
  const setup = setupOf(project);
  if (!setup?.ok) return setup ? [setupFailureStatement(setup)] : [];
  const { center, radius } = layout.setOut.circle;
  const reach = polarOf(setup, center).distance + radius;
  const millimetre = setup.metre / 1000;
  if (reach > LONGEST_SIGHT_METRES * setup.metre) {
    const detail = `It is ${format.length(reach - radius)} from the centre.`;
    return [
      {
        tone: 'caution',
        title: 'The station is far from the circle',
        detail,
        advice: 'Check its unit and column order.',
      },
    ];
  }
  const detail = `It is ${format.length(setup.distance)} away, so ${format.small(millimetre)} there moves a point by up to ${format.small((millimetre * reach) / setup.distance)}.`;
  return reach > SHORT_BACKSIGHT * setup.distance
    ? [{ tone: 'caution', title: 'The backsight is short', detail }]
    : [];
}

function pointFact(name: string, point: SetupPoint, format: Format): Fact {
  const figures = toColumns(point, format.axisOrder).flatMap((value, axis) =>
    value === null ? [] : `${format.axisNames[axis]} ${format.number(value)}`,
  );
  return { label: name, value: point.label ?? 'As given', note: figures.join(', ') };
}

export const backsightFacts = ({ bearingDeg, distance }: Setup, format: Format): Fact[] => [
  { label: 'Backsight bearing', value: format.direction(bearingDeg) },
  { label: 'Backsight distance', value: format.length(distance), note: 'Horizontal, to check the setup' },
];

export const setupFacts = (setup: Setup, format: Format): Fact[] => [
  pointFact('Station', setup.station, format),
  pointFact('Backsight', { ...setup.backsight, z: null }, format),
  ...backsightFacts(setup, format),
];

export const POLAR_NOTE =
  "The angle is clockwise from the backsight, and the distance is horizontal. The height difference counts from the station's own height.";

export function polarColumns(setup: Setup, format: Format): Column<Vec>[] {
  const column = (
    name: string,
    key: keyof Polar,
    print: Column<Vec>['print'],
    csvUnit: string,
  ): Column<Vec> => ({
    name,
    csvUnit,
    print,
    isMain: true,
    value: (point) => polarOf(setup, point)[key],
  });
  const angleUnit = format.angleScale === 1 ? 'DMS' : 'gon';
  return present([
    column('Angle', 'angleDeg', format.direction, angleUnit),
    column('Bearing', 'bearingDeg', format.direction, angleUnit),
    column('Distance', 'distance', format.number, format.unit),
    setup.station.z !== null &&
      column(`Δ${format.axisNames[2]}`, 'dz', (dz) => withSign(format.number(dz)), format.unit),
  ]);
}
