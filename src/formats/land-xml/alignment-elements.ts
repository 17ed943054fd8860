import { arcBetween, misclosureOf, type PlanElement } from '../../analysis/design-axis/plan-elements';
import type { GradePoint } from '../../analysis/design-axis/profile';
import { planDistance, type PlanPoint } from '../../math/vector';
import { parseField } from '../reading/parse-number';
import { attributeOf, childrenOf, type XmlElement } from '../xml/read-elements';

const FULL_TURN = 2 * Math.PI;
const SIDES: Partial<Record<string, number>> = { ccw: 1, cw: -1 };

/** Makes geometry of an alignment's elements. A value that is missing or not a number comes through as NaN. */
export class AlignmentElements {
  private readonly namedPoints: ReadonlyMap<string, XmlElement>;
  private readonly scale: number;
  private readonly tolerance: number;

  constructor(points: readonly XmlElement[], scale: number, tolerance: number) {
    this.namedPoints = new Map(points.map((point) => [attributeOf(point, 'name'), point]));
    this.scale = scale;
    this.tolerance = tolerance;
  }

  lengthOf(element: XmlElement, attribute: string): number {
    return parseField(attributeOf(element, attribute)) * this.scale;
  }

  /** From the coordinates, as programs do not agree on what `dir` means. Null if it contradicts itself. */
  planElement(element: XmlElement): PlanElement | null {
    const [start, end] = [this.pointOf(element, 'Start'), this.pointOf(element, 'End')];
    const side = SIDES[attributeOf(element, 'rot')] ?? NaN;
    const made =
      element.name === 'Spiral'
        ? this.spiral(element, start, end, side)
        : arcBetween(
            start,
            end,
            element.name === 'Curve' ? side * this.turnOf(element, start, end, side) : 0,
          );
    const isOtherLength = made && Math.abs(made.length - this.lengthOf(element, 'length')) > this.tolerance;
    return made && !isOtherLength && misclosureOf(made) <= this.tolerance ? made : null;
  }

  gradePoint(element: XmlElement): GradePoint {
    const [chainage, height = NaN] = this.numbersIn(element.text);
    if (element.name === 'PVI') return { chainage, height };
    if (element.name === 'CircCurve') return { chainage, height, radius: this.lengthOf(element, 'radius') };
    return { chainage, height, length: Math.abs(this.lengthOf(element, 'length')) };
  }

  private numbersIn(text: string): number[] {
    return text
      .trim()
      .split(/\s+/, 2)
      .map((field) => parseField(field) * this.scale);
  }

  private pointOf(element: XmlElement, name: string): PlanPoint {
    const [child] = childrenOf(element, name);
    const text = child && (child.text.trim() || this.namedPoints.get(attributeOf(child, 'pntRef'))?.text);
    const [y, x = NaN] = this.numbersIn(text ?? '');
    return { x, y };
  }

  private turnOf(curve: XmlElement, start: PlanPoint, end: PlanPoint, side: number): number {
    const centre = this.pointOf(curve, 'Center');
    if (Number.isNaN(centre.x))
      return this.lengthOf(curve, 'length') / Math.abs(this.lengthOf(curve, 'radius'));
    if (Math.abs(planDistance(centre, start) - planDistance(centre, end)) > this.tolerance) return NaN;
    const [from, to] = [start, end].map(({ x, y }) => Math.atan2(y - centre.y, x - centre.x));
    return (side * (to - from) + FULL_TURN) % FULL_TURN;
  }

  private spiral(element: XmlElement, start: PlanPoint, end: PlanPoint, side: number): PlanElement | null {
    const length = this.lengthOf(element, 'length');
    // A straight end has the radius INF, or 0.
    const [startCurvature, endCurvature] = ['radiusStart', 'radiusEnd'].map((name) =>
      /^(inf.*|[0.]*)$/i.test(attributeOf(element, name)) ? 0 : side / Math.abs(this.lengthOf(element, name)),
    );
    if (length === 0) return arcBetween(start, end, 0);
    const turn = ((startCurvature + endCurvature) * length) / 2;
    // The chord hardly depends on the radii or the side, but the angle between the tangents does.
    const corner = this.pointOf(element, 'PI');
    const between =
      Math.atan2(end.y - corner.y, end.x - corner.x) - Math.atan2(corner.y - start.y, corner.x - start.x);
    const offAtMiddle = (Math.abs(Math.sin(between - turn)) * length) / 8;
    if (!(length > 0 && Math.abs(turn) < FULL_TURN) || offAtMiddle > this.tolerance) return null;
    return { start, end, length, startCurvature, endCurvature };
  }
}
