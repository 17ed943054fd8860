import type { Project } from '../project/project';
import { exceedsBytes, MAX_RECORD_BYTES } from '../storage/byte-limit';
import { projectJson } from '../storage/project-json';

/**
 * How much of its record a project may fill with each addition. An earlier survey leaves room for what the user does
 * next: staking, or converting to feet, which lengthens every number. Stakes leave only what the record itself adds.
 */
const SHARES = { survey: 0.8, stakes: 0.999 };

/** Of a project with the addition made. */
export const hasRoomFor = (addition: keyof typeof SHARES, project: Project): boolean =>
  !exceedsBytes(projectJson(project), SHARES[addition] * MAX_RECORD_BYTES);
