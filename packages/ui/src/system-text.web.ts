const USUAL_FONT_PX = 16;

// The browser's font size setting. React Native Web ignores it and always reports a scale of 1.
const scale = Math.max(
  1,
  Number.parseFloat(getComputedStyle(document.documentElement).fontSize) /
    USUAL_FONT_PX,
);

export const useSystemTextScale = () => scale;

/** Grows text as a phone would. */
export const fontSizeFor = (px: number, maxScale: number) =>
  px * Math.min(scale, maxScale);
