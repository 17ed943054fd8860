/** Small beside the 2 MB that Android reads back from one key, and the 5 MB that a browser stores in all. */
export const MAX_LOGO_BYTES = 200_000;
/** Of a picture that the app makes a logo from. */
export const MAX_PICTURE_BYTES = 30_000_000;

const HEAD = /^data:image\/(png;base64,iVBORw0KGg|jpeg;base64,\/9j\/)/;

/** A PNG or JPEG within the limit, as a data URI. Nothing else may go into a page, as it could load or run something. */
export function isLogo(text: string): boolean {
  const data = text.slice(text.indexOf(',') + 1).replace(/==?$/, '');
  return HEAD.test(text) && Math.floor(0.75 * data.length) <= MAX_LOGO_BYTES && !/[^A-Za-z\d+/]/.test(data);
}
