import { planeBasis } from '../geometry/basis';
import { includedIndexes } from '../geometry/cloud';
import type { RingFit } from '../geometry/ring-fit';
import { cross, DEGREE, dot, NORTH, normalize, along, scale, subtract, UP } from '../geometry/vector';
import { grouped, type Format } from '../messages/format';
import { suspectsByIndex } from '../messages/verdict';
import { compareWithDesign, isOutsideTolerance } from '../survey/design-comparison';
import type { FittedRing } from '../survey/evaluation';
import type { Design } from '../survey/project';
import { showsSettlement } from '../survey/ring-form';
import { chart } from './chart';
import {
  line,
  markCaptions,
  markStrokes,
  PLOT_WIDTH,
  ring,
  roundDown,
  thinned,
  type Mark,
  type Plot,
  type Spot,
  type Stroke,
} from './plot';

const RADIUS = 112;
const SWING = 36;
const MIDDLE: Spot = { x: PLOT_WIDTH / 2, y: 186 };
const JOINED_UP_TO = 200;

const isSteep = (fit: RingFit): boolean => fit.uprightAxis !== null || Math.abs(fit.normal.z) < 0.5;

/** Degrees clockwise from the top of the plot: north seen from above, or the crown seen against the normal. */
function clockAngles({ fit, points }: FittedRing): Float64Array {
  const facing = isSteep(fit) || fit.normal.z > 0 ? fit.normal : scale(fit.normal, -1);
  const top = isSteep(fit) ? planeBasis(facing, true).u : normalize(along(NORTH, UP, -facing.y / facing.z));
  const right = cross(top, facing);
  return Float64Array.from(points, (point) => {
    const reach = subtract(point, fit.center);
    return (Math.atan2(dot(reach, right), dot(reach, top)) / DEGREE + 360) % 360;
  });
}

const polar = (angleDeg: number, reach: number): Spot => ({
  x: MIDDLE.x + reach * Math.sin(angleDeg * DEGREE),
  y: MIDDLE.y - reach * Math.cos(angleDeg * DEGREE),
});

export function ringPlots(result: FittedRing, design: Design, format: Format): Plot[] {
  const { fit, points } = result;
  const angles = clockAngles(result);
  const used = includedIndexes(points);
  const drawn = (values: ArrayLike<number>): number[] =>
    [...thinned(used, (i) => angles[i] / 360, values)].sort((a, b) => angles[a] - angles[b]);
  const markAt = (i: number, spot: Spot): Mark => ({
    ...spot,
    key: points[i].id,
    label: points[i].label,
    flag: suspectsByIndex(fit).has(i)
      ? 'suspect'
      : isOutsideTolerance(result, design, i)
        ? 'outside'
        : undefined,
  });
  const [origin, view] = isSteep(fit)
    ? ['the crown', 'looking against the normal']
    : ['north', 'seen from above'];
  const flagged = (marks: readonly Mark[]): string =>
    (marks.some(({ flag }) => flag === 'suspect') ? ' Triangle: suspect.' : '') +
    (marks.some(({ flag }) => flag === 'outside') ? ' Square: outside tolerance.' : '');

  function roundness(): Plot {
    const { radial, largestRadial, designRadius } = compareWithDesign(result, design);
    const tolerance = design.radialTolerance;
    const largest = Math.max(Math.abs(largestRadial), tolerance ?? 0, fit.resolution, fit.radius * 1e-6);
    const factor = roundDown((SWING / RADIUS) * (fit.radius / largest));
    const perUnit = (factor * RADIUS) / fit.radius;
    const indexes = drawn(radial);
    const marks = indexes.map((i) => markAt(i, polar(angles[i], RADIUS + radial[i] * perUnit)));
    const step = roundDown((SWING / perUnit) * format.residualScale) / format.residualScale;
    const few = marks.length <= JOINED_UP_TO;
    const strokes: Stroke[] = [
      {
        d: tolerance ? ring(MIDDLE, RADIUS) : '',
        ink: 'goodWash',
        width: 2 * (tolerance ?? 0) * perUnit,
        band: true,
      },
      {
        d: ring(MIDDLE, RADIUS + step * perUnit) + ring(MIDDLE, RADIUS - step * perUnit),
        ink: 'hairline',
        width: 1,
        dashed: true,
      },
      {
        d: `M${MIDDLE.x - 6} ${MIDDLE.y}h12m-6 -6v12M${MIDDLE.x} 30v-13m-4 5l4 -5l4 5`,
        ink: 'secondary',
        width: 1,
      },
      { d: ring(MIDDLE, RADIUS), ink: 'tint', width: 1.5 },
      {
        d: few ? indexes.map((i, k) => line([polar(angles[i], RADIUS), marks[k]])).join('') : '',
        ink: 'text',
        width: 1.2,
      },
      ...markStrokes(marks),
    ];
    const beyond = ({ x, y }: Mark): Spot => {
      const reach = Math.hypot(x - MIDDLE.x, y - MIDDLE.y);
      const spot = polar(Math.atan2(x - MIDDLE.x, MIDDLE.y - y) / DEGREE, Math.max(reach, RADIUS) + 19);
      return { x: spot.x, y: spot.y + 4 };
    };
    const reference = designRadius !== null || result.ring.designCenter ? 'design' : 'fitted';
    return {
      title: 'Roundness',
      description: `Deviations from the ${reference} circle, ${view}.${tolerance ? ' The band is your tolerance.' : ''}${flagged(marks)}`,
      height: 360,
      strokes: strokes.filter(({ d }) => d),
      captions: [
        {
          x: MIDDLE.x,
          y: 12,
          text: isSteep(fit) ? 'Crown' : format.axisOrder === 'xy' ? '+Y' : 'N',
          ink: 'text',
          anchor: 'middle',
        },
        {
          x: MIDDLE.x,
          y: MIDDLE.y + 24,
          text: `Exaggerated × ${factor < 1 ? factor : grouped(factor)}`,
          ink: 'text',
          anchor: 'middle',
        },
        {
          x: MIDDLE.x,
          y: MIDDLE.y + 39,
          text: `Dashed: ± ${format.small(step)}`,
          ink: 'secondary',
          anchor: 'middle',
        },
        ...markCaptions(marks, beyond),
      ],
      marks,
    };
  }

  function unrolled(): Plot {
    const { outOfPlane } = fit.residuals;
    const up = isSteep(fit) ? 1 : Math.sign(fit.normal.z);
    const marks = drawn(outOfPlane).map((i) =>
      markAt(i, { x: angles[i] * format.angleScale, y: up * outOfPlane[i] * format.residualScale }),
    );
    const isSettlement = showsSettlement(fit) && fit.plane === 'free';
    const tolerance = compareWithDesign(result, design).planeMark && design.planeTolerance;
    return chart({
      title: isSettlement
        ? 'Settlement about the rigid tilt'
        : fit.plane === 'level'
          ? 'Heights about their mean'
          : 'Out of plane',
      description: `Unrolled round the ring, ${view}.${tolerance ? ' The band is your tolerance.' : ''}${flagged(marks)}`,
      xName: `Clockwise from ${origin}, ${format.angleUnit}`,
      yName: format.residualUnit,
      xTicks: [0, 90, 180, 270, 360].map((degrees) => degrees * format.angleScale),
      zero: 'y',
      tolerance: tolerance ? tolerance * format.residualScale : null,
      series: [{ marks, ink: 'tint', joined: marks.length <= JOINED_UP_TO, labelled: true }],
    });
  }

  return [roundness(), unrolled()];
}
