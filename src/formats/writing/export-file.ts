export interface ExportFile {
  readonly name: string;
  readonly mimeType: string;
  readonly content: string;
}
