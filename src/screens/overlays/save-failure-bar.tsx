import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SAVE_FAILURES } from '../../presentation/storage';
import { useStored } from '../../state/hooks';
import { flushSaves } from '../../state/persistence';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { COLUMN, SPACE } from '../../ui/theme';

/** Takes its own room under the screen, so that the work can go on and be exported. */
export function SaveFailureBar(): ReactElement | null {
  const failure = useStored('saveFailure');
  const { bottom } = useSafeAreaInsets();
  return (
    failure && (
      <View style={[styles.bar, { marginBottom: bottom }]}>
        <Banner tone="danger" title="Could not save" detail={SAVE_FAILURES[failure]}>
          <Button kind="filled" label="Retry" onPress={() => void flushSaves()} />
        </Banner>
      </View>
    )
  );
}

const styles = StyleSheet.create({ bar: { ...COLUMN, padding: SPACE.s } });
