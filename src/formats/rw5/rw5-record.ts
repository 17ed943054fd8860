import { toRadians, type AngleUnit } from '../observations/angles';
import { parseField } from '../reading/parse-number';

/** A line such as `SS,OP1,FP2,AR12.4721,ZE87.0237,SD3.107,--WALL`. Fields are known by their first two letters. */
export class Rw5Record {
  readonly type: string;
  readonly code: string;
  private readonly fields = new Map<string, string>();

  constructor(line: string) {
    const noteAt = line.indexOf(',--');
    const [type, ...fields] = (noteAt < 0 ? line : line.slice(0, noteAt)).split(',');
    this.type = type;
    const note = noteAt < 0 ? '' : line.slice(noteAt + ',--'.length);
    // A spreadsheet pads short lines with commas.
    this.code = note.split(',').filter(Boolean).join(',').trim();
    for (const field of fields) {
      // North and east have one letter, and not always a blank after it.
      const width = /^[NE][^A-Z]/.test(field) ? 1 : 2;
      this.fields.set(field.slice(0, width), field.slice(width).trim());
    }
  }

  text(name: string): string {
    return this.fields.get(name) ?? '';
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
