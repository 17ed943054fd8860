import * as fc from 'fast-check';
import { firstRing, ringResults } from '../../../test/results';
import { asText, GRID, NOW, projectFromText, simulateRing, withAdded } from '../../../test/simulate';
import { at, checked, DESIGN, designed, onSite, ticked, withSetup } from '../../../test/staking/jobs';
import { seededRandom } from '../../math/random';
import { add, distance, UP } from '../../math/vector';
import { convertUnit } from '../../project/convert';
import { deleteObject, withRule } from '../../project/edit-grouping';
import { changeSetOut, flip } from '../../project/edit-objects';
import { setIncluded, withoutPoints } from '../../project/edit-points';
import { withoutDesignCircle } from '../../project/edit-staking';
import { renameColumns } from '../../project/rename-columns';
import { NO_STAKING } from '../../project/staking';
import { compute, refit } from '../compute';
import { stakesOf } from './owners';
import { polarOf } from './polar';

const ringText = (name, east, up = 0) =>
  asText(
    simulateRing(seededRandom(east + up + 1), {
      count: 12,
      radius: 5,
      sigma: 0.002,
      normal: UP,
      center: add(GRID, at(east, 0, up)),
    }),
    (i) => `${name}-${i + 1}`,
  );
const tally = (project, scope) => {
  const { ticks, leftBehind, checks } = onSite(project, scope);
  return [[...ticks.keys()], leftBehind.length, checks.length];
};
const idNear = (project, east, up = 0) =>
  ringResults(project).find(({ fit }) => distance(fit.center, add(GRID, at(east, 0, up))) < 0.1).ring.id;

describe('a tick', () => {
  const project = ticked(projectFromText(ringText('A', 0)), null, 1, 2);

  it.each([
    ['another offset', (each) => changeSetOut(each, null, { offset: 0.001 })],
    ['another radius', (each) => changeSetOut(each, null, { radius: 5.01 })],
    ['another division', (each) => changeSetOut(each, null, { parts: 7 })],
    ['another start', (each) => changeSetOut(each, null, { startAngleDeg: 0.01 })],
    ['a refit', (each) => refit(setIncluded(each, [0, 1, 2], false), NOW)],
  ])('leaves a point that %s moves, and comes back with it', (_, edit) => {
    const moved = edit(project);
    expect(tally(moved, null)).toEqual([[], 2, 0]);
    expect(tally({ ...project, staking: moved.staking }, null)).toEqual([[1, 2], 0, 0]);
  });

  it.each([
    ['other names', (each) => changeSetOut(each, null, { prefix: 'B', firstNumber: 7 }), [1, 2]],
    ['twice the parts', (each) => changeSetOut(each, null, { parts: 16 }), [2, 4]],
    ['the other sense', (each) => flip(each, null), [7, 6]],
    ['feet', (each) => compute(convertUnit(each, 'ft'), NOW), [1, 2]],
    ['millimetres', (each) => compute(convertUnit(each, 'mm'), NOW), [1, 2]],
    ['the first column as north', (each) => compute(renameColumns(each, 'northFirst'), NOW), [1, 0]],
  ])('stays on its place with %s', (_, edit, indexes) => {
    expect(tally(edit(project), null)).toEqual([indexes, 0, 0]);
  });

  it('leaves nothing behind when it is taken off', () => {
    expect(ticked(project, null, 2, 1).staking).toEqual(NO_STAKING);
  });
});

describe('ticks and check shots', () => {
  const site = projectFromText([ringText('A', 0), ringText('B', 30), ringText('C', 60)].join('\n'));
  const stake = (project, id) =>
    checked(ticked(project, id, 3), id, onSite(project, id).layout.setOut.points[3]);
  const staked = stake(site, idNear(site, 30));

  it('never enter the fit', () => {
    expect(firstRing(compute(staked, NOW)).fit).toBe(firstRing(site).fit);
    expect(staked.survey).toBe(site.survey);
  });

  it("stay with their ring when a longer copy of the day's file replaces the points", () => {
    const text = [ringText('B', 30), ringText('AA', -30), ringText('C', 60), ringText('A', 0)].join('\n');
    const again = compute(withAdded(withoutPoints(staked), text), NOW);
    expect(idNear(again, 30)).not.toBe(idNear(site, 30));
    expect([-30, 0, 30, 60].map((east) => tally(again, idNear(again, east)))).toEqual([
      [[], 0, 0],
      [[], 0, 0],
      [[3], 0, 1],
      [[], 0, 0],
    ]);
  });

  it('are kept, and given to no neighbour, while their ring is gone', () => {
    const without = refit(deleteObject(staked, staked.objects[1]), NOW);
    expect(stakesOf(without, null)).toEqual(staked.staking.stakes);
  });

  it('come back to their section after another grouping', () => {
    const tower = projectFromText([0, 6, 12].map((up) => ringText(`S${up}`, 0, up)).join('\n'));
    const merged = compute(withRule(stake(tower, idNear(tower, 0, 12)), 'one'), NOW);
    const again = compute(withRule(merged, 'auto'), NOW);
    expect([6, 12].map((up) => tally(again, idNear(again, 0, up)))).toEqual([
      [[], 0, 0],
      [[3], 0, 1],
    ]);
  });
});

describe('a design circle', () => {
  const circle = designed({ setOut: { offset: 0.5, radius: 9 } });
  const project = checked(
    ticked(withSetup(circle, at(80, 170, 4), at(20, 150)), DESIGN, 2),
    DESIGN,
    at(109.01, 200, 5.5),
  );

  it('keeps its size and all that was staked in another unit, and comes back as it was typed', () => {
    const [before, after] = [project, convertUnit(project, 'usft')].map((each) => onSite(each));
    const [metres, feet] = [before, after].map(({ setup, layout }) =>
      polarOf(setup, layout.setOut.points[1]),
    );
    expect(feet.angleDeg).toBeCloseTo(metres.angleDeg, 5);
    expect([feet.distance, feet.dz, after.checks[0].radial].map((length) => (length * 1200) / 3937)).toEqual(
      [metres.distance, 1.5, 0.01].map((length) => expect.closeTo(length, 5)),
    );
    expect(tally(after.project)).toEqual([[2], 0, 1]);
    expect(convertUnit(after.project, 'm').staking).toEqual(project.staking);
  });

  it('keeps its typed columns when they are renamed', () => {
    const { layout, setup, checks } = onSite(renameColumns(project, 'northFirst'));
    expect([layout.setOut.base.center, setup.station]).toMatchObject([at(200, 100, 5), at(170, 80, 4)]);
    expect(checks[0].distance).toBeCloseTo(0.01, 9);
  });

  it('takes its ticks and check shots with it', () => {
    expect(withoutDesignCircle(project, DESIGN).staking).toMatchObject({ designCircles: [], stakes: [] });
  });
});

it('checks a shot against the nearest point of any division', () => {
  const between = (min, max) => fc.integer({ min: min * 1000, max: max * 1000 }).map((value) => value / 1000);
  const circles = fc.record({
    placing: fc.constantFrom('level', 'facing'),
    bearingDeg: between(0, 360),
    gradePercent: between(-500, 500),
    flipped: fc.boolean(),
    setOut: fc.record({
      parts: fc.integer({ min: 2, max: 40 }),
      startAngleDeg: between(-720, 720),
      startFrom: fc.constantFrom('default', 'north'),
      clockwise: fc.boolean(),
      straddle: fc.boolean(),
    }),
  });
  const shots = fc.record({ x: between(85, 115), y: between(185, 215), z: between(-10, 20) });
  fc.assert(
    fc.property(circles, shots, (circle, shot) => {
      const { layout, checks } = onSite(checked(designed(circle), DESIGN, shot));
      expect(checks[0].distance).toBeCloseTo(
        Math.min(...layout.setOut.points.map((point) => distance(point, shot))),
        9,
      );
    }),
    { seed: 2, numRuns: 300 },
  );
});
