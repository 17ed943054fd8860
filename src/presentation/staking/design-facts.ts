import { axisOfCircle, type DesignProblem, type PlacedCircle } from '../../analysis/staking/design-circle';
import type { Project } from '../../project/project';
import type { DesignCircle } from '../../project/staking';
import { plainHeadline, present, type Fact, type FactSection, type Headline, type Statement } from '../facts';
import type { Format } from '../format';
import { positionFacts } from '../ring/circle-facts';

const MISSING = {
  noCenter: ['Give the centre', 'Type its three coordinates.'],
  noRadius: ['Give the radius', 'It is half the diameter.'],
  noBearing: ['Give the bearing', "It is that of the circle's axis, from north."],
  noAxis: ['Load a design axis', 'It gives the centre and the direction at any chainage.'],
  whichAxis: ['Choose the design axis', 'The ring stands on one of those in this project.'],
  noChainage: ['Give the chainage', 'It may lie ahead of what was surveyed.'],
};

export function chainageRange(project: Project, circle: DesignCircle, format: Format): string | undefined {
  const axis = axisOfCircle(project, circle);
  return axis
    ? `The axis runs from ${format.number(axis[0].chainage)} to ${format.length(axis[axis.length - 1].chainage)}.`
    : undefined;
}

export function designProblemStatement(problem: DesignProblem, range = ''): Statement {
  if (problem === 'offAxis') return { tone: 'danger', title: 'This chainage is off the axis', detail: range };
  if (problem !== 'inJump') return { tone: 'info', title: MISSING[problem][0], detail: MISSING[problem][1] };
  return {
    tone: 'danger',
    title: 'The chainages jump here',
    detail: 'The stations on either side are not as far apart as their chainages say. Check the axis.',
  };
}

const axisDoubt = ({ axis, isAxisUnsure }: PlacedCircle, format: Format): Statement | null =>
  axis && isAxisUnsure
    ? {
        tone: 'caution',
        title: 'The axis is unsure at this chainage',
        detail: `Its stations do not show the curve between them, so the centre may be ${format.small(axis.doubt)} off.`,
        advice: 'Load an axis with closer stations.',
      }
    : null;

export function designCircleFacts(
  { setOut: { base }, facing, axis }: PlacedCircle,
  format: Format,
): FactSection {
  return {
    title: 'Design',
    facts: present<Fact>([
      axis && { label: 'Chainage', value: format.length(axis.chainage) },
      ...positionFacts('Centre', base.center, format),
      { label: 'Radius', value: format.length(base.radius), figure: 'radius' },
      { label: 'Diameter', value: format.length(2 * base.radius) },
      ...(facing
        ? [
            { label: 'Faces bearing', value: format.direction(facing.bearingDeg) },
            { label: 'Grade', value: format.percent(facing.gradePercent) },
          ]
        : [{ label: 'Plane', value: 'Level' }]),
    ]),
  };
}

export const designHeadline = (circle: PlacedCircle, format: Format): Headline =>
  plainHeadline(
    { label: 'Design radius', value: format.length(circle.setOut.base.radius), figure: 'radius' },
    present([axisDoubt(circle, format)]),
  );

export const designMethod = ({ axis }: PlacedCircle, format: Format): FactSection => ({
  title: 'Method',
  facts: [
    { label: 'Circle', value: `${axis ? 'Square to the design axis' : 'As designed'}; nothing was fitted` },
    { label: 'Units', value: `${format.unit}; ${format.axisNames.join(', ')}` },
  ],
});
