import { csvRows, formatOf } from '../../../test/results';
import { at, checked, DESIGN, designed, onSite, ticked, withSetup } from '../../../test/staking/jobs';
import { changeDesign } from '../../project/edit-objects';
import { changeLayout } from '../../project/edit-staking';
import { DEFAULT_SETTINGS } from '../../project/settings';
import { createFormat } from '../format';
import { moveOf } from './check-facts';
import { movedTicks, stakeoutStatements } from './stake-facts';

it.each([
  [0, '0°00′00″', '0.0000 gon'],
  [123 + 4 / 60 + 5.4 / 3600, '123°04′05″', '136.7424 gon'],
  [10 + 59.6 / 3600, '10°01′00″', '11.1295 gon'],
  [89.99999, '90°00′00″', '100.0000 gon'],
  [359.99999, '0°00′00″', '0.0000 gon'],
  [-90, '270°00′00″', '300.0000 gon'],
])('prints the direction %d as %s or %s', (degrees, ...printed) => {
  const printIn = (angleUnit) =>
    createFormat(designed(), { ...DEFAULT_SETTINGS, angleUnit }).direction(degrees);
  expect(['deg', 'gon'].map(printIn)).toEqual(printed);
});

const FACING_EAST = { placing: 'facing', bearingDeg: 90 };

function moveFor(project, shot) {
  const stakeout = onSite(checked(project, DESIGN, shot));
  return moveOf(stakeout, stakeout.checks[0], formatOf(project));
}

// P5 is the west point, (90, 200, 5), and clockwise is north there. An upright ring's crown is (100, 200, 15).
it.each([
  [{}, at(89.988, 199.992, 4.997), 'Move 12 mm in, 3 mm up, 8 mm clockwise to P5'],
  [{ flipped: true }, at(89.988, 199.992, 4.997), 'Move 12 mm in, 3 mm up, 8 mm clockwise to P5'],
  [
    { setOut: { clockwise: true } },
    at(89.988, 199.992, 4.997),
    'Move 12 mm in, 3 mm up, 8 mm clockwise to P5',
  ],
  [{}, at(90.0015, 200.008, 7), 'Move 1.5 mm out, 2.000 m down, 8 mm anticlockwise to P5'],
  [{}, at(110, 200, 5.00002), 'On P1'],
  [
    FACING_EAST,
    at(100.003, 199.992, 15.012),
    'Looking west along the axis, move 12 mm in, 3 mm forward, 8 mm clockwise to P1',
  ],
  [
    { ...FACING_EAST, flipped: true },
    at(100.003, 199.992, 15.012),
    'Looking east along the axis, move 12 mm in, 3 mm back, 8 mm anticlockwise to P1',
  ],
  [FACING_EAST, at(100, 200, -5.004), 'Looking west along the axis, move 4 mm in to P5'],
])('on the circle %j, words the shot %j as "%s"', (circle, shot, sentence) => {
  expect(moveFor(designed(circle), shot).sentence).toBe(sentence);
});

it.each([
  [false, 'Looking down the chainage, move 3 mm forward, 8 mm clockwise to P1'],
  [true, 'Looking up the chainage, move 3 mm back, 8 mm anticlockwise to P1'],
])('names the view in a tunnel by its chainage, with Flip %s', (flipped, sentence) => {
  const axis = [0, 200].map((chainage) => ({ chainage, ...at(chainage, 200, 5) }));
  const project = changeDesign(designed({ placing: 'onAxis', chainage: 100, flipped }), null, { axis });
  expect(moveFor(project, at(100.003, 199.992, 15)).sentence).toBe(sentence);
});

it('gives the move along the grid too, and in inches where the project is in feet', () => {
  const { sentence, note } = moveFor(
    designed({}, { unit: 'ft', axisOrder: 'northFirst' }),
    at(89.95, 199.975, 5),
  );
  expect(sentence).toBe('Move 0.6 in inward, 0.3 in clockwise to P5');
  expect(note).toContain('0.3 in north, 0.6 in east.');
});

it('gives where the mark lies in figures, and the way back in words', () => {
  const project = checked(designed({ flipped: true }), DESIGN, at(89.988, 199.992, 4.997));
  expect(csvRows('checks', project, { scope: DESIGN })).toEqual([
    {
      ...{ Shot: 'K1', E: '89.988', N: '199.992', H: '4.997' },
      ...{ 'Radial mm': '12.0', 'Height mm': '-3.0', 'Round mm': '-8.0', 'Off mm': '14.7' },
      Remark: 'Move 12 mm in, 3 mm up, 8 mm clockwise to P5',
    },
  ]);
});

it.each([
  ['eastFirst', at(80, 170), at(20, 150), []],
  ['xy', at(80, 170), at(20, 150), ['X is taken as east']],
  ['eastFirst', at(80, 170), at(81, 170), ['The backsight is short']],
  ['eastFirst', at(5000, 170), at(20, 150), ['The station is far from the circle']],
  ['eastFirst', at(80, 170), at(80, 170), ['The station is on its backsight']],
])('with columns %s, station %j and backsight %j says %j', (axisOrder, station, backsight, titles) => {
  const project = withSetup(designed({}, { axisOrder }), station, backsight);
  expect(stakeoutStatements(onSite(project), formatOf(project)).map(({ title }) => title)).toEqual(titles);
});

it('says which staked points have moved, and how far', () => {
  const project = changeLayout(ticked(designed(), DESIGN, 0, 4), DESIGN, { offset: 0.02 });
  expect(movedTicks(onSite(project), formatOf(project))).toMatchObject({
    title: '2 staked points have moved',
    detail: expect.stringMatching(/^P1, P5 were staked .* up to 20.0 mm away/),
  });
});
