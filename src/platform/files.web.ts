import { getDocumentAsync } from 'expo-document-picker';
import { pickedFile } from './browser-file';
import type { FilePort } from './file-port';

const DOWNLOAD_START_MS = 60_000;

export const files: FilePort = {
  async pick() {
    const file = (await getDocumentAsync({ type: '*/*', base64: false })).assets?.[0]?.file;
    return file ? pickedFile(file) : null;
  },
  async share({ name, mimeType, content }) {
    const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
    return null;
  },
  async makePdf({ content }) {
    document.getElementById('printed')?.remove();
    const frame = Object.assign(document.createElement('iframe'), {
      id: 'printed',
      title: 'Report',
      srcdoc: content,
      inert: true,
    });
    frame.style.cssText = 'position:fixed;width:0;height:0;border:0';
    document.body.append(frame);
    await new Promise((resolve) => (frame.onload = () => requestAnimationFrame(() => setTimeout(resolve))));
    // The print dialog both makes and saves the file.
    frame.contentWindow?.print();
    return null;
  },
};
