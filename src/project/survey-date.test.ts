import { timeOf } from './survey-date';

it.each([
  '2026-03-14',
  ' 2026/3/14 ',
  '14.3.2026',
  '14/03/2026',
  '3/14/2026',
  '14 Mar 2026',
  'MARCH 14th, 2026',
])('reads %s', (text) => {
  expect(timeOf(text)).toBe(Date.parse('2026-03-14T00:00Z'));
});

it.each(['', 'last spring', '03/04/2026', '2026-02-30', '14.3.26', 'March 2026', '2026-13-01'])(
  'does not guess at "%s"',
  (text) => {
    expect(timeOf(text)).toBeNull();
  },
);
