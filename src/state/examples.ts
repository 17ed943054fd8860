import { compute } from '../survey/compute';
import type { Example } from '../survey/examples';
import { createProject } from '../survey/project';
import { syncText } from './point-text';
import { startProject } from './project-actions';

export const startExample = ({ name, fill }: Example): string =>
  startProject((id, at) => compute(syncText(fill(createProject(id, name, at)), null), at));
