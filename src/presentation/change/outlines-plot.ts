import type { RingChange } from '../../analysis/change/ring-change';
import type { FittedRing } from '../../analysis/evaluation';
import { keepLatest } from '../../math/memoize';
import { medianOf } from '../../math/order';
import { bearingOf, clockwiseDeg, DEGREE, subtract } from '../../math/vector';
import { sentences } from '../facts';
import type { Format } from '../format';
import { DIAL_MIDDLE as MIDDLE, DIAL_RADIUS as RADIUS, dialOf, polar, type Dial } from '../plots/dial';
import {
  caption,
  dotAt,
  exaggerated,
  line,
  ring,
  roundDown,
  type Ink,
  type Plot,
  type Stroke,
} from '../plots/plot';

const SWING = 36;
const SECTOR_DEG = 5;

interface Reach {
  readonly angleDeg: number;
  readonly radial: number;
}

/** The mean residual of the sound shots in each sector that has any, clockwise. */
function reachesOf({ fit, points, doubts }: FittedRing, { seen }: Dial): Reach[] {
  const sectors = Array.from({ length: 360 / SECTOR_DEG }, () => ({ count: 0, angles: 0, radials: 0 }));
  for (const i of fit.used) {
    if (doubts.has(i)) continue;
    const { right, up } = seen(subtract(points[i], fit.center));
    const angleDeg = bearingOf({ x: right, y: up });
    const sector = sectors[Math.floor(angleDeg / SECTOR_DEG)];
    sector.count++;
    sector.angles += angleDeg;
    sector.radials += fit.residuals.radial[i];
  }
  return sectors.flatMap(({ count, angles, radials }) =>
    count > 0 ? { angleDeg: angles / count, radial: radials / count } : [],
  );
}

/** Runs round from each reach to the next, and stays open where nothing was shot. */
function pathThrough(reaches: readonly Reach[], perUnit: number): string {
  const gaps = reaches.map(({ angleDeg }, k) =>
    clockwiseDeg(angleDeg, reaches[(k + 1) % reaches.length].angleDeg),
  );
  const widest = Math.max(45, 2 * medianOf(gaps));
  const at = (angleDeg: number, radial: number): string => line([polar(angleDeg, RADIUS + radial * perUnit)]);
  return reaches.reduce(
    (path, { angleDeg, radial }, k) => {
      const next = reaches[(k + 1) % reaches.length];
      if (gaps[k] > widest) return path + at(next.angleDeg, next.radial);
      const steps = Math.ceil(gaps[k] / SECTOR_DEG);
      const shares = Array.from({ length: steps }, (_, step) => (step + 1) / steps);
      return (
        path +
        shares
          .map(
            (share) => `L${at(angleDeg + share * gaps[k], radial + share * (next.radial - radial)).slice(1)}`,
          )
          .join('')
      );
    },
    at(reaches[0].angleDeg, reaches[0].radial),
  );
}

const lastReaches = keepLatest<Reach[][]>();

/** Both dates' walls about the earlier circle. */
export function outlinesPlot(
  { now, earlier, shift, radius }: RingChange,
  title: string,
  format: Format,
): Plot {
  const dial = dialOf(now, format);
  const moved = shift ? dial.seen(shift.vector) : { right: 0, up: 0 };
  const [before, present] = lastReaches(now.fit, [earlier.fit, now.design.axis], () => [
    reachesOf(earlier, dial),
    reachesOf(now, dial),
  ]);
  const after = present.map(({ angleDeg, radial }) => ({
    angleDeg,
    radial:
      radial +
      (radius?.size ?? 0) +
      moved.right * Math.sin(angleDeg * DEGREE) +
      moved.up * Math.cos(angleDeg * DEGREE),
  }));
  const { resolution, rmse } = now.fit;
  // Noise alone is kept small, so that two surveys of an unmoved ring look alike.
  const largest = Math.max(
    4 * Math.min(rmse, earlier.fit.rmse),
    resolution,
    ...[...before, ...after].map(({ radial }) => Math.abs(radial)),
  );
  const factor = roundDown((SWING / RADIUS) * (now.fit.radius / Math.max(largest, (shift?.size ?? 0) / 2)));
  const perUnit = (factor * RADIUS) / now.fit.radius;
  const tip = { x: MIDDLE.x + moved.right * perUnit, y: MIDDLE.y - moved.up * perUnit };
  const bar = roundDown((2 * SWING * format.residualScale) / perUnit) / format.residualScale;
  const outline = (reaches: readonly Reach[], ink: Ink, legendY: number, dashed: boolean): Stroke[] => [
    { d: `${pathThrough(reaches, perUnit)}M8 ${legendY}h20`, ink, width: 1.6, dashed },
    {
      d: reaches.map(({ angleDeg, radial }) => dotAt(polar(angleDeg, RADIUS + radial * perUnit))).join(''),
      ink,
      width: reaches.length > 30 ? 2 : 4.5,
    },
  ];
  return {
    title,
    description: sentences(
      `Both walls against the earlier circle, ${dial.view}.`,
      shift
        ? 'The dot in the middle is the present centre.'
        : 'Each is drawn about its own centre, and may be turned against the other.',
    ),
    height: 360,
    strokes: [
      { d: ring(MIDDLE, RADIUS), ink: 'hairline', width: 1 },
      dial.cross,
      ...outline(before, 'setOut', 30, true),
      ...outline(after, 'tint', 12, false),
      { d: line([MIDDLE, tip]), ink: 'tint', width: 1.6 },
      { d: dotAt(tip), ink: 'tint', width: 6 },
      { d: `M8 346v6h${(bar * perUnit).toFixed(1)}v-6`, ink: 'secondary', width: 1 },
    ],
    captions: [
      dial.caption,
      caption('Now', 33, 16, 'start', 'tint'),
      caption('Earlier', 33, 34, 'start', 'setOut'),
      caption(format.small(bar), 8, 340, 'start'),
      caption(exaggerated(factor), 352, 352, 'end'),
    ],
    marks: [],
  };
}
