import type { Command } from 'commander';
import { pointsToText } from '../formats/delimited/point-table';
import { Failure } from './failure';
import type { Options } from './options';
import { readingOptions } from './reading-options';
import { run, type Work } from './run';
import { outputOptions } from './shared-options';

const pointsCommand: Work = async ({ survey: { points }, axisOrder }, { json }) => {
  if (points.length === 0) throw new Failure('noPoints', 'No point could be read.');
  return json
    ? { points: points.map(({ label, x, y, z, code }) => ({ label, x, y, z, code })) }
    : `${pointsToText(points, axisOrder)}\n`;
};

export function definePoints(command: Command): void {
  outputOptions(readingOptions(command));
  command.action((file: string, options: Options) => run(pointsCommand, file, options));
}
