import { LEVEL_RING } from '../../../test/jobs';
import { describeWithEzdxf, drawingOf } from '../../../test/read-dxf';
import { contentOf } from '../../../test/results';
import { projectFromText, simulateTunnel } from '../../../test/simulate';
import { at, checked, DESIGN, designed, onSite, ticked, withSetup } from '../../../test/staking/jobs';
import { seededRandom } from '../../math/random';
import { distance } from '../../math/vector';
import { readText } from '../reading/read-points';

const portal = designed(
  { placing: 'facing', bearingDeg: 130, gradePercent: 3, setOut: { offset: 2 } },
  { axisOrder: 'northFirst' },
);
const { points } = onSite(portal).layout.setOut;
const staked = checked(withSetup(portal, at(80, 170, 4), at(20, 150)), DESIGN, points[1]);

it.each(['txt', 'csv', 'polar', 'gsi', 'sdr'])("reads a design circle's %s file back", (kind) => {
  const read = readText(contentOf(kind, staked, { scope: DESIGN }), { assumedOrder: 'northFirst' }).points;
  expect(read.map(({ label }) => label)).toEqual(points.map(({ label }) => label));
  expect(Math.max(...read.map((point, i) => distance(point, points[i])))).toBeLessThan(0.001);
});

describeWithEzdxf("a design circle's drawing", () => {
  it('passes the audit, with the circle, its points and the check shots', () => {
    const drawn = JSON.stringify(drawingOf(staked, { scope: DESIGN }).entities);
    for (const layer of ['DESIGN_CIRCLE', 'SETOUT_CIRCLES', 'SETOUT_POINTS', 'CHECK_SHOTS'])
      expect(drawn).toContain(layer);
  });
});

it.each(['results', 'html'])('tells all of a design circle in %s, and nothing of a fit', (kind) => {
  const content = contentOf(kind, staked, { scope: DESIGN });
  expect(content).toMatch(/130°00′00″[^]*251°33′54″[^]*P8[^]*As staked[^]*On P2/);
  expect(content).not.toMatch(/RMSE|95%|undefined|NaN/);
});

it.each([
  ['nothing', (project) => project, false],
  ['a station', (project) => withSetup(project, at(80, 170, 4), at(20, 150)), true],
  ['a tick', (project) => ticked(project, null, 0), true],
  ['a check shot', (project) => checked(project, null, at(13, 20, 5)), true],
  ['a design circle', (project) => ({ ...project, staking: portal.staking }), true],
])('with %s used, whether the report has the setting out', (_, use, isTold) => {
  expect(contentOf('html', use(projectFromText(LEVEL_RING))).includes('Points to set out')).toBe(isTold);
});

it.each(['results', 'html', 'checks'])('keeps the check shots of one ring among many in %s', (kind) => {
  const tunnel = projectFromText(simulateTunnel(seededRandom(1), 40, 2).text);
  const { id } = tunnel.objects[0].rings[30];
  expect(contentOf(kind, checked(tunnel, id, onSite(tunnel, id).layout.setOut.points[2]))).toContain('On P3');
});

it("keeps a check shot's ID as text", () => {
  const [stakes] = staked.staking.stakes;
  const checks = [{ ...points[0], label: '=1+<b>' }];
  const project = { ...staked, staking: { ...staked.staking, stakes: [{ ...stakes, checks }] } };
  expect(contentOf('checks', project, { scope: DESIGN })).toContain("\n'=1+<b>,");
  expect(contentOf('html', project, { scope: DESIGN })).not.toContain('=1+<b>');
});
