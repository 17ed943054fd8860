import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Eraser from 'lucide-react-native/icons/eraser';
import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { questionStatement } from '../../presentation/read-questions';
import { refusalStatement } from '../../presentation/reading';
import { POINTS } from '../../presentation/words/points';
import { withoutPoints } from '../../project/edit-points';
import { MAX_POINTS } from '../../project/project';
import { useFormat } from '../../state/hooks';
import { beginImport, type Draft } from '../../state/import-actions';
import { assumptionsOf, fitsTextArea, readingOfText, withText } from '../../state/point-text';
import { updateProject, updateWithUndo } from '../../state/project-actions';
import { clipboardSource, fileSource, textSource, type Source } from '../../state/sources';
import { Banner } from '../../ui/banner';
import { Button, ButtonRow } from '../../ui/button';
import { OWN_FONT_SCALE } from '../../ui/font-scale';
import { Group } from '../../ui/group';
import { Text } from '../../ui/text';
import { TextArea } from '../../ui/text-field';
import { SPACE } from '../../ui/theme';
import type { ProjectProps } from '../shared/project-gate';
import { ImportPreview } from './import-preview';
import { ProjectName } from './project-name';

/** The name, and every way that points come in. */
export function PointSource({
  project,
  onAddRow,
}: ProjectProps & { readonly onAddRow: () => void }): ReactElement {
  const [draft, setDraft] = useState<Draft | null>(null);
  const format = useFormat(project);
  const { text, points, issues } = project.survey;
  const reading = readingOfText(project);
  const bringIn = async (source: Source | null): Promise<void> => setDraft(await beginImport(source));

  function type(typed: string): void {
    if (fitsTextArea(typed)) updateProject((current) => withText(current, typed), 'soon');
    else void bringIn({ ...textSource(typed), replaces: true });
  }

  const checkColumns = (): void => {
    if (reading)
      setDraft({
        source: { ...textSource(text ?? ''), replaces: true },
        options: assumptionsOf(project),
        reading,
      });
  };

  return (
    <>
      <Group padded>
        <ProjectName name={project.name} />
        {text === null ? (
          <Text variant="small" tone="secondary">
            {POINTS.tooManyForText(points.length)}
          </Text>
        ) : (
          <TextArea
            label={POINTS.text}
            placeholder={POINTS.textHint(format)}
            value={text}
            onChange={type}
            style={styles.area}
          />
        )}
        <View style={styles.buttons}>
          <ButtonRow>
            <Button
              icon={ClipboardPaste}
              label={POINTS.paste}
              onPress={() => void clipboardSource().then(bringIn)}
            />
            <Button icon={FileText} label={POINTS.load} onPress={() => void fileSource().then(bringIn)} />
          </ButtonRow>
          <ButtonRow>
            <Button
              kind="plain"
              icon={Plus}
              label={POINTS.addRow}
              disabled={points.length >= MAX_POINTS}
              onPress={onAddRow}
            />
            <Button
              kind="plain"
              icon={Eraser}
              label={POINTS.clear}
              disabled={text === '' && issues.length === 0}
              onPress={() => updateWithUndo(POINTS.cleared, withoutPoints)}
            />
          </ButtonRow>
        </View>
      </Group>
      {reading && !reading.ok && (
        <Banner {...refusalStatement(reading)}>
          {reading.table && <Button label={POINTS.checkColumns} onPress={checkColumns} />}
        </Banner>
      )}
      {reading?.ok && reading.question && (
        <Banner {...questionStatement(reading.question)}>
          <Button label={POINTS.checkColumns} onPress={checkColumns} />
        </Banner>
      )}
      {draft && <ImportPreview project={project} initial={draft} onClose={() => setDraft(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  area: {
    height: 140,
    fontSize: Platform.select({ web: 16 * OWN_FONT_SCALE, default: 14 }),
    // Set close, a line of national grid coordinates fits a 320 px screen.
    ...Platform.select({ web: { whiteSpace: 'pre', letterSpacing: -0.5 } }),
  },
  buttons: { gap: SPACE.xs, marginBottom: -SPACE.m },
});
