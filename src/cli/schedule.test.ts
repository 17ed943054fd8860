import { GRID } from '../../test/accuracy/shots';
import { ringLines } from '../../test/arrangements';
import { commandLine } from '../../test/command-line';
import { pileGroup } from '../../test/piles';
import { atOnce } from '../math/steps';
import { editObjects } from '../project/edit-objects';
import { writeProjectFileInSteps } from '../storage/project-file';

const { run, json, refusal, fileOf } = commandLine();

const PLACES = [
  [0.03, -0.04],
  [3, 4.1],
  [7, -2],
];
const PILES = PLACES.map(([x, y], k) =>
  ringLines('', { x, y }, { radius: 0.3, sigma: 0, first: 101 + 8 * k }),
).join('\n');
const ROWS = [
  ['A', 0, 0],
  ['B', 3, 4],
  ['C', 7, -2],
  ['D', 9, 9],
].map(([name, x, y]) => [name, GRID.x + x, GRID.y + y]);
const SWAPPED = ROWS.map(([name, east, north]) => [name, north, east]);

const against = (lines, ...more) => [
  'fit',
  '-',
  '--schedule',
  fileOf('schedule.csv', lines.join('\n')),
  ...more,
];
const offBy = (name, dx, dy, within) => ({
  name,
  scheduled: {
    name,
    dx: expect.closeTo(dx, 3),
    dy: expect.closeTo(dy, 3),
    distance: expect.closeTo(Math.hypot(dx, dy), 3),
    within,
  },
});
const PLACED = {
  objects: [offBy('A', 0.03, -0.04, true), offBy('B', 0, 0.1, false), offBy('C', 0, 0, true)],
  notSurveyed: ['D'],
  unsettled: [],
};

it.each([
  ['with a header', ['Pile,Easting,Northing', ...ROWS]],
  ['without one', ROWS],
  ['with north first', ['Pile,Northing,Easting', ...SWAPPED]],
  [
    'in millimetres',
    ['Pile,E (mm),N (mm)', ...ROWS.map(([name, east, north]) => [name, 1000 * east, 1000 * north])],
  ],
])('compares piles with a schedule %s', (_, lines) => {
  expect(json(against(lines, '--position-tolerance', '0.075'), PILES)).toMatchObject(PLACED);
});

it('reads a schedule without a header in the order of the points', () => {
  const northFirst = PILES.replace(/^(\w+),([^,]+),([^,]+)/gm, '$1,$3,$2');
  expect(json(against(SWAPPED, '--north-first', '--position-tolerance', '0.075'), northFirst)).toMatchObject(
    PLACED,
  );
});

it('passes nothing without a tolerance, and names a ring as the table does', () => {
  expect(json(against(ROWS, '--ring', 'B'), PILES)).toMatchObject({
    rings: [{ name: 'B' }],
    objects: [offBy('B', 0, 0.1, null)],
  });
});

it('refuses a schedule with east and north swapped', () => {
  expect(refusal(against(SWAPPED), PILES)).toEqual([1, 'scheduleSwapped']);
});

it('tells of a pile that may be either of two rows', () => {
  const { stdout, stderr } = run(against([...ROWS, ['B2', GRID.x + 3, GRID.y + 4.25]], '--json'), PILES);
  const { objects, unsettled } = JSON.parse(stdout);
  expect([objects[1].scheduled, unsettled]).toEqual([
    undefined,
    [{ object: objects[1].name, mayBe: ['B', 'B2'] }],
  ]);
  expect(stderr).toContain('Which row of the schedule');
});

it("forgets a project's answers about the rows of its earlier schedule", () => {
  const piles = pileGroup();
  const project = editObjects(piles, piles.objects[0].id, () => ({ scheduleRow: 2 }));
  const file = fileOf('piles.json', atOnce(writeProjectFileInSteps)([project]));
  expect(json(['fit', file]).objects[0].scheduled.name).toBe('P3');
  expect(json(against(ROWS).with(1, file)).objects[0].scheduled.name).toBe('A');
});
