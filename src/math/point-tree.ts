import { allIndexes, cloudOf, type Cloud } from './cloud';
import type { Vec } from './vector';

/** In plan, heights are ignored. */
export type View = 'plan' | 'space';

export interface PointTree {
  /** Nearest first. */
  readonly nearest: (to: Vec, count: number, view: View) => number[];
  readonly within: (of: Vec, reach: number, view: View) => number[];
}

const LEAF = 8;
const HEIGHT = 2;
const UNDIVIDED = 3;

/** Hoare's selection: puts the index of the median at `middle`, with none larger before it. */
function partition(ids: Int32Array, values: Float64Array, from: number, to: number, middle: number): void {
  while (from < to) {
    const pivot = values[ids[middle]];
    let i = from;
    let j = to;
    while (i <= j) {
      while (values[ids[i]] < pivot) i++;
      while (values[ids[j]] > pivot) j--;
      if (i > j) break;
      const id = ids[i];
      ids[i++] = ids[j];
      ids[j--] = id;
    }
    if (j < middle) from = i;
    if (middle < i) to = j;
  }
}

/** Judged by a few of the points. */
function widestAxis(ids: Int32Array, columns: readonly Float64Array[], from: number, to: number): number {
  const stride = ((to - from) >> 3) + 1;
  let widest = 0;
  let widestRange = 0;
  for (let axis = 0; axis < 3; axis++) {
    const values = columns[axis];
    let least = Infinity;
    let most = -Infinity;
    for (let at = from; at <= to; at += stride) {
      const value = values[ids[at]];
      if (value < least) least = value;
      if (value > most) most = value;
    }
    if (most - least <= widestRange) continue;
    widest = axis;
    widestRange = most - least;
  }
  return widest;
}

/** A k-d tree of some points. It passes over those that are flagged in `hidden` at the time of asking. */
export function pointTree(
  cloud: Cloud,
  indexes: readonly number[],
  hidden: Uint8Array = new Uint8Array(cloud.count),
): PointTree {
  const columns = [cloud.x, cloud.y, cloud.z];
  const ids = new Int32Array(indexes);
  const axes = new Uint8Array(ids.length).fill(UNDIVIDED);
  const cuts = new Float64Array(ids.length);

  /** Done when a search first comes this way, which spreads the work over many steps. */
  function divide(from: number, to: number, middle: number): number {
    const axis = widestAxis(ids, columns, from, to);
    partition(ids, columns[axis], from, to, middle);
    cuts[middle] = columns[axis][ids[middle]];
    return (axes[middle] = axis);
  }

  /** With a finite `most`, the reach shrinks to the farthest of the nearest so far. */
  function gather({ x: atX, y: atY, z: atZ }: Vec, reach: number, most: number, view: View): number[] {
    const { x, y, z } = cloud;
    const rise = view === 'plan' ? 0 : 1;
    const isRanked = most !== Infinity;
    const found: number[] = [];
    const squares: number[] = [];
    const waiting = [0, ids.length - 1, 0];
    let limit = reach * reach;
    let count = 0;
    for (let top = 3; top > 0;) {
      const least = waiting[--top];
      let to = waiting[--top];
      let from = waiting[--top];
      if (least >= limit) continue;
      while (to - from >= LEAF) {
        const middle = (from + to) >> 1;
        const axis = axes[middle] === UNDIVIDED ? divide(from, to, middle) : axes[middle];
        const beyond = axis === HEIGHT ? rise * (atZ - cuts[middle]) : (axis ? atY : atX) - cuts[middle];
        waiting[top++] = beyond > 0 ? from : middle + 1;
        waiting[top++] = beyond > 0 ? middle : to;
        waiting[top++] = beyond * beyond;
        if (beyond > 0) from = middle + 1;
        else to = middle;
      }
      for (; from <= to; from++) {
        const id = ids[from];
        if (hidden[id] === 1) continue;
        const dx = x[id] - atX;
        const dy = y[id] - atY;
        const dz = rise * (z[id] - atZ);
        const square = dx * dx + dy * dy + dz * dz;
        if (!(square < limit)) continue;
        let place = count < most ? count++ : count - 1;
        for (; isRanked && place > 0 && squares[place - 1] > square; place--) {
          squares[place] = squares[place - 1];
          found[place] = found[place - 1];
        }
        squares[place] = square;
        found[place] = id;
        if (count === most) limit = squares[count - 1];
      }
    }
    return found;
  }

  return {
    nearest: (to, count, view) => gather(to, Infinity, count, view),
    within: (of, reach, view) => gather(of, reach, Infinity, view),
  };
}

export const treeOf = (points: readonly Vec[]): PointTree =>
  pointTree(cloudOf(points), allIndexes(points.length));
