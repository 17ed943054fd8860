import type { Steps } from '../../math/steps';

const PAIRS_A_STEP = 5000;

/** The values of one entity by group code: the last of each, except for the vertices of a light polyline. */
export interface Entity {
  readonly type: string;
  readonly line: number;
  layer: string;
  text: string;
  /** An attribute's tag. */
  name: string;
  x: number;
  y: number;
  z: number;
  /** The height of a text or the radius of a circle. */
  size: number;
  flags: number;
  bulge: number;
  /** By group code, the rarer values: alignment, extrusion and paper space. */
  more: Partial<Record<number, number>> | null;
  /** The attributes of an insert, or the vertices of a polyline. */
  parts: Entity[] | null;
}

export interface Drawing {
  readonly entities: Entity[];
  /** The value of `$INSUNITS`. */
  unitCode: number;
}

const RARER_CODES = new Set([11, 21, 31, 67, 72, 73, 210, 220, 230]);

const newEntity = (type: string, line: number): Entity => ({
  type,
  line,
  layer: '0',
  text: '',
  name: '',
  x: NaN,
  y: NaN,
  z: 0,
  size: 0,
  flags: 0,
  bulge: 0,
  more: null,
  parts: null,
});

/** `Number` alone would take an empty value as 0. */
const numberOf = (value: string): number => +value || (value.includes('0') ? +value : NaN);

function take(entity: Entity, code: number, value: string, line: number): void {
  const isLight = entity.type === 'LWPOLYLINE';
  if (isLight && code === 10) (entity.parts ??= []).push(newEntity('VERTEX', line));
  const place = (isLight && entity.parts?.[entity.parts.length - 1]) || entity;
  if (code === 10) place.x = numberOf(value);
  else if (code === 20) place.y = numberOf(value);
  else if (code === 30 || code === 38) entity.z = numberOf(value);
  else if (code === 8) entity.layer = value.trim();
  else if (code === 40) entity.size = numberOf(value);
  else if (code === 1) entity.text = value.trim();
  else if (code === 2) entity.name = value.trim();
  else if (code === 42) place.bulge = numberOf(value);
  else if (code === 70) entity.flags = +value;
  else if (RARER_CODES.has(code)) (entity.more ??= {})[code] = numberOf(value);
}

/** The ENTITIES section of a DXF text. Null if its pairs of lines are out of step, or it does not end. */
export function* readEntities(text: string): Steps<Drawing | null> {
  const lines = text.split(text.includes('\n') ? '\n' : '\r');
  const drawing: Drawing = { entities: [], unitCode: 0 };
  const { entities } = drawing;
  let entity: Entity | null = null;
  let isInside = false;
  let at = Math.max(
    0,
    lines.findIndex((line) => line.trim() !== ''),
  );

  function readPairs(): 'more' | 'done' | 'damaged' {
    for (const stop = at + 2 * PAIRS_A_STEP; at < stop; at += 2) {
      const code = +lines[at];
      if (at + 1 >= lines.length || !(code >= 0)) return 'damaged';
      const value = lines[at + 1];
      // What follows 101 is an embedded object, which uses the same codes again.
      if (code === 101) entity = null;
      if (code !== 0) {
        if (entity && code !== 100) take(entity, code, value, at + 1);
        else if (code === 9 && value.startsWith('$INSUNITS')) drawing.unitCode = +lines[at + 3];
        continue;
      }
      const type = value.trim();
      if (type === (isInside ? 'ENDSEC' : 'EOF')) return 'done';
      entity = isInside && type !== 'SEQEND' ? newEntity(type, at + 2) : null;
      const owner = type === 'ATTRIB' || type === 'VERTEX' ? entities[entities.length - 1] : null;
      if (entity) (owner ? (owner.parts ??= []) : entities).push(entity);
      isInside ||= type === 'SECTION' && lines[at + 3]?.trim() === 'ENTITIES';
    }
    return 'more';
  }

  for (;;) {
    yield;
    const state = readPairs();
    if (state !== 'more') return state === 'done' ? drawing : null;
  }
}
