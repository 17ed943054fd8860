import { planDistance, planLength, type PlanPoint } from '../../math/vector';

/** A straight, arc or clothoid. Curvature is positive to the left, and changes evenly from start to end. */
export interface PlanElement {
  readonly start: PlanPoint;
  readonly end: PlanPoint;
  readonly length: number;
  readonly startCurvature: number;
  readonly endCurvature: number;
}

/** The arc that turns left through an angle between two points; with no turn, the straight. */
export function arcBetween(start: PlanPoint, end: PlanPoint, turn: number): PlanElement {
  const chord = planDistance(start, end);
  const length = turn === 0 ? chord : (chord * turn) / (2 * Math.sin(turn / 2));
  const curvature = length === 0 ? 0 : turn / length;
  return { start, end, length, startCurvature: curvature, endCurvature: curvature };
}

/** Three-point Gauss–Legendre on 0 to 1, which over this turn is right to 1e-11 of the length. */
const NODES = [
  [0.5 - Math.sqrt(0.15), 5 / 18],
  [0.5, 8 / 18],
  [0.5 + Math.sqrt(0.15), 5 / 18],
];
const TURN_A_PANEL = 0.02;

/** The point at a distance along the element, were it to start at the origin and along +x. */
function localPoint({ length, startCurvature, endCurvature }: PlanElement, run: number): PlanPoint {
  if (startCurvature === endCurvature) {
    const half = (startCurvature * run) / 2;
    const chord = half === 0 ? run : (run * Math.sin(half)) / half;
    return { x: chord * Math.cos(half), y: chord * Math.sin(half) };
  }
  const rate = (endCurvature - startCurvature) / length;
  const sharpest = Math.max(Math.abs(startCurvature), Math.abs(endCurvature));
  const panels = 2 + Math.ceil((sharpest * run) / TURN_A_PANEL);
  let [x, y] = [0, 0];
  for (let panel = 0; panel < panels; panel++) {
    for (const node of NODES) {
      const at = ((panel + node[0]) * run) / panels;
      const heading = at * (startCurvature + (rate * at) / 2);
      x += node[1] * Math.cos(heading);
      y += node[1] * Math.sin(heading);
    }
  }
  return { x: (x * run) / panels, y: (y * run) / panels };
}

/** By how much the element's length and curvatures fail to take it from its start to its end. */
export const misclosureOf = (element: PlanElement): number =>
  Math.abs(planLength(localPoint(element, element.length)) - planDistance(element.start, element.end));

/** Gives the point at a distance along the element, laid so that it meets both of its ends. */
export function pathOf(element: PlanElement): (run: number) => PlanPoint {
  const { start, end } = element;
  const chord = localPoint(element, element.length);
  const [east, north, square] = [end.x - start.x, end.y - start.y, chord.x ** 2 + chord.y ** 2];
  const [cos, sin] = [
    (east * chord.x + north * chord.y) / square,
    (north * chord.x - east * chord.y) / square,
  ];
  return (run) => {
    const { x, y } = localPoint(element, run);
    return { x: start.x + x * cos - y * sin, y: start.y + x * sin + y * cos };
  };
}
