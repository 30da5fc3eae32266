import { type AudioOutput, playbackFailure } from '@stagecue/playback';
import { storedFile } from '../stored-file';
import { libraryUri } from './library-uri';
import { loadNativePlayer, releaseNativePlayer } from './phone/native-player';
import { createPhonePlayer } from './phone/player';
import { session } from './phone/session';
import { refuseSilentCodec } from './phone/silent-codecs';

export { clock } from './phone/clock';

/** Each Android player holds a decoder, and phones run out at 15 to 30. */
const PLAYER_BUDGET = 12;

function storedUri(path: string) {
  const file = storedFile(path);
  if (!file.exists) throw playbackFailure('missing');
  return file.uri;
}

export const output: AudioOutput = {
  playerBudget: PLAYER_BUDGET,
  async load({ source, loop }) {
    const uri =
      source.type === 'file' ? storedUri(source.path) : libraryUri(source.key);
    // A restore keeps what an import would have refused.
    if (source.type === 'file') await refuseSilentCodec(source.path);
    await session.configure();
    return createPhonePlayer(await loadNativePlayer(uri, loop), loop);
  },
  // Every player reads its file afresh, so there is nothing to drop.
  forget() {},
  open: session.open,
  close: session.close,
};

export async function probeAudio(path: string): Promise<void> {
  await refuseSilentCodec(path);
  releaseNativePlayer(await loadNativePlayer(storedUri(path), false));
}
