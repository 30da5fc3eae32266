/** How far something has come, from 0 to 1. It is read at every step, without a render. */
export type Progress = () => number;

export interface GrowingStrokeProps {
  progress: Progress;
  /** An SVG path, and its length. */
  d: string;
  length: number;
  color: string;
  width: number;
}
