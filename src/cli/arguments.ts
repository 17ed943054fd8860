import { InvalidArgumentError, Option } from 'commander';
import { parseTypedNumber } from '../formats/reading/parse-number';

export function orRefuse<Value>(value: Value | null, expected: string): Value {
  if (value === null) throw new InvalidArgumentError(`Expected ${expected}.`);
  return value;
}

export const number = (text: string): number => orRefuse(parseTypedNumber(text), 'a number');
export const positive = (text: string): number =>
  orRefuse(number(text) > 0 ? number(text) : null, 'a number greater than 0');
export const whole =
  (least: number, most: number) =>
  (text: string): number =>
    orRefuse(
      Number.isInteger(number(text)) && number(text) >= least && number(text) <= most ? number(text) : null,
      `a whole number from ${least} to ${most}`,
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
