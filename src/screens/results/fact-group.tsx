import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { TOLERANCE_WORDS, type Fact, type FactSection } from '../../presentation/facts';
import { BANNER_TONES } from '../../ui/banner';
import { Group } from '../../ui/group';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { SPACE } from '../../ui/theme';

const TOLERANCE_MARKS = {
  within: { ...BANNER_TONES.good, words: TOLERANCE_WORDS.within },
  outside: { ...BANNER_TONES.danger, words: TOLERANCE_WORDS.outside },
};

function FactRow({ fact: { label, value, note, tolerance } }: { readonly fact: Fact }): ReactElement {
  const mark = tolerance && TOLERANCE_MARKS[tolerance];
  return (
    <View accessible testID={`fact-${label}`} style={styles.row}>
      <View style={styles.line}>
        <Text>{label}</Text>
        <Text selectable variant="strong" style={styles.value}>
          {value}
        </Text>
      </View>
      {!!note && (
        <Text variant="note" tone="secondary" style={styles.value}>
          {note}
        </Text>
      )}
      {mark && (
        <View style={styles.mark}>
          <Icon shape={mark.shape} tone={mark.ink} size={16} />
          <Text variant="label" tone={mark.ink}>
            {mark.words}
          </Text>
        </View>
      )}
    </View>
  );
}

export function FactGroups({ sections }: { readonly sections: readonly FactSection[] }): ReactElement[] {
  return sections
    .filter(({ facts }) => facts.length > 0)
    .map(({ title, facts }) => (
      <Group key={title} title={title}>
        {facts.map((fact) => (
          <FactRow key={fact.label} fact={fact} />
        ))}
      </Group>
    ));
}

/** A few figures side by side, each under its label. */
export const FactTiles = ({ facts, ...view }: Pick<FactSection, 'facts'> & ViewProps): ReactElement => (
  <View {...view} style={[styles.line, styles.tiles]}>
    {facts.map(({ label, value }) => (
      <View accessible key={label} style={styles.tile}>
        <Text variant="note" tone="secondary">
          {label}
        </Text>
        <Text selectable variant="label">
          {value}
        </Text>
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  tiles: { rowGap: SPACE.s },
  tile: { flexGrow: 1, minWidth: '28%', maxWidth: '100%' },
  row: { paddingHorizontal: SPACE.l, paddingVertical: 10, gap: 2 },
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.m },
  value: { flexGrow: 1, textAlign: 'right' },
  mark: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: SPACE.xs },
});
