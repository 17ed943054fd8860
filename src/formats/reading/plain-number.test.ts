import * as fc from 'fast-check';
import { plainNumber } from './plain-number';

it('gives exactly what Number gives, with either decimal mark', () => {
  const written = fc.oneof(
    fc.stringMatching(/^-?\d{1,9}\.\d{1,9}$/),
    fc.stringMatching(/^ ?[-+]?\d{1,20}(\.\d{1,12})?([eE]-?\d)? ?$/),
  );
  fc.assert(
    fc.property(written, (text) => {
      expect(plainNumber(false)(text)).toBe(Number(text));
      expect(plainNumber(true)(text.replace('.', ','))).toBe(Number(text));
    }),
    { seed: 1, numRuns: 20_000, examples: [[''], ['-0'], ['-0.000'], ['999999999999999']] },
  );
});
