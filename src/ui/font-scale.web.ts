const STANDARD_SIZE = 16;

/** Browsers leave sizes in pixels alone, so the app follows their font setting itself. */
export const OWN_FONT_SCALE = parseFloat(getComputedStyle(document.documentElement).fontSize) / STANDARD_SIZE;

export const useFontScale = (): number => OWN_FONT_SCALE;
