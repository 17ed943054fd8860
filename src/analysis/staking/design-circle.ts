import { planeBasis } from '../../math/circle';
import { memoize } from '../../math/memoize';
import { along, DEGREE, normalize, scale, UP, type Vec } from '../../math/vector';
import { axisHolders } from '../../project/edit-staking';
import type { AxisStation, Project } from '../../project/project';
import type { DesignCircle } from '../../project/staking';
import { placeOnAxis, type AxisPlace } from '../design-axis/place';
import { AXIS_REACH, NOTABLE_AXIS_DOUBT } from '../design-comparison';
import { divide, type SetOut } from '../set-out';

/** A design circle that has all its values. */
export interface PlacedCircle {
  readonly ring: DesignCircle;
  readonly setOut: SetOut;
  /** Null where it is level. */
  readonly facing: Pick<AxisPlace, 'bearingDeg' | 'gradePercent'> | null;
  readonly axis: AxisPlace | null;
  /** The stations are too far apart to fix the axis here. */
  readonly isAxisUnsure: boolean;
}

export type DesignProblem =
  'noCenter' | 'noRadius' | 'noBearing' | 'noAxis' | 'whichAxis' | 'noChainage' | 'offAxis' | 'inJump';

/** A circle whose normal is steeper than this has no crown to speak of, as with a fitted ring. */
const LYING_ABOVE = 0.95;

export function axisOfCircle(project: Project, { axisOf }: DesignCircle): readonly AxisStation[] | null {
  const holders = axisOf === null ? axisHolders(project) : project.objects.filter(({ id }) => id === axisOf);
  return holders.length === 1 ? holders[0].design.axis : null;
}

type Position = Pick<PlacedCircle, 'facing' | 'axis'> & { readonly center: Vec };

function positionOf(project: Project, ring: DesignCircle): Position | DesignProblem {
  const { placing, radius, chainage, bearingDeg, gradePercent } = ring;
  if (placing === 'onAxis') {
    const stations = axisOfCircle(project, ring);
    if (!stations) return axisHolders(project).length > 0 ? 'whichAxis' : 'noAxis';
    if (chainage === null) return 'noChainage';
    const axis = radius === null ? 'noRadius' : placeOnAxis(stations, chainage, AXIS_REACH * radius);
    return typeof axis === 'string' ? axis : { center: axis.center, facing: axis, axis };
  }
  const { x, y, z } = ring.center;
  if (x === null || y === null || z === null) return 'noCenter';
  if (placing === 'level') return { center: { x, y, z }, facing: null, axis: null };
  if (bearingDeg === null) return 'noBearing';
  return { center: { x, y, z }, facing: { bearingDeg, gradePercent }, axis: null };
}

function normalOf(facing: PlacedCircle['facing']): Vec {
  if (!facing) return UP;
  const bearing = facing.bearingDeg * DEGREE;
  return normalize({ x: Math.sin(bearing), y: Math.cos(bearing), z: facing.gradePercent / 100 });
}

const placed = memoize((project: Project) =>
  memoize((ring: DesignCircle): PlacedCircle | DesignProblem => {
    const position = positionOf(project, ring);
    if (typeof position === 'string') return position;
    const { radius, flipped, setOut: options } = ring;
    if (radius === null) return 'noRadius';
    const { center, facing, axis } = position;
    const normal = scale(normalOf(facing), flipped ? -1 : 1);
    const isOnEdge = Math.abs(normal.z) < LYING_ABOVE;
    const base = { ...planeBasis(normal, isOnEdge), center, radius };
    const circle = {
      ...base,
      center: along(center, normal, options.offset),
      radius: options.radius ?? radius,
    };
    return {
      ring,
      facing,
      axis,
      isAxisUnsure: axis !== null && axis.doubt > NOTABLE_AXIS_DOUBT * radius,
      setOut: { ...divide(circle, isOnEdge, options, null), base, endPoint: null, position95: () => null },
    };
  }),
);

export const placeCircle = (project: Project, circle: DesignCircle): PlacedCircle | DesignProblem =>
  placed(project)(circle);
