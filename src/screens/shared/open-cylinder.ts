import { withProgress } from '../../state/feedback';
import { updateProject } from '../../state/project-actions';
import { cylinderOf } from '../../survey/evaluate';
import { DEFAULT_SET_OUT, type Project } from '../../survey/project';
import { openPage } from './routes';

export function openCylinder(project: Project): void {
  void withProgress('Fitting a cylinder', () => {
    cylinderOf(project);
    if (!project.cylinderSetOut)
      updateProject((current) => ({ ...current, cylinderSetOut: DEFAULT_SET_OUT }));
    openPage(project.id, 'cylinder');
  });
}
