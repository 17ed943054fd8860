import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useSettings } from '../../state/hooks';
import { flushSaves, startApp } from '../../state/persistence';
import { LayerHost } from '../../ui/layer';
import { FieldLeft } from '../../ui/text-field';
import { PALETTES, ThemeContext } from '../../ui/theme';
import { IncomingFile } from '../overlays/incoming-file';
import { Overlays } from '../overlays/overlays';
import { UnderSaveFailure } from '../overlays/save-failure-bar';

// From iOS 26, a drag to the right anywhere would go back, also one that turns the 3D view. The edge still does.
const SCREENS = { headerShown: false, fullScreenGestureEnabled: false };

export function RootLayout(): ReactElement {
  const { theme } = useSettings();
  const systemTheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colors = PALETTES[theme === 'system' ? systemTheme : theme];
  useEffect(() => void startApp(), []);
  useEffect(() => void setBackgroundColorAsync(colors.ground), [colors]);
  return (
    <ThemeContext value={colors}>
      <GestureHandlerRootView style={styles.fill}>
        <KeyboardProvider>
          <StatusBar style={colors.isDark ? 'light' : 'dark'} />
          <FieldLeft value={flushSaves}>
            <LayerHost above={<Overlays />}>
              <UnderSaveFailure>
                <Stack screenOptions={{ ...SCREENS, contentStyle: { backgroundColor: colors.ground } }}>
                  <Stack.Screen name="index" />
                  <Stack.Screen name="settings" options={{ presentation: 'modal' }} />
                </Stack>
              </UnderSaveFailure>
              <IncomingFile />
            </LayerHost>
          </FieldLeft>
        </KeyboardProvider>
      </GestureHandlerRootView>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
