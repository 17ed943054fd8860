/** In pixels. Joined segments are drawn as one until they reach this far. */
const SHORTEST_SEGMENT = 1.5;
/** Fewer coordinates than this are quicker drawn than searched. */
const FEWEST_THINNED = 600;
const SLOTS = 8191;
/** Marks further than this from the screen's corner are not compared, so that their keys stay exact. */
const SPAN = 4096;

/**
 * Projected dots or segments, less those that fall on the same pixels as an earlier one. A large job has
 * many to a pixel, and Skia draws each on its own. The result is the start of `screen`, written over.
 */
export function thinOut(screen: Float32Array, areSegments: boolean): Float32Array {
  'worklet';
  const { length } = screen;
  if (length < FEWEST_THINNED) return screen;
  // Kept on the drawing thread. Two marks that share a slot only cost a drawing that could have been spared.
  const runtime = globalThis as { sceneMarks?: Float64Array };
  const drawn = (runtime.sceneMarks ?? new Float64Array(SLOTS)).fill(-1);
  runtime.sceneMarks = drawn;

  const toEnd = areSegments ? 2 : 0;
  let kept = 0;
  for (let at = 0; at < length; at += 2) {
    const x = screen[at];
    const y = screen[at + 1];
    let endX = x;
    let endY = y;
    if (areSegments) {
      for (at += 2; ; at += 4) {
        endX = screen[at];
        endY = screen[at + 1];
        const isShort =
          (endX - x) * (endX - x) + (endY - y) * (endY - y) < SHORTEST_SEGMENT * SHORTEST_SEGMENT;
        if (!isShort || at + 2 >= length || screen[at + 2] !== endX || screen[at + 3] !== endY) break;
      }
    }
    if ((x | y | endX | endY) >>> 0 < SPAN) {
      const start = (x | 0) * SPAN + (y | 0);
      const end = (endX | 0) * SPAN + (endY | 0);
      const key = start * SPAN * SPAN + end;
      const slot = (31 * start + 97 * end + 61 * (x | 0)) % SLOTS;
      if (drawn[slot] === key) continue;
      drawn[slot] = key;
    }
    screen[kept] = x;
    screen[kept + 1] = y;
    screen[kept + toEnd] = endX;
    screen[kept + toEnd + 1] = endY;
    kept += toEnd + 2;
  }
  return screen.subarray(0, kept);
}
