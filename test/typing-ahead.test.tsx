import { getStringAsync } from 'expo-clipboard';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { store } from '../src/state/store';
import { shotsText } from './jobs';
import { compute, launchEmpty, press } from './phone-app';
import { pileField } from './simulator/sites';

const radius = () => screen.getByLabelText('Design radius');
const pause = () => act(() => jest.advanceTimersByTimeAsync(1000));

function type(keys) {
  for (const key of keys) fireEvent.changeText(radius(), radius().props.value + key);
}

beforeEach(async () => {
  await launchEmpty();
  await compute(shotsText(pileField(2, 250).shots));
  fireEvent.press(screen.getByTestId('adjust-design'));
});

describe('a design value for many piles', () => {
  it('keeps a decimal mark or a zero that was typed just before a pause', async () => {
    for (const [before, after, value] of [
      ['2.', '5', 2.5],
      ['0.30', '5', 0.305],
    ]) {
      fireEvent.changeText(radius(), '');
      type(before);
      await pause();
      expect(radius()).toHaveDisplayValue(before);
      type(after);
      await pause();
      expect(store.project.objects[0].design.radius).toBe(value);
    }
  });

  it('goes back to the value from before the edit when its text turns wrong after a pause', async () => {
    type('4');
    await pause();
    type('x');
    await pause();
    expect(radius()).toHaveDisplayValue('4x');
    expect(store.project.objects[0].design.radius).toBeNull();
  });

  it('lets no result be copied until it is judged', async () => {
    const pasted = await getStringAsync();
    type('0.777');
    await press('Close');
    fireEvent.press(screen.getByText('Copy results', { includeHiddenElements: true }));
    await pause();
    expect(await getStringAsync()).toBe(pasted);
    await press('Copy results');
    expect(await getStringAsync()).toContain('0.777');
  });
});
