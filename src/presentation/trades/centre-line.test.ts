import { describeWithReferenceData, referenceText } from '../../../test/reference-data';
import { contentOf, csvRows, firstObject, formatOf, headline } from '../../../test/results';
import { projectFromText } from '../../../test/simulate';
import { BOWED_TOWER } from '../../../test/trades';
import { editRings } from '../../project/edit-objects';
import { centreLinePlots } from '../plots/centre-line-plots';

const towerOf = (leanTolerance, kind = 'tower') =>
  projectFromText(BOWED_TOWER, { kind, design: { leanTolerance } });

it('gives each section its taper, and its deviation from its own design radius', () => {
  const tower = towerOf(null);
  const project = editRings(tower, tower.objects[0].rings[2].id, () => ({ designRadius: 2.79 }));
  expect(
    csvRows('rings', project).map((row) => [row.Diameter, row['Taper mm/m'], row['ΔR mm']].join()),
  ).toEqual(['6.000,,', '5.800,20.0,', '5.600,20.0,10.0', '5.400,20.0,']);
  expect(contentOf('results', project)).toContain('Taper of the diameter: 20.00 mm/m');
  expect(contentOf('results', towerOf(null, 'circle'))).not.toContain('Taper');
});

it.each([
  [2, ['2']],
  [5, []],
])('marks the sections outside a cone of %d mm/m in all three plots, and says so', (tolerance, names) => {
  const project = towerOf(tolerance);
  const plots = centreLinePlots(firstObject(project).centreLine, formatOf(project));
  expect(
    plots.map(({ marks }) => marks.filter(({ flag }) => flag === 'outside').map(({ label }) => label)),
  ).toEqual([names, names, names]);
  expect(headline(project).carried.filter(({ detail }) => detail.startsWith('Section 2: over'))).toHaveLength(
    names.length,
  );
});

describeWithReferenceData('a real chimney', () => {
  it('has its top 0.127 m off over 30.15 m, and narrows all the way up', () => {
    const { sections } = firstObject(projectFromText(referenceText('rings/chimney.csv'))).centreLine;
    const { x, y, z } = sections[4].shift;
    expect([Math.hypot(x, y), z]).toEqual([expect.closeTo(0.127, 2), expect.closeTo(30.15, 1)]);
    expect(sections.map(({ taper }) => taper && Math.sign(taper.perMille))).toEqual([null, 1, 1, 1, 1]);
  });
});
