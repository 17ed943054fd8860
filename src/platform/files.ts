import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync, type FilePrintOptions } from 'expo-print';
import { isAvailableAsync, shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { FilePort, OutgoingFile } from './file-port';
import { pickedFile } from './phone-file';

// In points. iOS ignores the page margins in CSS; these leave the report the same width on both papers.
const sheet = (width: number, height: number, side: number): FilePrintOptions => ({
  width,
  height,
  margins: Platform.select({ ios: { top: 36, right: side, bottom: 36, left: side } }),
});
const PAPERS = { a4: sheet(595, 842, 36), letter: sheet(612, 792, 45) };
// Android would scale the report's text with the system's text size.
const TEXT_ZOOM = 100;

const isCancellation = (error: unknown): boolean =>
  error instanceof Error && 'code' in error && error.code === 'ERR_PICKER_CANCELLED';

async function saveToFolder({ name, content }: OutgoingFile): Promise<boolean> {
  try {
    const folder = await Directory.pickDirectoryAsync();
    // Given any type but the one it has for the name's ending, Android adds a second ending.
    const type = new File(Paths.cache, `file${Paths.extname(name)}`).type || 'application/octet-stream';
    folder.createFile(name, type).write(content);
    return true;
  } catch (error) {
    if (isCancellation(error)) return false;
    throw error;
  }
}

export const files: FilePort = {
  async pick() {
    const asset = (await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false })).assets?.[0];
    return asset ? pickedFile(new File(asset.uri), asset.name) : null;
  },
  async share({ name, mimeType, content }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(content);
    if (!(await isAvailableAsync())) return file.uri;
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
    return null;
  },
  saveToFolder: Platform.select({ android: saveToFolder }),
  async makePdf({ name, content: html }, paper) {
    const { uri } = await printToFileAsync({
      html,
      ...PAPERS[paper],
      textZoom: TEXT_ZOOM,
    });
    const printed = new File(uri);
    const content = await printed.bytes();
    printed.delete();
    return { name: name.replace(/\.html$/, '.pdf'), mimeType: 'application/pdf', content };
  },
};
