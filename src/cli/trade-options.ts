import type { Command } from 'commander';
import type { Design } from '../project/objects';
import { positive } from './arguments';

export type TradeOptions = Record<'height' | 'yield' | 'modulus', number>;

export const shellOptions = (command: Command): Command =>
  command
    .option('--height <h>', "of a tank's shell, for the allowable settlement", positive)
    .option('--yield <y>', "the shell's yield strength", positive)
    .option('--modulus <e>', "its Young's modulus, in the same unit", positive);

export const tradeOptions = (command: Command): Command =>
  shellOptions(command.optionsGroup('Trade figures:'));

/** Undefined where an option was not given. */
export const tradeDesign = (options: Partial<TradeOptions>): Partial<Design> => ({
  shellHeight: options.height,
  yieldStrength: options.yield,
  modulus: options.modulus,
});
