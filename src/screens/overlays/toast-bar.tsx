import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { put, type Toast } from '../../state/store';
import { Button } from '../../ui/button';
import { shielded } from '../../ui/tap-shield';
import { Text } from '../../ui/text';
import { COLUMN, RADIUS, SPACE, TOUCH, useColors } from '../../ui/theme';

const SHOWN_MS = 3500;
const ABOVE_FOOTER = 76;

const dismiss = (): void => put('toast', null);

/** Takes every tap on it, so that none reaches a control that it hides. */
export function ToastBar({ toast }: { readonly toast: Toast }): ReactElement {
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const { message, action } = toast;
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(dismiss, toast.action ? 12_000 : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  return (
    <KeyboardStickyView offset={{ opened: bottom }} style={[styles.dock, { bottom: bottom + ABOVE_FOOTER }]}>
      <Pressable
        role="status"
        accessible={!action}
        tabIndex={-1}
        onPress={action ? undefined : shielded(dismiss)}
        style={[styles.toast, { backgroundColor: colors.group, borderColor: colors.outline }]}
      >
        <Text variant="small" style={styles.message}>
          {message}
        </Text>
        {action && (
          <View>
            <Button kind="plain" label={action.label} onPress={action.run} />
          </View>
        )}
      </Pressable>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  dock: { ...COLUMN, position: 'absolute', width: '94%', maxWidth: 480 },
  toast: {
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS,
    borderWidth: 1,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.25)',
  },
  message: { flex: 1, paddingHorizontal: SPACE.l, paddingVertical: SPACE.s },
});
