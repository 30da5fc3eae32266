import { attempt, type SoundSource } from '@stagecue/models';
import { playbackFailure } from '@stagecue/playback';
import { readBlob } from '../../opfs';
import { libraryUri } from '../library-uri';

export async function readStored(path: string): Promise<Blob> {
  const [error, blob] = await attempt(() => readBlob(path));
  if (!error) return blob;
  const isGone = error.name === 'NotFoundError';
  throw playbackFailure(isGone ? 'missing' : 'unplayable', error);
}

/** A stored file's blob stays on disk until it is read. */
export async function readSource(source: SoundSource): Promise<Blob> {
  if (source.type === 'file') return readStored(source.path);
  const response = await fetch(libraryUri(source.key));
  if (!response.ok) throw playbackFailure('missing');
  return response.blob();
}
