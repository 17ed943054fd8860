import * as fc from 'fast-check';
import { worstFirst } from './worst-first';

it('gives the head of a full sort, with the leading points first', () => {
  const row = fc.record({
    residual: fc.integer({ min: -20, max: 20 }),
    included: fc.boolean(),
    leads: fc.boolean(),
  });
  fc.assert(
    fc.property(
      fc.array(row, { maxLength: 80, size: 'max' }),
      fc.nat(30),
      fc.boolean(),
      (rows, limit, included) => {
        const indexes = [...rows.keys()].filter((index) => rows[index].included === included);
        const expected = indexes
          .toSorted(
            (a, b) =>
              rows[b].leads - rows[a].leads || Math.abs(rows[b].residual) - Math.abs(rows[a].residual),
          )
          .slice(0, limit);
        const residuals = rows.map(({ residual }) => residual);
        expect(worstFirst(indexes, residuals, limit, (index) => rows[index].leads)).toEqual(expected);
      },
    ),
    { seed: 1 },
  );
});
