import { describeWithReferenceData, referenceText } from '../../../test/reference-data';
import { contentOf, csvRows } from '../../../test/results';
import { projectFromText } from '../../../test/simulate';
import { squatTunnelText } from '../../../test/trades';
import { flip } from '../../project/edit-objects';

it('gives the diameters of squat rings, flipped or not, after the usual columns', () => {
  const project = projectFromText(squatTunnelText(12), { kind: 'tunnel' });
  for (const each of [project, flip(project, null)]) {
    const rows = csvRows('rings', each);
    expect(rows[3]).toMatchObject({
      'Hz diam': '6.016',
      'Vt diam': '5.984',
      'Ovality mm': '32.0',
      Crown: '13.000',
      Invert: '7.000',
    });
    expect(Object.keys(rows[0]).slice(-6, -4)).toEqual(['Remark', 'Hz diam']);
  }
  expect(contentOf('results', project)).toContain('Largest ovality: 48.0 mm  [At ring 6');
});

it('says what rings of too few shots need, and leaves other kinds alone', () => {
  expect(contentOf('results', projectFromText(squatTunnelText(6), { kind: 'tunnel' }))).toContain(
    'Largest ovality: Not known  [A ring needs 8 shots',
  );
  expect(Object.keys(csvRows('rings', projectFromText(squatTunnelText(12), { kind: 'pipe' }))[0]).pop()).toBe(
    'Remark',
  );
});

describeWithReferenceData('a real tunnel', () => {
  it('has diameters that agree with its radii and ovalities', () => {
    const rows = csvRows('rings', projectFromText(referenceText('rings/tunnel-points.csv')), {
      decimals: 5,
    }).filter((row) => row['Hz diam']);
    expect(rows.length).toBeGreaterThan(50);
    for (const row of rows) {
      const [horizontal, vertical] = [+row['Hz diam'], +row['Vt diam']];
      expect((horizontal + vertical) / 4).toBeCloseTo(+row.Radius, 2);
      expect(1000 * Math.abs(horizontal - vertical)).toBeLessThanOrEqual(+row['Ovality mm'] + 0.02);
    }
  });
});
