import type { Choice, ENCODINGS, Question } from '../formats/reading/reading';
import type { Statement } from './facts';
import { capitalised } from './format';
import { UNIT_NAMES } from './input';
import { ROLE_NAMES } from './reading';

const QUESTIONS: Record<Question['code'], readonly [title: string, detail: string]> = {
  thousandsMark: ['Decimal mark or thousands mark?', 'A number here can be read either way.'],
  splitDecimals: ['Are some of the commas decimal marks?', 'These may be three numbers with decimal commas.'],
  fourthColumn: [
    'Is the first column an ID or a coordinate?',
    'It looks like a coordinate, and then the fourth may be intensity or a code.',
  ],
  firstColumn: [
    'Is the first column a coordinate or an ID?',
    'It counts up like point numbers, and then the points have no heights.',
  ],
  whichColumns: ['Which columns are the coordinates?', 'More than one set of columns could be.'],
  heightColumn: ['Is there a height column?', 'The header names none, but numbers follow the coordinates.'],
  offsetColumn: [
    'Is the offset column a target offset?',
    'Its values are too large for a prism, and may be distances from a centre line.',
  ],
  encoding: [
    'Which alphabet is this file in?',
    'It is not UTF-8. Choose the encoding in which its text reads properly.',
  ],
  drawingUnit: [
    'Which unit is this drawing in?',
    'It is set to another unit than the project, and that setting is often left wrong.',
  ],
  sheet: ['Which sheet?', 'This workbook has more than one.'],
  layer: ['Which layer?', 'This drawing has more than one.'],
  alignment: ['Which alignment?', 'This file has more than one.'],
  profile: ['Which profile?', 'This alignment has more than one.'],
};

export function questionStatement({ code, line, text }: Question): Statement {
  const [title, detail] = QUESTIONS[code];
  const example =
    line > 0 && code !== 'encoding' ? ` Line ${line} reads “${text}”. Choose how to read it.` : '';
  return { tone: 'caution', title, detail: detail + example };
}

/** The questions whose answers stay in the preview, to be changed. */
export const ANSWER_NAMES: Partial<Record<Question['code'], string>> = {
  encoding: 'Encoding',
  sheet: 'Sheet',
  layer: 'Layer',
  drawingUnit: 'Drawn in',
};

const ENCODING_NAMES: Record<string, string> = {
  'windows-1252': 'Western',
  'windows-1250': 'Central European',
  'windows-1251': 'Cyrillic',
  gbk: 'Simplified Chinese',
  big5: 'Traditional Chinese',
  shift_jis: 'Japanese',
  'euc-kr': 'Korean',
} satisfies Record<(typeof ENCODINGS)[number], string>;

const DRAWING_UNITS: Record<string, string> = {
  ...UNIT_NAMES,
  in: 'inches',
  foot: 'feet',
  cm: 'centimetres',
  km: 'kilometres',
};
const LONGEST_SAMPLE = 32;

export function choiceName({ code, options, text = '' }: Choice): string {
  if (code === 'decimalComma') return 'Decimal comma (1,234 is about one)';
  if (code === 'decimalPoint') return 'Decimal point (1.234 is about one)';
  if (code === 'encoding') return ENCODING_NAMES[options.encoding ?? ''];
  if (code === 'drawingUnit')
    return `${capitalised(DRAWING_UNITS[text])}${options.ignoreDrawingUnit ? '' : ', as it is set'}`;
  if (code === 'allLayers') return 'All layers';
  return code === 'part' ? text : (options.columns ?? []).map((role) => ROLE_NAMES[role]).join(', ');
}

/** An encoding is shown with the text that it gives. */
export function choiceLabel(choice: Choice): string {
  if (choice.code !== 'encoding') return choiceName(choice);
  const words = (choice.text ?? '').split(/[\s,;|"]+/).filter((word) => /[^\0-\x7f]/.test(word));
  return `${choiceName(choice)}: ${words
    .join(' ')
    .replace(/[\x80-\x9f]/g, '�')
    .slice(0, LONGEST_SAMPLE)}`;
}
