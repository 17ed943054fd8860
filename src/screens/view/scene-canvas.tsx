export { default as SceneCanvas } from './skia-scene';
