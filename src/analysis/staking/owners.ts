import type { Fit } from '../../fitting/fit';
import { memoize } from '../../math/memoize';
import { dot, length, sideways, subtract } from '../../math/vector';
import { isDesignCircle } from '../../project/edit-staking';
import type { Project } from '../../project/project';
import type { Stakes } from '../../project/staking';
import { evaluate } from '../evaluate';
import { fittedOnly, type FittedRing } from '../evaluation';

// As shares of the radius: how far a refit moves a ring, and how far off one may be and still be the same.
const UNMOVED = 0.02;
const SAME_RING = 0.25;
/** Another ring must be this many times nearer to take a list from the ring whose id it has. */
const LOYALTY = 4;

/** A wall's or a pipe's centre slides along its axis with the shots, so that counts little. */
function gapBetween({ center, radius }: Stakes, fit: Fit): number {
  const step = subtract(center, fit.center);
  const place = dot(step, fit.normal);
  const beyond = Math.max(0.01 * Math.abs(place), fit.extent.from - place, place - fit.extent.to);
  return (length(sideways(step, fit.normal)) + Math.abs(radius - fit.radius) + beyond) / radius;
}

/** Replacing or regrouping the points may give a ring another id, so the place decides. */
function ownerOf(stakes: Stakes, rings: ReadonlyMap<number, FittedRing>): number | null {
  const own = rings.get(stakes.of);
  if (own && gapBetween(stakes, own.fit) <= UNMOVED) return stakes.of;
  let best: { id: number | null; score: number } = { id: null, score: Infinity };
  for (const [id, { fit }] of rings) {
    const gap = gapBetween(stakes, fit);
    const score = id === stakes.of ? gap / LOYALTY : gap;
    if (gap <= SAME_RING && score < best.score) best = { id, score };
  }
  return best.id;
}

const byOwner = memoize((project: Project) => {
  const owned = new Map<number | null, Stakes[]>();
  const lists = project.staking.stakes.filter(({ of }) => !isDesignCircle(of));
  if (lists.length === 0) return owned;
  const results = evaluate(project).objects.flatMap(({ rings, shell }) =>
    shell ? [...rings, shell] : rings,
  );
  const rings = new Map(fittedOnly(results).map((result) => [result.ring.id, result]));
  for (const stakes of lists) {
    const owner = ownerOf(stakes, rings);
    owned.set(owner, [...(owned.get(owner) ?? []), stakes]);
  }
  return owned;
});

/** The ticks and check shots of a ring, shell or design circle; with null, those whose ring is gone. */
export const stakesOf = (project: Project, id: number | null): readonly Stakes[] =>
  isDesignCircle(id)
    ? project.staking.stakes.filter(({ of }) => of === id)
    : (byOwner(project).get(id) ?? []);
