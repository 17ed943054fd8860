import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { EXPORT } from '../../presentation/words/export';
import { Button } from '../../ui/button';
import type { SubjectProps } from '../shared/project-gate';
import { openPage } from '../shared/routes';

export const ReportButton = ({ subject: { project, levelList, scope } }: SubjectProps): ReactElement => (
  <Button
    kind="filled"
    icon={FileText}
    label={EXPORT.pdf}
    onPress={() => openPage(project.id, levelList ? 'levels-report' : 'report', scope)}
  />
);
