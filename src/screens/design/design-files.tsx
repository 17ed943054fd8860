import type { ReactElement } from 'react';
import type { ExportKind } from '../../formats/writing/exports';
import { TRADE_FILES, tradeFilesOf } from '../../presentation/trades/trade-tables';
import { EXPORT, FILES } from '../../presentation/words/export';
import { DESIGN_CIRCLE } from '../../presentation/words/staking';
import { saveExport } from '../../state/export-actions';
import { useFormat } from '../../state/hooks';
import { shareProjects } from '../../state/library-actions';
import { Group } from '../../ui/group';
import { Row } from '../../ui/row';
import type { SubjectProps } from '../shared/project-gate';

export function DesignFiles({ subject }: SubjectProps): ReactElement {
  const { project } = subject;
  const hasChecks = tradeFilesOf(subject, useFormat(project)).includes('checks');
  const file = (kind: ExportKind, words: { label: string; detail: string }): ReactElement => (
    <Row opens {...words} onPress={() => void saveExport(kind, subject)} />
  );
  return (
    <>
      <Group title={EXPORT.setOut}>
        {file('txt', FILES.txt)}
        {file('csv', DESIGN_CIRCLE.csv)}
        {file('gsi', FILES.gsi)}
        {file('sdr', FILES.sdr)}
      </Group>
      <Group title={EXPORT.office}>
        {file('dxf', FILES.dxf)}
        {hasChecks && file('checks', TRADE_FILES.checks)}
        {file('results', FILES.results)}
        <Row opens {...EXPORT.projectFile} onPress={() => void shareProjects([project.id], project.name)} />
      </Group>
    </>
  );
}
