import type { Hoop } from '../../../math/hoop';
import type { Steps } from '../../../math/steps';
import { along, DEGREE, dot, subtract, type Vec } from '../../../math/vector';
import type { Settled } from '../circles/contrast';
import { hoopAcross } from '../circles/guesses';

import { PARALLEL } from '../circles/neighbours';
import { depthOf, nearTo, outlineOf, type Outline } from '../circles/outline';
import { canStandAlone } from '../circles/proof';
import { separationOf } from '../circles/separation';
import { traceSettled, type Trace } from '../circles/trace';
import { LIMITS } from '../limits';
import { setTaken, settleIn, surroundingsOf, type Pool } from './pool';

/** The evidence that the next ring of a string needs, and what chance would give it on an evenly shot wall. */
const NEXT = { least: 3, turned: 17, byChance: 6 };
const AS_EXPECTED = Math.cos(3 * DEGREE);
/** A ring with this share of the last one's shots is taken without trying for a better. */
const AS_MANY = 0.8;
const SEEDS_FOR_NEXT = 3;

const hoopOf = ({ space, outline }: Trace): Outline => space ?? outline;
const runTo = ({ center, normal }: Hoop, point: Vec): number => dot(subtract(point, center), normal);
const ahead = ({ center, normal, radius }: Hoop, run: number): Hoop => ({
  view: 'space',
  center: along(center, normal, run),
  normal,
  radius,
});

/** Most rings are just like the last, with nothing else close by. These need no search. */
function ringAt(pool: Pool, last: Trace, run: number): Settled | null {
  const { site } = pool;
  const hoop = ahead(hoopOf(last), run);
  const clear = 2 * LIMITS.thickest * hoop.radius;
  const members = nearTo(site, pool.within(hoop.center, hoop.radius + clear, 'space'), hoop, clear);
  const outline = members.length >= AS_MANY * last.members.length ? outlineOf(site, members, 'space') : null;
  if (
    !outline ||
    outline.spots < LIMITS.provingSpots ||
    Math.abs(dot(outline.normal, hoop.normal)) < AS_EXPECTED
  )
    return null;
  const thickness = Math.max(depthOf(outline) / 2, 3 * outline.scatter, site.decimalStep / 2);
  const evidence = (outline.spots - 3) * Math.log(clear / thickness);
  return 5 * thickness < clear ? { members, outline, thickness, evidence } : null;
}

/** The ring through a point that follows on from the last one. */
function ringAfter(pool: Pool, last: Hoop, seed: number): Settled | null {
  const { site } = pool;
  const near = surroundingsOf(pool, ahead(last, runTo(last, site.points[seed])));
  const rough = hoopAcross(site, seed, near, last.normal);
  return rough && settleIn(pool, rough);
}

function nextRing(pool: Pool, last: Trace, before: Trace | null): { trace: Trace; evidence: number } | null {
  const { site } = pool;
  const hoop = hoopOf(last);
  const inStep = before && ringAt(pool, last, -runTo(hoop, before.outline.center));
  if (inStep) return { trace: traceSettled(site, inStep, true), evidence: inStep.evidence };
  const { center, normal, radius } = hoop;
  const near = pool.nearest(center, 2 * SEEDS_FOR_NEXT, 'space');
  const onWall = nearTo(site, near, { center, normal, radius, view: 'plan' }, LIMITS.alike * radius);
  const enough = AS_MANY * last.members.length;
  let best: { trace: Trace; evidence: number } | null = null;
  for (const seed of onWall.slice(0, SEEDS_FOR_NEXT)) {
    const ring = ringAt(pool, last, runTo(hoop, site.points[seed])) ?? ringAfter(pool, hoop, seed);
    if (!ring || ring.evidence <= (best?.evidence ?? NEXT.least)) continue;

    // Halves of two rings can make a slanting one.
    if (Math.abs(dot(ring.outline.normal, normal)) < PARALLEL && ring.evidence < NEXT.turned) continue;
    const trace = traceSettled(site, ring, true);
    if (separationOf(site, last, trace) < LIMITS.gapProof) continue;
    best = { trace, evidence: ring.evidence };
    if (ring.members.length >= enough) break;
  }
  return best;
}

/** Goes on from ring to ring along their axis. Rings too weak to be believed alone prove each other. */
export function* stringFrom(pool: Pool, first: Trace, ownEvidence: number): Steps<Trace[]> {
  const string = [first];
  let evidence = ownEvidence;
  let before: Trace | null = null;
  setTaken(pool, first.members, true);
  for (let last = first, ends = 0; ends < 2;) {
    const next = nextRing(pool, last, before);
    if (next) {
      setTaken(pool, next.trace.members, true);
      evidence += next.evidence - NEXT.byChance;
      if (string.push(next.trace) % 10 === 0) yield;
    } else ends += last === first ? 2 : 1;
    before = next && last;
    last = next?.trace ?? first;
  }
  // On a surface that was shot all over, some slice always looks like a ring.
  const crowd = Math.min(surroundingsOf(pool, first.outline).length, first.members.length * 2);
  if ((string.length > 1 || canStandAlone(pool.site, first.outline)) && evidence - crowd >= LIMITS.proof)
    return string;
  for (const { members } of string) setTaken(pool, members, false);
  return [];
}
