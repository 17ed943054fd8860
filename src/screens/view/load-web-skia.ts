export type WebSkia = typeof import('./web-skia');

let loading: Promise<WebSkia> | null = null;

/** Skia is 8 MB, so it is no part of the web app's start. It comes from our own origin. */
export const loadWebSkia = (): Promise<WebSkia> =>
  (loading ??= import('@shopify/react-native-skia/lib/module/web')
    .then(({ LoadSkiaWeb }) => LoadSkiaWeb({ locateFile: (file) => `/${file}` }))
    .then(() => import('./web-skia')));
