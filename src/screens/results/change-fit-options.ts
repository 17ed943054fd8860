import type { FitOptions } from '../../fitting/ring-fit';
import { updateResult } from '../../state/result-actions';

export const changeFitOptions = (change: Partial<FitOptions>, save: 'now' | 'soon' = 'now'): void =>
  updateResult((project) => ({ ...project, fitOptions: { ...project.fitOptions, ...change } }), save);
