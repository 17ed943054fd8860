import { KEEPS_SIDE } from '../geometry/basis';
import { cloudOf } from '../geometry/cloud';
import { jacobiEigen } from '../geometry/jacobi';
import { covarianceOf } from '../geometry/plane';
import { dot, scale, subtract, type Vec } from '../geometry/vector';
import { includedOf } from './edit-points';
import { pointsByRing } from './evaluate';
import type { Project, Ring, SurveyPoint } from './project';

const STEEP = 0.7;
/** Thicker than this share of their width, the points hold a blunder that may have turned their plane. */
const THICK = 0.3;

interface RingPlane {
  readonly centroid: Vec;
  readonly normal: Vec;
  readonly isSound: boolean;
}

function planeOf(points: readonly SurveyPoint[]): RingPlane | null {
  if (points.length < 3) return null;
  const { centroid, covariance } = covarianceOf(cloudOf(points));
  const [, middle, least] = jacobiEigen(covariance);
  return { centroid, normal: least.vector, isSound: least.value <= THICK * THICK * middle.value };
}

/** Each ring takes the side that goes on from the ring before, and keeps a stored one while it faces it. */
function facingOneWay(rings: readonly Ring[], planes: readonly (RingPlane | null)[]): readonly Ring[] {
  const present = planes.filter((plane) => plane !== null);
  const sound = present.filter(({ isSound }) => isSound);
  const [first, second] = sound.length > 1 ? sound : present;
  if (!second) return rings;
  const keptSides = rings.map(({ side }, i) => {
    const plane = planes[i];
    return side && plane?.isSound && Math.abs(dot(side, plane.normal)) <= KEEPS_SIDE ? null : side;
  });
  const toward = (normal: Vec, direction: Vec): Vec =>
    dot(normal, direction) < 0 ? scale(normal, -1) : normal;
  let forward = keptSides.find(Boolean) ?? toward(first.normal, subtract(second.centroid, first.centroid));
  return rings.map((ring, i) => {
    const plane = planes[i];
    if (!plane) return ring;
    const side = keptSides[i] ?? (plane.isSound ? toward(plane.normal, forward) : forward);
    if (Math.abs(dot(side, forward)) > 0.5) forward = side;
    return side === ring.side ? ring : { ...ring, side };
  });
}

/** Finds whether the rings are stacked or strung out, and points a tunnel's normals the same way along it. */
export function arrangeRings(project: Project): Project {
  const members = pointsByRing(project.points);
  const occupied = project.rings.filter(({ key }) => members.has(key));
  const rings = occupied.length > 0 ? occupied : project.rings.slice(0, 1);
  if (rings.length < 2) return { ...project, rings, split: { ...project.split, basis: null, shape: null } };
  const planes = rings.map(({ key }) => planeOf(includedOf(members.get(key) ?? [])));
  const steepness = planes.flatMap((plane) => (plane ? Math.abs(plane.normal.z) < STEEP : []));
  const isLine = 2 * steepness.filter(Boolean).length > steepness.length;
  return {
    ...project,
    rings: isLine ? facingOneWay(rings, planes) : rings,
    split: { ...project.split, shape: isLine ? 'line' : 'upright' },
  };
}
