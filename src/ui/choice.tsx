import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Separated } from './group';
import { Icon } from './icon';
import { Row } from './row';
import { Text } from './text';
import { RADIUS, SPACE, useColors } from './theme';
import { Touchable } from './touchable';

interface Option<Value> {
  readonly value: Value;
  readonly label: string;
  readonly detail?: string;
}

interface Props<Value> {
  readonly label: string;
  readonly options: readonly Option<Value>[];
  readonly value: Value | null;
  readonly onChange: (value: Value) => void;
}

/** A few short options side by side; the label is only spoken. */
export function Segments<Value>({ label, options, value, onChange }: Props<Value>): ReactElement {
  const colors = useColors();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, { backgroundColor: colors.field }]}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && { backgroundColor: colors.tintWash, borderColor: colors.tint }]}
          >
            <Text variant={chosen ? 'label' : 'small'} tone={chosen ? 'tint' : 'text'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

/** A labelled row of segments, with the chosen option's detail below. */
export function SegmentsRow<Value>(props: Props<Value>): ReactElement {
  const detail = props.options.find((option) => option.value === props.value)?.detail;
  return (
    <View style={styles.row}>
      <Text>{props.label}</Text>
      <Segments {...props} />
      {!!detail && (
        <Text variant="note" tone="secondary">
          {detail}
        </Text>
      )}
    </View>
  );
}

/** Longer options, one a row. */
export function ChoiceList<Value>({ label, options, value, onChange }: Props<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label}>
      <Separated>
        {options.map((option) => (
          <Row
            key={option.label}
            role="radio"
            aria-checked={option.value === value}
            label={option.label}
            detail={option.detail}
            onPress={() => onChange(option.value)}
            trailing={option.value === value && <Icon shape={Check} />}
          />
        ))}
      </Separated>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.m, gap: SPACE.s },
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADIUS },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: RADIUS,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
});
