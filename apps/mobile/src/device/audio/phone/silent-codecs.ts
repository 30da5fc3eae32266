import { playbackFailure } from '@stagecue/playback';
import { encodingOf } from '@stagecue/storage';
import { Platform } from 'react-native';
import { files } from '../../files';

/** Android's extractors read these, but only some makers add a decoder. */
const UNSURE_ON_ANDROID = [
  'ALAC',
  'Dolby Digital',
  'Dolby Digital Plus',
  'MP2',
  'unrecognised',
];

/** Without a decoder an Android player loads and runs in silence, so loading proves nothing. */
export async function refuseSilentCodec(path: string): Promise<void> {
  if (Platform.OS !== 'android') return;
  const file = await files.open(path);
  const encoding = file && (await encodingOf(file));
  if (encoding && UNSURE_ON_ANDROID.includes(encoding.codec)) {
    throw playbackFailure('unplayable');
  }
}
