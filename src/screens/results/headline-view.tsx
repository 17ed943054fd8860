import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Subject } from '../../analysis/subject';
import type { Headline, Remedy } from '../../presentation/facts';
import { RESULTS } from '../../presentation/words/results';
import { setIncluded } from '../../project/edit-points';
import { updateResult } from '../../state/result-actions';
import { BANNER_TONES } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { SPACE } from '../../ui/theme';
import { Adjusters } from '../options/adjusters';
import { Answer } from './answer';
import { Statements } from './statement-view';

interface ResultProps {
  readonly subject: Subject;
  readonly headline: Headline;
}

export interface DetailProps extends ResultProps {
  readonly onOpenPoint: (id: number) => void;
  /** Opens the result of an object or a ring. */
  readonly onOpenPart: (id: number) => void;
}

/** The answer, whether to trust it, and the row of what changes it. */
export function HeadlineView({ subject, headline }: ResultProps): ReactElement {
  const { leading, answer, isDoubtful, following } = headline;
  const [excluded, setExcluded] = useState<readonly number[]>([]);
  const onRemedy = (remedy: Remedy): void =>
    setExcluded(remedy.act === 'exclude' ? remedy.pointIds : excluded);
  const canUndo =
    excluded.length > 0 &&
    subject.project.survey.points.some(({ id, included }) => !included && id === excluded[0]);
  function undo(): void {
    setExcluded([]);
    updateResult((project) => setIncluded(project, excluded, true));
  }
  return (
    <>
      <Statements statements={leading} subject={subject} onRemedy={onRemedy} />
      <Answer fact={answer} doubtful={isDoubtful}>
        <Statements statements={following} subject={subject} onRemedy={onRemedy} />
        {canUndo && <Button label={RESULTS.undoExclusion(excluded.length)} onPress={undo} />}
      </Answer>
      <Adjusters subject={subject} />
    </>
  );
}

/** The verdict again, where figures are read or taken away without it. Only a doubt is told in full. */
export function CarriedVerdict({ subject, headline }: ResultProps): ReactElement[] {
  return headline.carried.map((statement) =>
    statement.tone === 'good' ? (
      <View key={statement.title} style={styles.good}>
        <Icon shape={BANNER_TONES.good.shape} tone="good" size={20} />
        <Text variant="label" tone="good" style={styles.words}>
          {statement.brief ?? statement.title}
        </Text>
      </View>
    ) : (
      <Statements key={statement.title} statements={[statement]} subject={subject} />
    ),
  );
}

const styles = StyleSheet.create({
  good: { flexDirection: 'row', gap: SPACE.xs, paddingHorizontal: SPACE.l, marginBottom: -SPACE.m },
  words: { flex: 1 },
});
