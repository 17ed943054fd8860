import type { FittedRing, ObjectResult } from '../analysis/evaluation';
import { marksOfPair } from '../analysis/flange-pair';
import { KINDS } from '../project/kinds';
import { present } from './facts';
import type { Format } from './format';

const LIMITS = [
  { mark: 'radialMark', tolerance: 'radialTolerance', sign: '± ', words: 'radially' },
  { mark: 'planeMark', tolerance: 'planeTolerance', sign: '± ', words: 'out of plane' },
  { mark: 'axisMark', tolerance: 'axisTolerance', sign: '', words: 'from the axis' },
] as const;

const limitsPassed = (results: readonly FittedRing[]) =>
  LIMITS.filter(({ mark }) => results.some(({ design }) => design[mark] === 'outside'));

/** A table's remark, which names each tolerance that is passed. */
export function outsideRemark(rings: readonly FittedRing[], whole?: ObjectResult): string | false {
  const passed = present([
    whole?.placement?.mark === 'outside' && 'in position',
    whole?.lean?.mark === 'outside' && `in ${KINDS[whole.object.kind].words.lean.toLowerCase()}`,
    ...limitsPassed(rings).map(({ words }) => words),
    rings.some(({ marks }) => marks.settlement === 'outside') && 'in settlement',
    rings.some(({ marks }) => marks.holes === 'outside') && 'in its holes',
    marksOfPair(whole?.pair ?? null).includes('outside') && 'in alignment',
    whole?.plumbMark === 'outside' && 'in plumbness',
  ]);
  return passed.length > 0 && `Outside tolerance, ${passed.join(' and ')}`;
}

const limitOf = (
  sizes: readonly number[],
  written: (size: number) => string,
  words: string,
): string | false =>
  sizes.length > 0 &&
  `${[...new Set(sizes)]
    .sort((a, b) => a - b)
    .map(written)
    .join(' or ')} ${words}`;

/** The size of each tolerance that these rings and objects pass. */
export function allowed(
  results: readonly FittedRing[],
  objects: readonly ObjectResult[],
  format: Format,
): string | false {
  const ofObjects = (
    key: `${'position' | 'lean' | 'plumb'}Tolerance`,
    isOutside: (each: ObjectResult) => boolean,
  ): number[] => objects.filter(isOutside).map(({ object }) => object.design[key] ?? 0);
  const rate = (size: number): string => `${size} mm/m`;
  const limits = present([
    limitOf(
      ofObjects('positionTolerance', ({ placement }) => placement?.mark === 'outside'),
      format.small,
      'in position',
    ),
    limitOf(
      ofObjects('leanTolerance', ({ lean }) => lean?.mark === 'outside'),
      rate,
      `in ${KINDS[objects[0]?.object.kind ?? 'circle'].words.lean.toLowerCase()}`,
    ),
    limitOf(
      ofObjects('plumbTolerance', ({ plumbMark }) => plumbMark === 'outside'),
      rate,
      'in plumbness',
    ),
    ...LIMITS.map(({ mark, tolerance, sign, words }) =>
      limitOf(
        results
          .filter(({ design }) => design[mark] === 'outside')
          .flatMap(({ design, object }) =>
            tolerance === 'radialTolerance' ? design.radialPassed : (object.design[tolerance] ?? 0),
          ),
        (size) => sign + format.small(size),
        words,
      ),
    ),
  ]);
  return limits.length > 0 && `Allowed: ${limits.join(', ')}.`;
}
