import { InvalidArgumentError, Option } from 'commander';
import { MAX_SET_OUT_LENGTH } from '../analysis/set-out';
import { parseTypedNumber } from '../formats/reading/parse-number';
import { grouped } from '../presentation/format';

export function orRefuse<Value>(value: Value | null, expected: string): Value {
  if (value === null) throw new InvalidArgumentError(`Expected ${expected}.`);
  return value;
}

export const number = (text: string): number => orRefuse(parseTypedNumber(text), 'a number');

type NumberParser = typeof number;

const suchThat =
  (holds: (value: number) => boolean, expected: string, parse = number) =>
  (text: string): number =>
    orRefuse(holds(parse(text)) ? parse(text) : null, expected);
export const positive = suchThat((value) => value > 0, 'a number greater than 0');
export const whole = (least: number, most: number): NumberParser =>
  suchThat((n) => Number.isInteger(n) && n >= least && n <= most, `a whole number from ${least} to ${most}`);
export const bounded = (parse: NumberParser): NumberParser =>
  suchThat(
    (length) => Math.abs(length) <= MAX_SET_OUT_LENGTH,
    `a length of at most ${grouped(MAX_SET_OUT_LENGTH)}`,
    parse,
  );
export const position = (text: string): number[] =>
  orRefuse(
    [2, 3].includes(text.split(',').length) ? text.split(',').map(number) : null,
    'two or three numbers split by commas',
  );
export const idList = (text: string, earlier: string[] = []): string[] => [
  ...earlier,
  ...text
    .split(',')
    .map((id) => id.trim())
    .filter(Boolean),
];
export const oneOf = (flags: string, description: string, choices: readonly string[]): Option =>
  new Option(flags, description).choices(choices);
export const byName = (text: string): [string, number][] =>
  idList(text).map((entry) => {
    const [, name, value] = orRefuse(/^(.+)=(.+)$/.exec(entry), 'NAME=NUMBER,NAME=NUMBER');
    return [name.trim(), positive(value)];
  });
