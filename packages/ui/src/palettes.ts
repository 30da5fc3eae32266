const FIXED = {
  action: '#ff2e97',
  stop: '#c81e1e',
  night: '#120b1e',
  paper: '#ffffff',
  scrim: 'rgba(8, 4, 14, 0.66)',
};

const dark = {
  ...FIXED,
  ground: '#120b1e',
  card: '#1a102a',
  raised: '#1e1330',
  ink: '#e8dff5',
  muted: '#bfa8d6',
  line: 'rgba(112, 72, 140, 0.4)',
  live: '#00d9ff',
  liveTint: '#14263d',
  actionInk: '#ff6bb5',
  actionTint: '#3a1438',
  alarm: '#ff6b6b',
  caution: '#ffc857',
};

const light: typeof dark = {
  ...FIXED,
  ground: '#f6ebff',
  card: '#fdf7ff',
  raised: '#f2ddff',
  ink: '#2a1840',
  muted: '#5b4276',
  line: 'rgba(112, 72, 140, 0.35)',
  live: '#00708a',
  liveTint: '#e2f6fc',
  actionInk: '#a80d5c',
  actionTint: '#ffd9ee',
  alarm: '#c01818',
  caution: '#7a4e00',
};

export const PALETTES = { dark, light };

/** Each takes `night` text at 5.8 : 1 or better. */
export const SWATCHES = {
  red: '#ff5c5c',
  orange: '#ff9538',
  yellow: '#ffe14d',
  lime: '#a8e635',
  green: '#2fbf71',
  teal: '#4fe8cf',
  cyan: '#35c4ff',
  blue: '#6685ff',
  violet: '#c07bff',
  pink: '#ff8fd0',
  brown: '#b98a63',
  grey: '#c9c7d1',
};
export type Swatch = keyof typeof SWATCHES;
