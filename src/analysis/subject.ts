import { memoize } from '../math/memoize';
import type { Scope } from '../project/edit-objects';
import { designCircleOf, isDesignCircle } from '../project/edit-staking';
import type { LevelList } from '../project/levels';
import { ringsAndShell } from '../project/objects';
import type { Project } from '../project/project';
import { changeOf, type SubjectChange } from './change/subject-change';
import { evaluate } from './evaluate';
import { fittedOnly, type Evaluation, type ObjectResult, type RingResult } from './evaluation';
import { subjectReadings, type Reading } from './limit-readings';
import { placeCircle, type PlacedCircle } from './staking/design-circle';
import { layoutOf, layoutsOf, stakedIn, stakeoutOf, type Stakeout } from './staking/stakeout';
import { wallOf, type Wall } from './tank-wall/wall';

/** What a screen or a file is about: the part of an evaluation that a scope covers. */
export interface Subject extends Evaluation, WhenRead {
  readonly scope: Scope;
  /** Set where it is about one object, or a part of one. */
  readonly object: ObjectResult | null;
  /** Set where it is about one ring or shell. */
  readonly ring: RingResult | null;
  /** It covers whole objects, and not one ring or shell among others. */
  readonly isWhole: boolean;
  /** The rings whose shots are listed and whose points are set out. */
  readonly rings: readonly RingResult[];
  /** Surfaces that are reported and drawn beside those rings. */
  readonly shells: readonly RingResult[];
  /** Set where it is about one tank's shell. */
  readonly wall: Wall | null;
  /** Set where it is about a list of levels. It then has no objects. */
  readonly levelList?: LevelList;
  /** Likewise, where it is about a design circle. */
  readonly designCircle?: PlacedCircle;
}

const [readings, changes, staked] = [memoize(subjectReadings), memoize(changeOf), memoize(stakedIn)];

/** What is worked out when first read. A class, so that the compiler refuses a spread copy, which would lack these. */
class WhenRead {
  private get subject(): Subject {
    return this as WhenRead as Subject;
  }

  /** Every figure that the user gave a limit for. */
  get readings(): readonly Reading[] {
    return readings(this.subject);
  }

  /** Against the first earlier survey. */
  get change(): SubjectChange | null {
    return changes(this.subject);
  }

  /** Set where it has just one layout. */
  get stakeout(): Stakeout | null {
    return layoutOf(this.subject) && this.stakeouts[0];
  }

  /** Of each layout that gives points to set out. */
  get stakeouts(): readonly Stakeout[] {
    return layoutsOf(this.subject).map((layout) => stakeoutOf(this.subject.project, layout));
  }

  /** Of each layout that has ticks or check shots. */
  get staked(): readonly Stakeout[] {
    return staked(this.subject);
  }
}

type Own = Omit<Subject, keyof WhenRead>;

const asSubject = (own: Own): Subject => Object.setPrototypeOf(own, WhenRead.prototype);

const NO_OBJECTS: Omit<Own, 'project'> = {
  scope: null,
  isWhole: true,
  object: null,
  ring: null,
  objects: [],
  rings: [],
  shells: [],
  loose: [],
  schedule: null,
  wall: null,
  pair: null,
  plainFit: null,
  comparisons: [],
};

/** Each object under its own id and under those of its parts. */
const ownersAmong = memoize((objects: readonly ObjectResult[]) => {
  const owners = new Map<number, readonly ObjectResult[]>();
  for (const result of objects) {
    const owner = [result];
    owners.set(result.object.id, owner);
    for (const { id } of ringsAndShell(result.object)) owners.set(id, owner);
  }
  return owners;
});

/** A project of one object is that object, and an object of one ring is that ring. Null where the scope is gone. */
export function narrowed(evaluation: Evaluation, scope: Scope): Subject | null {
  const objects = scope === null ? evaluation.objects : (ownersAmong(evaluation.objects).get(scope) ?? []);
  if (objects.length === 0) return null;
  const object = objects.length === 1 ? objects[0] : null;
  const part =
    object &&
    [...object.rings, object.shell].find((result) => result !== object.main && result?.ring.id === scope);
  const isAll = !part && objects.length === evaluation.project.objects.length;
  const { schedule, loose } = evaluation;
  // A surface that stands for the only object lists the shots that it takes from no ring.
  const listed = new Set(loose.length > 0 ? object?.main?.points : []);
  return asSubject({
    ...evaluation,
    scope,
    objects,
    object,
    loose: isAll ? loose.filter((point) => !listed.has(point)) : [],
    schedule: isAll ? schedule : schedule && { ...schedule, notSurveyed: [] },
    ring: part ?? object?.main ?? null,
    pair: part ? null : (object ?? evaluation).pair,
    wall: part ? wallOf(fittedOnly([part])) : (object?.wall ?? null),
    isWhole: !part,
    rings: part ? [part] : objects.flatMap(({ main, rings }) => main ?? rings),
    shells: part ? [] : objects.flatMap(({ main, shell }) => (shell && shell !== main ? shell : [])),
  });
}

function subjectAnew(project: Project, scope: Scope): Subject | null {
  if (!isDesignCircle(scope)) return narrowed(evaluate(project), scope);
  const designCircle = placeCircle(project, designCircleOf(project, scope));
  return typeof designCircle === 'string' ? null : asSubject({ ...NO_OBJECTS, project, scope, designCircle });
}

const subjectsIn = memoize(() => new Map<Scope, Subject | null>());

/** The screens of one scope get the same subject, and so share what is worked out from it. */
export function subjectOf(project: Project, scope: Scope): Subject | null {
  const subject = subjectsIn(project).get(scope) ?? subjectAnew(project, scope);
  subjectsIn(project).set(scope, subject);
  return subject;
}

export const wholeOf = (project: Project): Subject => subjectOf(project, null) as Subject;

/** The list alone, for its text and its report. No point is fitted for it. */
export const subjectOfList = (project: Project, levelList: LevelList): Subject =>
  asSubject({ ...NO_OBJECTS, project: { ...project, unit: levelList.unit, result: null }, levelList });
