import { KEEPS_SIDE } from '../fitting/basis';
import { cloudOf } from '../math/cloud';
import { covarianceOf } from '../math/covariance';
import { jacobiEigen } from '../math/jacobi';
import { areSame } from '../math/lists';
import { keepLatest } from '../math/memoize';
import { dot, pointing, subtract, type Vec } from '../math/vector';
import { includedOf, pointsByRing } from '../project/edit-points';
import { KINDS } from '../project/kinds';
import type { Ring, SurveyObject } from '../project/objects';
import type { Project, SurveyPoint } from '../project/project';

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

const latestPlane = keepLatest<RingPlane | null>();

const planeOnce = (points: readonly SurveyPoint[] | undefined): RingPlane | null =>
  points ? latestPlane(points[0], points, () => planeOf(includedOf(points))) : null;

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
  const keptWay = keptSides.find((side) => side && Math.abs(dot(side, first.normal)) > GOES_ON);
  let forward = keptWay ?? pointing(first.normal, subtract(second.centroid, first.centroid));
  return rings.map((ring, i) => {
    const plane = planes[i];
    if (!plane) return ring;
    const side = keptSides[i] ?? (plane.isSound ? pointing(plane.normal, forward) : forward);
    if (Math.abs(dot(side, forward)) > GOES_ON) forward = side;
    return side === ring.side ? ring : { ...ring, side };
  });
}

function faced(object: SurveyObject, points: readonly SurveyPoint[]): SurveyObject {
  const { isStrung, liesOn } = KINDS[object.kind];
  if (object.rings.length < 2 || liesOn === 'wall') return object;
  const planes = object.rings.map(({ id }) => planeOnce(pointsByRing(points).get(id)));
  const steepness = planes.flatMap((plane) => (plane ? Math.abs(plane.normal.z) < STEEP : []));
  const areSteep = 2 * steepness.filter(Boolean).length > steepness.length;
  const rings = isStrung || areSteep ? facingOneWay(object.rings, planes) : object.rings;
  return areSame(rings, object.rings) ? object : { ...object, rings };
}

/** Points the normals of rings that follow one another the same way along their line. */
export function faceOneWay(project: Project): Project {
  const objects = project.objects.map((object) => faced(object, project.survey.points));
  return areSame(objects, project.objects) ? project : { ...project, objects };
}
