import type { Tile } from '../../analysis/tank-wall/unrolled';
import type { Wall } from '../../analysis/tank-wall/wall';
import { shotsOf } from '../../analysis/tank-wall/wall-shots';
import { keepLatest } from '../../math/memoize';
import { sentences } from '../facts';
import type { Format } from '../format';
import { chart, onceRound } from '../plots/chart';
import { dotAt, segment, type Mark, type Plot, type Stroke } from '../plots/plot';
import { referenceOf } from '../ring/point-remarks';
import type { TradeFigure } from './figure';
import { KEY_HEIGHT, wallScale, type WallScale } from './wall-colours';

const TITLE = 'The shell, unrolled';
/** Tiles overlap by this much, or a seam of the ground would show between them. */
const OVERLAP = 0.3;
const SLASH = 3;

function painted(
  tiles: readonly Tile[],
  { inkOf }: WallScale,
  across: (bearingDeg: number) => number,
  up: (height: number) => number,
): Pick<Plot, 'strokes' | 'marks'> {
  const bands = new Map<string, Stroke>();
  let slashes = '';
  let dots = '';
  const marks: Mark[] = [];
  for (const { fromDeg, toDeg, low, high, shot, holdsSetAside } of tiles) {
    const y = up((low + high) / 2);
    const ink = inkOf(shot.deviation);
    const width = Math.round(10 * (up(low) - up(high) + OVERLAP)) / 10;
    const band = ink + width;
    // A tile across north shows at both ends.
    for (let turn = -360; turn <= 360; turn += 360) {
      if (fromDeg + turn >= 360 - 1e-6 || toDeg + turn <= 1e-6) continue;
      const start = across(Math.max(0, fromDeg + turn));
      const end = across(Math.min(360, toDeg + turn));
      const d = (bands.get(band)?.d ?? '') + segment(start, y, end + OVERLAP, y);
      bands.set(band, { d, ink, width, band: true });
      const x = (start + end) / 2;
      const arm = Math.min(SLASH, 0.35 * Math.min(width, end - start));
      if (holdsSetAside) dots += dotAt({ x, y });
      if (shot.isOutside) slashes += segment(x - arm, y + arm, x + arm, y - arm);
      marks.push({
        x,
        y,
        key: shot.point.id,
        label: shot.point.label,
        box: { width: end - start, height: width },
      });
    }
  }
  // The darkest tiles would hide a plain slash.
  const marked: Stroke[] = [
    { d: slashes, ink: 'even', width: 2.4 },
    { d: dots, ink: 'even', width: 3.6 },
    { d: slashes, ink: 'text', width: 1 },
    { d: dots, ink: 'text', width: 2.2 },
  ];
  return { strokes: [...bands.values(), ...marked], marks };
}

function unrolledPlot(wall: Wall, format: Format): Plot {
  const { tiles } = wall;
  const scale = wallScale(wall, format);
  const references = [...new Set(wall.rings.map(referenceOf))].join(' or ');
  const plot = chart({
    title: TITLE,
    description: sentences(
      `Each patch shows its shot that is furthest from ${references}${wall.rings.length > 1 ? ' of its course' : ''}. Blank is not shot.`,
      tiles.some(({ holdsSetAside }) => holdsSetAside) &&
        'Dot: a shot set aside, which may be a stair or a dent.',
      tiles.some(({ shot }) => shot.isOutside) && 'Slash: outside your tolerance.',
    ),
    ...onceRound('north', format),
    yName: `Height, ${format.unit}`,
    zero: 'x',
    series: [],
    reaches: [Math.min(...tiles.map(({ low }) => low)), Math.max(...tiles.map(({ high }) => high))].map(
      (y) => ({ x: 0, y }),
    ),
    paint: (x, y) => painted(tiles, scale, (bearingDeg) => x(bearingDeg * format.angleScale), y),
  });
  const key = scale.key(plot.height + 4);
  return {
    ...plot,
    height: plot.height + 4 + KEY_HEIGHT,
    strokes: [...plot.strokes, ...key.strokes],
    captions: [...plot.captions, ...key.captions],
  };
}

const lastPlots = keepLatest<Plot>();

export const unrolledFigure = (wall: Wall, format: Format): TradeFigure => ({
  section: { title: TITLE, facts: [] },
  plots: () => [
    lastPlots(wall.rings[0].fit, [format, ...wall.rings.map(shotsOf)], () => unrolledPlot(wall, format)),
  ],
  table: null,
});
