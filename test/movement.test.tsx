import { setStringAsync } from 'expo-clipboard';
import { screen } from 'expo-router/testing-library';
import { shotsText } from './jobs';
import { compute, launchEmpty, press } from './phone-app';
import { REVISITS } from './simulator/revisits';

it('compares a result with a pasted earlier survey', async () => {
  const { earlier, later } = REVISITS.find(({ name }) => /five times the noise/.test(name)).shoot(1);
  await launchEmpty();
  await compute(shotsText(later));
  await press('Compare with an earlier survey');
  await setStringAsync(shotsText(earlier));
  await press('Paste');
  await press(/^Import/);
  expect(screen.getByText('Moved')).toBeTruthy();
  expect(screen.getByText('Both outlines')).toBeTruthy();
});
