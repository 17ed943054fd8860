import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { Row } from './row';
import { useColors } from './theme';
import { Touchable } from './touchable';

interface Props {
  readonly label: string;
  readonly checked: boolean;
  readonly onChange: (checked: boolean) => void;
}

/** The ticked items, after the box of one of them has changed. */
export const withTick = <Item,>(ticked: Iterable<Item>, item: Item, checked: boolean): Item[] =>
  checked ? [...ticked, item] : [...ticked].filter((each) => each !== item);

function Box({ checked }: Pick<Props, 'checked'>): ReactElement {
  const { tint, outline } = useColors();
  return (
    <View
      style={[styles.box, checked ? { backgroundColor: tint, borderColor: tint } : { borderColor: outline }]}
    >
      {checked && <Icon shape={Check} tone="onTint" size={18} />}
    </View>
  );
}

/** A bare box for a table row; its label is only spoken. */
export function Checkbox({ label, checked, onChange }: Props): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={styles.target}
    >
      <Box checked={checked} />
    </Touchable>
  );
}

export function CheckboxRow({
  label,
  detail,
  checked,
  onChange,
}: Props & { readonly detail?: string }): ReactElement {
  return (
    <Row
      role="checkbox"
      aria-checked={checked}
      label={label}
      detail={detail}
      onPress={() => onChange(!checked)}
      trailing={<Box checked={checked} />}
    />
  );
}

const styles = StyleSheet.create({
  target: { alignItems: 'center', justifyContent: 'center' },
  box: {
    width: 26,
    height: 26,
    borderRadius: 7,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
