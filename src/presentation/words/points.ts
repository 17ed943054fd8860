import type { LengthUnit } from '../../project/units';
import { present } from '../facts';
import { countOf, grouped, type Format } from '../format';
import { UNIT_NAMES } from '../input';

export const POINTS = {
  title: 'Points',
  name: 'Project name',
  text: 'Coordinates',
  textHint: ({ axisNames }: Format): string =>
    `One point on each line:\nID  ${axisNames.join('  ')}\nor just  ${axisNames.join('  ')}`,
  tooManyForText: (count: number): string =>
    `${countOf(count, 'point')}, too many to show as text. Edit them in the table below.`,
  paste: 'Paste',
  load: 'Load TXT',
  addRow: 'Add row',
  clear: 'Clear',
  cleared: 'Points cleared',
  checkColumns: 'Check the columns',
  compute: 'Compute',
  unitAndOrder: 'Unit and column order',
  unitAndOrderSummary: ({ axisNames }: Format, unit: LengthUnit): string =>
    `${axisNames.join(', ')} in ${UNIT_NAMES[unit]}`,
  otherWork: { label: 'No points to fit?', summary: 'Design circle or tank levels' },
  unit: 'Unit',
  unitDetail: (unit: LengthUnit): string => `In ${UNIT_NAMES[unit]}.`,
  order: 'Column order',
  tally: (total: number, included: number, found: number | null): string =>
    `${found === null ? '' : `${grouped(found)} found of `}${countOf(total, 'point')}, ${grouped(included)} included`,
  find: 'Find by ID or code',
  codes: 'Codes',
  codesTitle: 'Find by code',
  withCode: (count: number): string => countOf(count, 'point'),
  showFound: (count: number): string => `Show ${countOf(count, 'point')}`,
  only: 'Only these',
  onlyDone: (count: number): string => `Only ${countOf(count, 'point')} included`,
  include: { label: 'Include', spokenLabel: 'Include all matches' },
  exclude: { label: 'Exclude', spokenLabel: 'Exclude all matches' },
  toggled: (count: number, included: boolean): string =>
    `${countOf(count, 'point')} ${included ? 'included' : 'excluded'}`,
  id: 'ID',
  rowNote: (code: string | null, included: boolean): string =>
    present([code, !included && 'excluded']).join(' · '),
  rowLegend: ({ axisNames }: Format): string => `${axisNames.join(', ')}. Edit`,
  issues: (count: number): string => countOf(count, 'issue'),
  optionsInForce: 'Options in force',
  resetOptions: { label: 'Reset', spokenLabel: 'Reset the options in force' },
  optionsReset: 'Options reset',
  /** A row that was added by hand came from no line. */
  issue: (line: number, reason: string): string => (line > 0 ? `Line ${grouped(line)}: ${reason}` : reason),
  line: (line: number): string => `Line ${grouped(line)}`,
};

export const EDITOR = {
  newPoint: 'New point',
  noId: 'Enter an ID.',
  code: 'Code',
  ring: 'Ring',
  anyRing: 'Compute decides',
  save: 'Save',
  delete: 'Delete',
  deleted: (label: string): string => `Point ${label} deleted`,
  unread: 'This line could not be read',
  dropLine: 'Remove the line',
  droppedLine: 'Line removed',
  discard: {
    title: 'Discard what you typed?',
    choices: [{ key: 'discard', label: 'Discard', destructive: true }],
  },
};
