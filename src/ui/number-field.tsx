import Diff from 'lucide-react-native/icons/diff';
import { useEffect, useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { parseTypedNumber } from '../formats/reading/parse-number';
import { IconButton } from './button';
import { Text } from './text';
import { TextField } from './text-field';
import { SPACE } from './theme';

/** Returns what is wrong with a number, or null. */
export type NumberRule = (value: number) => string | null;

export const positive: NumberRule = (value) => (value > 0 ? null : 'Enter a number greater than 0.');

export const wholeBetween =
  (least: number, most: number): NumberRule =>
  (value) =>
    Number.isInteger(value) && value >= least && value <= most
      ? null
      : `Enter a whole number from ${least} to ${most}.`;

// The numeric pads of both systems can lack the minus or the comma; these keyboards have both.
const KEYBOARD = Platform.select({ ios: 'numbers-and-punctuation', android: 'visible-password' } as const);
const ERROR_DELAY_MS = 700;

interface CommonProps {
  readonly label: string;
  readonly value: number | null;
  readonly unit?: string;
  readonly rule?: NumberRule;
  /** Adds a key that changes the sign. */
  readonly signed?: boolean;
  readonly help?: string;
  readonly placeholder?: string;
  /** Room for a grid coordinate. */
  readonly wide?: boolean;
  readonly onBlur?: () => void;
  /** For a form that must not be submitted while a field is wrong. */
  readonly onValidity?: (valid: boolean) => void;
}

type Props = CommonProps &
  (
    | { readonly optional: true; readonly onChange: (value: number | null) => void }
    | { readonly optional?: false; readonly onChange: (value: number) => void }
  );

// Fifteen digits hide the noise that a unit conversion leaves in the last bits.
const textOf = (value: number | null): string =>
  value === null ? '' : String(Number(value.toPrecision(15)));

function problemWith(text: string, { optional, signed, rule }: Props): string | null {
  if (optional && text.trim() === '') return null;
  const value = parseTypedNumber(text);
  return value === null ? `Enter a number${signed ? ', such as 1.5 or -1,5' : ''}.` : (rule?.(value) ?? null);
}

/**
 * Reports each valid number as it is typed. While the text is wrong, the value from before the edit
 * stands: typing 4000 where 3600 is the most must not leave 400 behind.
 */
export function NumberField(props: Props): ReactElement {
  const { label, value, unit, signed, help, placeholder, wide, onBlur, onValidity } = props;
  const [draft, setDraft] = useState({ text: textOf(value), value, beforeEdit: value });
  const [lastValue, setLastValue] = useState(value);
  if (lastValue !== value) {
    setLastValue(value);
    if (value !== draft.value) setDraft({ text: textOf(value), value, beforeEdit: value });
  }

  // Half-typed text such as "-" is not an error until the typing pauses.
  const [settledText, setSettledText] = useState<string | null>(null);
  const problem = problemWith(draft.text, props);
  useEffect(() => {
    if (problem === null || draft.text === '') return;
    const timer = setTimeout(() => setSettledText(draft.text), ERROR_DELAY_MS);
    return () => clearTimeout(timer);
  }, [problem, draft.text]);

  function change(text: string): void {
    const valid = problemWith(text, props) === null;
    const next = valid ? parseTypedNumber(text) : draft.beforeEdit;
    setDraft({ ...draft, text, value: next });
    onValidity?.(valid);
    if (next === draft.value) return;
    if (props.optional) props.onChange(next);
    else if (next !== null) props.onChange(next);
  }

  const stillUsing = draft.value === null || onValidity ? '' : ` Still using ${textOf(draft.value)}.`;
  return (
    <TextField
      label={label}
      layout="inline"
      wide={wide}
      value={draft.text}
      placeholder={placeholder}
      help={help}
      error={problem !== null && settledText === draft.text ? problem + stillUsing : null}
      keyboardType={KEYBOARD}
      autoCapitalize="none"
      returnKeyType="done"
      selectTextOnFocus
      onChange={change}
      onFocus={() => setDraft({ ...draft, beforeEdit: draft.value })}
      onBlur={() => {
        setSettledText(draft.text);
        onBlur?.();
      }}
      leading={
        signed && (
          <IconButton
            icon={Diff}
            label={`Change the sign of ${label}`}
            onPress={() =>
              change(
                /^\s*[-−]/.test(draft.text)
                  ? draft.text.trim().slice(1)
                  : `-${draft.text.replace(/^\s*\+?/, '')}`,
              )
            }
          />
        )
      }
      trailing={
        !!unit && (
          <Text variant="small" tone="secondary" style={styles.unit}>
            {unit}
          </Text>
        )
      }
    />
  );
}

const styles = StyleSheet.create({ unit: { paddingRight: SPACE.m, marginLeft: -SPACE.xs, flexShrink: 0 } });
