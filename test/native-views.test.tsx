import { fireEvent, screen, within } from 'expo-router/testing-library';
import { Platform, StyleSheet, TextInput } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { LEVEL_RING } from './jobs';
import { compute, launchEmpty, paste, press, settle } from './phone-app';

const closest = (node, matches) => node && (matches(node) ? node : closest(node.parent, matches));
const ridesOnKeyboard = (node) =>
  !!closest(node, ({ type, props }) => type === 'KeyboardStickyView' && props.enabled !== false);
const button = (name) => screen.getByRole('button', { name });

beforeEach(launchEmpty);

it('keeps the screen in one native view whether or not a sheet covers it', async () => {
  await paste(LEVEL_RING);
  const level = closest(button('Compute'), ({ props }) => 'inert' in props);
  expect(level.props).toMatchObject({ inert: false, collapsable: false });
  await press('Add row');
  expect(level.props).toMatchObject({ inert: true, collapsable: false });
});

it('does not go back on a drag across the 3D view', async () => {
  await compute(LEVEL_RING);
  await press('Open 3D');
  const { props } = closest(screen.getByTestId('scene'), ({ type }) => type === 'RNSScreen');
  expect(props.fullScreenSwipeEnabled).toBe('false');
});

it('lifts Compute and Undo above the keyboard, and scrolls the field clear of them', async () => {
  await paste(LEVEL_RING);
  await press('Clear');
  expect(ridesOnKeyboard(button('Compute'))).toBe(true);
  expect(ridesOnKeyboard(button('Undo'))).toBe(true);
  fireEvent(
    closest(button('Compute'), ({ type }) => type === 'KeyboardStickyView'),
    'layout',
    { nativeEvent: { layout: { height: 120 } } },
  );
  const scroller = closest(
    screen.getByLabelText('Coordinates'),
    ({ type }) => type === KeyboardAwareScrollView,
  );
  expect(scroller.props.bottomOffset).toBe(168);
});

it("gives Settings the modal's own top inset", async () => {
  await press('Settings');
  const title = screen.getByRole('heading', { name: 'Settings' });
  const isProvider = ({ type }) => type === 'RNCSafeAreaProvider';
  const ofModal = closest(title, isProvider);
  const measure = (provider, top) =>
    fireEvent(provider, 'insetsChange', { nativeEvent: { insets: { top, bottom: 34, left: 0, right: 0 } } });
  measure(closest(ofModal.parent, isProvider), 59);
  measure(ofModal, 0);
  expect(
    closest(title, ({ props }) => StyleSheet.flatten(props.style)?.paddingTop !== undefined),
  ).toHaveStyle({
    paddingTop: 0,
    paddingBottom: 34,
  });
});

describe('a number field', () => {
  beforeEach(async () => {
    await paste(LEVEL_RING);
    await press('Add row');
  });

  it('opens a number pad, and keeps a minus that is keyed before the digits', async () => {
    expect(screen.getByLabelText('X')).toHaveProp(
      'keyboardType',
      Platform.select({ android: 'numeric', ios: 'decimal-pad' }),
    );
    await press('Change the sign of X');
    expect(screen.getByLabelText('X').props).toMatchObject({ value: '-', selectTextOnFocus: false });
  });

  (Platform.OS === 'android' ? it : it.skip)('leaves a drag to the page until it is tapped', () => {
    const field = screen.getByLabelText('X');
    const box = within(closest(field.parent, ({ type }) => type === 'View'));
    const cover = () => box.queryByTestId('field-cover', { includeHiddenElements: true });
    const { focus } = closest(field, ({ type }) => type === TextInput).instance;
    fireEvent.press(cover());
    expect(focus).toHaveBeenCalledTimes(1);
    fireEvent(field, 'focus');
    expect(cover()).toBeNull();
  });
});

it('takes a double tap as one even if the second comes before the screen is drawn again', async () => {
  const tap = { nativeEvent: { pageX: 200, pageY: 800 } };
  await paste(LEVEL_RING);
  const box = screen.getByRole('checkbox', { name: 'Include A' });
  fireEvent.press(box, tap);
  fireEvent.press(box, tap);
  expect(box).not.toBeChecked();
  while (screen.queryByTestId('tap-shield')) await settle();
  fireEvent.press(box, tap);
  expect(box).toBeChecked();
});
