import { decimalsAtEnd, parseField } from '../reading/parse-number';

export interface SdrWidths {
  readonly id: number;
  readonly value: number;
}

export const SDR33: SdrWidths = { id: 16, value: 16 };
export const SDR2X: SdrWidths = { id: 4, value: 10 };
const TYPE_WIDTH = 4;
const CODE_WIDTH = 16;

const HEADER = /^\x02?00[A-Z]{2}SDR[23]/;
const SDR33_POINT = /^0[28](?:KI|TP|CO|NM)[^,;\t]{16}[\d .-]{32}/;
const SDR2X_POINT = /^0[28](?:KI|TP|CO|NM)[ \w]{4}(?:(?=[ \d-]{1,8}\.)[ \d.-]{10}){2}/;

/**
 * A header, or a point record whose ID and first ordinate touch or are padded to their columns.
 * It captures nothing, as it stands inside a pattern that counts its groups.
 */
export const SDR_RECORD = new RegExp(`${HEADER.source}|${SDR33_POINT.source}|${SDR2X_POINT.source}`);

export const isSdrRecord = (line: string): boolean => SDR_RECORD.test(line);

/** A record's fields by column: after its type stand some IDs, then values, then a code. */
export class SdrRecord {
  private readonly line: string;
  private readonly widths: SdrWidths;
  private readonly firstValue: number;

  /** Without a header to give the widths, the record shows them. */
  constructor(line: string, widths: SdrWidths | null, ids: number, start = TYPE_WIDTH) {
    this.line = line;
    this.widths = widths ?? (SDR2X_POINT.test(line) ? SDR2X : SDR33);
    this.firstValue = start + ids * this.widths.id;
  }

  /** Instruments pad point numbers with zeros. */
  id(index: number): string {
    const start = TYPE_WIDTH + index * this.widths.id;
    const id = this.line.slice(start, start + this.widths.id).trim();
    return id[0] === '0' ? id.replace(/^0+(?=\d+$)/, '') : id;
  }

  value(index: number, scale = 1): number | null {
    const field = this.field(index, this.widths.value).trim();
    return field === '' ? null : field.includes(' ') ? NaN : parseField(field) * scale;
  }

  codeAfter(values: number): string {
    return this.field(values, CODE_WIDTH).trim();
  }

  /** Whether a value fills its column or, where blanks were trimmed, has the decimals of the one before. */
  isWhole(index: number): boolean {
    const [before, field] = [index - 1, index].map((at) => this.field(at, this.widths.value));
    return (
      field.length === this.widths.value ||
      /\d $/.test(field) ||
      decimalsAtEnd(field) >= (decimalsAtEnd(before) || Infinity)
    );
  }

  private field(index: number, width: number): string {
    const start = this.firstValue + index * this.widths.value;
    return this.line.slice(start, start + width);
  }
}
