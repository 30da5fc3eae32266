import { useNameRoom } from '@/components/cue-face';

export const HANDLE_PX = 48;
export const SWIPE_TILES_PX = 156;
const ROW_GAP_PX = 8;
const ROW_PX = 72;

/** Every row is this tall, gap included, so a finger's height on the list is an exact place in it. */
export const useRowPitch = () => ROW_PX + ROW_GAP_PX + useNameRoom().extraPx;
