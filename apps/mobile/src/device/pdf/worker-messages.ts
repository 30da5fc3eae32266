import { Cancelled, type PageShape, Refusal } from '@stagecue/models';

/** Where scripts/build-pdf-workers.ts puts the workers and pdf.js's data. */
export const PDF_FILES_URL = '/pdf/';

/** An Error loses its class and name on the way out of a worker. */
export interface Failure {
  type: 'failed';
  name: string;
  message: string;
}

export type SplitRequest =
  { type: 'split'; path: string; folder: string } | { type: 'cancel' };

export type SplitReply =
  | { type: 'progress'; fraction: number }
  | { type: 'done'; shapes: PageShape[] }
  | Failure;

/** A stored piece and the size to draw it at, in device pixels. */
export interface PaintRequest {
  path: string;
  width: number;
  height: number;
}

/** Some rows of a drawn page. */
export interface Band {
  top: number;
  bitmap: ImageBitmap;
}

export type PaintReply = { type: 'painted'; bands: Band[] } | Failure;

export const toFailure = ({ name, message }: Error): Failure => ({
  type: 'failed',
  name,
  message,
});

export function fromFailure({ name, message }: Failure): Error {
  if (name === 'Refusal') return new Refusal(message);
  if (name === 'Cancelled') return new Cancelled(message);
  return Object.assign(new Error(message), { name });
}

/** The worker's script did not load, or it crashed. */
export const WORKER_FAILURE = toFailure(new Error('The PDF reader stopped.'));
