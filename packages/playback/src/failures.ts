import { Refusal } from '@stagecue/models';

/** Each follows the cue's name in a banner. */
const CAUSES = {
  missing: 'Its audio file is missing.',
  unplayable: "Its audio can't be played on this device.",
  slow: 'Its audio took too long to load.',
  busy: 'The sound output is not available. End any call, then fire it again.',
} as const;

export const playbackFailure = (kind: keyof typeof CAUSES, cause?: unknown) =>
  new Refusal(CAUSES[kind], { cause });

export const forOperator = (error: Error) =>
  error instanceof Refusal ? error : playbackFailure('unplayable', error);
