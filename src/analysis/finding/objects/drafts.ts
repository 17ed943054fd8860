import { indexesWhere } from '../../../math/indexes';
import type { Outline } from '../circles/outline';
import type { Rings, Trace } from '../circles/trace';
import type { Site } from '../site';

/** A ring while it gathers its name and its bad shots. */
export interface DraftRing {
  name: string | null;
  /** Indexes into the file's points. */
  readonly rows: number[];
  /** Null for a group that is a ring only because it was called one. */
  readonly trace: Trace | null;
}

export interface Draft {
  name: string | null;
  readonly rings: DraftRing[];
}

export const draftOf = ({ rows }: Site, rings: Rings): Draft => ({
  name: null,
  rings: rings.map((trace) => ({ name: trace.name, rows: trace.members.map((i) => rows[i]), trace })),
});

export function rowsLeft(count: number, drafts: readonly Draft[]): number[] {
  const isPlaced = new Uint8Array(count);
  for (const { rings } of drafts) for (const { rows } of rings) for (const row of rows) isPlaced[row] = 1;
  return indexesWhere(isPlaced, 0);
}

export const wallsOf = (drafts: readonly Draft[]): { draft: Draft; ring: DraftRing; wall: Outline }[] =>
  drafts.flatMap((draft) =>
    draft.rings.flatMap((ring) => (ring.trace ? { draft, ring, wall: ring.trace.outline } : [])),
  );
