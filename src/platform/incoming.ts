import { Directory, File, Paths } from 'expo-file-system';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { Linking, Platform } from 'react-native';
import type { PickedFile } from './file-port';
import { fileNameIn, incomingKind } from './incoming-link';
import type { OnIncoming } from './incoming-port';
import { pickedFile } from './phone-file';

// Any Android app could send the `file` address of one of this app's own files.
const HANDED_OVER = Platform.OS === 'android' ? 'content' : 'file';

/** The cache holds one such file at a time, under a name that the sender has no say in. */
function freshFile(): File {
  const folder = new Directory(Paths.cache, 'incoming');
  if (folder.exists) folder.delete();
  folder.create();
  return new File(folder, 'file');
}

async function fetchFile(url: string): Promise<PickedFile> {
  const own = freshFile();
  // Android cannot seek in another app's file. iOS has put a copy in a folder that it backs up and never clears.
  await (Platform.OS === 'android' ? new File(url).copy(own) : new File(url).move(own));
  return pickedFile(own, fileNameIn(url));
}

async function fileOfText(text: string): Promise<PickedFile> {
  const own = freshFile();
  own.create();
  own.write(text);
  return pickedFile(own, '');
}

/** The system repeats it for as long as the app runs, also to screens that start again after a crash. */
let launchLink: string | null = null;

/** Returns the way to stop watching. */
export function watchIncoming(onIncoming: OnIncoming): () => void {
  function follow(url: string | null): void {
    if (!url) return;
    if (incomingKind(url) === HANDED_OVER) onIncoming(() => fetchFile(url));
    if (incomingKind(url) !== 'share' || Platform.OS !== 'android') return;
    const [shared] = getSharedPayloads();
    clearSharedPayloads();
    if (!shared?.value) return;
    const { value } = shared;
    onIncoming(() => (incomingKind(value) === HANDED_OVER ? fetchFile(value) : fileOfText(value)));
  }
  void Linking.getInitialURL().then((url) => {
    if (url !== launchLink) follow(url);
    launchLink = url;
  });
  const subscription = Linking.addEventListener('url', ({ url }) => follow(url));
  return () => subscription.remove();
}
