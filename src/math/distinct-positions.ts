import { pick, type Cloud } from './cloud';
import { allIndexes } from './indexes';
import { scratch } from './scratch';

const hashScratch = scratch((count) => {
  const key = new Float64Array(1);
  return { slots: new Int32Array(count), key, bits: new Int32Array(key.buffer) };
});

/** Each different position, the index of its first point, and for every point the place of its position. */
export interface Positions {
  readonly cloud: Cloud;
  readonly firsts: number[];
  readonly placeOf: Int32Array;
}

export function distinctPositions(points: Cloud): Positions {
  const { x, y, z, count } = points;
  const firsts = allIndexes(count);
  let distinct = 0;
  const placeOf = new Int32Array(count);
  const mask = (-1 >>> Math.clz32(2 * count + 1)) | 0;
  const { slots, key, bits } = hashScratch(mask + 1);
  slots.fill(0, 0, mask + 1);
  const { imul } = Math;
  for (let i = 0; i < count; i++) {
    key[0] = x[i] + 1.7320508075688772 * y[i] + 2.718281828459045 * z[i] + 0.1;
    let slot = (imul(bits[0] ^ bits[1] ^ (bits[1] >>> 15), 0x9e3779b1) >>> 11) & mask;
    let other = slots[slot] - 1;
    while (other >= 0 && (x[other] !== x[i] || y[other] !== y[i] || z[other] !== z[i])) {
      slot = (slot + 1) & mask;
      other = slots[slot] - 1;
    }
    placeOf[i] = other < 0 ? distinct : placeOf[other];
    if (other >= 0) continue;
    slots[slot] = i + 1;
    firsts[distinct++] = i;
  }
  firsts.length = distinct;
  return { cloud: pick(points, firsts), firsts, placeOf };
}
