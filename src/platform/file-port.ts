export interface PickedFile {
  readonly name: string;
  readonly size: number;
  readonly read: () => Promise<Uint8Array>;
  /** Reads by seeking, so the file may be larger than memory. Gives fewer bytes where the file ends. */
  readonly readPart: (start: number, length: number) => Promise<Uint8Array>;
}

interface OutgoingFile {
  readonly name: string;
  readonly mimeType: string;
  readonly content: string;
}

export interface FilePort {
  /** Null when the picker is cancelled. */
  readonly pick: () => Promise<PickedFile | null>;
  /** Gives the file's path where the system has no way to share it, else null. */
  readonly share: (file: OutgoingFile) => Promise<string | null>;
  /** Lays the pages out, which takes seconds, and gives the way to share them. */
  readonly makePdf: (html: OutgoingFile, paper: 'a4' | 'letter') => Promise<() => Promise<string | null>>;
}
