import type { Steps } from '../../math/steps';
import { along, normalize, scale, type Vec } from '../../math/vector';
import { columnNamed, LOOSE_RANK } from '../delimited/header-names';
import { parseField } from '../reading/parse-number';
import type { ColumnRole } from '../reading/reading';
import { objectAxes } from './object-system';
import { readEntities, type Entity } from './read-entities';

/** What is kept of an entity. Each line has its own, and others in a row share one. */
interface Source extends Pick<Entity, 'type' | 'layer'> {
  readonly isLine: boolean;
  /** -1 where it is drawn from below. */
  readonly side: number;
}

/** A place in the drawing that may stand for a point, in world coordinates. */
export interface Mark extends Vec {
  readonly entity: Source;
  readonly line: number;
  label: string;
  /** Of a circle. */
  diameter: number | null;
  /** Of a polyline's vertex: the tangent of a quarter of the turn to the next. */
  readonly bulge: number;
  /** Among the places that texts may name, or -1. */
  number: number;
}

/** A text in world coordinates. Its size is its height. */
export type Caption = Readonly<Pick<Entity, 'x' | 'y' | 'z' | 'text' | 'layer' | 'size'>>;

/** Flags of a polyline in space or a mesh, of a vertex that curve fitting added, and of a mesh's face record. */
const IN_SPACE = 8 | 16 | 64;
const FITTED = 1 | 8;
const FRAME = 16;
const isFace = ({ flags }: Entity): boolean => (flags & (128 | 64)) === 128;

/** The end of a line, or the anchor of an aligned text. */
const secondPoint = ({ more }: Entity): Vec => ({
  x: more?.[11] ?? NaN,
  y: more?.[21] ?? NaN,
  z: more?.[31] ?? 0,
});

function toWorld(place: Vec, { more }: Entity): Vec {
  if (!more || (!more[210] && !more[220] && (more[230] ?? 1) > 0)) return place;
  const normal = normalize({ x: more[210] ?? 0, y: more[220] ?? 0, z: more[230] ?? 1 });
  const [xAxis, yAxis] = objectAxes(normal);
  return along(along(scale(normal, place.z), xAxis, place.x), yAxis, place.y);
}

const SPECIAL = /[\\%^{]/;
const ESCAPE = /\\U\+([\da-f]{4})|%%(.)|\^ /gi;
const SYMBOLS: Partial<Record<string, string>> = { c: 'Ø', d: '°', p: '±', '%': '%' };
const FORMATTING = /\\[ACcFfHQTWp][^;\\]*;|\\[KLO]|\\[klo]|[{}]/g;

function plainText(text: string, isFormatted = false): string {
  if (!SPECIAL.test(text)) return text;
  const bare = isFormatted ? text.replace(FORMATTING, '').split('\\P')[0] : text;
  const unescape = (_: string, unicode?: string, symbol?: string): string =>
    unicode
      ? String.fromCharCode(parseInt(unicode, 16))
      : symbol
        ? (SYMBOLS[symbol.toLowerCase()] ?? '')
        : '^';
  return bare.replace(ESCAPE, unescape).trim();
}

function asCaption(entity: Entity): Caption {
  const { type, more } = entity;
  entity.text = plainText(entity.text, type === 'MTEXT');
  if (type === 'MTEXT' || !more) return entity;
  const isAligned = more[11] !== undefined && (more[72] || more[73]);
  const { x, y, z } = toWorld(isAligned ? secondPoint(entity) : entity, entity);
  return { x, y, z, text: entity.text, layer: entity.layer, size: entity.size };
}

/** Sorts the entities of model space into marks and the texts that may name them. Null if the text is damaged. */
export function* readMarks(
  text: string,
  forAxis: boolean,
): Steps<{ marks: Mark[]; captions: Caption[]; unitCode: number } | null> {
  const marks: Mark[] = [];
  const captions: Caption[] = [];
  let source: Source = { type: '', layer: '', isLine: false, side: 1 };
  let writtenLayer = '';
  const mark = (entity: Entity, { x, y, z }: Vec, label = '', part = entity): void => {
    const diameter = entity.type === 'CIRCLE' && entity.size > 0 ? 2 * entity.size : null;
    marks.push({ x, y, z, entity: source, line: part.line, label, diameter, bulge: part.bulge, number: -1 });
  };

  // Tags are named as columns are: POINT, PT_NO, ELEV2.
  const roles = new Map<string, ColumnRole | null>();
  function attribute({ parts }: Entity, role: ColumnRole): string {
    const found = parts?.find(({ name }) => {
      if (!roles.has(name)) {
        const named = columnNamed(name.replace(/\d+$/, ''));
        roles.set(name, named && named.rank < LOOSE_RANK ? named.role : null);
      }
      return roles.get(name) === role;
    });
    return found ? plainText(found.text) : '';
  }

  const unitCode = yield* readEntities(text, (entity) => {
    const { type, layer, more } = entity;
    if (more?.[67] === 1) return;
    if (type === 'TEXT' || type === 'MTEXT') return void captions.push(asCaption(entity));
    if (type !== source.type || layer !== writtenLayer || source.isLine) {
      writtenLayer = layer;
      source = {
        type,
        layer: plainText(layer),
        isLine: type.endsWith('LINE'),
        side: Math.sign(more?.[230] ?? 1),
      };
    }
    if (type === 'POINT') mark(entity, entity);
    else if (type === 'CIRCLE') mark(entity, toWorld(entity, entity));
    else if (type === 'INSERT') {
      const { x, y, z } = toWorld(entity, entity);
      // A flat drawing keeps each height in an attribute.
      mark(
        entity,
        { x, y, z: z === 0 ? parseField(attribute(entity, 'Z')) || 0 : z },
        attribute(entity, 'P'),
      );
    } else if (type === 'LINE' && forAxis) {
      mark(entity, entity);
      mark(entity, secondPoint(entity));
    } else if (type === 'POLYLINE' || type === 'LWPOLYLINE') {
      const isFlat = type === 'LWPOLYLINE' || (entity.flags & IN_SPACE) === 0;
      for (const vertex of entity.parts ?? []) {
        if (isFace(vertex) || vertex.flags & (forAxis ? FRAME : FITTED)) continue;
        mark(
          entity,
          isFlat ? toWorld({ x: vertex.x, y: vertex.y, z: entity.z || vertex.z }, entity) : vertex,
          '',
          vertex,
        );
      }
    }
  });
  return unitCode === null ? null : { marks, captions, unitCode };
}
