import { useWindowDimensions } from 'react-native';

export const useSystemTextScale = () => useWindowDimensions().fontScale;

/** A phone enlarges text by itself, up to `maxFontSizeMultiplier`. */
export const fontSizeFor = (px: number, _maxScale: number) => px;
