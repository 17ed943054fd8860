import { FileMode, type File } from 'expo-file-system';
import type { PickedFile } from './file-port';

export const pickedFile = (file: File, name: string): PickedFile => ({
  name,
  size: file.size,
  read: () => file.bytes(),
  async readPart(start, length) {
    // One handle for each part: Android may close a document's descriptor under a handle that is kept.
    const handle = file.open(FileMode.ReadOnly);
    try {
      handle.offset = start;
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  },
});
