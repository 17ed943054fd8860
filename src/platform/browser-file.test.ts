import { pickedFile } from './browser-file';

it.each([
  [0, 3, '012'],
  [4, 2, '45'],
  [8, 5, '89'],
  [12, 5, ''],
])('reads the part at %i of length %i', async (start, length, expected) => {
  const file = pickedFile(new File(['0123456789'], 'scan.xyz'));
  expect(Buffer.from(await file.readPart(start, length)).toString()).toBe(expected);
});
