import { setStringAsync } from 'expo-clipboard';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { flushSaves } from '../src/state/persistence';
import { put } from '../src/state/store';

export const settle = () => act(() => jest.advanceTimersByTimeAsync(100));
export const fact = (label) => screen.getByTestId(`fact-${label}`);

export async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle();
}

/** Android first asks where the file should go. */
export const chooseToShare = () => Platform.OS === 'android' && press('Share');

export async function launch() {
  for (const key of ['project', 'summaries', 'toast', 'undo', 'question']) put(key, null);
  renderRouter('src/app');
  await settle();
}

export async function paste(text) {
  await setStringAsync(text);
  await press('New project');
  await press('Paste');
}

export async function compute(text) {
  await paste(text);
  await press('Compute');
}

export async function launchEmpty() {
  await flushSaves();
  globalThis.deviceValues.clear();
  await launch();
}
