import { createContext, useContext, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { OWN_FONT_SCALE, useFontScale } from './font-scale';
import { Text } from './text';
import { SPACE, TOUCH, TYPE, useColors } from './theme';

const BOX = 164;
const WIDE_BOX = 236;

interface Props extends Omit<TextInputProps, 'value' | 'onChange' | 'onChangeText' | 'onBlur'> {
  readonly label: string;
  readonly value: string;
  readonly onChange: (text: string) => void;
  readonly onBlur?: () => void;
  /** `inline` puts a short field beside its label; `bare` has no padding and only speaks its label. */
  readonly layout?: 'stacked' | 'inline' | 'bare';
  readonly wide?: boolean;
  readonly help?: string;
  readonly error?: string | null;
  readonly leading?: ReactNode;
  readonly trailing?: ReactNode;
  readonly below?: ReactNode;
}

/** Is told when any field is left, so that what was typed is saved at once. */
export const FieldLeft = createContext<() => void>(() => undefined);

export function TextField({
  label,
  value,
  onChange,
  onBlur,
  layout = 'stacked',
  ...rest
}: Props): ReactElement {
  const { wide, help, error, leading, trailing, below, style, ...input } = rest;
  const onLeft = useContext(FieldLeft);
  const colors = useColors();
  const fontScale = useFontScale();
  const inputRef = useRef<TextInput>(null);
  const [focused, setFocused] = useState(false);
  // The store answers a keystroke a moment later; showing it at once keeps the caret in place.
  const [shown, setShown] = useState({ text: value, forValue: value });
  if (shown.forValue !== value) setShown({ text: value, forValue: value });

  // Android's right-aligned field keeps every drag that starts on it, so the page could not be scrolled.
  const isCovered = Platform.OS === 'android' && layout === 'inline' && !focused;
  const borderColor = error ? colors.danger : focused ? colors.tint : 'transparent';
  return (
    <View style={[styles.field, layout !== 'bare' && styles.inset]}>
      <View style={layout === 'inline' ? styles.inline : styles.field}>
        {layout === 'inline' && <Text style={styles.inlineLabel}>{label}</Text>}
        {layout === 'stacked' && (
          <Text variant="small" tone="secondary">
            {label}
          </Text>
        )}
        <View
          style={[
            styles.box,
            layout === 'inline' && [styles.inlineBox, { flexBasis: fontScale * (wide ? WIDE_BOX : BOX) }],
            { backgroundColor: colors.field, borderColor },
          ]}
        >
          {leading}
          <View style={styles.entry}>
            <TextInput
              ref={inputRef}
              aria-label={label}
              placeholderTextColor={colors.secondary}
              keyboardAppearance={colors.isDark ? 'dark' : 'light'}
              autoCorrect={false}
              {...input}
              value={shown.text}
              onChangeText={(text) => {
                setShown({ text, forValue: value });
                onChange(text);
              }}
              onFocus={(event) => {
                setFocused(true);
                input.onFocus?.(event);
              }}
              onBlur={() => {
                setFocused(false);
                setShown({ text: value, forValue: value });
                onBlur?.();
                onLeft();
              }}
              style={[
                styles.input,
                layout === 'inline' && styles.inlineInput,
                input.multiline && styles.area,
                { color: colors.text },
                style,
              ]}
            />
            {isCovered && (
              <Pressable
                aria-hidden
                testID="field-cover"
                tabIndex={-1}
                style={StyleSheet.absoluteFill}
                onPress={() => inputRef.current?.focus()}
              />
            )}
          </View>
          {trailing}
        </View>
      </View>
      {!!(error ?? help) && (
        <Text role={error ? 'alert' : undefined} variant="note" tone={error ? 'danger' : 'secondary'}>
          {error ?? help}
        </Text>
      )}
      {below}
    </View>
  );
}

export const SearchField = (props: Pick<Props, 'label' | 'value' | 'onChange'>): ReactElement => (
  <TextField layout="bare" placeholder={props.label} autoCapitalize="none" {...props} />
);

/** For lines of coordinates or levels. */
export const TextArea = (props: Props): ReactElement => (
  <TextField multiline layout="bare" autoCapitalize="none" spellCheck={false} {...props} />
);

const styles = StyleSheet.create({
  field: { gap: SPACE.xs },
  inset: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.s },
  inline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.s,
    rowGap: SPACE.xs,
  },
  inlineLabel: { flexGrow: 100 },
  inlineBox: { flexGrow: 1, maxWidth: '100%' },
  inlineInput: { textAlign: 'right' },
  box: { flexDirection: 'row', alignItems: 'center', borderRadius: 10, borderWidth: 1.5 },
  entry: { flex: 1, flexDirection: 'row' },
  input: {
    fontSize: TYPE.body.fontSize * OWN_FONT_SCALE,
    flex: 1,
    width: 0,
    minHeight: TOUCH,
    paddingHorizontal: 10,
    fontVariant: ['tabular-nums'],
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  area: { minHeight: 2 * TOUCH, paddingVertical: 10, textAlignVertical: 'top' },
});
