import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Fact } from '../../presentation/facts';
import { Group } from '../../ui/group';
import { LargeText } from '../../ui/large-text';
import { Text } from '../../ui/text';
import { TYPE } from '../../ui/theme';

interface Props {
  readonly fact: Fact | null;
  /** The figure is not to be relied on as it stands. */
  readonly doubtful?: boolean;
  /** The verdict, and what to do about it. */
  readonly children?: ReactNode;
}

/** The one figure that a screen is opened for. Where there is none, the verdict stands alone. */
export function Answer({ fact, doubtful, children }: Props): ReactNode {
  if (!fact) return children;
  const { label, value, note } = fact;
  return (
    <Group padded>
      <View accessible testID="answer">
        <Text variant="label" tone="secondary">
          {label}
        </Text>
        <LargeText
          selectable
          size={TYPE.answer.fontSize}
          among={[value]}
          tone={doubtful ? 'secondary' : 'text'}
          style={styles.value}
        >
          {value}
        </LargeText>
        {!!note && (
          <Text variant="small" tone="secondary">
            {note}
          </Text>
        )}
      </View>
      {children}
    </Group>
  );
}

const styles = StyleSheet.create({ value: { marginVertical: 2 } });
