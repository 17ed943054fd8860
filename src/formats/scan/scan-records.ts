import type { Vec } from '../../math/vector';
import type { StatedUnit } from '../reading/file-unit';

/** Where the records of a binary scan lie, all of one length. */
export interface ScanRecords {
  readonly format: 'las' | 'ply';
  readonly start: number;
  readonly count: number;
  readonly length: number;
  /** Null for a record that is marked as deleted. */
  readonly pointAt: (view: DataView, offset: number) => Vec | null;
  /** The bytes before the records, for a file that holds only so many of them. */
  readonly headerFor: (count: number) => Uint8Array;
  readonly units?: { readonly plan?: StatedUnit; readonly height?: StatedUnit };
}

export const viewOf = (bytes: Uint8Array): DataView =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

export const fitsIn = ({ start, count, length }: ScanRecords, size: number): boolean =>
  start + count * length <= size;
