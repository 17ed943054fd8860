/** A phone has Skia built in, so there is nothing to start. */
export function useSceneAhead(): void {}
