import { changeSetOut, flip, type Scope } from './edit-objects';
import { DEFAULT_SET_OUT, type SetOutOptions, type SurveyObject } from './objects';
import type { Project } from './project';
import { NO_POSITION, type DesignCircle, type NamedPoint, type Staking } from './staking';

/** Branded, so that an id which fails the test is not taken for null. */
type DesignId = number & { readonly isDesign: true };

export const isDesignCircle = (id: Scope): id is DesignId => id !== null && id < 0;

export const changeStaking = (project: Project, change: Partial<Staking>): Project => ({
  ...project,
  staking: { ...project.staking, ...change },
});

/** Coordinates that stay when the points are replaced. */
export const holdsPlacesBesidePoints = ({ staking, earlierSurveys }: Project): boolean =>
  earlierSurveys.length + staking.stakes.length > 0 ||
  (staking.station ?? staking.backsight) !== null ||
  staking.designCircles.some(({ center, radius }) => (center.x ?? center.y ?? radius) !== null);

/** One object for each different design axis. */
export const axisHolders = ({ objects }: Project): SurveyObject[] => [
  ...new Map(objects.filter(({ design }) => design.axis).map((each) => [each.design.axis, each])).values(),
];

export const nextDesignId = ({ staking }: Project): number =>
  Math.min(0, ...staking.designCircles.map(({ id }) => id)) - 1;

/** One that is not stored yet starts empty or, with a design axis, as the ring before it. */
export function designCircleOf(project: Project, id: number): DesignCircle {
  const { designCircles } = project.staking;
  const holders = axisHolders(project);
  const last = designCircles.filter(({ placing }) => placing === 'onAxis').pop();
  return (
    designCircles.find((circle) => circle.id === id) ?? {
      placing: holders.length > 0 ? 'onAxis' : 'level',
      radius: holders.length === 1 ? holders[0].design.radius : null,
      center: NO_POSITION,
      bearingDeg: null,
      gradePercent: 0,
      axisOf: null,
      flipped: false,
      setOut: DEFAULT_SET_OUT,
      ...last,
      id,
      name: '',
      chainage: null,
    }
  );
}

export function changeDesignCircle(project: Project, id: number, change: Partial<DesignCircle>): Project {
  const others = project.staking.designCircles.filter((circle) => circle.id !== id);
  const circle = { ...designCircleOf(project, id), ...change };
  return changeStaking(project, { designCircles: [...others, circle].sort((a, b) => b.id - a.id) });
}

export const withoutDesignCircle = (project: Project, id: number): Project =>
  changeStaking(project, {
    designCircles: project.staking.designCircles.filter((circle) => circle.id !== id),
    stakes: project.staking.stakes.filter(({ of }) => of !== id),
  });

/** Of a ring, a shell or a design circle. */
export const changeLayout = (project: Project, id: Scope, change: Partial<SetOutOptions>): Project =>
  isDesignCircle(id)
    ? changeDesignCircle(project, id, { setOut: { ...designCircleOf(project, id).setOut, ...change } })
    : changeSetOut(project, id, change);

export const flipLayout = (project: Project, id: number): Project =>
  isDesignCircle(id)
    ? changeDesignCircle(project, id, { flipped: !designCircleOf(project, id).flipped })
    : flip(project, id);

/** Drops these ticks and check shots. */
export function withoutStakes(project: Project, points: readonly NamedPoint[]): Project {
  const gone = new Set(points);
  const stays = (point: NamedPoint): boolean => !gone.has(point);
  return changeStaking(project, {
    stakes: project.staking.stakes
      .map((each) => ({ ...each, ticks: each.ticks.filter(stays), checks: each.checks.filter(stays) }))
      .filter(({ ticks, checks }) => ticks.length + checks.length > 0),
  });
}
