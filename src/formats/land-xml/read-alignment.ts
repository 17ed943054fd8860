import type { PlanElement } from '../../analysis/design-axis/plan-elements';
import { profileThrough, type ProfilePiece } from '../../analysis/design-axis/profile';
import { stationsAlong } from '../../analysis/design-axis/stations';
import type { Steps } from '../../math/steps';
import { planDistance } from '../../math/vector';
import { FileUnit, type StatedUnit } from '../reading/file-unit';
import { choosePart, withoutPoints } from '../reading/parts';
import { clip } from '../reading/point-collector';
import { refuse, type ReadFailure, type Reading, type ReadOptions, type Refusal } from '../reading/reading';
import { attributeOf, childrenOf, type XmlElement } from '../xml/read-elements';
import { AlignmentElements } from './alignment-elements';

/** What values rounded to the millimetre can leave between an element and its own end, or the next one. */
const TOLERANCE_IN_METRES = 0.005;

const refuseAt = (failure: ReadFailure, element: XmlElement): Refusal =>
  refuse(failure, {
    at: { line: element.line, text: clip(`${element.name} ${attributeOf(element, 'spiType')}`.trim()) },
  });

const geometryIn = (parent: XmlElement): XmlElement[] =>
  parent.children.filter(({ name }) => name !== 'Feature');

const isKnownInPlan = (element: XmlElement): boolean =>
  /^(Line|Curve|Spiral)$/.test(element.name) && /^(clothoid)?$/i.test(attributeOf(element, 'spiType'));

function planOf(
  alignment: XmlElement,
  start: number,
  reader: AlignmentElements,
  tolerance: number,
): PlanElement[] | Refusal {
  const [equation] = childrenOf(alignment, 'StaEquation');
  if (equation) return refuseAt('stationEquation', equation);
  const plan: PlanElement[] = [];
  let chainage = start;
  for (const element of childrenOf(alignment, 'CoordGeom').flatMap(geometryIn)) {
    if (!isKnownInPlan(element)) return refuseAt('alignmentElement', element);
    const made = reader.planElement(element);
    if (!made || planDistance(plan[plan.length - 1]?.end ?? made.start, made.start) > tolerance) {
      return refuseAt('alignmentBroken', element);
    }
    // Some programs count an element's own chainage from the start of the line.
    const own = reader.lengthOf(element, 'staStart');
    if ([own, own + start].every((stated) => Math.abs(stated - chainage) > 10 * tolerance)) {
      return refuseAt('stationEquation', element);
    }
    chainage += made.length;
    if (made.length > 0) plan.push(made);
  }
  return plan;
}

function profileOf(
  profile: XmlElement,
  reader: AlignmentElements,
  tolerance: number,
): ProfilePiece[] | Refusal {
  const elements = geometryIn(profile).filter(
    ({ text }, at, all) => text.trim() !== all[at - 1]?.text.trim(),
  );
  const unknown = elements.find(({ name }) => !/^(PVI|ParaCurve|CircCurve)$/.test(name));
  if (unknown) return refuseAt('alignmentElement', unknown);
  if (elements.length < 2) return refuse('alignmentNoProfile');
  const points = elements.map((element) => reader.gradePoint(element));
  const unread = points.findIndex((point) => Object.values(point).some(Number.isNaN));
  const pieces = unread >= 0 ? unread : profileThrough(points, tolerance);
  return typeof pieces === 'number' ? refuseAt('alignmentBroken', elements[pieces]) : pieces;
}

/** One of a file's alignments, with one of its profiles, as the stations of a design axis. */
export function* readAlignment(
  alignments: readonly XmlElement[],
  points: readonly XmlElement[],
  unit: StatedUnit | undefined,
  options: ReadOptions,
): Steps<Reading> {
  const named = (element: XmlElement) => ({ name: attributeOf(element, 'name'), element });
  const alignment = choosePart('landXml', 'alignment', alignments.map(named), options.alignment);
  if ('instead' in alignment) return alignment.instead;
  const { element } = alignment.part;

  const fileUnit = new FileUnit(options.assumedUnit);
  const scale = unit ? fileUnit.adopt(unit) : 1;
  const metre = fileUnit.factor('m');
  const tolerance = TOLERANCE_IN_METRES * metre;
  const reader = new AlignmentElements(points, scale, tolerance);
  const start = attributeOf(element, 'staStart') === '' ? 0 : reader.lengthOf(element, 'staStart');
  const plan = Number.isNaN(start)
    ? refuseAt('alignmentBroken', element)
    : planOf(element, start, reader, tolerance);
  if (!Array.isArray(plan)) return plan;

  const profiles = childrenOf(element, 'Profile').flatMap((profile) => childrenOf(profile, 'ProfAlign'));
  if (profiles.length === 0) return refuse('alignmentNoProfile');
  const chosen = choosePart('landXml', 'profile', profiles.map(named), options.profile);
  if ('instead' in chosen) return chosen.instead;
  const profile = profileOf(chosen.part.element, reader, tolerance);
  if (!Array.isArray(profile)) return profile;

  const stations = yield* stationsAlong(start, plan, profile, metre);
  if (!stations) return refuse('axisTooLong');
  if (stations.length === 0) return refuse(plan.length > 0 ? 'alignmentNoProfile' : 'axisTooShort');
  return withoutPoints('landXml', { stations, axisOrder: 'northFirst', unit: fileUnit.unit });
}
