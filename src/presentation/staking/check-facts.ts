import { distanceFromCircle, FAR_METRES, type Check } from '../../analysis/staking/check';
import type { Layout, Stakeout } from '../../analysis/staking/stakeout';
import { bearingOf, scale, subtract, type Vec } from '../../math/vector';
import { toColumns } from '../../project/axis-order';
import { conversionFactor } from '../../project/units';
import { present, sentences } from '../facts';
import { capitalised, inResidualUnit, type Format } from '../format';
import { facesUpChainage } from '../ring/set-out-facts';
import { coordinateColumns, sizeColumn, smallColumn, tableOf, type Table } from '../tables/table';

/** The words for a positive and for a negative amount. */
type Ways = readonly [string, string];

const COMPASS = ['north', 'north-east', 'east', 'south-east', 'south', 'south-west', 'west', 'north-west'];
/** Up along a normal at least this steep is plain up. */
const LEVEL_ABOVE = 0.9999;

/** Along the normal and against it. A steep circle is seen against its normal. */
function axialWays({ setOut: { circle, isSteep } }: Layout): Ways {
  if (isSteep) return ['back', 'forward'];
  return circle.normal.z > 0 ? ['up', 'down'] : ['down', 'up'];
}

function viewOf(layout: Layout): string {
  const { circle, isSteep } = layout.setOut;
  if (!isSteep) return 'seen from above';
  const facesUp = facesUpChainage(layout);
  return facesUp === null
    ? `looking ${COMPASS[Math.round(bearingOf(scale(circle.normal, -1)) / 45) % 8]} along the axis`
    : `looking ${facesUp ? 'down' : 'up'} the chainage`;
}

export const isFar = ({ project, layout }: Stakeout, shot: Vec): boolean =>
  distanceFromCircle(layout.setOut.circle, shot) > FAR_METRES * conversionFactor('m', project.unit);

/** Which way to move a mark, and how far. */
export interface Move {
  /** Such as `12 mm in`. Empty where the mark is on its point. */
  readonly steps: readonly string[];
  /** Which way to face, where the steps depend on it. */
  readonly stance: string | null;
  readonly sentence: string;
  /** What the words mean, and the same move along the grid. */
  readonly note: string;
}

export function moveOf({ project, layout }: Stakeout, check: Check, format: Format): Move {
  const { shot, nearest, radial, along, around } = check;
  const { circle, isSteep } = layout.setOut;
  const metre = conversionFactor('m', project.unit);
  function step(amount: number, [forward, back]: Ways): string | false {
    const size = Math.abs(amount);
    const small = Number(format.smallNumber(size));
    const length = size < metre ? `${small} ${format.residualUnit}` : format.length(size);
    return small > 0 && `${length} ${amount > 0 ? forward : back}`;
  }
  // Inches would otherwise read "0.5 in in".
  const radially: Ways = format.residualUnit === 'in' ? ['outward', 'inward'] : ['out', 'in'];
  const axial = axialWays(layout);
  const steps = present([
    step(-radial, radially),
    step(-along, axial),
    step(-around, ['clockwise', 'anticlockwise']),
  ]);
  const stance = isSteep ? capitalised(viewOf(layout)) : null;
  if (steps.length === 0) return { steps, stance: null, sentence: `On ${nearest.label}`, note: '' };
  const { x, y, z } = subtract(nearest, shot);
  const onGrid = { x: step(x, ['east', 'west']), y: step(y, ['north', 'south']), z: step(z, ['up', 'down']) };
  const gridSteps = present(toColumns(onGrid, format.axisOrder));
  return {
    steps,
    stance,
    sentence: `${stance ? `${stance}, move` : 'Move'} ${steps.join(', ')} to ${nearest.label}`,
    note: sentences(
      `${capitalised(radially[1])} is towards the centre, and ${isSteep ? 'forward is away from you' : 'clockwise is seen from above'}.`,
      !isSteep && Math.abs(circle.normal.z) < LEVEL_ABOVE && 'Up is square to the tilted circle.',
      gridSteps.length > 0 && `On the grid, that makes ${gridSteps.join(', ')}.`,
    ),
  };
}

export const FAR_SHOT = {
  tone: 'caution',
  title: 'This shot is far from the circle',
  detail: 'Check that it is the right shot, in the right unit and column order.',
} as const;

/** Figures say where a mark is. Words say which way to move it. */
export function asStakedTable(stakeout: Stakeout, format: Format): Table {
  const { layout, checks } = stakeout;
  const { circle, isSteep } = layout.setOut;
  const sign = isSteep || circle.normal.z > 0 ? 1 : -1;
  const axial = isSteep ? 'on the side of a positive offset' : 'higher';
  return tableOf({
    title: `As staked, ${inResidualUnit(format)}`,
    note: `The figures say where each mark lies from its nearest point. Positive is outside the circle, ${axial}, and clockwise ${viewOf(layout)}.`,
    nameHeading: 'Shot',
    items: checks,
    columns: [
      ...coordinateColumns<Check>(({ shot }) => shot, format, false),
      smallColumn<Check>('Radial', ({ radial }) => radial, format),
      smallColumn<Check>(isSteep ? 'Along' : 'Height', ({ along }) => sign * along, format),
      smallColumn<Check>('Round', ({ around }) => around, format),
      sizeColumn<Check>('Off', ({ distance }) => distance, format),
    ],
    describe(check, key) {
      const { sentence } = moveOf(stakeout, check, format);
      return isFar(stakeout, check.shot)
        ? { key, name: check.shot.label, remark: `Far from the circle. ${sentence}`, mark: 'caution' }
        : { key, name: check.shot.label, remark: sentence };
    },
  });
}
