import { useRef, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { layoutOf, stakeoutOf, type Stakeout } from '../../analysis/staking/stakeout';
import { present } from '../../presentation/facts';
import { headlineOf } from '../../presentation/headline';
import { NO_SECOND_CIRCLE } from '../../presentation/ring/set-out-facts';
import { stakeoutStatements } from '../../presentation/staking/stake-facts';
import { partTitle } from '../../presentation/titles';
import { CONTROLS } from '../../presentation/words/controls';
import { CHECK, STAKE } from '../../presentation/words/staking';
import type { NamedPoint } from '../../project/staking';
import { leaveForm } from '../../state/feedback';
import { useFormat } from '../../state/hooks';
import { textSource, type Source } from '../../state/sources';
import { addChecks } from '../../state/staking-actions';
import { Button } from '../../ui/button';
import { Segments } from '../../ui/choice';
import { Page, type PageHandle } from '../../ui/page';
import { Screen } from '../../ui/screen';
import { UnsettledFields, useUnsettled } from '../../ui/unsettled';
import { useBackPress } from '../../ui/use-back-press';
import { Statements } from '../results/statement-view';
import { DeadEnd } from '../shared/dead-end';
import type { SubjectProps } from '../shared/project-gate';
import { goBack } from '../shared/routes';
import { CheckTab } from './check-tab';
import { Leftovers } from './leftovers';
import { NorthQuestion } from './north-question';
import { PointBar } from './point-bar';
import { PointTab } from './point-tab';
import { StationTab } from './station-tab';

type Tab = (typeof STAKE.tabs.options)[number]['value'];

function OnSite({ subject, stakeout }: SubjectProps & { readonly stakeout: Stakeout }): ReactElement {
  const { project, layout, setup, ticks } = stakeout;
  const { points } = layout.setOut;
  const format = useFormat(project);
  const page = useRef<PageHandle>(null);
  const unsettled = useUnsettled();
  const [tab, setTab] = useState<Tab>('stake');
  // Work goes on from the first point that is not staked.
  const [chosen, setIndex] = useState(() => points.findIndex((_, index) => !ticks.has(index)));
  const [text, setText] = useState('');
  const [shownShot, setShownShot] = useState<NamedPoint | null>(null);
  const point = { stakeout, index: chosen in points ? chosen : 0, onGoTo: setIndex };
  const shared = { subject, stakeout, format };
  const needsNorth = project.axisOrder === 'xy' && tab !== 'stake';
  const doubts = [
    ...headlineOf(subject, format).carried.filter(({ tone }) => tone !== 'good'),
    ...stakeoutStatements(stakeout, format),
  ];

  const open = (next: Tab): void => unsettled.leave(() => setTab(next));
  function show(shot: NamedPoint | null): void {
    setShownShot(shot);
    Keyboard.dismiss();
    page.current?.scrollTo({ y: 0 });
  }
  async function add(source: Source | null, isTyped = false): Promise<void> {
    if (!(await addChecks(stakeout, source))) return;
    if (isTyped) setText('');
    show(null);
  }
  const back = (): void => unsettled.leave(() => void leaveForm(text.trim() !== '', goBack));
  useBackPress(back);

  const footers = {
    station: setup && <Button kind="filled" label={STAKE.start} onPress={() => open('stake')} />,
    stake: <PointBar {...point} />,
    check: (
      <Button
        kind="filled"
        label={CHECK.check}
        disabled={text.trim() === ''}
        onPress={() => void add(textSource(`${text}\n`), true)}
      />
    ),
  };
  const pages = {
    station: (
      <StationTab
        {...shared}
        isHeld={unsettled.labels.length > 0}
        onOpen={(index) => {
          setIndex(index);
          setTab('stake');
        }}
      />
    ),
    stake: (
      <>
        <Statements statements={doubts} subject={subject} />
        <Leftovers {...shared} />
        <PointTab {...point} format={format} />
      </>
    ),
    check: (
      <CheckTab
        {...shared}
        text={text}
        shown={shownShot}
        onType={setText}
        onShow={show}
        onAdd={(source) => void add(source)}
      />
    ),
  };
  return (
    <Screen
      title={STAKE.title}
      subtitle={present([partTitle(subject), project.name]).join(' · ')}
      onBack={back}
      tabs={<Segments {...STAKE.tabs} value={tab} onChange={open} />}
      footer={!needsNorth && footers[tab]}
    >
      <Page key={tab} ref={page}>
        <UnsettledFields value={unsettled.note}>
          {needsNorth ? <NorthQuestion /> : pages[tab]}
        </UnsettledFields>
      </Page>
      {unsettled.question}
    </Screen>
  );
}

/** The crew's screen for a ring, a shell or a design circle. */
export function StakeScreen({ subject }: SubjectProps): ReactElement {
  const layout = layoutOf(subject);
  return layout?.setOut.points.length ? (
    <OnSite subject={subject} stakeout={stakeoutOf(subject.project, layout)} />
  ) : (
    <DeadEnd {...NO_SECOND_CIRCLE} wayOut={{ label: CONTROLS.back, onPress: goBack }} />
  );
}
