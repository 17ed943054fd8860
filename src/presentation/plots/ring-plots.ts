import type { FittedRing } from '../../analysis/evaluation';
import { isOnWall } from '../../analysis/ring-form';
import type { Fit } from '../../fitting/fit';
import { sortedBy } from '../../math/lists';
import { dot, subtract } from '../../math/vector';
import { hasSection } from '../../project/kinds';
import { sentences } from '../facts';
import type { Format } from '../format';
import { referenceOf } from '../ring/point-remarks';
import { chart, onceRound } from './chart';
import { beyond, DIAL_MIDDLE as MIDDLE, DIAL_RADIUS as RADIUS, dialOf, polar } from './dial';
import {
  caption,
  exaggerated,
  line,
  markCaptions,
  markStrokes,
  ring,
  roundDown,
  thinned,
  type Mark,
  type Plot,
  type Spot,
  type Stroke,
} from './plot';

/** How far from the circle the largest deviation is drawn, at most. */
const SWING = 36;
const JOINED_UP_TO = 200;
/** A shot set aside is drawn at most this many times as far out as the furthest used one. */
const EDGE = 1.2;

interface Scaled {
  readonly largest: number;
  /** A shot's deviation, or the largest where it is off the scale. */
  readonly at: (index: number) => number;
}

/** The used shots and the tolerance set the scale, so that a stair does not flatten the wall's own form. */
function toScale(all: Float64Array, { used, setAside }: Fit, tolerance: number | null): Scaled {
  const ofUsed = used.reduce((most, i) => Math.max(most, Math.abs(all[i])), tolerance ?? 0);
  const largest = setAside.every(({ isFar }) => isFar) ? ofUsed : EDGE * ofUsed;
  return { largest, at: (i) => Math.max(-largest, Math.min(largest, all[i])) };
}

export function ringPlots(result: FittedRing, format: Format): Plot[] {
  const { fit, points } = result;
  const { design, kind } = result.object;
  const { judged, pointsOutside, radial, radialTolerance } = result.design;
  const { outOfPlane } = fit.residuals;
  const outward = toScale(radial, fit, radialTolerance);
  const dial = dialOf(result, format);
  const angles = points.map(dial.angleOf);
  const drawn = (values: ArrayLike<number>): number[] =>
    sortedBy(
      thinned(judged, (i) => angles[i] / 360, values),
      (i) => angles[i],
    );
  const markAt = (i: number, { x, y }: Spot, plotted: 'radial' | 'outOfPlane'): Mark => ({
    x,
    y,
    key: points[i].id,
    label: points[i].label,
    flag: result.doubts.has(i)
      ? 'suspect'
      : [plotted, 'both'].includes(pointsOutside.get(i) ?? '')
        ? 'outside'
        : undefined,
  });
  const { origin, view } = dial;
  const suspectKey = `Triangle: suspect${fit.setAside.length > 0 ? ' or set aside, at the edge if it is off the scale' : ''}.`;
  const keyTo = (marks: readonly Mark[], tolerance: number | null = null): string =>
    sentences(
      !!tolerance && 'The band is your tolerance.',
      marks.some(({ flag }) => flag === 'suspect') && suspectKey,
      marks.some(({ flag }) => flag === 'outside') && 'Square: outside tolerance.',
    );

  function roundness(): Plot {
    const tolerance = radialTolerance;
    const largest = Math.max(outward.largest, fit.resolution, fit.radius * 1e-6);
    const factor = roundDown((SWING / RADIUS) * (fit.radius / largest));
    const perUnit = (factor * RADIUS) / fit.radius;
    const indexes = drawn(radial);
    const marks = indexes.map((i) => markAt(i, polar(angles[i], RADIUS + outward.at(i) * perUnit), 'radial'));
    // Dashes near a tolerance would be taken for it, so they are drawn on it, unless it is too narrow to give a scale.
    const step =
      tolerance && 4 * tolerance > largest
        ? tolerance
        : roundDown((SWING / perUnit) * format.residualScale) / format.residualScale;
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
      dial.cross,
      { d: ring(MIDDLE, RADIUS), ink: 'tint', width: 1.5 },
      {
        d: few ? indexes.map((i, k) => line([polar(angles[i], RADIUS), marks[k]])).join('') : '',
        ink: 'text',
        width: 1.2,
      },
      ...markStrokes(marks),
    ];
    return {
      title: 'Roundness',
      description: sentences(`Deviations from ${referenceOf(result)}, ${view}.`, keyTo(marks, tolerance)),
      height: 360,
      strokes,
      captions: [
        dial.caption,
        caption(exaggerated(factor), MIDDLE.x, MIDDLE.y + 24, 'middle', 'text'),
        caption(`Dashed: ± ${format.small(step)}`, MIDDLE.x, MIDDLE.y + 39),
        ...markCaptions(marks, beyond),
      ],
      marks,
    };
  }

  function unrolled(): Plot {
    const tolerance = design.planeTolerance;
    const upward = toScale(outOfPlane, fit, tolerance);
    const marks = drawn(outOfPlane).map((i) =>
      markAt(i, { x: angles[i] * format.angleScale, y: upward.at(i) * format.residualScale }, 'outOfPlane'),
    );
    return chart({
      title: fit.plane === 'level' ? 'Heights about their mean' : 'Out of plane',
      description: sentences(
        `Unrolled round the ring, ${view}. Positive is ${dial.isSteep ? 'along the normal' : fit.normal.z > 0 ? 'up' : 'down'}.`,
        keyTo(marks, tolerance),
      ),
      ...onceRound(origin, format),
      yName: format.residualUnit,
      zero: 'y',
      tolerance: tolerance ? tolerance * format.residualScale : null,
      series: [{ marks, ink: 'tint', joined: marks.length <= JOINED_UP_TO, labelled: true }],
    });
  }

  function alongTheAxis(): Plot {
    const { from, to } = fit.extent;
    const start = dot(subtract(result.setOut.base.center, fit.center), fit.normal);
    const along = toScale(outOfPlane, fit, null);
    const marks = thinned(judged, (i) => (outOfPlane[i] - from) / (to - from), radial).map((i) =>
      markAt(i, { x: along.at(i) - start, y: outward.at(i) * format.residualScale }, 'radial'),
    );
    return chart({
      title: `Residuals along the ${fit.shape}`,
      description: sentences(`From ${referenceOf(result)}. Positive is outside it.`, keyTo(marks)),
      xName: `From the ${fit.shape === 'sphere' ? 'centre' : 'axis start'}, ${format.unit}`,
      yName: format.residualUnit,
      zero: 'y',
      tolerance: radialTolerance && radialTolerance * format.residualScale,
      series: [{ marks, ink: 'tint', labelled: true }],
    });
  }

  if (fit.shape !== 'circle') return [alongTheAxis(), roundness()];
  // Heights on a wall only show where the surveyor aimed, and settlement has a plot of its own.
  const hasOwnPlot = hasSection(kind, 'settlement') && result.settlement !== null;
  return (isOnWall(fit) || hasOwnPlot) && design.planeTolerance === null
    ? [roundness()]
    : [roundness(), unrolled()];
}
