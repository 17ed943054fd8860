import type { Outline } from '../../fitting/fit';
import { planDistance, planLength, subtract } from '../../math/vector';

/** A larger site is a field of piles, whose rows fit each other in many ways. */
const MOST_OBJECTS = 40;
const ANCHORS = 4;
/** As a share of its radius. */
const ON_ITS_PLACE = 0.05;

const pairsOf = (all: readonly Outline[]): Outline[][] =>
  all.flatMap((first) => all.flatMap((second) => (first === second ? [] : [[first, second]])));

/**
 * For surveys on different grids: the place of each object among the earlier ones, or -1, under the turn and shift
 * that puts most of them on one of their size. Empty where another does as well, as on a row of like tanks.
 */
export function matchLayouts(now: readonly Outline[], earlier: readonly Outline[], ratio: number): number[] {
  if (Math.max(now.length, earlier.length) > MOST_OBJECTS) return [];
  const isOfASize = (a: Outline, b: Outline): boolean =>
    a.radius < ratio * b.radius && b.radius < ratio * a.radius;
  const earlierPairs = pairsOf(earlier);
  const found = pairsOf(now.slice(0, ANCHORS)).flatMap(([a, b]) =>
    earlierPairs.flatMap(([c, d]) => {
      const [from, to] = [subtract(b.center, a.center), subtract(d.center, c.center)];
      const fits =
        isOfASize(a, c) &&
        isOfASize(b, d) &&
        Math.abs(planLength(from) - planLength(to)) < ON_ITS_PLACE * b.radius;
      if (!fits) return [];
      const turn = Math.atan2(to.y, to.x) - Math.atan2(from.y, from.x);
      const [cos, sin] = [Math.cos(turn), Math.sin(turn)];
      const places = now.map((each) => {
        const { x, y } = subtract(each.center, a.center);
        const place = { x: c.center.x + cos * x - sin * y, y: c.center.y + sin * x + cos * y };
        return earlier.findIndex(
          (other) => isOfASize(each, other) && planDistance(other.center, place) < ON_ITS_PLACE * each.radius,
        );
      });
      return { places, count: places.filter((place) => place >= 0).length };
    }),
  );
  const most = Math.max(...found.map(({ count }) => count));
  const best = found.filter(({ count }) => count === most);
  return new Set(best.map(({ places }) => places.join())).size === 1 ? best[0].places : [];
}
