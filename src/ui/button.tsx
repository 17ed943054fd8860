import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconShape } from './icon';
import { Text } from './text';
import { RADIUS, SPACE, useColors } from './theme';
import { Touchable } from './touchable';

const KINDS = {
  filled: { tone: 'onTint', ground: 'tint' },
  tinted: { tone: 'tint', ground: 'tintWash' },
  plain: { tone: 'tint', ground: null },
  danger: { tone: 'danger', ground: 'dangerWash' },
} as const;

export interface ButtonProps {
  readonly label: string;
  readonly onPress: () => void;
  readonly kind?: keyof typeof KINDS;
  readonly icon?: IconShape;
  readonly disabled?: boolean;
  /** As wide as its label, where it would otherwise fill its row. */
  readonly snug?: boolean;
  /** What a screen reader says, where the label alone is not enough. */
  readonly spokenLabel?: string;
}

export function Button({
  label,
  kind = 'tinted',
  icon,
  snug,
  spokenLabel,
  ...rest
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { tone, ground } = KINDS[kind];
  return (
    <Touchable
      aria-label={spokenLabel}
      {...rest}
      style={[styles.button, !snug && styles.grows, ground && { backgroundColor: colors[ground] }]}
    >
      {icon && <Icon shape={icon} tone={tone} size={20} />}
      <Text variant="strong" tone={tone} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Buttons side by side, wrapping on narrow screens and with large text. A lone button goes in one too. */
export function ButtonRow({ children }: { readonly children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

interface IconButtonProps extends Pick<ButtonProps, 'label' | 'onPress' | 'disabled'> {
  readonly icon: IconShape;
  readonly tone?: 'tint' | 'danger' | 'secondary';
  readonly repeats?: boolean;
}

export function IconButton({ label, icon, tone, ...rest }: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} style={styles.iconButton} {...rest}>
      <Icon shape={icon} tone={tone} size={24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  grows: { flexGrow: 1 },
  button: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.s,
    borderRadius: RADIUS,
  },
  label: { textAlign: 'center' },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s },
  iconButton: { alignItems: 'center', justifyContent: 'center' },
});
