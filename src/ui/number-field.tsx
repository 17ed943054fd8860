import Diff from 'lucide-react-native/icons/diff';
import { useContext, useEffect, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { NUMBER_WORDS } from '../presentation/words/controls';
import { Button, ButtonRow, IconButton } from './button';
import { Text } from './text';
import { TextField } from './text-field';
import { SPACE } from './theme';
import { judgeTyped, withOtherSign, type NumberRule } from './typed-number';
import { UnsettledFields } from './unsettled';

export const positive: NumberRule = (value) => (value > 0 ? null : NUMBER_WORDS.notPositive);

export const wholeBetween =
  (least: number, most: number): NumberRule =>
  (value) =>
    Number.isInteger(value) && value >= least && value <= most ? null : NUMBER_WORDS.notWhole(least, most);

// Each of these pads has a decimal mark. Not all have a minus, so the field has a key for it.
const KEYBOARD = Platform.OS === 'android' ? 'numeric' : 'decimal-pad';
// In a browser, a tap on that key would take the focus from the field and close the pad.
const KEEP_FOCUS = { onMouseDown: (event: Event) => event.preventDefault() };
const ERROR_DELAY_MS = 700;

interface CommonProps {
  readonly label: string;
  /** In place of the label, where a heading above says the rest. */
  readonly shortLabel?: string;
  readonly value: number | null;
  readonly unit?: string;
  readonly rule?: NumberRule;
  /** Adds a key that changes the sign. By default a field has it if its rule lets -1 pass. */
  readonly signed?: boolean;
  readonly help?: string;
  readonly placeholder?: string;
  /** Room for a grid coordinate. */
  readonly wide?: boolean;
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

const draftOf = (value: number | null) => ({
  text: textOf(value),
  isCertain: true,
  value,
  beforeEdit: value,
});

/**
 * Reports each valid number as it is typed. While the text is wrong, the value from before the edit
 * stands: typing 4000 where 3600 is the most must not leave 400 behind.
 */
export function NumberField(props: Props): ReactElement {
  const { label, value, unit, rule, signed = !rule?.(-1), help, placeholder, wide, onValidity } = props;
  const [draft, setDraft] = useState(draftOf(value));
  const [lastValue, setLastValue] = useState(value);
  if (lastValue !== value) {
    setLastValue(value);
    if (value !== draft.value) setDraft(draftOf(value));
  }

  // Half-typed text such as "-" is not an error until the typing pauses.
  const [settledText, setSettledText] = useState<string | null>(null);
  const { problem, meanings } = judgeTyped(draft, props);
  useEffect(() => {
    if (problem === null || draft.text === '') return;
    const timer = setTimeout(() => setSettledText(draft.text), ERROR_DELAY_MS);
    return () => clearTimeout(timer);
  }, [problem, draft.text]);

  const reportUnsettled = useContext(UnsettledFields);
  useEffect(
    () => (problem === null ? undefined : reportUnsettled?.({ label, text: draft.text, problem })),
    [problem, draft.text, label, reportUnsettled],
  );

  function change(text: string, isCertain = false): void {
    const typed = judgeTyped({ text, isCertain }, props);
    const valid = typed.problem === null;
    const next = valid ? typed.value : draft.beforeEdit;
    setDraft({ ...draft, text, isCertain, value: next });
    onValidity?.(valid);
    if (next === draft.value) return;
    if (props.optional) props.onChange(next);
    else if (next !== null) props.onChange(next);
  }

  const stillUsing =
    draft.value === null || onValidity ? '' : ` ${NUMBER_WORDS.stillUsing(textOf(draft.value))}`;
  const isAsking = meanings.length > 0;
  return (
    <TextField
      label={props.shortLabel ?? label}
      aria-label={label}
      layout="inline"
      wide={wide}
      value={draft.text}
      placeholder={placeholder}
      help={help}
      error={problem !== null && (isAsking || settledText === draft.text) ? problem + stillUsing : null}
      keyboardType={KEYBOARD}
      autoCapitalize="none"
      returnKeyType="done"
      // A minus that was keyed first must not be typed over.
      selectTextOnFocus={draft.text !== '-'}
      onChange={change}
      onFocus={() => setDraft({ ...draft, beforeEdit: draft.value })}
      onBlur={() => setSettledText(draft.text)}
      leading={
        signed && (
          <View {...KEEP_FOCUS}>
            <IconButton
              icon={Diff}
              label={NUMBER_WORDS.changeSign(label)}
              onPress={() => change(withOtherSign(draft.text), draft.isCertain)}
            />
          </View>
        )
      }
      below={
        isAsking && (
          <ButtonRow>
            {meanings.map(textOf).map((meaning) => (
              <Button
                key={meaning}
                label={unit ? `${meaning} ${unit}` : meaning}
                onPress={() => change(meaning, true)}
              />
            ))}
          </ButtonRow>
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
