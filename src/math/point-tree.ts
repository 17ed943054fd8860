import { cloudOf, type Cloud } from './cloud';
import { allIndexes } from './indexes';
import type { Vec } from './vector';

/** In plan, heights are ignored. */
export type View = 'plan' | 'space';

/** Gives indexes into the points, and passes over those that are flagged in `hidden`. */
export interface PointTree {
  /** Nearest first. */
  readonly nearest: (to: Vec, count: number, view: View, hidden?: Uint8Array) => number[];
  readonly within: (of: Vec, reach: number, view: View, hidden?: Uint8Array) => number[];
}

/** A stretch of the tree's points, without the one at `end`. */
interface Box {
  readonly start: number;
  readonly end: number;
  /** Left undefined until a search first comes this way, which spreads the work over many steps. */
  parts: Parts | null | undefined;
}

interface Parts {
  readonly column: Float64Array;
  readonly cut: number;
  readonly low: Box;
  readonly high: Box;
}

/** The nearest so far, the farthest of them first. Hermes slips a link in far sooner than it shifts an array. */
interface Ranked {
  readonly id: number;
  readonly square: number;
  nearer: Ranked | null;
}

/** Is given each point within the limit, with its squared distance, and gives the limit from then on. */
type Take = (id: number, square: number) => number;

const LEAF = 10;
/** Used again by every search, since growing a list costs more than copying one. */
const GATHERED: number[] = [];

const boxOf = (start: number, end: number): Box => ({
  start,
  end,
  parts: end - start > LEAF ? undefined : null,
});

/** Cuts a box in the middle of its longest side, as a few of its points show it. Null if all are in one place. */
function divide(cloud: Cloud, ids: Int32Array, box: Box, stride = (box.end - box.start) >> 2): Parts | null {
  const { start, end } = box;
  let column = cloud.x;
  let longest = 0;
  let cut = Infinity;
  for (const values of [cloud.x, cloud.y, cloud.z]) {
    let least = Infinity;
    let most = -Infinity;
    for (let at = start; at < end; at += stride) {
      const value = values[ids[at]];
      if (value < least) least = value;
      if (value > most) most = value;
    }
    if (most - least <= longest) continue;
    column = values;
    longest = most - least;
    cut = least + longest / 2;
  }
  let middle = start;
  for (let last = end - 1; middle <= last;) {
    const id = ids[middle];
    if (column[id] <= cut) middle++;
    else {
      while (last > middle && column[ids[last]] > cut) last--;
      ids[middle] = ids[last];
      ids[last--] = id;
    }
  }
  if (start < middle && middle < end)
    return { column, cut, low: boxOf(start, middle), high: boxOf(middle, end) };
  return stride > 1 ? divide(cloud, ids, box, 1) : null;
}

/** A k-d tree of some of the points. */
export function pointTree(cloud: Cloud, indexes: readonly number[]): PointTree {
  const ids = new Int32Array(indexes);
  const root = boxOf(0, ids.length);

  function search(at: Vec, limit: number, view: View, hidden: Uint8Array | undefined, take: Take): void {
    const { x, y, z } = cloud;
    const rise = view === 'plan' ? 0 : 1;
    function visit(box: Box): void {
      const parts = box.parts === undefined ? (box.parts = divide(cloud, ids, box)) : box.parts;
      const { x: atX, y: atY, z: atZ } = at;
      if (parts) {
        const { column, cut, low, high } = parts;
        const beyond = column === x ? atX - cut : column === y ? atY - cut : rise * (atZ - cut);
        visit(beyond > 0 ? high : low);
        if (beyond * beyond < limit) visit(beyond > 0 ? low : high);
        return;
      }
      for (let k = box.start, end = box.end; k < end; k++) {
        const id = ids[k];
        if (hidden && hidden[id]) continue;
        const dx = x[id] - atX;
        const dy = y[id] - atY;
        const dz = rise && z[id] - atZ;
        const square = dx * dx + dy * dy + dz * dz;
        if (square < limit) limit = take(id, square);
      }
    }
    visit(root);
  }

  function nearest(to: Vec, most: number, view: View, hidden?: Uint8Array): number[] {
    // The list starts with one link too many: at first this one, and then the last to be pushed out.
    let spare: Ranked = { id: -1, square: Infinity, nearer: null };
    let count = 0;
    search(to, Infinity, view, hidden, (id, square) => {
      let farther = spare;
      let { nearer } = farther;
      for (; nearer && nearer.square > square; nearer = nearer.nearer) farther = nearer;
      farther.nearer = { id, square, nearer };
      if (count < most) count++;
      else spare = spare.nearer ?? spare;
      return count === most && spare.nearer ? spare.nearer.square : Infinity;
    });
    const found = Array<number>(count);
    for (let link = spare.nearer; link; link = link.nearer) found[--count] = link.id;
    return found;
  }

  function within(of: Vec, reach: number, view: View, hidden?: Uint8Array): number[] {
    const limit = reach * reach;
    let count = 0;
    search(of, limit, view, hidden, (id) => {
      GATHERED[count++] = id;
      return limit;
    });
    return GATHERED.slice(0, count);
  }

  return { nearest, within };
}

export const treeOf = (points: readonly Vec[]): PointTree =>
  pointTree(cloudOf(points), allIndexes(points.length));
