import * as fc from 'fast-check';
import { numberBetween } from './number-between';

it('gives exactly what Number gives, whatever stands around the field', () => {
  const fields = fc.oneof(
    fc.stringMatching(/^-?\d{0,11}\.?\d{0,11}$/),
    fc.stringMatching(/^[-+. \dex/:]{0,8}$/),
  );
  fc.assert(
    fc.property(fields, (field) =>
      Object.is(numberBetween(`-7${field}.5`, 2, 2 + field.length), Number(field)),
    ),
    { seed: 1, numRuns: 20_000 },
  );
});
