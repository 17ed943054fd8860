import { maxBy, sortedBy } from '../../math/lists';
import { keepLatest } from '../../math/memoize';
import { medianOf } from '../../math/order';
import { t95 } from '../../math/student';
import { DEGREE, type PlanPoint } from '../../math/vector';
import type { FittedRing } from '../evaluation';
import { judge, worstOf, type Judgement } from '../judgement';
import { SHOT_NOISE_METRES } from '../settlement/of-ring';
import { isUprightWall } from './course-bounds';
import type { Wall, WallStation } from './wall';
import { readerAt, shotsOf, type WallShot } from './wall-shots';

/** Of a wall shot anywhere, this share of the height is its foot, and as much its top. */
const END_SHARE = 0.2;
/** So many shots at either end do not set the wall's height. */
const STRAY_SHARE = 0.01;
/** Between two normal values, in standard deviations. */
const MEDIAN_STEP = 0.954;

export interface PlumbStation extends WallStation {
  /** How far the top of the wall stands outside its foot. */
  readonly out: number;
  readonly height: number;
  readonly perMille: number;
  /** The half-width of that at 95%. */
  readonly perMille95: number;
  readonly mark: Judgement;
}

export interface Plumbness {
  /** Those where both the foot and the top were shot. */
  readonly stations: readonly PlumbStation[];
  readonly worst: PlumbStation;
  readonly missing: number;
  readonly mark: Judgement;
}

/** A sweep ends on the roof and the plinth, so its suspects are left out. */
function endsOf(result: FittedRing): { foot: WallShot[]; top: WallShot[] } {
  const isSwept = isUprightWall(result.fit);
  const shots = shotsOf(result).filter(({ isDoubted, isSetAside }) => !(isSwept ? isDoubted : isSetAside));
  if (!isSwept) return { foot: shots, top: shots };
  const heights = new Float64Array(shots.map(({ point }) => point.z)).sort();
  const stray = Math.floor(STRAY_SHARE * heights.length);
  const [low, high] = [heights[stray], heights[heights.length - 1 - stray]];
  const band = END_SHARE * (high - low);
  return {
    foot: shots.filter(({ point }) => point.z <= low + band),
    top: shots.filter(({ point }) => point.z >= high - band),
  };
}

/** One standard deviation of a shot about the wall beside it, from the steps between neighbours. */
function roughnessOf(shots: readonly WallShot[]): number {
  const around = sortedBy(shots, ({ bearingDeg }) => bearingDeg);
  const steps = around.slice(1).map(({ deviation }, k) => Math.abs(deviation - around[k].deviation));
  return (medianOf(steps) ?? 0) / MEDIAN_STEP;
}

type Measured = readonly Omit<PlumbStation, 'mark'>[];

function measure({ rings, stations: all, spacingDeg }: Wall, lean: PlanPoint): Measured {
  const [{ fit, object, metre }] = rings;
  const { radialOffset, accuracy } = object.fitOptions;
  const lowest = endsOf(rings[0]);
  const ends = [lowest.foot, (rings.length > 1 ? endsOf(rings[rings.length - 1]) : lowest).top];
  const swept = isUprightWall(fit) ? ends : [];
  const noise = Math.max(accuracy ?? SHOT_NOISE_METRES * metre, ...swept.map(roughnessOf));
  const doubt = Math.SQRT2 * noise * t95(Infinity);
  function fromAxis({ point }: WallShot): number {
    const rise = point.z - fit.center.z;
    return (
      Math.hypot(point.x - fit.center.x - lean.x * rise, point.y - fit.center.y - lean.y * rise) +
      (point.radialOffset ?? radialOffset)
    );
  }
  return all.flatMap(({ label, bearingDeg }) => {
    const [foot, top] = ends.map((shots) => readerAt(shots, bearingDeg, spacingDeg));
    if (!foot || !top) return [];
    const gain = (value: (shot: WallShot) => number): number => top(value) - foot(value);
    const height = gain(({ point }) => point.z);
    const out =
      gain(fromAxis) +
      height * (lean.x * Math.sin(bearingDeg * DEGREE) + lean.y * Math.cos(bearingDeg * DEGREE));
    const [perMille, perMille95] = [(1000 * out) / height, (1000 * doubt) / height];
    return height > 0 ? [{ label, bearingDeg, out, height, perMille, perMille95 }] : [];
  });
}

const lastMeasured = keepLatest<Measured>();

/** `lean` is the shift of the axis for each unit of height. Reading between shots is truer with it taken out. */
export function plumbnessOf(wall: Wall, lean: PlanPoint = { x: 0, y: 0 }): Plumbness | null {
  const [foot, top] = [wall.rings[0], wall.rings[wall.rings.length - 1]];
  const tolerance = foot.object.design.plumbTolerance;
  const inputs = [top.fit, foot.design.radial, top.design.radial, lean.x, lean.y];
  const measured = lastMeasured(foot.fit, inputs, () => measure(wall, lean));
  const stations = measured.map((station) => ({
    ...station,
    mark: judge(station.perMille, tolerance, station.perMille95, wall.stations.length),
  }));
  if (stations.length === 0) return null;
  return {
    stations,
    worst: maxBy(stations, ({ perMille }) => Math.abs(perMille)),
    missing: wall.stations.length - stations.length,
    mark: worstOf(stations.map(({ mark }) => mark)),
  };
}
