import * as fc from 'fast-check';
import { LEVEL_RING, RING_WITH_BAD_C } from '../../../test/jobs';
import { pileGroup } from '../../../test/piles';
import { REPORT_JOBS, summaryFor } from '../../../test/report-jobs';
import { csvRows, firstObject, formatOf, headline } from '../../../test/results';
import { projectFromText } from '../../../test/simulate';
import { boltHoles, linesOf, stackText, STEEL, sweptTankText } from '../../../test/trades';
import { wholeOf } from '../../analysis/subject';
import { changeDesign, editRings } from '../../project/edit-objects';
import { setIncluded } from '../../project/edit-points';
import { gravestFirst, gravityOf } from '../gravity';
import { designOutcome } from '../headline';

function told(subject) {
  const { verdict, checks } = summaryFor(subject);
  return [
    verdict.title,
    ...checks.map(({ name, measured, limit, result }) => `${name}|${measured}|${limit}|${result}`),
  ];
}
const toldOf = (text, design, kind) => told(wholeOf(projectFromText(text, { design, kind })));

it.each([
  [{}, ['No limits given']],
  [{ radius: 2.99 }, ['No limits given']],
  [{ radius: 2.99, radialTolerance: 0.015 }, ['Pass', 'Radial deviation|+10.0 mm|± 15.0 mm|Pass']],
  [{ radius: 3.02, radialTolerance: 0.015 }, ['Fail', 'Radial deviation|-20.0 mm|± 15.0 mm|Fail']],
  [{ radius: 2.98497, radialTolerance: 0.015 }, ['Fail', 'Radial deviation|+15.03 mm|± 15.0 mm|Fail']],
  [{ radius: 2.99977, radialTolerance: 0.00025 }, ['Pass', 'Radial deviation|+0.23 mm|± 0.25 mm|Pass']],
  [{ radialTolerance: 0.00004 }, ['Pass', 'Radial deviation|0.00 mm|± 0.04 mm|Pass']],
  [{ leanTolerance: 5 }, ['Not decided', 'Lean||5 mm/m|Not checked']],
  [{ axisTolerance: 0.05 }, ['Not decided', 'Centre from the design axis||50.0 mm|Not checked']],
  [{ positionTolerance: 0.05 }, ['Not decided', 'Position||50.0 mm|Not checked']],
])('tells a ring of radius 3 against %j', (design, expected) => {
  expect(toldOf(LEVEL_RING, design)).toEqual(expected);
});

it('claims no pass while a suspect shot moves the answer', () => {
  expect(toldOf(RING_WITH_BAD_C, { radialTolerance: 1 })).toEqual([
    'Not decided',
    expect.stringMatching(/Pass$/),
  ]);
});

it('names the excluded shot beside the pass that hangs on it', () => {
  const project = projectFromText(RING_WITH_BAD_C, { design: { radialTolerance: 0.01 } });
  const { verdict, statements } = summaryFor(wholeOf(setIncluded(project, [2], false)));
  expect([verdict.title, statements.at(-1).detail]).toEqual([
    'Pass',
    'Neither fitted nor held to a limit: C.',
  ]);
});

it.each([1.95, 2.05])('neither passes nor fails a lean of 2 mm/m against %d', (leanTolerance) => {
  const tower = stackText(
    [0, 1, 2].map((k) => ({ east: 0.01 * k, radius: 1, bulge: (_, i) => (i % 2 ? 0.002 : -0.002) })),
    5,
  );
  expect(toldOf(tower, { leanTolerance })).toEqual([
    'Not decided',
    expect.stringMatching(/^Lean\|2.00 ± 0.\d\d mm\/m\|[.\d]+ mm\/m\|Too close to call$/),
  ]);
  const project = projectFromText(tower, { design: { leanTolerance } });
  expect([firstObject(project).isOutside, headline(project).following[0].title]).toEqual([
    false,
    'The lean is too close to call',
  ]);
});

it('fails a cylinder beside sound rings on the screen too', () => {
  const text = stackText(
    [0, 0.02, 0].map((east) => ({ east, radius: 3, sigma: 0.001 })),
    5,
  );
  const project = projectFromText(text, { shape: 'cylinder', design: { radialTolerance: 0.006 } });
  expect([told(wholeOf(project))[0], headline(project).following[0].detail]).toEqual([
    'Fail',
    'Some shots are too far off the cylinder. Allowed: ± 6.0 mm radially.',
  ]);
});

it('says which piles have no rake to check', () => {
  expect(headline(changeDesign(pileGroup(), null, { leanTolerance: 200 })).following).toContainEqual(
    expect.objectContaining({
      title: 'The rake is not checked',
      detail: expect.stringMatching(/^Piles P1, Extra\./),
    }),
  );
});

it('puts the face with the worse hole first', () => {
  const faces = [0.002, 0.005].map((off, k) =>
    linesOf(boltHoles(12, { center: { x: 100, y: 200, z: 10 + k / 2 }, moved: { 3: [0, off] } }), 'AB'[k]),
  );
  const design = { holeCount: 12, truePositionTolerance: 0.001 };
  const { rings } = wholeOf(projectFromText(faces.join('\n'), { kind: 'flange', design }));
  expect(gravestFirst(rings, gravityOf).map(({ ring }) => ring.name)).toEqual(['B', 'A']);
});

it('does not pass a tank for the part that was seen', () => {
  expect(toldOf(sweptTankText(600, { arcDeg: 220 }), { ...STEEL, plumbTolerance: 10 }, 'tank')).toEqual([
    'Not decided',
    expect.stringMatching(/^Wall out of plumb\|[23]\.\d\d ± 0\.\d\d mm\/m\|10 mm\/m\|Not all checked/),
    'Settlement S||After Marr|Not checked',
  ]);
});

it('does not pass a group with a pile that is not in the schedule', () => {
  expect(told(wholeOf(changeDesign(pileGroup(), null, { positionTolerance: 0.2 })))).toEqual([
    'Not decided',
    'Position|100.0 mm|200.0 mm|Not all checked',
  ]);
});

it('heads a pair with its offset, and gives each of its limits as numbers in a CSV', () => {
  const subject = REPORT_JOBS['A flange pair']();
  expect(summaryFor(subject).answer).toMatchObject({ label: 'Offset', value: '2.0 mm' });
  expect(summaryFor(subject).facts.map(({ label }) => label)).toContain('Parallelism');
  expect(csvRows('limits', subject.project)).toMatchObject([
    { Check: "The pair's offset", Measured: '2.0', Limit: '3.0', Unit: 'mm', Result: 'Pass' },
    { Check: "The pair's parallelism", Measured: '2.0', Limit: '0.8', Result: 'Fail' },
    { Limit: '3.0', Result: 'Fail', Remark: 'Face A, hole A5. 1 of 2 faces over' },
  ]);
});

it.each([
  'Simulated tunnel',
  'Simulated pile group',
  'A tank in rings',
  'A swept tank',
  'A flange pair',
  'A cone',
])('fails %s just when the screen does, and passes it only with every limit met', (job) => {
  const { project } = REPORT_JOBS[job]();
  const limit = (...sizes) => fc.constantFrom(null, null, ...sizes);
  const lengths = ['radial', 'plane', 'axis', 'position', 'truePosition', 'offset', 'parallelism'];
  const designs = fc.record({
    ...Object.fromEntries(lengths.map((name) => [`${name}Tolerance`, limit(0.001, 0.03, 20)])),
    plumbTolerance: limit(0.5, 20),
    leanTolerance: limit(0.5, 1.99, 20),
    shellHeight: limit(5, 200),
  });
  fc.assert(
    fc.property(designs, (design) => {
      const subject = wholeOf(changeDesign(project, null, design));
      const [verdict, ...rows] = told(subject);
      expect(verdict === 'Fail').toBe(subject.objects.some(({ isOutside }) => isOutside));
      expect(verdict.startsWith('Pass')).toBe(rows.length > 0 && rows.every((row) => row.endsWith('|Pass')));
    }),
    { seed: 1, numRuns: 25 },
  );
});

it('does not pass a course that was not shot', () => {
  const courses = [45, 55, 60].map((top) => ({ top, tolerance: 0.05 }));
  const project = editRings(projectFromText(sweptTankText(300), { kind: 'tank' }), null, () => ({ courses }));
  expect(summaryFor(wholeOf(project)).checks).toMatchObject([
    { result: 'Not all checked', note: expect.stringContaining('1 of 3 courses not checked') },
  ]);
});

it.each([
  [null, ['Within your tolerance']],
  [0.05, []],
])('with an axis limit of %p and no axis, the Design sheet says %j', (axisTolerance, titles) => {
  const project = projectFromText(LEVEL_RING, { design: { radialTolerance: 0.01, axisTolerance } });
  expect(designOutcome(wholeOf(project), formatOf(project)).map(({ title }) => title)).toEqual(titles);
});
