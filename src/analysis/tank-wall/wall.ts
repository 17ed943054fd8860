import { lazy } from '../../math/memoize';
import type { PlanPoint } from '../../math/vector';
import { hasSection } from '../../project/kinds';
import type { FittedRing } from '../evaluation';
import { tradeStationCount } from '../settlement/stations';
import { isUprightWall } from './course-bounds';
import { coursesOf, type CourseResult } from './courses';
import { plumbnessOf, type Plumbness } from './plumbness';
import { tilesOf, type Tile } from './unrolled';

export interface WallStation {
  readonly label: string;
  readonly bearingDeg: number;
}

/** A tank's shell, shot anywhere or in rings. Its fields from `plumbness` on are worked out when first read. */
export interface Wall {
  /** From the lowest up. */
  readonly rings: readonly FittedRing[];
  /** Those of the bottom edge where it was shot at stations, and otherwise the usual ones from north. */
  readonly stations: readonly WallStation[];
  readonly spacingDeg: number;
  readonly plumbness: Plumbness | null;
  readonly courses: readonly CourseResult[];
  /** The shell, unrolled. */
  readonly tiles: readonly Tile[];
}

/** Null for one level ring, for rings on edge, and for a kind without these figures. */
export function wallOf(rings: readonly FittedRing[], lean?: PlanPoint): Wall | null {
  const isWall =
    rings.length === 1
      ? isUprightWall(rings[0].fit)
      : rings.length > 1 && rings.every(({ fit }) => !fit.isOnEdge);
  if (!isWall || !hasSection(rings[0].object.kind, 'unrolled')) return null;
  const [{ fit, metre, edge }] = rings;
  const count = tradeStationCount((2 * fit.radius) / metre);
  const usual = Array.from({ length: count }, (_, k) => ({
    label: String(k + 1),
    bearingDeg: (360 * k) / count,
  }));
  const plumbness = lazy(() => plumbnessOf(wall, lean));
  const courses = lazy(() => coursesOf(wall));
  const tiles = lazy(() => tilesOf(wall));
  const wall: Wall = {
    rings,
    spacingDeg: 360 / count,
    stations: typeof edge !== 'string' && edge.basis === 'stations' ? edge.stations : usual,
    get plumbness() {
      return plumbness();
    },
    get courses() {
      return courses();
    },
    get tiles() {
      return tiles();
    },
  };
  return wall;
}
