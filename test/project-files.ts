import { atOnce } from '../src/math/steps';
import { readProjectFileInSteps, writeProjectFileInSteps } from '../src/storage/project-file';

export const readProjectFile = atOnce(readProjectFileInSteps);
export const writeProjectFile = atOnce(writeProjectFileInSteps);
