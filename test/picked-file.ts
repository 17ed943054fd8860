export function pickedFile(name, content) {
  const bytes = Buffer.from(content);
  return {
    name,
    size: bytes.length,
    read: async () => bytes,
    readPart: async (start, length) => bytes.subarray(start, start + length),
  };
}
