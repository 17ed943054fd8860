import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Fact } from '../../presentation/facts';
import { unbroken } from '../../presentation/format';
import { stakeOutPlot } from '../../presentation/plots/set-out-plot';
import { moveOf } from '../../presentation/staking/check-facts';
import { pointFigures, progressOf } from '../../presentation/staking/stake-facts';
import { STAKE } from '../../presentation/words/staking';
import { deleteStakes } from '../../state/staking-actions';
import { Button } from '../../ui/button';
import { Group, Hairline } from '../../ui/group';
import { Icon } from '../../ui/icon';
import { LargeText } from '../../ui/large-text';
import { Text } from '../../ui/text';
import { SPACE } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { PlotView } from '../plots/plot-view';
import { FactGroups } from '../results/fact-group';
import { Chooser } from '../shared/chooser';
import type { StakeProps } from './leftovers';

const NAME_SIZE = 40;
const FIGURE_SIZE = 52;

export interface PointProps extends StakeProps {
  readonly index: number;
  readonly onGoTo: (index: number) => void;
}

function Figure({ fact, among }: { readonly fact: Fact; readonly among?: readonly Fact[] }): ReactElement {
  const isAxis = fact.label.length === 1;
  return (
    <View accessible testID={`fact-${fact.label}`} style={isAxis ? styles.axis : !among && styles.grows}>
      <Text variant={isAxis ? 'title' : 'label'} tone="secondary">
        {fact.label}
      </Text>
      {among ? (
        <LargeText size={FIGURE_SIZE} among={among.map(({ value }) => value)}>
          {fact.value}
        </LargeText>
      ) : (
        <Text variant="title">{fact.value}</Text>
      )}
    </View>
  );
}

/** One point at a time. */
export function PointTab({ stakeout, format, index, onGoTo }: PointProps): ReactElement {
  const { layout, ticks, checks } = stakeout;
  const { points } = layout.setOut;
  const { label } = points[index];
  const [isChoosing, setChoosing] = useState(false);
  const { large, beside, rest } = pointFigures(stakeout, index, format);
  const check = checks.filter(({ nearest }) => nearest === points[index]).pop();
  const tally = STAKE.tally(progressOf(stakeout), 0);
  return (
    <>
      <Group padded>
        <Touchable
          testID="point-name"
          aria-label={STAKE.goTo(label, tally)}
          aria-live="polite"
          style={styles.head}
          onPress={() => setChoosing(true)}
        >
          <LargeText size={NAME_SIZE} among={[`${label}  `]} tone="setOut">
            {label}
          </LargeText>
          <Icon shape={ChevronDown} tone="setOut" size={24} />
          <Text
            variant="label"
            tone={ticks.size === points.length ? 'good' : 'secondary'}
            style={styles.tally}
          >
            {tally}
          </Text>
        </Touchable>
        {large.map((fact) => (
          <Figure key={fact.label} fact={fact} among={large} />
        ))}
        {beside.length > 0 && (
          <View style={styles.beside}>
            {beside.map((fact) => (
              <Figure key={fact.label} fact={fact} />
            ))}
          </View>
        )}
        {check && <Hairline />}
        {check && (
          <Figure
            fact={{
              label: STAKE.lastCheck(check.shot.label),
              value: unbroken(moveOf(stakeout, check, format).sentence),
            }}
          />
        )}
      </Group>
      <PlotView plot={{ ...stakeOutPlot(stakeout, index, format), title: '' }} onPick={onGoTo} />
      <FactGroups sections={[{ title: STAKE.coordinates, facts: rest }]} />
      {ticks.size > 0 && (
        <Button
          kind="plain"
          label={STAKE.clearTicks}
          onPress={() => deleteStakes(STAKE.clearedTicks, [...ticks.values()].flat())}
        />
      )}
      {isChoosing && (
        <Chooser
          title={STAKE.choosePoint}
          choices={points.map((point, key) => ({
            key,
            label: point.label,
            value: ticks.has(key) ? STAKE.staked : undefined,
          }))}
          onChoose={onGoTo}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACE.xs,
    marginVertical: -SPACE.xs,
  },
  tally: { flexGrow: 1, textAlign: 'right' },
  beside: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s },
  axis: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  grows: { flexGrow: 1 },
});
