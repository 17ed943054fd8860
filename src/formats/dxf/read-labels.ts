import { groupedBy } from '../../math/lists';
import { lazy } from '../../math/memoize';
import { mapInSteps, type Steps } from '../../math/steps';
import { parseField } from '../reading/parse-number';
import type { Caption, Mark } from './read-marks';

const REACH_IN_TEXT_HEIGHTS = 5;
const CAPTIONS_SAMPLED = 40;
const MOST_LAYERS_SEARCHED = 50;
const CAPTIONS_A_STEP = 100;
/** Bounds the search in a drawing whose texts are far larger than the gaps between its points. */
const MOST_TRIED = 1000;
/** Of a double at grid coordinates. No other point can be nearer than this. */
const ROUNDING = 1e-8;
const DECIMAL = /\d[.,]\d/;

/** Along a slant that no row of points is likely to follow. It changes no faster than the distance does. */
const keyOf = (x: number, y: number): number => 0.8192 * x + 0.5734 * y;

/** Places by their key, so that near ones stand side by side. */
class PlaceIndex {
  private readonly byKey: Map<number, Mark[]>;
  private readonly keys: number[] = [];

  constructor(places: readonly Mark[]) {
    this.byKey = groupedBy(places, ({ x, y }) => keyOf(x, y));
    const { keys } = this;
    this.byKey.forEach((_, key) => Number.isFinite(key) && keys.push(key));
    // Hermes sorts a typed array faster, and reads a plain one faster.
    new Float64Array(keys).sort().forEach((key, at) => (keys[at] = key));
  }

  /** Visits the places that may be within reach; each visit returns the reach that is still of interest. False if it gave up. */
  around(x: number, y: number, reach: number, visit: (place: Mark) => number): boolean {
    const { keys, byKey } = this;
    const count = keys.length;
    const key = keyOf(x, y);
    let above = 0;
    for (let end = count; above < end;) {
      const middle = (above + end) >> 1;
      if (keys[middle] < key) above = middle + 1;
      else end = middle;
    }
    for (let below = above - 1, tried = 0; ;) {
      const up = above < count ? keys[above] - key : Infinity;
      const down = below >= 0 ? key - keys[below] : Infinity;
      if (!(up <= reach || down <= reach)) return true;
      const places = byKey.get(keys[up < down ? above++ : below--]) ?? [];
      if ((tried += places.length) >= MOST_TRIED) return false;
      for (let at = 0; at < places.length; at++) reach = visit(places[at]);
    }
  }
}

/** Programs set every text of a layer off from its point by the same step, which may reach past the next point. */
function usualOffset(
  captions: readonly Caption[],
  index: PlaceIndex,
  reachOf: (caption: Caption) => number,
): number[] {
  const stride = Math.ceil(captions.length / CAPTIONS_SAMPLED);
  const sample = captions.filter((_, at) => at % stride === 0);
  if (sample.length < 2) return [0, 0];
  const support = ([east, north]: number[]): number =>
    sample.filter(({ x, y, size }) => {
      let isMet = false;
      const slack = size / 1000;
      index.around(x - east, y - north, slack, (place) =>
        (isMet = Math.hypot(x - east - place.x, y - north - place.y) <= slack) ? -1 : slack,
      );
      return isMet;
    }).length;
  const probe = sample[sample.length >> 1];
  let best = { offset: [0, 0], count: Math.max(2, sample.length / 2) };
  index.around(probe.x, probe.y, reachOf(probe), (place) => {
    const offset = [probe.x - place.x, probe.y - place.y];
    const reach = best.count === sample.length ? Math.hypot(...best.offset) : reachOf(probe);
    const count = Math.hypot(...offset) <= reach ? support(offset) : 0;
    if (count > best.count || (count === best.count && count === sample.length)) best = { offset, count };
    return reach;
  });
  return best.offset;
}

/** Beside a point, its height is often written too. */
const isHeightOf = ({ z }: Mark, text: string): boolean =>
  DECIMAL.test(text) &&
  (z === 0 ? /^[-+]?\d+[.,]\d{2,}$/.test(text) : Math.abs(parseField(text) - z) <= 0.051);

/** Gives each place without an ID the text that stands by it. A text that the drawing repeats is a code, and comes last. */
export function* labelPlaces(places: readonly Mark[], captions: readonly Caption[]): Steps<void> {
  const layers = groupedBy(captions, ({ x, y, z, size, text, layer }) =>
    text !== '' && Number.isFinite(x + y + z + size) ? layer : null,
  );
  if (layers.size === 0) return;
  yield;
  const index = new PlaceIndex(places);
  yield;
  const widest = places.reduce((most, { diameter }) => Math.max(most, diameter ?? 0), 0);
  const reachOf = ({ size }: Caption, diameter = widest): number =>
    Math.min(REACH_IN_TEXT_HEIGHTS * size + diameter / 2, Number.MAX_VALUE);

  const byText = lazy(() => groupedBy(captions, ({ text }) => text));
  const usesOf = (text: string): number => byText().get(text)?.length ?? 0;
  /** How far off the text stands that named each place. */
  const gaps = Array<number | undefined>(places.length);

  for (const layer of layers.values()) {
    const [east, north] = layers.size <= MOST_LAYERS_SEARCHED ? usualOffset(layer, index, reachOf) : [0, 0];
    let next = 0;
    const match = (caption: Caption): void => {
      const x = caption.x - east;
      const y = caption.y - north;
      let nearest = null as Mark | null;
      let least = reachOf(caption);
      const weigh = (place: Mark): number => {
        // Heights tell apart the points of an upright ring, where the texts have any.
        const rise = caption.z && place.z && place.z - caption.z;
        const gap = Math.sqrt((place.x - x) * (place.x - x) + (place.y - y) * (place.y - y) + rise * rise);
        if (gap <= least && gap <= reachOf(caption, place.diameter ?? 0)) {
          nearest = place;
          least = gap;
        }
        return least;
      };
      // Texts mostly come in the order of their points, which spares the search.
      const isOnNext = next < places.length && weigh(places[next]) < ROUNDING;
      const isSure = isOnNext || index.around(x, y, least, weigh);
      if (nearest) next = nearest.number + 1;
      if (!nearest || !isSure || isHeightOf(nearest, caption.text)) return;
      const { label, number } = nearest;
      const gap = gaps[number];
      if (gap === undefined ? label !== '' : (usesOf(label) - usesOf(caption.text) || gap - least) <= 0)
        return;
      nearest.label = caption.text;
      gaps[number] = least;
    };
    yield* mapInSteps(layer, match, CAPTIONS_A_STEP);
  }
}
