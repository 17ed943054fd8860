import { File } from 'expo-file-system';
import { act, screen } from 'expo-router/testing-library';
import { getSharedPayloads } from 'expo-sharing';
import { Linking, Platform } from 'react-native';
import { redirectSystemPath } from '../src/app/+native-intent';
import { LEVEL_RING, SEMICOLONS } from './jobs';
import { compute, launchEmpty, press, settle } from './phone-app';
import { writeProjectFile } from './project-files';
import { projectFromText } from './simulate';

const FOLDER = Platform.select({ ios: 'file:///mock/document/Inbox', android: 'content://mail/attachments' });
const listeners = new Set();

function attachment(name, content, folder = FOLDER) {
  const file = new File(`${folder}/${name}`);
  file.create({ overwrite: true, intermediates: true });
  file.write(content);
  return file.uri;
}

async function arrive(url) {
  act(() => listeners.forEach((listener) => listener({ url })));
  await settle();
}

beforeEach(() => {
  jest.spyOn(Linking, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
});

it('keeps the address of a file from the router, and lets other links through', () => {
  expect(redirectSystemPath({ path: `${FOLDER}/a.txt`, initial: true })).toBe('/');
  expect(redirectSystemPath({ path: 'circlefit://expo-sharing', initial: false })).toBeNull();
  expect(redirectSystemPath({ path: 'circlefit://settings', initial: false })).toBe('circlefit://settings');
});

it('previews the file that started the app, for a new project of its name', async () => {
  const url = attachment('Tank4.txt', LEVEL_RING);
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValueOnce(url);
  await launchEmpty();
  await settle();
  await press('Import 8 points');
  expect(screen.getAllByTestId('point-row')).toHaveLength(8);
  expect(screen.getByLabelText('Project name')).toHaveDisplayValue('Tank4');
  // Android's is the sender's own; that of iOS is a copy, which must not pile up.
  expect(new File(url).exists).toBe(Platform.OS === 'android');
});

it('adds a file that comes while a result is shown to the chosen project', async () => {
  await launchEmpty();
  await compute(LEVEL_RING);
  await arrive(attachment('more.txt', SEMICOLONS));
  await press(/^Untitled project/);
  await press('Import 4 points');
  await press('Add');
  expect(screen.getAllByTestId('point-row')).toHaveLength(12);
  await press('Back');
  expect(screen).toHavePathname('/');
});

it('restores a project file that comes without a name', async () => {
  await launchEmpty();
  await arrive(attachment('1042', writeProjectFile([projectFromText(LEVEL_RING)])));
  await press('Restore');
  expect(screen.getByTestId('project-row')).toHaveTextContent(/8 points/);
});

it('closes the settings, which would hide what it asks', async () => {
  await launchEmpty();
  await press('Settings');
  await arrive(attachment('backup.json', writeProjectFile([projectFromText(LEVEL_RING)])));
  expect(screen).toHavePathname('/');
  await press('Cancel');
  expect(screen.queryByTestId('project-row')).toBeNull();
});

it('says so when the file cannot be had, and makes no project', async () => {
  await launchEmpty();
  await arrive(`${FOLDER}/gone.txt`);
  expect(screen.getByText('Opening the file failed')).toBeOnTheScreen();
  await press('OK');
  expect(screen.queryByTestId('project-row')).toBeNull();
});

if (Platform.OS === 'android') {
  it.each([
    ['file', () => attachment('ring.csv', LEVEL_RING)],
    ['text', () => LEVEL_RING],
  ])('previews a shared %s', async (_, value) => {
    await launchEmpty();
    getSharedPayloads.mockReturnValueOnce([{ value: value(), shareType: 'text' }]);
    await arrive('circlefit://expo-sharing');
    expect(screen.getByRole('button', { name: 'Import 8 points' })).toBeOnTheScreen();
  });

  it("does not read one of the app's own files at another app's word", async () => {
    await launchEmpty();
    await arrive(attachment('own.txt', LEVEL_RING, 'file:///mock/document'));
    expect(screen).toHavePathname('/');
    expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
  });
}
