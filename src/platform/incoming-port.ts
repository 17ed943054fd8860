import type { PickedFile } from './file-port';

/** Called for each file that another app hands over. Fetching it can take a while, and can fail. */
export type OnIncoming = (fetchFile: () => Promise<PickedFile>, othersIgnored?: boolean) => void;
