import { fitPlane } from '../../fitting/plane';
import { allIndexes, cloudOf } from '../../math/cloud';
import type { Steps } from '../../math/steps';
import { UP } from '../../math/vector';
import type { SplitBasis } from '../../project/project';
import { radiusOfBands } from './bands';
import type { Findable, Found, FoundObject, Search } from './found';
import { candidatesBy, groupsOf, type Candidate } from './ring-candidates';
import { areSeparateRings } from './separate-rings';

const BASES: readonly SplitBasis[] = ['column', 'id', 'code', 'height', 'axis'];
const STEEP = 0.7;

interface Grouping {
  readonly basis: SplitBasis;
  readonly candidate: Candidate;
}

const runsIn = (names: readonly string[]): number => names.filter((name, i) => name !== names[i - 1]).length;

const includedGroups = (points: readonly Findable[], candidate: Candidate): Findable[][] =>
  [...groupsOf(candidate).values()].map((group) => group.map((i) => points[i]).filter((p) => p.included));

function* borneOut(points: readonly Findable[], bases: readonly SplitBasis[]): Steps<Grouping | null> {
  const found: (Grouping & { ringCount: number; runs: number })[] = [];
  for (const basis of bases) {
    for (const candidate of candidatesBy(basis, points)) {
      yield;
      const { names, evidence, direction } = candidate;
      if (names.every((name) => name === names[0])) continue;
      if (found.some((other) => other.candidate.direction === direction)) continue;
      const groups = includedGroups(points, candidate);
      if (!areSeparateRings(groups, evidence)) continue;
      const runs = runsIn(names);
      if (!direction || (runs === groups.length && found.length === 0)) return { basis, candidate };
      found.push({ basis, candidate, runs, ringCount: groups.filter(({ length }) => length >= 3).length });
    }
  }
  return found.sort((a, b) => a.ringCount - b.ringCount || a.runs - b.runs)[0] ?? null;
}

function* chooseGrouping(points: readonly Findable[], { rule }: Search): Steps<Grouping | null> {
  if (points.length === 0) return null;
  const borne = yield* borneOut(points, rule === 'auto' ? BASES : [rule]);
  if (borne || rule === 'auto') return borne;
  for (const candidate of candidatesBy(rule, points)) {
    if (candidate.names.some((name) => name !== candidate.names[0])) return { basis: rule, candidate };
  }
  return null;
}

function kindOf(groups: readonly Findable[][]): FoundObject['kind'] {
  const clouds = groups.filter(({ length }) => length >= 3).map(cloudOf);
  if (clouds.length < 2) return 'circle';
  const steep = clouds.filter((cloud) => Math.abs(fitPlane(cloud, 'free').normal.z) < STEEP);
  return 2 * steep.length > clouds.length && radiusOfBands(UP, clouds[0], clouds[1]) === null
    ? 'tunnel'
    : 'tower';
}

/** Finds the objects among a day's points, and the rings of each. */
export function* findObjects(points: readonly Findable[], search: Search): Steps<Found> {
  const grouping = yield* chooseGrouping(points, search);
  if (!grouping) {
    const rings = [{ name: null, members: allIndexes(points.length) }];
    return { objects: [{ name: null, kind: 'circle', rings }], basis: null };
  }
  const { basis, candidate } = grouping;
  const rings = [...groupsOf(candidate)].map(([name, members]) => ({
    name: candidate.direction ? null : name,
    members,
  }));
  return { objects: [{ name: null, kind: kindOf(includedGroups(points, candidate)), rings }], basis };
}
