import { useEffect, type ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStored } from '../../state/hooks';
import { put, type Toast } from '../../state/store';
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
  const lift = ABOVE_FOOTER + (useStored('undo') ? TOUCH : 0);
  useEffect(() => {
    const timer = setTimeout(dismiss, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  return (
    <KeyboardStickyView offset={{ opened: bottom }} style={[styles.dock, { bottom: bottom + lift }]}>
      <Pressable
        role="status"
        tabIndex={-1}
        onPress={shielded(dismiss)}
        style={[styles.toast, { backgroundColor: colors.group, borderColor: colors.outline }]}
      >
        <Text variant="small" style={styles.message}>
          {toast.message}
        </Text>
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
