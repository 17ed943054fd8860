import Copy from 'lucide-react-native/icons/copy';
import Eraser from 'lucide-react-native/icons/eraser';
import { useState, type ReactElement } from 'react';
import { subjectOfList } from '../../analysis/subject';
import { sentenceOf, withoutAnswer } from '../../presentation/facts';
import { levelListResult } from '../../presentation/trades/level-list';
import { EXPORT } from '../../presentation/words/export';
import { LEVELS } from '../../presentation/words/levels';
import { POINTS } from '../../presentation/words/points';
import { RESULTS } from '../../presentation/words/results';
import { copyResults } from '../../state/export-actions';
import { useFormat } from '../../state/hooks';
import { clearLevels, levelListOf } from '../../state/level-actions';
import { Button, ButtonRow } from '../../ui/button';
import { Segments } from '../../ui/choice';
import { Group, Note } from '../../ui/group';
import { Page } from '../../ui/page';
import { Screen } from '../../ui/screen';
import { fileRows, ReportButton } from '../export/export-controls';
import { Answer } from '../results/answer';
import { Statements } from '../results/statement-view';
import { TradeFigureView } from '../results/trade-figures';
import type { ProjectProps } from '../shared/project-gate';
import { goBack } from '../shared/routes';
import { LevelFields } from './level-fields';

/** Settlement from a list of stations and elevations. */
export function LevelsScreen({ project }: ProjectProps): ReactElement {
  const [showsResult, setShowsResult] = useState(false);
  const list = levelListOf(project);
  const subject = subjectOfList(project, list);
  const format = useFormat(subject.project);
  const { headline, figure } = levelListResult(list, format);
  const footer = showsResult ? (
    figure && (
      <ButtonRow>
        <Button icon={Copy} label={RESULTS.copy} onPress={() => void copyResults(subject)} />
        <ReportButton subject={subject} />
      </ButtonRow>
    )
  ) : (
    <>
      {!figure && <Note>{sentenceOf(headline.following[0])}</Note>}
      <Button kind="filled" label={POINTS.compute} disabled={!figure} onPress={() => setShowsResult(true)} />
    </>
  );
  return (
    <Screen
      title={LEVELS.title}
      subtitle={project.name}
      onBack={goBack}
      tabs={<Segments {...LEVELS.tabs} value={showsResult} onChange={setShowsResult} />}
      footer={footer}
    >
      {showsResult ? (
        <Page key="result">
          <Answer fact={headline.answer}>
            <Statements statements={headline.following} subject={subject} />
          </Answer>
          {figure && (
            <TradeFigureView figure={{ ...figure, section: withoutAnswer(figure.section, headline) }} />
          )}
          {figure && <Group title={EXPORT.office}>{fileRows(subject, 'settlement', 'results')}</Group>}
        </Page>
      ) : (
        <Page key="fields">
          <LevelFields list={list} format={format} />
          {project.levelList && (
            <Button kind="plain" icon={Eraser} label={POINTS.clear} onPress={clearLevels} />
          )}
        </Page>
      )}
    </Screen>
  );
}
