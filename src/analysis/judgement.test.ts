import { gaussian, seededRandom } from '../math/random';
import { judge, judgeUnlessFlat, worstOf } from './judgement';

it.each([
  [7.9, 1, 'within'],
  [8.1, 1, 'tooClose'],
  [-8.1, 1, 'tooClose'],
  [11.9, 1, 'tooClose'],
  [-12.1, 1, 'outside'],
  // Among ten, the normal quantile is 2.807 in place of 1.960.
  [7.9, 10, 'within'],
  [12.8, 10, 'tooClose'],
  [12.9, 10, 'outside'],
])('judges %d ± 2, one of %d, against 10 as %s', (value, among, mark) => {
  expect([judge(value, 10, 2, among), judgeUnlessFlat(value, 10, 2, among)]).toEqual([mark, mark]);
});

it('passes what noise alone would give only on the edge of a tank, and only under the limit', () => {
  expect([judge(1.5, 2, 2), judgeUnlessFlat(1.5, 2, 2), judgeUnlessFlat(1.5, 1, 2)]).toEqual([
    'tooClose',
    'within',
    'tooClose',
  ]);
  expect([judge(1, null, 2), judgeUnlessFlat(1, null, 2)]).toEqual([undefined, undefined]);
});

it.each([
  ['within', 'one station is just over', (k) => (k === 0 ? 10.01 : 0)],
  ['outside', 'every station is just under', () => 9.99],
])('seldom says %s where in truth %s', (wrong, _, truth) => {
  const random = seededRandom(1);
  const marks = Array.from({ length: 2000 }, () =>
    worstOf(Array.from({ length: 12 }, (__, k) => judge(truth(k) + gaussian(random), 10, 1.96, 12))),
  );
  expect(marks.filter((mark) => mark === wrong).length / marks.length).toBeLessThan(0.035);
});
