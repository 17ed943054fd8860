import * as fc from 'fast-check';
import { atOnce } from '../../math/steps';
import { instrumentFailureStatement } from '../../presentation/instrument-files';
import { createProject } from '../../project/project';
import { conversionFactor } from '../../project/units';
import { writeGsiInSteps } from '../gsi/write-gsi';
import { readText } from '../reading/read-points';
import { writeSdrInSteps } from '../sdr/write-sdr';

const [writeGsi, writeSdr] = [writeGsiInSteps, writeSdrInSteps].map(atOnce);
const project = createProject('id', 'Tank 4', '2025-03-12T09:30:00.000Z');
const point = { label: 'P1', x: 650003.1234, y: 5240000, z: -3.5 };

it('writes GSI-16 words', () => {
  expect(writeGsi(project, { points: [point] }).content).toBe(
    '*110001+00000000000000P1 81..16+0000006500031234 82..16+0000052400000000 83..16-0000000000035000 \r\n',
  );
});

it('writes SDR33 columns', () => {
  expect(writeSdr(project, { points: [point] }).content.split('\r\n')).toEqual([
    '00NMSDR33 V04-04.02     12-Mar-25 09:30 111111',
    '10NMTank_4          121111',
    '08KI              P15240000.0000    650003.1234     -3.5000                         ',
    '',
  ]);
});

describe.each([
  ['GSI-16', writeGsi],
  ['SDR33', writeSdr],
])('%s', (name, write) => {
  it('reads back in every unit and order, to the last digit written', () => {
    const value = fc.double({ min: -4e7, max: 4e7, noNaN: true });
    const label = fc.stringMatching(/^[A-Za-z1-9][\w.+-]{0,15}$/);
    const points = fc.array(fc.record({ label, x: value, y: value, z: value }), { minLength: 1 });
    const units = fc.constantFrom('m', 'mm', 'ft', 'usft');
    const orders = fc.constantFrom('xy', 'eastFirst', 'northFirst');
    fc.assert(
      fc.property(points, units, orders, (points, unit, axisOrder) => {
        const reading = readText(write({ ...project, unit, axisOrder }, { points }).content, {
          assumedUnit: unit,
        });
        const factor = conversionFactor(reading.unit, unit);
        expect(reading.points.map(({ label }) => label)).toEqual(points.map(({ label }) => label));
        const errors = points.flatMap((written, at) =>
          ['x', 'y', 'z'].map((axis) => Math.abs(reading.points[at][axis] * factor - written[axis])),
        );
        expect(Math.max(...errors)).toBeLessThan(unit === 'mm' ? 0.0051 : 0.000051);
      }),
      { seed: 4, numRuns: 200 },
    );
  });

  it.each([
    [{ label: 'P'.repeat(17) }, 'idTooLong'],
    [{ label: 'Łódź1' }, 'idCharacters'],
    [{ label: 'P\n1' }, 'idCharacters'],
    [{ label: '01' }, 'idLeadingZero'],
    [{ x: 1e13 }, 'valueTooLarge'],
    [{ z: Infinity }, 'valueTooLarge'],
  ])('refuses %j instead of cutting it', (change, code) => {
    const { failure } = write(project, { points: [point, { ...point, ...change }] });
    expect(failure.code).toBe(code);
    expect(instrumentFailureStatement(failure).title).toContain(name);
  });
});
