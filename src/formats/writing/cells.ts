export const oneLine = (text: string): string => text.replace(/[\u0000-\u001f\u2028\u2029]+/g, ' ');

/** A user's text as one cell of a table, which a spreadsheet will not run as a formula. */
export function textCell(text: string): string {
  const inert =
    /^\s*[=+\-@]/.test(text) && !/^[+-]?\d+(\.\d+)?$/.test(text) ? `'${oneLine(text)}` : oneLine(text);
  return /[",;]|^#/.test(inert) ? `"${inert.replace(/"/g, '""')}"` : inert;
}
