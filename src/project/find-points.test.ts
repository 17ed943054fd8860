import { describeWithReferenceData, referenceText } from '../../test/reference-data';
import { readText } from '../formats/reading/read-points';
import { countCodes, findPoints, withCodes, withParts } from './find-points';

const POINTS = [
  ['1', 'TANK1'],
  ['2', 'TANK10'],
  ['3', 'tank10'],
  ['4', '30'],
  ['130', 'EP'],
  ['30', 'STEP (TOP)'],
  ['R1-1', null],
  ['R10-1', null],
].map(([label, code]) => ({ label, code }));
const labels = (points) => points.map(({ label }) => label).join(' ');

it.each([
  ['TANK1', '1', '1 2 3'],
  ['30', '4', '4 130 30'],
  ['ep', '130', '130 30'],
  ['r1', 'R1-1', 'R1-1 R10-1'],
  ['tank', '1 2 3', '1 2 3'],
  ['13', '130', '130'],
  ['(top', '30', '30'],
  [' EP, r10 ,', '130 R10-1', '130 30 R10-1'],
  ['wall', '', ''],
])('finds %j as %j, and as any part %j', (query, found, asPart) => {
  expect([labels(findPoints(POINTS, query)), labels(withParts(POINTS, query))]).toEqual([found, asPart]);
});

it('counts codes in any letter case, the commonest first, as ticking them finds', () => {
  const counts = countCodes(POINTS);
  expect(counts.map(({ code }) => code)).toEqual(['TANK10', 'TANK1', '30', 'EP', 'STEP (TOP)']);
  expect(counts.map(({ count }) => count)).toEqual([2, 1, 1, 1, 1]);
  expect(labels(withCodes(POINTS, ['TANK10', '30']))).toBe('2 3 4');
});

describeWithReferenceData('in a real topographic survey', () => {
  it('finds the 29 points whose whole code is EP', () => {
    const { points } = readText(referenceText('formats/pnezd_topo0.asc'));
    expect([findPoints(points, 'EP').length, withParts(points, 'EP').length]).toEqual([29, 110]);
    expect(countCodes(points)).toContainEqual({ code: 'EP', count: 29 });
  });
});
