/** Android writes a value over 2 MB and then cannot read it back. */
export const MAX_RECORD_BYTES = 1_950_000;

/** As UTF-8. Most texts are too short to need encoding, even at three bytes a character. */
export const exceedsBytes = (text: string, limit: number): boolean =>
  text.length > limit || (3 * text.length > limit && new TextEncoder().encode(text).length > limit);
