import { MAX_TEXT_SCALE } from '@stagecue/ui';
import { useWindowDimensions } from 'react-native';

export const HANDLE_PX = 48;
export const SWIPE_TILES_PX = 156;
const ROW_GAP_PX = 8;
const ROW_PX = 72;
const NAME_LINE_PX = 22;

/** Every row is this tall, gap included, so a finger's height on the list is an exact place in it. */
export function useRowPitch() {
  const growth = Math.min(useWindowDimensions().fontScale, MAX_TEXT_SCALE) - 1;
  return ROW_PX + ROW_GAP_PX + Math.round(Math.max(0, growth) * NAME_LINE_PX);
}
