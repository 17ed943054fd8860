import { getStringAsync } from 'expo-clipboard';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { isAvailableAsync, shareAsync } from 'expo-sharing';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import {
  LEVEL_RING,
  LEVEL_RING_FACTS,
  QUARTERS,
  RING_WITH_BAD_C,
  SEMICOLONS,
  STRAIGHT_LINE,
  TILTED_RING,
  TWO_POINTS,
} from './jobs';
import { chooseToShare, compute, fact, launch, launchEmpty, paste, press } from './phone-app';

async function setOutQuarters() {
  await compute(LEVEL_RING);
  await press('Set out', 'radio');
  fireEvent.changeText(screen.getByLabelText('Offset'), '-1,5');
  fireEvent.changeText(screen.getByLabelText('Equal parts'), '4');
}

beforeEach(launchEmpty);

it('check 1: pasting IDs with semicolons', async () => {
  await paste(SEMICOLONS);
  expect(screen.getAllByTestId('point-row')).toHaveLength(4);
  expect(screen.getAllByTestId('point-row')[0]).toHaveTextContent('A100.000200.00010.000');
  expect(screen.queryByText(/issue/)).toBeNull();
});

it('check 2: circle in a horizontal plane', async () => {
  await compute(LEVEL_RING);
  expect(screen.getByTestId('answer')).toHaveTextContent(/3\.000 m/);
  for (const [label, value] of Object.entries(LEVEL_RING_FACTS))
    expect(fact(label)).toHaveTextContent(label + value, { exact: false });
});

it('check 3: tilted plane', async () => {
  await compute(TILTED_RING);
  expect(fact('Tilt YZ')).toHaveTextContent('Tilt YZ30.00° (57.74%)');
  expect(fact('Tilt XZ')).toHaveTextContent('Tilt XZ0.00° (0.00%)');
  expect(screen.getByTestId('answer')).toHaveTextContent(/3\.000 m/);
});

it('check 4: gross error', async () => {
  await compute(RING_WITH_BAD_C);
  expect(screen.getAllByTestId('residual-row')[0]).toHaveTextContent(/^C.*Suspect/);
  await press('Exclude C');
  expect(fact('RMSE')).toHaveTextContent(/0\.000 m/);
});

it('check 5: too few points', async () => {
  await paste(TWO_POINTS);
  expect(screen.getByRole('button', { name: 'Compute' })).toBeDisabled();
  expect(screen.getByText(/At least 3 points are needed/)).toBeOnTheScreen();
});

it('check 6: collinear points', async () => {
  await compute(STRAIGHT_LINE);
  expect(screen.getByText('Points are collinear; no unique circle.')).toBeOnTheScreen();
  expect([...globalThis.deviceValues.values()].join()).toContain('"result":null');
});

it('check 7: offset and division', async () => {
  await setOutQuarters();
  expect(fact('Second centre Z')).toHaveTextContent(/3\.500 m/);
  await press('Copy points');
  expect(await getStringAsync()).toBe(QUARTERS);
});

it('check 8: invalid line', async () => {
  await paste('x;abc;2');
  expect(screen.getByText(/^Line 1:/)).toBeOnTheScreen();
  expect(screen.queryByTestId('point-row')).toBeNull();
});

it('check 9: export', async () => {
  await setOutQuarters();
  await press('Save TXT');
  await chooseToShare();
  const [uri] = shareAsync.mock.lastCall;
  expect(uri).toMatch(/\.txt$/);
  expect(await new File(uri).text()).toBe(`${QUARTERS}\n`);
  isAvailableAsync.mockResolvedValueOnce(false);
  await press('Save TXT');
  await chooseToShare();
  expect(screen.getByText(`The file is at ${uri}`)).toBeOnTheScreen();
});

// Jest has no canvas to tap, so the panel is reached as a screen reader reaches it.
it('check 10: point panel in 3D', async () => {
  await compute(LEVEL_RING);
  await press('Open 3D');
  fireEvent(screen.getByTestId('scene'), 'layout', { nativeEvent: { layout: { width: 390, height: 600 } } });
  await press('Next point');
  expect(screen.getByTestId('point-panel')).toHaveTextContent(/^AX13.000Y20.000Z5.000/);
  await press('Copy');
  expect(await getStringAsync()).toBe('A,13.000,20.000,5.000');
});

it('check 11: persistence', async () => {
  await compute(LEVEL_RING);
  screen.unmount();
  await launch();
  expect(screen.getByTestId('project-row')).toHaveTextContent(/8 points · R 3\.000 m/);
  await press(/^Untitled project/);
  await press('Compute');
  expect(screen.getByTestId('answer')).toHaveTextContent(/3\.000 m/);
});

it('check 12: delete', async () => {
  await paste(LEVEL_RING);
  await press('Back');
  act(() => screen.UNSAFE_getByType(Swipeable).props.onSwipeableOpen());
  await press('Delete');
  await waitFor(() =>
    expect(screen.getByText('No projects yet. Create one and paste your points.')).toBeOnTheScreen(),
  );
});

it('loads a picked file, and changes nothing when the picker is cancelled', async () => {
  const file = new File(Paths.cache, 'ring.txt');
  file.create({ overwrite: true });
  file.write(SEMICOLONS);
  getDocumentAsync
    .mockResolvedValueOnce({ assets: [{ name: 'ring.txt', uri: file.uri }] })
    .mockResolvedValueOnce({ canceled: true, assets: null });
  await press('New project');
  await press('Load TXT');
  await press('Load TXT');
  expect(screen.getByLabelText('Coordinates')).toHaveDisplayValue(SEMICOLONS);
});
