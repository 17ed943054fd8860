import { allIndexes, cloudOf, type Cloud } from './cloud';
import { scratch } from './scratch';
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

const gathered = scratch((count) => ({ found: new Int32Array(count), squares: new Float64Array(count) }));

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

/** How many of the first `count` ascending values are at most `value`. */
function rankAmong(ascending: Float64Array, count: number, value: number): number {
  let low = 0;
  for (let high = count; low < high;) {
    const middle = (low + high) >> 1;
    if (ascending[middle] > value) high = middle;
    else low = middle + 1;
  }
  return low;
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
  const last = ids.length - 1;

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
    const { found, squares } = gathered(last + 1);
    let limit = reach * reach;
    let count = 0;

    function take(id: number, square: number): void {
      const end = count < most ? count++ : count - 1;
      const place = most === Infinity ? end : rankAmong(squares, end, square);
      if (place < end) {
        squares.copyWithin(place + 1, place, end);
        found.copyWithin(place + 1, place, end);
      }
      squares[place] = square;
      found[place] = id;
      if (count === most) limit = squares[end];
    }

    function visit(from: number, to: number): void {
      if (to - from >= LEAF) {
        const middle = (from + to) >> 1;
        const axis = axes[middle] === UNDIVIDED ? divide(from, to, middle) : axes[middle];
        const beyond = axis === HEIGHT ? rise * (atZ - cuts[middle]) : (axis ? atY : atX) - cuts[middle];
        visit(beyond > 0 ? middle + 1 : from, beyond > 0 ? to : middle);
        if (beyond * beyond < limit) visit(beyond > 0 ? from : middle + 1, beyond > 0 ? middle : to);
        return;
      }
      for (let at = from; at <= to; at++) {
        const id = ids[at];
        if (hidden[id] === 1) continue;
        const dx = x[id] - atX;
        const dy = y[id] - atY;
        const dz = rise * (z[id] - atZ);
        const square = dx * dx + dy * dy + dz * dz;
        if (square < limit) take(id, square);
      }
    }

    visit(0, last);
    const list = Array<number>(count);
    for (let k = 0; k < count; k++) list[k] = found[k];
    return list;
  }

  return {
    nearest: (to, count, view) => gather(to, Infinity, count, view),
    within: (of, reach, view) => gather(of, reach, Infinity, view),
  };
}

export const treeOf = (points: readonly Vec[]): PointTree =>
  pointTree(cloudOf(points), allIndexes(points.length));
