import { addCylinder } from '../../state/result-actions';
import { openPage } from './routes';

export function openCylinder(): void {
  void addCylinder().then((project) => project && openPage(project.id, 'cylinder'));
}
