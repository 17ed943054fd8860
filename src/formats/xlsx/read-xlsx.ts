import type { Steps } from '../../math/steps';
import { readDelimited } from '../delimited/read-delimited';
import { choosePart } from '../reading/parts';
import { refuse, type ReadFailure, type Reading, type ReadOptions } from '../reading/reading';
import { attributeOf, readElements } from '../xml/read-elements';
import { sheetText, stringOf } from './sheet-text';
import { unpack } from './unpack';

const WANTED = /^xl\/(workbook\.xml|_rels\/workbook\.xml\.rels|sharedstrings\.xml|worksheets\/[^/]+\.xml)$/;
const HAS_VALUE = /<(\w{1,8}:)?(v|is)[ >]/;

interface Workbook {
  /** Those that hold anything. */
  readonly sheets: readonly { name: string; xml: string; isHidden: boolean }[];
  readonly strings: readonly string[];
}

/** A file is read again after each answer and each change of its columns. */
const opened = new WeakMap<Uint8Array, Workbook | ReadFailure>();

function* open(bytes: Uint8Array): Steps<Workbook | ReadFailure> {
  const parts = yield* unpack(bytes, WANTED);
  if (typeof parts === 'string') return parts;
  if (!parts.has('xl/workbook.xml')) return 'archive';
  const listed = yield* readElements(parts.get('xl/workbook.xml') ?? '', ['sheet']);
  const links = yield* readElements(parts.get('xl/_rels/workbook.xml.rels') ?? '', ['Relationship']);
  if (!listed || !links) return 'damaged';

  const targets = new Map(
    links.map((link) => [link.attributes.Id, attributeOf(link, 'Target').toLowerCase()]),
  );
  const filled = new Map([...parts].filter(([, xml]) => HAS_VALUE.test(xml)));
  const sheets = listed.flatMap((sheet) => {
    const id = Object.entries(sheet.attributes).find(([name]) => name.endsWith(':id'))?.[1];
    const xml = filled.get(`xl/${targets.get(id)?.replace(/^\/?xl\//, '')}`);
    return xml
      ? { name: attributeOf(sheet, 'name'), xml, isHidden: /hidden/i.test(attributeOf(sheet, 'state')) }
      : [];
  });
  return { sheets, strings: (parts.get('xl/sharedstrings.xml') ?? '').split(/<(?:\w{1,8}:)?si\b/).slice(1) };
}

/** An Excel workbook: the chosen sheet is read as any other table. A hidden sheet is read only when named. */
export function* readXlsx(bytes: Uint8Array, options: ReadOptions): Steps<Reading> {
  const workbook = opened.get(bytes) ?? (yield* open(bytes));
  opened.set(bytes, workbook);
  if (typeof workbook === 'string') return refuse(workbook);
  const sheets = workbook.sheets.filter(({ isHidden }) => !isHidden || options.sheet !== undefined);
  if (sheets.length === 0) return refuse('noPoints');
  const choice = choosePart('xlsx', 'sheet', sheets, options.sheet);
  if ('instead' in choice) return choice.instead;

  const strings: string[] = [];
  const text = yield* sheetText(
    choice.part.xml,
    (at) => (strings[at] ??= stringOf(workbook.strings[at] ?? '')),
  );
  const reading = typeof text === 'string' ? yield* readDelimited(text, options) : text;
  return reading.ok ? { ...reading, format: 'xlsx', plain: false } : reading;
}
