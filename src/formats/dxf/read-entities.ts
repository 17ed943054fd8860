import type { Steps } from '../../math/steps';

const CHARACTERS_A_STEP = 32_768;

/** The values of one entity by group code: the last of each, except for the vertices of a light polyline. */
export interface Entity {
  type: string;
  line: number;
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

/** What follows this code uses the entity's own codes again. */
const EMBEDDED_OBJECT = 101;
const RARER_CODES = new Set([11, 21, 31, 67, 72, 73, 210, 220, 230]);

function newEntity(type: string, line: number): Entity {
  // Hermes makes an object of constants in one step, and any other a field at a time.
  // prettier-ignore
  const entity: Entity = {
    type: '', line: 0, layer: '0', text: '', name: '', x: 0, y: 0, z: 0,
    size: 0, flags: 0, bulge: 0, more: null, parts: null,
  };
  entity.type = type;
  entity.line = line;
  entity.x = entity.y = NaN;
  return entity;
}

/** `Number` alone would take an empty value as 0. */
const numberOf = (value: string): number => +value || (value.includes('0') ? +value : NaN);

/** Each way that a drawing writes a group code. Looking one up is quicker than converting it again. */
type Codes = Map<string, number>;

/** Takes the pairs from `start` on that belong to this entity, and returns where they end. */
function takeValues(
  entity: Entity,
  lines: readonly string[],
  start: number,
  above: number,
  codes: Codes,
): number {
  const isLight = entity.type === 'LWPOLYLINE';
  let place = (isLight && entity.parts?.[entity.parts.length - 1]) || entity;
  let at = start;
  for (const last = lines.length - 1; at < last; at += 2) {
    let code = codes.get(lines[at]);
    if (code === undefined) codes.set(lines[at], (code = +lines[at]));
    if (!(code > 0) || code === EMBEDDED_OBJECT) break;
    const value = lines[at + 1];
    if (code === 10) {
      if (isLight) (entity.parts ??= []).push((place = newEntity('VERTEX', above + at + 1)));
      place.x = numberOf(value);
    } else if (code === 20) place.y = numberOf(value);
    else if (code === 30 || code === 38) entity.z = numberOf(value);
    else if (code === 8) entity.layer = value.trim();
    else if (code === 40) entity.size = numberOf(value);
    else if (code === 1) entity.text = value.trim();
    else if (code === 2) entity.name = value.trim();
    else if (code === 42) place.bulge = numberOf(value);
    else if (code === 70) entity.flags = +value;
    else if (RARER_CODES.has(code)) (entity.more ??= {})[code] = numberOf(value);
  }
  return at;
}

/**
 * Visits each entity of a DXF text's ENTITIES section, with its parts, and gives the value of `$INSUNITS`.
 * Null if the pairs of lines are out of step, or the section does not end.
 */
export function* readEntities(text: string, visit: (entity: Entity) => void): Steps<number | null> {
  const lineEnd = text.includes('\n') ? '\n' : '\r';
  const codes: Codes = new Map();
  let unitCode = 0;
  /** Not visited yet, since its parts may follow. */
  let owner: Entity | null = null;
  let entity: Entity | null = null;
  let isInside = false;
  /** What the pair before has announced. */
  let awaited: 'unit' | 'section' | null = null;

  /** `above` is the number of lines before these. */
  function readPairs(lines: readonly string[], above: number): 'more' | 'done' | 'damaged' {
    for (let at = 0; ; at += 2) {
      if (entity) at = takeValues(entity, lines, at, above, codes);
      if (at + 1 >= lines.length) return 'more';
      const code = codes.get(lines[at]) ?? +lines[at];
      const value = lines[at + 1].trim();
      if (code !== 0) {
        if (!(code > 0)) return 'damaged';
        if (awaited === 'unit') unitCode = +value;
        else if (awaited === 'section') isInside ||= value === 'ENTITIES';
        awaited = value === '$INSUNITS' ? 'unit' : null;
        entity = null;
        continue;
      }
      if (owner && value !== 'ATTRIB' && value !== 'VERTEX' && value !== 'SEQEND') {
        visit(owner);
        owner = null;
      }
      if (value === (isInside ? 'ENDSEC' : 'EOF')) return 'done';
      entity = isInside && value !== 'SEQEND' ? newEntity(value, above + at + 2) : null;
      if (!owner) owner = entity;
      else if (entity) (owner.parts ??= []).push(entity);
      if (value === 'SECTION') awaited = 'section';
    }
  }

  // A stretch at a time, since a drawing's short lines take many times the memory of its text.
  let start = text.lastIndexOf(lineEnd, text.search(/\S/)) + 1;
  let above = text.slice(0, start).split(lineEnd).length - 1;
  for (let end = start; end < text.length;) {
    yield;
    end = text.indexOf(lineEnd, end + CHARACTERS_A_STEP);
    if (end < 0) end = text.length;
    const lines = text.slice(start, end).split(lineEnd);
    const state = readPairs(lines, above);
    if (state !== 'more') return state === 'done' ? unitCode : null;
    // A last code without its value is read again with the next stretch.
    const unpaired = lines.length % 2;
    start = unpaired ? end - lines[lines.length - 1].length : end + 1;
    above += lines.length - unpaired;
  }
  return null;
}
