import { pickPicture, type PickedPicture } from '../platform/pictures';
import { LETTERHEAD } from '../presentation/words/export';
import { IMPORT } from '../presentation/words/import';
import { isLogo, MAX_PICTURE_BYTES } from '../project/logo';
import { reportingFailure, tell } from './feedback';
import { whileWaiting } from './long-work';
import { changeSettings } from './persistence';

// The first prints at 300 dots an inch. The last is within the limit even where nothing compresses.
const SIZES = [
  [600, 170],
  [400, 110],
];

async function logoOf(picture: PickedPicture): Promise<string | null> {
  for (const [width, height] of SIZES) {
    const logo = await picture.within(width, height);
    if (isLogo(logo)) return logo;
  }
  return null;
}

export async function chooseLogo(): Promise<void> {
  const picture = await reportingFailure(IMPORT.choosing, pickPicture);
  if (!picture) return;
  if (picture.size > MAX_PICTURE_BYTES) return tell(LETTERHEAD.tooLarge);
  const logo = await whileWaiting(
    LETTERHEAD.reading,
    logoOf(picture).catch(() => null),
  );
  if (logo) changeSettings({ logo });
  else tell(LETTERHEAD.unreadable);
}
