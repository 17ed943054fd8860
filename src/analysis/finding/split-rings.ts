import { sampleIndexes } from '../../math/cloud';
import type { Suspect } from '../../fitting/ring-fit';
import { areSeparateRings } from './separate-rings';
import type { Steps } from '../../math/steps';
import { arrangeRings } from '../arrange-rings';
import { includedOf } from '../../project/edit-points';
import { fitOnce, pointsByRing } from '../evaluate';
import {
  createRing,
  FIRST_RING,
  type Project,
  type Ring,
  type SplitBasis,
  type SurveyPoint,
} from '../../project/project';
import { candidatesBy, groupsOf, type Candidate } from './ring-candidates';

const BASES: readonly SplitBasis[] = ['column', 'id', 'code', 'height', 'axis'];
const QUICK_LOOK_POINTS = 150;
const QUICK_LOOK_SUSPECTS = 40;
const QUICK_LOOK_ARC_DEG = 180;

interface Grouping {
  readonly basis: SplitBasis;
  readonly candidate: Candidate;
}

const runsIn = (names: readonly string[]): number => names.filter((name, i) => name !== names[i - 1]).length;

/**
 * Two rings shot at the same clock positions also make a stack of rectangles, each of them on a circle.
 * So gaps that cut across the order of the file give way to those in a direction with fewer rings.
 */
function* borneOut(points: readonly SurveyPoint[], bases: readonly SplitBasis[]): Steps<Grouping | null> {
  const found: (Grouping & { ringCount: number; runs: number })[] = [];
  for (const basis of bases) {
    for (const candidate of candidatesBy(basis, points)) {
      yield;
      const { names, evidence, direction } = candidate;
      if (names.every((name) => name === names[0])) continue;
      if (found.some((other) => other.candidate.direction === direction)) continue;
      const groups = [...groupsOf(points, candidate).values()].map(includedOf);
      if (!areSeparateRings(groups, evidence)) continue;
      const runs = runsIn(names);
      if (!direction || (runs === groups.length && found.length === 0)) return { basis, candidate };
      found.push({ basis, candidate, runs, ringCount: groups.filter(({ length }) => length >= 3).length });
    }
  }
  return found.sort((a, b) => a.ringCount - b.ringCount || a.runs - b.runs)[0] ?? null;
}

/** A small ring beside a large one is among that one's suspects, so they get a share of the sample. */
function quickLookAt(points: readonly SurveyPoint[], suspects: readonly Suspect[]): SurveyPoint[] {
  const doubted = sampleIndexes(suspects.length, QUICK_LOOK_SUSPECTS).map((k) => suspects[k].index);
  const chosen = new Set([...doubted, ...sampleIndexes(points.length, QUICK_LOOK_POINTS - doubted.length)]);
  return [...chosen].sort((a, b) => a - b).map((i) => points[i]);
}

/** Where one circle holds most of a large set, any other rings are few, and a sample shows them. */
function* isPlainlyOneRing({ points, fitOptions, rings }: Project): Steps<boolean> {
  if (points.length <= QUICK_LOOK_POINTS || rings.length > 1 || points[0].ringColumn !== null) return false;
  const whole = yield* fitOnce(points, fitOptions, { side: rings[0].side, preferLevel: false });
  // A long tunnel on a curve passes for an arc of one huge circle.
  if (
    !whole.ok ||
    whole.fit.arcDeg < QUICK_LOOK_ARC_DEG ||
    whole.fit.verdict === 'notOneCircle' ||
    whole.fit.warnings.includes('wideScatter') ||
    whole.fit.plane === 'level'
  )
    return false;
  return (
    !(yield* borneOut(quickLookAt(points, whole.fit.suspects), BASES)) &&
    !(yield* borneOut(points.slice(0, QUICK_LOOK_POINTS), ['id', 'code']))
  );
}

function* chooseGrouping(project: Project): Steps<Grouping | null> {
  const {
    points,
    split: { rule },
  } = project;
  if (rule === 'one' || rule === 'manual' || points.length === 0) return null;
  if (rule === 'auto') return (yield* isPlainlyOneRing(project)) ? null : yield* borneOut(points, BASES);
  const borne = yield* borneOut(points, [rule]);
  if (borne) return borne;
  // A rule that the user chose is followed even where the geometry is silent.
  for (const candidate of candidatesBy(rule, points)) {
    if (candidate.names.some((name) => name !== candidate.names[0])) return { basis: rule, candidate };
    yield;
  }
  return null;
}

/** Whether the rule that made the rings still puts each point in the one it is in. */
export function* followsItsBasis({ points, rings, split: { basis } }: Project): Steps<boolean> {
  for (const candidate of basis ? candidatesBy(basis, points) : []) {
    const groups = [...groupsOf(points, candidate).values()];
    const isOneRing = (group: readonly SurveyPoint[]): boolean =>
      group.every(({ ring }) => ring === group[0].ring);
    if (groups.length === rings.length && groups.every(isOneRing)) return true;
    yield;
  }
  return false;
}

export function freeNumber(names: ReadonlySet<string | undefined>, from: number): string {
  let number = from;
  while (names.has(String(number))) number++;
  return String(number);
}

/** A group that is mostly an earlier ring, and most of it, keeps that ring's name, side and setting out. */
function inheritedRing(project: Project, group: readonly SurveyPoint[]): Ring | undefined {
  const key = group[group.length >> 1]?.ring;
  const shared = group.filter((point) => point.ring === key).length;
  const before = pointsByRing(project.points).get(key)?.length ?? 0;
  return 2 * shared > Math.max(group.length, before)
    ? project.rings.find((ring) => ring.key === key)
    : undefined;
}

export function* splitIntoRings(project: Project): Steps<Project> {
  if (project.split.rule === 'manual') return arrangeRings(project);
  const grouping = yield* chooseGrouping(project);
  if (!grouping && project.rings.length === 1) return arrangeRings(project);
  const candidate = grouping?.candidate ?? { names: project.points.map(() => '1') };
  const wasSplit = project.rings.length > 1;
  let nextKey = Math.max(FIRST_RING, ...project.rings.map(({ key }) => key)) + 1;
  const groups = [...groupsOf(project.points, candidate)];
  const inherited = groups.map(([, group]) =>
    wasSplit ? inheritedRing(project, grouping ? group : includedOf(group)) : undefined,
  );
  const keptNames = new Set(inherited.map((ring) => ring?.name));
  const names = new Set([...keptNames, ...groups.map(([name]) => name)]);
  const ringsByName = new Map<string, Ring>();
  groups.forEach(([name], i) => {
    const ring =
      inherited[i] ?? createRing(nextKey++, keptNames.has(name) ? freeNumber(names, groups.length) : name);
    names.add(ring.name);
    ringsByName.set(name, ring);
  });
  yield;
  const points = project.points.map((point, i) => {
    const ring = ringsByName.get(candidate.names[i])?.key ?? point.ring;
    return ring === point.ring ? point : { ...point, ring };
  });
  yield;
  const rings = points.length > 0 ? [...ringsByName.values()] : project.rings;
  return arrangeRings({
    ...project,
    points,
    rings,
    split: { ...project.split, basis: grouping?.basis ?? null },
  });
}
