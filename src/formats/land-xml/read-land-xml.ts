import { parser as createParser, type Tag } from 'sax';
import { mapInSteps, type Steps } from '../../math/steps';
import { unitNamed, type StatedUnit } from '../reading/file-unit';
import { LineCursor } from '../reading/lines';
import { parseField } from '../reading/parse-number';
import { refuse, type Reading, type ReadOptions } from '../reading/reading';
import { readRecords, type RecordPass } from '../reading/records';

const CHARACTERS_A_STEP = 16_384;
const UP_TO_THREE_FIELDS = /^(\S*)\s*(\S*)\s*(\S*)/;

const localName = (name: string): string => name.slice(name.indexOf(':') + 1);

interface CgPoint {
  readonly line: number;
  readonly label: string;
  readonly code: string;
  content: string;
}

interface Contents {
  readonly points: CgPoint[];
  linearUnit?: string;
}

/** Null if the XML is not well formed. */
function* parse(text: string): Steps<Contents | null> {
  const contents: Contents = { points: [] };
  const parser = createParser(true);
  const lines = new LineCursor(text);
  let open: CgPoint | null = null;
  let isReference = false;

  parser.onerror = (error) => {
    throw error;
  };
  parser.onopentag = (tag) => {
    const { name, attributes } = tag as Tag;
    const element = localName(name);
    if (element === 'Metric' || element === 'Imperial') contents.linearUnit ??= attributes.linearUnit;
    if (element !== 'CgPoint') return;
    while (lines.position < parser.startTagPosition && lines.next() !== null);
    const label = attributes.name ?? attributes.oID ?? '';
    open = {
      line: lines.number,
      label: label.trim(),
      code: attributes.code || attributes.desc || '',
      content: '',
    };
    isReference = attributes.pntRef !== undefined;
  };
  parser.ontext = parser.oncdata = (content) => {
    if (open) open.content += content;
  };
  parser.onclosetag = (name) => {
    if (!open || localName(name) !== 'CgPoint') return;
    // A point that only refers to another is that point again, listed in a group.
    if (!isReference || open.content.trim() !== '') contents.points.push(open);
    open = null;
  };
  try {
    for (let at = 0; at < text.length; at += CHARACTERS_A_STEP) {
      parser.write(text.slice(at, at + CHARACTERS_A_STEP));
      yield;
    }
    parser.close();
    return contents;
  } catch {
    return null;
  }
}

function addPoints(
  points: readonly CgPoint[],
  unit: StatedUnit | undefined,
  pass: RecordPass,
): Steps<unknown> {
  const scale = unit ? pass.fileUnit.adopt(unit) : 1;
  const valueOf = (field: string): number | null => (field === '' ? null : parseField(field) * scale);
  return mapInSteps(points, ({ line, label, code, content }) => {
    const numbers = content.trim();
    const fields = UP_TO_THREE_FIELDS.exec(numbers);
    const text = `${label} ${numbers}`;
    if (fields?.[0].length !== numbers.length) return pass.collector.skip(line, text, 'notNumber');
    pass.add(line, text, {
      label,
      north: valueOf(fields[1]),
      east: valueOf(fields[2]),
      height: valueOf(fields[3]),
      code: code.trim(),
    });
  });
}

/** The `CgPoint` elements of a LandXML file, each "north east height". */
export function* readLandXml(text: string, options: ReadOptions, total?: number): Steps<Reading> {
  const contents = yield* parse(text);
  if (!contents) return refuse('brokenXml');
  if (contents.points.length === 0) return refuse('landXmlNoPoints');
  // The schema has USSurveyFoot beside it, so its plain foot is the international one.
  const { points, linearUnit } = contents;
  const unit = linearUnit === 'foot' ? 'ft' : linearUnit === undefined ? undefined : unitNamed(linearUnit);
  if (unit === null) return refuse('landXmlUnit');
  return (yield* readRecords(options, total, (pass) => addPoints(points, unit, pass))).finish('landXml');
}
