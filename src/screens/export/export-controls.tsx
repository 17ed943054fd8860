import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import type { Subject } from '../../analysis/subject';
import { present } from '../../presentation/facts';
import { TABLE_FILES } from '../../presentation/table-files';
import { EXPORT, FILES } from '../../presentation/words/export';
import { saveExport } from '../../state/export-actions';
import { shareProjects } from '../../state/library-actions';
import { Button, IconButton } from '../../ui/button';
import { Row } from '../../ui/row';
import type { ProjectProps, SubjectProps } from '../shared/project-gate';
import { openPage } from '../shared/routes';

export const ReportButton = ({ subject: { project, levelList, scope } }: SubjectProps): ReactElement => (
  <Button
    kind="filled"
    icon={FileText}
    label={EXPORT.pdf}
    onPress={() => openPage(project.id, levelList ? 'levels-report' : 'report', scope)}
  />
);

export const ExportButton = ({ subject: { project, scope } }: SubjectProps): ReactElement => (
  <IconButton icon={Share} label={EXPORT.title} onPress={() => openPage(project.id, 'export', scope)} />
);

export const ProjectFileRow = ({ project: { id, name } }: ProjectProps): ReactElement => (
  <Row opens {...EXPORT.projectFile} onPress={() => void shareProjects([id], name)} />
);

const WORDS = { ...FILES, ...TABLE_FILES };

/** As rows of a group. */
export const fileRows = (
  subject: Subject,
  ...kinds: readonly (keyof typeof WORDS | false)[]
): ReactElement[] =>
  present(kinds).map((kind) => (
    <Row
      key={kind}
      opens
      label={WORDS[kind].label}
      detail={WORDS[kind].detail}
      onPress={() => void saveExport(kind, subject)}
    />
  ));
