import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStored } from '../../state/hooks';
import { put, type Toast } from '../../state/store';
import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { Text } from '../../ui/text';
import { COLUMN, RADIUS, SPACE, TOUCH, useColors } from '../../ui/theme';
import { ProgressCard } from './progress-card';

const TOAST_MS = { plain: 3500, withAction: 12_000 };
const ABOVE_FOOTER = 76;

function ToastBar({ toast }: { readonly toast: Toast }): ReactElement {
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const { message, action } = toast;
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => put('toast', null), TOAST_MS[toast.action ? 'withAction' : 'plain']);
    return () => clearTimeout(timer);
  }, [toast]);
  return (
    <View style={[styles.dock, { bottom: bottom + ABOVE_FOOTER }]}>
      <View
        role="status"
        style={[
          styles.toast,
          !action && styles.passive,
          { backgroundColor: colors.group, borderColor: colors.outline },
        ]}
      >
        <Text variant="small" style={styles.message}>
          {message}
        </Text>
        {action && (
          <View>
            <Button kind="plain" label={action.label} onPress={action.run} />
          </View>
        )}
      </View>
    </View>
  );
}

/** What may appear over any screen: a question, a toast, or progress. */
export function Overlays(): ReactElement {
  const toast = useStored('toast');
  const question = useStored('question');
  const progress = useStored('progress');
  return (
    <>
      {question && <Dialog {...question} choices={question.choices ?? []} onAnswer={question.answer} />}
      {toast && !question && <ToastBar toast={toast} />}
      {progress && <ProgressCard {...progress} />}
    </>
  );
}

const styles = StyleSheet.create({
  dock: { position: 'absolute', left: SPACE.m, right: SPACE.m, pointerEvents: 'box-none' },
  toast: {
    ...COLUMN,
    maxWidth: 480,
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS,
    borderWidth: 1,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.25)',
  },
  passive: { pointerEvents: 'none' },
  message: { flex: 1, paddingHorizontal: SPACE.l, paddingVertical: SPACE.s },
});
