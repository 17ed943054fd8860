import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { isAvailableAsync, shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { FilePort } from './file-port';
import { pickedFile } from './phone-file';

const PAPER_POINTS = { a4: { width: 595, height: 842 }, letter: { width: 612, height: 792 } };
// iOS ignores the page margins in CSS.
const MARGINS = Platform.select({ ios: { top: 36, right: 36, bottom: 36, left: 36 } });

async function offer(file: File, mimeType: string): Promise<string | null> {
  if (!(await isAvailableAsync())) return file.uri;
  await shareAsync(file.uri, { mimeType, dialogTitle: file.name });
  return null;
}

export const files: FilePort = {
  async pick() {
    const asset = (await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false })).assets?.[0];
    return asset ? pickedFile(new File(asset.uri), asset.name) : null;
  },
  share({ name, mimeType, content }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(content);
    return offer(file, mimeType);
  },
  async makePdf({ name, content }, paper) {
    const { uri } = await printToFileAsync({ html: content, ...PAPER_POINTS[paper], margins: MARGINS });
    const named = new File(Paths.cache, name.replace(/\.html$/, '.pdf'));
    if (named.exists) named.delete();
    await new File(uri).move(named);
    return () => offer(named, 'application/pdf');
  },
};
