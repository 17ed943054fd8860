export const KIND = 'circlefit-projects';
const HEAD_BYTES = 256;

/** By its first bytes, since a file from another app may come without its name. An editor may have saved it as UTF-16. */
export async function isProjectFile(
  readPart: (start: number, length: number) => Promise<Uint8Array>,
): Promise<boolean> {
  const head = String.fromCharCode(...(await readPart(0, HEAD_BYTES)).filter(Boolean));
  return head.includes(`"${KIND}"`);
}
