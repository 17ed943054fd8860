import type { LineIssue } from './line-issues';
import type { Ring, SurveyObject } from './objects';
import type { Project, Schedule, ScheduledPile, Survey, SurveyPoint } from './project';
import type { Staking, TypedPosition } from './staking';

export type Convert = (length: number) => number;

export function converted<Item extends object>(
  item: Item,
  keys: readonly (keyof Item)[],
  convert: Convert,
): Item {
  const result = { ...item };
  for (const key of keys) {
    const value = item[key];
    if (typeof value === 'number') result[key] = convert(value) as Item[keyof Item];
  }
  return result;
}

export function mapStaking(
  { designCircles, station, backsight, stakes }: Staking,
  move: <Point extends TypedPosition>(point: Point) => Point,
  convert: Convert,
): Staking {
  return {
    designCircles: designCircles.map((circle) => ({
      ...converted(circle, ['radius', 'chainage'], convert),
      center: move(circle.center),
      setOut: converted(circle.setOut, ['offset', 'radius'], convert),
    })),
    station: station && move(station),
    backsight: backsight && move(backsight),
    stakes: stakes.map(({ of, center, radius, ticks, checks }) => ({
      of,
      center: move(center),
      radius: convert(radius),
      ticks: ticks.map(move),
      checks: checks.map(move),
    })),
  };
}

interface Mapping {
  readonly issue?: (issue: LineIssue) => LineIssue;
  readonly point?: (point: SurveyPoint) => SurveyPoint;
  readonly ring?: (ring: Ring) => Partial<Ring>;
  readonly object: (object: SurveyObject) => Partial<SurveyObject>;
  readonly piles?: (schedule: Schedule) => readonly ScheduledPile[];
}

/** Reaches everything in the project that holds a length or a position. */
export function mapProject(project: Project, mapping: Mapping): Project {
  const { survey, grouping, schedule } = project;
  const points = (all: Survey['points']): Survey['points'] => (mapping.point ? all.map(mapping.point) : all);
  const ring = <Mapped extends Ring>(each: Mapped): Mapped => ({ ...each, ...mapping.ring?.(each) });
  const object = (each: SurveyObject): SurveyObject => ({
    ...each,
    ...mapping.object(each),
    rings: each.rings.map(ring),
    shell: each.shell && ring(each.shell),
  });
  return {
    ...project,
    survey: {
      ...survey,
      points: points(survey.points),
      issues: mapping.issue ? survey.issues.map(mapping.issue) : survey.issues,
    },
    earlierSurveys: project.earlierSurveys.map((each) => ({
      ...each,
      points: points(each.points),
      objects: each.objects.map(object),
    })),
    objects: project.objects.map(object),
    grouping: {
      ...grouping,
      formerRings: grouping.formerRings.map((former) => ({ ...former, part: ring(former.part) })),
      formerObjects: grouping.formerObjects.map((former) => ({ ...former, part: object(former.part) })),
    },
    schedule: schedule && { ...schedule, piles: mapping.piles?.(schedule) ?? schedule.piles },
  };
}
