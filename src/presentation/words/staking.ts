import type { LineIssue } from '../../project/line-issues';
import { MAX_DESIGN_CIRCLES, MAX_STAKES, type DesignCircle } from '../../project/staking';
import { present, type Message } from '../facts';
import { countOf, grouped, type Format } from '../format';
import type { Asked } from './controls';

export const designCircleTitle = ({ id, name }: DesignCircle): string =>
  name.trim() || (id === -1 ? 'Design circle' : `Design circle ${-id}`);

export const DESIGN_CIRCLE = {
  entry: { label: 'Design circle', detail: 'Set out from a centre and a radius, with no shots' },
  onAxis: { label: 'Design ring', detail: 'Set out at any chainage of the design axis' },
  another: 'Add a design circle',
  list: 'Design circles',
  summary: ({ placing, chainage, radius }: DesignCircle, format: Format): string =>
    present([
      placing === 'onAxis' && chainage !== null && `Chainage ${format.number(chainage)}`,
      radius !== null && `R ${format.length(radius)}`,
    ]).join(' · '),
  tooMany: {
    title: `A project holds ${MAX_DESIGN_CIRCLES} design circles`,
    detail: 'Delete one, or start another project.',
  },
  tabs: {
    label: 'Part of the design circle',
    options: [
      { value: 'circle', label: 'Circle' },
      { value: 'setOut', label: 'Set out' },
      { value: 'export', label: 'Export' },
    ],
  },
  placing: {
    label: 'The circle is',
    options: [
      { value: 'level', label: 'Level', detail: "Such as a tank's ring beam or a bolt circle" },
      { value: 'facing', label: 'Upright', detail: 'Facing along a bearing and a grade, as a portal does' },
      { value: 'onAxis', label: 'On an axis', detail: "Square to a tunnel's design axis, at a chainage" },
    ],
  },
  centre: 'Centre',
  radius: 'Radius',
  bearing: 'Bearing',
  bearingHelp: (bearingDeg: number | null, format: Format): string =>
    bearingDeg === null || format.angleScale !== 1
      ? "Of the circle's axis, clockwise from north"
      : `In decimal degrees: that is ${format.direction(bearingDeg)}`,
  notABearing: (aTurn: number): string => `Enter a bearing from 0 to ${aTurn}.`,
  grade: 'Grade',
  gradeHelp: 'Positive where the axis rises along that bearing',
  chainage: 'Chainage',
  axis: 'Design axis',
  name: 'Name',
  optional: 'Optional',
  next: 'Set out',
  delete: 'Delete this circle',
  deleted: (hasStakes: boolean): string =>
    `Deleted the design circle${hasStakes ? ', with its ticks and check shots' : ''}`,
  csv: { label: 'Points as CSV', detail: 'Coordinates, and polar values once there is a station' },
} as const;

export const NORTH_QUESTION = {
  tone: 'caution',
  title: 'Which column is north?',
  detail:
    'Bearings and clockwise depend on it. If X is north, the names of the points to set out fall in other places, so export them again.',
  answers: [
    { order: 'eastFirst', label: 'Y is north' },
    { order: 'northFirst', label: 'X is north' },
  ],
} as const;

export const NORTH_SO_FAR = {
  title: 'Which was north until now?',
  detail:
    'These points have north first. Your setting out or earlier survey has plain X and Y, and must lie on the same grid.',
  choices: NORTH_QUESTION.answers.map(({ order: key, label }) => ({ key, label })),
};

export const STAKE = {
  title: 'On site',
  entry: 'Stake out and check',
  entryDetail: 'With angles from a station',
  tally: (progress: string, checks: number): string =>
    present([`${progress} staked`, checks && countOf(checks, 'check shot')]).join(' · '),
  tabs: {
    label: 'Job on site',
    options: [
      { value: 'station', label: 'Station' },
      { value: 'stake', label: 'Stake out' },
      { value: 'check', label: 'Check' },
    ],
  },
  station: 'Station',
  backsight: 'Backsight',
  pick: (what: string): string => `Pick the ${what.toLowerCase()}`,
  centre: 'Centre of the circle',
  onNoObject: 'On no object',
  setAside: 'Set aside',
  optional: 'Optional',
  angles: 'Angles in',
  polar: (format: Format): string => `Polar values, lengths in ${format.unit}`,
  clearSetup: 'Clear station and backsight',
  clearedSetup: 'Cleared the station and the backsight',
  start: 'Stake out',
  choosePoint: 'Go to a point',
  goTo: (label: string, tally: string): string => `${label} ${tally}, go to another point`,
  coordinates: 'Coordinates',
  previous: 'Previous',
  next: 'Next',
  staked: 'Staked',
  clearTicks: 'Clear the ticks',
  clearedTicks: 'Cleared the ticks',
  forget: 'Forget what was staked',
  forgot: 'Forgot what was staked there',
  lastCheck: (label: string): string => `Check shot ${label}`,
} as const;

export const CHECK = {
  field: 'Check shots',
  example: (format: Format): string => `ID ${format.axisNames.join(' ')}, a shot a line`,
  note: 'Shoot your mark, and paste or type the shot. It never enters the fit.',
  check: 'Check',
  paste: 'Paste',
  load: 'Load a file',
  reading: 'Reading the check shots',
  move: (label: string): string => `Shot ${label}: move the mark`,
  to: (label: string): string => `to ${label}`,
  shot: (label: string): string => `Shot ${label}`,
  hint: 'Tap a shot to see its move.',
  delete: (label: string): string => `Delete check shot ${label}`,
  deleteAll: 'Delete all',
  deleted: (count: number): string => `Deleted ${countOf(count, 'check shot')}`,
  added: (count: number): string => `Added ${countOf(count, 'check shot')}`,
  noShot: 'No shot could be read',
  atLine: ({ line, text }: LineIssue, reason: string): string => `Line ${line} reads “${text}”. ${reason}`,
  unread: (count: number): string => `${countOf(count, 'line')} could not be read`,
  goOn: (count: number): string => `Check ${countOf(count, 'shot')}`,
  noHeights: {
    title: 'These shots have no heights',
    detail: 'A check needs three coordinates. Add the heights.',
  },
  targetOffsets: {
    title: 'Target offsets are not applied to check shots',
    detail: 'Each shot is taken as the mark itself.',
  },
  someFar: (far: number, names: string): Asked & Message => ({
    title: `${countOf(far, 'shot')} ${far === 1 ? 'is' : 'are'} far from the circle`,
    detail: `${names} may be ${far === 1 ? 'a station, or a shot' : 'stations, or shots'} on something else.`,
    choices: [
      { key: 'near', label: `Leave ${far === 1 ? 'it' : 'them'} out` },
      { key: 'all', label: 'Check all' },
    ],
  }),
};

export const tooManyStakes = (list: keyof typeof MAX_STAKES): Message => ({
  title: `A project holds ${grouped(MAX_STAKES[list])} ${list === 'ticks' ? 'ticks' : 'check shots'}`,
  detail: 'Nothing was added. Export those that it has and delete some, or start another project.',
});

export const PROJECT_FULL: Message = {
  title: 'This project is full',
  detail:
    'Nothing was added, since it would pass 2 MB. Delete what you no longer need, or start another project.',
};
