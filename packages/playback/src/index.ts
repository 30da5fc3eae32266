export * from './audio-engine';
export * from './create-audio-engine';
export { type Fades, fitFades, type GainPoint, gainAt } from './envelope';
export { playbackFailure } from './failures';
export { CROSSFADE_MS, LOAD_LIMIT_MS } from './firing';
export * from './output';
