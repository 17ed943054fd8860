import type { PickedFile } from './file-port';

const bytesOf = async (blob: Blob) => new Uint8Array(await blob.arrayBuffer());

export const pickedFile = (file: File): PickedFile => ({
  name: file.name,
  size: file.size,
  read: () => bytesOf(file),
  readPart: (start, length) => bytesOf(file.slice(start, start + length)),
});
