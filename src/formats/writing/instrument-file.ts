import { mapInSteps, type Steps } from '../../math/steps';
import type { InstrumentFailure } from '../../presentation/instrument-files';
import type { NamedPoint } from '../../project/staking';

export type InstrumentFile =
  | { readonly ok: true; readonly content: string }
  | { readonly ok: false; readonly failure: InstrumentFailure };

/** Both formats give an ID and each value 16 characters. */
export const FIELD_WIDTH = 16;

/** A record for each point under the header, or the failure of the first point that has none. */
export function* instrumentFile(
  header: readonly string[],
  points: readonly NamedPoint[],
  recordOf: (point: NamedPoint, index: number) => string | InstrumentFailure,
): Steps<InstrumentFile> {
  const records = yield* mapInSteps(points, recordOf);
  const failure = records.find((record) => typeof record !== 'string');
  return failure
    ? { ok: false, failure }
    : { ok: true, content: `${[...header, ...records].join('\r\n')}\r\n` };
}
