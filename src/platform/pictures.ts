import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

export interface PickedPicture {
  readonly size: number;
  /** Drawn anew as a PNG of at most so many pixels, and given as a data URI. Nothing else of the file is kept. */
  readonly within: (width: number, height: number) => Promise<string>;
}

/** Null when the picker is cancelled. The photo library's picker would bring permissions with it. */
export async function pickPicture(): Promise<PickedPicture | null> {
  const asset = (await getDocumentAsync({ type: 'image/*', base64: false })).assets?.[0];
  if (!asset) return null;
  return {
    size: asset.size ?? 0,
    async within(mostWidth, mostHeight) {
      const context = ImageManipulator.manipulate(asset.uri);
      const { width, height } = await context.renderAsync();
      const scale = Math.min(mostWidth / width, mostHeight / height);
      const scaled = (length: number): number => Math.max(1, Math.round(scale * length));
      if (scale < 1) context.resize({ width: scaled(width), height: scaled(height) });
      const { base64 } = await (
        await context.renderAsync()
      ).saveAsync({ format: SaveFormat.PNG, base64: true });
      return `data:image/png;base64,${base64}`;
    },
  };
}
