import { newId } from '../platform/device';
import { copyOf, type Project } from '../project/project';
import { store } from './store';

export const isNameTaken = (wanted: string): boolean =>
  !!store.summaries?.some(({ name }) => name === wanted);

/** "Tank (copy)", then "Tank (copy 2)", whether it is made from the first or from a copy. */
export function copyWithFreeName(project: Project, remark: string): Project {
  const name = project.name.replace(new RegExp(` \\(${remark}( \\d+)?\\)$`), '');
  const id = newId();
  for (let count = 1; ; count++) {
    const copy = copyOf({ ...project, name }, id, count === 1 ? remark : `${remark} ${count}`);
    if (!isNameTaken(copy.name)) return copy;
  }
}
