import type { Subject } from '../../analysis/subject';
import type { Wall } from '../../analysis/tank-wall/wall';
import { shotsOfWall } from '../../analysis/tank-wall/wall-shots';
import { keepLatest } from '../../math/memoize';
import type { SurveyPoint } from '../../project/project';
import type { Format } from '../format';
import { caption, PLOT_WIDTH, roundDown, type Plot } from '../plots/plot';
import { SCALE_INKS, type ScaleInk } from '../plots/scale-inks';

const STEPS = (SCALE_INKS.length - 1) / 2;
/** The scale is set by this share of the used shots, so that one dent does not turn all else grey. */
const SET_BY = 0.95;
/** A smaller step would paint noise. It rounds down to 1 mm, or 0.05 in. */
const LEAST_STEP_METRES = 0.0013;
const SWATCH = { width: 36, height: 10 };
export const KEY_HEIGHT = 32;

export interface WallScale {
  readonly inkOf: (deviation: number) => ScaleInk;
  /** The colours and their bounds, drawn from this far down a plot. */
  readonly key: (top: number) => Pick<Plot, 'strokes' | 'captions'>;
}

const lastUsual = keepLatest<number>();

function usualDeviation(wall: Wall): number {
  const used = shotsOfWall(wall).filter(({ isSetAside }) => !isSetAside);
  const sizes = new Float64Array(used.map(({ deviation }) => Math.abs(deviation))).sort();
  return sizes[Math.floor(SET_BY * (sizes.length - 1))];
}

export function wallScale(wall: Wall, format: Format): WallScale {
  const { rings } = wall;
  const deviations = rings.map(({ design }) => design.radial);
  const usual = lastUsual(rings[0].fit, deviations, () => usualDeviation(wall));
  const step = roundDown(
    Math.max(usual / (STEPS - 1), LEAST_STEP_METRES * rings[0].metre) * format.residualScale,
  );
  const left = (PLOT_WIDTH - SCALE_INKS.length * SWATCH.width) / 2;
  const bounds = SCALE_INKS.slice(1).map((_, k) =>
    Number(((k < STEPS ? k - STEPS : k - STEPS + 1) * step).toPrecision(3)),
  );
  return {
    inkOf: (deviation) =>
      SCALE_INKS[
        STEPS + Math.max(-STEPS, Math.min(STEPS, Math.trunc((deviation * format.residualScale) / step)))
      ],
    key: (top) => ({
      strokes: SCALE_INKS.map((ink, k) => ({
        d: `M${left + k * SWATCH.width} ${top + 8}h${SWATCH.width}`,
        ink,
        width: SWATCH.height,
        band: true,
      })),
      captions: [
        caption('Inward', left - 4, top + 12, 'end'),
        caption('Outward', PLOT_WIDTH - left + 4, top + 12, 'start'),
        caption(format.residualUnit, PLOT_WIDTH - left - 12, top + 26, 'start'),
        ...bounds.map((bound, k) =>
          caption(`${bound > 0 ? '+' : ''}${bound}`, left + (k + 1) * SWATCH.width, top + 26),
        ),
      ],
    }),
  };
}

/** For the 3D view: each shot in its colour on the unrolled shell, and the key to those. */
export function wallColours(
  { wall }: Subject,
  format: Format,
): { inks: ReadonlyMap<SurveyPoint, ScaleInk>; key: Plot } | null {
  if (!wall) return null;
  const { inkOf, key } = wallScale(wall, format);
  return {
    inks: new Map(shotsOfWall(wall).map(({ point, deviation }) => [point, inkOf(deviation)])),
    key: {
      title: 'Colours',
      description: 'Blue is inward and orange is outward.',
      height: KEY_HEIGHT,
      marks: [],
      ...key(0),
    },
  };
}
