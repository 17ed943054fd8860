import { gaussian, seededRandom } from '../../math/random';
import { thinOut } from './thin-out';

const pairs = (flat) => Array.from({ length: flat.length / 2 }, (_, i) => [flat[2 * i], flat[2 * i + 1]]);
const gapTo = (places, [x, y]) => Math.min(...places.map(([a, b]) => Math.hypot(a - x, b - y)));

const outline = (x, y, radius, count) => {
  const at = (k) => [
    x + radius * Math.cos((2 * Math.PI * k) / count),
    y + radius * Math.sin((2 * Math.PI * k) / count),
  ];
  return Array.from({ length: count }, (_, k) => [...at(k), ...at(k + 1)]).flat();
};

it('keeps a dot on every pixel that had one, strays included, and drops most of the rest', () => {
  const random = seededRandom(1);
  const dots = Float32Array.from(
    Array.from({ length: 10_000 }, (_, k) => {
      const radius = 150 + (k % 500 === 0 ? 200 : 0.1) * gaussian(random);
      return [195 + radius * Math.cos(k), 300 + radius * Math.sin(k)];
    }).flat(),
  );
  const pixels = (flat) => new Set(pairs(flat).map((place) => `${place.map(Math.trunc)}`));
  const kept = thinOut(dots.slice(), false);
  expect(pixels(kept)).toEqual(pixels(dots));
  expect(kept.length).toBeLessThan(dots.length / 4);
});

it('draws far rings with few segments, and none between one ring and the next', () => {
  const rings = Array.from({ length: 300 }, (_, k) => outline(20 + k / 10, k % 2 ? 100 : 140, 1, 16)).flat();
  const ends = pairs(thinOut(Float32Array.from(rings), true));
  expect(ends.length).toBeLessThan(rings.length / 2 / 4);
  expect(Math.max(...pairs(rings).map((place) => gapTo(ends, place)))).toBeLessThan(1.5);
  for (let i = 0; i < ends.length; i += 2) expect(gapTo([ends[i]], ends[i + 1])).toBeLessThan(2.1);
});

it('leaves rings that are seen from near as they are', () => {
  const rings = Float32Array.from([100, 150, 9000].flatMap((radius) => outline(195, 300, radius, 128)));
  expect(thinOut(rings.slice(), true)).toEqual(rings);
});
