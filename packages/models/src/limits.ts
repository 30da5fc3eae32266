export const MB = 1024 * 1024;

export const LIMITS = {
  audioBytes: 2048 * MB,
  largeFileBytes: 200 * MB,
  scriptBytes: 250 * MB,
  scriptPages: 2000,
  cuesInSet: 5000,
  manifestBytes: 20 * MB,
  setNameLength: 60,
  cueNumberLength: 8,
  cueNameLength: 80,
  notesLength: 500,
  fadeSec: 10,
} as const;
