import * as v from 'valibot';

export const FORMAT_VERSION = 2;

export type Unreadable = 'corrupt' | 'newer';
export type Parsed<Value> =
  { readonly ok: true; readonly value: Value } | { readonly ok: false; readonly problem: Unreadable };

const Json = v.pipe(
  v.string(),
  v.parseJson(),
  v.looseObject({ version: v.pipe(v.number(), v.integer(), v.minValue(1)) }),
);

/** Tells a damaged record from one that a later version of the app wrote. */
export function parseVersioned<Value>(text: string, schema: v.GenericSchema<unknown, Value>): Parsed<Value> {
  const json = v.safeParse(Json, text);
  if (json.success && json.output.version > FORMAT_VERSION) return { ok: false, problem: 'newer' };
  const parsed = json.success ? v.safeParse(schema, json.output, { abortEarly: true }) : null;
  return parsed?.success ? { ok: true, value: parsed.output } : { ok: false, problem: 'corrupt' };
}
