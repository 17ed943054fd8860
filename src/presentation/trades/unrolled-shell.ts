import { tilesOf, type Tile } from '../../analysis/tank-wall/unrolled';
import type { Wall } from '../../analysis/tank-wall/wall';
import { sentences } from '../facts';
import type { Format } from '../format';
import { chart, onceRound } from '../plots/chart';
import { dotAt, line, type Mark, type Plot, type Spot, type Stroke } from '../plots/plot';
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
  at: (bearingDeg: number, height: number) => Spot,
): Pick<Plot, 'strokes' | 'marks'> {
  const bands = new Map<string, Stroke>();
  let slashes = '';
  let dots = '';
  const marks = tiles.flatMap(({ fromDeg, toDeg, low, high, shot, holdsSetAside }) => {
    const middle = (low + high) / 2;
    const ink = inkOf(shot.deviation);
    const width = Number((at(0, low).y - at(0, high).y + OVERLAP).toFixed(1));
    // A tile across north shows at both ends.
    return [-360, 0, 360].flatMap((turn): Mark[] => {
      if (fromDeg + turn >= 360 - 1e-6 || toDeg + turn <= 1e-6) return [];
      const [start, end] = [at(Math.max(0, fromDeg + turn), middle), at(Math.min(360, toDeg + turn), middle)];
      const d = (bands.get(ink + width)?.d ?? '') + line([start, { ...end, x: end.x + OVERLAP }]);
      bands.set(ink + width, { d, ink, width, band: true });
      const [x, y] = [(start.x + end.x) / 2, start.y];
      const half = Math.min(width, end.x - start.x) / 2;
      const arm = Math.min(SLASH, 0.7 * half);
      if (holdsSetAside) dots += dotAt({ x, y });
      if (shot.isOutside)
        slashes += line([
          { x: x - arm, y: y + arm },
          { x: x + arm, y: y - arm },
        ]);
      return [
        { x, y, key: shot.point.id, label: shot.point.label, box: { width: end.x - start.x, height: width } },
      ];
    });
  });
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
  const tiles = tilesOf(wall);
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
    paint: (place) =>
      painted(tiles, scale, (bearingDeg, y) => place({ x: bearingDeg * format.angleScale, y })),
  });
  const key = scale.key(plot.height + 4);
  return {
    ...plot,
    height: plot.height + 4 + KEY_HEIGHT,
    strokes: [...plot.strokes, ...key.strokes],
    captions: [...plot.captions, ...key.captions],
  };
}

export const unrolledFigure = (wall: Wall, format: Format): TradeFigure => ({
  section: { title: TITLE, facts: [] },
  plots: () => [unrolledPlot(wall, format)],
  table: null,
});
