export const CREDITS: readonly { title: string; text: string }[] = [
  {
    title: 'Library sounds',
    text: 'Made for Stage Sound Cue from synthesis and the recordings below.',
  },
];
