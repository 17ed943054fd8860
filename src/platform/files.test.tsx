import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { files } from './files';

function pick(content: string) {
  const file = new File(Paths.document, 'a1b2');
  file.create({ overwrite: true });
  file.write(content);
  const assets = [{ name: 'scan.xyz', uri: file.uri, lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: false, assets });
  return files.pick();
}

it('leaves a picked file where it is, since a scan may not fit in the cache', async () => {
  expect(await pick('0123456789')).toMatchObject({ name: 'scan.xyz', size: 10 });
  expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: '*/*', copyToCacheDirectory: false });
});

it.each([
  [0, 3, '012'],
  [4, 2, '45'],
  [8, 5, '89'],
  [12, 5, ''],
])('reads the part at %i of length %i', async (start, length, expected) => {
  const part = await (await pick('0123456789'))?.readPart(start, length);
  expect(part && String.fromCharCode(...part)).toBe(expected);
});
