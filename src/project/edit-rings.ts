import { arrangeRings } from '../analysis/arrange-rings';
import { changePoints } from './edit-points';
import { createRing, type Project, type Ring, type SetOutOptions, type Split } from './project';
import { freeNumber } from '../analysis/finding/split-rings';

const editRing = (project: Project, key: number, edit: (ring: Ring) => Partial<Ring>): Project => ({
  ...project,
  rings: project.rings.map((ring) => (ring.key === key ? { ...ring, ...edit(ring) } : ring)),
});

export const changeRing = (project: Project, key: number, change: Partial<Ring>): Project =>
  editRing(project, key, () => change);

export const changeSetOut = (project: Project, key: number, change: Partial<SetOutOptions>): Project =>
  editRing(project, key, ({ setOut }) => ({ setOut: { ...setOut, ...change } }));

export const flipRing = (project: Project, key: number): Project =>
  editRing(project, key, ({ flipped }) => ({ flipped: !flipped }));

export const withSplitRule = (project: Project, rule: Split['rule']): Project => ({
  ...project,
  split: { ...project.split, rule, basis: null },
});

/** Moves points to a ring, or to a new one when `key` is null. From then on Compute keeps the rings as they are. */
export function movePoints(project: Project, ids: Iterable<number>, key: number | null): Project {
  const ring = key ?? Math.max(...project.rings.map((each) => each.key)) + 1;
  const name = freeNumber(new Set(project.rings.map((each) => each.name)), project.rings.length + 1);
  return arrangeRings({
    ...changePoints(project, ids, { ring }),
    rings: key === null ? [...project.rings, createRing(ring, name)] : project.rings,
    split: { ...project.split, rule: 'manual' },
  });
}
