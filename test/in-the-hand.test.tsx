import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { act, screen } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { BackHandler, TextInput } from 'react-native';
import { withProgress } from '../src/state/long-work';
import { KeyboardAvoidingView, KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { LEVEL_RING } from './jobs';
import { chooseToShare, compute, launchEmpty, paste, press, settle } from './phone-app';

const backListeners = [];

/** As Android does: the newest listener first, until one takes it. False means that the app would close. */
async function pressBack() {
  let isTaken = false;
  act(() => void (isTaken = [...backListeners].reverse().some((listener) => listener())));
  await settle();
  return isTaken;
}

beforeEach(async () => {
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    backListeners.push(listener);
    return { remove: () => backListeners.splice(backListeners.indexOf(listener), 1) };
  });
  await launchEmpty();
});

describe("Android's back button", () => {
  it('closes a sheet, then the screen, and leaves the app only from the list', async () => {
    await paste(LEVEL_RING);
    await press('Add row');
    await pressBack();
    expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
    expect(screen.getAllByTestId('point-row')).toHaveLength(8);
    await pressBack();
    expect(screen).toHavePathname('/');
    expect(await pressBack()).toBe(false);
  });

  it("closes the 3D view's point panel before the view", async () => {
    await compute(LEVEL_RING);
    await press('Open 3D');
    await press('Next point');
    expect(screen.getByTestId('point-panel')).toBeOnTheScreen();
    await pressBack();
    expect(screen.queryByTestId('point-panel')).toBeNull();
    expect(screen.getByTestId('scene')).toBeOnTheScreen();
  });

  it('answers a question with Cancel', async () => {
    await paste(LEVEL_RING);
    await press('Paste');
    expect(screen.getByText('This project has 8 points')).toBeOnTheScreen();
    await pressBack();
    expect(screen.queryByText('This project has 8 points')).toBeNull();
    expect(screen.getAllByTestId('point-row')).toHaveLength(8);
  });

  it('cancels long work and stays on the screen', async () => {
    await paste(LEVEL_RING);
    function* endless() {
      for (;;) yield jest.setSystemTime(Date.now() + 50);
    }
    let work;
    act(() => void (work = withProgress('Working', endless())));
    expect(screen.getByText('Working…')).toBeOnTheScreen();
    await pressBack();
    expect(await work).toBeUndefined();
    expect(screen.queryByText('Working…')).toBeNull();
    expect(screen.getByLabelText('Coordinates')).toBeOnTheScreen();
  });
});

it('keeps every field in a part that makes way for the keyboard', async () => {
  const makesWay = (node) =>
    !!node &&
    ((node.type === KeyboardAwareScrollView && node.props.bottomOffset > 0) ||
      (node.type === KeyboardAvoidingView && node.props.behavior === 'padding') ||
      makesWay(node.parent));
  const fields = new Map();
  const look = () =>
    screen
      .UNSAFE_queryAllByType(TextInput)
      .forEach((field) => fields.set(field.props['aria-label'], makesWay(field)));

  await compute(LEVEL_RING);
  await press(/^Method and plane/);
  look();
  await press('Set out', 'radio');
  look();
  await press('Export');
  await press('PDF report');
  await press('Details', 'radio');
  look();
  await pressBack();
  await pressBack();
  await pressBack();
  await press('Add row');
  look();
  expect([...fields.keys()]).toEqual(
    expect.arrayContaining(['Coordinates', 'Held radius', 'Offset', 'Notes', 'ID']),
  );
  expect([...fields].filter(([, isClear]) => !isClear)).toEqual([]);
});

it('shows progress until the system has made the PDF, then shares it', async () => {
  const made = new File(Paths.cache, 'made.pdf');
  made.create({ overwrite: true });
  let finish;
  printToFileAsync.mockReturnValue(new Promise((resolve) => (finish = resolve)));
  await compute(LEVEL_RING);
  await press('Export');
  await press('PDF report');
  await press('Share PDF');
  expect(screen.getByText('Making the PDF…')).toBeOnTheScreen();
  finish({ uri: made.uri });
  await settle();
  expect(screen.queryByTestId('progress')).toBeNull();
  await chooseToShare();
  expect(shareAsync).toHaveBeenCalledWith(
    expect.stringMatching(/report\.pdf$/),
    expect.objectContaining({ mimeType: 'application/pdf' }),
  );
});

it('has no text outside a Text, which a phone reports as an error', async () => {
  await compute(LEVEL_RING);
  const holdsText = ({ type, children }) =>
    type !== 'Text' && children.some((child) => typeof child === 'string');
  expect(screen.UNSAFE_root.findAll(holdsText).map(({ type }) => type)).toEqual([]);
});
