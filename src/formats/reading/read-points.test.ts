import * as fc from 'fast-check';
import { read, summary } from '../../../test/read-summary';
import { AWKWARD_FILES, SIMULATED_FILES, simulatedPoints } from '../../../test/simulated-files';
import { issueReason } from '../../presentation/reading';
import { countIssues } from '../../project/line-issues';
import { readBytes, readText } from './read-points';
import { MAX_FILE_BYTES } from './reading';

const runs = (numRuns: number) => ({ seed: 4, numRuns: numRuns * Number(process.env.PROPERTY_SCALE ?? 1) });

describe('bytes', () => {
  it.each([
    ['UTF-8', Buffer.from('Süd,1,2,3')],
    ['UTF-8 with a mark', Buffer.from('\ufeffSüd,1,2,3')],
    ['UTF-16', Buffer.from('\ufeffSüd,1,2,3', 'utf16le')],
    ['Latin-1 with a DOS end mark', Buffer.from('Süd,1,2,3\r\n\x1a', 'latin1')],
    ['a block filled with end marks', Buffer.from(`Süd,1,2,3${'\x1a'.repeat(100)}\r\n`)],
  ])('are read as %s', (_, bytes) => expect(summary(readBytes(bytes))).toBe('Süd 1 2 3'));

  it('are refused past 5 MB', () => {
    expect(readBytes(new Uint8Array(MAX_FILE_BYTES + 1))).toEqual({ ok: false, failure: 'tooLarge' });
  });
});

describe.each(Object.entries(SIMULATED_FILES))('simulated %s', (_, write) => {
  const points = simulatedPoints(120, 1);

  it('gives its points back', () => {
    expect(read(write(points))).toMatchObject({ points, issues: [], leftOut: 0, question: null });
  });

  it('gives the first points, or some from every stretch, past the limit', () => {
    expect(read(write(points), { maxPoints: 12 })).toMatchObject({
      points: points.slice(0, 12),
      leftOut: 108,
    });
    const thinned = read(write(points), { maxPoints: 12, thin: true });
    expect(thinned.points.map(({ label }) => Math.floor((Number(label) - 1) / 10))).toEqual([
      ...Array(12).keys(),
    ]);
    expect(thinned.leftOut).toBe(108);
  });
});

describe('limits', () => {
  it('keeps 10,000 points and counts the rest', () => {
    const { points, leftOut } = read(SIMULATED_FILES['X,Y,Z'](simulatedPoints(10_007, 2)));
    expect([points.length, leftOut]).toEqual([10_000, 7]);
  });

  it('thins rings of eight shots without keeping the same shot of each', () => {
    const text = Array.from({ length: 800 }, (_, at) => `P${at},${at % 8},${at >> 3},0`).join('\n');
    expect(new Set(read(text, { maxPoints: 100, thin: true }).points.map(({ x }) => x)).size).toBe(8);
  });

  it('lists some of 100,000 bad lines, counts them all, and still lists a rarer fault', () => {
    const { issues } = read(`1 2 3\n${'bad\n'.repeat(100_000)}A,1,,3`);
    expect([issues.length, countIssues(issues)]).toEqual([202, 100_001]);
    expect(issues[200]).toMatchObject({ line: 100_002, reason: 'missingValue' });
    expect(issueReason(issues[201])).toMatch(/^99,800 more issues/);
  });

  it('still finds the unit, the header and the points under more bad lines than it lists', () => {
    const reading = read(`${'bad\n\n---\n# note\n'.repeat(500)}Units: mm\nID,North,East,H\nA,1,2,3`);
    expect(reading).toMatchObject({ unit: 'mm', points: [{ label: 'A', x: 2, y: 1, z: 3 }] });
    expect(countIssues(reading.issues)).toBe(501);
  });

  it.each(Object.entries(AWKWARD_FILES))('keeps the issue list small for %s', (_, write) => {
    expect(JSON.stringify(read(write(100_000)).issues).length).toBeLessThan(50_000);
  });
});

describe('any input', () => {
  const number = fc.oneof(
    fc.integer({ min: -999, max: 9999 }).map(String),
    fc.integer({ min: -99_999, max: 999_999 }).map((value) => `${value / 100}`),
  );
  const token = fc.oneof(
    { arbitrary: number, weight: 12 },
    fc.constantFrom(
      '',
      'A',
      'P 1',
      '"',
      '"q"',
      "'",
      '1,5',
      '1,234',
      '-',
      '#',
      'n/a',
      '1e999',
      '0x1F',
      '5.000',
      ' 7',
    ),
  );
  const separator = fc.constantFrom(',', ';', ' ', '\t', ', ');
  const table = fc.tuple(separator, fc.integer({ min: 2, max: 7 })).chain(([mark, width]) =>
    fc.array(
      fc.array(token, { minLength: width, maxLength: width }).map((fields) => fields.join(mark)),
      { minLength: 15, maxLength: 28 },
    ),
  );

  it('never throws, and never gives a number that is not finite', () => {
    const samples = Object.values(SIMULATED_FILES).map((write) => Buffer.from(write(simulatedPoints(12, 3))));
    const damaged = fc
      .tuple(fc.constantFrom(...samples), fc.array(fc.tuple(fc.nat(), fc.nat(255))))
      .map(([sample, changes]) => {
        const bytes = Uint8Array.from(sample);
        for (const [at, value] of changes) bytes[at % bytes.length] = value;
        return bytes;
      });
    const isSound = (bytes: Uint8Array) => {
      const reading = readBytes(bytes);
      return !reading.ok || reading.points.every(({ x, y, z }) => [x, y, z].every(Number.isFinite));
    };
    fc.assert(fc.property(fc.oneof(fc.uint8Array({ maxLength: 300 }), damaged), isSound), runs(1000));
  });

  it('ends every line of data as a point or an issue, and not both', () => {
    fc.assert(
      fc.property(table, (lines) => {
        // Quotes can join lines, and a first line of one number counts the points.
        const text = ['A 1 2 3', ...lines.map((line) => line.replaceAll('"', ''))];
        const first = readText(text.join('\n'));
        const { points, issues } = first.ok
          ? first
          : readText(text.join('\n'), { columns: first.table.columns });
        const skipped = issues.filter(({ reason }) => reason !== 'duplicateId');
        const met = [...points.map(({ sourceLine }) => sourceLine), ...skipped.map(({ line }) => line)];
        const isData = (line: number) => /\w/.test(text[line - 1]) && !/^\s*#/.test(text[line - 1]);
        const data = text.map((_, at) => at + 1).filter(isData);
        expect(met.filter(isData).sort((a, b) => a - b)).toEqual(data);
      }),
      runs(300),
    );
  });

  it('reads the same on the fast path as off it', () => {
    const header = fc.constantFrom('', 'ID,X,Y,Z', 'N E H', 'Ring;ID;X;Y;Z;Offset;Code', 'X\tY');
    fc.assert(
      fc.property(header, table, (first, lines) => {
        // A comment takes the reader off the fast path for the line after it.
        const rows = [first, ...lines.filter((line) => line.split('"').length % 2 === 1)];
        const outcome = (reading) => reading.failure ?? summary({ ...reading, issues: [] });
        expect(outcome(readText(rows.join('\n')))).toBe(outcome(readText(rows.join('\n#\n'))));
      }),
      runs(500),
    );
  });

  it('reads lines of the line rules as they say, in any mix of separators', () => {
    const coordinate = fc.integer({ min: 100_000, max: 999_999 }).map((value) => value / 1000 + 0.5);
    const line = fc.record({
      label: fc.constantFrom('', 'A', 'P1', 'x', '12', '007', '0.10'),
      values: fc.tuple(coordinate, coordinate, coordinate),
      marks: fc.array(fc.constantFrom(',', ';', ' ', '\t', ', ', '; ', '   '), {
        minLength: 3,
        maxLength: 3,
      }),
      isMixed: fc.boolean(),
      decimals: fc.constantFrom(3, 4),
    });
    fc.assert(
      fc.property(fc.array(line, { minLength: 1, maxLength: 20 }), (lines) => {
        const text = lines.map(({ label, values, marks, isMixed, decimals }) =>
          [label, ...values.map((value) => value.toFixed(decimals))]
            .filter(Boolean)
            .reduce((joined, field, at) => joined + marks[isMixed ? at - 1 : 0] + field),
        );
        let unlabelled = 0;
        const expected = lines.map(({ label, values, decimals }) => {
          const [x, y, z] = values.map((value) => Number(value.toFixed(decimals)));
          return { label: label || `${++unlabelled}`, x, y, z };
        });
        expect(readText(text.join('\n')).points).toMatchObject(expected);
      }),
      runs(500),
    );
  });
});
