import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { screen } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { LEVEL_RING } from './jobs';
import { compute, launchEmpty, press } from './phone-app';

beforeEach(async () => {
  jest.clearAllMocks();
  const printed = new File(Paths.cache, 'printed.pdf');
  printed.create({ overwrite: true });
  printed.write('%PDF');
  printToFileAsync.mockResolvedValue({ uri: printed.uri });
  await launchEmpty();
  await compute(LEVEL_RING);
  await press('Export');
  await press('PDF report');
  await press('Share PDF');
});

if (Platform.OS === 'ios') {
  it('goes straight to the share sheet, which can save to Files', () => {
    expect(shareAsync).toHaveBeenCalledTimes(1);
  });
} else {
  it("saves the report to a chosen folder, at a text size that is not the system's", async () => {
    const folder = new Directory(Paths.document, 'Jobs');
    folder.create();
    jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(folder);
    await press('Save to a folder');
    expect(await new File(folder, 'Untitled project report.pdf').text()).toBe('%PDF');
    expect(screen.getByText('File saved')).toBeOnTheScreen();
    expect(shareAsync).not.toHaveBeenCalled();
    expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining({ textZoom: 100 }));
  });

  it.each([
    ['ERR_PICKER_CANCELLED', 0],
    ['ERR_UNABLE_TO_CREATE', 1],
  ])('after %s, claims no save and shows %i failure', async (code, failures) => {
    jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue(Object.assign(new Error(code), { code }));
    await press('Save to a folder');
    expect(screen.queryByText('File saved')).toBeNull();
    expect(screen.queryAllByText('Saving the file failed')).toHaveLength(failures);
  });
}
