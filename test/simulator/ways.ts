import type { Way } from './job';
import { MISHAP_WAYS } from './mishap-ways';
import { PRACTICE_WAYS } from './practice-ways';
import { ROUND_RING_WAYS, SQUASHED_RING_WAYS } from './ring-ways';
import { SOLID_WAYS } from './solid-ways';
import { SWEEP_WAYS } from './sweep-ways';
import { OVAL_WALL_WAYS, ROUND_WALL_WAYS } from './wall-ways';

export type { Job, SimulatedShot, Truth, Way } from './job';
export type { Vec } from './vec';

/** Simulated ways of shooting one object. They share no code with the fit, so that they can examine it. */
export const WAYS: Way[] = [
  ...ROUND_RING_WAYS,
  ...SWEEP_WAYS,
  ...ROUND_WALL_WAYS,
  ...OVAL_WALL_WAYS,
  ...SQUASHED_RING_WAYS,
  ...SOLID_WAYS,
  ...PRACTICE_WAYS,
  ...MISHAP_WAYS,
];
