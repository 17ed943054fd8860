import { mapInSteps, type Steps } from '../../math/steps';
import { parseField } from '../reading/parse-number';
import type { Caption, Mark } from './read-marks';

const REACH_IN_TEXT_HEIGHTS = 5;
const CAPTIONS_SAMPLED = 40;
const MOST_LAYERS_SEARCHED = 50;
const CAPTIONS_A_STEP = 100;
/** Bounds the search in a drawing whose texts are far larger than the gaps between its points. */
const MOST_TRIED = 1000;

/** Along a slant that no row of points is likely to follow. It changes no faster than the distance does. */
const keyOf = (x: number, y: number): number => 0.8192 * x + 0.5734 * y;

/** Marks sorted by their key, so that those near a place stand side by side. */
class MarkIndex {
  private readonly sorted: { key: number; mark: Mark }[];

  constructor(marks: readonly Mark[]) {
    const placed = marks.map((mark) => ({ key: keyOf(mark.x, mark.y), mark }));
    this.sorted = placed.filter(({ key }) => Number.isFinite(key)).sort((a, b) => a.key - b.key);
  }

  /** Visits the marks that may be within reach; each visit returns the reach that is still of interest. False if it gave up. */
  around(x: number, y: number, reach: number, visit: (mark: Mark) => number): boolean {
    const { sorted } = this;
    const key = keyOf(x, y);
    let above = 0;
    for (let end = sorted.length; above < end;) {
      const middle = (above + end) >> 1;
      if (sorted[middle].key < key) above = middle + 1;
      else end = middle;
    }
    for (let below = above - 1; above - below < MOST_TRIED;) {
      const up = above < sorted.length ? sorted[above].key - key : Infinity;
      const down = below >= 0 ? key - sorted[below].key : Infinity;
      if (!(Math.min(up, down) <= reach)) return true;
      reach = visit(sorted[up < down ? above++ : below--].mark);
    }
    return false;
  }
}

/** Programs set every text of a layer off from its point by the same step, which may reach past the next point. */
function usualOffset(
  captions: readonly Caption[],
  index: MarkIndex,
  reachOf: (caption: Caption) => number,
): number[] {
  const stride = Math.ceil(captions.length / CAPTIONS_SAMPLED);
  const sample = captions.filter((_, at) => at % stride === 0);
  if (sample.length < 2) return [0, 0];
  const support = ([east, north]: number[]): number =>
    sample.filter(({ x, y, height }) => {
      let isMet = false;
      const slack = height / 1000;
      index.around(x - east, y - north, slack, (mark) =>
        (isMet = Math.hypot(x - east - mark.x, y - north - mark.y) <= slack) ? -1 : slack,
      );
      return isMet;
    }).length;
  const probe = sample[sample.length >> 1];
  let best = { offset: [0, 0], count: Math.max(2, sample.length / 2) };
  index.around(probe.x, probe.y, reachOf(probe), (mark) => {
    const offset = [probe.x - mark.x, probe.y - mark.y];
    const reach = best.count === sample.length ? Math.hypot(...best.offset) : reachOf(probe);
    const count = Math.hypot(...offset) <= reach ? support(offset) : 0;
    if (count > best.count || (count === best.count && count === sample.length)) best = { offset, count };
    return reach;
  });
  return best.offset;
}

/** Beside a point, its height is often written too. */
const isHeightOf = ({ z }: Mark, text: string): boolean =>
  /\d[.,]\d/.test(text) &&
  (z === 0 ? /^[-+]?\d+[.,]\d{2,}$/.test(text) : Math.abs(parseField(text) - z) <= 0.051);

/** Gives each mark without an ID the text that stands by it. A text that the drawing repeats is a code, and comes last. */
export function* labelMarks(marks: readonly Mark[], all: readonly Caption[]): Steps<void> {
  const captions = all.filter(
    ({ x, y, z, height, text }) => text !== '' && Number.isFinite(x + y + z + height),
  );
  if (captions.length === 0) return;
  const index = new MarkIndex(marks);
  const widest = marks.reduce((most, { diameter }) => Math.max(most, diameter ?? 0), 0);
  const reachOf = ({ height }: Caption, diameter = widest): number =>
    Math.min(REACH_IN_TEXT_HEIGHTS * height + diameter / 2, Number.MAX_VALUE);
  const layers = new Map<string, Caption[]>();
  const uses = new Map<string, number>();
  yield* mapInSteps(captions, (caption) => {
    if (!layers.get(caption.layer)?.push(caption)) layers.set(caption.layer, [caption]);
    uses.set(caption.text, (uses.get(caption.text) ?? 0) + 1);
  });

  const chosen = new Map<Mark, { gap: number; uses: number }>();
  for (const layer of layers.values()) {
    const [east, north] = layers.size <= MOST_LAYERS_SEARCHED ? usualOffset(layer, index, reachOf) : [0, 0];
    const match = (caption: Caption): void => {
      const x = caption.x - east;
      const y = caption.y - north;
      const found = { mark: null as Mark | null, gap: reachOf(caption), uses: uses.get(caption.text) ?? 1 };
      const isSure = index.around(x, y, found.gap, (mark) => {
        // Heights tell apart the points of an upright ring, where the texts have any.
        const rise = caption.z && mark.z && mark.z - caption.z;
        const gap = Math.sqrt((mark.x - x) * (mark.x - x) + (mark.y - y) * (mark.y - y) + rise * rise);
        if (gap <= found.gap && gap <= reachOf(caption, mark.diameter ?? 0)) {
          found.mark = mark;
          found.gap = gap;
        }
        return found.gap;
      });
      const { mark } = found;
      if (!mark || !isSure || isHeightOf(mark, caption.text)) return;
      const rival = chosen.get(mark);
      if (rival ? (rival.uses - found.uses || rival.gap - found.gap) <= 0 : mark.label !== '') return;
      mark.label = caption.text;
      chosen.set(mark, found);
    };
    yield* mapInSteps(layer, match, CAPTIONS_A_STEP);
  }
}
