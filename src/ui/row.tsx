import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { Icon, type IconShape } from './icon';
import { Text } from './text';
import { SPACE, TOUCH, type Tone } from './theme';
import { Touchable } from './touchable';

interface Props extends AccessibilityProps {
  readonly label: string;
  readonly detail?: string;
  /** Right-aligned; moves to a line of its own rather than being clipped. */
  readonly value?: string;
  readonly icon?: IconShape;
  readonly tone?: Tone;
  readonly onPress?: () => void;
  readonly disabled?: boolean;
  /** Shows a chevron: the row opens another screen or a sheet. */
  readonly opens?: boolean;
  readonly trailing?: ReactNode;
  readonly testID?: string;
}

export function Row({
  label,
  detail,
  value,
  icon,
  tone,
  onPress,
  disabled,
  opens,
  trailing,
  ...access
}: Props): ReactElement {
  const content = (
    <>
      {icon && <Icon shape={icon} tone={tone} />}
      <View style={styles.words}>
        <View style={styles.line}>
          <Text tone={tone}>{label}</Text>
          {!!value && (
            <Text tone={onPress ? 'secondary' : 'text'} style={styles.value}>
              {value}
            </Text>
          )}
        </View>
        {!!detail && (
          <Text variant="note" tone="secondary">
            {detail}
          </Text>
        )}
      </View>
      {trailing}
      {opens && <Icon shape={ChevronRight} tone="secondary" size={18} />}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} disabled={disabled} style={styles.row} {...access}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row} {...access}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.s,
  },
  words: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.m },
  value: { flexGrow: 1, textAlign: 'right' },
});
