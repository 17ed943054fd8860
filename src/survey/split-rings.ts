import { cloudOf, sampleIndexes } from '../geometry/cloud';
import { fitPlane } from '../geometry/plane';
import { areSeparateRings } from '../geometry/separate-rings';
import { dot, scale, subtract, type Vec } from '../geometry/vector';
import { fitOnce, pointsByRing } from './evaluate';
import {
  createRing,
  FIRST_RING,
  type Project,
  type Ring,
  type SplitBasis,
  type SurveyPoint,
} from './project';
import { candidatesBy, groupsOf, type Candidate } from './ring-candidates';

const BASES: readonly SplitBasis[] = ['column', 'id', 'code', 'height', 'axis'];
const QUICK_LOOK_POINTS = 150;
const QUICK_LOOK_ARC_DEG = 180;
const STEEP = 0.7;

interface Grouping {
  readonly basis: SplitBasis;
  readonly candidate: Candidate;
}

const includedOf = (points: readonly SurveyPoint[]): SurveyPoint[] =>
  points.filter((point) => point.included);

function borneOut(points: readonly SurveyPoint[], bases: readonly SplitBasis[]): Grouping | null {
  for (const basis of bases) {
    for (const candidate of candidatesBy(basis, points)) {
      const groups = [...groupsOf(points, candidate).values()].map(includedOf);
      if (areSeparateRings(groups, candidate.evidence)) return { basis, candidate };
    }
  }
  return null;
}

/** Where one circle holds most of a large set, any other rings are few, and a sample shows them. */
function isPlainlyOneRing({ points, fitOptions, rings }: Project): boolean {
  if (points.length <= QUICK_LOOK_POINTS || rings.length > 1 || points[0].ringColumn !== null) return false;
  const whole = fitOnce(points, fitOptions, { side: rings[0].side, preferLevel: false });
  // A long tunnel on a curve passes for an arc of one huge circle.
  if (
    !whole.ok ||
    whole.fit.arcDeg < QUICK_LOOK_ARC_DEG ||
    whole.fit.verdict === 'notOneCircle' ||
    whole.fit.warnings.includes('wideScatter') ||
    whole.fit.plane === 'level'
  )
    return false;
  const sample = sampleIndexes(points.length, QUICK_LOOK_POINTS).map((i) => points[i]);
  return (
    borneOut(sample, BASES) === null && borneOut(points.slice(0, QUICK_LOOK_POINTS), ['id', 'code']) === null
  );
}

function chooseGrouping(project: Project): Grouping | null {
  const {
    points,
    split: { rule },
  } = project;
  if (rule === 'one' || rule === 'manual' || points.length === 0) return null;
  if (rule === 'auto') return isPlainlyOneRing(project) ? null : borneOut(points, BASES);
  // A rule that the user chose is followed even where the geometry is silent.
  const candidate = [...candidatesBy(rule, points)].find(({ names }) =>
    names.some((name) => name !== names[0]),
  );
  return borneOut(points, [rule]) ?? (candidate ? { basis: rule, candidate } : null);
}

/** Finds whether the rings are stacked or strung out, and points a tunnel's normals the same way along it. */
export function arrangeRings(project: Project): Project {
  const members = pointsByRing(project.points);
  const occupied = project.rings.filter(({ key }) => members.has(key));
  const rings = occupied.length > 0 ? occupied : project.rings.slice(0, 1);
  if (rings.length < 2) return { ...project, rings, split: { ...project.split, basis: null, shape: null } };
  const planes = rings.flatMap((ring) => {
    const used = includedOf(members.get(ring.key) ?? []);
    return used.length < 3 ? [] : [{ ring, ...fitPlane(cloudOf(used), 'free') }];
  });
  const isLine = 2 * planes.filter(({ normal }) => Math.abs(normal.z) < STEEP).length > planes.length;
  const sides = new Map<Ring, Vec>();
  if (isLine && planes.length > 1) {
    const anchored = planes.find(({ ring }) => ring.side !== null)?.ring.side;
    let forward = anchored ?? subtract(planes[1].centroid, planes[0].centroid);
    for (const { ring, normal } of planes) {
      const side = ring.side ?? (dot(normal, forward) < 0 ? scale(normal, -1) : normal);
      sides.set(ring, side);
      // A ring that a blunder has turned must not turn those after it.
      if (Math.abs(dot(side, forward)) > 0.5 * Math.sqrt(dot(forward, forward))) forward = side;
    }
  }
  return {
    ...project,
    rings: rings.map((ring) =>
      ring.side === null && sides.has(ring) ? { ...ring, side: sides.get(ring) ?? null } : ring,
    ),
    split: { ...project.split, shape: isLine ? 'line' : 'upright' },
  };
}

/** A group that is mostly an earlier ring, and most of it, keeps that ring's name, side and setting out. */
function inheritedRing(project: Project, group: readonly SurveyPoint[]): Ring | undefined {
  const { ring: key } = group[group.length >> 1];
  const shared = group.filter((point) => point.ring === key).length;
  const before = pointsByRing(project.points).get(key)?.length ?? 0;
  return 2 * shared > Math.max(group.length, before)
    ? project.rings.find((ring) => ring.key === key)
    : undefined;
}

export function splitIntoRings(project: Project): Project {
  if (project.split.rule === 'manual') return arrangeRings(project);
  const grouping = chooseGrouping(project);
  if (!grouping && project.rings.length === 1) return arrangeRings(project);
  const candidate = grouping?.candidate ?? { names: project.points.map(() => '1') };
  const wasSplit = project.rings.length > 1;
  let nextKey = Math.max(FIRST_RING, ...project.rings.map(({ key }) => key)) + 1;
  const ringsByName = new Map<string, Ring>();
  for (const [name, group] of groupsOf(project.points, candidate)) {
    const inherited = wasSplit && grouping ? inheritedRing(project, group) : undefined;
    ringsByName.set(name, inherited ?? createRing(nextKey++, name));
  }
  const points = project.points.map((point, i) => {
    const ring = ringsByName.get(candidate.names[i])?.key ?? point.ring;
    return ring === point.ring ? point : { ...point, ring };
  });
  const rings = points.length > 0 ? [...ringsByName.values()] : project.rings;
  return arrangeRings({
    ...project,
    points,
    rings,
    split: { ...project.split, basis: grouping?.basis ?? null },
  });
}
