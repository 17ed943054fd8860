import { radiusOfBands } from './finding/bands';
import { KEEPS_SIDE } from '../fitting/basis';
import { cloudOf } from '../math/cloud';
import { jacobiEigen } from '../math/jacobi';
import { covarianceOf } from '../fitting/plane';
import { dot, scale, subtract, UP, type Vec } from '../math/vector';
import { includedOf } from '../project/edit-points';
import { pointsByRing } from './evaluate';
import type { Project, Ring, SurveyPoint } from '../project/project';

const STEEP = 0.7;
/** Thicker than this share of their width, the points hold a blunder that may have turned their plane. */
const THICK = 0.3;
/** The cosine of the sharpest turn that the way along a tunnel takes between rings. */
const GOES_ON = 0.5;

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
  // A group of stations has a plane too, so the way is taken from two neighbours that face each other.
  const start = sound.findIndex(
    ({ normal }, i) => i + 1 < sound.length && Math.abs(dot(normal, sound[i + 1].normal)) > KEEPS_SIDE,
  );
  const [first, second] = sound.length > 1 ? sound.slice(Math.max(0, start)) : present;
  if (!second) return rings;
  const keptSides = rings.map(({ side }, i) => {
    const plane = planes[i];
    return side && plane?.isSound && Math.abs(dot(side, plane.normal)) <= KEEPS_SIDE ? null : side;
  });
  const toward = (normal: Vec, direction: Vec): Vec =>
    dot(normal, direction) < 0 ? scale(normal, -1) : normal;
  const keptWay = keptSides.find((side) => side && Math.abs(dot(side, first.normal)) > GOES_ON);
  let forward = keptWay ?? toward(first.normal, subtract(second.centroid, first.centroid));
  return rings.map((ring, i) => {
    const plane = planes[i];
    if (!plane) return ring;
    const side = keptSides[i] ?? (plane.isSound ? toward(plane.normal, forward) : forward);
    if (Math.abs(dot(side, forward)) > GOES_ON) forward = side;
    return side === ring.side ? ring : { ...ring, side };
  });
}

/** Short arcs of a chimney at mixed heights lie nearest to steep planes, yet stand one on another. */
function areWallBands(groups: readonly (readonly SurveyPoint[])[]): boolean {
  const large = groups.filter((group) => group.length >= 3);
  const middle = large.length >> 1;
  return middle > 0 && radiusOfBands(UP, cloudOf(large[middle - 1]), cloudOf(large[middle])) !== null;
}

/** Finds whether the rings are stacked or strung out, and points a tunnel's normals the same way along it. */
export function arrangeRings(project: Project): Project {
  const members = pointsByRing(project.points);
  const occupied = project.rings.filter(({ key }) => members.has(key));
  const rings = occupied.length > 0 ? occupied : project.rings.slice(0, 1);
  if (rings.length < 2) return { ...project, rings, split: { ...project.split, basis: null, shape: null } };
  const groups = rings.map(({ key }) => includedOf(members.get(key) ?? []));
  const planes = groups.map(planeOf);
  const steepness = planes.flatMap((plane) => (plane ? Math.abs(plane.normal.z) < STEEP : []));
  const isLine = 2 * steepness.filter(Boolean).length > steepness.length && !areWallBands(groups);
  return {
    ...project,
    rings: isLine ? facingOneWay(rings, planes) : rings,
    split: { ...project.split, shape: isLine ? 'line' : 'upright' },
  };
}
