import * as v from 'valibot';

const [FLAGS, RING] = [5, 6];
const PINNED = 4;
const LEAST_TUNNEL_RINGS = 3;

const isPoint = (point: unknown): boolean =>
  Array.isArray(point) && (point[FLAGS] === 0 || point[FLAGS] === 1) && Number.isInteger(point[RING]);

const Fields = v.looseObject({});
/** Only what the migration looks at. The schema of the present version checks the rest afterwards. */
const Version1 = v.looseObject({
  details: v.looseObject({ date: v.unknown() }),
  text: v.unknown(),
  issues: v.unknown(),
  points: v.custom<unknown[][]>((list) => Array.isArray(list) && list.every(isPoint)),
  fitOptions: v.looseObject({ method: v.picklist(['taubin', 'geometric']) }),
  split: v.object({
    rule: v.string(),
    basis: v.unknown(),
    shape: v.nullable(v.picklist(['upright', 'line'])),
  }),
  rings: v.pipe(v.array(v.looseObject({ key: v.number(), name: v.unknown(), setOut: Fields })), v.nonEmpty()),
  design: v.looseObject({ axis: v.unknown() }),
  cylinderSetOut: v.nullable(Fields),
  result: v.nullable(Fields),
});

/** Version 1 held the rings of one structure, which become one object. */
export function fromVersion1(json: unknown): unknown {
  const parsed = v.safeParse(Version1, json, { abortEarly: true });
  if (!parsed.success) return null;
  const { details, text, issues, points, fitOptions, split, rings, design, cylinderSetOut, result, ...rest } =
    parsed.output;
  const keys = new Set<unknown>(rings.map(({ key }) => key));
  const objectId = 1 + rings.reduce((most, { key }) => Math.max(most, key), 0);
  const isByHand = split.rule === 'manual';
  // Release 1.0.0 could save points under a ring that was gone. They lie on none, and need Compute again.
  const isStray = (point: unknown[]): boolean => !keys.has(point[RING]);
  const migrated = points.map((point) => {
    const tuple = [...point];
    if (isStray(point)) tuple[RING] = null;
    else if (isByHand) tuple[FLAGS] = Number(tuple[FLAGS]) + PINNED;
    return tuple;
  });
  // Version 1 did not record which names were typed, so all of them last.
  const namedBy = rings.length > 1 || rings[0].name !== '1' ? 'user' : 'app';
  const object = {
    id: objectId,
    ...(rings.length > 1 ? { name: '1', namedBy: 'app' } : { name: rings[0].name, namedBy }),
    kind: split.shape === 'line' && rings.length >= LEAST_TUNNEL_RINGS ? 'tunnel' : 'circle',
    // Taken for a tunnel at the next Compute, a raked stack would start its angles elsewhere.
    isKindChosen: split.shape === 'upright',
    fitOptions: 0,
    design: 0,
    rings: rings.map((ring, place) => ({ ...ring, id: ring.key, setOut: place, namedBy })),
    shell: cylinderSetOut && {
      id: objectId + 1,
      name: '',
      namedBy: 'app',
      shape: 'cylinder',
      setOut: rings.length,
    },
  };
  return {
    ...rest,
    details,
    surveys: [{ date: details.date, text, issues, points: migrated }],
    grouping: {
      rule: isByHand ? 'auto' : split.rule,
      basis: split.basis,
      formerRings: [],
      formerObjects: [],
    },
    objects: [object],
    shared: {
      setOuts: [...rings.map(({ setOut }) => setOut), ...(cylinderSetOut ? [cylinderSetOut] : [])],
      // Taubin was the default, and so no choice of the user's.
      fitOptions: [{ ...fitOptions, method: fitOptions.method === 'taubin' ? 'auto' : fitOptions.method }],
      // An axis that was stored without `axisStatesOrder` never followed the points' columns.
      designs: [{ axisStatesOrder: true, ...design, axis: design.axis === null ? null : 0 }],
      axes: design.axis === null ? [] : [design.axis],
    },
    result: result && !points.some(isStray) ? { ...result, isPlainFit: true } : null,
  };
}
