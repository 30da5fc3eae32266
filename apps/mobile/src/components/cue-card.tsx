import clsx from 'clsx';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useIsStandby } from '@/stores/show';
import { useVoice } from '@/stores/voices';
import { VoiceLine } from './voice-progress';

/** A row's frame, which lights up while its cue stands by or sounds. */
export function CueCard({
  cueId,
  children,
}: PropsWithChildren<{ cueId: string }>) {
  const voice = useVoice(cueId);
  const isStandby = useIsStandby(cueId);
  const resting = isStandby ? 'border-action bg-card' : 'border-line bg-card';
  return (
    <View
      className={clsx(
        'grow flex-row overflow-hidden rounded-2xl border',
        voice ? 'border-live bg-live-tint' : resting,
      )}
    >
      {children}
      {voice && (
        <View pointerEvents="none" className="absolute inset-x-3 bottom-0.5">
          <VoiceLine voice={voice} />
        </View>
      )}
    </View>
  );
}
