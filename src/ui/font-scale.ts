import { useWindowDimensions } from 'react-native';

/** What the app must multiply font sizes by. A phone enlarges text by itself. */
export const OWN_FONT_SCALE: number = 1;

/** How much larger than its style text is drawn, for layouts that measure it. */
export const useFontScale = (): number => useWindowDimensions().fontScale;
