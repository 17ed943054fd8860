import * as fc from 'fast-check';
import { linesOf, TYPES } from './measure';
import { paginate, whole, type Run } from './pages';

/** Each character stands for one unit of height. */
const table = (rows: string): Run => ({
  items: [...rows].map((html) => ({ html, height: 1 })),
  frame: (inner, isContinued) => (isContinued ? '+' : '#') + inner,
  frameHeight: 1,
});
const block = (html: string): Run => whole({ html, height: html.length });

it.each([
  ['repeats the heading', [table('abcdefghijklmnopq')], ['#abcdefghijk', '+lmnopq']],
  ['leaves five rows for the last page', [table('abcdefghijkl')], ['#abcdefg', '+hijkl']],
  ['fills the rest of a page', [block('XXXXX'), table('abcdefghijkl')], ['XXXXX#abcdef', '+ghijkl']],
  ['moves a short table whole', [block('XXXXX'), table('abcdefg')], ['XXXXX', '#abcdefg']],
  [
    'gives what is too tall its own page',
    [block('X'), block('Y'.repeat(13)), block('Z')],
    ['X', 'Y'.repeat(13), 'Z'],
  ],
])('%s', (_, runs, pages) => expect(paginate(runs, 12)).toEqual(pages));

it('loses no row, overfills no page and leaves none empty', () => {
  fc.assert(
    fc.property(
      fc.array(fc.stringMatching(/^[a-z]{1,40}$/, { size: 'max' })),
      fc.integer({ min: 2, max: 30 }),
      (tables, height) => {
        const pages = paginate(tables.map(table), height);
        expect(pages.join('').replace(/[#+]/g, '')).toBe(tables.join(''));
        expect(pages.filter(({ length }) => length < 2 || length > height)).toEqual([]);
      },
    ),
    { seed: 1 },
  );
});

it('breaks lines at spaces, at line ends, and inside a word that is too long', () => {
  expect(linesOf('11 22 33\n4 555555555', TYPES.note, 30)).toEqual(['11 22 ', '33\n', '4 555', '55555', '5']);
});
