import type { InstrumentFailure } from '../messages/instrument-files';

export type InstrumentFile =
  | { readonly ok: true; readonly content: string }
  | { readonly ok: false; readonly failure: InstrumentFailure };

/** Both formats give an ID and each value 16 characters. */
export const FIELD_WIDTH = 16;

export const asFile = (records: readonly string[]): InstrumentFile => ({
  ok: true,
  content: `${records.join('\r\n')}\r\n`,
});
