import { readText } from '../src/formats/reading/read-points';
import type { PointsRead, ReadOptions } from '../src/formats/reading/reading';

/** Reads text in which ` / ` stands for a line break, and fails on a refusal. */
export function read(text: string, options?: ReadOptions): PointsRead {
  const reading = readText(text.replaceAll(' / ', '\n'), options);
  if (!reading.ok) throw new Error(`Refused as ${reading.failure}`);
  return reading;
}

/** Points as `label x y z [code]` and issues as `line: reason`, with ` / ` between them. */
export const summary = ({ points, issues }: PointsRead): string =>
  [
    ...points.map(
      ({ label, x, y, z, code }) => `${label} ${x} ${y} ${z}${code === null ? '' : ` [${code}]`}`,
    ),
    ...issues.map(({ line, reason }) => `${line}: ${reason}`),
  ].join(' / ');

/** As `summary`, with coordinates to a tenth of a millimetre. */
export function roundedSummary(reading: PointsRead): string {
  const round = (value: number): number => Number(value.toFixed(4)) + 0;
  const points = reading.points.map((point) => ({
    ...point,
    x: round(point.x),
    y: round(point.y),
    z: round(point.z),
  }));
  return summary({ ...reading, points });
}
