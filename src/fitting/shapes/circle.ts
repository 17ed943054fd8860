import { UP } from '../../math/vector';
import { RADIUS, SHIFT_U, SHIFT_V, type Model } from '../model';
import { threePointCircle, threePointCircleAlong } from '../three-points';
import { CYLINDER } from './cylinder';

const unknowns = [SHIFT_U, SHIFT_V, RADIUS];
const startsInPlan: Model['starts'] = (cloud, kept, least) => threePointCircleAlong(cloud, UP, kept, least);

/** A circle is the cross-section of a cylinder whose axis its plane gives. A plumb wall is seen in plan. */
export const RING: Model = { ...CYLINDER, shape: 'circle', unknowns, starts: threePointCircle };
export const VERTICAL_RING: Model = { ...RING, plane: 'vertical' };
export const WALL: Model = { ...RING, plane: 'level', starts: startsInPlan };
