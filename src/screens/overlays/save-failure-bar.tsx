import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { NOT_SAVED } from '../../presentation/words/shell';
import { SAVE_FAILURES } from '../../presentation/storage';
import { useStored } from '../../state/hooks';
import { flushSaves } from '../../state/persistence';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { PinnedText } from '../../ui/text';
import { COLUMN, SPACE } from '../../ui/theme';

/** Takes its own room above the screen, where no toast or keyboard covers it and the work can go on. */
export function UnderSaveFailure({ children }: { readonly children: ReactNode }): ReactElement {
  const failure = useStored('saveFailure');
  const insets = useSafeAreaInsets();
  return (
    <>
      {failure && (
        <View style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}>
          <View style={styles.bar}>
            <PinnedText>
              <Banner tone="danger" title={NOT_SAVED.title} detail={SAVE_FAILURES[failure]}>
                <Button kind="filled" label={NOT_SAVED.retry} onPress={() => void flushSaves()} />
              </Banner>
            </PinnedText>
          </View>
        </View>
      )}
      <SafeAreaInsetsContext value={failure ? { ...insets, top: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
    </>
  );
}

const styles = StyleSheet.create({ bar: { ...COLUMN, padding: SPACE.s } });
