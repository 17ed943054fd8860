import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Group } from '../../ui/group';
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

const MARGINS = 56;
const BOLD_DIGIT_EMS = 0.66;

/** The one figure that a screen is opened for. */
export function Answer({ label, value, note, doubtful, children }: Props): ReactElement {
  const { width } = useWindowDimensions();
  const fontSize = Math.min(TYPE.answer.fontSize, (width - MARGINS) / (value.length * BOLD_DIGIT_EMS));
  return (
    <Group padded>
      <View accessible testID="answer">
        <Text variant="label" tone="secondary">
          {label}
        </Text>
        <Text
          selectable
          allowFontScaling={false}
          variant="answer"
          tone={doubtful ? 'secondary' : 'text'}
          style={[styles.value, { fontSize }]}
        >
          {value}
        </Text>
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
