import Copy from 'lucide-react-native/icons/copy';
import Download from 'lucide-react-native/icons/download';
import { useCallback, useState, type ReactElement } from 'react';
import type { FittedRing } from '../../analysis/evaluation';
import { pointLines } from '../../formats/delimited/point-lines';
import { present } from '../../presentation/facts';
import { setOutPlot } from '../../presentation/plots/set-out-plot';
import { nameClash, NO_SECOND_CIRCLE, secondCircleFacts } from '../../presentation/ring/set-out-facts';
import { divisionTable } from '../../presentation/tables/point-tables';
import { SET_OUT } from '../../presentation/words/set-out';
import { saveExport } from '../../state/export-actions';
import { copyText } from '../../state/feedback';
import { useFormat, useSettings } from '../../state/hooks';
import { Banner } from '../../ui/banner';
import { Button, ButtonRow } from '../../ui/button';
import { UnsettledFields } from '../../ui/number-field';
import { PlotView } from '../plots/plot-view';
import type { SubjectProps } from '../shared/project-gate';
import { FactGroups } from './fact-group';
import { SetOutFields } from './set-out-fields';
import { Statements } from './statement-view';
import { TableView } from './table-view';

export function SetOutSection({
  subject,
  result,
}: SubjectProps & { readonly result: FittedRing }): ReactElement {
  const format = useFormat(subject.project);
  const settings = useSettings();
  const { points, circle } = result.setOut;
  // A field's error is off the screen by the time that the buttons are on it.
  const [unsettled, setUnsettled] = useState<readonly string[]>([]);
  const noteUnsettled = useCallback((label: string) => {
    setUnsettled((labels) => [...labels, label]);
    return () => setUnsettled((labels) => labels.filter((each) => each !== label));
  }, []);
  const isHeld = unsettled.length > 0;
  const copy = (): void =>
    void copyText(
      pointLines(points, format, settings),
      SET_OUT.copied(points.length, format.length(circle.radius)),
    );
  return (
    <>
      <UnsettledFields value={noteUnsettled}>
        <SetOutFields result={result} format={format} />
      </UnsettledFields>
      {points.length === 0 ? (
        <Banner {...NO_SECOND_CIRCLE} />
      ) : (
        <>
          <PlotView plot={setOutPlot(result, format)} />
          <FactGroups sections={[secondCircleFacts(result, format)]} />
          <Statements
            statements={present([nameClash(result, subject.project.survey.points)])}
            subject={subject}
          />
          {isHeld && <Banner tone="caution" {...SET_OUT.unsettled(unsettled)} />}
          <ButtonRow>
            <Button disabled={isHeld} icon={Copy} label={SET_OUT.copy} onPress={copy} />
            <Button
              disabled={isHeld}
              icon={Download}
              label={SET_OUT.save}
              onPress={() => void saveExport('txt', subject)}
            />
          </ButtonRow>
          <TableView table={divisionTable(result, format)} testID="division-point" />
        </>
      )}
    </>
  );
}
