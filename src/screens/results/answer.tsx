import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Group } from '../../ui/group';
import { LargeText } from '../../ui/large-text';
import { Text } from '../../ui/text';
import { TYPE } from '../../ui/theme';

interface Props {
  readonly label: string;
  readonly value: string;
  readonly note?: string;
  /** The figure is not to be relied on as it stands. */
  readonly doubtful?: boolean;
  /** The verdict, and what to do about it. */
  readonly children?: ReactNode;
}

/** The one figure that a screen is opened for. */
export function Answer({ label, value, note, doubtful, children }: Props): ReactElement {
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
