export interface PickedFile {
  readonly name: string;
  readonly size: number;
  readonly read: () => Promise<Uint8Array>;
  /** Reads by seeking, so the file may be larger than memory. Gives fewer bytes where the file ends. */
  readonly readPart: (start: number, length: number) => Promise<Uint8Array>;
}

export interface OutgoingFile<Content = string | Uint8Array<ArrayBuffer>> {
  readonly name: string;
  readonly mimeType: string;
  readonly content: Content;
}

export interface FilePort {
  /** Null when the picker is cancelled. */
  readonly pick: () => Promise<PickedFile | null>;
  /** Gives the file's path where the system has no way to share it, else null. */
  readonly share: (file: OutgoingFile) => Promise<string | null>;
  /** Only where sharing may offer no way to save. False when the choice of folder is cancelled. */
  readonly saveToFolder?: (file: OutgoingFile) => Promise<boolean>;
  /** Lays the pages out, which takes seconds. Null where the system's print dialog has dealt with them. */
  readonly makePdf: (html: OutgoingFile<string>, paper: 'a4' | 'letter') => Promise<OutgoingFile | null>;
}
