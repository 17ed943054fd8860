import type { Steps } from '../../math/steps';
import { readDelimited } from '../delimited/read-delimited';
import { choosePart } from '../reading/parts';
import { refuse, type Reading, type ReadOptions } from '../reading/reading';
import { attributeOf, readElements, type XmlElement } from '../xml/read-elements';
import { Archive, WorkbookFault } from './archive';
import { stringOf } from './cell-text';
import { sheetText } from './sheet-text';

const HAS_VALUE = /<(\w{1,8}:)?(v|is)[ >]/;
const STRING_START = /<(?:|\w{1,8}:)si\b/;

interface Sheet {
  readonly name: string;
  readonly path: string;
  readonly isHidden: boolean;
  /** Once it has been read. */
  text?: string;
}

interface Workbook {
  readonly archive: Archive;
  /** Of several, those that hold anything. */
  readonly sheets: readonly Sheet[];
  /** Cells of text hold their place in this list. */
  readonly strings: readonly string[];
}

/** A file is read again after each answer and each change of its columns. */
const opened = new WeakMap<Uint8Array, Workbook>();

const pathOf = (link: XmlElement): string =>
  `xl/${attributeOf(link, 'Target')}`.toLowerCase().replace(/^xl\/\/?xl\//, 'xl/');

function* holdsValues(archive: Archive, path: string): Steps<boolean> {
  for (const stretch of archive.stretchesOf(path, /</)) {
    if (HAS_VALUE.test(stretch)) return true;
    yield;
  }
  return false;
}

function* open(bytes: Uint8Array): Steps<Workbook> {
  const archive = new Archive();
  yield* archive.open(bytes);
  const contents = yield* archive.textOf('xl/workbook.xml');
  if (contents === '') throw new WorkbookFault('archive');
  const listed = yield* readElements(contents, ['sheet']);
  const links = yield* readElements(yield* archive.textOf('xl/_rels/workbook.xml.rels'), ['Relationship']);
  if (!listed || !links) throw new WorkbookFault('damaged');

  const paths = new Map(links.map((link) => [link.attributes.Id, pathOf(link)]));
  const sheets: Sheet[] = [];
  for (const sheet of listed) {
    const path = paths.get(Object.entries(sheet.attributes).find(([name]) => name.endsWith(':id'))?.[1]);
    const isHidden = /hidden/i.test(attributeOf(sheet, 'state'));
    if (path && (listed.length === 1 || (yield* holdsValues(archive, path))))
      sheets.push({ name: attributeOf(sheet, 'name'), path, isHidden });
  }

  const toStrings = links.find((link) => attributeOf(link, 'Type').endsWith('/sharedStrings'));
  const stringsPath = toStrings ? pathOf(toStrings) : 'xl/sharedstrings.xml';
  const strings: string[] = [];
  for (const stretch of archive.stretchesOf(stringsPath, STRING_START)) {
    stretch.split(STRING_START).forEach((xml, at) => at > 0 && strings.push(stringOf(xml)));
    yield;
  }
  return { archive, sheets, strings };
}

function* readSheet(bytes: Uint8Array, options: ReadOptions): Steps<Reading> {
  const workbook = opened.get(bytes) ?? (yield* open(bytes));
  opened.set(bytes, workbook);
  const sheets = workbook.sheets.filter(({ isHidden }) => !isHidden || options.sheet !== undefined);
  if (sheets.length === 0) return refuse('noPoints');
  const choice = choosePart('xlsx', 'sheet', sheets, options.sheet);
  if ('instead' in choice) return choice.instead;

  const sheet = choice.part;
  sheet.text ??= yield* sheetText(workbook.archive, sheet.path, workbook.strings);
  if (sheet.text.trim() === '') return refuse('noPoints');
  const reading = yield* readDelimited(sheet.text, options);
  return reading.ok ? { ...reading, format: 'xlsx', plain: false } : reading;
}

/** An Excel workbook: the chosen sheet is read as any other table. A hidden sheet is read only when named. */
export function* readXlsx(bytes: Uint8Array, options: ReadOptions): Steps<Reading> {
  try {
    return yield* readSheet(bytes, options);
  } catch (error) {
    if (error instanceof WorkbookFault) return refuse(error.failure);
    throw error;
  }
}
