import { mapInSteps, type Steps } from '../../math/steps';
import { unitNamed, type StatedUnit } from '../reading/file-unit';
import { unlessInDegrees } from '../reading/looks-like-degrees';
import { parseField } from '../reading/parse-number';
import { refuse, type Reading, type ReadOptions } from '../reading/reading';
import { readRecords, type RecordPass } from '../reading/records';
import { withEmptied } from '../xml/parse-xml';
import { attributeOf, readElements, type XmlElement } from '../xml/read-elements';
import { readAlignment } from './read-alignment';

const UP_TO_THREE_FIELDS = /^(\S*)\s*(\S*)\s*(\S*)/;
const UNIT_SYSTEMS = ['Metric', 'Imperial'];

const labelOf = (point: XmlElement): string => attributeOf(point, 'name') || attributeOf(point, 'oID');

function addPoints(
  points: readonly XmlElement[],
  unit: StatedUnit | undefined,
  pass: RecordPass,
): Steps<unknown> {
  const scale = unit ? pass.fileUnit.adopt(unit) : 1;
  const valueOf = (field: string): number | null => (field === '' ? null : parseField(field) * scale);
  return mapInSteps(points, (point) => {
    const label = labelOf(point);
    const numbers = point.text.trim();
    const fields = UP_TO_THREE_FIELDS.exec(numbers);
    const text = label + ' ' + numbers;
    if (fields?.[0].length !== numbers.length) return pass.collector.skip(point.line, text, 'notNumber');
    pass.add(point.line, text, {
      label,
      north: valueOf(fields[1]),
      east: valueOf(fields[2]),
      height: valueOf(fields[3]),
      code: attributeOf(point, 'code') || attributeOf(point, 'desc'),
    });
  });
}

/** Some programs give a shot's coordinates only as the target of its observation. Others repeat them there. */
function pointsAmong(elements: readonly XmlElement[]): XmlElement[] {
  const isReference = ({ attributes }: XmlElement): boolean => attributes.pntRef !== undefined;
  const numbersOf = ({ text }: XmlElement): string => text.trim();
  // A point that only refers to another is that point again, listed in a group.
  const listed = elements.filter(
    (each) => each.name === 'CgPoint' && (!isReference(each) || numbersOf(each)),
  );
  const targets = elements.filter(
    (each) => each.name === 'TargetPoint' && !isReference(each) && numbersOf(each),
  );
  if (targets.length === 0) return listed;
  const known = new Set([...listed.map(labelOf), ...listed.map(numbersOf)].filter(Boolean));
  return [...listed, ...targets.filter((each) => !known.has(labelOf(each)) && !known.has(numbersOf(each)))];
}

/** The points of a LandXML file, each "north east height"; for a design axis, an alignment. */
export function* readLandXml(text: string, options: ReadOptions): Steps<Reading> {
  const wanted = [
    'CgPoint',
    'TargetPoint',
    ...UNIT_SYSTEMS,
    ...(options.purpose === 'axis' ? ['Alignment'] : []),
  ];
  const elements = yield* readElements(yield* withEmptied('Surfaces', text), wanted);
  if (!elements) return refuse('brokenXml');
  const points = pointsAmong(elements);
  const alignments = elements.filter(({ name }) => name === 'Alignment');
  if (points.length + alignments.length === 0) return refuse('landXmlNoPoints');

  // The schema has USSurveyFoot beside it, so its plain foot is the international one.
  const linearUnit = elements.find(({ name }) => UNIT_SYSTEMS.includes(name))?.attributes.linearUnit;
  const unit = linearUnit === 'foot' ? 'ft' : linearUnit === undefined ? undefined : unitNamed(linearUnit);
  if (unit === null) return refuse('landXmlUnit');
  if (alignments.length > 0) return yield* readAlignment(alignments, points, unit, options);
  const reading = (yield* readRecords(options, (pass) => addPoints(points, unit, pass))).finish('landXml');
  return unlessInDegrees(reading);
}
