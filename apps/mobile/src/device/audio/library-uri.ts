import { playbackFailure } from '@stagecue/playback';
import { LIBRARY_ASSETS } from '@stagecue/sounds/assets';
import { Asset } from 'expo-asset';

export function libraryUri(key: string): string {
  const bundled = LIBRARY_ASSETS[key];
  if (bundled === undefined) throw playbackFailure('missing');
  const asset = Asset.fromModule(bundled);
  return asset.localUri ?? asset.uri;
}
