import { sumBy } from '../../math/lists';
import { memoize } from '../../math/memoize';
import { distance } from '../../math/vector';
import { changeStaking, withoutStakes } from '../../project/edit-staking';
import type { Project } from '../../project/project';
import type { NamedPoint, Stakes } from '../../project/staking';
import { conversionFactor } from '../../project/units';
import { fittedOnly, type FittedRing } from '../evaluation';
import { nearestIndex } from '../set-out';
import type { Subject } from '../subject';
import { checkAgainst, type Check } from './check';
import type { PlacedCircle } from './design-circle';
import { stakesOf } from './owners';
import { setupOf, type Setup } from './polar';

/** Anything that has points to set out. */
export type Layout = FittedRing | PlacedCircle;

/** A layout, with all that the crew has for it on site. */
export interface Stakeout {
  readonly project: Project;
  readonly layout: Layout;
  readonly setup: Setup | null;
  /** By the index of the point that they lie on. */
  readonly ticks: ReadonlyMap<number, readonly NamedPoint[]>;
  /** Ticks where no point lies any more. */
  readonly leftBehind: readonly NamedPoint[];
  /** Oldest first. */
  readonly checks: readonly Check[];
}

/** A point that has moved by more than this is no longer the one that was ticked. */
const SAME_PLACE_METRES = 0.0001;
const TICK_DECIMALS = 6;

/** More than any instrument holds, and about what a phone can write. */
export const MAX_SET_OUT_POINTS = 100_000;

/** Among several rings, one that is not one circle gives no points. */
export const ringsToSetOut = ({ ring, rings }: Subject): FittedRing[] =>
  fittedOnly(rings).filter(({ fit }) => ring !== null || fit.verdict !== 'notOneCircle');

export const layoutsOf = (subject: Subject): Layout[] =>
  subject.designCircle ? [subject.designCircle] : ringsToSetOut(subject);

/** Null where the subject has several, or none. */
export const layoutOf = ({ designCircle, ring }: Subject): Layout | null =>
  designCircle ?? (ring?.ok ? ring : null);

export const countToSetOut = (subject: Subject): number =>
  sumBy(layoutsOf(subject), ({ ring }) => ring.setOut.parts);

const stakeouts = memoize((project: Project) =>
  memoize((layout: Layout): Stakeout => {
    const { setOut } = layout;
    const lists = stakesOf(project, layout.ring.id);
    const samePlace = SAME_PLACE_METRES * conversionFactor('m', project.unit);
    const ticks = new Map<number, NamedPoint[]>();
    const leftBehind: NamedPoint[] = [];
    for (const tick of lists.flatMap((list) => list.ticks)) {
      const index = nearestIndex(setOut, tick);
      if (setOut.points.length > 0 && distance(tick, setOut.points[index]) <= samePlace)
        ticks.set(index, [...(ticks.get(index) ?? []), tick]);
      else leftBehind.push(tick);
    }
    const shots = setOut.points.length > 0 ? lists.flatMap((list) => list.checks) : [];
    const setup = setupOf(project);
    const checks = shots.map((shot) => checkAgainst(setOut, shot));
    return { project, layout, setup: setup?.ok ? setup : null, ticks, leftBehind, checks };
  }),
);

export const stakeoutOf = (project: Project, layout: Layout): Stakeout => stakeouts(project)(layout);

/** The subject's circles that have ticks or check shots. */
export function stakedIn({ project, designCircle, rings, shells }: Subject): Stakeout[] {
  const layouts: Layout[] = designCircle ? [designCircle] : fittedOnly([...rings, ...shells]);
  return layouts
    .filter(({ ring }) => stakesOf(project, ring.id).length > 0)
    .map((layout) => stakeoutOf(project, layout));
}

/** Adds ticks or check shots to a layout's own. */
export function withStakes(
  project: Project,
  layout: Layout,
  list: 'ticks' | 'checks',
  points: readonly NamedPoint[],
): Project {
  const own = stakesOf(project, layout.ring.id).find(({ of }) => of === layout.ring.id);
  const stakes = { ...(own ?? noStakes(layout)), [list]: [...(own?.[list] ?? []), ...points] };
  return changeStaking(project, {
    stakes: [...project.staking.stakes.filter((each) => each !== own), stakes],
  });
}

function noStakes(layout: Layout): Stakes {
  const { center, radius } = 'fit' in layout ? layout.fit : layout.setOut.base;
  return { of: layout.ring.id, center, radius, ticks: [], checks: [] };
}

export function toggleTick({ project, layout, ticks }: Stakeout, index: number): Project {
  const ticked = ticks.get(index);
  if (ticked) return withoutStakes(project, ticked);
  const { label, x, y, z } = layout.setOut.points[index];
  const short = (value: number): number => Number(value.toFixed(TICK_DECIMALS)) + 0;
  return withStakes(project, layout, 'ticks', [{ label, x: short(x), y: short(y), z: short(z) }]);
}
