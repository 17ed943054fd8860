import { sampleOf, sumBy } from '../../../math/lists';
import { LIMITS } from '../limits';
import type { Site } from '../site';
import { settle, type Settled } from './contrast';
import { hoopAmong } from './guesses';
import { depthOf, outlineOf, type Outline } from './outline';
import { evidenceOf, proves } from './proof';

/** The sound shots of one ring or shell. Shots on a wall can lie in a plane by accident, so both views are kept. */
export interface Trace {
  readonly members: readonly number[];
  readonly plan: Outline | null;
  readonly space: Outline | null;
  /** The one of those two that explains the shots better. */
  readonly outline: Outline;
  /** It needs no neighbour and no name to be believed. */
  readonly isProven: boolean;
  readonly name: string | null;
}

/** The rings of one object, from one end to the other. */
export type Rings = readonly Trace[];

const SAMPLE = 32;
const TWO_ROWS = { mostShots: 10, apartDeg: 95 };
/** Shots within this share of the radius of one level look the same in both views. */
const LEVEL = 0.2;
/** A plane has more freedom than the plumb line, and must leave this many times less scatter. */
const CLEARLY_BETTER = 3;

export const sizeOf = (traces: readonly Trace[]): number => sumBy(traces, ({ members }) => members.length);

export const spotsOf = (traces: readonly Trace[]): number => sumBy(traces, ({ outline }) => outline.spots);

/** Many shots that make few spots: repeats, plumb lines, or smaller objects that stand in a circle. */
export const isBunched = ({ members, plan, outline }: Trace): boolean =>
  members.length > 1.5 * (plan ?? outline).spots;

export const isInTwo = ({ holeDeg }: Outline): boolean => holeDeg > TWO_ROWS.apartDeg;

/** Two rows of shots across a lying pipe make a rough circle from above. */
export const isTwoRows = ({ members: { length }, outline }: Trace): boolean =>
  length >= LIMITS.provingSpots && length <= TWO_ROWS.mostShots && isInTwo(outline);

export const isRound = ({ scatter, radius }: Outline, most: number = LIMITS.roundScatter): boolean =>
  scatter <= most * radius;

export const isThin = (outline: Outline): boolean => depthOf(outline) <= LEVEL * outline.radius;

/** Seen from the side, any tall group is roughly round, so a deep one must be very round. */
function ringInSpace(site: Site, members: readonly number[], most: number): Outline | null {
  const outline = outlineOf(site, members, 'space', most);
  const isDeep = outline && depthOf(outline) > 2 * LEVEL * outline.radius;
  return isDeep && !isRound(outline, LIMITS.roundScatter / 2) ? null : outline;
}

function better(plan: Outline | null, space: Outline | null): Outline | null {
  if (!plan || !space) return plan ?? space;
  // One station sees less than half of a wall.
  const isTiltedRing = space.arcDeg > 180 && CLEARLY_BETTER * depthOf(space) < depthOf(plan);
  const isRounder = CLEARLY_BETTER * space.scatter < plan.scatter;
  return space.spots >= LIMITS.provingSpots && isThin(space) && (isTiltedRing || isRounder) ? space : plan;
}

function traceWith(site: Site, members: readonly number[], plan: Outline | null, most: number): Trace | null {
  // A short arc is shallow however it is tilted.
  const isLevel = plan && depthOf(plan) <= LEVEL * plan.radius * Math.min(1, (plan.arcDeg / 150) ** 2);
  const space = isLevel ? null : ringInSpace(site, members, most);
  const outline = better(plan, space);
  return (
    outline && {
      members,
      plan,
      space,
      outline,
      isProven: proves(site, outline, evidenceOf(outline)),
      name: null,
    }
  );
}

/** All of the shots as one ring, if they scatter by no more than `most` of its radius. */
export const traceAll = (
  site: Site,
  members: readonly number[],
  most: number = LIMITS.roundScatter,
): Trace | null => traceWith(site, members, outlineOf(site, members, 'plan', most), most);

/** The same for shots that must look round from above. */
export function traceInPlan(site: Site, members: readonly number[]): Trace | null {
  const plan = outlineOf(site, members, 'plan', LIMITS.onWall);
  return plan && traceWith(site, members, plan, LIMITS.onWall);
}

export function traceSettled(site: Site, { members, outline }: Settled, isProven: boolean): Trace {
  const isOnEdge = Math.abs(outline.normal.z) < 0.5 && outline.spots >= LIMITS.provingSpots;
  const plan =
    outline.view === 'plan' ? outline : isOnEdge ? null : outlineOf(site, members, 'plan', LIMITS.onWall);
  const space = outline.view === 'space' ? outline : ringInSpace(site, members, LIMITS.roundScatter);
  return { members, plan, space, outline: better(plan, space) ?? outline, isProven, name: null };
}

/** The ring that most of a group lies on. A station or a bad shot does not keep a group from being one. */
export function traceMost(site: Site, group: readonly number[]): Trace | null {
  const whole = traceAll(site, group, LIMITS.thickest);
  const isSound = whole && isRound(whole.outline) && (whole.isProven || whole.outline.spots === group.length);
  if (isSound || group.length < LIMITS.provingSpots) return whole;
  const sample = sampleOf(group, SAMPLE);
  let best: Settled | null = null;
  for (const view of ['plan', 'space'] as const) {
    const rough = hoopAmong(site, sample, view);
    const settled = rough && settle(site, group, rough);
    if (settled && settled.evidence > (best?.evidence ?? LIMITS.proof - 1)) best = settled;
  }
  if (!best || 2 * best.members.length <= group.length) return whole;

  return traceSettled(site, best, proves(site, best.outline, best.evidence - Math.log(group.length)));
}
