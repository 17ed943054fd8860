import type { Fit } from '../../fitting/fit';
import { hasSection, type Kind } from '../../project/kinds';
import type { Course, Ring } from '../../project/objects';
import { isOnWall } from '../ring-form';

/** A cylinder whose axis rises by less than this lies on its side. */
const UPRIGHT_ABOVE = 0.99;

export const isUprightWall = (fit: Fit): boolean =>
  fit.verdict !== 'notOneCircle' &&
  (isOnWall(fit) || (fit.shape === 'cylinder' && Math.abs(fit.normal.z) > UPRIGHT_ABOVE));

/** The user's courses from the lowest up, and a last one without a top. */
export const givenCourses = (kind: Kind, { courses }: Ring): Course[] | null =>
  courses && hasSection(kind, 'courses')
    ? [...courses, { top: Infinity, tolerance: null }].sort((a, b) => a.top - b.top)
    : null;

/** Null where none apply. */
export const courseBounds = (kind: Kind, ring: Ring, fit: Fit): Course[] | null =>
  ring.courses && isUprightWall(fit) ? givenCourses(kind, ring) : null;

/** A shot on a seam belongs to the course below it. */
export const courseAt = (bounds: readonly Course[], height: number): number =>
  bounds.findIndex(({ top }) => height <= top);
