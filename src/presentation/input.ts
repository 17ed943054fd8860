import type { AxisOrder } from '../project/axis-order';
import type { LengthUnit } from '../project/units';
import { countOf, grouped } from './format';
import type { Asked } from './words/controls';

export const UNIT_NAMES: Record<LengthUnit, string> = {
  m: 'metres',
  mm: 'millimetres',
  ft: 'international feet',
  usft: 'US survey feet',
};

export const ORDER_CHOICES: readonly { value: AxisOrder; label: string; detail: string }[] = [
  {
    value: 'xy',
    label: 'X, Y',
    detail: 'X is taken as east. Radius and centre do not depend on this; bearings and CAD do.',
  },
  {
    value: 'eastFirst',
    label: 'East first',
    detail: 'Columns, results and exports run east, north, height.',
  },
  {
    value: 'northFirst',
    label: 'North first',
    detail: 'Columns, results and exports run north, east, height.',
  },
];

export const EMPTY_CLIPBOARD = 'Nothing to paste. Copy your points first, and allow pasting if asked.';

export const convertedNote = (from: LengthUnit, to: LengthUnit): string =>
  `, converted from ${UNIT_NAMES[from]} to ${UNIT_NAMES[to]}`;

export const thinChoices = (kept: number): { key: 'thin' | 'first'; label: string }[] => [
  { key: 'thin', label: 'Thin evenly' },
  { key: 'first', label: `Keep the first ${grouped(kept)}` },
];

export const tooFewToCompute = (included: number): string =>
  `At least 3 points are needed.${included > 0 ? ` ${countOf(included, 'point')} included.` : ''}`;

export const ANSWER_FIRST = 'The text can be read in two ways. Check the columns first.';

type ChangeQuestion = Asked<'relabel' | 'convert'>;

export const unitQuestion = (from: LengthUnit, to: LengthUnit): ChangeQuestion => ({
  title: `Change to ${UNIT_NAMES[to]}`,
  detail: `So far the points were taken as ${UNIT_NAMES[from]}.`,
  choices: [
    { key: 'relabel', label: `They are ${UNIT_NAMES[to]} already` },
    { key: 'convert', label: 'Convert the numbers' },
  ],
});

export const orderQuestion = (to: AxisOrder): ChangeQuestion => ({
  title: `Change to ${to === 'northFirst' ? 'north' : 'east'} first`,
  detail: 'Were the columns misnamed, or do you want them in the other order?',
  choices: [
    { key: 'relabel', label: `The first column is ${to === 'northFirst' ? 'north' : 'east'} already` },
    { key: 'convert', label: 'Swap the two columns' },
  ],
});

export const AXIS_ORDER_QUESTION = {
  title: 'No ring is on this axis',
  detail:
    'The axis or the points have north and east the wrong way round. If it is the points, cancel and change their column order, or left and right will be mirrored.',
  choices: [
    { key: 'swap', label: 'Swap N and E of the axis' },
    { key: 'keep', label: 'Load it as it is' },
  ],
} as const;
