import * as v from 'valibot';

export const Finite = v.pipe(v.number(), v.finite());
export const Whole = v.pipe(v.number(), v.integer());
export const OptionalSize = v.optional(v.nullable(v.pipe(Finite, v.gtValue(0))), null);
export const Position = v.object({ x: Finite, y: Finite, z: Finite });
export const Flag = v.optional(v.boolean(), false);
export const Time = v.pipe(v.string(), v.isoTimestamp());
/** A place in one of the project's shared lists. */
export const Place = v.pipe(Whole, v.minValue(0));
export const orNull = <Schema extends v.GenericSchema>(
  schema: Schema,
): v.OptionalSchema<v.NullableSchema<Schema, undefined>, null> => v.optional(v.nullable(schema), null);
