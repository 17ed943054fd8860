import { toRadians, type AngleUnit } from '../observations/angles';
import { parseField } from '../reading/parse-number';

/** A line such as `SS,OP1,FP2,AR12.4721,ZE87.0237,SD3.107,--WALL`. Fields are known by their first two letters. */
export class Rw5Record {
  readonly type: string;
  readonly code: string;
  /** With the comma before each, and one after the last. */
  private readonly fields: string;

  constructor(line: string) {
    const noteAt = line.indexOf(',--');
    this.type = line.slice(0, line.indexOf(','));
    this.fields = noteAt < 0 ? line + ',' : line.slice(0, noteAt + 1);
    const note = noteAt < 0 ? '' : line.slice(noteAt + ',--'.length);
    // A spreadsheet pads short lines with commas.
    this.code = note.split(',').filter(Boolean).join(',').trim();
  }

  /** A field comes twice where two lines have run together. A mark between them keeps that from reading as a number. */
  text(name: string): string {
    const { fields } = this;
    const opening = ',' + name;
    let text = '';
    for (let at = fields.indexOf(opening); at >= 0; at = fields.indexOf(opening, at + 1)) {
      const start = at + opening.length;
      // North and east have one letter, and not always a blank after it. `EL` is not east.
      const isOtherName = name.length === 1 && fields[start] >= 'A' && fields[start] <= 'Z';
      if (!isOtherName) text += (text && '?') + fields.slice(start, fields.indexOf(',', start)).trim();
    }
    return text;
  }

  /** Null if the field is absent or empty. */
  number(name: string, scale = 1): number | null {
    const text = this.text(name);
    return text === '' ? null : parseField(text, '.') * scale;
  }

  angle(name: string, unit: AngleUnit | undefined): number | null {
    const value = this.number(name);
    return value === null ? null : toRadians(value, unit);
  }
}
