import { pileGroup, pilesAt, scheduled } from '../../../test/piles';
import { describeWithEzdxf, drawingOf } from '../../../test/read-dxf';
import { contentOf, csvRows, exportOf, formatOf, rowsOf } from '../../../test/results';
import { GRID, NOW, withAdded } from '../../../test/simulate';
import { refit } from '../../analysis/compute';
import { wholeOf } from '../../analysis/subject';
import { arranged } from '../../presentation/tables/arrange';
import { objectTable } from '../../presentation/tables/object-table';
import { changeDesign } from '../../project/edit-objects';

const place = (x, y, z) => [GRID.x + x, GRID.y + y, GRID.z + z].map((value) => expect.closeTo(value, 2));

it('writes one row a pile, and those that were not surveyed', () => {
  expect(contentOf('objects', pileGroup()).split('\r\n')).toEqual([
    '\uFEFFPile,ΔE mm,ΔN mm,Off mm,Diameter,Rake mm/m,Bearing deg,E,N,H,Points,RMSE mm,Remark',
    'P1,30.0,-40.0,50.0,0.600,,,500000.030,5999999.960,100.000,6,0.0,Within tolerance',
    'P2,0.0,100.0,100.0,0.600,100.0,0.00,500003.000,6000000.100,99.000,12,0.0,"Outside tolerance, in position"',
    'Extra,,,,0.600,,,500020.000,6000020.000,100.000,6,0.0,Not in the schedule',
    'P3,,,,,,,,,,,,Not surveyed',
    '',
  ]);
});

it('writes north first where the project does', () => {
  expect(contentOf('objects', { ...pileGroup(), axisOrder: 'northFirst' })).toMatch(
    /Pile,ΔN mm,ΔE mm,.*,N,E,H,.*\r\nP1,-40.0,30.0,.*,5999999.960,500000.030,/,
  );
});

it('sorts and filters the table of piles', () => {
  const project = pileGroup();
  const table = objectTable(wholeOf(project), formatOf(project));
  const names = (change) =>
    rowsOf(arranged(table, { sortBy: 'name', show: 'all', query: '', ...change }))
      .map(({ name }) => name)
      .join();
  expect(
    [{}, { sortBy: 'gravity' }, { sortBy: 2 }, { show: 'marked' }, { show: 'danger' }, { query: ' p1' }].map(
      names,
    ),
  ).toEqual(['Extra,P1,P2', 'P2,Extra,P1', 'P2,P1,Extra', 'Extra,P2', 'P2', 'P1']);
});

it('calls a pile by its name in the schedule in every file', () => {
  const project = pileGroup();
  const distinct = (values) => [...new Set(values)];
  const expected = ['P1', 'P2', 'P2.2', 'Extra'];
  for (const kind of ['csv', 'rings'])
    expect(distinct(csvRows(kind, project).map(({ Ring }) => Ring))).toEqual(expected);
  expect(distinct(contentOf('txt', project).match(/^.+(?=-P1,)/gm))).toEqual(expected);
});

it('gives no pile the name of a row that it does not match', () => {
  const piles = pilesAt([
    { x: 0, y: 0 },
    { x: 20, y: 0 },
  ]);
  const project = scheduled(piles, [[piles.objects[1].name, 0, 0]]);
  const [matched, unmatched] = csvRows('objects', project).map(({ Pile }) => Pile);
  expect(unmatched).toBe(`${matched}?`);
});

it('reports the piles with a plan, what fails and what is missing', () => {
  const html = contentOf('html', { ...pileGroup(), reportSections: { objects: true } });
  const expected = [
    'Furthest from its place</p><p class="answer">100.0 mm',
    'Pile P2. That is 1 of 3. Allowed: 75.0 mm in position.',
    '1 pile is not in the schedule',
    '>Plan</h3>',
    'Scheduled, and not surveyed',
    'From P2, at cut-off',
  ];
  expect(expected.filter((words) => !html.includes(words))).toEqual([]);
});

it('tells in full those of many piles that are furthest out of position, and names the worst first', () => {
  const places = Array.from({ length: 27 }, (_, k) => ({ x: 3 * k, y: 0 }));
  const rows = places.map(({ x }, k) => [`B${k}`, x, k === 0 ? 0 : 0.08 + 0.005 * k]);
  const text = contentOf(
    'results',
    changeDesign(scheduled(pilesAt(places), rows), null, { positionTolerance: 0.075 }),
  );
  expect([...new Set(text.match(/(?<=From )B\d+/g))]).toEqual(rows.slice(3).map(([name]) => name));
  expect(text).toContain('Piles B26, B25, B24, B23, B22 and 21 more');
});

it('exports one pile alone, under its name', () => {
  const project = pileGroup();
  const scope = project.objects[0].id;
  expect(csvRows('objects', project, { scope }).map(({ Pile }) => Pile)).toEqual(['P1']);
  expect(csvRows('csv', project, { scope })).toHaveLength(6);
  expect(exportOf('txt', project, { scope }).file).toMatchObject({
    name: 'Test pile P1 set-out.txt',
    content: expect.stringMatching(/^P1,500000.330,5999999.960,/),
  });
});

describeWithEzdxf('the DXF of a site', () => {
  it('has the schedule, arrows and missing piles on layers of their own', () => {
    const { layers, entities, codePage } = drawingOf(pileGroup());
    expect(layers).toEqual(expect.arrayContaining(Object.keys(entities)));
    expect(codePage).toBe('ANSI_1252');
    expect(entities).toMatchObject({
      FITTED_CIRCLES: { CIRCLE: { length: 4 } },
      MEASURED: { POINT: { length: 24 } },
      SETOUT_POINTS: { POINT: { length: 32 } },
      SCHEDULE: { POINT: [place(0, 0, 0), place(3, 0, -1)] },
      DEVIATIONS_X20: {
        POLYLINE: [
          [place(0, 0, 0), place(0.6, -0.8, 0)],
          [place(3, 0, -1), place(3, 2, -1)],
        ],
        TEXT: ['P1: 50.0 mm', 'P2: 100.0 mm, outside tolerance'],
      },
      NOT_SURVEYED: { TEXT: ['P3'] },
    });
    expect(entities[0]).toBeUndefined();
  });

  it('opens on the objects, and not on a far station', () => {
    const piles = withAdded(
      pilesAt([
        { x: 0, y: 0 },
        { x: 10, y: 4 },
      ]),
      'STN,503000,6003000,100',
    );
    const { view, entities } = drawingOf(refit(piles, NOW));
    expect(entities.SET_ASIDE.TEXT).toEqual(['STN']);
    expect(view.center).toEqual(place(5, 2, 0).slice(0, 2));
    expect(view.height).toBeGreaterThan(10.6);
    expect(view.height).toBeLessThan(14);
  });
});
