import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconShape } from './icon';
import { Text } from './text';
import { SPACE } from './theme';

interface Props {
  readonly icon: IconShape;
  readonly title: string;
  readonly detail?: string;
}

export function EmptyState({ icon, title, detail }: Props): ReactElement {
  return (
    <View style={styles.frame}>
      <Icon shape={icon} tone="secondary" size={44} />
      <Text variant="strong" style={styles.centred}>
        {title}
      </Text>
      {!!detail && (
        <Text variant="small" tone="secondary" style={styles.centred}>
          {detail}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', gap: SPACE.m, padding: SPACE.xl },
  centred: { textAlign: 'center' },
});
