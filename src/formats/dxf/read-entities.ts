import type { Steps } from '../../math/steps';

const CHARACTERS_A_STEP = 65_536;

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

/**
 * Visits each entity of a DXF text's ENTITIES section, with its parts, and gives the value of `$INSUNITS`.
 * Null if the pairs of lines are out of step, or the section does not end.
 */
export function* readEntities(text: string, visit: (entity: Entity) => void): Steps<number | null> {
  const lineEnd = text.includes('\n') ? '\n' : '\r';
  let unitCode = 0;
  /** Not visited yet, since its parts may follow. */
  let owner: Entity | null = null;
  let entity: Entity | null = null;
  let isInside = false;
  /** What the pair before has announced. */
  let awaited: 'unit' | 'section' | null = null;

  /** `above` is the number of lines before these. */
  function readPairs(lines: readonly string[], above: number): 'more' | 'done' | 'damaged' {
    for (let at = 0; at + 1 < lines.length; at += 2) {
      const code = +lines[at];
      if (!(code >= 0)) return 'damaged';
      const value = lines[at + 1];
      if (awaited) {
        if (awaited === 'unit') unitCode = +value;
        else isInside ||= value.trim() === 'ENTITIES';
        awaited = null;
      }
      // What follows 101 is an embedded object, which uses the same codes again.
      if (code === 101) entity = null;
      if (code !== 0) {
        if (entity && code !== 100) take(entity, code, value, above + at + 1);
        else if (code === 9 && value.startsWith('$INSUNITS')) awaited = 'unit';
        continue;
      }
      const type = value.trim();
      if (owner && type !== 'ATTRIB' && type !== 'VERTEX' && type !== 'SEQEND') {
        visit(owner);
        owner = null;
      }
      if (type === (isInside ? 'ENDSEC' : 'EOF')) return 'done';
      entity = isInside && type !== 'SEQEND' ? newEntity(type, above + at + 2) : null;
      if (!owner) owner = entity;
      else if (entity) (owner.parts ??= []).push(entity);
      if (type === 'SECTION') awaited = 'section';
    }
    return 'more';
  }

  // A stretch at a time, since a drawing's short lines take many times the memory of its text.
  let start = text.lastIndexOf(lineEnd, text.search(/\S/)) + 1;
  let above = text.slice(0, start).split(lineEnd).length - 1;
  for (let unpaired: string[] = []; start <= text.length;) {
    yield;
    const found = text.indexOf(lineEnd, start + CHARACTERS_A_STEP);
    const end = found < 0 ? text.length : found;
    const lines = unpaired.concat(text.slice(start, end).split(lineEnd));
    const state = readPairs(lines, above);
    if (state !== 'more') return state === 'done' ? unitCode : null;
    unpaired = lines.slice(lines.length - (lines.length % 2));
    above += lines.length - unpaired.length;
    start = end + 1;
  }
  return null;
}
