export { default as SceneCanvas } from './skia-scene';

/** A phone has Skia built in. */
export function useSceneAhead(): void {}
