import { compute } from '../analysis/compute';
import type { Example } from '../presentation/examples';
import { createProject } from '../project/project';
import { syncText } from './point-text';
import { startProject } from './project-actions';

export const startExample = ({ name, fill }: Example): string =>
  startProject((id, at) => compute(syncText(fill(createProject(id, name, at)), null), at));
