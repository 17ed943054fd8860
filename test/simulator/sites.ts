// Simulated whole days of work: several objects in one file, with everything else that gets shot.
export { chimneyWithControl } from './chimney';
export { flangePair } from './flange-pair';
export { pileField } from './pile-field';
export type { Site } from './site-book';
export { tankFarm } from './tank-farm';
export { tunnel } from './tunnel';
