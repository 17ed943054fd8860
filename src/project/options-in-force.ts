import { changeDesign, changeFitOptions, changeSetOut, editRings, withSchedule } from './edit-objects';
import { DEFAULT_FIT_OPTIONS, DEFAULT_SET_OUT, NO_DESIGN } from './objects';
import type { Project } from './project';

/** Clears what belongs to one job and would move the next one's answer. Method, accuracy and division stay. */
export function withoutOptionsInForce(project: Project): Project {
  const { plane, heldRadius, radialOffset, normalOffset } = DEFAULT_FIT_OPTIONS;
  const { offset, radius } = DEFAULT_SET_OUT;
  const unheld = changeFitOptions(project, null, { plane, heldRadius, radialOffset, normalOffset });
  const undesigned = editRings(changeDesign(withSchedule(unheld, null), null, NO_DESIGN), null, () => ({
    plane: null,
    designRadius: null,
    designCenter: null,
    radialTolerance: null,
    courses: null,
  }));
  return changeSetOut(undesigned, null, { offset, radius });
}
