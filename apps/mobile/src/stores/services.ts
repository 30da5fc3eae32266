import type { AudioEngine } from '@stagecue/playback';
import type { Storage } from '@stagecue/storage';

/** Filled in by start-up before any screen shows. */
export const services = {} as { engine: AudioEngine; storage: Storage };
