import { Refusal } from '@stagecue/models';

const ADVICE = 'use MP3, M4A, WAV or AAC';

export const empty = () => new Refusal('It is empty.');
export const cutShort = () => new Refusal('It is cut short.');
export const damaged = () => new Refusal('It is damaged.');
export const soundless = () => new Refusal('It holds no sound.');
export const copyProtected = () => new Refusal('It is copy-protected.');

export const otherFormat = (kind: string) =>
  new Refusal(`It is ${kind}; ${ADVICE}.`);

export const unknownFormat = () =>
  otherFormat('damaged or in an unknown format');
