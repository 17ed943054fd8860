import Copy from 'lucide-react-native/icons/copy';
import Download from 'lucide-react-native/icons/download';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactElement } from 'react';
import { stakeoutOf, type Layout } from '../../analysis/staking/stakeout';
import { pointLines } from '../../formats/delimited/point-lines';
import { present } from '../../presentation/facts';
import { setOutPlot } from '../../presentation/plots/set-out-plot';
import { nameClash, NO_SECOND_CIRCLE, secondCircleFacts } from '../../presentation/ring/set-out-facts';
import { progressOf } from '../../presentation/staking/stake-facts';
import { divisionTable } from '../../presentation/tables/point-tables';
import { SET_OUT } from '../../presentation/words/set-out';
import { STAKE } from '../../presentation/words/staking';
import { saveExport } from '../../state/export-actions';
import { copyText } from '../../state/feedback';
import { useFormat, useSettings } from '../../state/hooks';
import { Banner } from '../../ui/banner';
import { Button, ButtonRow } from '../../ui/button';
import { Group } from '../../ui/group';
import { Row } from '../../ui/row';
import { UnsettledFields, useUnsettled } from '../../ui/unsettled';
import { PlotView } from '../plots/plot-view';
import type { SubjectProps } from '../shared/project-gate';
import { openPage } from '../shared/routes';
import { Leftovers } from '../stake/leftovers';
import { FactGroups } from './fact-group';
import { SetOutFields } from './set-out-fields';
import { Statements } from './statement-view';
import { TableView } from './table-view';

export function SetOutSection({ subject, result }: SubjectProps & { readonly result: Layout }): ReactElement {
  const format = useFormat(subject.project);
  const settings = useSettings();
  const { points, circle } = result.setOut;
  // A field's error is off the screen by the time that the buttons are on it.
  const unsettled = useUnsettled();
  const isHeld = unsettled.labels.length > 0;
  const stakeout = stakeoutOf(subject.project, result);
  const { ticks, checks } = stakeout;
  const copy = (): void =>
    void copyText(
      pointLines(points, format, settings),
      SET_OUT.copied(points.length, format.length(circle.radius)),
    );
  return (
    <>
      <UnsettledFields value={unsettled.note}>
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
          {isHeld && <Banner tone="caution" {...SET_OUT.unsettled(unsettled.labels)} />}
          <ButtonRow>
            <Button disabled={isHeld} icon={Copy} label={SET_OUT.copy} onPress={copy} />
            <Button
              disabled={isHeld}
              icon={Download}
              label={SET_OUT.save}
              onPress={() => void saveExport('txt', subject)}
            />
          </ButtonRow>
          <Leftovers stakeout={stakeout} format={format} />
          {'fit' in result && (
            <Group>
              <Row
                opens
                icon={LocateFixed}
                tone="tint"
                disabled={isHeld}
                label={STAKE.entry}
                detail={
                  ticks.size + checks.length > 0
                    ? STAKE.tally(progressOf(stakeout), checks.length)
                    : STAKE.entryDetail
                }
                onPress={() => openPage(subject.project.id, 'stake', result.ring.id)}
              />
            </Group>
          )}
          <TableView table={divisionTable(result, format)} testID="division-point" />
        </>
      )}
    </>
  );
}
