import type { Scenario } from './revisit-book';
import { RING_REVISITS } from './ring-revisits';
import { SITE_REVISITS } from './site-revisits';
import { STANDING_REVISITS } from './standing-revisits';

export type { Change, Revisit, RevisitShot, Scenario } from './revisit-book';

/**
 * Simulated pairs of surveys of the same objects, with what truly changed between them. Every shot is sound,
 * and both dates stand on faultless control.
 */
export const REVISITS: Scenario[] = [...RING_REVISITS, ...STANDING_REVISITS, ...SITE_REVISITS];
