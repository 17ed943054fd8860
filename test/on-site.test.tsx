import { setStringAsync } from 'expo-clipboard';
import { fireEvent, screen } from 'expo-router/testing-library';
import { flushSaves } from '../src/state/persistence';
import { store } from '../src/state/store';
import { LEVEL_RING } from './jobs';
import { compute, fact, launch, launchEmpty, press, settle } from './phone-app';

async function fill(values) {
  for (const [label, text] of Object.entries(values)) {
    fireEvent.changeText(screen.getByLabelText(label), `${text}`);
    await settle();
  }
}

beforeEach(launchEmpty);

it('stakes out a design circle from a station, checks a mark, and keeps both through a restart', async () => {
  await press('New project');
  await press('No points to fit?');
  await press('Design circle');
  await fill({ 'Centre X': 200, 'Centre Y': 100, 'Centre Z': 5, Radius: 10 });
  await press('Set out');
  await press('Stake out and check');
  await press('Station', 'radio');
  await press('X is north');
  await fill({ 'Station N': 170, 'Station E': 110, 'Backsight N': 170, 'Backsight E': 110 });
  expect(screen.getByText('The station is on its backsight')).toBeOnTheScreen();
  await fill({ 'Backsight E': 50 });
  await press('Stake out');
  expect(fact('Angle from the backsight')).toHaveTextContent(/90°00′00″/);
  expect(fact('Horizontal distance')).toHaveTextContent(/30.000 m/);
  await press('Staked', 'checkbox');
  await press('Check', 'radio');
  await setStringAsync('199.992 89.988 4.997');
  await press('Paste');
  expect(screen.getByLabelText('Move 12 mm in, 3 mm up, 8 mm clockwise to P5')).toBeOnTheScreen();

  await flushSaves();
  screen.unmount();
  await launch();
  await press(/^Untitled project/);
  await press(/^Design circle/);
  await press('Set out');
  await press('Stake out and check');
  expect(screen.getByTestId('point-name')).toHaveTextContent(/P2.*1 of 8 staked/);
  await press('Check', 'radio');
  expect(screen.getAllByTestId('check-row')).toHaveLength(1);
});

it('asks before a sheet drops a number that can be read two ways', async () => {
  await compute(LEVEL_RING);
  fireEvent.press(screen.getByTestId('adjust-design'));
  await settle();
  await fill({ 'Design radius': '1,500' });
  await press('Close');
  await press('Cancel');
  await press('1.5 m');
  expect(store.project.objects[0].design.radius).toBe(1.5);
  await fill({ 'Design radius': '2,500' });
  await press('Close');
  await press('Discard');
  expect(screen.queryByLabelText('Design radius')).toBeNull();
});
